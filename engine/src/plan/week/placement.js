// Gives each entry of a session mix a weekday. Weeks repeat, so Saturday and Sunday are consecutive
// wherever the week ends.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { findPlacementConflict } from '../../schedule/placementConflict.js';
import { countDaysApart } from '../outline/calendar.js';
import { createPlacement } from './slot.js';

const WEEKDAYS = range(DAYS_PER_WEEK);

// The weekday with the least total cost is tried first.
const COSTS = {
  eachDayFromPreferredDay: 20,
  sharesLongDay: 14,
  sharesDayWithLongRun: 8,
  sameSportOnConsecutiveDays: { run: 5, bike: 2, swim: 3, strength: 4 },
  hardOrLongOnConsecutiveDays: 4,
  strengthBeforeHardOrLongDay: 2,
  sharesDay: 2,
  consecutiveDays: 0.1,
};

// The entries whose weekday matters most are placed first. The technique swim matches no predicate,
// so with twelve sessions it is the one that shares the long day.
const PLACEMENT_ORDER = [
  ({ isLongDay }) => isLongDay,
  ({ preferredWeekday }) => preferredWeekday !== undefined,
  ({ plannedSport, mayBeHard }) => plannedSport === 'run' && mayBeHard,
  isHardOrLong,
  ({ plannedSport }) => plannedSport === 'run',
  ({ plannedSport }) => plannedSport === 'bike',
  ({ plannedSport, rank }) => plannedSport === 'swim' && rank <= 1,
  ({ plannedSport }) => plannedSport === 'strength',
];

function isHardOrLong({ mayBeHard, isLong }) {
  return mayBeHard || isLong;
}

function canPlace(placement, placements, availability) {
  const { weekday, mayBeHard } = placement;
  const dayPlacements = placements.filter((other) => other.weekday === weekday);
  if (findPlacementConflict(placement, dayPlacements, availability)) return false;
  const isBesideHardDay = (other) => other.mayBeHard && countDaysApart(other.weekday, weekday) < 2;
  return !(mayBeHard && placements.some(isBesideHardDay));
}

function getConsecutiveDaysCost(earlier, later) {
  let cost = COSTS.consecutiveDays;
  if (earlier.sport === later.sport) cost += COSTS.sameSportOnConsecutiveDays[later.plannedSport];
  if (!isHardOrLong(later)) return cost;
  if (isHardOrLong(earlier)) cost += COSTS.hardOrLongOnConsecutiveDays;
  if (earlier.sport === 'strength') cost += COSTS.strengthBeforeHardOrLongDay;
  return cost;
}

function getPairCost(placement, other) {
  const dayCount = (other.weekday - placement.weekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  if (dayCount === 1) return getConsecutiveDaysCost(placement, other);
  if (dayCount === DAYS_PER_WEEK - 1) return getConsecutiveDaysCost(other, placement);
  if (dayCount > 0) return 0;
  if (other.isLongDay) return COSTS.sharesLongDay;
  return other.isLong ? COSTS.sharesDayWithLongRun : COSTS.sharesDay;
}

function getCost(placement, placements) {
  const { weekday, preferredWeekday = weekday } = placement;
  const preferenceCost = COSTS.eachDayFromPreferredDay * countDaysApart(weekday, preferredWeekday);
  return placements.reduce((total, other) => total + getPairCost(placement, other), preferenceCost);
}

/** Returns those of candidates that may join placements, the least costly first. */
export function rankPlacements(candidates, placements, availabilities) {
  return sortBy(
    candidates.filter((placement) =>
      canPlace(placement, placements, availabilities[placement.weekday]),
    ),
    (placement) => getCost(placement, placements),
  );
}

/** Returns the weekdays that leave enough of remainingCount entries for the days still empty. */
function listOpenWeekdays(placements, remainingCount, { availabilities, requiredWeekday }) {
  const weekdays = WEEKDAYS.filter((weekday) => !availabilities[weekday].conflictCode);
  const emptyWeekdays = weekdays.filter((weekday) =>
    placements.every((placement) => placement.weekday !== weekday),
  );
  if (remainingCount === 1 && emptyWeekdays.includes(requiredWeekday)) return [requiredWeekday];
  return remainingCount > emptyWeekdays.length ? weekdays : emptyWeekdays;
}

/** Returns placements with one more for each later entry, or undefined when that is impossible. */
function placeRemainingEntries(entries, placements, days) {
  const entry = entries[placements.length];
  if (!entry) return placements;
  const { availabilities, longDay } = days;
  const weekdays = entry.isLongDay
    ? [longDay]
    : listOpenWeekdays(placements, entries.length - placements.length, days);
  const candidates = weekdays.map((weekday) =>
    createPlacement(entry, weekday, availabilities[weekday].equipment),
  );
  for (const placement of rankPlacements(candidates, placements, availabilities)) {
    const allPlacements = placeRemainingEntries(entries, [...placements, placement], days);
    if (allPlacements) return allPlacements;
  }
  return undefined;
}

function getPlacementOrder(placement) {
  const index = PLACEMENT_ORDER.findIndex((isMatch) => isMatch(placement));
  return index === -1 ? PLACEMENT_ORDER.length : index;
}

/**
 * Returns a placement for each of entries, or undefined when one has no weekday. No day gets a
 * second session while another is empty, and days.requiredWeekday, when given, gets one.
 */
export function placeEntries(entries, days) {
  const { equipment } = days.availabilities[days.longDay];
  const orderedEntries = sortBy(entries, (entry) =>
    getPlacementOrder(createPlacement(entry, days.longDay, equipment)),
  );
  const placements = placeRemainingEntries(orderedEntries, [], days);
  return placements && entries.map((entry) => placements[orderedEntries.indexOf(entry)]);
}
