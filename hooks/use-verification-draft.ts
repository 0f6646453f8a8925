import type { IsoDateTime } from '@/domain/callables';
import type { IdPhotoField, IdType, Verification } from '@/domain/verification';
import type { PersistedStore } from '@/lib/storage';

import type { QueryState } from './query-state';
import { usePersistedStore } from './use-persisted-store';

/** The verification form without the ID number, which is never written to the phone. */
export interface VerificationDraft extends Record<IdPhotoField, string | null> {
  idType: IdType;
  consentedAt: IsoDateTime | null;
  /** The field whose gallery is open. Android can terminate the app until it closes. */
  pickingField: IdPhotoField | null;
}

export type VerificationDraftStore = PersistedStore<VerificationDraft>;

/** Each resubmission has a draft of its own, which starts from `previous`. */
export function useVerificationDraft(
  previous: Verification | null,
): QueryState<VerificationDraftStore> {
  return usePersistedStore<VerificationDraft>(
    `verification:${previous?.submittedAt.getTime() ?? 'first'}`,
    {
      idType: previous?.idType ?? 'aadhaar',
      consentedAt: previous?.consentedAt.toISOString() ?? null,
      idFrontKey: previous?.idFrontKey ?? null,
      idBackKey: previous?.idBackKey ?? null,
      selfieKey: previous?.selfieKey ?? null,
      pickingField: null,
    },
  );
}
