// The progression limit of one sport of a session:
// - durationMin and level are what the session may have, at most what it has already;
// - maxMin is the longest session that the history allows;
// - returnWeek and recoveryDay are those that apply, if any;
// - isBinding tells whether the limit changes the session.
import max from 'lodash/max.js';
import minBy from 'lodash/minBy.js';

import { addDays, DAYS_PER_WEEK } from '../../dates.js';
import { createPlannedEntry } from '../../logs/history.js';
import { floorToStep, MIN_DURATION_MIN, roundToStep } from '../../rules/durations.js';
import { getGrowthStepMin } from '../../rules/growth.js';
import { findWeek, getBaselineDate } from '../../schedule/lookup.js';
import { isTest } from '../drafts.js';
import { listBaselineEntries } from './baselineEntries.js';
import { getHighestLevel, getLongestMin } from './entries.js';
import { findDayAfterInjury } from './recoveryDays.js';
import { getReturnWeek, roundLimit } from './returns.js';
import { listReturns } from './sportHistory.js';

const LEVEL_DAY_COUNT = 8 * DAYS_PER_WEEK;

/** Returns the entries that following the baseline would have given from fromDate to day. */
function listFollowedEntries({ sport, entries, assumedDate }, fromDate, { plan, date }) {
  const range = {
    fromDate: assumedDate ? max([fromDate, addDays(assumedDate, 1)]) : fromDate,
    toDate: addDays(date, -1),
  };
  const assumedEntries =
    assumedDate >= fromDate ? entries.filter(({ origin }) => origin === 'assumed') : [];
  return assumedEntries.concat(listBaselineEntries(plan, sport, range));
}

/** False for an open-water swim that the baseline has as dryland. */
function hasBaselineSport({ id, sport }, plan) {
  const { sessions } = findWeek(plan, getBaselineDate(id));
  return sessions.some((session) => session.id === id && session.sport === sport);
}

/** Shortens a session that is not its week's longest in proportion to that one, down to floorMin. */
function scaleWithLongest(draft, planned, { maxMin, weekLongestMin, floorMin }) {
  const isScaled = planned.durationMin < weekLongestMin && !isTest(draft.prescription);
  const scaledMin = roundToStep((planned.durationMin * maxMin) / weekLongestMin);
  const limitMin = isScaled ? Math.max(scaledMin, floorMin, MIN_DURATION_MIN) : maxMin;
  return Math.min(planned.durationMin, maxMin, limitMin);
}

/** Outside a return, the shorter sessions grow by their own steps, up to the longest entry. */
function getShortSessionFloorMin({ sport, entries }, longestMin, day) {
  const shortMin = getLongestMin(entries, day.lengthFromDate, (entry) => !entry.isLong);
  return floorToStep(Math.min(longestMin, shortMin + getGrowthStepMin(sport, shortMin)));
}

function getOrdinaryLength(history, draft, planned, day) {
  const { sport, entries } = history;
  const weekLongestMin = day.weekLongestMin[sport];
  const longestMin = getLongestMin(entries, day.lengthFromDate);
  const steppedMin = roundLimit(sport, longestMin + getGrowthStepMin(sport, longestMin));
  if (steppedMin >= planned.durationMin && steppedMin >= weekLongestMin) {
    return { durationMin: planned.durationMin, maxMin: steppedMin };
  }

  const followedEntries = listFollowedEntries(history, day.lengthFromDate, day);
  const followedMin = getLongestMin(followedEntries, day.lengthFromDate);
  // Where the baseline itself rises by more than a step, that rise is the step.
  const riseMin = planned.durationMin - followedMin;
  const isRise =
    riseMin > getGrowthStepMin(sport, followedMin) && hasBaselineSport(draft, day.plan);
  const maxMin = isRise ? Math.max(steppedMin, floorToStep(longestMin + riseMin)) : steppedMin;
  const floorMin =
    longestMin < followedMin ? getShortSessionFloorMin(history, longestMin, day) : Infinity;
  const durationMin = scaleWithLongest(draft, planned, { maxMin, weekLongestMin, floorMin });
  return { durationMin, maxMin };
}

function getReturnLength({ sport }, draft, planned, day, { maxMin }) {
  const bounds = { maxMin, weekLongestMin: day.weekLongestMin[sport], floorMin: 0 };
  return { durationMin: scaleWithLongest(draft, planned, bounds), maxMin };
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
  const easyWeek = returnWeeks.findLast(({ isEasyOnly }) => isEasyOnly);
  const namedWeek = minBy(returnWeeks.reverse(), 'maxMin') ?? easyWeek;
  return (
    namedWeek && {
      ...namedWeek,
      isEasyOnly: Boolean(easyWeek),
      isEntryLevel: returnWeeks.some(({ isEntryLevel }) => isEntryLevel),
      needsRestDays: returnWeeks.some(({ needsRestDays }) => needsRestDays),
    }
  );
}

/** Returns the limit of draft in the sport of history. */
export function getLimit(history, draft, day) {
  const planned = createPlannedEntry(draft, draft.prescription, history.sport);
  const returnWeek = findReturnWeek(history, day);
  const recoveryDay =
    day.dayAfterIllness ?? findDayAfterInjury(history.injuries, history.sport, day.date);
  const isEasyOnly = Boolean(recoveryDay ?? returnWeek?.isEasyOnly);
  const length = returnWeek?.maxMin
    ? getReturnLength(history, draft, planned, day, returnWeek)
    : getOrdinaryLength(history, draft, planned, day);
  const durationMin = Math.min(length.durationMin, recoveryDay?.maxMin ?? Infinity);
  const level = getLevel(history, planned, day, isEasyOnly);
  const isBinding = isEasyOnly || durationMin < planned.durationMin || level < planned.level;
  const { maxMin } = length;
  return { durationMin, maxMin, level, isEasyOnly, returnWeek, recoveryDay, isBinding };
}
