import qrcode from 'qrcode-terminal';

import type { PushMessage, SmsMessage } from '@/functions/src/services';

import { ANDROID_EMULATOR_HOST, EXPO_PORTS, HOST, PREVIEW_URL } from '../environment';
import {
  APPLICANT,
  EXPERIENCED_WORKER,
  NEW_APPLICANT,
  NEW_WORKER,
  REVIEWER,
  SECOND_REVIEWER,
} from '../seed/accounts';
import { OPEN_TASKS } from '../seed/tasks';

const CODE_NAMES: Record<SmsMessage['template'], string> = {
  otp: 'sign-in code',
  proofCode: 'proof code',
};

function printTable(title: string, rows: [label: string, text: string][]): void {
  const labelWidth = Math.max(...rows.map(([label]) => label.length));
  console.log(`\n${title}`);
  for (const [label, text] of rows) console.log(`  ${label.padEnd(labelWidth)}  ${text}`);
}

function getExpoGoUrl(host: string): string {
  return `exp://${host}:${EXPO_PORTS.phone}`;
}

export function printInstructions(logPaths: string[], lanAddress?: string): void {
  printTable('Open the app', [
    ['Browser preview', PREVIEW_URL],
    ['Android emulator', `${getExpoGoUrl(ANDROID_EMULATOR_HOST)} in Expo Go`],
    ['iOS simulator', `${getExpoGoUrl(HOST)} in Expo Go`],
    [
      'Physical phone',
      lanAddress ? `${getExpoGoUrl(lanAddress)} in Expo Go` : 'restart with: npm run dev -- --lan',
    ],
  ]);
  if (lanAddress) qrcode.generate(getExpoGoUrl(lanAddress), { small: true });

  printTable('Test logins (the sign-in code is printed below)', [
    [NEW_WORKER.phone, `${NEW_WORKER.name}, approved worker, empty wallet`],
    [EXPERIENCED_WORKER.phone, `${EXPERIENCED_WORKER.name}, approved worker, a week of history`],
    [APPLICANT.phone, `${APPLICANT.name}, waiting for review`],
    [REVIEWER.phone, 'reviewer'],
    [SECOND_REVIEWER.phone, 'second reviewer'],
    [NEW_APPLICANT.phone, 'no account yet: signs up as a new worker'],
  ]);
  printTable(
    'Proof codes',
    Object.values(OPEN_TASKS).flatMap(({ proofCode, pickup }) =>
      proofCode ? [[proofCode, pickup.label]] : [],
    ),
  );
  console.log(`\nLogs\n${logPaths.map((logPath) => `  ${logPath}`).join('\n')}`);
  console.log('\nReady. Each SMS and push is printed here. Ctrl-C stops everything.\n');
}

export function printSms({ phone, template, code }: SmsMessage): void {
  console.log(`SMS to ${phone}: ${CODE_NAMES[template]} ${code}`);
}

export function printPush({ token, title, body }: PushMessage): void {
  console.log(`Push to ${token}: ${title} | ${body}`);
}
