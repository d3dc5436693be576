// A target is what a group can be matched to: a session, or an unplanned log that is not a group's
// own. It is `{ sport, durationMin, link }`, with either its stored `log` or an unfinished `session`.
import { isUnfinished } from '../adaptation/drafts.js';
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

/** Returns the targets of date that have a log. They need no derivation of the day's sessions. */
export function listLogTargets(state, date) {
  return listRecordsInRange(state, 'logs', createDayRange(date))
    .filter((log) => log.sessionId || log.source === 'manual' || isRetainedLog(state, log))
    .map((log) => ({
      sport: log.sport,
      durationMin: log.snapshot?.durationMin ?? log.actualDurationMin,
      link: log.sessionId ? { matchedSessionId: log.sessionId } : { unplannedLogId: log.id },
      log,
    }));
}

export function listUnfinishedTargets(state, date, context) {
  return listSessions(state, createDayRange(date), context)
    .filter(isUnfinished)
    .map((session) => ({
      sport: session.sport,
      durationMin: session.durationMin,
      link: { matchedSessionId: session.id },
      session,
    }));
}
