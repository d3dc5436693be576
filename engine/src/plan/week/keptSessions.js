// Fits a replanned week around its kept sessions: those that are past or logged.
import minBy from 'lodash/minBy.js';

import { getWeekday } from '../../dates.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { findPlacementConflict } from '../../schedule/placementConflict.js';
import { getMaxDuration } from './durationLimits.js';
import { rankPlacements } from './placement.js';
import { getEasyPurpose } from './purposes.js';
import { updateIntent } from './slot.js';

/** Removes, for each kept slot, one slot of its kind: that on its date, or else the earliest. */
function removeRepeatedSlots(slots, keptSlots) {
  return keptSlots.reduce((remainingSlots, keptSlot) => {
    const { plannedSport, isLong } = keptSlot.placement;
    const sameKindSlots = remainingSlots.filter(
      ({ placement }) => placement.plannedSport === plannedSport && placement.isLong === isLong,
    );
    const repeatedSlot =
      sameKindSlots.find(({ date }) => date === keptSlot.date) ?? minBy(sameKindSlots, 'date');
    return remainingSlots.filter((slot) => slot !== repeatedSlot);
  }, slots);
}

/** Returns the availability of a date of the planned week. Dates before fromDate are `past`. */
export function getPlannedDayAvailability(date, { outline, schedule, fromDate }) {
  const plan = { weeks: [outline], schedulePeriods: [schedule] };
  return getDayAvailability(plan, date, { today: fromDate });
}

/** Tells whether slot may join the otherSlots of its date. */
export function canJoinDate(slot, otherSlots, weekContext) {
  const [session, ...daySessions] = [slot, ...otherSlots]
    .filter(({ date }) => date === slot.date)
    .map(({ placement, durationMin }) => ({ ...placement, durationMin }));
  const availability = getPlannedDayAvailability(slot.date, weekContext);
  return !findPlacementConflict(session, daySessions, availability);
}

/** Returns slot on the best date that has room beside otherSlots, or undefined. */
function moveSlot(slot, otherSlots, weekContext) {
  const { dates, datesByWeekday } = weekContext;
  const [placement] = rankPlacements(
    dates.map((date) => ({ ...slot.placement, weekday: getWeekday(date) })),
    otherSlots.map((other) => other.placement),
    datesByWeekday.map((date) => getPlannedDayAvailability(date, weekContext)),
  );
  return placement && { ...slot, placement, date: datesByWeekday[placement.weekday] };
}

function createEasySlot(slot) {
  const placement = { ...slot.placement, mayBeHard: false };
  return updateIntent({ ...slot, placement }, { purpose: getEasyPurpose(slot) });
}

function limitDuration(slot, slots, weekContext) {
  if (slot.isKept) return slot;
  const limitMin = Math.max(slot.bounds.minDurationMin, getMaxDuration(slot, slots, weekContext));
  return { ...slot, durationMin: Math.min(slot.durationMin, limitMin) };
}

/**
 * Returns the kept slots of a week's last seven days, and those of slots that fit around them. A
 * slot whose date has no room moves, while the week has fewer than previousSessionCount sessions.
 * It becomes easy where it would adjoin a hard day.
 */
export function mergeWithKeptSlots(slots, weekContext) {
  const { keptSlots, fromDate, dates, previousSessionCount } = weekContext;
  if (keptSlots.length === 0 && fromDate <= dates[0]) return slots;

  const newSlots = removeRepeatedSlots(slots, keptSlots);
  const mergedSlots = [...keptSlots];
  for (const slot of newSlots) {
    if (canJoinDate(slot, mergedSlots, weekContext)) mergedSlots.push(slot);
  }
  for (const slot of newSlots) {
    if (mergedSlots.includes(slot) || mergedSlots.length >= previousSessionCount) continue;
    const movedSlot =
      moveSlot(slot, mergedSlots, weekContext) ??
      moveSlot(createEasySlot(slot), mergedSlots, weekContext);
    if (movedSlot) mergedSlots.push(movedSlot);
  }
  return mergedSlots.map((slot) => limitDuration(slot, mergedSlots, weekContext));
}
