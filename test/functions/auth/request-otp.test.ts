import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { requestOtp } from '@/functions/src/auth/request-otp';
import { computeSha256 } from '@/functions/src/hashing';
import {
  backendServices,
  createClient,
  createPhone,
  getRefusalCode,
  getSmsMessages,
  readCollection,
  setGatewayFailure,
  setUpBackend,
  type TestClient,
} from '@/test/support';

import { callConcurrently, countOutcome, getOutcome } from '../call-outcomes';
import { findCollectionsContaining } from '../search-database';

import { backdateLimits, PHONE, requestCode } from './otp-helpers';

setUpBackend();

async function requestCodesOneMinuteApart({ api }: TestClient, codeCount: number) {
  for (let index = 0; index < codeCount; index += 1) {
    await api.requestOtp({ phone: PHONE });
    await backdateLimits(MINUTE_MS);
  }
}

/** Runs in the test's process, because the client SDK sets no header. The limit is one code. */
function requestOtpWithHeader(forwardedFor: string) {
  const rawRequest = { get: (name: string) => ({ 'x-forwarded-for': forwardedFor })[name] };
  const call = { data: { phone: createPhone() }, rawRequest };
  return requestOtp(call, { ...backendServices, maxOtpsPerIpPerHour: 1 }).then(
    () => 'ok',
    (error) => error.code,
  );
}

test("requestOtp sends a 6-digit code to the parsed number, in the user's language", async () => {
  await createClient().api.requestOtp({ phone: '+91 ९८७६५ ४३२१०', language: 'hi' });

  expect(await getSmsMessages()).toEqual([
    {
      phone: '9876543210',
      template: 'otp',
      language: 'hi',
      code: expect.stringMatching(/^\d{6}$/),
    },
  ]);
});

test('requestOtp refuses an invalid number with the cause', async () => {
  const call = createClient().api.requestOtp({ phone: '5876543210' });

  expect(await getRefusalCode(call)).toBe('phone_prefix');
  expect(await getSmsMessages()).toEqual([]);
});

test('requestOtp stores neither the code, the phone number nor an unkeyed hash of them', async () => {
  const code = await requestCode(createClient());

  const secrets = [`"${code}"`, PHONE, computeSha256(code), computeSha256(PHONE)];
  expect(await Promise.all(secrets.map(findCollectionsContaining))).toEqual([[], [], [], []]);
  expect(await readCollection('otpChallenges')).toHaveLength(1);
});

test.each([
  [20, 'otp_resend_too_soon'],
  [30, 'ok'],
])('a resend after %d s has the outcome %s', async (elapsedSeconds, expected) => {
  const { api } = createClient();
  await api.requestOtp({ phone: PHONE });
  await backdateLimits(elapsedSeconds * SECOND_MS);

  expect(await getOutcome(api.requestOtp({ phone: `0${PHONE}` }))).toBe(expected);
});

test('concurrent requests for one number send one SMS', async () => {
  const { api } = createClient();

  const outcomes = await callConcurrently(3, () => api.requestOtp({ phone: PHONE }));

  expect(countOutcome(outcomes, 'ok')).toBe(1);
  expect(await getSmsMessages()).toHaveLength(1);
});

test.each([
  [59, 'otp_phone_limit'],
  [60, 'ok'],
])(
  'a sixth code %d minutes after the first has the outcome %s',
  async (elapsedMinutes, expected) => {
    const client = createClient();
    await requestCodesOneMinuteApart(client, 5);
    await backdateLimits((elapsedMinutes - 5) * MINUTE_MS);

    expect(await getOutcome(client.api.requestOtp({ phone: PHONE }))).toBe(expected);
  },
);

test('concurrent requests from one IP address stop at the configured 20 codes an hour', async () => {
  const { api } = createClient();
  for (let index = 0; index < 19; index += 1) await api.requestOtp({ phone: createPhone() });

  await callConcurrently(3, () => api.requestOtp({ phone: createPhone() }));

  expect(await getSmsMessages()).toHaveLength(20);
  expect(await getRefusalCode(api.requestOtp({ phone: PHONE }))).toBe('otp_ip_limit');
});

test.each([
  ['203.0.113.2', 'ok'],
  ['203.0.113.2, 203.0.113.1', 'otp_ip_limit'],
])(
  'after 203.0.113.1 reached its limit, X-Forwarded-For %j has the outcome %s',
  async (forwardedFor, expected) => {
    await requestOtpWithHeader('203.0.113.1');

    expect(await requestOtpWithHeader(forwardedFor)).toBe(expected);
  },
);

describe('when the SMS fails', () => {
  test('requestOtp reports the failure', async () => {
    await setGatewayFailure('sms.send');

    expect(await getRefusalCode(createClient().api.requestOtp({ phone: PHONE }))).toBe(
      'sms_failed',
    );
  });

  test('an immediate retry sends a valid code, even as the fifth of the hour', async () => {
    const client = createClient();
    await requestCodesOneMinuteApart(client, 4);
    await setGatewayFailure('sms.send');
    await getRefusalCode(client.api.requestOtp({ phone: PHONE }));
    await setGatewayFailure('sms.send', false);

    const code = await requestCode(client);

    expect(await getOutcome(client.api.verifyOtp({ phone: PHONE, code }))).toBe('ok');
  });
});
