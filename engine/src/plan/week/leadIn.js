// Plans the lead-in days: those of a week before its last seven.
import max from 'lodash/max.js';

import { addDays, getWeekday, listDates } from '../../dates.js';
import { getLongDayLimit, isLimitedByLongDay, MIN_DURATION_MIN } from './durationLimits.js';
import { isDateAvailable } from './keptSessions.js';
import { listFullWeekSessions } from '../../schedule/lookup.js';
import { getEasyPurpose } from './purposes.js';
import { createSlot, createSlotLike, isRideOrRun, isSubstituted } from './slot.js';

const MAX_EASY_DURATION_MIN = 30;
// These sessions are due on a schedule of their own, so a lead-in does not repeat them.
const UNREPEATED_PURPOSES = ['test', 'raceDistance', 'openWater'];

/** Returns a short easy session in the sport that the week has on the same weekday. */
function createEasySlot(date, fullWeekSlots, week) {
  const weekday = getWeekday(date);
  const enduranceSlots = fullWeekSlots.filter((slot) => slot.substituteSport !== 'strength');
  const sameWeekdaySlot = enduranceSlots.findLast((slot) => slot.weekday === weekday);
  const model = sameWeekdaySlot ?? (date === week.planStartDate && enduranceSlots[0]);
  if (!model) return [];
  const entry = { sport: model.sport, rank: 0, isLong: false, isLongDay: false, weekday };
  const durationMin = Math.min(model.durationMin, MAX_EASY_DURATION_MIN);
  return [{ ...createSlot(entry, week), date, purpose: 'endurance', level: 0, durationMin }];
}

function createRepeatedSlot(session, date, week) {
  const slot = createSlotLike(session, week);
  slot.date = date;
  slot.isLong &&= isRideOrRun(slot);
  slot.isBrick &&= isRideOrRun(slot);
  slot.durationMin = Math.min(slot.durationMin, slot.maxDurationMin);
  if (UNREPEATED_PURPOSES.includes(slot.purpose) || isSubstituted(slot)) {
    slot.purpose = getEasyPurpose(slot);
  }
  return slot;
}

function listRepeatedSlots(date, week) {
  return listFullWeekSessions(week.history.previousWeek)
    .filter((session) => getWeekday(session.date) === getWeekday(date))
    .map((session) => createRepeatedSlot(session, date, week));
}

/** False when the volume restarts, after a taper week, and in race week of a two-week taper. */
function repeatsPreviousWeek({ startingHours, history, race, goal }) {
  const startsVolume = (startingHours ?? history.startingHours) !== undefined;
  if (startsVolume || history.previousWeek.phase === 'taper') return false;
  return !(race && goal.taperWeekCount > 1);
}

/** Keeps the longest ride or run of the whole week on the long day. */
function limitToLongDay(leadInSlots, weekSlots, week) {
  const longDayMin = max(
    weekSlots.filter((slot) => slot.isLongDay).map((slot) => slot.durationMin),
  );
  const limitMin = Math.max(MIN_DURATION_MIN, getLongDayLimit(longDayMin ?? Infinity, week));
  for (const slot of leadInSlots.filter(isLimitedByLongDay)) {
    slot.durationMin = Math.min(slot.durationMin, limitMin);
  }
}

/** Returns the new slots of a week's lead-in days. */
export function createLeadInSlots(fullWeekSlots, week) {
  const dates = listDates(week.startDate, addDays(week.dates[0], -1)).filter(
    (date) => getWeekday(date) !== week.schedule.restDay,
  );
  const candidates = dates.flatMap((date) =>
    repeatsPreviousWeek(week)
      ? listRepeatedSlots(date, week)
      : createEasySlot(date, fullWeekSlots, week),
  );
  const slots = [];
  for (const slot of candidates) {
    const isExcluded = week.race && slot.substituteSport === 'strength';
    if (!isExcluded && isDateAvailable(slot, [...week.keptLeadInSlots, ...slots], week)) {
      slots.push(slot);
    }
  }
  limitToLongDay(slots, [...week.keptLeadInSlots, ...slots, ...fullWeekSlots], week);
  return slots;
}
