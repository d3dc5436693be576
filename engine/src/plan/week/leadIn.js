// Plans the lead-in days: those of a week before its last seven.
import max from 'lodash/max.js';

import { addDays, getWeekday, listDates } from '../../dates.js';
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { getWeekdayAvailability } from '../../schedule/dayAvailability.js';
import { listFullWeekSessions } from '../../schedule/lookup.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { getLongDayLimit } from './durationLimits.js';
import { canJoinDate, shortenToDate } from './keptSessions.js';
import { getEasyPurpose } from './purposes.js';
import { createPlacement, createSlot, createSlotFromSession } from './slot.js';

const MAX_EASY_DURATION_MIN = 30;
// These follow a schedule of their own, or the athlete's ability, so a lead-in does not copy them.
const UNREPEATED_PURPOSES = [
  'test',
  'raceDistance',
  'openWater',
  'continuous',
  'learnToSwim',
  'runWalk',
];

/** Returns a short easy slot in the sport that fullWeekSlots have on the weekday of date. */
function createShortSlot(date, fullWeekSlots, { planStartDate, schedule }) {
  const weekday = getWeekday(date);
  const enduranceSlots = fullWeekSlots.filter(({ sport }) => sport !== 'strength');
  const sourceSlot =
    enduranceSlots.findLast((other) => other.weekday === weekday) ??
    (date === planStartDate && enduranceSlots.find(isRideOrRun));
  if (!sourceSlot) return [];
  const entry = { plannedSport: sourceSlot.plannedSport, rank: 0, isLong: false, isLongDay: false };
  const { equipment } = getWeekdayAvailability(schedule, weekday);
  const slot = createSlot(createPlacement(entry, weekday, equipment), date);
  slot.purpose = 'endurance';
  slot.durationMin = Math.min(sourceSlot.durationMin, MAX_EASY_DURATION_MIN);
  return slot;
}

function createRepeatedSlot(session, date, weekContext) {
  const slot = createSlotFromSession(session, weekContext);
  slot.date = date;
  slot.isLong &&= isRideOrRun(slot);
  slot.isBrick &&= isRideOrRun(slot);
  slot.durationMin = Math.min(slot.durationMin, slot.maxDurationMin);
  if (slot.sport !== slot.plannedSport || UNREPEATED_PURPOSES.includes(slot.purpose)) {
    slot.purpose = getEasyPurpose(slot);
  }
  return slot;
}

function listRepeatedSlots(date, weekContext) {
  return listFullWeekSessions(weekContext.summary.previousWeek)
    .filter((session) => getWeekday(session.date) === getWeekday(date))
    .map((session) => createRepeatedSlot(session, date, weekContext));
}

/** False when the volume restarts, after a taper week, and in race week of a two-week taper. */
function repeatsPreviousWeek({ startingHours, summary, race, goal }) {
  const startsVolume = (startingHours ?? summary.startingHours) !== undefined;
  if (startsVolume || summary.previousWeek.phase === 'taper') return false;
  return !(race && goal.taperWeekCount > 1);
}

/** Shortens leadInSlots, so that the longest ride or run of weekSlots is on the long day. */
function limitToLongDay(leadInSlots, weekSlots, weekContext) {
  const longDayMin = max(
    weekSlots.filter((slot) => slot.isLongDay).map((slot) => slot.durationMin),
  );
  const limitMin = Math.max(MIN_DURATION_MIN, getLongDayLimit(longDayMin ?? Infinity, weekContext));
  for (const slot of leadInSlots) {
    if (slot.isLimitedByLongDay) slot.durationMin = Math.min(slot.durationMin, limitMin);
  }
}

/** Returns the new slots of a week's lead-in days. */
export function createLeadInSlots(fullWeekSlots, weekContext) {
  const { startDate, dates, race, keptLeadInSlots } = weekContext;
  const candidates = listDates(startDate, addDays(dates[0], -1)).flatMap((date) =>
    repeatsPreviousWeek(weekContext)
      ? listRepeatedSlots(date, weekContext)
      : createShortSlot(date, fullWeekSlots, weekContext),
  );
  const slots = [];
  for (const slot of candidates) {
    if (race && slot.sport === 'strength') continue;
    const otherSlots = [...keptLeadInSlots, ...slots];
    shortenToDate(slot, otherSlots, weekContext);
    if (canJoinDate(slot, otherSlots, weekContext)) slots.push(slot);
  }
  limitToLongDay(slots, [...keptLeadInSlots, ...slots, ...fullWeekSlots], weekContext);
  return slots;
}
