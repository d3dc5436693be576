// Gives each entry of a session mix its best weekday, the most constrained entries first.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { countDaysApart } from '../outline/calendar.js';
import { isHardOrLong, rankPlacements } from './placement.js';
import { createPlacement } from './slot.js';

const WEEKDAYS = range(DAYS_PER_WEEK);

// A day with fewer minutes may stay empty while another has two sessions.
const MIN_FILLED_DAY_MINUTES = 30;

// How many entries may take another than their best weekday, to lower the layout's penalty. A full
// search takes seconds for a calendar that cannot hold every entry.
const MAX_DEVIATION_COUNT = 2;

// Each outweighs those below it.
const PENALTIES = {
  unplacedFirst: 10_000,
  unplaced: 1000,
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

/** Returns the weekdays that leave enough of remainingCount entries for the days still empty. */
function listOpenWeekdays(placements, remainingCount, { filledWeekdays, requiredWeekday }) {
  const isRequired = requiredWeekday !== undefined && isEmpty(requiredWeekday, placements);
  if (remainingCount === 1 && isRequired) return [requiredWeekday];
  const emptyWeekdays = filledWeekdays.filter((weekday) => isEmpty(weekday, placements));
  return remainingCount > emptyWeekdays.length ? WEEKDAYS : emptyWeekdays;
}

/** Returns `{ options, penalty }`: the ranked placements of entry that give up the least. */
function listOptions(entry, placements, remainingCount, days) {
  const { availabilities, longDay, hasPoolDays } = days;
  const rankWeekdays = (weekdays, changes) =>
    rankPlacements(
      weekdays.map((weekday) => ({
        ...createPlacement(entry, weekday, availabilities[weekday].equipment),
        ...changes,
      })),
      placements,
      availabilities,
    );
  if (entry.isLongDay) return { options: rankWeekdays([longDay]), penalty: 0 };
  // A swim shares a pool day rather than become dryland on an empty one.
  if (hasPoolDays && entry.plannedSport === 'swim')
    return { options: rankWeekdays(WEEKDAYS), penalty: 0 };

  const openWeekdays = listOpenWeekdays(placements, remainingCount, days);
  const isSpaced = days.isNewRunner && entry.plannedSport === 'run';
  const fallbacks = [
    [
      isSpaced ? openWeekdays.filter((weekday) => !isBesideRun(weekday, placements)) : openWeekdays,
      {},
      0,
    ],
    [isSpaced ? openWeekdays : [], {}, PENALTIES.consecutiveRuns],
    [WEEKDAYS, {}, PENALTIES.emptyDay],
    [openWeekdays, { mayBeHard: false }, PENALTIES.madeEasy],
    [WEEKDAYS, { mayBeHard: false }, PENALTIES.madeEasy + PENALTIES.emptyDay],
  ];
  for (const [weekdays, changes, penalty] of fallbacks) {
    const options = rankWeekdays(weekdays, changes);
    if (options.length > 0) return { options, penalty };
  }
  return {
    options: [],
    penalty:
      entry.rank === 0 && entry.plannedSport !== 'strength'
        ? PENALTIES.unplacedFirst
        : PENALTIES.unplaced,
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
  const [entry, ...laterEntries] = entries;
  const { options, penalty: addedPenalty } = listOptions(entry, placements, entries.length, days);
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
    return searchLayout(laterEntries, nextLayout, best, days);
  }, bestLayout);
}

function getPlacementOrder(entry, days) {
  const placement = createPlacement(
    entry,
    days.longDay,
    days.availabilities[days.longDay].equipment,
  );
  const index = PLACEMENT_ORDER.findIndex((isMatch) => isMatch(placement, days));
  return index === -1 ? PLACEMENT_ORDER.length : index;
}

/**
 * Returns the placements of entries, in their order. An entry that no weekday has room for has none,
 * which listPlanWarnings reports. requiredWeekday, when given, gets a session if it has room.
 */
export function placeEntries(entries, { availabilities, longDay, requiredWeekday, isNewRunner }) {
  const trainingDays = availabilities.filter(({ conflictCode }) => !conflictCode);
  const days = {
    availabilities,
    longDay,
    requiredWeekday,
    isNewRunner,
    filledWeekdays: WEEKDAYS.filter((weekday) => {
      const { conflictCode, maxMinutes } = availabilities[weekday];
      return !conflictCode && (maxMinutes >= MIN_FILLED_DAY_MINUTES || weekday === requiredWeekday);
    }),
    hasCalendar: trainingDays.some(({ maxMinutes }) => maxMinutes < Infinity),
    hasPoolDays: trainingDays.some(
      ({ equipment }) => equipment.pool !== trainingDays[0].equipment.pool,
    ),
  };
  const orderedEntries = sortBy(entries, (entry) => getPlacementOrder(entry, days));
  const emptyLayout = { placements: [], penalty: 0, deviationCount: 0 };
  const { placements } = searchLayout(orderedEntries, emptyLayout, { penalty: Infinity }, days);
  return entries.flatMap(({ plannedSport, rank }) =>
    placements.filter((other) => other.plannedSport === plannedSport && other.rank === rank),
  );
}
