// Fits a replanned week around its kept sessions: those that are past or logged.
import minBy from 'lodash/minBy.js';

import { getWeekday } from '../../dates.js';
import { getMaxDuration } from './durationLimits.js';
import { canJoinDay, findBestWeekday } from './placement.js';
import { getEasyPurpose } from './purposes.js';

/** Removes, for each kept session, one slot of its kind: that on its date, or else the earliest. */
function removeRepeatedSlots(slots, keptSlots) {
  return keptSlots.reduce((remainingSlots, keptSlot) => {
    const sameKindSlots = remainingSlots.filter(
      ({ sport, isLong }) => sport === keptSlot.sport && isLong === keptSlot.isLong,
    );
    const repeatedSlot =
      sameKindSlots.find(({ date }) => date === keptSlot.date) ?? minBy(sameKindSlots, 'date');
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
 * Moves slot to a remaining date, as an easy session where it would adjoin a hard day. Returns
 * false when no date has room.
 */
function moveSlot(slot, otherSlots, week) {
  const weekdays = listRemainingWeekdays(week);
  if (findBestWeekday(slot, weekdays, otherSlots) === undefined) {
    slot.mayBeHard = false;
    slot.purpose = getEasyPurpose(slot);
  }
  slot.weekday = findBestWeekday(slot, weekdays, otherSlots);
  slot.date = week.datesByWeekday[slot.weekday];
  return slot.date !== undefined;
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
    if (moveSlot(slot, mergedSlots, week)) mergedSlots.push(slot);
  }
  for (const slot of newSlots) {
    const maxDurationMin = Math.max(slot.minDurationMin, getMaxDuration(slot, mergedSlots, week));
    slot.durationMin = Math.min(slot.durationMin, maxDurationMin);
  }
  return mergedSlots;
}
