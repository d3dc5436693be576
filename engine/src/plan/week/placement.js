// Ranks the weekdays that a session could have. Weeks repeat, so the last day of a week and its
// first count as consecutive.
import sumBy from 'lodash/sumBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { findPlacementConflict } from '../../schedule/placementConflict.js';
import { countDaysApart } from '../outline/calendar.js';
import { getReservedMin } from './dayMinutes.js';

// The weekday with the least total cost is tried first.
const COSTS = {
  eachLostMinute: 0.5,
  eachDayFromPreferredDay: 20,
  sharesLongDay: 14,
  sharesDayWithLongRun: 8,
  shortensHardSession: 6,
  sameSportOnConsecutiveDays: { run: 5, bike: 2, swim: 3, strength: 4 },
  hardOrLongOnConsecutiveDays: 4,
  strengthBeforeHardOrLongDay: 2,
  sharesDay: 2,
  consecutiveDays: 0.1,
};

export function isFirstOfSport({ plannedSport, rank }) {
  return rank === 0 && plannedSport !== 'strength';
}

export function isHardOrLong({ mayBeHard, isLong }) {
  return mayBeHard || isLong;
}

/** Only a sport's first session may take from the reserved minutes of another. */
function hasReservedMinutes(placement, dayPlacements, { maxMinutes }) {
  if (maxMinutes === Infinity || isFirstOfSport(placement)) return true;
  return (
    sumBy([placement, ...dayPlacements], (other) => getReservedMin(other, maxMinutes)) <= maxMinutes
  );
}

function listDayPlacements({ weekday }, placements) {
  return placements.filter((other) => other.weekday === weekday);
}

/** Tells whether placement may be hard, as may one of placements on its day or an adjacent one. */
export function isBesideHardDay({ weekday, mayBeHard }, placements) {
  return (
    mayBeHard &&
    placements.some((other) => other.mayBeHard && countDaysApart(other.weekday, weekday) < 2)
  );
}

function canPlace(placement, placements, availability) {
  const dayPlacements = listDayPlacements(placement, placements);
  return (
    !findPlacementConflict(placement, dayPlacements, availability) &&
    hasReservedMinutes(placement, dayPlacements, availability) &&
    !isBesideHardDay(placement, placements)
  );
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

/** Returns the minutes of placement.typicalMin that its day has no room for beside placements. */
export function getLostMin(placement, placements, { maxMinutes }) {
  if (maxMinutes === Infinity) return 0;
  const usedMin = sumBy(listDayPlacements(placement, placements), (other) => other.typicalMin);
  return Math.max(0, placement.typicalMin - Math.max(0, maxMinutes - usedMin));
}

function getCost(placement, placements, availability) {
  const { weekday, preferredWeekday = weekday } = placement;
  const preferenceCost = COSTS.eachDayFromPreferredDay * countDaysApart(weekday, preferredWeekday);
  const weekCost = placements.reduce(
    (total, other) => total + getPairCost(placement, other),
    preferenceCost,
  );
  const lostMin = getLostMin(placement, placements, availability);
  if (lostMin === 0) return weekCost;
  const joinsHardSession = listDayPlacements(placement, placements).some(
    (other) => other.mayBeHard,
  );
  return (
    weekCost + COSTS.eachLostMinute * lostMin + (joinsHardSession ? COSTS.shortensHardSession : 0)
  );
}

/** Returns those of candidates that may join placements, the least costly first. */
export function rankPlacements(candidates, placements, availabilities) {
  return candidates
    .filter((placement) => canPlace(placement, placements, availabilities[placement.weekday]))
    .map((placement) => ({
      placement,
      cost: getCost(placement, placements, availabilities[placement.weekday]),
    }))
    .sort((first, second) => first.cost - second.cost)
    .map(({ placement }) => placement);
}
