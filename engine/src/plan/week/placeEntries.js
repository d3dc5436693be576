// Gives each entry of a session mix its best weekday, the most constrained entries first.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { countDaysApart } from '../outline/calendar.js';
import { isFirstOfSport, isHardOrLong, rankPlacements } from './placement.js';
import { createPlacement } from './slot.js';

const WEEKDAYS = range(DAYS_PER_WEEK);

// A day with fewer minutes may stay empty while another has two sessions.
const MIN_FILLED_DAY_MINUTES = 30;

// How many entries may take another than their best weekday, to lower the layout's penalty. A full
// search takes seconds for a calendar that cannot hold every entry.
const MAX_DEVIATION_COUNT = 2;

// Each outweighs those below it. "First" is a sport's first session.
const PENALTIES = {
  unplacedFirst: 100_000,
  drylandFirst: 30_000,
  unplaced: 3000,
  dryland: 300,
  emptyStart: 100,
  madeEasy: 10,
  emptyDay: 3,
  consecutiveRuns: 1,
};

// The entries whose weekday matters most are placed first. The technique swim matches no predicate,
// so with twelve sessions it is the one that shares the long day.
const PLACEMENT_ORDER = [
  ({ isLongDay }) => isLongDay,
  ({ preferredWeekday, isLong }, { hasCalendar }) =>
    preferredWeekday !== undefined || (isLong && hasCalendar),
  ({ plannedSport, rank }, { hasCalendar, hasPoolDays }) =>
    plannedSport === 'swim' && (hasPoolDays || (hasCalendar && rank === 0)),
  ({ plannedSport, mayBeHard }) => plannedSport === 'run' && mayBeHard,
  // A new runner's runs are kept apart before the hard ride gets its day.
  ({ plannedSport }, { isNewRunner }) => plannedSport === 'run' && isNewRunner,
  isHardOrLong,
  ({ plannedSport }) => plannedSport === 'run',
  ({ plannedSport }) => plannedSport === 'bike',
  ({ plannedSport, rank }) => plannedSport === 'swim' && rank <= 1,
  ({ plannedSport }) => plannedSport === 'strength',
];

function isEmpty(weekday, placements) {
  return placements.every((placement) => placement.weekday !== weekday);
}

function isBesideRun(weekday, placements) {
  return placements.some(
    (other) => other.sport === 'run' && countDaysApart(other.weekday, weekday) === 1,
  );
}

/**
 * Returns the ways to place an entry as `{ weekdays, isEasy, penalty }`, the least penalty first.
 * The first leaves enough of remainingCount entries for the days that are still empty.
 */
function listAttempts(entry, placements, remainingCount, days) {
  const { requiredWeekday, poolWeekdays } = days;
  if (entry.isLongDay) return [{ weekdays: [days.longDay], penalty: 0 }];
  const emptyWeekdays = days.filledWeekdays.filter((weekday) => isEmpty(weekday, placements));
  const isLastForStart = remainingCount === 1 && emptyWeekdays.includes(requiredWeekday);
  const fillingWeekdays = isLastForStart ? [requiredWeekday] : emptyWeekdays;
  const weekdays = remainingCount > emptyWeekdays.length ? days.trainingWeekdays : fillingWeekdays;
  const emptyPenalty = isLastForStart ? PENALTIES.emptyStart : PENALTIES.emptyDay;

  if (days.hasPoolDays && entry.plannedSport === 'swim') {
    const penalty = isFirstOfSport(entry) ? PENALTIES.drylandFirst : PENALTIES.dryland;
    return [
      { weekdays: poolWeekdays, penalty: 0 },
      { weekdays, penalty },
      { weekdays: days.trainingWeekdays, penalty: penalty + emptyPenalty },
    ];
  }
  const isSpaced = days.isNewRunner && entry.plannedSport === 'run';
  const spacedWeekdays = isSpaced ? weekdays.filter((day) => !isBesideRun(day, placements)) : [];
  return [
    { weekdays: spacedWeekdays, penalty: 0 },
    { weekdays, penalty: isSpaced ? PENALTIES.consecutiveRuns : 0 },
    { weekdays: days.trainingWeekdays, penalty: emptyPenalty },
    { weekdays, isEasy: true, penalty: PENALTIES.madeEasy },
    { weekdays: days.trainingWeekdays, isEasy: true, penalty: PENALTIES.madeEasy + emptyPenalty },
  ].sort((first, second) => first.penalty - second.penalty);
}

