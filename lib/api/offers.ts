import {
  collection,
  collectionGroup,
  type Firestore,
  getCountFromServer,
  query,
  where,
} from 'firebase/firestore';

import type { Offer } from '@/domain/matching';

import { createConverter } from './firestore';
import type { ListQuery } from './listeners';

export function queryOffers(workerId: string): ListQuery<Offer> {
  return {
    key: ['offers', workerId],
    build: (firestore) =>
      collection(firestore, 'workers', workerId, 'offers').withConverter(createConverter<Offer>()),
  };
}

export function queryOffer(workerId: string, taskId: string): ListQuery<Offer> {
  return {
    key: ['offers', workerId, taskId],
    build: (firestore) =>
      query(queryOffers(workerId).build(firestore), where('taskId', '==', taskId)),
  };
}

export async function fetchOfferCount(firestore: Firestore, taskId: string): Promise<number> {
  const offers = query(collectionGroup(firestore, 'offers'), where('taskId', '==', taskId));
  return (await getCountFromServer(offers)).data().count;
}
