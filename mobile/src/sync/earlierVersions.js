import difference from 'lodash/difference.js';
import intersectionBy from 'lodash/intersectionBy.js';
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';

function trackCollection({ training, retryQueue, earlierVersions }, collectionName, queue) {
  const previousQueue = retryQueue[collectionName];
  if (queue === previousQueue) return earlierVersions[collectionName];
  const changedRecords = difference(queue, previousQueue);
  const previousRecords = intersectionBy(training[collectionName], changedRecords, 'id');
  const previousRecordsById = keyBy(previousRecords, 'id');
  const queuedRecords = new Set(previousQueue);

  const versionsById = { ...earlierVersions[collectionName] };
  for (const { id } of changedRecords) {
    const previousRecord = previousRecordsById[id] ?? null;
    if (!queuedRecords.has(previousRecord)) versionsById[id] = [previousRecord];
    else if (versionsById[id]) versionsById[id] = [...versionsById[id], previousRecord];
  }
  return versionsById;
}

/**
 * Returns the replica's earlierVersions after a local change that results in retryQueue. A record
 * that was queued with no entry keeps none, since the version that the server holds is unknown.
 */
export function trackEarlierVersions(replica, retryQueue) {
  return mapValues(replica.earlierVersions, (versionsById, collectionName) =>
    trackCollection(replica, collectionName, retryQueue[collectionName]),
  );
}

/** Returns replica after the server has shown that it holds serverRecords. */
export function confirmVersions(replica, collectionName, serverRecords) {
  const { retryQueue, earlierVersions } = replica;
  const versionsById = earlierVersions[collectionName];
  if (!versionsById) return replica;
  const serverRecordsById = keyBy(serverRecords, 'id');
  const entries = retryQueue[collectionName]
    .map(({ id }) => [id, serverRecordsById[id] ? [serverRecordsById[id]] : versionsById[id]])
    .filter(([, versions]) => versions);
  return {
    ...replica,
    earlierVersions: { ...earlierVersions, [collectionName]: Object.fromEntries(entries) },
  };
}
