// Fits a replanned week around its kept sessions: those that are past or logged.
import filter from 'lodash/filter.js';
import minBy from 'lodash/minBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';

import { getWeekday } from '../../dates.js';
import { floorToStep, MIN_DURATION_MIN } from '../../rules/durations.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { findPlacementConflict, getRemainingMinutes } from '../../schedule/placementConflict.js';
import { getMaxBesideLongDay, getMaxDuration } from './durationLimits.js';
import { createOption } from './placement.js';
import { getEasyPurpose } from './purposes.js';
import { sumLoad } from './slot.js';

/** Returns slots without one for each of keptSlots that has the same sport and isLong. */
function removeRepeatedSlots(slots, keptSlots) {
  const pairs = keptSlots.flatMap((keptSlot) => {
    const { plannedSport, isLong } = keptSlot;
    return filter(slots, { plannedSport, isLong }).map((slot) => [keptSlot, slot]);
  });
  // The most similar pairs come first, so that no hard session or test is lost or repeated.
  const sortedPairs = sortBy(pairs, [
    ([keptSlot, slot]) => keptSlot.purpose !== slot.purpose,
    ([keptSlot, slot]) => keptSlot.date !== slot.date,
    ([keptSlot, slot]) => Math.abs(keptSlot.durationMin - slot.durationMin),
  ]);
  const pairedSlots = [];
  for (const pair of sortedPairs) {
    if (!pair.some((slot) => pairedSlots.includes(slot))) pairedSlots.push(...pair);
  }
  return slots.filter((slot) => !pairedSlots.includes(slot));
}

/** Returns the availability of a date of the planned week. Dates before fromDate are `past`. */
function getPlannedDayAvailability(date, { outline, schedule, fromDate }) {
  const plan = { weeks: [outline], schedulePeriods: [schedule] };
  return getDayAvailability(plan, date, { today: fromDate });
}

function listDaySessions(date, slots) {
  return slots.filter((slot) => slot.date === date);
}

/** Tells whether slot may join the otherSlots of its date. */
export function canJoinDate(slot, otherSlots, weekContext) {
  const availability = getPlannedDayAvailability(slot.date, weekContext);
  return !findPlacementConflict(slot, listDaySessions(slot.date, otherSlots), availability);
}

/** Shortens slot to the minutes that otherSlots leave on its date, or to the minimum. */
export function shortenToDate(slot, otherSlots, weekContext) {
  const availability = getPlannedDayAvailability(slot.date, weekContext);
  const remainingMin = getRemainingMinutes(listDaySessions(slot.date, otherSlots), availability);
  const limitMin = Math.max(MIN_DURATION_MIN, floorToStep(remainingMin));
  slot.durationMin = Math.min(slot.durationMin, limitMin);
}

/** Moves slot to the best date that has room beside otherSlots. Returns false when none has. */
function moveSlot(slot, otherSlots, weekContext) {
  const options = weekContext.dates.flatMap((date) => {
    const placement = { ...slot, durationMin: slot.minDurationMin, weekday: getWeekday(date) };
    return createOption(placement, otherSlots, getPlannedDayAvailability(date, weekContext)) ?? [];
  });
  if (options.length === 0) return false;
  slot.weekday = minBy(options, 'cost').placement.weekday;
  slot.date = weekContext.dates[weekContext.dayIndexesByWeekday[slot.weekday]];
  shortenToDate(slot, otherSlots, weekContext);
  return true;
}

function moveAsEasySlot(slot, otherSlots, weekContext) {
  slot.mayBeHard = false;
  slot.purpose = getEasyPurpose(slot);
  return moveSlot(slot, otherSlots, weekContext);
}

function limitDurations(slots, weekContext) {
  const maxBesideLongDayMin = getMaxBesideLongDay(slots, weekContext);
  for (const slot of slots) {
    if (slot.isKept) continue;
    const limitMin = Math.max(slot.minDurationMin, getMaxDuration(slot, maxBesideLongDayMin));
    slot.durationMin = Math.min(slot.durationMin, limitMin);
  }
}

/**
 * Returns placedSlots and those of slots that fit around them. A slot whose date has no room moves,
 * while the week has fewer than previousSessionCount sessions. It becomes easy where it would adjoin
 * a hard day.
 */
function addSlots(placedSlots, slots, weekContext) {
  const mergedSlots = [...placedSlots];
  for (const slot of slots) {
    if (canJoinDate(slot, mergedSlots, weekContext)) mergedSlots.push(slot);
  }
  for (const slot of slots) {
    const isFull = mergedSlots.length >= weekContext.previousSessionCount;
    if (isFull || mergedSlots.includes(slot)) continue;
    const isMoved =
      moveSlot(slot, mergedSlots, weekContext) || moveAsEasySlot(slot, mergedSlots, weekContext);
    if (isMoved) mergedSlots.push(slot);
  }
  return mergedSlots;
}

/** In race week, and in the week of a restart, past sessions can be of a much greater volume. */
function isIndependentOfPastDays({ outline, dates }) {
  return Boolean(outline.race) || outline.restartDate > dates[0];
}

/** Returns weekContext in which past days cannot use up the remaining days' share of maxLoad. */
export function reserveRemainingLoad(weekContext) {
  if (!isIndependentOfPastDays(weekContext)) return weekContext;
  const { keptSlots, fromDate, dates, target } = weekContext;
  const pastLoad = sumLoad(keptSlots.filter(({ date }) => date < fromDate));
  const pastShare = dates.filter((date) => date < fromDate).length / dates.length;
  const excessLoad = pastShare > 0 ? Math.max(0, pastLoad - pastShare * target.maxLoad) : 0;
  return { ...weekContext, target: { ...target, maxLoad: target.maxLoad + excessLoad } };
}

/** Returns those of slots that the week still needs beside its kept slots. */
function listNeededSlots(slots, weekContext) {
  const { keptSlots, fromDate } = weekContext;
  if (!isIndependentOfPastDays(weekContext)) return removeRepeatedSlots(slots, keptSlots);
  return removeRepeatedSlots(
    slots.filter(({ date }) => date >= fromDate),
    keptSlots.filter(({ date, isLong }) => date >= fromDate || isLong),
  );
}

/** Returns the kept slots of a week's last seven days and those of slots that fit, long ones first. */
export function mergeWithKeptSlots(slots, weekContext) {
  const { keptSlots, fromDate, dates } = weekContext;
  if (keptSlots.length === 0 && fromDate <= dates[0]) return slots;

  const mergedSlots = partition(listNeededSlots(slots, weekContext), 'isLong').reduce(
    (placedSlots, group) => addSlots(placedSlots, group, weekContext),
    keptSlots,
  );
  limitDurations(mergedSlots, weekContext);
  return mergedSlots;
}
