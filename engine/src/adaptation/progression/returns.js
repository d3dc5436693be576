// A return is the weeks after an absence: `{ startEpochDay, cause, tier, firstWeekMin }`,
// with `earlierEntries` of the 30 days before the absence and `earlierMin`, the longest of them.
import { DAYS_PER_WEEK, formatEpochDay, getEpochDay } from '../../dates.js';
import { floorToStep } from '../../rules/durations.js';
import { getGrowthStepMin, GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { countPeriodDays, includesDate } from '../periods.js';
import { isMedicalCause, listDueDates } from './absences.js';
import { listEntriesFrom } from './entries.js';
import { createLengthWindow, measureLengths, moveLengthWindow } from './lengthWindow.js';
import { extendHistory } from './storedEntries.js';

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
const MIN_ABSENCE_DAY_COUNT = TIERS[0].minDayCount;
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
function getCause({ illnesses, injuries }, absence) {
  const isInjuryCause = (injury) =>
    (injury.severity !== 'mild' || absence.dayCount >= MIN_ABSENCE_DAY_COUNT) &&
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
function selectTier({ sport, causes }, absence, cause) {
  const { startDate, dayCount, sessionCount } = absence;
  const index = TIERS.findLastIndex(({ minDayCount }) => dayCount >= minDayCount);
  if (cause !== 'break') return TIERS[index + 1] ?? LAST_TIER;
  const isOneMiss =
    sessionCount === 1 && !causes.timeOffPeriods.some((period) => includesDate(period, startDate));
  return index === 0 && sport !== 'swim' && isOneMiss ? ONE_SESSION_TIER : TIERS[index];
}

/** earlierMin can be two months old, so a run also stays within a weekly step of the last 30 days. */
function getMaxFirstRunMin(startEpochDay, cause, tier, earlierEntries) {
  if (cause === 'injury') return MAX_UNPREPARED_RUN_MIN;
  const recentMin = measureLengths(
    earlierEntries,
    startEpochDay - GROWTH_DAY_COUNT,
    startEpochDay,
  ).longestMin;
  return Math.max(MAX_UNPREPARED_RUN_MIN, recentMin + getWeeklyStepMin('run', tier, recentMin));
}

function createReturn(sport, startEpochDay, cause, tier, earlierEntries) {
  const longestMin = Math.max(0, ...earlierEntries.map((entry) => entry.durationMin));
  const maxMin =
    sport === 'run' ? getMaxFirstRunMin(startEpochDay, cause, tier, earlierEntries) : Infinity;
  return {
    startEpochDay,
    cause,
    tier,
    firstWeekMin: roundLimit(sport, Math.min(tier.share * longestMin, maxMin)),
    earlierEntries,
    // A new sport has no length to regain.
    earlierMin: cause === 'new' ? Infinity : longestMin,
    // For getLaterWeekMin.
    lengths: createLengthWindow(),
  };
}

/** Tells whether a day between lastEpochDay and epochDay has an illness, or an injury above mild. */
function hasMedicalGap({ illnesses, injuries }, lastEpochDay, epochDay) {
  const isInGap = (period) => period.endEpochDay > lastEpochDay && period.startEpochDay < epochDay;
  return (
    illnesses.some(isInGap) ||
    injuries.some((injury) => injury.severity !== 'mild' && isInGap(injury))
  );
}

/** Tells, without reading the plan, whether the days since the last entry could need a return. */
export function mayNeedReturn({ lastEpochDay, causes }, epochDay) {
  if (epochDay - lastEpochDay > MIN_ABSENCE_DAY_COUNT) return true;
  return lastEpochDay < causes.medicalEndEpochDay && hasMedicalGap(causes, lastEpochDay, epochDay);
}

/** Returns the absence that an entry on epochDay would end, or null when no session was due. */
function findAbsence(history, epochDay) {
  const returnDate = formatEpochDay(epochDay);
  history.dueDates ??= listDueDates(
    history.state,
    history.sport,
    formatEpochDay(history.lastEpochDay),
  );
  const missedDates = history.dueDates.filter((date) => date < returnDate);
  if (missedDates.length === 0) return null;
  const [startDate] = missedDates;
  const dayCount = epochDay - getEpochDay(startDate);
  return { startDate, returnDate, dayCount, sessionCount: missedDates.length };
}

/**
 * Returns the return that an entry on startEpochDay would start in history, or null. It reads the
 * plan, so callers check mayNeedReturn first.
 */
export function findNewReturn(history, startEpochDay) {
  const { sport } = history;
  if (startEpochDay - history.lastEpochDay > MAX_ABSENCE_DAY_COUNT) {
    return createReturn(sport, startEpochDay, 'new', LAST_TIER, []);
  }

  const absence = findAbsence(history, startEpochDay);
  const cause = absence && getCause(history.causes, absence);
  const tier = absence && selectTier(history, absence, cause);
  if (!tier) return null;

  const minEpochDay = startEpochDay - absence.dayCount - GROWTH_DAY_COUNT;
  extendHistory(history, minEpochDay);
  const earlierEntries = listEntriesFrom(history.entries, minEpochDay);
  const mainCause =
    cause === 'illness' && !isIllnessMainCause(history.causes, absence) ? 'break' : cause;
  return createReturn(sport, startEpochDay, mainCause, tier, earlierEntries);
}

/** Returns undefined once earlierMin is regained: the ordinary limit applies from there. */
function getLaterWeekMin({ sport, entries }, sportReturn, weekOffset, day) {
  const { startEpochDay, tier, earlierMin, lengths } = sportReturn;
  const weekStartEpochDay = startEpochDay + weekOffset * DAYS_PER_WEEK;
  const minEpochDay = Math.max(startEpochDay, day.minLengthEpochDay);
  const { longestMin } = moveLengthWindow(lengths, entries, minEpochDay, weekStartEpochDay);
  if (longestMin >= earlierMin) return undefined;
  const weeklyLimitMin = longestMin + getWeeklyStepMin(sport, tier, longestMin);
  const ordinaryLimitMin = longestMin + getGrowthStepMin(sport, longestMin);
  return roundLimit(sport, Math.min(weeklyLimitMin, Math.max(earlierMin, ordinaryLimitMin)));
}

/**
 * Returns what a return allows on day, or undefined when it limits nothing. isEntryLevel asks for
 * run-walk or short repeats, and needsRestDays for a day without the sport between two sessions.
 */
export function getReturnWeek(history, sportReturn, day) {
  const { startEpochDay, cause, tier, firstWeekMin } = sportReturn;
  const { sport } = history;
  const weekOffset = Math.floor((day.epochDay - startEpochDay) / DAYS_PER_WEEK);
  const maxMin =
    weekOffset === 0 ? firstWeekMin : getLaterWeekMin(history, sportReturn, weekOffset, day);
  const delaysTest = weekOffset < tier.noTestWeekCount;
  if (!maxMin && !delaysTest) return undefined;
  const isRunInjury = sport === 'run' && cause === 'injury';
  const startsAtEntryLevel = isRunInjury || firstWeekMin === ENTRY_DURATIONS_MIN[sport];
  return {
    cause,
    startEpochDay,
    weekNumber: weekOffset + 1,
    maxMin,
    isEasyOnly: weekOffset < tier.easyWeekCount,
    delaysTest,
    isEntryLevel:
      startsAtEntryLevel && weekOffset < (tier === LAST_TIER ? LAST_TIER_ENTRY_WEEK_COUNT : 1),
    needsRestDays: isRunInjury && weekOffset === 0,
  };
}
