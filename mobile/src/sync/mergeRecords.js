import { COLLECTION_NAMES, mergeLog } from '@tercet/engine';
import isEqual from 'lodash/isEqual.js';

import { confirmLogs } from './earlierLogs.js';

function mergeRecord(localRecord, serverRecord, earlierLogs) {
  if (earlierLogs) return mergeLog({ localLog: localRecord, serverLog: serverRecord, earlierLogs });
  return localRecord?.updatedAt > serverRecord.updatedAt ? localRecord : serverRecord;
}

function mergeCollection(replica, collectionName, serverRecords) {
  if (serverRecords.length === 0) return replica;
  const { training, retryQueue } = replica;
  const earlierLogsById = collectionName === 'logs' ? replica.earlierLogsById : {};
  const recordsById = new Map(training[collectionName].map((record) => [record.id, record]));
  const queuedIds = new Set(retryQueue[collectionName].map(({ id }) => id));
  let hasChanges = false;

  for (const serverRecord of serverRecords) {
    const { id } = serverRecord;
    const earlierLogs = queuedIds.has(id) ? earlierLogsById[id] : undefined;
    const record = mergeRecord(recordsById.get(id), serverRecord, earlierLogs);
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
 * Merges one page of GET /changes. A queued log is merged by field. Otherwise the greater `updatedAt`
 * wins, and the server wins a tie.
 */
export function mergeRecords(replica, page) {
  const mergedReplica = COLLECTION_NAMES.reduce(
    (result, name) => mergeCollection(result, name, page[name]),
    replica,
  );
  return confirmLogs(mergedReplica, page.logs);
}
