// Gives each entry of a session mix its best weekday, the most constrained entries first.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { isHardOrLong } from './placement.js';
import { listOptions } from './placementOptions.js';
import { createPlacement } from './slot.js';

const WEEKDAYS = range(DAYS_PER_WEEK);

// A day with fewer minutes may stay empty while another has two sessions.
const MIN_FILLED_DAY_MINUTES = 30;

// How many entries may take another than their best weekday, to lower the layout's penalty. A full
// search takes seconds for a calendar that cannot hold every entry.
const MAX_DEVIATION_COUNT = 2;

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

/** Returns the `{ placements, penalty }` that adds entries to layout, if it beats bestLayout. */
function searchLayout(entries, layout, bestLayout, days) {
  const { placements, deviationCount } = layout;
  if (entries.length === 0) return layout;
  const options = listOptions(entries[0], entries.length, layout, days);
  // A second deviation helps only between the hard and long sessions, which constrain each other.
  const mayDeviate =
    deviationCount === 0 ||
    (deviationCount < MAX_DEVIATION_COUNT && isHardOrLong(entries[0].candidates[days.longDay]));
  return options.slice(0, mayDeviate ? undefined : 1).reduce((best, option, index) => {
    const penalty = layout.penalty + option.penalty;
    if (penalty >= best.penalty) return best;
    const { placement } = option;
    const nextLayout = {
      placements: placement ? [...placements, placement] : placements,
      emptyWeekdays: layout.emptyWeekdays.filter((weekday) => weekday !== placement?.weekday),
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

function describeDays({ availabilities, longDay, requiredWeekday, isNewRunner }) {
  const trainingWeekdays = WEEKDAYS.filter((weekday) => !availabilities[weekday].conflictCode);
  const poolWeekdays = trainingWeekdays.filter((weekday) => availabilities[weekday].equipment.pool);
  const isFilled = (weekday) =>
    availabilities[weekday].maxMinutes >= MIN_FILLED_DAY_MINUTES || weekday === requiredWeekday;
  return {
    availabilities,
    longDay,
    requiredWeekday,
    isNewRunner,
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
    candidates: days.availabilities.map(({ equipment }, weekday) =>
      createPlacement(entry, weekday, equipment),
    ),
    ...entry,
  }));
  const orderedEntries = sortBy(searchEntries, (entry) => getPlacementOrder(entry, days));
  const emptyLayout = {
    placements: [],
    emptyWeekdays: days.filledWeekdays,
    penalty: 0,
    deviationCount: 0,
  };
  const { placements } = searchLayout(orderedEntries, emptyLayout, { penalty: Infinity }, days);
  return entries
    .map(({ plannedSport, rank }) =>
      placements.find((other) => other.plannedSport === plannedSport && other.rank === rank),
    )
    .filter(Boolean);
}
