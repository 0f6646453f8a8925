import { readFile } from 'node:fs/promises';

import { deleteApp, getApps } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDoc, serverTimestamp, updateDoc } from 'firebase/firestore/lite';

import { startProviderServer } from '@/test/gateways/provider-server';
import {
  buildTaskDraft,
  CENTER,
  createJpeg,
  getRefusalCode,
  hashProofCode,
  waitUntil,
} from '@/test/support';

import {
  createProductionClient,
  PRODUCTION_BACKEND_ENV,
  startProductionBackend,
} from './production-backend';
import { runScript } from './run-script';

// The emulators and each function's process start within this hook.
const HOOK_TIMEOUT_MS = 300_000;
const WORKER_PHONE = '9876543210';
const REVIEWER_PHONE = '9811122233';
const RECIPIENT_PHONE = '9822233344';
const ID_NUMBER = '234123412346';
const PROOF_CODE = '475939';
const BANK_DETAILS = {
  kind: 'bank',
  accountNumber: '001234567890',
  ifsc: 'SBIN0001234',
  holderName: 'Ravi Kumar',
};
const SELFIE_BASE64 = createJpeg().toString('base64');

let provider;
let backend;
let worker;
let reviewer;
let payout;

function getMessages(url) {
  return provider.requests
    .filter((request) => request.url === url)
    .map(({ body }) => JSON.parse(body));
}

function extractCode(sms) {
  return sms.message.match(/\d{6}/)[0];
}

function getLatestCode(phone) {
  return extractCode(getMessages('/sms').findLast((sms) => sms.to === `91${phone}`));
}

async function readAsUser(user, path) {
  return (await getDoc(doc(user.firestore, path))).data();
}

function updateProfile(fields) {
  return updateDoc(doc(worker.firestore, 'workers', worker.id), fields);
}

/** Makes the functions log a failure whose response quotes the phone number and the code. */
async function failSignInSms(phone) {
  const acceptRequest = provider.handleRequest;
  provider.handleRequest = (response, request) => response.end(JSON.stringify({ error: request }));
  await getRefusalCode(createProductionClient().callFunction('requestOtp', { phone }));
  provider.handleRequest = acceptRequest;
}

async function signIn(phone, language) {
  const client = createProductionClient();
  await client.callFunction('requestOtp', { phone, language });
  const { token } = await client.callFunction('verifyOtp', {
    phone,
    language,
    code: getLatestCode(phone),
  });
  const { user } = await signInWithCustomToken(client.auth, token);
  return { ...client, id: user.uid };
}

async function uploadJpeg(base64 = createJpeg().toString('base64')) {
  return (await worker.callFunction('uploadMedia', { base64 })).key;
}

async function verifyWorker() {
  await updateProfile({
    name: 'Ravi Kumar',
    dob: '1995-04-12',
    city: 'delhi_ncr',
    skills: ['delivery'],
    pushToken: 'device-token',
  });
  await worker.callFunction('savePayoutMethod', BANK_DETAILS);
  await worker.callFunction('submitVerification', {
    idType: 'aadhaar',
    idNumber: ID_NUMBER,
    idFrontKey: await uploadJpeg(),
    idBackKey: await uploadJpeg(),
    selfieKey: await uploadJpeg(SELFIE_BASE64),
    consentedAt: new Date().toISOString(),
  });
  const { submittedAt } = (await readAsUser(reviewer, `verifications/${worker.id}`))!;
  await reviewer.callFunction('reviewWorker', {
    workerId: worker.id,
    submittedAt: submittedAt.toDate().toISOString(),
    decision: 'approve',
  });
}

async function completeTask(payPaise) {
  await updateProfile({ online: true, lastLocation: { ...CENTER, at: serverTimestamp() } });
  const { taskId } = await reviewer.callFunction('postTask', {
    ...buildTaskDraft({ payPaise, proofType: 'code', recipientPhone: RECIPIENT_PHONE }),
    requestId: 'post-1',
    proofCode: PROOF_CODE,
  });
  const offer = await waitUntil(() => readAsUser(worker, `workers/${worker.id}/offers/${taskId}`));

  await worker.callFunction('acceptTask', { taskId });
  for (const { index } of offer.steps.slice(0, -1)) {
    await worker.callFunction('completeStep', {
      taskId,
      stepIndex: index,
      doneAt: new Date().toISOString(),
    });
  }
  await worker.callFunction('submitProof', {
    requestId: 'proof-1',
    taskId,
    evidence: { kind: 'code', codeHash: hashProofCode(taskId, getLatestCode(RECIPIENT_PHONE)) },
    position: null,
    capturedAt: new Date().toISOString(),
  });
}

