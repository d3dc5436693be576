// Plans the lead-in days: those of a week before its last seven.
import max from 'lodash/max.js';

import { addDays, getWeekday, listDates } from '../../dates.js';
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { getWeekdayAvailability } from '../../schedule/dayAvailability.js';
import { listFullWeekSessions } from '../../schedule/lookup.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { getLongDayLimit, isLimitedByLongDay } from './durationLimits.js';
import { canJoinDate, shortenToDate } from './keptSessions.js';
import { getEasyPurpose } from './purposes.js';
import {
  createIntent,
  createPlacement,
  createSlot,
  createSlotFromSession,
  updateIntent,
} from './slot.js';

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
  const enduranceSlots = fullWeekSlots.filter(({ placement }) => placement.sport !== 'strength');
  const sameWeekdaySlot = enduranceSlots.findLast(({ placement }) => placement.weekday === weekday);
  const sourceSlot =
    sameWeekdaySlot ??
    (date === planStartDate && enduranceSlots.find(({ placement }) => isRideOrRun(placement)));
  if (!sourceSlot) return [];
  const { plannedSport } = sourceSlot.placement;
  const entry = { plannedSport, rank: 0, isLong: false, isLongDay: false };
  return createSlot({
    date,
    placement: createPlacement(entry, weekday, getWeekdayAvailability(schedule, weekday).equipment),
    intent: createIntent('endurance', 0),
    durationMin: Math.min(sourceSlot.durationMin, MAX_EASY_DURATION_MIN),
  });
}

function createRepeatedSlot(session, date, weekContext) {
  const { placement, intent, durationMin } = createSlotFromSession(session, weekContext);
  const slot = createSlot({
    date,
    placement: { ...placement, isLong: placement.isLong && isRideOrRun(placement) },
    intent: { ...intent, isBrick: intent.isBrick && isRideOrRun(placement) },
    durationMin: Math.min(durationMin, placement.maxDurationMin),
  });
  const keepsPurpose =
    placement.sport === placement.plannedSport && !UNREPEATED_PURPOSES.includes(intent.purpose);
  return keepsPurpose ? slot : updateIntent(slot, { purpose: getEasyPurpose(slot) });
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

/** Returns leadInSlots shortened, so that the longest ride or run of weekSlots is on the long day. */
function limitToLongDay(leadInSlots, weekSlots, weekContext) {
  const longDayMin = max(
    weekSlots.filter(({ placement }) => placement.isLongDay).map((slot) => slot.durationMin),
  );
  const limitMin = Math.max(MIN_DURATION_MIN, getLongDayLimit(longDayMin ?? Infinity, weekContext));
  return leadInSlots.map((slot) =>
    isLimitedByLongDay(slot)
      ? { ...slot, durationMin: Math.min(slot.durationMin, limitMin) }
      : slot,
  );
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
  for (const candidate of candidates) {
    if (race && candidate.placement.sport === 'strength') continue;
    const otherSlots = [...keptLeadInSlots, ...slots];
    const slot = shortenToDate(candidate, otherSlots, weekContext);
    if (canJoinDate(slot, otherSlots, weekContext)) slots.push(slot);
  }
  return limitToLongDay(slots, [...keptLeadInSlots, ...slots, ...fullWeekSlots], weekContext);
}
