import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VerificationForm } from '@/components/onboarding/verification-form';
import { QueryScreen } from '@/components/ui/query-view';
import { useWorker } from '@/context/worker-session';
import type { Verification } from '@/domain/verification';
import { useDocument } from '@/hooks/use-listener';
import { useVerificationDraft } from '@/hooks/use-verification-draft';

function DraftLoader({ previous }: { previous: Verification | null }): ReactNode {
  const { t } = useTranslation();
  const draftQuery = useVerificationDraft(previous);
  return (
    <QueryScreen title={t('verification.title')} query={draftQuery}>
      {(draftStore) => <VerificationForm draftStore={draftStore} previous={previous} />}
    </QueryScreen>
  );
}

export default function VerificationScreen(): ReactNode {
  const { t } = useTranslation();
  const verificationQuery = useDocument('verifications', useWorker().id);
  return (
    <QueryScreen title={t('verification.title')} query={verificationQuery}>
      {(previous) => <DraftLoader previous={previous} />}
    </QueryScreen>
  );
}
