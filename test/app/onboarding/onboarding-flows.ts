import type { Worker } from '@/domain/worker';
import { createDraftWorker } from '@/test/support';
import { findRole, pressControl, startApp, takePhoto, waitForScreen } from '@/test/support/app';

import { getMatchingTexts } from '../screen-helpers';

export const PROFILE: Partial<Worker> = {
  name: 'Ravi Kumar',
  dob: '1995-04-12',
  city: 'delhi_ncr',
  skills: ['delivery'],
};

/** Creates a worker who has completed the first two steps. */
export async function createApplicant(fields: Partial<Worker> = {}) {
  const worker = await createDraftWorker({ ...PROFILE, ...fields });
  await worker.api.savePayoutMethod({ kind: 'upi', upiId: 'ravi@okbank' });
  return worker;
}

export async function openPayoutForm() {
  await startApp({ user: await createDraftWorker(PROFILE) });
  await pressControl('I agree');
}

export async function openVerificationForm() {
  const worker = await createApplicant();
  await startApp({ user: worker });
  await pressControl('I agree');
  return worker;
}

export function waitForUploads(uploadCount: number) {
  return waitForScreen(() => expect(getMatchingTexts(/^Uploaded$/)).toHaveLength(uploadCount));
}

export async function addCameraPhoto(label: string) {
  await pressControl(`${label}: Camera`);
  await takePhoto();
}

export async function addAllPhotos() {
  for (const [index, label] of ['ID front', 'ID back', 'Selfie'].entries()) {
    await addCameraPhoto(label);
    await waitForUploads(index + 1);
  }
}

export async function submitApplication() {
  await pressControl('Submit for review');
  await findRole('heading', 'Review pending');
}
