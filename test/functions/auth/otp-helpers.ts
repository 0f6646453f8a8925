import { signInWithCustomToken } from 'firebase/auth';

import type { Language } from '@/domain/languages';
import { addMilliseconds } from '@/domain/time';
import { getCollection } from '@/functions/src/firestore';
import { createClient, getSmsMessages, type TestClient, type TestUser } from '@/test/support';

export const PHONE = '9876543210';

/** Resolves to the code in the SMS. */
export async function requestCode({ api }: TestClient, phone = PHONE) {
  await api.requestOtp({ phone });
  return (await getSmsMessages()).at(-1)!.code;
}

export function getWrongCode(code: string, index = 0) {
  return String((Number(code) + index + 1) % 1_000_000).padStart(6, '0');
}

export async function signInWithOtp(phone = PHONE, language: Language = 'en'): Promise<TestUser> {
  const client = createClient();
  const code = await requestCode(client, phone);
  const { token } = await client.api.verifyOtp({ phone, code, language });
  const { user } = await signInWithCustomToken(client.auth, token);
  return { ...client, id: user.uid, phone };
}

/** Moves every challenge and rate limit into the past, since the emulator's clock cannot be set. */
export async function backdateLimits(durationMs: number) {
  const backdateTime = (time: Date) => addMilliseconds(time, -durationMs);
  for (const challenge of (await getCollection('otpChallenges').get()).docs) {
    const { sentAt, expiresAt } = challenge.data();
    await challenge.ref.update({
      sentAt: backdateTime(sentAt),
      expiresAt: backdateTime(expiresAt),
    });
  }
  for (const limit of (await getCollection('rateLimits').get()).docs) {
    await limit.ref.update({ eventTimes: limit.data().eventTimes.map(backdateTime) });
  }
}
