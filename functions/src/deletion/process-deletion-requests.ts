import { addMilliseconds, DAY_MS } from '@/domain/time';
import { isMoneyOwed } from '@/domain/wallet';

import {
  deleteDocuments,
  getCollection,
  getRef,
  queryByWorker,
  readDocument,
  runTransaction,
} from '../firestore';
import { deleteUploads } from '../media/uploads';
import { processEachDocument } from '../process-each-document';
import type { DeletionRequest } from '../server-collections';
import type { BackendServices } from '../services';
import { deletePersonalData } from './delete-personal-data';
import { payOutBalance } from './pay-out-balance';
import { openServerTicket } from '../support/server-tickets';

// Day 30 starts 29 days after the request.
const DEACTIVATION_DEADLINE_MS = 29 * DAY_MS;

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
      openServerTicket(transaction, {
        topic: 'unpaid_balance',
        workerId,
        taskId: null,
        createdAt: now,
      });
    }
    transaction.update(requestRef, { state: 'deactivated' });
  });
}

async function completeDeletion(workerId: string): Promise<void> {
  await deleteDocuments(queryByWorker('fundAccounts', workerId));
  await deleteDocuments(queryByWorker('payoutMethods', workerId));
  await deleteDocuments(queryByWorker('supportTickets', workerId));
  await getRef('deletionRequests', workerId).update({ state: 'completed' });
}

async function advanceRequest(
  { workerId, state, requestedAt }: DeletionRequest,
  now: Date,
  services: BackendServices,
): Promise<void> {
  const walletRef = getRef('wallets', workerId);
  // Repeated here in case `requestDeletion` crashed after its transaction.
  await deleteUploads(services.mediaStore, { workerId, purpose: 'identity' });
  await payOutBalance(workerId, now);

  const canWait =
    state === 'requested' && now < addMilliseconds(requestedAt, DEACTIVATION_DEADLINE_MS);
  if (canWait && isMoneyOwed(await readDocument(walletRef))) return;

  if (state !== 'deactivated') await deactivateAccount(workerId, now, services);
  // Read again: an adjustment can arrive until the worker document is deleted.
  if (!isMoneyOwed(await readDocument(walletRef))) await completeDeletion(workerId);
}

export function processDeletionRequests(now: Date, services: BackendServices): Promise<void> {
  const openRequests = getCollection('deletionRequests').where('state', '!=', 'completed');
  return processEachDocument(openRequests, (request) => advanceRequest(request, now, services));
}
