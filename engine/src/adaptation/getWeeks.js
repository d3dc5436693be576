// Derives what the athlete sees from the stored baseline and the dated records.
import { listWeeksInRange } from '../schedule/lookup.js';
import { buildWeeks } from './buildWeeks.js';
import { createDayRange, filterByRange, MAX_DATE, MIN_DATE, prependDays } from '../ranges.js';
import { applyCoachChanges } from './stages/coachChanges.js';
import { applyDayLimits } from './stages/dayLimit.js';
import { applyFatigue, ROUGH_EASING_DAYS } from './stages/fatigue.js';
import { applyInjuries } from './stages/injuries.js';
import { listMovedDrafts } from './stages/moves.js';
import { applyOutages } from './stages/outages.js';
import { applyReturnRamp } from './stages/returnRamp.js';
import { applyLogs, applySkips, readRangeLogs } from './stages/skipsAndLogs.js';
import { applySwimTests } from './stages/swimTests.js';
import { applyTimeOff } from './stages/timeOff.js';

/** The first and last weeks also take logs dated outside the plan, so that every log is shown. */
function getWeeksRange(plan, weeks) {
  return {
    fromDate: weeks[0] === plan.weeks[0] ? MIN_DATE : weeks[0].startDate,
    toDate: weeks.at(-1) === plan.weeks.at(-1) ? MAX_DATE : weeks.at(-1).endDate,
  };
}

/**
 * Returns the whole weeks that overlap fromDate to toDate; by default, every week. Each stage reads
 * only the records that can reach those weeks, so the cost follows the range and not the log count.
 */
export function getWeeks(state, { fromDate, toDate }, context) {
  const baselineWeeks = listWeeksInRange(state.plan, { fromDate, toDate });
  if (baselineWeeks.length === 0) return [];
  const weeksRange = getWeeksRange(state.plan, baselineWeeks);
  const range = prependDays(weeksRange, ROUGH_EASING_DAYS);
  const rangeLogs = readRangeLogs(state, range);

  let drafts = listMovedDrafts(state, range);
  drafts = applyOutages(drafts, state, range);
  drafts = applyInjuries(drafts, state, range);
  drafts = applyTimeOff(drafts, state, range);
  drafts = applyReturnRamp(drafts, state, range);
  drafts = applySwimTests(drafts, state);
  drafts = applyCoachChanges(drafts);
  drafts = applyFatigue(drafts, state.plan, rangeLogs);
  drafts = applySkips(drafts);
  drafts = applyLogs(drafts, rangeLogs);
  drafts = applyDayLimits(drafts, state, range);

  // The last stage, the 80% rule, works on one week at a time.
  const logs = filterByRange(rangeLogs.logs, weeksRange);
  return buildWeeks(baselineWeeks, filterByRange(drafts, weeksRange), logs);
}

/** Returns the week that holds date, or undefined when date is outside the plan. */
export function getWeek(state, date, context) {
  return getWeeks(state, createDayRange(date), context)[0];
}
