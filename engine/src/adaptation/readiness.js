// How far the plan, as the history limits it, prepares each leg of the race.
import groupBy from 'lodash/groupBy.js';
import max from 'lodash/max.js';
import min from 'lodash/min.js';
import takeRightWhile from 'lodash/takeRightWhile.js';

import { addDays, countDaysBetween, DAYS_PER_WEEK } from '../dates.js';
import { getThresholdSport } from '../logs/logRecords.js';
import { listResolvedLogs } from '../logs/resolvedLogs.js';
import { getLegReadiness, listPlanWarnings } from '../plan/warnings.js';
import { createDayRange, prependDays } from '../ranges.js';
import { GROWTH_DAY_COUNT } from '../rules/growth.js';
import { listBaselineSessions, listWeeksInRange } from '../schedule/lookup.js';
import { deriveDrafts } from './deriveDrafts.js';
import { isUnfinished } from './drafts.js';
import { listActiveInjuries } from './periods.js';

// A session that was done this close to the race still prepares it.
const PEAK_DAY_COUNT = 8 * DAYS_PER_WEEK;

/** An unresolved injury has no end date, and would leave its sport no session up to the race. */
function resolveActiveInjuries(state, context) {
  const activeInjuries = listActiveInjuries(state, context);
  const injuries = state.injuries.map((injury) =>
    activeInjuries.includes(injury) ? { ...injury, resolvedDate: context.today } : injury,
  );
  return activeInjuries.length > 0 ? { ...state, injuries } : state;
}

function convertLogToSession({ actualSport, actualDurationMin, snapshot }) {
  const durationMin = actualDurationMin ?? snapshot?.durationMin ?? 0;
  return { sport: actualSport, durationMin, prescription: snapshot ?? {} };
}

/** Measures a log as longestMin measures a session: whole, but a brick's run by its own minutes. */
function getDoneMin(log, sport) {
  const sportMin = log.durationMinBySport[sport];
  const isBrickRun = log.sport === 'brick' && sport === 'run';
  return sportMin && !isBrickRun ? convertLogToSession(log).durationMin : sportMin;
}

function convertDraftToSession({ sport, prescription }) {
  return { sport, durationMin: prescription.durationMin, prescription };
}

/** Returns the date from which a log prepares the race on raceDate. */
function getPeakStartDate(plan, raceDate, { today }) {
  // A race shortly before this one carries its own preparation forward.
  const fromDate = addDays(raceDate, -PEAK_DAY_COUNT - DAYS_PER_WEEK);
  const firstRaceDate = listWeeksInRange(plan, { fromDate }).find(({ race }) => race).endDate;
  return min([addDays(today, -GROWTH_DAY_COUNT), addDays(firstRaceDate, -PEAK_DAY_COUNT)]);
}

/** Returns the logs from the peak on, and earlier ones of a leg that the baseline prepares earlier. */
function listPreparingLogs(state, { index, endDate }, context) {
  const { plan } = state;
  const range = { fromDate: getPeakStartDate(plan, endDate, context), toDate: endDate };
  const sessions = listBaselineSessions(plan, range);
  const earlySports = getLegReadiness(state, [{ index, sessions }])
    .filter(({ warning }) => warning?.type === 'tooShort')
    .map(({ sport }) => sport);
  if (earlySports.length === 0) return listResolvedLogs(state, range);

  const { startDate } = plan.weeks[Math.min(plan.preparationStartIndex, index) - 1];
  return listResolvedLogs(state, { ...range, fromDate: min([startDate, range.fromDate]) }).filter(
    (log) =>
      log.date >= range.fromDate || earlySports.some((sport) => log.durationMinBySport[sport]),
  );
}

/** Omits the logs that precede more than 30 days with no log of their sport, up to today. */
function omitLogsBeforeAbsence(logs, { today }) {
  const logsBySport = groupBy(logs, (log) => getThresholdSport(log.actualSport));
  return Object.values(logsBySport).flatMap((sportLogs) =>
    takeRightWhile(sportLogs, ({ date }, index) => {
      return countDaysBetween(date, sportLogs[index + 1]?.date ?? today) <= GROWTH_DAY_COUNT;
    }),
  );
}

/** Returns one `{ index, sessions }` with the logs that still count and the sessions still to do. */
function listPreparingWeeks(state, context) {
  const raceWeek = state.plan.weeks.at(-1);
  if (!raceWeek.race) return [];
  const range = { fromDate: context.today, toDate: raceWeek.endDate };
  const { drafts } = deriveDrafts(resolveActiveInjuries(state, context), range, context);
  const logs = omitLogsBeforeAbsence(listPreparingLogs(state, raceWeek, context), context);
  const sessions = [
    ...logs.map(convertLogToSession),
    ...drafts.filter(isUnfinished).map(convertDraftToSession),
  ];
  return [{ index: raceWeek.index, sessions }];
}

/** Returns the legs that the limited plan does not prepare, then the warnings of its schedule. */
export function getPlanWarnings(state, context) {
  return listPlanWarnings(state, listPreparingWeeks(state, context), context.today);
}

/**
 * Returns `{ sport, doneMin, longestMin, requiredMin, isInjured, warning }` for each leg of the race,
 * or [] without one. doneMin is the longest log of the last 30 days, and longestMin what the plan
 * reaches, assuming that an injured sport returns today.
 */
export function getReadiness(state, context) {
  const logs = listResolvedLogs(
    state,
    prependDays(createDayRange(context.today), GROWTH_DAY_COUNT),
  );
  const injuries = listActiveInjuries(state, context);
  return getLegReadiness(state, listPreparingWeeks(state, context)).map((leg) => ({
    ...leg,
    doneMin: max(logs.map((log) => getDoneMin(log, leg.sport))) ?? 0,
    isInjured: injuries.some(({ sport }) => sport === leg.sport),
  }));
}
