import difference from 'lodash/difference.js';
import intersectionBy from 'lodash/intersectionBy.js';
import keyBy from 'lodash/keyBy.js';

/**
 * Returns the replica's earlierLogsById after a local change that results in queuedLogs. A log that
 * was queued with no entry keeps none, since the version that the server holds is unknown.
 */
export function trackEarlierLogs({ training, retryQueue, earlierLogsById }, queuedLogs) {
  if (queuedLogs === retryQueue.logs) return earlierLogsById;
  const changedLogs = difference(queuedLogs, retryQueue.logs);
  const previousLogsById = keyBy(intersectionBy(training.logs, changedLogs, 'id'), 'id');
  const previousQueue = new Set(retryQueue.logs);

  const result = { ...earlierLogsById };
  for (const { id } of changedLogs) {
    const previousLog = previousLogsById[id] ?? null;
    if (!previousQueue.has(previousLog)) result[id] = [previousLog];
    else if (result[id]) result[id] = [...result[id], previousLog];
  }
  return result;
}

/** Returns replica after the server has shown that it holds serverLogs. */
export function confirmLogs(replica, serverLogs) {
  const serverLogsById = keyBy(serverLogs, 'id');
  const entries = replica.retryQueue.logs
    .map(({ id }) => [id, serverLogsById[id] ? [serverLogsById[id]] : replica.earlierLogsById[id]])
    .filter(([, earlierLogs]) => earlierLogs);
  return { ...replica, earlierLogsById: Object.fromEntries(entries) };
}
