import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { getCurrentStep } from '@/domain/task-steps';
import { markStepDone } from '@/domain/task-transitions';

import { defineCallable } from '../callable';
import { getRef, readDocument, runTransaction } from '../firestore';
import { dateTimeSchema, idSchema } from '../schemas';

import { assertTaskActive, assertTaskAssigned, writeTask } from './task-documents';

export const completeStep = defineCallable({
  name: 'completeStep',
  roles: ['worker'],
  schema: z.object({ taskId: idSchema, stepIndex: z.int().min(0), doneAt: dateTimeSchema }),
  async handle({ taskId, stepIndex, doneAt }, { callerId, now }) {
    await runTransaction(async (transaction) => {
      const task = await readDocument(getRef('tasks', taskId), transaction);
      assertTaskAssigned(task, callerId);

      const step = task.steps[stepIndex];
      if (!step || step.kind === 'proof') {
        throw new AppError(
          'invalid_request',
          `stepIndex ${stepIndex} is not an arrive or action step of task ${taskId}`,
        );
      }
      if (step.doneAt !== null) return;
      assertTaskActive(task);
      if (step !== getCurrentStep(task.steps)) {
        throw new AppError(
          'step_out_of_order',
          `task ${taskId} has an unfinished step before stepIndex ${stepIndex}`,
        );
      }

      writeTask(transaction, markStepDone(task, stepIndex, { doneAt, receivedAt: now }));
    });
    return null;
  },
});
