// A target is what a group can be matched to: a session, or an unplanned log that is not a group's
// own. It is `{ sport, durationMin, link, log?, session? }`, where `log` is the stored log.
import { listSessions } from '../adaptation/sessionQueries.js';
import { hasEnteredFields } from '../logs/logRecords.js';
import { createDayRange } from '../ranges.js';
import { findRecord, listRecordsInRange } from '../records.js';
import { getOwnerActivityId } from './activityGroups.js';

/**
 * Tells whether log is an own log whose activity was erased. It is retained for its entered fields,
 * and other recordings of the workout link to it.
 */
export function isRetainedLog(state, log) {
  const activityId = getOwnerActivityId(log.id);
  return (
    Boolean(activityId) && hasEnteredFields(log) && !findRecord(state, 'activities', activityId)
  );
}

function listSessionTargets(state, date, context) {
  return listSessions(state, createDayRange(date), context)
    .filter(({ status }) => status !== 'skipped')
    .map((session) => ({
      sport: session.sport,
      durationMin: session.durationMin,
      link: { matchedSessionId: session.id },
      log: session.log ? findRecord(state, 'logs', session.log.id) : undefined,
      session,
    }));
}

function listLogTargets(state, date) {
  return listRecordsInRange(state, 'logs', createDayRange(date))
    .filter(({ sessionId }) => sessionId === null)
    .filter((log) => log.source === 'manual' || isRetainedLog(state, log))
    .map((log) => ({
      sport: log.sport,
      durationMin: log.actualDurationMin,
      link: { unplannedLogId: log.id },
      log,
    }));
}

export function listTargets(state, date, context) {
  return [...listSessionTargets(state, date, context), ...listLogTargets(state, date)];
}
