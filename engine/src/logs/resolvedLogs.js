// A resolved log is a stored log plus the metrics of its linked activities. They are combined on
// read, so that no synced record ever holds a metric from the health store.
import { groupToMap } from '../groupToMap.js';
import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { createDayRange, widenRange } from '../ranges.js';
import { findRecord, listRecordsInRange } from '../records.js';
import { combineActivityMetrics } from './activityMetrics.js';
import { calculateActualLoad } from './actualLoad.js';
import { getSessionLogId, hasEnteredFields, MEASUREMENT_FIELDS } from './logRecords.js';
import { getActualSport, listSportDurations } from './sportDurations.js';

// A brick's run, or a second recording, can start on the other side of midnight.
const MAX_ACTIVITY_OFFSET_DAYS = 1;

export function getLinkedLogId({ matchedSessionId, unplannedLogId }) {
  return matchedSessionId ? getSessionLogId(matchedSessionId) : unplannedLogId;
}

function groupActivitiesByLogId(state, range) {
  const activityRange = widenRange(range, MAX_ACTIVITY_OFFSET_DAYS);
  return groupToMap(listRecordsInRange(state, 'activities', activityRange), getLinkedLogId);
}

export function listLinkedActivities(state, log) {
  return groupActivitiesByLogId(state, createDayRange(log.date)).get(log.id) ?? [];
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

/**
 * Adds the metrics of activities to log. A metric that the athlete typed wins. `durationMinBySport`
 * and its total, `sportDurationSec`, leave out a strength block.
 */
export function resolveLog(log, activities = []) {
  const recordedMetrics = activities.length > 0 ? combineActivityMetrics(activities) : undefined;
  const durationMinBySport = {};
  let sportDurationSec = 0;
  listSportDurations(log, activities).forEach(({ sport, durationSec }) => {
    durationMinBySport[sport] = convertToMinutes(durationSec);
    sportDurationSec += durationSec;
  });
  const actualDurationSec = getActualDurationSec(log, activities, sportDurationSec);
  // With no JIT, adding fields to a spread copy is several times slower.
  const resolvedLog = Object.assign({}, log, {
    activities,
    actualSport: getActualSport(log, activities),
    actualDurationSec,
    actualDurationMin: actualDurationSec && convertToMinutes(actualDurationSec),
    sportDurationSec,
    durationMinBySport,
  });
  for (const field of MEASUREMENT_FIELDS) {
    if (recordedMetrics?.[field] !== undefined) resolvedLog[field] ??= recordedMetrics[field];
  }
  resolvedLog.actualLoad = calculateActualLoad(resolvedLog);
  return resolvedLog;
}

/**
 * Returns `readLogs(state, range)`, which maps the logs of range with `convertLog(log, activities)`.
 * A log is converted again only when it or the collection of activities changes.
 */
export function createLogReader(convertLog) {
  const getResults = memoizeByIdentity(() => new WeakMap());
  return (state, range) => {
    const results = getResults(state.activities);
    const logs = listRecordsInRange(state, 'logs', range);
    const newLogs = logs.filter((log) => !results.has(log));
    if (newLogs.length > 0) {
      const newRange = { fromDate: newLogs[0].date, toDate: newLogs.at(-1).date };
      const activitiesByLogId = groupActivitiesByLogId(state, newRange);
      newLogs.forEach((log) =>
        results.set(log, convertLog(log, activitiesByLogId.get(log.id) ?? [])),
      );
    }
    return logs.map((log) => results.get(log));
  };
}

// An unplanned log remains, empty, when another phone links its activity elsewhere.
const readResolvedLogs = createLogReader((log, activities) => {
  const isEmpty = !log.sessionId && activities.length === 0 && !hasEnteredFields(log);
  return isEmpty ? null : resolveLog(log, activities);
});

/** Returns the resolved logs of range that are not empty, oldest first. */
export function listResolvedLogs(state, range) {
  return readResolvedLogs(state, range).filter(Boolean);
}

/** Returns the resolved log with logId, or undefined when it is absent or deleted. */
export function getLog(state, logId) {
  const log = findRecord(state, 'logs', logId);
  return log && resolveLog(log, listLinkedActivities(state, log));
}
