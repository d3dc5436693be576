// The progression limit of one sport of a session:
// - history is the one that it comes from;
// - durationMin and level are what the session may have, at most what it has already;
// - maxMin is the longest session that the history allows;
// - isEasyOnly rules out hard minutes, and allowsTest tells whether the day may hold a threshold test;
// - returnWeek and recoveryDay are those that apply, if any;
// - isBinding tells whether the limit changes the session.
import minBy from 'lodash/minBy.js';

import { createPlannedEntry } from '../../logs/history.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { getBaselineDay, hasBaselineSport } from './baselineEntries.js';
import { getHighestLevel, LEVEL_DAY_COUNT } from './entries.js';
import { listFollowedEntries } from './followedEntries.js';
import { getOrdinaryLength, getReturnLength } from './lengthLimits.js';
import { findDayAfterInjury } from './recoveryDays.js';
import { getReturnWeek } from './returns.js';
import { listReturns } from './sportHistory.js';

const RETURN_FLAGS = ['isEasyOnly', 'delaysTest', 'isEntryLevel', 'needsRestDays'];

/** With isEasyOnly, the level stays at the highest completed in history. */
function getLevel(history, draft, plannedLevel, day, isEasyOnly) {
  if (plannedLevel <= 1) return plannedLevel;
  const requiredLevel = isEasyOnly ? plannedLevel : plannedLevel - 1;
  const highestLevel = getHighestLevel(
    history.entries,
    day.epochDay - LEVEL_DAY_COUNT,
    requiredLevel,
  );
  if (highestLevel === requiredLevel) return plannedLevel;
  if (isEasyOnly) return Math.max(1, highestLevel);

  // Where the baseline itself rises by more than one level, that rise is the step.
  const baselineDay = getBaselineDay(draft, day);
  const minEpochDay = baselineDay.epochDay - LEVEL_DAY_COUNT;
  const followedEntries = listFollowedEntries(history, LEVEL_DAY_COUNT, baselineDay);
  const rise = plannedLevel - getHighestLevel(followedEntries, minEpochDay, requiredLevel);
  const step = rise > 1 && hasBaselineSport(draft, baselineDay) ? rise : 1;
  return Math.min(plannedLevel, highestLevel + step);
}

/** Combines overlapping returns into the strictest, named after the one that limits the length. */
function findReturnWeek(history, day) {
  const returns = listReturns(history, day.epochDay);
  if (returns.length === 0) return undefined;
  if (returns.length === 1) return getReturnWeek(history, returns[0], day);
  const returnWeeks = returns.map((sportReturn) => getReturnWeek(history, sportReturn, day));
  const latestFirst = returnWeeks.filter(Boolean).reverse();
  const findWeekWith = (field) => latestFirst.find((returnWeek) => returnWeek[field]);
  const namedWeek = minBy(latestFirst, ({ maxMin }) => maxMin) ?? findWeekWith('delaysTest');
  if (!namedWeek) return undefined;
  const flags = RETURN_FLAGS.map((field) => [field, Boolean(findWeekWith(field))]);
  return { ...namedWeek, ...Object.fromEntries(flags) };
}

/** Returns the limit of draft in the sport of history. hasTest marks a threshold test. */
export function getLimit(history, draft, day, hasTest = false) {
  const planned = createPlannedEntry(draft, draft.prescription, history.sport, day.epochDay);
  const returnWeek = findReturnWeek(history, day);
  const recoveryDay = day.dayAfterIllness ?? findDayAfterInjury(history, day.epochDay);
  const isEasyDay = Boolean(recoveryDay ?? returnWeek?.isEasyOnly);
  const allowsTest = !isEasyDay && !returnWeek?.delaysTest;
  const isEasyOnly = hasTest ? !allowsTest : isEasyDay;

  const { maxMin, scaledMin = maxMin } = returnWeek?.maxMin
    ? getReturnLength(history, draft, planned, day, returnWeek)
    : getOrdinaryLength(history, draft, planned, day);
  const testMin = hasTest && allowsTest ? getMinDurationMin(draft.prescription) : 0;
  const durationMin = Math.min(
    planned.durationMin,
    maxMin,
    recoveryDay?.maxMin ?? maxMin,
    testMin > scaledMin && testMin <= maxMin ? testMin : scaledMin,
  );
  const level = getLevel(history, draft, planned.level, day, isEasyOnly);
  const isBinding = isEasyOnly || durationMin < planned.durationMin || level < planned.level;
  return {
    history,
    durationMin,
    maxMin,
    level,
    isEasyOnly,
    allowsTest,
    returnWeek,
    recoveryDay,
    isBinding,
  };
}
