import { useIsRestoring } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';

import { BrandBar } from '@/components/app/brand-bar';
import { HelpButton } from '@/components/support/help-button';
import { hasUsableData, QueryFallback } from '@/components/ui/query-view';
import { Screen } from '@/components/ui/screen';
import { WorkerSessionContext } from '@/context/worker-session';
import { useWorkerSessionQuery } from '@/hooks/use-worker-session-query';

/** Renders `children` once the worker's session has loaded, from the phone or from the server. */
export function WorkerGate({
  workerId,
  children,
}: PropsWithChildren<{ workerId: string }>): ReactNode {
  const sessionQuery = useWorkerSessionQuery(workerId);
  const isRestoring = useIsRestoring();
  if (hasUsableData(sessionQuery)) {
    return <WorkerSessionContext value={sessionQuery.data}>{children}</WorkerSessionContext>;
  }
  return (
    <Screen
      header={
        <BrandBar>
          <HelpButton />
        </BrandBar>
      }
    >
      {!isRestoring && <QueryFallback query={sessionQuery} />}
    </Screen>
  );
}
