import { randomUUID } from 'node:crypto';

import { deleteApp, type FirebaseApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { type Functions, httpsCallable } from 'firebase/functions';
import { getAuth } from 'firebase-admin/auth';

import { createEmulatorClient } from '@/dev/emulators/client-sdk';
import type { CallableName, RequestOf, ResponseOf } from '@/domain/callables';
import type { ErrorCode } from '@/domain/errors';
import type { FirebaseClient } from '@/lib/services';

import { TEST_EMULATORS } from './environment';

export type Api = {
  [Name in CallableName]: (request: RequestOf<Name>) => Promise<ResponseOf<Name>>;
};

export interface TestClient extends FirebaseClient {
  api: Api;
}

const openApps: FirebaseApp[] = [];

function createApi(functions: Functions) {
  return new Proxy({} as Api, {
    get: (_target, name: CallableName) => async (request: unknown) =>
      (await httpsCallable(functions, name)(request)).data,
  });
}

/** Returns a signed-out client SDK instance. */
export function createClient(): TestClient {
  const client = createEmulatorClient(TEST_EMULATORS, inMemoryPersistence, randomUUID());
  openApps.push(client.auth.app);
  return { ...client, api: createApi(client.functions) };
}

export async function createSignedInClient(uid: string) {
  const client = createClient();
  await signInWithCustomToken(client.auth, await getAuth().createCustomToken(uid));
  return client;
}

export async function deleteClients() {
  await Promise.all(openApps.splice(0).map(deleteApp));
}

/** Resolves to the `details.code` with which a callable refused `call`. Rejects on success. */
export function getRefusalCode(call: Promise<unknown>): Promise<ErrorCode> {
  return call.then(
    (response) => {
      throw new Error(`call resolved to ${JSON.stringify(response)}, expected a refusal`);
    },
    (error) => error.details?.code ?? Promise.reject(error),
  );
}
