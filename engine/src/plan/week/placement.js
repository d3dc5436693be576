// Ranks the weekdays that a session could have. Weeks repeat, so the last day of a week and its
// first count as consecutive.
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { findPlacementConflict } from '../../schedule/placementConflict.js';
import { countDaysApart } from '../outline/calendar.js';
import { getReservedMin } from './dayMinutes.js';

// The weekday with the least total cost is tried first.
const COSTS = {
  drylandInsteadOfSwim: 200,
  eachLostMinute: 0.5,
  eachLostLongMinute: 2,
  eachDayFromPreferredDay: 20,
  sharesLongDay: 14,
  sharesDayWithLongRun: 8,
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

function canPlace(placement, placements, availability) {
  const { weekday, mayBeHard } = placement;
  const dayPlacements = listDayPlacements(placement, placements);
  if (findPlacementConflict(placement, dayPlacements, availability)) return false;
  if (!hasReservedMinutes(placement, dayPlacements, availability)) return false;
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

/** Returns the cost of the typical minutes and the pool that placement would lose on its weekday. */
function getCalendarCost(placement, placements, { maxMinutes }) {
  const poolCost = placement.sport === 'dryland' ? COSTS.drylandInsteadOfSwim : 0;
  if (maxMinutes === Infinity) return poolCost;
  const usedMin = sumBy(listDayPlacements(placement, placements), 'typicalMin');
  const lostMin = Math.max(0, placement.typicalMin - Math.max(0, maxMinutes - usedMin));
  return poolCost + lostMin * (placement.isLong ? COSTS.eachLostLongMinute : COSTS.eachLostMinute);
}

function getCost(placement, placements, availability) {
  const { weekday, preferredWeekday = weekday } = placement;
  const preferenceCost = COSTS.eachDayFromPreferredDay * countDaysApart(weekday, preferredWeekday);
  const weekCost = placements.reduce(
    (total, other) => total + getPairCost(placement, other),
    preferenceCost,
  );
  return weekCost + getCalendarCost(placement, placements, availability);
}

/** Returns those of candidates that may join placements, the least costly first. */
export function rankPlacements(candidates, placements, availabilities) {
  return sortBy(
    candidates.filter((placement) =>
      canPlace(placement, placements, availabilities[placement.weekday]),
    ),
    (placement) => getCost(placement, placements, availabilities[placement.weekday]),
  );
}
