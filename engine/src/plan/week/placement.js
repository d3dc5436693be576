// Gives each slot a weekday. Weeks repeat, so Sunday and Monday count as consecutive days.
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { countDaysApart } from '../outline/calendar.js';
import { isRideOrRun } from './slot.js';

const MAX_SESSIONS_PER_DAY = 2;

// What a slot should avoid. The weekday with the least total cost wins.
const COSTS = {
  eachDayFromPreferredDay: 20,
  sharesLongDay: 14,
  sharesDayWithLongRun: 8,
  sameSportOnConsecutiveDays: { run: 5, bike: 2, swim: 3, strength: 4 },
  demandingOnConsecutiveDays: 4,
  strengthBeforeDemandingDay: 2,
  sharesDay: 2,
  consecutiveDays: 0.1,
};

// The slots whose weekday matters most are placed first. The technique swim matches no entry, so in
// a full week it is the session that shares the long day.
const PLACEMENT_ORDER = [
  (slot) => slot.isLongDay,
  (slot) => slot.preferredWeekday !== undefined,
  (slot) => slot.sport === 'run' && slot.mayBeHard,
  isDemanding,
  (slot) => slot.sport === 'run',
  (slot) => slot.sport === 'bike',
  (slot) => slot.sport === 'swim' && slot.rank <= 1,
  (slot) => slot.sport === 'strength',
];

function isDemanding(slot) {
  return slot.mayBeHard || slot.isLong;
}

function canShareDay(slot, other) {
  if (slot.sport === other.sport || slot.substituteSport === other.substituteSport) return false;
  const hasLongSession = slot.isLong || other.isLong;
  return !(hasLongSession && isRideOrRun(slot) && isRideOrRun(other));
}

/** Tells whether a day that holds daySlots has room for slot. */
export function canJoinDay(slot, daySlots) {
  return (
    daySlots.length < MAX_SESSIONS_PER_DAY && daySlots.every((other) => canShareDay(slot, other))
  );
}

function canUseWeekday(slot, weekday, placedSlots) {
  const daySlots = placedSlots.filter((other) => other.weekday === weekday);
  const isBesideHardDay = (other) => other.mayBeHard && countDaysApart(other.weekday, weekday) < 2;
  return canJoinDay(slot, daySlots) && !(slot.mayBeHard && placedSlots.some(isBesideHardDay));
}

function getConsecutiveDaysCost(earlier, later) {
  let cost = COSTS.consecutiveDays;
  if (earlier.substituteSport === later.substituteSport) {
    cost += COSTS.sameSportOnConsecutiveDays[later.sport];
  }
  if (!isDemanding(later)) return cost;
  if (isDemanding(earlier)) cost += COSTS.demandingOnConsecutiveDays;
  if (earlier.substituteSport === 'strength') cost += COSTS.strengthBeforeDemandingDay;
  return cost;
}

function getPairCost(slot, weekday, other) {
  if (other.weekday === weekday) {
    if (other.isLongDay) return COSTS.sharesLongDay;
    return other.isLong ? COSTS.sharesDayWithLongRun : COSTS.sharesDay;
  }
  if (other.weekday === (weekday + 1) % DAYS_PER_WEEK) return getConsecutiveDaysCost(slot, other);
  if (weekday === (other.weekday + 1) % DAYS_PER_WEEK) return getConsecutiveDaysCost(other, slot);
  return 0;
}

function getWeekdayCost(slot, weekday, placedSlots) {
  const preferenceCost =
    COSTS.eachDayFromPreferredDay * countDaysApart(weekday, slot.preferredWeekday ?? weekday);
  return placedSlots.reduce(
    (total, other) => total + getPairCost(slot, weekday, other),
    preferenceCost,
  );
}

/** Returns the best of weekdays for slot beside placedSlots, or undefined when none has room. */
export function findBestWeekday(slot, weekdays, placedSlots) {
  return minBy(
    weekdays.filter((weekday) => canUseWeekday(slot, weekday, placedSlots)),
    (weekday) => getWeekdayCost(slot, weekday, placedSlots),
  );
}

/** Returns the weekdays that leave enough of remainingCount slots for the days still empty. */
function listOpenWeekdays(placedSlots, remainingCount, { weekdays, requiredWeekday }) {
  const emptyWeekdays = weekdays.filter((weekday) =>
    placedSlots.every((slot) => slot.weekday !== weekday),
  );
  if (remainingCount === 1 && emptyWeekdays.includes(requiredWeekday)) return [requiredWeekday];
  return remainingCount > emptyWeekdays.length ? weekdays : emptyWeekdays;
}

/** Places slots from placedCount on, each on its best weekday that leaves room for the rest. */
function placeRemainingSlots(slots, placedCount, days) {
  if (placedCount === slots.length) return true;
  const slot = slots[placedCount];
  const placedSlots = slots.slice(0, placedCount);
  let weekdays = slot.isLongDay
    ? [days.longDay]
    : listOpenWeekdays(placedSlots, slots.length - placedCount, days);

  slot.weekday = findBestWeekday(slot, weekdays, placedSlots);
  while (slot.weekday !== undefined && !placeRemainingSlots(slots, placedCount + 1, days)) {
    weekdays = weekdays.filter((weekday) => weekday !== slot.weekday);
    slot.weekday = findBestWeekday(slot, weekdays, placedSlots);
  }
  return slot.weekday !== undefined;
}

function getPlacementOrder(slot) {
  const index = PLACEMENT_ORDER.findIndex((isMatch) => isMatch(slot));
  return index === -1 ? PLACEMENT_ORDER.length : index;
}

/**
 * Sets the weekday of each slot to one of days.weekdays. No day gets a second session while
 * another is empty, and days.requiredWeekday, when given, gets one.
 */
export function placeSlots(slots, days) {
  placeRemainingSlots(sortBy(slots, getPlacementOrder), 0, days);
}
