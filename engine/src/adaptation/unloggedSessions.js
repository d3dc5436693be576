// An unlogged session counts as not done, but the athlete may have done it. So Today asks about
// those that cause a limit. Deriving with an earlier `today` shows the plan as if they were done.
import differenceWith from 'lodash/differenceWith.js';
import isEqual from 'lodash/isEqual.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import pick from 'lodash/pick.js';
import uniq from 'lodash/uniq.js';
import * as z from 'zod';

import { addDays } from '../dates.js';
import { parseInput } from '../errors.js';
import { createSessionLog } from '../logs/logRecords.js';
import { getLastRestart } from '../plan/queries.js';
import { listRecordsInRange, saveRecords } from '../records.js';
import { idSchema } from '../schemas/fields.js';
import { addSessionAdjustments } from './commands/sessionAdjustments.js';
import { deriveDrafts, listUnloggedDrafts } from './deriveDrafts.js';
import { isUnfinished } from './drafts.js';
import { listSessions } from './sessionQueries.js';
import { getThresholds } from './thresholds.js';

const LIMIT_REASON_CODES = ['lengthLimit', 'levelLimit', 'return', 'exerciseLevel'];

// The question covers the shortest of these periods before today that explains the limits.
const PERIOD_DAY_COUNTS = [7, 14, 28, 56, 140];

/** Returns `{ id, status, prescription }` of each unlogged draft that has a progression limit. */
function listLimits(drafts) {
  return drafts
    .filter(
      ({ log, reasons }) => !log && reasons.some(({ code }) => LIMIT_REASON_CODES.includes(code)),
    )
    .map(({ id, status, prescription }) => ({ id, status, prescription }));
}

/** Returns the first unlogged date of each period, latest first. Each reaches the latest log. */
function listFirstDates(state, context) {
  const getFromDate = (dayCount) => addDays(context.today, -dayCount);
  const range = {
    fromDate: max([getFromDate(PERIOD_DAY_COUNTS.at(-1)), getLastRestart(state)?.date]),
    toDate: addDays(context.today, -1),
  };
  const lastLogDate = listRecordsInRange(state, 'logs', range).at(-1)?.date ?? range.fromDate;
  const unloggedDates = listUnloggedDrafts(state, range, context)
    .filter(isUnfinished)
    .map((draft) => draft.date);
  const firstDates = PERIOD_DAY_COUNTS.map((dayCount) => {
    const fromDate = min([getFromDate(dayCount), lastLogDate]);
    return unloggedDates.find((date) => date >= fromDate);
  });
  return uniq(firstDates.filter(Boolean));
}

/** Returns the date from which doing the unlogged sessions would lift a limit, or undefined. */
function findFirstDate(state, upcomingDrafts, context) {
  const limits = listLimits(upcomingDrafts);
  if (limits.length === 0) return undefined;
  const firstDates = listFirstDates(state, context);
  if (firstDates.length === 0) return undefined;

  const listLimitsIfDoneFrom = (today) =>
    listLimits(deriveDrafts(state, getUpcomingRange(context), { today }).drafts);
  const earliestDate = firstDates.at(-1);
  const remainingLimits = listLimitsIfDoneFrom(earliestDate);
  if (differenceWith(limits, remainingLimits, isEqual).length === 0) return undefined;
  return firstDates.find(
    (date) => date === earliestDate || isEqual(listLimitsIfDoneFrom(date), remainingLimits),
  );
}

/** Returns the unlogged sessions from firstDate to yesterday, as they are seen on viewDate. */
function listUnloggedSessions(state, firstDate, viewDate, context) {
  const range = { fromDate: firstDate, toDate: addDays(context.today, -1) };
  return listSessions(state, range, { today: viewDate }).filter(isUnfinished);
}

/** Returns the range whose limits the question is about: the first limited session falls in it. */
export function getUpcomingRange({ today }) {
  return { fromDate: today, toDate: addDays(today, 13) };
}

/** upcomingDrafts are those of getUpcomingRange. Each listed session assumes the earlier ones done. */
export function findUnloggedNotice(state, upcomingDrafts, context) {
  const firstDate = findFirstDate(state, upcomingDrafts, context);
  if (!firstDate) return null;
  const sessions = listUnloggedSessions(state, firstDate, firstDate, context).map((session) =>
    pick(session, 'id', 'date', 'sport', 'title', 'durationMin'),
  );
  return { id: `unloggedSessions:${firstDate}`, type: 'unloggedSessions', sessions };
}

const answerSchema = z.object({ doneSessionIds: z.array(idSchema) });

/** Logs the notice's sessions with doneSessionIds as prescribed, and marks its others skipped. */
export function answerUnloggedSessions(state, input, context) {
  const { doneSessionIds } = parseInput(answerSchema, input);
  const { drafts } = deriveDrafts(state, getUpcomingRange(context), context);
  const firstDate = findFirstDate(state, drafts, context);
  if (!firstDate) return state;

  const thresholds = getThresholds(state);
  const logs = listUnloggedSessions(state, firstDate, firstDate, context)
    .filter(({ id }) => doneSessionIds.includes(id))
    .map((session) => createSessionLog(session, {}, thresholds));
  const loggedState = saveRecords(state, 'logs', logs, context);
  const skips = listUnloggedSessions(loggedState, firstDate, context.today, context).map(
    ({ id: sessionId }) => ({ type: 'skip', sessionId }),
  );
  return addSessionAdjustments(loggedState, skips, context);
}
