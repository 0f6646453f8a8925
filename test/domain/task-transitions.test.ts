import {
  assignTask,
  closeTask,
  markStepDone,
  reopenTask,
  submitTask,
} from '@/domain/task-transitions';

import { buildTask, NOW } from './fixtures';

const DEVICE_TIME = new Date('2026-03-11T09:55:00+05:30');
const openTask = buildTask({ estMinutes: 30 });
const acceptedTask = assignTask(openTask, 'worker-1', NOW);
const startedTask = markStepDone(acceptedTask, 0, { doneAt: DEVICE_TIME, receivedAt: NOW });

test('assignTask records the worker and the time', () => {
  expect(acceptedTask).toMatchObject({
    status: 'accepted',
    assignedWorkerId: 'worker-1',
    acceptedAt: NOW,
  });
});

test('assignTask makes the task overdue after twice its estimate', () => {
  expect(acceptedTask.overdueAt).toEqual(new Date('2026-03-11T11:00:00+05:30'));
});

test('markStepDone puts the task in progress', () => {
  expect(startedTask.status).toBe('in_progress');
});

test("markStepDone stores the device's and the server's time on that step only", () => {
  expect(startedTask.steps.filter(({ doneAt }) => doneAt)).toMatchObject([
    { index: 0, doneAt: DEVICE_TIME, receivedAt: NOW },
  ]);
});

test('reopenTask restores the task as it was posted', () => {
  expect(reopenTask(startedTask)).toEqual(buildTask({ estMinutes: 30 }));
});

test("submitTask keeps the worker and removes the recipient's phone number", () => {
  expect(submitTask(startedTask, NOW)).toMatchObject({
    status: 'submitted',
    submittedAt: NOW,
    assignedWorkerId: 'worker-1',
    recipientPhone: null,
    overdueAt: null,
  });
});

test.each(['completed', 'rejected', 'cancelled', 'expired'] as const)(
  "closeTask as %s keeps the worker and removes the recipient's phone number",
  (status) => {
    expect(closeTask(startedTask, status, NOW)).toMatchObject({
      status,
      closedAt: NOW,
      assignedWorkerId: 'worker-1',
      recipientPhone: null,
      overdueAt: null,
    });
  },
);
