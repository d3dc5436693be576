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
import { isTest } from '../drafts.js';
import { getBaselineDay, hasBaselineSport, listFollowedEntries } from './baselineEntries.js';
import { getHighestLevel, hasEntryFrom, LEVEL_DAY_COUNT, listEntriesFrom } from './entries.js';
import { getOrdinaryLength, getReturnLength } from './lengthLimits.js';
import { findDayAfterInjury } from './recoveryDays.js';
import { getReturnWeek } from './returns.js';
import { listReturns } from './sportHistory.js';

const RETURN_FLAGS = ['isEasyOnly', 'delaysTest', 'isEntryLevel', 'needsRestDays'];

/** With isEasyOnly, the level stays at the highest completed in history. */
function getLevel(history, draft, planned, day, isEasyOnly) {
  const step = isEasyOnly ? 0 : 1;
  const minEpochDay = day.epochDay - LEVEL_DAY_COUNT;
  const isWithinStep = ({ level }) => planned.level <= level + step;
  if (planned.level <= 1 || hasEntryFrom(history.entries, minEpochDay, isWithinStep)) {
    return planned.level;
  }
  const highestLevel = getHighestLevel(listEntriesFrom(history.entries, minEpochDay));
  if (isEasyOnly) return Math.max(1, highestLevel);
  if (!hasBaselineSport(draft, day.plan)) return highestLevel + step;
  const { epochDay } = getBaselineDay(draft, day);
  const followedLevel = getHighestLevel(listFollowedEntries(history, LEVEL_DAY_COUNT, epochDay));
  return Math.min(planned.level, highestLevel + Math.max(step, planned.level - followedLevel));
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

/** Returns the limit of draft in the sport of history. */
export function getLimit(history, draft, day) {
  const planned = createPlannedEntry(draft, draft.prescription, history.sport, day.epochDay);
  const returnWeek = findReturnWeek(history, day);
  const recoveryDay = day.dayAfterIllness ?? findDayAfterInjury(history, day.epochDay);
  const isEasyDay = Boolean(recoveryDay ?? returnWeek?.isEasyOnly);
  const allowsTest = !isEasyDay && !returnWeek?.delaysTest;
  const hasTest = isTest(draft.prescription);
  const isEasyOnly = hasTest ? !allowsTest : isEasyDay;

  const { maxMin, scaledMin = Infinity } = returnWeek?.maxMin
    ? getReturnLength(history, draft, planned, day, returnWeek)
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
