// A slot is a session while it is planned. Each step of planWeek fills in some of its fields, in
// place: slots never leave the planner, and copying them at every step is slow without a JIT.
import { getWeekday } from '../../dates.js';
import { getSubstitution } from '../../workouts/substitution.js';
import { getOriginalTemplate } from './history.js';
import { getLongDaySport } from './sessionMix.js';
import { getWorkout } from '../../workouts/workoutCache.js';

/** Returns the slot of the rank-th most important session of sport, counted from 0. */
export function createSlot({ sport, rank, isLong, isLongDay, weekday, preferredWeekday }, week) {
  const substitution = getSubstitution(sport, week.schedule.equipment);
  const slot = {
    // swim, bike, run or strength, before substitution.
    sport,
    substituteSport: substitution.sport,
    rank,
    isLong,
    isLongDay,
    preferredWeekday,
    // A ride or run that may hold hard minutes. No two are placed on consecutive days.
    mayBeHard: false,
    weekday,
    date: undefined,
    purpose: undefined,
    isBrick: false,
    hasStrengthBlock: false,
    level: week.level,
    minDurationMin: 0,
    maxDurationMin: substitution.maxDurationMin,
    idealDurationMin: 0,
    durationMin: 0,
    // A stored session that the planner may not change.
    isKept: false,
    session: undefined,
    load: 0,
    hardMin: 0,
  };
  // The long day's session and each sport's second session carry the hard riding and running.
  slot.mayBeHard = isRideOrRun(slot) && preferredWeekday === undefined && (isLongDay || rank === 1);
  return slot;
}

/** Returns a slot with the sport, weekday, purpose and duration of a stored session. */
export function createSlotLike(session, week) {
  const template = getOriginalTemplate(session);
  const isBrick = template.sport === 'brick';
  const sport = isBrick ? 'bike' : template.sport;
  const { date, isLong, level, durationMin } = session;
  const weekday = getWeekday(date);
  const { longDay, equipment } = week.schedule;
  const isLongDay = isLong && weekday === longDay && sport === getLongDaySport(equipment);
  const slot = createSlot({ sport, rank: 0, isLong, isLongDay, weekday }, week);
  return Object.assign(slot, { date, purpose: template.purpose, isBrick, level, durationMin });
}

export function setSession(slot, session) {
  const { load, hardMin } = getWorkout(session);
  slot.session = session;
  slot.load = load;
  slot.hardMin = hardMin;
}

export function createKeptSlot(session, week) {
  const slot = createSlotLike(session, week);
  setSession(slot, session);
  slot.substituteSport = slot.isBrick ? 'bike' : session.sport;
  slot.mayBeHard = isHardRideOrRun(slot);
  slot.isKept = true;
  return slot;
}

/** Tells whether a slot is a ride, brick or run after substitution. */
export function isRideOrRun({ substituteSport }) {
  return substituteSport === 'bike' || substituteSport === 'run';
}

export function isHardRideOrRun(slot) {
  return slot.hardMin > 0 && isRideOrRun(slot);
}

export function isSubstituted(slot) {
  return slot.substituteSport !== slot.sport;
}

/** Returns slots in date order, the slots of one day in their present order. */
export function sortByDate(slots) {
  return [...slots].sort(
    (first, second) => Number(first.date > second.date) - Number(first.date < second.date),
  );
}

/** Sums a numeric field of slots. */
export function sumSlots(slots, field) {
  return slots.reduce((total, slot) => total + slot[field], 0);
}
