import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { QueryScreen } from '@/components/ui/query-view';
import { useWorker } from '@/context/worker-session';
import type { IsoDateTime } from '@/domain/callables';
import type { Verification } from '@/domain/verification';
import { useDocument } from '@/hooks/use-listener';
import { useVerificationDraft, type VerificationDraftStore } from '@/hooks/use-verification-draft';

import { ConsentScreen } from './consent-screen';

export interface Application {
  /** The rejected submission, or null. */
  previous: Verification | null;
  draftStore: VerificationDraftStore;
  consentedAt: IsoDateTime;
}

type Props = { stepNumber: 2 | 3; children(application: Application): ReactNode };

function ConsentGate({
  stepNumber,
  previous,
  draftStore,
  children,
}: Props & Omit<Application, 'consentedAt'>): ReactNode {
  const consentedAt = useStore(draftStore, (draft) => draft.consentedAt);
  if (consentedAt !== null) return children({ previous, draftStore, consentedAt });
  return (
    <ConsentScreen
      stepNumber={stepNumber}
      onConsent={() => draftStore.updateState({ consentedAt: new Date().toISOString() })}
    />
  );
}

function DraftGate(gateProps: Props & Pick<Application, 'previous'>): ReactNode {
  const { t } = useTranslation();
  const draftQuery = useVerificationDraft(gateProps.previous);
  return (
    <QueryScreen title={t('verification.title')} query={draftQuery}>
      {(draftStore) => <ConsentGate {...gateProps} draftStore={draftStore} />}
    </QueryScreen>
  );
}

/** Loads the application, and asks for consent before any payout or ID details are collected. */
export function ApplicationGate(gateProps: Props): ReactNode {
  const { t } = useTranslation();
  const verificationQuery = useDocument('verifications', useWorker().id);
  return (
    <QueryScreen title={t('verification.title')} query={verificationQuery}>
      {(previous) => <DraftGate {...gateProps} previous={previous} />}
    </QueryScreen>
  );
}
