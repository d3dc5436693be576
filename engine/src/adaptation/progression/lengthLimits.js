// A length limit is `{ maxMin, scaledMin? }`. maxMin is the longest session that the history allows,
// and scaledMin keeps a shorter session in proportion to it.
import { DAYS_PER_WEEK } from '../../dates.js';
import { isLoadingWeek } from '../../plan/outline/phases.js';
import { floorToStep, MIN_DURATION_MIN, roundToStep } from '../../rules/durations.js';
import { getGrowthStepMin, GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { getBaselineDay, hasBaselineSport } from './baselineEntries.js';
import { hasEntryFrom } from './entries.js';
import { listFollowedEntries, measureFollowedLengths } from './followedEntries.js';
import { measureLengths } from './lengthWindow.js';
import { MAX_MIN_AFTER_ILLNESS } from './recoveryDays.js';
import { roundLimit } from './returns.js';
import { measureRecentLengths } from './sportHistory.js';

// From this share of the baseline's longest session, maxMin leaves the other sessions as they are.
const MIN_UNSCALED_SHARE = 0.9;

/**
 * Tells whether planned is the longest of its week in the baseline. Later sessions are not read,
 * because an edit of those would then change an earlier day.
 */
function isLongestOfWeek(history, planned, followedLengths, baselineDay) {
  if (followedLengths.longMin > 0) return planned.isLong;
  const entries = listFollowedEntries(history, DAYS_PER_WEEK - 1, baselineDay);
  return entries.every((entry) => entry.durationMin <= planned.durationMin);
}

/** Returns planned's minutes at the ratio of maxMin to the baseline's longest, down to 15 minutes. */
function scaleMinutes({ durationMin }, maxMin, followedMin) {
  return Math.max(MIN_DURATION_MIN, roundToStep((durationMin * maxMin) / followedMin));
}

/** Outside a return, the shorter sessions grow by their own steps, up to the longest entry. */
function getShortSessionMin(sport, longestMin, shortMin) {
  return floorToStep(Math.min(longestMin, shortMin + getGrowthStepMin(sport, shortMin)));
}

/** Returns the length limit of planned outside a return. No value is below the entry duration. */
export function getOrdinaryLength(history, draft, planned, day) {
  const { sport } = history;
  const { longestMin, shortMin } = measureRecentLengths(history, day);
  const steppedMin = roundLimit(sport, longestMin + getGrowthStepMin(sport, longestMin));
  const baselineDay = getBaselineDay(draft, day);
  // A recovery or taper week is scaled as a whole, so that it stays lighter than those before it.
  const isLoading = isLoadingWeek(baselineDay.baselineWeek);
  let unscaledMin = 0;
  if (isLoading)
    unscaledMin = planned.isLong ? steppedMin : getShortSessionMin(sport, longestMin, shortMin);
  if (planned.durationMin <= unscaledMin) return { maxMin: steppedMin };

  // Where the baseline itself rises by more than a step, that rise is the step.
  const followedLengths = measureFollowedLengths(history, GROWTH_DAY_COUNT, baselineDay);
  const followedMin = followedLengths.longestMin;
  const riseMin = planned.durationMin - followedMin;
  const isRise =
    riseMin > getGrowthStepMin(sport, followedMin) && hasBaselineSport(draft, baselineDay);
  const maxMin = isRise ? Math.max(steppedMin, floorToStep(longestMin + riseMin)) : steppedMin;
  if (maxMin >= MIN_UNSCALED_SHARE * followedMin) return { maxMin };
  if (isLoading && isLongestOfWeek(history, planned, followedLengths, baselineDay))
    return { maxMin };
  const scaledMin = roundLimit(sport, scaleMinutes(planned, maxMin, followedMin));
  return { maxMin, scaledMin: Math.max(scaledMin, unscaledMin) };
}

/**
 * Tells whether a day after illness took the first week's long session. The next session is then the
 * longest, or the whole return would build from 45 minutes.
 */
function isLongSessionLost({ entries }, { cause, weekNumber, startEpochDay }, { epochDay }) {
  if (cause !== 'illness' || weekNumber > 1) return false;
  const hasLongEntry = hasEntryFrom(entries, startEpochDay, ({ isLong }) => isLong);
  return (
    hasLongEntry &&
    measureLengths(entries, startEpochDay, epochDay).longestMin <= MAX_MIN_AFTER_ILLNESS
  );
}

/** Returns the length limit of planned in returnWeek. */
export function getReturnLength(history, draft, planned, day, returnWeek) {
  const { maxMin, startEpochDay, weekNumber } = returnWeek;
  if (maxMin > MAX_MIN_AFTER_ILLNESS && isLongSessionLost(history, returnWeek, day))
    return { maxMin };
  const baselineDay = getBaselineDay(draft, day);
  const followedLengths = measureFollowedLengths(history, GROWTH_DAY_COUNT, baselineDay);
  const followedMin = followedLengths.longestMin;
  if (maxMin >= followedMin) return { maxMin };
  if (isLongestOfWeek(history, planned, followedLengths, baselineDay)) return { maxMin };
  const scaledMin = scaleMinutes(planned, maxMin, followedMin);
  if (weekNumber === 1) return { maxMin, scaledMin };

  // A rise of the baseline shrinks no shorter session, and only the longest takes the weekly step.
  const { sport, entries } = history;
  const shortMin = isLoadingWeek(baselineDay.baselineWeek)
    ? measureLengths(entries, startEpochDay + DAYS_PER_WEEK, day.epochDay).shortMin
    : 0;
  const longestMin = roundLimit(
    sport,
    measureLengths(entries, startEpochDay, day.epochDay).longestMin,
  );
  return { maxMin, scaledMin: Math.max(floorToStep(shortMin), Math.min(scaledMin, longestMin)) };
}
