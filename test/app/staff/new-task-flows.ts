import { readCollection } from '@/test/support';
import { enterText, findRole, findText, pressControl } from '@/test/support/app';

export async function enterLocations() {
  await enterText('Pickup address', 'Sharma Store');
  await enterText('Pickup coordinates', '28.6315, 77.2167');
  await enterText('Drop address', 'Sadar Bazaar');
  await enterText('Drop coordinates', '28.6581, 77.2167');
}

/** Goes from step 1 to step 2, and fills in its required fields. */
export async function enterTerms() {
  await pressControl('Continue');
  await enterText('Pay', '150');
  await enterText('Estimated minutes', '30');
}

export async function openReviewStep() {
  await pressControl('Continue');
  await findText('Step 3 of 3');
}

/** Posts from step 2, and resolves to the newest task. */
export async function postTask() {
  await openReviewStep();
  await pressControl('Post task');
  await findRole('heading', 'Task posted');
  const tasks = await readCollection('tasks');
  return tasks.sort((left, right) => right.createdAt.getTime() - left.createdAt.getTime())[0];
}
