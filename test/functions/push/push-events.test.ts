import type { Language } from '@/domain/languages';
import { PUSH_EVENTS, type PushEvent } from '@/domain/push';
import { addMilliseconds, HOUR_MS } from '@/domain/time';
import type { CollectionName } from '@/functions/src/firestore';
import {
  addBalance,
  buildTaskDraft,
  createActiveTask,
  createOnlineWorker,
  createPendingWorker,
  createReviewer,
  createTaskInReview,
  getPushMessages,
  payoutGateway,
  readById,
  runScheduledJob,
  setGatewayFailure,
  setUpBackend,
  type TestUser,
  waitForTriggers,
} from '@/test/support';

import { createTicket } from '../support/tickets';
import { withdrawAmount } from '../wallet/withdrawals';
import { reviewProfile } from '../workers/reviews';

setUpBackend();

/** Performs the action that causes a push, and resolves to the ID of its subject. */
type PerformAction = (worker: TestUser, reviewer: TestUser) => Promise<string>;

interface PushCase {
  createWorker?: typeof createOnlineWorker;
  performAction: PerformAction;
  /** The subject's collection, and its fields after the action. */
  subject: [CollectionName, object];
  /** A part of the title or the body. */
  texts: Record<Language, string>;
}

const AMOUNT_PAISE = 125_050;

function defineProfileReview(decision: 'approve' | 'reject'): PerformAction {
  return async (worker, reviewer) => {
    await reviewProfile(reviewer, worker, { decision, reason: 'id_blurry' });
    return worker.id;
  };
}

function defineProofReview(decision: 'approve' | 'reject'): PerformAction {
  return async (worker, reviewer) => {
    const { id: taskId } = await createTaskInReview(worker, { payPaise: AMOUNT_PAISE });
    await reviewer.api.reviewProof({ taskId, decision, reason: 'photo_unclear' });
    return taskId;
  };
}

function defineWithdrawal(outcome: 'paid' | 'failed'): PerformAction {
  return async (worker) => {
    await payoutGateway.configure({ outcome });
    await addBalance(worker, 200_000);
    return withdrawAmount(worker, AMOUNT_PAISE);
  };
}

const PUSH_CASES: Record<PushEvent, PushCase> = {
  task_nearby: {
    async performAction(_, reviewer) {
      await waitForTriggers();
      const draft = buildTaskDraft({ payPaise: AMOUNT_PAISE });
      const { taskId } = await reviewer.api.postTask({
        ...draft,
        requestId: 'request-1',
        proofCode: null,
      });
      await waitForTriggers();
      return taskId;
    },
    subject: ['tasks', { status: 'open' }],
    texts: {
      en: 'New task near you: ₹1,250.50',
      hi: 'नया काम: ₹1,250.50',
      hinglish: 'naya task: ₹1,250.50',
    },
  },
  profile_approved: {
    createWorker: createPendingWorker,
    performAction: defineProfileReview('approve'),
    subject: ['workers', { status: 'approved' }],
    texts: { en: 'profile is approved', hi: 'मंज़ूर हो गई', hinglish: 'approve ho gayi' },
  },
  profile_rejected: {
    createWorker: createPendingWorker,
    performAction: defineProfileReview('reject'),
    subject: ['workers', { status: 'rejected' }],
    texts: { en: 'needs a change', hi: 'सुधार चाहिए', hinglish: 'sudhaar chahiye' },
  },
  proof_accepted: {
    performAction: defineProofReview('approve'),
    subject: ['tasks', { status: 'completed' }],
    texts: {
      en: '₹1,250.50 is now in your wallet',
      hi: '₹1,250.50 आपके वॉलेट में',
      hinglish: '₹1,250.50 aapke wallet mein',
    },
  },
  proof_rejected: {
    performAction: defineProofReview('reject'),
    subject: ['tasks', { status: 'rejected' }],
    texts: { en: 'was not accepted', hi: 'मंज़ूर नहीं हुआ', hinglish: 'accept nahi hua' },
  },
  task_cancelled: {
    async performAction(worker, reviewer) {
      const { id: taskId } = await createActiveTask(worker);
      await reviewer.api.cancelTask({ taskId, reason: 'customer_cancelled' });
      return taskId;
    },
    subject: ['tasks', { status: 'cancelled' }],
    texts: { en: 'was cancelled', hi: 'कैंसल हो गया', hinglish: 'cancel ho gaya' },
  },
  withdrawal_paid: {
    performAction: defineWithdrawal('paid'),
    subject: ['withdrawals', { status: 'paid' }],
    texts: {
      en: '₹1,250.50 sent',
      hi: '₹1,250.50 आपके खाते में',
      hinglish: '₹1,250.50 aapke account mein',
    },
  },
  withdrawal_failed: {
    performAction: defineWithdrawal('failed'),
    subject: ['withdrawals', { status: 'failed' }],
    texts: {
      en: '₹1,250.50 is back',
      hi: '₹1,250.50 वॉलेट में वापस',
      hinglish: '₹1,250.50 wallet mein wapas',
    },
  },
  support_reply: {
    async performAction(worker, reviewer) {
      const ticketId = await createTicket(worker);
      await reviewer.api.closeTicket({ ticketId, reply: 'Tomorrow.' });
      return ticketId;
    },
    subject: ['supportTickets', { status: 'closed' }],
    texts: { en: 'has replied', hi: 'जवाब आया है', hinglish: 'jawab aaya hai' },
  },
  set_offline: {
    async performAction(worker) {
      await runScheduledJob('setIdleWorkersOffline', addMilliseconds(new Date(), 2 * HOUR_MS));
      return worker.id;
    },
    subject: ['workers', { online: false }],
    texts: { en: 'now offline', hi: 'ऑफ़लाइन हैं', hinglish: 'offline hain' },
  },
};

describe.each(PUSH_EVENTS)('%s', (event) => {
  const { createWorker = createOnlineWorker, performAction, subject, texts } = PUSH_CASES[event];

  async function causeEvent(language: Language) {
    const users = await Promise.all([
      createWorker({ language, pushToken: 'token' }),
      createReviewer(),
    ]);
    return performAction(...users);
  }

  test.each(['en', 'hi', 'hinglish'] as const)('is pushed once in %s', async (language) => {
    const subjectId = await causeEvent(language);

    const messages = await getPushMessages();
    expect(messages).toMatchObject([{ token: 'token', data: { event, subjectId } }]);
    expect(`${messages[0]!.title}\n${messages[0]!.body}`).toContain(texts[language]);
  });

  test('does not fail its action when the push fails', async () => {
    const [collectionName, expectedFields] = subject;
    await setGatewayFailure('push.send');

    const subjectId = await causeEvent('en');

    expect(await readById(collectionName, subjectId)).toMatchObject(expectedFields);
  });
});

test('a worker with no push token gets no push', async () => {
  const [worker, reviewer] = await Promise.all([
    createPendingWorker({ pushToken: null }),
    createReviewer(),
  ]);

  await reviewProfile(reviewer, worker, { decision: 'approve' });

  expect(await getPushMessages()).toEqual([]);
});
