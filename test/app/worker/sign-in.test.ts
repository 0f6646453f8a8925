import { screen } from '@testing-library/react-native';

import { getChallengeRef } from '@/functions/src/auth/otp-documents';
import {
  backendServices,
  createApprovedWorker,
  getSmsMessages,
  setGatewayFailure,
} from '@/test/support';
import {
  advanceTime,
  device,
  enterText,
  failNextRequest,
  findRole,
  findText,
  getRequestCount,
  holdNextRequest,
  loseNextResponse,
  pressControl,
  requestCode,
  setAirplaneMode,
  setUpApp,
  signIn,
  startApp,
  waitForRequest,
} from '@/test/support/app';

setUpApp();

const NETWORK_ERROR_TEXT = 'Could not connect. Check your internet and try again.';
const WRONG_CODE_TEXT = 'Wrong code. Check the SMS and try again.';

function getWrongCode(code: string) {
  return code === '000000' ? '111111' : '000000';
}

async function startOnOtpScreen() {
  const worker = await createApprovedWorker();
  await startApp();
  return { worker, code: await requestCode(worker.phone) };
}

function updateChallenge(phone: string, fields) {
  return getChallengeRef(backendServices, phone).update(fields);
}

describe('Sign-in', () => {
  test.each([
    ['hi', null, 'हिं'],
    ['hi', 'Latn', 'Hinglish'],
    ['ta', null, 'EN'],
  ])('the locale %s with script %s selects %s', async (languageCode, languageScriptCode, label) => {
    device.locale = { languageCode, languageScriptCode };

    await startApp();

    expect(await findRole('radio', label)).toBeChecked();
  });

  test('an invalid number shows its cause and sends no request', async () => {
    await startApp();

    await enterText('Mobile number', '5876543210');
    await pressControl('Send code');

    expect(await findRole('alert', /It starts with 6, 7, 8 or 9/)).toBeOnTheScreen();
    expect(getRequestCount('requestOtp')).toBe(0);
  });

  test('the code is texted to the normalized number in the chosen language', async () => {
    await startApp();

    await enterText('Mobile number', '+91 ९८७६५ ४३२१०');
    await pressControl('हिं', 'radio');
    await pressControl('कोड भेजें');
    await findText(/\+91 98765 43210/);

    expect(await getSmsMessages()).toMatchObject([{ phone: '9876543210', language: 'hi' }]);
  });

  test('an SMS that could not be sent is reported and can be retried at once', async () => {
    await setGatewayFailure('sms.send');
    await startApp();
    await enterText('Mobile number', '9876543210');
    await pressControl('Send code');
    await findRole('alert', 'We could not send the SMS. Try again.');

    await setGatewayFailure('sms.send', false);
    await pressControl('Send code');

    expect(await findRole('heading', 'Enter the code')).toBeOnTheScreen();
  });

  test('with no network, the error is shown and the number is kept', async () => {
    await setAirplaneMode(true);
    await startApp();

    await enterText('Mobile number', '9876543210');
    await pressControl('Send code');

    expect(await findRole('alert', NETWORK_ERROR_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('9876543210');
  });

  test('a retry after a lost response signs in with the code that was already texted', async () => {
    const { phone } = await createApprovedWorker();
    await startApp();
    loseNextResponse('requestOtp');
    await enterText('Mobile number', phone);
    await pressControl('Send code');
    await findRole('alert', NETWORK_ERROR_TEXT);

    await signIn(phone);

    expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
    expect(await getSmsMessages()).toHaveLength(1);
  });

  test('support can be called before sign-in', async () => {
    await startApp();

    await pressControl('Help');
    await pressControl('Call us');

    expect(device.openedUrls).toEqual(['tel:+911100000000']);
  });
});

describe('OTP', () => {
  test('Resend is disabled while its timer runs', async () => {
    await startOnOtpScreen();

    expect(await findRole('button', /^Resend code in (30|[12]\d) s$/)).toBeDisabled();
  });

  test('after 30 s, Resend texts a new code and restarts the timer', async () => {
    const { worker } = await startOnOtpScreen();
    await updateChallenge(worker.phone, { sentAt: new Date(Date.now() - 30_000) });

    advanceTime(30_000);
    await pressControl('Resend code');

    expect(await findRole('button', /^Resend code in (30|[12]\d) s$/)).toBeDisabled();
    expect(await getSmsMessages()).toHaveLength(2);
  });

  test('a wrong code shows "Wrong code", and the right one then signs in', async () => {
    const { code } = await startOnOtpScreen();

    await enterText('6-digit code', getWrongCode(code));
    await findRole('alert', WRONG_CODE_TEXT);
    await enterText('6-digit code', code);

    expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
  });

  test('the fifth wrong code shows "Too many tries"', async () => {
    const { worker, code } = await startOnOtpScreen();
    await updateChallenge(worker.phone, { attemptCount: 4 });

    await enterText('6-digit code', getWrongCode(code));

    expect(await findRole('alert', 'Too many tries. Ask for a new code.')).toBeOnTheScreen();
  });

  test('an expired code asks for a new one', async () => {
    const { worker, code } = await startOnOtpScreen();
    await updateChallenge(worker.phone, { expiresAt: new Date(0) });

    await enterText('6-digit code', code);

    expect(await findRole('alert', /This code no longer works/)).toBeOnTheScreen();
  });

  test('an incomplete code uses no attempt', async () => {
    await startOnOtpScreen();

    await enterText('6-digit code', '123');
    await pressControl('Verify');

    expect(await findRole('alert', 'Enter all 6 digits of the code.')).toBeOnTheScreen();
    expect(getRequestCount('verifyOtp')).toBe(0);
  });

  test('an unreachable server shows a retry message, and the timer continues', async () => {
    const { code } = await startOnOtpScreen();
    failNextRequest('verifyOtp');

    advanceTime(15_000);
    await enterText('6-digit code', code);
    await findRole('alert', NETWORK_ERROR_TEXT);
    advanceTime(15_000);

    expect(screen.getByRole('button', { name: 'Resend code' })).toBeEnabled();
  });

  test('a request with no response times out with a retry message', async () => {
    const { code } = await startOnOtpScreen();
    holdNextRequest('verifyOtp');
    await enterText('6-digit code', code);
    await waitForRequest('verifyOtp');

    advanceTime(30_000);

    expect(await findRole('alert', NETWORK_ERROR_TEXT)).toBeOnTheScreen();
  });

  test.each(['verifyOtp', 'accounts:signInWithCustomToken'] as const)(
    'the same code signs in after the request %s failed',
    async (requestName) => {
      const { code } = await startOnOtpScreen();
      failNextRequest(requestName);
      await enterText('6-digit code', code);
      await findRole('alert', NETWORK_ERROR_TEXT);

      await pressControl('Verify');

      expect(await findRole('heading', 'Hello, Ravi Kumar')).toBeOnTheScreen();
    },
  );
});
