import {COLLECTIONS} from '../../../src/survey/sync/collections.js';

const unindexed = (collectionGroup) => ({collectionGroup, fieldPath: '*', indexes: []});

const indexed = (collectionGroup, fieldPath) => ({
  collectionGroup,
  fieldPath,
  indexes: [{order: 'ASCENDING', queryScope: 'COLLECTION'}],
});

/**
 * Records are queried by `syncedAt`, by `jobId`, and by the fields that their declaration lists
 * as `queried`. Indexing the rest would only slow every write.
 */
export const indexes = () => {
  const overrides = [...COLLECTIONS].flatMap(([name, {scope, queried = []}]) => {
    const fields = ['syncedAt', ...(scope === 'job' ? ['jobId'] : []), ...queried];
    return [unindexed(name), ...fields.map((field) => indexed(name, field))];
  });
  const fieldOverrides = [unindexed('chunks'), ...overrides];
  return `${JSON.stringify({indexes: [], fieldOverrides}, null, 2)}\n`;
};
