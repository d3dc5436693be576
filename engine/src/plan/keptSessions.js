// Fits a replanned week around its kept sessions: those that are past or logged.
import minBy from 'lodash/minBy.js';

import { getWeekday } from '../dates.js';
import { getMaxDuration } from './durationLimits.js';
import { canJoinDay, findBestWeekday } from './placement.js';

/** Removes, for each kept session, the slot that would repeat it. */
function removeRepeatedSlots(slots, keptSlots) {
  return keptSlots.reduce((remainingSlots, keptSlot) => {
    const repeatedSlot = minBy(
      remainingSlots.filter(
        ({ sport, isLong }) => sport === keptSlot.sport && isLong === keptSlot.isLong,
      ),
      ({ date }) => (date === keptSlot.date ? '' : date),
    );
    return remainingSlots.filter((slot) => slot !== repeatedSlot);
  }, slots);
}

/** Tells whether slot's date may still be planned, and has room beside otherSlots. */
export function isDateAvailable(slot, otherSlots, week) {
  const daySlots = otherSlots.filter((other) => other.date === slot.date);
  return slot.date >= week.fromDate && canJoinDay(slot, daySlots);
}

function listRemainingWeekdays({ dates, fromDate, schedule, race }) {
  return (race ? dates.slice(0, -1) : dates)
    .filter((date) => date >= fromDate)
    .map(getWeekday)
    .filter((weekday) => weekday !== schedule.restDay);
}

/**
 * Returns the kept slots of a week's last seven days, and the new slots that fit around them. A
 * slot whose date has passed moves to a later one, while the week has fewer sessions than before.
 */
export function mergeWithKeptSlots(slots, week) {
  const { keptSlots } = week;
  if (keptSlots.length === 0 && week.fromDate <= week.dates[0]) return slots;

  const newSlots = removeRepeatedSlots(slots, keptSlots);
  const mergedSlots = [...keptSlots];
  for (const slot of newSlots) {
    if (isDateAvailable(slot, mergedSlots, week)) mergedSlots.push(slot);
  }
  for (const slot of newSlots) {
    if (mergedSlots.includes(slot) || mergedSlots.length >= week.previousSessionCount) continue;
    slot.weekday = findBestWeekday(slot, listRemainingWeekdays(week), mergedSlots);
    slot.date = week.datesByWeekday[slot.weekday];
    if (slot.date) mergedSlots.push(slot);
  }
  for (const slot of newSlots) {
    const maxDurationMin = Math.max(slot.minDurationMin, getMaxDuration(slot, mergedSlots, week));
    slot.durationMin = Math.min(slot.durationMin, maxDurationMin);
  }
  return mergedSlots;
}
