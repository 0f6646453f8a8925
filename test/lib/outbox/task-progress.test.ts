import { assignTask, markStepDone } from '@/domain/task-transitions';
import type { OutboxState } from '@/lib/outbox/store';
import { getSkippedTaskIds, getTaskProgress } from '@/lib/outbox/task-progress';
import { buildTask, NOW } from '@/test/domain/fixtures';

import {
  ACTED_AT,
  buildCodeAction,
  buildPhotoAction,
  buildSkipAction,
  buildStepAction,
} from './actions';

const TASK = assignTask(buildTask(), 'worker-1', NOW);
const UNCHANGED_PROGRESS = {
  task: TASK,
  unsentStepIndexes: [],
  unsentProof: null,
  remainingAttemptCount: null,
};
const STORED = { status: 'stored' } as const;
const REFUSED = { status: 'refused', errorCode: 'task_not_active' } as const;

function buildOutbox(state: Partial<OutboxState> = {}): OutboxState {
  return {
    queue: [],
    sentActions: [],
    refusal: null,
    retryErrorCode: null,
    heldActionId: null,
    ...state,
  };
}

function getDoneTimes(progress) {
  return progress.task.steps.map(({ doneAt }) => doneAt?.toISOString() ?? null);
}

test('a queued step is done at its original time and marked as unsent', () => {
  const progress = getTaskProgress(TASK, buildOutbox({ queue: [buildStepAction(0)] }));

  expect(getDoneTimes(progress)).toEqual([ACTED_AT, null, null, null, null]);
  expect(progress?.unsentStepIndexes).toEqual([0]);
});

test('an acknowledged step stays done until the snapshot of the task arrives', () => {
  const outbox = buildOutbox({
    sentActions: [{ action: buildStepAction(0), outcome: STORED }],
    queue: [buildStepAction(1)],
  });

  const progress = getTaskProgress(TASK, outbox);

  expect(getDoneTimes(progress)).toEqual([ACTED_AT, ACTED_AT, null, null, null]);
  expect(progress?.unsentStepIndexes).toEqual([1]);
});

test('a step that the server has stored keeps the times of the server', () => {
  const task = markStepDone(TASK, 0, { doneAt: NOW, receivedAt: NOW });

  const progress = getTaskProgress(task, buildOutbox({ queue: [buildStepAction(0)] }));

  expect(progress?.task).toEqual(task);
});

test.each([buildStepAction(0), buildSkipAction(), buildCodeAction(), buildPhotoAction()])(
  'a refused $kind action has no effect',
  (action) => {
    const outbox = buildOutbox({ sentActions: [{ action, outcome: REFUSED }] });

    expect(getTaskProgress(TASK, outbox)).toEqual(UNCHANGED_PROGRESS);
  },
);

test('the actions of another task have no effect', () => {
  const outbox = buildOutbox({
    sentActions: [{ action: buildCodeAction('task-2'), outcome: { status: 'completed' } }],
    queue: [buildStepAction(0, 'task-3'), buildCodeAction('task-3'), buildSkipAction('task-4')],
  });

  expect(getTaskProgress(TASK, outbox)).toEqual(UNCHANGED_PROGRESS);
});

test.each([buildCodeAction(), buildPhotoAction()])(
  'a queued $kind is the unsent proof',
  (action) => {
    const progress = getTaskProgress(TASK, buildOutbox({ queue: [buildStepAction(0), action] }));

    expect(progress?.unsentProof).toBe(action.kind);
  },
);

test('the latest wrong code gives the remaining attempts', () => {
  const outbox = buildOutbox({
    sentActions: [
      { action: buildCodeAction(), outcome: { status: 'wrong_code', remainingAttemptCount: 2 } },
      { action: buildCodeAction(), outcome: { status: 'wrong_code', remainingAttemptCount: 1 } },
    ],
  });

  expect(getTaskProgress(TASK, outbox)).toEqual({
    ...UNCHANGED_PROGRESS,
    remainingAttemptCount: 1,
  });
});

test.each(['completed', 'in_review', 'cancelled'] as const)(
  'the proof result %s ends the task before its snapshot arrives',
  (status) => {
    const outbox = buildOutbox({
      sentActions: [{ action: buildPhotoAction(), outcome: { status } }],
    });

    expect(getTaskProgress(TASK, outbox)).toBeNull();
  },
);

test('a queued skip ends the task', () => {
  expect(getTaskProgress(TASK, buildOutbox({ queue: [buildSkipAction()] }))).toBeNull();
});

test('a queued step does not reactivate a cancelled task', () => {
  const outbox = buildOutbox({ queue: [buildStepAction(0)] });

  expect(getTaskProgress({ ...TASK, status: 'cancelled' }, outbox)).toBeNull();
});

test('getSkippedTaskIds returns the stored and the queued skips, but no refused one', () => {
  const outbox = buildOutbox({
    sentActions: [
      { action: buildSkipAction('stored'), outcome: STORED },
      { action: buildSkipAction('refused'), outcome: REFUSED },
    ],
    queue: [buildStepAction(0), buildSkipAction('queued')],
  });

  expect(getSkippedTaskIds(outbox)).toEqual(['stored', 'queued']);
});
