import { createReviewer } from '@/test/support';
import { pressControl, startApp } from '@/test/support/app';

/** Starts the app at `url`, and resolves to the reviewer who is signed in. */
export async function startStaffApp(url = '/') {
  const reviewer = await createReviewer();
  await startApp({ user: reviewer, url });
  return reviewer;
}

/** Opens the reason sheet of an action, selects a preset and confirms. */
export async function submitReason(actionLabel: string, reason: string, confirmLabel: string) {
  await pressControl(actionLabel);
  await pressControl(reason, 'radio');
  await pressControl(confirmLabel);
}
