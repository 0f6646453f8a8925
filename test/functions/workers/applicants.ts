import type { RequestOf } from '@/domain/callables';
import type { Worker } from '@/domain/worker';
import { createDraftWorker, type TestUser, uploadPhoto } from '@/test/support';

export const PROFILE: Partial<Worker> = {
  name: 'Kavya Deshmukh',
  dob: '1994-07-23',
  city: 'delhi_ncr',
  skills: ['delivery'],
};

export const BANK_DETAILS = {
  kind: 'bank',
  accountNumber: '001234567890',
  ifsc: 'SBIN0001234',
  holderName: 'K. Deshmukh',
} as const;

/** Uploads three photos and resolves to a valid request. */
export async function prepareApplication(
  worker: TestUser,
): Promise<RequestOf<'submitVerification'>> {
  return {
    idType: 'aadhaar',
    idNumber: '2341 2341 2346',
    idFrontKey: await uploadPhoto(worker),
    idBackKey: await uploadPhoto(worker),
    selfieKey: await uploadPhoto(worker),
    consentedAt: '2026-03-11T04:30:00.000Z',
  };
}

/** Creates a draft worker who is ready to submit `application`. */
export async function createApplicant() {
  const worker = await createDraftWorker(PROFILE);
  await worker.api.savePayoutMethod(BANK_DETAILS);
  return { ...worker, application: await prepareApplication(worker) };
}
