/** Controls the order of Firestore operations that run in the test's own process. */

import { Firestore, WriteBatch } from 'firebase-admin/firestore';

/** Runs `action` to completion between the caller's reads and its next write outside a transaction. */
export function runBeforeNextWrite(action: () => Promise<unknown>) {
  const commitSpy = jest.spyOn(WriteBatch.prototype, 'commit');
  commitSpy.mockImplementation(async function (this: WriteBatch) {
    commitSpy.mockRestore();
    await action();
    return this.commit();
  });
}

/** Delays the commits of the next `transactionCount` transactions until all have done their reads. */
export function overlapTransactions(transactionCount: number) {
  const { runTransaction } = Firestore.prototype;
  const transactionSpy = jest.spyOn(Firestore.prototype, 'runTransaction');
  const resolvers: (() => void)[] = [];

  function waitForOtherTransactions() {
    return new Promise<void>((resolve) => {
      resolvers.push(resolve);
      if (resolvers.length < transactionCount) return;
      transactionSpy.mockRestore();
      resolvers.forEach((resolveWait) => resolveWait());
    });
  }

  transactionSpy.mockImplementation(function (this: Firestore, update) {
    return runTransaction.call(this, (transaction) =>
      update(transaction).finally(waitForOtherTransactions),
    );
  });
}