async function withdrawAndSettle(amountPaise) {
  const { withdrawalId } = await worker.callFunction('requestWithdrawal', {
    requestId: 'withdrawal-1',
    amountPaise,
  });
  await waitUntil(
    async () => (await readAsUser(worker, `withdrawals/${withdrawalId}`)).status === 'processing',
  );

  const instructions = await reviewer.callFunction('lockWithdrawal', {
    withdrawalId,
    checkedUnlockCount: 0,
  });
  const settlement = { status: 'paid', providerPayoutId: '412345678901' };
  await reviewer.callFunction('settleWithdrawal', { withdrawalId, settlement });
  return { withdrawalId, instructions };
}

beforeAll(async () => {
  provider = await startProviderServer();
  backend = await startProductionBackend(provider.origin);
  await runScript('scripts/set-reviewer.mts', ['grant', REVIEWER_PHONE], PRODUCTION_BACKEND_ENV);

  reviewer = await signIn(REVIEWER_PHONE, 'en');
  await failSignInSms(WORKER_PHONE);
  worker = await signIn(WORKER_PHONE, 'hi');
  await verifyWorker();
  await completeTask(25_000);
  payout = await withdrawAndSettle(20_000);
}, HOOK_TIMEOUT_MS);

afterAll(async () => {
  await Promise.all(getApps().map(deleteApp));
  await backend?.stop();
  await provider.stop();
}, HOOK_TIMEOUT_MS);

test('the worker sees the withdrawal as paid, with the bank reference', async () => {
  const withdrawal = await readAsUser(worker, `withdrawals/${payout.withdrawalId}`);

  expect(withdrawal).toMatchObject({
    status: 'paid',
    amountPaise: 20_000,
    providerPayoutId: '412345678901',
  });
});

test('the balance is the pay less the withdrawal', async () => {
  const wallet = await readAsUser(worker, `wallets/${worker.id}`);

  expect(wallet).toMatchObject({ balancePaise: 5_000, pendingPaise: 0, openWithdrawalId: null });
});

test('the reviewer who locked the withdrawal received the full bank details', () => {
  expect(payout.instructions).toEqual({
    status: 'locked',
    details: BANK_DETAILS,
    nameMatch: 'match',
    hasMethodChanged: false,
  });
});

test('the reviewer can open the uploaded selfie', async () => {
  const { selfieKey } = await readAsUser(reviewer, `verifications/${worker.id}`);

  const { url } = await reviewer.callFunction('getMediaUrl', { key: selfieKey });

  expect(url).toBe(`data:image/jpeg;base64,${SELFIE_BASE64}`);
});

test('each SMS used the registered template for its purpose and language', () => {
  expect(getMessages('/sms').map((sms) => [sms.to, sms.template_id])).toEqual([
    ['919811122233', '1000000000000000001'],
    ['919876543210', '1000000000000000001'],
    ['919876543210', '1000000000000000002'],
    ['919822233344', '1000000000000000004'],
  ]);
});

test('the push relay received the payout result', () => {
  expect(getMessages('/push').at(-1)).toMatchObject({
    token: 'device-token',
    data: { event: 'withdrawal_paid', subjectId: payout.withdrawalId },
  });
});

test('the function logs give the cause of the failed SMS', async () => {
  const log = await readFile(backend.logPath, 'utf8');

  expect(log).toMatch(/"severity":"ERROR".*does not match successPattern/);
});

test('the function logs hold no phone number, ID number, account number, code or credential', async () => {
  const sensitiveValues = [
    WORKER_PHONE,
    REVIEWER_PHONE,
    RECIPIENT_PHONE,
    ID_NUMBER,
    BANK_DETAILS.accountNumber,
    ...getMessages('/sms').map(extractCode),
    ...provider.requests.map(({ headers }) => headers.authorization),
  ];

  // The six decimals of a logged duration can equal a random code.
  const log = (await readFile(backend.logPath, 'utf8')).replaceAll(/\.\d+ms/g, '');

  expect(sensitiveValues.filter((value) => log.includes(value))).toEqual([]);
});
