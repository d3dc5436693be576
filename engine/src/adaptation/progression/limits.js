// The progression limit of one sport of a session:
// - durationMin and level are what the session may have, at most what it has already;
// - maxMin is the longest session that the history allows;
// - isEasyOnly rules out hard minutes, and allowsTest tells whether the day may hold a threshold test;
// - returnWeek and recoveryDay are those that apply, if any;
// - isBinding tells whether the limit changes the session.
import minBy from 'lodash/minBy.js';

import { addDays, DAYS_PER_WEEK } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { isLoadingWeek } from '../../plan/outline/phases.js';
import { floorToStep, MIN_DURATION_MIN, roundToStep } from '../../rules/durations.js';
import { getGrowthStepMin } from '../../rules/growth.js';
import { findWeek, getBaselineDate } from '../../schedule/lookup.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { isTest } from '../drafts.js';
import { listFollowedEntries } from './baselineEntries.js';
import { getHighestLevel, getLongestMin, LEVEL_DAY_COUNT } from './entries.js';
import { findDayAfterInjury, MAX_MIN_AFTER_ILLNESS } from './recoveryDays.js';
import { getReturnWeek, roundLimit } from './returns.js';
import { listReturns } from './sportHistory.js';

const RETURN_FLAGS = ['isEasyOnly', 'delaysTest', 'isEntryLevel', 'needsRestDays'];

/** False for an open-water swim that the baseline has as dryland. */
function hasBaselineSport({ id, sport }, plan) {
  const { sessions } = findWeek(plan, getBaselineDate(id));
  return sessions.some((session) => session.id === id && session.sport === sport);
}

/**
 * Tells whether planned is its sport's longest session of the week. Later sessions are not read,
 * because an edit of those would then change an earlier day.
 */
function isLongestSession(planned, followedEntries, day) {
  if (followedEntries.some(({ isLong }) => isLong)) return planned.isLong;
  const fromDate = addDays(day.date, 1 - DAYS_PER_WEEK);
  return planned.durationMin >= getLongestMin(followedEntries, fromDate);
}

/** Returns planned's minutes at the ratio of maxMin to the baseline's longest, down to 15 minutes. */
function scaleMinutes({ durationMin }, maxMin, followedMin) {
  return Math.max(MIN_DURATION_MIN, roundToStep((durationMin * maxMin) / followedMin));
}

/** Outside a return, the shorter sessions grow by their own steps, up to the longest entry. */
function getShortSessionMin({ sport, entries }, longestMin, day) {
  const shortMin = getLongestMin(entries, day.lengthFromDate, (entry) => !entry.isLong);
  return floorToStep(Math.min(longestMin, shortMin + getGrowthStepMin(sport, shortMin)));
}

/** Returns `{ maxMin, scaledMin? }`. scaledMin keeps a session in proportion to the longest. */
function getOrdinaryLength(history, draft, planned, day) {
  const { sport, entries } = history;
  const longestMin = getLongestMin(entries, day.lengthFromDate);
  const steppedMin = roundLimit(sport, longestMin + getGrowthStepMin(sport, longestMin));
  // A recovery or taper week is scaled as a whole, so that it stays lighter than those before it.
  const isLoading = isLoadingWeek(day.baselineWeek);
  const unscaledMin = planned.isLong ? steppedMin : getShortSessionMin(history, longestMin, day);
  if (isLoading && planned.durationMin <= unscaledMin) return { maxMin: steppedMin };

  // Where the baseline itself rises by more than a step, that rise is the step.
  const followedEntries = listFollowedEntries(history, day.lengthFromDate, day);
  const followedMin = getLongestMin(followedEntries, day.lengthFromDate);
  const riseMin = planned.durationMin - followedMin;
  const isRise =
    riseMin > getGrowthStepMin(sport, followedMin) && hasBaselineSport(draft, day.plan);
  const maxMin = isRise ? Math.max(steppedMin, floorToStep(longestMin + riseMin)) : steppedMin;
  if (maxMin >= followedMin || (isLoading && isLongestSession(planned, followedEntries, day))) {
    return { maxMin };
  }
  const scaledMin = scaleMinutes(planned, maxMin, followedMin);
  return { maxMin, scaledMin: isLoading ? Math.max(scaledMin, unscaledMin) : scaledMin };
}

/**
 * Tells whether a day after illness took the first week's long session. The next session is then the
 * longest, or the whole return would build from 45 minutes.
 */
