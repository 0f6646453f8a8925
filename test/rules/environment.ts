import { readFileSync } from 'node:fs';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';

import { EMULATOR_HOST, PORTS } from '@/test/support/environment';

export const RULES = readFileSync('firestore.rules', 'utf8');
export const RULES_PROJECT_ID = 'demo-paaskaam-rules';

const USERS = ['signedOut', 'owner', 'otherWorker', 'reviewer', 'revokedReviewer'];

/**
 * Registers the hooks of a rules test file. `clients` holds one Firestore client per kind of user.
 * The project is not the functions' project, so no trigger reacts to a fixture.
 */
export function setUpRulesEnvironment() {
  const clients = {};
  let environment;

  /** Writes documents, given by path, as the server does. */
  function seedDocuments(documents) {
    return environment.withSecurityRulesDisabled((context) => {
      const firestore = context.firestore();
      const batch = writeBatch(firestore);
      Object.entries(documents).forEach(([path, fields]) =>
        batch.set(doc(firestore, path), fields),
      );
      return batch.commit();
    });
  }

  async function findAllowedUsers(sendRequest) {
    const decisions = await Promise.all(
      USERS.map((user) => getDecision(sendRequest(clients[user]))),
    );
    return USERS.filter((_user, index) => decisions[index] === 'allowed');
  }

  beforeAll(async () => {
    // The SDK logs each denied write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: RULES_PROJECT_ID,
      firestore: { rules: RULES, host: EMULATOR_HOST, port: PORTS.firestore },
    });
    await environment.clearFirestore();
    await seedDocuments({ 'revokedReviewers/revoked': { revokedAt: new Date() } });
    Object.assign(clients, {
      signedOut: environment.unauthenticatedContext().firestore(),
      owner: environment.authenticatedContext('worker-1').firestore(),
      otherWorker: environment.authenticatedContext('worker-2').firestore(),
      reviewer: environment.authenticatedContext('reviewer', { role: 'reviewer' }).firestore(),
      revokedReviewer: environment
        .authenticatedContext('revoked', { role: 'reviewer' })
        .firestore(),
      revokedReviewerAsWorker: environment.authenticatedContext('revoked').firestore(),
    });
  });

  afterAll(() => environment.cleanup());

  return { clients, findAllowedUsers, seedDocuments };
}

/** Resolves to the rules' decision on `request`. Any other failure is rethrown. */
export async function getDecision(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}
