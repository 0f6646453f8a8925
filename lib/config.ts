import type { FirebaseOptions } from 'firebase/app';

import type { OperatorConfig } from './services';

export interface AppConfig {
  firebaseOptions: FirebaseOptions;
  operator: OperatorConfig;
}

const PHONE_PATTERN = /^\+?\d[\d ]*$/;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+$/;
const POSITIVE_INTEGER_PATTERN = /^[1-9]\d*$/;

function requireVariable(name: string, value: string | undefined, pattern = /^\S+$/): string {
  if (!value) throw new Error(`environment variable ${name} is not set; see .env.example`);
  if (!pattern.test(value)) {
    throw new Error(`environment variable ${name} does not match ${pattern}; see .env.example`);
  }
  return value;
}

/** Throws an error that names the first missing or malformed variable. */
export function readConfig(): AppConfig {
  // Expo inlines a variable only where the source has the literal `process.env.EXPO_PUBLIC_NAME`.
  return {
    firebaseOptions: {
      apiKey: requireVariable(
        'EXPO_PUBLIC_FIREBASE_API_KEY',
        process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
      ),
      projectId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
        process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      ),
      appId: requireVariable(
        'EXPO_PUBLIC_FIREBASE_APP_ID',
        process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
      ),
    },
    operator: {
      supportPhone: requireVariable(
        'EXPO_PUBLIC_SUPPORT_PHONE',
        process.env.EXPO_PUBLIC_SUPPORT_PHONE,
        PHONE_PATTERN,
      ),
      supportEmail: requireVariable(
        'EXPO_PUBLIC_SUPPORT_EMAIL',
        process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
        EMAIL_PATTERN,
      ),
      payoutWorkingDays: Number(
        requireVariable(
          'EXPO_PUBLIC_PAYOUT_WORKING_DAYS',
          process.env.EXPO_PUBLIC_PAYOUT_WORKING_DAYS,
          POSITIVE_INTEGER_PATTERN,
        ),
      ),
    },
  };
}
