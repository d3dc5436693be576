import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import { addMilliseconds } from '../dates.js';
import { applyLogChanges, ENTERED_FIELDS } from '../logs/logRecords.js';

const INDEPENDENT_FIELDS = [...ENTERED_FIELDS, 'date', 'calibratedAt'];

// Each selects a part of a log. The fields of the last part depend on each other.
const PART_SELECTORS = [
  ...INDEPENDENT_FIELDS.map((field) => (log) => pick(log, field)),
  (log) => omit(log, INDEPENDENT_FIELDS, 'updatedAt'),
];

const SESSION_FIELDS = ['sport', 'snapshot', 'sportThreshold', 'thresholdHr'];

/** Of a session that both phones logged, keeps the version that the athlete finished first. */
function keepFirstSession(fields, logs) {
  // An imported log's updatedAt does not tell when it was created.
  const [firstLog] = sortBy(logs, [({ source }) => source !== 'manual', 'updatedAt']);
  return { ...omit(fields, SESSION_FIELDS), ...pick(firstLog, SESSION_FIELDS) };
}

/**
 * Returns one log with the edits of localLog and of serverLog. earlierLogs are this phone's versions
 * since the last confirmed one, inclusive, with null for "no log yet". The greater `updatedAt`
 * decides a field that both edited, and between an edit and a deletion.
 */
export function mergeLog({ localLog, serverLog, earlierLogs }) {
  const newerLog = localLog.updatedAt > serverLog.updatedAt ? localLog : serverLog;
  if (localLog.deletedAt || serverLog.deletedAt) return newerLog;

  const baseLogs = earlierLogs.map((log) => applyLogChanges(log?.deletedAt ? {} : log));
  const parts = PART_SELECTORS.map((selectPart) => {
    const differsFrom = (log) => (baseLog) => !isEqual(selectPart(baseLog), selectPart(log));
    if (!baseLogs.some(differsFrom(localLog))) return selectPart(serverLog);
    // After a lost reply the server holds one of baseLogs, which is not another phone's edit.
    return selectPart(baseLogs.every(differsFrom(serverLog)) ? newerLog : localLog);
  });

  const mergedFields = Object.assign({}, ...parts);
  const isLoggedOnBoth =
    localLog.snapshot &&
    !baseLogs[0].snapshot &&
    !baseLogs.some(({ snapshot }) => isEqual(snapshot, serverLog.snapshot));
  const fields = isLoggedOnBoth
    ? keepFirstSession(mergedFields, [serverLog, localLog])
    : mergedFields;
  if (isEqual(fields, omit(newerLog, 'updatedAt'))) return newerLog;
  return { ...fields, updatedAt: addMilliseconds(newerLog.updatedAt, 1) };
}
