// Finds the unplanned logs that the athlete may link to a session.
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';

import { countDaysBetween } from '../dates.js';
import {
  isMatchingDuration,
  isMatchingSport,
  selectDisjointCandidates,
} from '../logs/matchRules.js';
import { resolveLogs } from '../logs/resolvedLogs.js';
import { createDayRange, filterByRange, prependDays, widenRange } from '../ranges.js';
import { listRecordsInRange } from '../records.js';
import { getBaselineDate, isRaceDate } from '../schedule/lookup.js';
import { MAX_MOVE_DAYS } from '../schedule/moveWindow.js';
import { EASED_FACTOR } from './drafts.js';
import { listSessions } from './sessionQueries.js';

const OFFER_DAY_COUNT = 7;
const MAX_OFFERED_OFFSET_DAYS = 2;

/** Returns the valid dates of a log. Without sessionId, the log is unplanned. It can be empty. */
export function getLogDateRange({ plan }, sessionId, context) {
  if (!sessionId) return { fromDate: plan.startDate, toDate: context.today };
  const range = widenRange(createDayRange(getBaselineDate(sessionId)), MAX_MOVE_DAYS);
  return {
    fromDate: max([range.fromDate, plan.startDate]),
    toDate: min([range.toDate, context.today]),
  };
}

/** A log on the date of a race belongs to that race, and completes no session. */
function listUnplannedLogs(state, range) {
  const logs = listRecordsInRange(state, 'logs', range).filter(
    ({ sessionId, date }) => sessionId === null && !isRaceDate(state.plan, date),
  );
  return resolveLogs(state, logs);
}

/** A finished session accepts only a recording of its date, when it is a manual log without one. */
function isAcceptedBySessionLog(log, sessionLog) {
  const lacksRecording = sessionLog.source === 'manual' && sessionLog.activities.length === 0;
  return lacksRecording && log.activities.length > 0 && log.date === sessionLog.date;
}

function isLinkable(log, session) {
  if (!isMatchingSport(log.sport, session.sport)) return false;
  return !session.log || isAcceptedBySessionLog(log, session.log);
}

/** Returns the resolved logs that linkLog accepts for session, whatever their duration. */
export function listLinkableLogs(state, session, context) {
  return listUnplannedLogs(state, getLogDateRange(state, session.id, context)).filter((log) =>
    isLinkable(log, session),
  );
}

function countOffsetDays({ log, session }) {
  return Math.abs(countDaysBetween(log.date, session.date));
}

function hasMatchingDuration({ log, session: { sport, status, durationMin } }) {
  const actual = { sport: log.sport, durationMin: log.actualDurationMin };
  // The log itself may have eased the session, as load above the plan.
  const factors = status === 'eased' ? [1, EASED_FACTOR] : [1];
  return factors.some((factor) =>
    isMatchingDuration(actual, { sport, durationMin: durationMin / factor }),
  );
}

const OFFER_ORDER = [
  countOffsetDays,
  ({ log, session }) => Math.abs(log.actualDurationMin - session.durationMin),
];

export function getLinkOfferId(logId) {
  return `linkOffered:${logId}`;
}

function createLinkOffer({ log, session }) {
  return {
    id: getLinkOfferId(log.id),
    type: 'linkOffered',
    logId: log.id,
    sessionId: session.id,
    log: pick(log, 'date', 'sport', 'actualDurationMin'),
    session: pick(session, 'date', 'title'),
  };
}

/**
 * Returns a `linkOffered` notice for each recent unplanned log that fits a nearby unfinished session,
 * or that may be the recording of a session that the athlete marked done.
 */
export function listLinkOffers(state, context) {
  const recentRange = prependDays(createDayRange(context.today), OFFER_DAY_COUNT);
  const logs = listUnplannedLogs(state, recentRange).filter(
    ({ activities }) => !activities.some(({ isUnlinked }) => isUnlinked),
  );
  if (logs.length === 0) return [];

  const logRange = { fromDate: logs[0].date, toDate: logs.at(-1).date };
  const sessions = listSessions(state, widenRange(logRange, MAX_OFFERED_OFFSET_DAYS), context);
  const candidates = sessions
    .filter(({ status }) => status !== 'skipped')
    .flatMap((session) =>
      filterByRange(logs, getLogDateRange(state, session.id, context))
        .filter((log) => isLinkable(log, session))
        .map((log) => ({ log, session })),
    )
    .filter((candidate) => countOffsetDays(candidate) <= MAX_OFFERED_OFFSET_DAYS)
    .filter((candidate) => candidate.session.log || hasMatchingDuration(candidate));
  return selectDisjointCandidates(sortBy(candidates, OFFER_ORDER), Object.values).map(
    createLinkOffer,
  );
}
