import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readConfig } from '@/lib/config';

const EXAMPLE_VARIABLES = parseEnv(readFileSync('.env.example', 'utf8'));

beforeEach(() => {
  Object.assign(process.env, EXAMPLE_VARIABLES);
});

test('readConfig reads the variables of .env.example', () => {
  expect(readConfig()).toEqual({
    firebaseOptions: {
      apiKey: 'example-api-key',
      projectId: 'example-project',
      appId: '1:000000000000:web:0000000000000000',
    },
    operator: {
      supportPhone: '+911100000000',
      supportEmail: 'support@example.com',
      payoutWorkingDays: 2,
    },
  });
});

test.each(Object.keys(EXAMPLE_VARIABLES))('readConfig names %s when it is missing', (name) => {
  delete process.env[name];

  expect(readConfig).toThrow(`${name} is not set`);
});

test.each([
  ['EXPO_PUBLIC_FIREBASE_API_KEY', ' '],
  ['EXPO_PUBLIC_SUPPORT_PHONE', 'call us'],
  ['EXPO_PUBLIC_SUPPORT_EMAIL', 'example.com'],
  ['EXPO_PUBLIC_PAYOUT_WORKING_DAYS', 'two'],
  ['EXPO_PUBLIC_PAYOUT_WORKING_DAYS', '0'],
])('readConfig names %s when it is "%s"', (name, value) => {
  process.env[name] = value;

  expect(readConfig).toThrow(`${name} does not match`);
});
