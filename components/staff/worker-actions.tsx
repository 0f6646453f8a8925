import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CallButton } from '@/components/support/call-button';
import { Row } from '@/components/ui/layout';
import { isVerified, type Worker } from '@/domain/worker';
import { useCallable } from '@/hooks/use-callable';

import { ReasonButton } from './reason-button';

export function DeleteWorkerButton({ workerId }: { workerId: string }): ReactNode {
  const requestDeletion = useCallable('requestDeletion');
  return (
    <ReasonButton
      category="deletion"
      onSubmit={(reason) => requestDeletion.mutateAsync({ workerId, reason })}
    />
  );
}

export function WorkerActions({ worker }: { worker: Worker }): ReactNode {
  const { t } = useTranslation();
  const setSuspension = useCallable('setWorkerSuspension');

  const workerId = worker.id;
  const isSuspended = worker.status === 'suspended';

  return (
    <Row wraps>
      <CallButton grows label={t('staff.callWorker')} phone={worker.phone} />
      {isVerified(worker) && (
        <ReasonButton
          // An open sheet closes, rather than turning into the opposite action.
          key={worker.status}
          grows
          variant={isSuspended ? 'secondary' : 'danger'}
          category={isSuspended ? 'reinstatement' : 'suspension'}
          onSubmit={(reason) =>
            setSuspension.mutateAsync({ workerId, isSuspended: !isSuspended, reason })
          }
        />
      )}
    </Row>
  );
}
