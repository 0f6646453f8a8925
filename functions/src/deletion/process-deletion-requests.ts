import { addMilliseconds, DAY_MS } from '@/domain/time';
import { isMoneyOwed } from '@/domain/wallet';

import {
  getCollection,
  getRef,
  queryByWorker,
  readDocument,
  readDocuments,
  runTransaction,
} from '../firestore';
import { deleteUploads } from '../media/uploads';
import { processEachDocument } from '../process-each-document';
import type { DeletionRequest } from '../server-collections';
import type { BackendServices } from '../services';
import { ensureUnpaidBalanceTicket } from '../support/server-tickets';

import { deletePersonalData } from './delete-personal-data';
import { payOutBalance } from './pay-out-balance';

// Day 30 starts 29 days after the request.
const DEACTIVATION_DEADLINE_MS = 29 * DAY_MS;
const COLLECTIONS_KEPT_UNTIL_PAID = ['fundAccounts', 'payoutMethods', 'supportTickets'] as const;

async function deactivateAccount(
  workerId: string,
  now: Date,
  services: BackendServices,
): Promise<void> {
  const requestRef = getRef('deletionRequests', workerId);
  await requestRef.update({ state: 'deactivating' });
  await deletePersonalData(workerId, services);

  await runTransaction(async (transaction) => {
    if (isMoneyOwed(await readDocument(getRef('wallets', workerId), transaction))) {
      await ensureUnpaidBalanceTicket(transaction, workerId, now);
    }
    transaction.update(requestRef, { state: 'deactivated' });
  });
}

/** One transaction, so that a concurrent bank return cannot lose its ticket or payout details. */
function completeDeletionIfPaid(workerId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    if (isMoneyOwed(await readDocument(getRef('wallets', workerId), transaction))) return;

    const snapshots = await Promise.all(
      COLLECTIONS_KEPT_UNTIL_PAID.map((name) =>
        transaction.get(queryByWorker(name, workerId).select()),
      ),
    );
    for (const { ref } of snapshots.flatMap(({ docs }) => docs)) transaction.delete(ref);
    transaction.update(getRef('deletionRequests', workerId), { state: 'completed' });
  });
}

/** An open ticket about a task can end in an adjustment, for which staff need its proof. */
async function hasUnsettledPay(workerId: string): Promise<boolean> {
  const [wallet, openTickets] = await Promise.all([
    readDocument(getRef('wallets', workerId)),
    readDocuments(queryByWorker('supportTickets', workerId).where('status', '==', 'open')),
  ]);
  return isMoneyOwed(wallet) || openTickets.some(({ taskId }) => taskId !== null);
}

async function advanceRequest(
  { workerId, state, requestedAt }: DeletionRequest,
  now: Date,
  services: BackendServices,
): Promise<void> {
  // Repeated here in case `requestDeletion` crashed after its transaction.
  await deleteUploads(services.mediaStore, { workerId, purpose: 'identity' });
  await payOutBalance(workerId, now);

  const canWait =
    state === 'requested' && now < addMilliseconds(requestedAt, DEACTIVATION_DEADLINE_MS);
  if (canWait && (await hasUnsettledPay(workerId))) return;

  if (state !== 'deactivated') await deactivateAccount(workerId, now, services);
  await completeDeletionIfPaid(workerId);
}

export function processDeletionRequests(now: Date, services: BackendServices): Promise<void> {
  const openRequests = getCollection('deletionRequests').where('state', '!=', 'completed');
  return processEachDocument(openRequests, (request) => advanceRequest(request, now, services));
}
