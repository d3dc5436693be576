import { COLLECTION_NAMES } from '@tercet/engine';
import differenceBy from 'lodash/differenceBy.js';
import isEqual from 'lodash/isEqual.js';

function mergeCollection(replica, collectionName, serverRecords) {
  if (serverRecords.length === 0) return replica;
  const { training, retryQueue } = replica;
  const recordsById = new Map(training[collectionName].map((record) => [record.id, record]));
  const winningRecords = serverRecords.filter(
    ({ id, updatedAt }) => !recordsById.has(id) || updatedAt >= recordsById.get(id).updatedAt,
  );
  // This phone's own uploads come back too; they must not cause a render or a write.
  const changedRecords = winningRecords.filter(
    (record) => !isEqual(record, recordsById.get(record.id)),
  );
  for (const record of changedRecords) recordsById.set(record.id, record);

  const queue = differenceBy(retryQueue[collectionName], winningRecords, 'id');
  return {
    ...replica,
    training:
      changedRecords.length > 0
        ? { ...training, [collectionName]: [...recordsById.values()] }
        : training,
    retryQueue: { ...retryQueue, [collectionName]: queue },
  };
}

/** Merges one page of GET /changes. The greater `updatedAt` wins, and the server wins a tie. */
export function mergeRecords(replica, page) {
  return COLLECTION_NAMES.reduce(
    (mergedReplica, name) => mergeCollection(mergedReplica, name, page[name]),
    replica,
  );
}
