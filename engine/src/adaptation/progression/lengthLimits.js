// A length limit is `{ maxMin, scaledMin? }`. maxMin is the longest session that the history allows,
// and scaledMin keeps a shorter session in proportion to it.
import clamp from 'lodash/clamp.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { isLoadingWeek } from '../../plan/outline/phases.js';
import { floorToStep, MIN_DURATION_MIN, roundToStep } from '../../rules/durations.js';
import { getGrowthStepMin, GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { getBaselineDay, hasBaselineSport, listFollowedEntries } from './baselineEntries.js';
import { getLongestMin, hasEntryFrom } from './entries.js';
import { MAX_MIN_AFTER_ILLNESS } from './recoveryDays.js';
import { roundLimit } from './returns.js';

// From this share of the baseline's longest session, maxMin leaves the other sessions as they are.
const MIN_UNSCALED_SHARE = 0.9;

/**
 * Returns `{ followedMin, isLongest }`: the baseline's longest of the 30 days before epochDay, and
 * whether planned is its week's longest. Later sessions are not read, because an edit of those would
 * then change an earlier day.
 */
function compareWithBaseline(history, planned, { epochDay }) {
  const entries = listFollowedEntries(history, GROWTH_DAY_COUNT, epochDay);
  const isLongest = entries.some(({ isLong }) => isLong)
    ? planned.isLong
    : planned.durationMin >= getLongestMin(entries, epochDay + 1 - DAYS_PER_WEEK);
  return { followedMin: getLongestMin(entries, epochDay - GROWTH_DAY_COUNT), isLongest };
}

/** Returns planned's minutes at the ratio of maxMin to the baseline's longest, down to 15 minutes. */
function scaleMinutes({ durationMin }, maxMin, followedMin) {
  return Math.max(MIN_DURATION_MIN, roundToStep((durationMin * maxMin) / followedMin));
}

/** Outside a return, the shorter sessions grow by their own steps, up to the longest entry. */
function getShortSessionMin({ sport, entries }, longestMin, day) {
  const shortMin = getLongestMin(entries, day.minLengthEpochDay, (entry) => !entry.isLong);
  return floorToStep(Math.min(longestMin, shortMin + getGrowthStepMin(sport, shortMin)));
}

/** Returns the length limit of planned outside a return. No value is below the entry duration. */
export function getOrdinaryLength(history, draft, planned, day) {
  const { sport, entries } = history;
  const longestMin = getLongestMin(entries, day.minLengthEpochDay);
  const steppedMin = roundLimit(sport, longestMin + getGrowthStepMin(sport, longestMin));
  const baselineDay = getBaselineDay(draft, day);
  // A recovery or taper week is scaled as a whole, so that it stays lighter than those before it.
  const isLoading = isLoadingWeek(baselineDay.baselineWeek);
  let unscaledMin = 0;
  if (isLoading)
    unscaledMin = planned.isLong ? steppedMin : getShortSessionMin(history, longestMin, day);
  if (planned.durationMin <= unscaledMin) return { maxMin: steppedMin };

  // Where the baseline itself rises by more than a step, that rise is the step.
  const { followedMin, isLongest } = compareWithBaseline(history, planned, baselineDay);
  const riseMin = planned.durationMin - followedMin;
  const isRise =
    riseMin > getGrowthStepMin(sport, followedMin) && hasBaselineSport(draft, day.plan);
  const maxMin = isRise ? Math.max(steppedMin, floorToStep(longestMin + riseMin)) : steppedMin;
  if (maxMin >= MIN_UNSCALED_SHARE * followedMin || (isLoading && isLongest)) return { maxMin };
  const scaledMin = roundLimit(sport, scaleMinutes(planned, maxMin, followedMin));
  return { maxMin, scaledMin: Math.max(scaledMin, unscaledMin) };
}

/**
 * Tells whether a day after illness took the first week's long session. The next session is then the
 * longest, or the whole return would build from 45 minutes.
 */
function isLongSessionLost({ entries }, { cause, weekNumber, startEpochDay }) {
  if (cause !== 'illness' || weekNumber > 1) return false;
  const hasLongEntry = hasEntryFrom(entries, startEpochDay, ({ isLong }) => isLong);
  return hasLongEntry && getLongestMin(entries, startEpochDay) <= MAX_MIN_AFTER_ILLNESS;
}

/** Returns the length limit of planned in returnWeek. */
export function getReturnLength(history, draft, planned, day, returnWeek) {
  const { maxMin, startEpochDay, weekNumber } = returnWeek;
  if (maxMin > MAX_MIN_AFTER_ILLNESS && isLongSessionLost(history, returnWeek)) return { maxMin };
  const baselineDay = getBaselineDay(draft, day);
  const { followedMin, isLongest } = compareWithBaseline(history, planned, baselineDay);
  if (maxMin >= followedMin || isLongest) return { maxMin };
  const scaledMin = scaleMinutes(planned, maxMin, followedMin);
  if (weekNumber === 1) return { maxMin, scaledMin };

  // A rise of the baseline shrinks no shorter session, and only the longest takes the weekly step.
  const { sport, entries } = history;
  const shortMin = isLoadingWeek(baselineDay.baselineWeek)
    ? getLongestMin(entries, startEpochDay + DAYS_PER_WEEK, (entry) => !entry.isLong)
    : 0;
  const longestMin = roundLimit(sport, getLongestMin(entries, startEpochDay));
  return { maxMin, scaledMin: clamp(scaledMin, floorToStep(shortMin), longestMin) };
}
