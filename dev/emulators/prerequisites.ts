import { once } from 'node:events';
import { createServer } from 'node:net';

import which from 'which';

import { StartupError } from './startup-error';

export const LOOPBACK_HOST = '127.0.0.1';

const INSTALL_INSTRUCTIONS = {
  firebase: 'Install the Firebase CLI: npm install --global firebase-tools@14',
  java: 'Install Java 17 or later (21 or later for Firebase CLI 15).',
};

export async function assertCommandsInstalled(): Promise<void> {
  for (const [command, instruction] of Object.entries(INSTALL_INSTRUCTIONS)) {
    if ((await which(command, { nothrow: true })) === null) {
      throw new StartupError(`The command "${command}" is not on PATH. ${instruction}`);
    }
  }
}

export async function assertPortFree(port: number, serverName: string): Promise<void> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    throw new StartupError(
      `Port ${port} (${serverName}) is in use. Stop the process that listens on it.`,
    );
  }
  await once(server.close(), 'close');
}