function isLongSessionLost({ entries }, { cause, weekNumber, startDate }) {
  if (cause !== 'illness' || weekNumber > 1) return false;
  const hasLongEntry = entries.some(({ date, isLong }) => isLong && date >= startDate);
  return hasLongEntry && getLongestMin(entries, startDate) <= MAX_MIN_AFTER_ILLNESS;
}

function getReturnLength(history, planned, day, returnWeek) {
  const { maxMin } = returnWeek;
  if (maxMin > MAX_MIN_AFTER_ILLNESS && isLongSessionLost(history, returnWeek)) return { maxMin };
  const followedEntries = listFollowedEntries(history, day.lengthFromDate, day);
  const followedMin = getLongestMin(followedEntries, day.lengthFromDate);
  if (maxMin >= followedMin || isLongestSession(planned, followedEntries, day)) return { maxMin };
  // From the second week on, a rise of the baseline shrinks no session below what was done.
  const fromDate = addDays(returnWeek.startDate, DAYS_PER_WEEK);
  const doneMin = getLongestMin(history.entries, fromDate, (entry) => !entry.isLong);
  const scaledMin = scaleMinutes(planned, maxMin, followedMin);
  const isLoading = isLoadingWeek(day.baselineWeek);
  return { maxMin, scaledMin: isLoading ? Math.max(scaledMin, floorToStep(doneMin)) : scaledMin };
}

/** An easy-only session proves no higher level, so it stays at the highest completed. */
function getLevel(history, draft, planned, day, isEasyOnly) {
  const step = isEasyOnly ? 0 : 1;
  const lastEntry = history.entries.at(-1);
  if (lastEntry?.date >= day.lengthFromDate && planned.level <= lastEntry.level + step) {
    return planned.level;
  }
  const fromDate = addDays(day.date, -LEVEL_DAY_COUNT);
  const highestLevel = getHighestLevel(history.entries, fromDate);
  if (planned.level <= Math.max(1, highestLevel + step)) return planned.level;
  if (isEasyOnly) return Math.max(1, highestLevel);
  if (!hasBaselineSport(draft, day.plan)) return highestLevel + step;
  const followedLevel = getHighestLevel(listFollowedEntries(history, fromDate, day), fromDate);
  return Math.min(planned.level, highestLevel + Math.max(step, planned.level - followedLevel));
}

/** Combines overlapping returns into the strictest, named after the one that limits the length. */
function findReturnWeek(history, day) {
  const returns = listReturns(history, day.date);
  if (returns.length === 0) return undefined;
  const returnWeeks = returns.map((sportReturn) => getReturnWeek(history, sportReturn, day));
  const latestFirst = returnWeeks.reverse();
  const findWeekWith = (field) => latestFirst.find((returnWeek) => returnWeek[field]);
  const namedWeek = minBy(latestFirst, 'maxMin') ?? findWeekWith('delaysTest');
  if (!namedWeek || returns.length === 1) return namedWeek;
  const flags = RETURN_FLAGS.map((field) => [field, Boolean(findWeekWith(field))]);
  return { ...namedWeek, ...Object.fromEntries(flags) };
}

/** Returns the limit of draft in the sport of history. */
export function getLimit(history, draft, day) {
  const planned = createPlannedEntry(draft, draft.prescription, history.sport);
  const returnWeek = findReturnWeek(history, day);
  const recoveryDay =
    day.dayAfterIllness ?? findDayAfterInjury(history.injuries, history.sport, day.date);
  const isEasyDay = Boolean(recoveryDay ?? returnWeek?.isEasyOnly);
  const allowsTest = !isEasyDay && !returnWeek?.delaysTest;
  const hasTest = isTest(draft.prescription);
  const isEasyOnly = hasTest ? !allowsTest : isEasyDay;

  const { maxMin, scaledMin = Infinity } = returnWeek?.maxMin
    ? getReturnLength(history, planned, day, returnWeek)
    : getOrdinaryLength(history, draft, planned, day);
  const testMin = hasTest && allowsTest ? getMinDurationMin(draft.prescription) : 0;
  const durationMin = Math.min(
    planned.durationMin,
    maxMin,
    recoveryDay?.maxMin ?? Infinity,
    testMin <= maxMin ? Math.max(scaledMin, testMin) : scaledMin,
  );
  const level = getLevel(history, draft, planned, day, isEasyOnly);
  const isBinding = isEasyOnly || durationMin < planned.durationMin || level < planned.level;
  return { durationMin, maxMin, level, isEasyOnly, allowsTest, returnWeek, recoveryDay, isBinding };
}
