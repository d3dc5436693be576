// The progression limit of one sport of a session:
// - durationMin and level are what the session may have, at most what it has already;
// - maxMin is the longest session that the history allows;
// - isEasyOnly rules out hard minutes, and allowsTest tells whether the day may hold a threshold test;
// - returnWeek and recoveryDay are those that apply, if any;
// - isBinding tells whether the limit changes the session.
import minBy from 'lodash/minBy.js';

import { addDays } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { floorToStep, MIN_DURATION_MIN, roundToStep } from '../../rules/durations.js';
import { getGrowthStepMin } from '../../rules/growth.js';
import { findWeek, getBaselineDate } from '../../schedule/lookup.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { isTest } from '../drafts.js';
import { listFollowedEntries } from './baselineEntries.js';
import { getHighestLevel, getLongestMin, LEVEL_DAY_COUNT } from './entries.js';
import { findDayAfterInjury } from './recoveryDays.js';
import { getReturnWeek, roundLimit } from './returns.js';
import { listReturns } from './sportHistory.js';

const RETURN_FLAGS = ['isEasyOnly', 'delaysTest', 'isEntryLevel', 'needsRestDays'];

/** False for an open-water swim that the baseline has as dryland. */
function hasBaselineSport({ id, sport }, plan) {
  const { sessions } = findWeek(plan, getBaselineDate(id));
  return sessions.some((session) => session.id === id && session.sport === sport);
}

/** Returns the longest session of the baseline in the 30 days before day. */
function getFollowedMin(history, day) {
  return getLongestMin(listFollowedEntries(history, day.lengthFromDate, day), day.lengthFromDate);
}

/** Returns plannedMin at the ratio of maxMin to the baseline's referenceMin, down to 15 minutes. */
function scaleMinutes(plannedMin, maxMin, referenceMin) {
  return Math.max(MIN_DURATION_MIN, roundToStep((plannedMin * maxMin) / referenceMin));
}

/** Outside a return, the shorter sessions grow by their own steps, up to the longest entry. */
function getShortSessionMin({ sport, entries }, longestMin, day) {
  const shortMin = getLongestMin(entries, day.lengthFromDate, (entry) => !entry.isLong);
  return floorToStep(Math.min(longestMin, shortMin + getGrowthStepMin(sport, shortMin)));
}

/** Returns `{ maxMin, scaledMin? }`. scaledMin keeps a session in proportion to the longest. */
function getOrdinaryLength(history, draft, plannedMin, day) {
  const { sport, entries } = history;
  const weekLongestMin = Math.max(plannedMin, day.weekLongestMin[sport]);
  const longestMin = getLongestMin(entries, day.lengthFromDate);
  const steppedMin = roundLimit(sport, longestMin + getGrowthStepMin(sport, longestMin));
  if (steppedMin >= weekLongestMin) return { maxMin: steppedMin };

  // Where the baseline itself rises by more than a step, that rise is the step.
  const followedMin = getFollowedMin(history, day);
  const riseMin = plannedMin - followedMin;
  const isRise =
    riseMin > getGrowthStepMin(sport, followedMin) && hasBaselineSport(draft, day.plan);
  const maxMin = isRise ? Math.max(steppedMin, floorToStep(longestMin + riseMin)) : steppedMin;
  if (longestMin >= followedMin) return { maxMin };

  const scaledMin = scaleMinutes(plannedMin, maxMin, Math.max(followedMin, weekLongestMin));
  // A recovery or taper week stays lighter than the weeks before it, its longest session included.
  if (!day.isLoadingWeek) return { maxMin, scaledMin };
  if (plannedMin === weekLongestMin) return { maxMin };
  return { maxMin, scaledMin: Math.max(scaledMin, getShortSessionMin(history, longestMin, day)) };
}

function getReturnLength(history, plannedMin, day, { maxMin }) {
  const weekLongestMin = day.weekLongestMin[history.sport];
  if (maxMin >= weekLongestMin || plannedMin >= weekLongestMin) return { maxMin };
  const referenceMin = Math.max(getFollowedMin(history, day), weekLongestMin);
  return { maxMin, scaledMin: scaleMinutes(plannedMin, maxMin, referenceMin) };
}

/** An easy-only session proves no higher level, so it stays at the highest completed. */
function getLevel(history, planned, day, isEasyOnly) {
  const step = isEasyOnly ? 0 : 1;
  const lastEntry = history.entries.at(-1);
  if (lastEntry?.date >= day.lengthFromDate && planned.level <= lastEntry.level + step) {
    return planned.level;
  }
  const fromDate = addDays(day.date, -LEVEL_DAY_COUNT);
  const highestLevel = getHighestLevel(history.entries, fromDate);
  if (planned.level <= Math.max(1, highestLevel + step)) return planned.level;
  if (isEasyOnly) return Math.max(1, highestLevel);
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
    ? getReturnLength(history, planned.durationMin, day, returnWeek)
    : getOrdinaryLength(history, draft, planned.durationMin, day);
  const testMin = hasTest && allowsTest ? getMinDurationMin(draft.prescription) : 0;
  const durationMin = Math.min(
    planned.durationMin,
    maxMin,
    recoveryDay?.maxMin ?? Infinity,
    testMin <= maxMin ? Math.max(scaledMin, testMin) : scaledMin,
  );
  const level = getLevel(history, planned, day, isEasyOnly);
  const isBinding = isEasyOnly || durationMin < planned.durationMin || level < planned.level;
  return { durationMin, maxMin, level, isEasyOnly, allowsTest, returnWeek, recoveryDay, isBinding };
}
