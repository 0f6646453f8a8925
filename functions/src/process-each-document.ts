import type { Query } from 'firebase-admin/firestore';

import { readDocuments } from './firestore';

/** Processes the results of `query` in sequence. A failure does not stop the later documents. */
export async function processEachDocument<T>(
  query: Query<T>,
  processDocument: (document: T) => Promise<void>,
): Promise<void> {
  const documents = await readDocuments(query);
  const errors: unknown[] = [];
  for (const document of documents) {
    await processDocument(document).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) {
    throw new AggregateError(
      errors,
      `${errors.length} of ${documents.length} documents failed: ${errors.join('; ')}`,
    );
  }
}
