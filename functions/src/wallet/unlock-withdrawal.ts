import { z } from 'zod';

import { defineCallable } from '../callable';
import { getRef, readDocument, runTransaction } from '../firestore';
import { idSchema, shortTextSchema } from '../schemas';

export const unlockWithdrawal = defineCallable({
  name: 'unlockWithdrawal',
  roles: ['reviewer'],
  schema: z.object({ withdrawalId: idSchema, holderId: idSchema, reason: shortTextSchema }),
  async handle({ withdrawalId, holderId, reason }, { callerId, now }) {
    const withdrawalRef = getRef('withdrawals', withdrawalId);
    await runTransaction(async (transaction) => {
      const { lock, unlockHistory } = await readDocument(withdrawalRef, transaction);
      if (lock?.reviewerId !== holderId) return;

      const unlock = { holderId, reason, reviewerId: callerId, at: now };
      transaction.update(withdrawalRef, { lock: null, unlockHistory: [...unlockHistory, unlock] });
    });
    return null;
  },
});
