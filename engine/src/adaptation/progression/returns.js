// A return is the weeks after an absence: `{ startDate, cause, tier, firstWeekMin }`,
// with `earlierEntries` of the 30 days before the absence and `earlierMin`, the longest of them.
import { addDays, countDaysBetween, DAYS_PER_WEEK } from '../../dates.js';
import { floorToStep } from '../../rules/durations.js';
import { getGrowthStepMin, GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { countPeriodDays, includesDate } from '../periods.js';
import { isMedicalCause } from './absences.js';
import { getLongestMin } from './entries.js';

export const RETURN_DAY_COUNT = 8 * DAYS_PER_WEEK;

/** No limit on a sport's longest session is below this. */
const ENTRY_DURATIONS_MIN = { swim: 20, bike: 45, run: 20 };

// `share` of earlierMin is the longest session of the first week back. After a long absence, a test
// waits longer than other hard work, so that it is not the first hard session.
const TIERS = [
  { minDayCount: 7, share: 0.75, easyWeekCount: 1, noTestWeekCount: 1 },
  { minDayCount: 15, share: 0.5, easyWeekCount: 2, noTestWeekCount: 2 },
  { minDayCount: 29, share: 0.3, easyWeekCount: 3, noTestWeekCount: 4 },
  { minDayCount: 57, share: 0, easyWeekCount: 4, noTestWeekCount: 6 },
];
const LAST_TIER = TIERS.at(-1);
const LAST_TIER_ENTRY_WEEK_COUNT = 3;

// With one ride or run a week, a single missed session is seven days of absence. At 75%, each would
// cost up to a month of progress, so the athlete resumes at earlierMin.
const ONE_SESSION_TIER = { ...TIERS[0], share: 1 };

const WEEKLY_STEPS = {
  swim: { share: 0.5, durationMin: 10 },
  bike: { share: 0.5, durationMin: 30 },
  run: { share: 0.3, durationMin: 10 },
};

/** After this many days with no entry, a sport counts as never done. */
export const MAX_ABSENCE_DAY_COUNT = 365;

const MAX_UNPREPARED_RUN_MIN = 45;
const MIN_ILLNESS_SHARE = 0.25;

/** Rounds a limit down to five minutes, and raises it to the sport's entry duration. */
export function roundLimit(sport, limitMin) {
  return Math.max(ENTRY_DURATIONS_MIN[sport], floorToStep(limitMin));
}

function getWeeklyStepMin(sport, tier, longestMin) {
  const { share, durationMin } = WEEKLY_STEPS[sport];
  return tier === LAST_TIER ? durationMin : Math.max(durationMin, share * longestMin);
}

/** A mild injury allows training, so it explains only an absence that needs a return anyway. */
function getCause({ sport, illnesses, injuries }, absence) {
  const isInjuryCause = (injury) =>
    injury.sport === sport &&
    (injury.severity !== 'mild' || absence.dayCount >= TIERS[0].minDayCount) &&
    isMedicalCause(injury, absence);
  if (injuries.some(isInjuryCause)) return 'injury';
  return illnesses.some((illness) => isMedicalCause(illness, absence)) ? 'illness' : 'break';
}

/** An illness within a much longer absence raises the tier, but does not name the return. */
function isIllnessMainCause({ illnesses }, absence) {
  const minDayCount = MIN_ILLNESS_SHARE * absence.dayCount;
  return illnesses.some(
    (illness) => isMedicalCause(illness, absence) && countPeriodDays(illness) >= minDayCount,
  );
}

/** Returns undefined when absence needs no return. Illness and injury take the next tier. */
function selectTier({ sport, timeOffPeriods }, absence, cause) {
  const { startDate, dayCount, sessionCount } = absence;
  const index = TIERS.findLastIndex(({ minDayCount }) => dayCount >= minDayCount);
  if (cause !== 'break') return TIERS[index + 1] ?? LAST_TIER;
  const isOneMiss =
    sessionCount === 1 && !timeOffPeriods.some((period) => includesDate(period, startDate));
  return index === 0 && sport !== 'swim' && isOneMiss ? ONE_SESSION_TIER : TIERS[index];
}

/** earlierMin can be two months old, so a run also stays within a weekly step of the last 30 days. */
function getMaxFirstRunMin(entries, { startDate, cause, tier }) {
  if (cause === 'injury') return MAX_UNPREPARED_RUN_MIN;
  const recentMin = getLongestMin(entries, addDays(startDate, -GROWTH_DAY_COUNT));
  return Math.max(MAX_UNPREPARED_RUN_MIN, recentMin + getWeeklyStepMin('run', tier, recentMin));
}

/** Tells, without reading the plan, whether the days after lastDate could need a return on date. */
function mayNeedReturn({ illnesses, injuries }, lastDate, date, gapDayCount) {
  const isInGap = (period) => period.endDate > lastDate && period.startDate < date;
  return gapDayCount > TIERS[0].minDayCount || illnesses.some(isInGap) || injuries.some(isInGap);
}

/** Returns the return that an entry on date would start in history, or null. */
export function findNewReturn(history, date) {
  const { sport, entries } = history;
  const lastDate = entries.at(-1)?.date;
  const gapDayCount = lastDate ? countDaysBetween(lastDate, date) : Infinity;
  if (gapDayCount > MAX_ABSENCE_DAY_COUNT) {
    const firstWeekMin = ENTRY_DURATIONS_MIN[sport];
    const earlier = { earlierEntries: [], earlierMin: Infinity };
    return { startDate: date, cause: 'new', tier: LAST_TIER, firstWeekMin, ...earlier };
  }
  if (!mayNeedReturn(history, lastDate, date, gapDayCount)) return null;

  const missedDates = history.listDueDates(lastDate).filter((dueDate) => dueDate < date);
  if (missedDates.length === 0) return null;
  const [startDate] = missedDates;
  const absence = {
    startDate,
    returnDate: date,
    dayCount: countDaysBetween(startDate, date),
    sessionCount: missedDates.length,
  };
  const cause = getCause(history, absence);
  const tier = selectTier(history, absence, cause);
  if (!tier) return null;

  const fromDate = addDays(startDate, -GROWTH_DAY_COUNT);
  const earlierEntries = entries.filter((entry) => entry.date >= fromDate);
  const earlierMin = getLongestMin(earlierEntries, fromDate);
  const mainCause = cause === 'illness' && !isIllnessMainCause(history, absence) ? 'break' : cause;
  const sportReturn = { startDate: date, cause: mainCause, tier, earlierEntries, earlierMin };
  const maxMin = sport === 'run' ? getMaxFirstRunMin(entries, sportReturn) : Infinity;
  const firstWeekMin = roundLimit(sport, Math.min(tier.share * earlierMin, maxMin));
  return { ...sportReturn, firstWeekMin };
}

/** Returns undefined once earlierMin is regained: the ordinary limit applies from there. */
function getLaterWeekMin({ sport, entries }, { startDate, tier, earlierMin }, weekOffset, day) {
  const weekStartDate = addDays(startDate, weekOffset * DAYS_PER_WEEK);
  const isInEarlierWeek = (entry) => entry.date >= startDate && entry.date < weekStartDate;
  const longestMin = getLongestMin(entries, day.lengthFromDate, isInEarlierWeek);
  if (longestMin >= earlierMin) return undefined;
  const weeklyLimitMin = longestMin + getWeeklyStepMin(sport, tier, longestMin);
  const ordinaryLimitMin = longestMin + getGrowthStepMin(sport, longestMin);
  return roundLimit(sport, Math.min(weeklyLimitMin, Math.max(earlierMin, ordinaryLimitMin)));
}

/**
 * Returns what a return allows on day. isEntryLevel asks for run-walk or short repeats, and
 * needsRestDays for a day without the sport between two sessions.
 */
export function getReturnWeek(history, sportReturn, day) {
  const { startDate, cause, tier, firstWeekMin } = sportReturn;
  const { sport } = history;
  const weekOffset = Math.floor(countDaysBetween(startDate, day.date) / DAYS_PER_WEEK);
  const isRunInjury = sport === 'run' && cause === 'injury';
  const startsAtEntryLevel = isRunInjury || firstWeekMin === ENTRY_DURATIONS_MIN[sport];
  return {
    cause,
    startDate,
    weekNumber: weekOffset + 1,
    maxMin:
      weekOffset === 0 ? firstWeekMin : getLaterWeekMin(history, sportReturn, weekOffset, day),
    isEasyOnly: weekOffset < tier.easyWeekCount,
    delaysTest: weekOffset < tier.noTestWeekCount,
    isEntryLevel:
      startsAtEntryLevel && weekOffset < (tier === LAST_TIER ? LAST_TIER_ENTRY_WEEK_COUNT : 1),
    needsRestDays: isRunInjury && weekOffset === 0,
  };
}
