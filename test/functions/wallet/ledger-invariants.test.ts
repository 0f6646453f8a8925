import fc from 'fast-check';

import type { LedgerEntry } from '@/domain/wallet';
import {
  createApprovedWorker,
  createReviewer,
  readCollection,
  resetBackend,
  setUpBackend,
  uploadPhoto,
  waitForTriggers,
} from '@/test/support';

import { getOutcome } from '../call-outcomes';

import { actionArbitrary, REQUEST_BUILDERS, type Scenario } from './ledger-actions';

setUpBackend();

const ACTION_COUNT = 30;
// Shrinking is off: each attempt would replay a sequence on the emulators.
const PROPERTY_OPTIONS = { seed: 20260311, numRuns: 5, unbiased: true, endOnFailure: true };
const PROPERTY_TIMEOUT_MS = 240_000;

async function createScenario(): Promise<Scenario> {
  await resetBackend();
  const [worker, reviewer] = await Promise.all([createApprovedWorker(), createReviewer()]);
  const photoKey = await uploadPhoto(worker);
  return {
    worker,
    reviewer,
    photoKey,
    tasks: [],
    tasksInReview: [],
    withdrawalIds: [],
    sentRequests: [],
  };
}

async function readMoneyState() {
  const [[wallet], entries, tasks, withdrawals] = await Promise.all([
    readCollection('wallets'),
    readCollection('ledgerEntries'),
    readCollection('tasks'),
    readCollection('withdrawals'),
  ]);
  return { wallet: wallet!, entries, tasks, withdrawals };
}

type MoneyState = Awaited<ReturnType<typeof readMoneyState>>;

function filterByState(entries: LedgerEntry[], state: LedgerEntry['state']) {
  return entries.filter((entry) => entry.state === state);
}

function sumAmounts(entries: LedgerEntry[]) {
  return entries.reduce((totalPaise, { amountPaise }) => totalPaise + amountPaise, 0);
}

function expectWalletMatchesLedger({ wallet, entries }: MoneyState) {
  expect(wallet.balancePaise).toBe(sumAmounts(filterByState(entries, 'available')));
  expect(wallet.pendingPaise).toBe(sumAmounts(filterByState(entries, 'pending')));
  expect(wallet.balancePaise).toBeGreaterThanOrEqual(0);
}

/** A task has at most one earning. A withdrawal has one debit, and one reversal if it failed. */
function expectOneEntryPerCause({ entries, tasks, withdrawals }: MoneyState) {
  const expectedRows = [
    ...tasks
      .filter(({ status }) => status === 'completed')
      .map(({ id, payPaise }) => ['task_earning', id, payPaise, 'available']),
    ...tasks
      .filter(({ status }) => status === 'submitted')
      .map(({ id, payPaise }) => ['task_earning', id, payPaise, 'pending']),
    ...withdrawals.map(({ id, amountPaise }) => ['withdrawal', id, -amountPaise, 'available']),
    ...withdrawals
      .filter(({ status }) => status === 'failed')
      .map(({ id, amountPaise }) => ['reversal', id, amountPaise, 'available']),
  ];
  const rows = entries
    .filter(({ kind }) => kind !== 'adjustment')
    .map((entry) => [
      entry.kind,
      entry.taskId ?? entry.withdrawalId,
      entry.amountPaise,
      entry.state,
    ]);
  expect(rows.sort()).toEqual(expectedRows.sort());
}

function expectAtMostOneOpenWithdrawal({ wallet, withdrawals }: MoneyState) {
  const openWithdrawals = withdrawals.filter(({ status }) =>
    ['requested', 'processing'].includes(status),
  );
  expect(openWithdrawals.map(({ id }) => id)).toEqual([wallet.openWithdrawalId].filter(Boolean));
}

function listObservations({ entries, tasks, withdrawals }: MoneyState) {
  return [
    ...entries.map(({ kind }) => `${kind} entry`),
    ...tasks.map(({ status }) => `${status} task`),
    ...withdrawals.map(
      ({ settlementHistory }) => `withdrawal [${settlementHistory.map(({ status }) => status)}]`,
    ),
  ];
}

test(
  "the ledger's invariants hold after each action of a random sequence",
  async () => {
    const sequences = fc.array(actionArbitrary, {
      minLength: ACTION_COUNT,
      maxLength: ACTION_COUNT,
    });
    const observations: string[] = [];

    await fc.assert(
      fc.asyncProperty(sequences, async (actions) => {
        const scenario = await createScenario();
        let immutableEntries: LedgerEntry[] = [];

        for (const action of actions) {
          const sendRequest = await REQUEST_BUILDERS[action.type](scenario, action);
          if (sendRequest === undefined) continue;
          scenario.sentRequests.push(sendRequest);

          const outcome = await getOutcome(sendRequest());
          await waitForTriggers();

          const state = await readMoneyState();
          expect(['unknown', 'invalid_request']).not.toContain(outcome);
          expectWalletMatchesLedger(state);
          expectOneEntryPerCause(state);
          expectAtMostOneOpenWithdrawal(state);
          expect(state.entries).toEqual(expect.arrayContaining(immutableEntries));
          immutableEntries = filterByState(state.entries, 'available');
          observations.push(...listObservations(state));
        }
      }),
      PROPERTY_OPTIONS,
    );

    // Fails when a change of the seed or the generator leaves a state untested.
    expect([...new Set(observations)].sort()).toEqual([
      'adjustment entry',
      'completed task',
      'rejected task',
      'reversal entry',
      'submitted task',
      'task_earning entry',
      'withdrawal []',
      'withdrawal [failed]',
      'withdrawal [paid,failed]',
      'withdrawal [paid]',
      'withdrawal entry',
    ]);
  },
  PROPERTY_TIMEOUT_MS,
);
