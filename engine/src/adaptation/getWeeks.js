// Derives what the athlete sees from the stored baseline and the dated records.
import { createDayRange, MAX_DATE, MIN_DATE } from '../ranges.js';
import { listWeeksInRange } from '../schedule/lookup.js';
import { buildWeek } from './buildWeeks.js';
import { deriveDrafts } from './deriveDrafts.js';
import { getEarlierState } from './earlierState.js';
import { applyPoolUnit } from './poolUnit.js';
import { applyEasyShare, needsEasyShare } from './stages/easyShare.js';

/** The first and last weeks also take logs dated outside the plan, so that every log is shown. */
function getWeeksRange(plan, baselineWeeks) {
  return {
    fromDate: baselineWeeks[0] === plan.weeks[0] ? MIN_DATE : baselineWeeks[0].startDate,
    toDate: baselineWeeks.at(-1) === plan.weeks.at(-1) ? MAX_DATE : baselineWeeks.at(-1).endDate,
  };
}

/** Returns the index of the first item from startIndex on that is after date, or items.length. */
function findIndexAfter(items, startIndex, date) {
  const { length } = items;
  let index = startIndex;
  while (index < length && items[index].date <= date) index += 1;
  return index;
}

/** Splits items, sorted by date, by week. The first and last weeks take those outside all weeks. */
function splitByWeek(items, baselineWeeks) {
  const lastWeek = baselineWeeks.at(-1);
  let endIndex = 0;
  return baselineWeeks.map((week) => {
    const startIndex = endIndex;
    endIndex = week === lastWeek ? items.length : findIndexAfter(items, startIndex, week.endDate);
    return items.slice(startIndex, endIndex);
  });
}

/** Builds a week from its drafts. Few weeks need the 80% rule, so those are built a second time. */
function deriveWeek(state, baselineWeek, drafts, logs, context) {
  const week = buildWeek(baselineWeek, drafts, logs, context);
  if (!needsEasyShare(week, state, context.today)) return week;
  const range = getWeeksRange(state.plan, [baselineWeek]);
  const deriveOnDate = (today) =>
    deriveDrafts(getEarlierState(state, today), range, { today }).drafts;
  const easedDrafts = applyEasyShare(drafts, week, context.today, deriveOnDate);
  return buildWeek(baselineWeek, easedDrafts, logs, context);
}

/**
 * Returns the whole weeks that overlap fromDate to toDate; by default, every week. The cost follows
 * the range and its distance ahead of today, and not the number of logs.
 */
export function getWeeks(state, { fromDate, toDate }, context) {
  const baselineWeeks = listWeeksInRange(state.plan, { fromDate, toDate });
  if (baselineWeeks.length === 0) return [];
  const { drafts, logs } = deriveDrafts(state, getWeeksRange(state.plan, baselineWeeks), context);
  const draftsByWeek = splitByWeek(drafts, baselineWeeks);
  const logsByWeek = splitByWeek(logs, baselineWeeks);

  return baselineWeeks.map((baselineWeek, offset) => {
    const weekLogs = logsByWeek[offset];
    const week = deriveWeek(state, baselineWeek, draftsByWeek[offset], weekLogs, context);
    return applyPoolUnit(week, weekLogs, state.profile);
  });
}

/** Returns the week that holds date, or undefined when date is outside the plan. */
export function getWeek(state, date, context) {
  return getWeeks(state, createDayRange(date), context)[0];
}
