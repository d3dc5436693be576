import { COLLECTION_NAMES, mergeRecord } from '@tercet/engine';
import isEqual from 'lodash/isEqual.js';

import { confirmVersions } from './earlierVersions.js';

function mergeVersions(collectionName, versions) {
  const { localRecord, serverRecord, earlierRecords } = versions;
  if (earlierRecords) return mergeRecord(collectionName, versions);
  return localRecord?.updatedAt > serverRecord.updatedAt ? localRecord : serverRecord;
}

function mergeCollection(replica, collectionName, serverRecords) {
  if (serverRecords.length === 0) return replica;
  const { training, retryQueue, earlierVersions } = replica;
  const recordsById = new Map(training[collectionName].map((record) => [record.id, record]));
  const queuedIds = new Set(retryQueue[collectionName].map(({ id }) => id));
  let hasChanges = false;

  for (const serverRecord of serverRecords) {
    const { id } = serverRecord;
    const record = mergeVersions(collectionName, {
      localRecord: recordsById.get(id),
      serverRecord,
      earlierRecords: queuedIds.has(id) ? earlierVersions[collectionName]?.[id] : undefined,
    });
    if (record === serverRecord) queuedIds.delete(id);
    // This phone's own uploads come back too; they must not cause a render or a write.
    if (isEqual(record, recordsById.get(id))) continue;
    recordsById.set(id, record);
    hasChanges = true;
  }

  const queue = [...queuedIds].map((id) => recordsById.get(id));
  return {
    ...replica,
    training: hasChanges ? { ...training, [collectionName]: [...recordsById.values()] } : training,
    retryQueue: { ...retryQueue, [collectionName]: queue },
  };
}

/**
 * Merges one page of GET /changes. A record with earlierVersions is merged by field. Otherwise the
 * greater `updatedAt` wins, and the server wins a tie.
 */
export function mergeRecords(replica, page) {
  return COLLECTION_NAMES.reduce(
    (result, name) => confirmVersions(mergeCollection(result, name, page[name]), name, page[name]),
    replica,
  );
}
