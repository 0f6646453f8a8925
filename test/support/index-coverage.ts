import indexFile from '@/firestore.indexes.json';

/** Returns a description that is equal for equal indexes. Every index implicitly ends in `__name__`. */
function describeIndex({ collectionGroup, queryScope, fields }) {
  const fieldTexts = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionGroup} (${queryScope}): ${fieldTexts.join(', ')}`;
}

function listDeclaredIndexes() {
  const singleFieldIndexes = indexFile.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, ...mode }) => ({
        collectionGroup,
        queryScope,
        fields: [{ fieldPath, ...mode }],
      })),
  );
  return [...indexFile.indexes, ...singleFieldIndexes].map(describeIndex);
}

/**
 * The report covers each query since the emulator started, and omits the automatic single-field
 * indexes. It lists an index's equality fields first, in alphabetical order.
 */
async function fetchUsedIndexes({ firestoreHost, projectId }) {
  const database = `projects/${projectId}/databases/(default)`;
  const url = `http://${firestoreHost}/emulator/v1/projects/${projectId}:indexUsage?database=${database}`;
  const response = await fetch(url);
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);

  const { reports = [] } = await response.json();
  return reports.map(({ index }) => {
    const [, collectionGroup] = index.name.match(/\/collectionGroups\/([^/]+)/);
    return describeIndex({ ...index, collectionGroup });
  });
}

/** Rejects when a query in `projectId` used an index that firestore.indexes.json lacks. */
export async function checkIndexCoverage(options: { firestoreHost: string; projectId: string }) {
  const declaredIndexes = listDeclaredIndexes();
  const missingIndexes = (await fetchUsedIndexes(options)).filter(
    (index) => !declaredIndexes.includes(index),
  );
  if (missingIndexes.length > 0) {
    throw new Error(['firestore.indexes.json lacks these indexes:', ...missingIndexes].join('\n'));
  }
}
