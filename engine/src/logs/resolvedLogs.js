// A resolved log is a stored log plus the metrics of its linked activities. They are combined on
// read, so that no synced record ever holds a metric from the health store.
import groupBy from 'lodash/groupBy.js';

import { findRecord, listRecordsInRange } from '../records.js';
import { combineActivityMetrics } from './activityMetrics.js';
import { calculateActualLoad } from './actualLoad.js';
import { getSessionLogId, hasEnteredFields, MEASUREMENT_FIELDS } from './logRecords.js';
import { createDayRange, widenRange } from '../ranges.js';

// A brick's run, or a second recording, can start on the other side of midnight.
const MAX_ACTIVITY_OFFSET_DAYS = 1;

export function getLinkedLogId({ matchedSessionId, unplannedLogId }) {
  return matchedSessionId ? getSessionLogId(matchedSessionId) : unplannedLogId;
}

function groupActivitiesByLogId(state, range) {
  const activityRange = widenRange(range, MAX_ACTIVITY_OFFSET_DAYS);
  return groupBy(listRecordsInRange(state, 'activities', activityRange), getLinkedLogId);
}

export function listLinkedActivities(state, log) {
  return groupActivitiesByLogId(state, createDayRange(log.date))[log.id] ?? [];
}

/** Adds the metrics of activities to log. A metric that the athlete typed wins. */
export function resolveLog(log, activities = []) {
  const typedDurationSec = log.actualDurationMin === null ? null : log.actualDurationMin * 60;
  const resolvedLog = { ...log, actualDurationSec: typedDurationSec, activities };
  if (activities.length > 0) {
    const metrics = combineActivityMetrics(activities);
    resolvedLog.actualDurationSec ??= metrics.durationSec;
    resolvedLog.actualDurationMin ??= Math.max(1, Math.round(metrics.durationSec / 60));
    for (const field of MEASUREMENT_FIELDS) {
      if (metrics[field] !== undefined) resolvedLog[field] ??= metrics[field];
    }
  }
  resolvedLog.actualLoad = calculateActualLoad(resolvedLog);
  return resolvedLog;
}

/** Omits an empty unplanned log, which remains when another phone links its activity elsewhere. */
export function listResolvedLogs(state, range) {
  const activitiesByLogId = groupActivitiesByLogId(state, range);
  return listRecordsInRange(state, 'logs', range)
    .filter((log) => log.sessionId || activitiesByLogId[log.id] || hasEnteredFields(log))
    .map((log) => resolveLog(log, activitiesByLogId[log.id]));
}

/** Returns the resolved log with logId, or undefined when it is absent or deleted. */
export function getLog(state, logId) {
  const log = findRecord(state, 'logs', logId);
  return log && resolveLog(log, listLinkedActivities(state, log));
}
