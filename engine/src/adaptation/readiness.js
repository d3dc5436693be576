// How far the plan, as the history limits it, prepares each leg of the race.
import max from 'lodash/max.js';
import min from 'lodash/min.js';

import { addDays, DAYS_PER_WEEK } from '../dates.js';
import { readHistory } from '../logs/history.js';
import { listResolvedLogs } from '../logs/resolvedLogs.js';
import { getLegReadiness, listPlanWarnings } from '../plan/warnings.js';
import { createDayRange, prependDays } from '../ranges.js';
import { GROWTH_DAY_COUNT } from '../rules/growth.js';
import { listWeeksInRange } from '../schedule/lookup.js';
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

function convertDraftToSession({ sport, prescription }) {
  return { sport, durationMin: prescription.durationMin, prescription };
}

/** Returns one `{ index, sessions }` with the logs that still count and the sessions still to do. */
function listPreparingWeeks(state, context) {
  const { race, index, endDate } = state.plan.weeks.at(-1);
  if (!race) return [];
  const { today } = context;
  // A race shortly before this one carries its own preparation forward.
  const peakWeeks = listWeeksInRange(state.plan, {
    fromDate: addDays(endDate, -PEAK_DAY_COUNT - DAYS_PER_WEEK),
  });
  const firstRaceDate = peakWeeks.find((baselineWeek) => baselineWeek.race).endDate;
  const fromDate = min([
    addDays(today, -GROWTH_DAY_COUNT),
    addDays(firstRaceDate, -PEAK_DAY_COUNT),
  ]);
  const logs = listResolvedLogs(state, { fromDate, toDate: endDate });
  const range = { fromDate: today, toDate: endDate };
  const { drafts } = deriveDrafts(resolveActiveInjuries(state, context), range, context);
  const dueDrafts = drafts.filter(isUnfinished);
  return [
    {
      index,
      sessions: [...logs.map(convertLogToSession), ...dueDrafts.map(convertDraftToSession)],
    },
  ];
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
  const history = readHistory(state, prependDays(createDayRange(context.today), GROWTH_DAY_COUNT));
  const injuries = listActiveInjuries(state, context);
  return getLegReadiness(state, listPreparingWeeks(state, context)).map((leg) => ({
    ...leg,
    doneMin: max(history[leg.sport].map((entry) => entry.actualMin)) ?? 0,
    isInjured: injuries.some(({ sport }) => sport === leg.sport),
  }));
}
