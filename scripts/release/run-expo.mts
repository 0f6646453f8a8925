import { readFile } from 'node:fs/promises';
import { parseEnv } from 'node:util';

import { execa } from 'execa';

/** Runs the Expo CLI offline, with the values of .env.example and no local .env file. */
export async function runExpo(args: string[]): Promise<void> {
  const env = {
    ...parseEnv(await readFile('.env.example', 'utf8')),
    CI: '1',
    EXPO_NO_DOTENV: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
  };
  await execa('expo', args, { env, preferLocal: true });
}