/** Returns `{ options, penalty }`: the ranked placements of the first attempt that has any. */
function listOptions(entry, placements, remainingCount, days) {
  for (const { weekdays, isEasy, penalty } of listAttempts(
    entry,
    placements,
    remainingCount,
    days,
  )) {
    const candidates = weekdays.map((weekday) =>
      isEasy ? { ...entry.candidates[weekday], mayBeHard: false } : entry.candidates[weekday],
    );
    const options = rankPlacements(candidates, placements, days.availabilities);
    if (options.length > 0) return { options, penalty };
  }
  return {
    options: [],
    penalty: isFirstOfSport(entry) ? PENALTIES.unplacedFirst : PENALTIES.unplaced,
  };
}

/** Returns the `{ placements, penalty }` that adds entries to layout, if it beats bestLayout. */
function searchLayout(entries, layout, bestLayout, days) {
  const { placements, deviationCount } = layout;
  if (entries.length === 0) {
    const { requiredWeekday } = days;
    const hasEmptyStart = requiredWeekday !== undefined && isEmpty(requiredWeekday, placements);
    const penalty = layout.penalty + (hasEmptyStart ? PENALTIES.emptyStart : 0);
    return penalty < bestLayout.penalty ? { placements, penalty } : bestLayout;
  }
  const { options, penalty: addedPenalty } = listOptions(
    entries[0],
    placements,
    entries.length,
    days,
  );
  const penalty = layout.penalty + addedPenalty;
  // A second deviation helps only between the hard and long sessions, which constrain each other.
  const mayDeviate =
    deviationCount === 0 || (deviationCount < MAX_DEVIATION_COUNT && options.some(isHardOrLong));
  const choices = options.length === 0 ? [[]] : options.slice(0, mayDeviate ? undefined : 1);
  return choices.reduce((best, choice, index) => {
    if (penalty >= best.penalty) return best;
    const nextLayout = {
      placements: placements.concat(choice),
      penalty,
      deviationCount: deviationCount + Math.sign(index),
    };
    return searchLayout(entries.slice(1), nextLayout, best, days);
  }, bestLayout);
}

function getPlacementOrder({ candidates }, days) {
  const index = PLACEMENT_ORDER.findIndex((isMatch) => isMatch(candidates[days.longDay], days));
  return index === -1 ? PLACEMENT_ORDER.length : index;
}

function describeDays(options) {
  const { availabilities, requiredWeekday } = options;
  const trainingWeekdays = WEEKDAYS.filter((weekday) => !availabilities[weekday].conflictCode);
  const poolWeekdays = trainingWeekdays.filter((weekday) => availabilities[weekday].equipment.pool);
  const isFilled = (weekday) =>
    availabilities[weekday].maxMinutes >= MIN_FILLED_DAY_MINUTES || weekday === requiredWeekday;
  return {
    ...options,
    trainingWeekdays,
    poolWeekdays,
    filledWeekdays: trainingWeekdays.filter(isFilled),
    hasCalendar: trainingWeekdays.some((weekday) => availabilities[weekday].maxMinutes < Infinity),
    hasPoolDays: poolWeekdays.length > 0 && poolWeekdays.length < trainingWeekdays.length,
  };
}

/**
 * Returns the placements of entries, in their order, for options `{ availabilities, longDay,
 * requiredWeekday, isNewRunner }`. An entry that no weekday has room for has no placement, which
 * listPlanWarnings reports. requiredWeekday, when given, gets a session if one fits it.
 */
export function placeEntries(entries, options) {
  const days = describeDays(options);
  const searchEntries = entries.map((entry) => ({
    ...entry,
    candidates: days.availabilities.map(({ equipment }, weekday) =>
      createPlacement(entry, weekday, equipment),
    ),
  }));
  const orderedEntries = sortBy(searchEntries, (entry) => getPlacementOrder(entry, days));
  const emptyLayout = { placements: [], penalty: 0, deviationCount: 0 };
  const { placements } = searchLayout(orderedEntries, emptyLayout, { penalty: Infinity }, days);
  return entries.flatMap(({ plannedSport, rank }) =>
    placements.filter((other) => other.plannedSport === plannedSport && other.rank === rank),
  );
}
