import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import {
  createApprovedWorker,
  createClient,
  createReviewer,
  getRefusalCode,
  readById,
  readCollection,
  setUpBackend,
  type TestClient,
} from '@/test/support';

import { callConcurrently, countOutcome, getOutcome } from '../call-outcomes';

import { backdateLimits, getWrongCode, PHONE, requestCode, signInWithOtp } from './otp-helpers';

setUpBackend();

function verifyCode({ api }: TestClient, code: string) {
  return api.verifyOtp({ phone: PHONE, code });
}

async function sendWrongCodes(client: TestClient, code: string, guessCount: number) {
  const outcomes: string[] = [];
  for (let index = 0; index < guessCount; index += 1) {
    outcomes.push(await getOutcome(verifyCode(client, getWrongCode(code, index))));
  }
  return outcomes;
}

describe('a sign-in', () => {
  test('of a new number creates a draft worker with an empty wallet', async () => {
    const { id } = await signInWithOtp(PHONE, 'hinglish');

    expect(await readById('workers', id)).toMatchObject({
      authUserId: id,
      phone: PHONE,
      status: 'draft',
      language: 'hinglish',
    });
    expect(await readById('wallets', id)).toMatchObject({ balancePaise: 0, pendingPaise: 0 });
  });

  test('of an existing worker keeps the account and its profile', async () => {
    const worker = await createApprovedWorker({ language: 'hi' });

    const { id } = await signInWithOtp(worker.phone, 'en');

    expect(id).toBe(worker.id);
    expect(await readCollection('workers')).toMatchObject([{ status: 'approved', language: 'hi' }]);
  });

  test('of a reviewer has the role claim and creates no worker', async () => {
    const reviewer = await createReviewer();

    const { auth } = await signInWithOtp(reviewer.phone);

    const { claims } = await auth.currentUser!.getIdTokenResult();
    expect(claims).toMatchObject({ sub: reviewer.id, role: 'reviewer' });
    expect(await readCollection('workers')).toEqual([]);
  });
});

describe('a code', () => {
  let client: TestClient;
  let code: string;

  beforeEach(async () => {
    client = createClient();
    code = await requestCode(client);
  });

  test.each([
    [4.5, 'ok'],
    [5, 'otp_expired'],
  ])('that is %d minutes old has the outcome %s', async (ageMinutes, expected) => {
    await backdateLimits(ageMinutes * MINUTE_MS);

    expect(await getOutcome(verifyCode(client, code))).toBe(expected);
  });

  test('does not sign in another number', async () => {
    expect(await getRefusalCode(client.api.verifyOtp({ phone: '9123456780', code }))).toBe(
      'otp_expired',
    );
  });

  test('signs in on the fifth attempt', async () => {
    await sendWrongCodes(client, code, 4);

    expect(await getOutcome(verifyCode(client, code))).toBe('ok');
  });

  test('loses no attempt to malformed input', async () => {
    await sendWrongCodes(client, code, 4);

    expect(await getOutcome(verifyCode(client, '123'))).toBe('code_format');
    expect(await getOutcome(verifyCode(client, code))).toBe('ok');
  });

  test('is refused after five wrong attempts', async () => {
    const outcomes = await sendWrongCodes(client, code, 5);

    expect(outcomes).toEqual([...Array(4).fill('otp_wrong'), 'otp_too_many_attempts']);
    expect(await getRefusalCode(verifyCode(client, code))).toBe('otp_too_many_attempts');
  });

  test('is replaced by a resend, which has new attempts', async () => {
    await sendWrongCodes(client, code, 5);
    await backdateLimits(30 * SECOND_MS);

    const newCode = await requestCode(client);

    expect(await getOutcome(verifyCode(client, code))).toBe('otp_wrong');
    expect(await getOutcome(verifyCode(client, newCode))).toBe('ok');
  });

  test('is refused after it has signed in', async () => {
    await verifyCode(client, code);

    expect(await getRefusalCode(verifyCode(client, code))).toBe('otp_expired');
  });

  test('signs in once under concurrent calls', async () => {
    const outcomes = await callConcurrently(4, () => verifyCode(client, code));

    expect(countOutcome(outcomes, 'ok')).toBe(1);
  });

  test('is compared with 5 of 20 concurrent guesses', async () => {
    const outcomes = await callConcurrently(20, (index) =>
      verifyCode(client, getWrongCode(code, index)),
    );

    expect(countOutcome(outcomes, 'otp_wrong')).toBe(4);
    expect(await readCollection('otpChallenges')).toMatchObject([{ attemptCount: 5 }]);
    expect(await getRefusalCode(verifyCode(client, code))).toBe('otp_too_many_attempts');
  });
});
