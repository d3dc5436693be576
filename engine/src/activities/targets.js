// A target is what a group can be matched to: a session, or an unplanned log that is not a group's
// own. It is `{ sport, durationMin, link }`, with either its stored `log` or an unfinished `session`.
import groupBy from 'lodash/groupBy.js';
import once from 'lodash/once.js';

import { findFirstUnloggedDate } from '../adaptation/deriveDrafts.js';
import { isUnfinished } from '../adaptation/drafts.js';
import { listSessions } from '../adaptation/sessionQueries.js';
import { addDays, DAYS_PER_WEEK } from '../dates.js';
import { hasEnteredFields } from '../logs/logRecords.js';
import { createDayRange } from '../ranges.js';
import { findRecord, listRecordsInRange } from '../records.js';
import { getOwnerActivityId, groupActivities } from './activityGroups.js';

// The days whose logs set today's length limits and exercise levels.
const RECENT_DAY_COUNT = 8 * DAYS_PER_WEEK;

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

/**
 * Tells whether log is a brick with one leg from Strava and the other in another phone's health
 * store. A leg that was erased would still be stored with its link.
 */
function hasRemoteLeg(state, log) {
  if (log.sport !== 'brick' || log.source !== 'strava') return false;
  const legs = state.activities.filter(
    ({ matchedSessionId }) => matchedSessionId === log.sessionId,
  );
  return (
    legs.every(({ source, deletedAt }) => source === 'strava' && !deletedAt) &&
    groupActivities(legs).length === 1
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
      hasRemoteLeg: hasRemoteLeg(state, log),
    }));
}

function listUnfinishedTargets(state, range, context) {
  if (!findFirstUnloggedDate(state, range)) return [];
  return listSessions(state, range, context)
    .filter(isUnfinished)
    .map((session) => ({
      sport: session.sport,
      durationMin: session.durationMin,
      link: { matchedSessionId: session.id },
      session,
    }));
}

/**
 * Returns `listSessionTargets(state, date)` for sorted dates. A recent date is derived from the logs
 * before it. Older dates share one derivation, in which each session assumes the earlier ones done,
 * because the first read of a long plan has thousands of them.
 */
export function createSessionTargetReader(initialState, dates, context) {
  const recentDate = addDays(context.today, -RECENT_DAY_COUNT);
  const getTargetsByDate = once(() => {
    const range = { fromDate: dates[0], toDate: dates.findLast((date) => date < recentDate) };
    const targets = listUnfinishedTargets(initialState, range, { today: range.fromDate });
    return groupBy(targets, ({ session }) => session.date);
  });
  return (state, date) =>
    date >= recentDate
      ? listUnfinishedTargets(state, createDayRange(date), context)
      : (getTargetsByDate()[date] ?? []);
}
