import { randomBytes, randomUUID } from 'node:crypto';
import { copyFile, mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { httpsCallable } from 'firebase/functions';

import { LOOPBACK_HOST as host, startEmulators } from '@/dev/emulators';
import { createEmulatorClient } from '@/dev/emulators/client-sdk';
import { createEmulatorTarget } from '@/dev/emulators/target';
import firebaseConfig from '@/firebase.json';
import { createGatewayConfig } from '@/test/gateways/example-config';

const PROJECT_ID = 'demo-paaskaam-production';
// Outside functions/, so that the test neither reads nor overwrites an operator's settings.
const PROJECT_DIRECTORY = '.output/production-test';
const EMULATORS = {
  auth: { host, port: 29099 },
  firestore: { host, port: 28080, websocketPort: 29150 },
  functions: { host, port: 25001 },
  hub: { host, port: 24400 },
  logging: { host, port: 24500 },
  eventarc: { host, port: 29299 },
  tasks: { host, port: 29499 },
  ui: { enabled: false },
};

/** Runs the production entry point on its own emulators, configured by the example files. */
export async function startProductionBackend(providerOrigin) {
  const configPath = path.join(PROJECT_DIRECTORY, 'firebase.json');
  const sourceDirectory = path.join(PROJECT_DIRECTORY, firebaseConfig.functions.source);
  const firestore = { rules: path.resolve(firebaseConfig.firestore.rules) };
  const secrets = [
    `HASH_SECRET=${randomBytes(32).toString('hex')}`,
    `GATEWAY_CONFIG='${JSON.stringify(createGatewayConfig(providerOrigin))}'`,
  ];

  await mkdir(sourceDirectory, { recursive: true });
  await writeFile(
    configPath,
    JSON.stringify({ ...firebaseConfig, firestore, emulators: EMULATORS }),
  );
  await copyFile('functions/package.json', path.join(sourceDirectory, 'package.json'));
  await copyFile('functions/.env.example', path.join(sourceDirectory, '.env'));
  await writeFile(path.join(sourceDirectory, '.secret.local'), secrets.join('\n'));
  return startEmulators({
    configPath,
    entryPoint: 'functions/src/index.ts',
    projectId: PROJECT_ID,
  });
}

/**
 * `firestore` is a Lite client, which has no cache. The emulator can report a document as missing at
 * a time after its creation, and the full client then ignores that document on every later read.
 */
export function createProductionClient() {
  const client = createEmulatorClient(
    createEmulatorTarget(PROJECT_ID, EMULATORS),
    inMemoryPersistence,
    randomUUID(),
  );
  const firestore = getFirestore(client.auth.app);
  connectFirestoreEmulator(firestore, host, EMULATORS.firestore.port);
  return {
    auth: client.auth,
    firestore,
    callFunction: async (name, request) =>
      (await httpsCallable(client.functions, name)(request)).data,
  };
}

export const PRODUCTION_BACKEND_ENV = {
  GOOGLE_CLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${host}:${EMULATORS.auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${host}:${EMULATORS.firestore.port}`,
};
