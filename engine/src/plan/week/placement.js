// Rates the weekdays that a session could have. Weeks repeat, so the last day of a week and its
// first count as consecutive.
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
  const reservedMin = dayPlacements.reduce(
    (totalMin, other) => totalMin + getReservedMin(other, maxMinutes),
    getReservedMin(placement, maxMinutes),
  );
  return reservedMin <= maxMinutes;
}

/** Tells whether placement may be hard, as may one of placements on its day or an adjacent one. */
export function isBesideHardDay({ weekday, mayBeHard }, placements) {
  return (
    mayBeHard &&
    placements.some((other) => other.mayBeHard && countDaysApart(other.weekday, weekday) < 2)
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

/** Returns the minutes of placement.typicalMin that its day has no room for beside dayPlacements. */
function getLostMin(placement, dayPlacements, { maxMinutes }) {
  if (maxMinutes === Infinity) return 0;
  const usedMin = dayPlacements.reduce((totalMin, other) => totalMin + other.typicalMin, 0);
  return Math.max(0, placement.typicalMin - Math.max(0, maxMinutes - usedMin));
}

function getCost(placement, placements, dayPlacements, lostMin) {
  const { weekday, preferredWeekday } = placement;
  const dayCount = preferredWeekday === undefined ? 0 : countDaysApart(weekday, preferredWeekday);
  const weekCost = placements.reduce(
    (total, other) => total + getPairCost(placement, other),
    COSTS.eachDayFromPreferredDay * dayCount,
  );
  if (lostMin === 0) return weekCost;
  const joinsHardSession = dayPlacements.some((other) => other.mayBeHard);
  return (
    weekCost + COSTS.eachLostMinute * lostMin + (joinsHardSession ? COSTS.shortensHardSession : 0)
  );
}

/**
 * Returns the option `{ placement, lostMin, cost, penalty }` of adding placement to placements, or
 * undefined when a day with availability has no room for it. listOptions sets its penalty.
 */
export function createOption(placement, placements, availability) {
  const { weekday } = placement;
  const dayPlacements = placements.filter((other) => other.weekday === weekday);
  const hasRoom =
    !findPlacementConflict(placement, dayPlacements, availability) &&
    hasReservedMinutes(placement, dayPlacements, availability) &&
    !isBesideHardDay(placement, placements);
  if (!hasRoom) return undefined;
  const lostMin = getLostMin(placement, dayPlacements, availability);
  const cost = getCost(placement, placements, dayPlacements, lostMin);
  return { placement, lostMin, cost, penalty: 0 };
}
