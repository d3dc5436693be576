// An unlogged session counts as not done, but the athlete may have done it. So Today asks about
// those that cause a limit.
import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import memoize from 'lodash/memoize.js';
import min from 'lodash/min.js';
import once from 'lodash/once.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import * as z from 'zod';

import { addDays, DAYS_PER_WEEK } from '../dates.js';
import { parseInput } from '../errors.js';
import { createSessionLog } from '../logs/logRecords.js';
import { getLastRestart } from '../plan/queries.js';
import { EPOCH_CONTEXT, listRecordsInRange, saveRecords } from '../records.js';
import { idSchema } from '../schemas/fields.js';
import { addSessionAdjustments } from './commands/sessionAdjustments.js';
import { listUnloggedDrafts, listUpcomingDrafts } from './deriveDrafts.js';
import { isUnfinished } from './drafts.js';
import { listSessions } from './sessionQueries.js';
import { getThresholds } from './thresholds.js';

const LIMIT_REASON_CODES = ['lengthLimit', 'levelLimit', 'return'];

// The question covers the shortest of these periods before today that explains the limits.
const PERIOD_DAY_COUNTS = [7, 14, 28, 56];
// An earlier session matters only as the start of an absence that reaches into those periods.
const MAX_PERIOD_DAY_COUNT = 140;

/** Returns `{ id, status, prescription }` of each unlogged draft that has a progression limit. */
function listLimits(drafts) {
  return drafts
    .filter(
      ({ log, reasons }) => !log && reasons.some(({ code }) => LIMIT_REASON_CODES.includes(code)),
    )
    .map(({ id, status, prescription }) => ({ id, status, prescription }));
}

function getPastRange(state, dayCount, { today }) {
  const fromDate = max([addDays(today, -dayCount), getLastRestart(state)?.date]);
  return { fromDate, toDate: addDays(today, -1) };
}

function listUnloggedDates(state, range, context) {
  return listUnloggedDrafts(state, range, context)
    .filter(isUnfinished)
    .map((draft) => draft.date);
}

/** Returns the first unlogged date of each period, latest first. Each reaches the latest log. */
function listFirstDates(state, context) {
  const range = getPastRange(state, PERIOD_DAY_COUNTS.at(-1), context);
  const dates = listUnloggedDates(state, range, context);
  const lastLogDate = listRecordsInRange(state, 'logs', range).at(-1)?.date ?? range.fromDate;
  const firstDates = PERIOD_DAY_COUNTS.map((dayCount) => {
    const fromDate = min([addDays(context.today, -dayCount), lastLogDate]);
    return dates.find((date) => date >= fromDate);
  });
  const boundaryDate = addDays(range.fromDate, DAYS_PER_WEEK);
  const getEarliestDate = once(
    () => listUnloggedDates(state, getPastRange(state, MAX_PERIOD_DAY_COUNT, context), context)[0],
  );
  return uniq(
    firstDates.filter(Boolean).map((date) => (date < boundaryDate ? getEarliestDate() : date)),
  );
}

/** Returns the unlogged sessions from firstDate to yesterday, as they are seen on viewDate. */
function listUnloggedSessions(state, firstDate, viewDate, context) {
  const range = { fromDate: firstDate, toDate: addDays(context.today, -1) };
  return listSessions(state, range, { today: viewDate }).filter(isUnfinished);
}

/** Saves catch-up logs. Like imported ones, they lose a sync to a log made on another phone. */
function logSessionsAsPrescribed(state, sessions) {
  const thresholds = getThresholds(state);
  const logs = sessions.map((session) => createSessionLog(session, {}, thresholds));
  return saveRecords(state, 'logs', logs, EPOCH_CONTEXT);
}

/**
 * Returns the unlogged sessions whose logs would lift a limit, or []. They are listed as seen on the
 * first one's date, so that each assumes the earlier ones done.
 */
function listAskedSessions(state, context) {
  const limits = listLimits(listUpcomingDrafts(state, context));
  const firstDates = limits.length > 0 ? listFirstDates(state, context) : [];
  if (firstDates.length === 0) return [];

  const logFromDate = memoize((firstDate) => {
    const sessions = listUnloggedSessions(state, firstDate, firstDate, context);
    const loggedState = logSessionsAsPrescribed(state, sessions);
    return { sessions, limits: listLimits(listUpcomingDrafts(loggedState, context)) };
  });
  const remainingLimits = logFromDate(firstDates.at(-1)).limits;
  if (differenceWith(limits, remainingLimits, isEqual).length === 0) return [];
  const firstDate = firstDates.find((date) => isEqual(logFromDate(date).limits, remainingLimits));
  return logFromDate(firstDate).sessions;
}

export function findUnloggedNotice(state, context) {
  const sessions = listAskedSessions(state, context).map((session) =>
    pick(session, 'id', 'date', 'sport', 'title', 'durationMin'),
  );
  if (sessions.length === 0) return null;
  return { id: `unloggedSessions:${sessions[0].date}`, type: 'unloggedSessions', sessions };
}

const answerSchema = z.object({ doneSessionIds: z.array(idSchema) });

/** Logs the notice's sessions with doneSessionIds as prescribed, and marks its others skipped. */
export function answerUnloggedSessions(state, input, context) {
  const { doneSessionIds } = parseInput(answerSchema, input);
  const sessions = listAskedSessions(state, context);
  if (sessions.length === 0) return state;

  const doneSessions = sessions.filter(({ id }) => doneSessionIds.includes(id));
  const loggedState = logSessionsAsPrescribed(state, doneSessions);
  const skips = listUnloggedSessions(loggedState, sessions[0].date, context.today, context).map(
    ({ id: sessionId }) => ({ type: 'skip', sessionId }),
  );
  return addSessionAdjustments(loggedState, skips, context);
}
