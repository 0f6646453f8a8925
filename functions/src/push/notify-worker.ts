import * as logger from 'firebase-functions/logger';

import { formatRupees } from '@/domain/money';
import type { PushData } from '@/domain/push';
import type { Worker } from '@/domain/worker';

import { findDocument, getRef } from '../firestore';
import type { PushSender } from '../services';

import { PUSH_TEXTS } from './push-texts';

export interface Notification extends PushData {
  amountPaise?: number;
}

/** Pushes to a worker, given as a document or an ID. A failure is logged and never thrown. */
export async function notifyWorker(
  pushSender: PushSender,
  recipient: Worker | string,
  { event, subjectId, amountPaise = 0 }: Notification,
): Promise<void> {
  try {
    const worker =
      typeof recipient === 'string' ? await findDocument(getRef('workers', recipient)) : recipient;
    if (!worker?.pushToken) return;

    const [title, body] = PUSH_TEXTS[event][worker.language];
    const amount = formatRupees(amountPaise);
    await pushSender.send({
      token: worker.pushToken,
      title: title.replace('{amount}', amount),
      body: body.replace('{amount}', amount),
      data: { event, subjectId },
    });
  } catch (error) {
    logger.warn('push failed', error, { event, subjectId });
  }
}
