// A resolved log is a stored log plus the metrics of its linked activities. They are combined on
// read, so that no synced record ever holds a metric from the health store.
import { groupToMap } from '../groupToMap.js';
import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { createDayRange, widenRange } from '../ranges.js';
import { findRecord, listRecordsInRange } from '../records.js';
import { combineActivityMetrics } from './activityMetrics.js';
import { calculateActualLoad } from './actualLoad.js';
import { getSessionLogId, hasEnteredFields, MEASUREMENT_FIELDS } from './logRecords.js';
import { forEachSportDuration, getActualSport } from './sportDurations.js';

// A brick's run, or a second recording, can start on the other side of midnight.
const MAX_ACTIVITY_OFFSET_DAYS = 1;

export function getLinkedLogId({ matchedSessionId, unplannedLogId }) {
  return matchedSessionId ? getSessionLogId(matchedSessionId) : unplannedLogId;
}

/** Returns `listActivities(log)`, which gives the linked activities of a log in range. */
function createActivityLookup(state, range) {
  const activitiesByTargetId = groupToMap(
    listRecordsInRange(state, 'activities', widenRange(range, MAX_ACTIVITY_OFFSET_DAYS)),
    (activity) => activity.matchedSessionId ?? activity.unplannedLogId,
  );
  return (log) => activitiesByTargetId.get(log.sessionId ?? log.id) ?? [];
}

export function listLinkedActivities(state, log) {
  return createActivityLookup(state, createDayRange(log.date))(log);
}

function convertToMinutes(durationSec) {
  return Math.max(1, Math.round(durationSec / 60));
}

/** Returns null for an imported log whose activity is on another phone, or was erased. */
function getActualDurationSec(log, activities, sportDurationSec) {
  if (log.actualDurationMin !== null) return log.actualDurationMin * 60;
  if (activities.length > 0) return sportDurationSec;
  return log.source === 'manual' && log.snapshot ? log.snapshot.durationMin * 60 : null;
}

function addRecordedMetrics(resolvedLog, recordedMetrics) {
  MEASUREMENT_FIELDS.forEach((field) => {
    if (recordedMetrics[field] !== undefined) resolvedLog[field] ??= recordedMetrics[field];
  });
}

/**
 * Adds the metrics of activities to log. A metric that the athlete typed wins. `durationMinBySport`
 * and its total, `sportDurationSec`, leave out a strength block.
 */
export function resolveLog(log, activities = []) {
  const durationMinBySport = {};
  let sportDurationSec = 0;
  forEachSportDuration(log, activities, (sport, durationSec) => {
    durationMinBySport[sport] = convertToMinutes(durationSec);
    sportDurationSec += durationSec;
  });
  const actualDurationSec = getActualDurationSec(log, activities, sportDurationSec);
  // With no JIT, adding fields to a spread copy is several times slower.
  const resolvedLog = Object.assign({}, log);
  resolvedLog.activities = activities;
  resolvedLog.actualSport = getActualSport(log, activities);
  resolvedLog.actualDurationSec = actualDurationSec;
  resolvedLog.actualDurationMin = actualDurationSec && convertToMinutes(actualDurationSec);
  resolvedLog.sportDurationSec = sportDurationSec;
  resolvedLog.durationMinBySport = durationMinBySport;
  if (activities.length > 0) addRecordedMetrics(resolvedLog, combineActivityMetrics(activities));
  resolvedLog.actualLoad = calculateActualLoad(resolvedLog);
  return resolvedLog;
}

/**
 * Returns `convertLogs(state, logs)`, which maps logs, oldest first, with `convertLog(log,
 * activities)`. A log is converted again only when it or the collection of activities changes.
 */
export function createLogConverter(convertLog) {
  const getResultsByLog = memoizeByIdentity(() => new WeakMap());
  return (state, logs) => {
    const resultsByLog = getResultsByLog(state.activities);
    let listActivities;
    return logs.map((log) => {
      const cachedResult = resultsByLog.get(log);
      if (cachedResult !== undefined) return cachedResult;
      listActivities ??= createActivityLookup(state, {
        fromDate: log.date,
        toDate: logs.at(-1).date,
      });
      const result = convertLog(log, listActivities(log));
      resultsByLog.set(log, result);
      return result;
    });
  };
}

// An unplanned log remains, empty, when another phone links its activity elsewhere.
const convertLogs = createLogConverter((log, activities) => {
  const isEmpty = !log.sessionId && activities.length === 0 && !hasEnteredFields(log);
  return isEmpty ? null : resolveLog(log, activities);
});

/** Resolves logs, oldest first, and leaves out the empty ones. */
export function resolveLogs(state, logs) {
  return convertLogs(state, logs).filter(Boolean);
}

/** Returns the resolved logs of range that are not empty, oldest first. */
export function listResolvedLogs(state, range) {
  return resolveLogs(state, listRecordsInRange(state, 'logs', range));
}

/** Returns the resolved log with logId, or undefined when it is absent or deleted. */
export function getLog(state, logId) {
  const log = findRecord(state, 'logs', logId);
  return log && resolveLog(log, listLinkedActivities(state, log));
}
