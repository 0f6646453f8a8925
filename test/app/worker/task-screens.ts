import { getTaskPoint, type ProofType } from '@/domain/task';
import { createActiveTask, createOnlineWorker, createTask, type TaskOptions } from '@/test/support';
import {
  deviceServices,
  findRole,
  moveDevice,
  pressControl,
  startApp,
  waitForTextRemoval,
} from '@/test/support/app';

/** Starts the app as an online worker, and opens the one offer from Home. */
export async function startOnTaskDetail(options: TaskOptions = {}) {
  const worker = await createOnlineWorker();
  const task = await createTask(options);
  await startApp({ user: worker });
  await pressControl(task.pickup.label);
  await findRole('button', 'Accept');
  return { worker, task };
}

/** Starts the app as an online worker, and opens their active task from Home. */
export async function startOnActiveTask(options: TaskOptions & { doneStepCount?: number } = {}) {
  const worker = await createOnlineWorker();
  const task = await createActiveTask(worker, options);
  await startApp({ user: worker });
  await pressControl('Continue task');
  await findRole('heading', 'Active task');
  return { worker, task };
}

/** Opens a delivery at its last step, with the phone at the drop point. */
export async function startOnProofStep(proofType: ProofType) {
  const { worker, task } = await startOnActiveTask({ proofType, doneStepCount: 4 });
  moveDevice(getTaskPoint(task, 'drop'));
  return { worker, task };
}

/** Waits until Home is shown with no unsent action. */
export async function waitForEmptyOutbox() {
  await findRole('switch', 'Online');
  await waitForTextRemoval(/waiting to be sent/);
}

export function stallPositionRequests() {
  return jest.spyOn(deviceServices.location, 'getPosition').mockReturnValue(new Promise(() => {}));
}
