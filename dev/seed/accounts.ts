import type { PayoutDetails } from '@/domain/payout-method';
import { TASK_TYPES, type TaskType } from '@/domain/task';
import type { Vehicle } from '@/domain/worker';

import type { CardHolder } from '../photos/id-card';

/** A fictional person, with all that an application asks for. */
export interface SeedWorker extends CardHolder {
  phone: string;
  skills: TaskType[];
  vehicle: Vehicle;
  payoutDetails: PayoutDetails;
}

export const REVIEWER = { phone: '9000000001' };

/** Lets a developer see a withdrawal that another reviewer has locked. */
export const SECOND_REVIEWER = { phone: '9000000009' };

export const NEW_WORKER: SeedWorker = {
  phone: '9000000002',
  name: 'Ravi Kumar',
  dob: '1998-03-14',
  skills: [...TASK_TYPES],
  vehicle: 'two_wheeler',
  idType: 'driving_licence',
  idNumber: 'DL1420110012345',
  payoutDetails: { kind: 'upi', upiId: 'ravi.kumar@okbank' },
  appearance: { skinColor: '#c68b5f', shirtColor: '#2e6fab', hasMoustache: true },
};

export const EXPERIENCED_WORKER: SeedWorker = {
  phone: '9000000003',
  name: 'Sunita Yadav',
  dob: '1994-11-02',
  skills: [...TASK_TYPES],
  vehicle: 'bicycle',
  idType: 'pan',
  idNumber: 'ABCPY1234F',
  payoutDetails: {
    kind: 'bank',
    accountNumber: '001234567890',
    ifsc: 'SBIN0001234',
    holderName: 'Sunita Yadav',
  },
  appearance: { skinColor: '#d39c70', shirtColor: '#c2416b', hasLongHair: true },
};

export const OVERDUE_WORKER: SeedWorker = {
  phone: '9000000008',
  name: 'Salim Qureshi',
  dob: '1996-12-05',
  skills: ['delivery'],
  vehicle: 'two_wheeler',
  idType: 'pan',
  idNumber: 'ABCPK9012L',
  payoutDetails: { kind: 'upi', upiId: '9000000008@okbank' },
  appearance: { skinColor: '#b9825a', shirtColor: '#8a3b2f' },
};

export const APPLICANT: SeedWorker = {
  phone: '9000000004',
  name: 'Farah Ansari',
  dob: '2001-07-21',
  skills: ['buy_deliver', 'queue', 'photo'],
  vehicle: 'none',
  idType: 'aadhaar',
  idNumber: '234123412346',
  payoutDetails: {
    kind: 'bank',
    accountNumber: '50100012344821',
    ifsc: 'HDFC0001234',
    holderName: 'Farah Ansari',
  },
  appearance: { skinColor: '#e0b088', shirtColor: '#2f8a78', hasLongHair: true },
};

export const APPLICANT_WITH_REUSED_ID: SeedWorker = {
  phone: '9000000005',
  name: 'Deepak Rawat',
  dob: '1990-01-30',
  skills: ['delivery', 'pickup_drop'],
  vehicle: 'two_wheeler',
  idType: NEW_WORKER.idType,
  idNumber: NEW_WORKER.idNumber,
  payoutDetails: {
    kind: 'bank',
    accountNumber: '3012345677305',
    ifsc: 'PUNB0123400',
    holderName: 'Mohan Lal',
  },
  appearance: { skinColor: '#b07850', shirtColor: '#6b7280', hasMoustache: true },
};

export const APPLICANT_WITH_HINDI_NAME: SeedWorker = {
  phone: '9000000006',
  name: 'पूर्ति शर्मा',
  dob: '2003-09-09',
  skills: ['queue', 'photo'],
  vehicle: 'bicycle',
  idType: 'pan',
  idNumber: 'ABCPS5678K',
  payoutDetails: { kind: 'upi', upiId: 'poorti.sharma@okbank' },
  appearance: { skinColor: '#c9926a', shirtColor: '#e0922f', hasLongHair: true },
};

/** Has no account in the seed. The preview's camera shows this person's card and face. */
export const NEW_APPLICANT = {
  phone: '9000000007',
  name: 'Arjun Verma',
  dob: '1999-05-17',
  skills: ['delivery', 'photo'],
  vehicle: 'bicycle',
  idType: 'pan',
  idNumber: 'ABCPV4321M',
  payoutDetails: { kind: 'upi', upiId: 'arjun.verma@okbank' },
  appearance: { skinColor: '#cd9467', shirtColor: '#3d5a98' },
} satisfies SeedWorker;
