// A slot is a session while it is planned. It is immutable, and joins the results of the steps:
// - placement, from layOutWeek: `{ plannedSport, sport, rank, isLong, isLongDay, weekday, … }`;
// - intent, from chooseIntents: `{ purpose, level, isBrick, hasStrengthBlock, continuousSwimM }`;
// - durationMin and bounds, from allocateDurations: `{ minDurationMin, preferredDurationMin,
//   idealDurationMin, maxDurationMin }`. A slot goes below preferredDurationMin only when no other
//   can;
// - session and workout, from prescribeSlots.
// A slot with isKept holds a stored session that no step may change.
import { getWeekday } from '../../dates.js';
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { getWeekdayAvailability } from '../../schedule/dayAvailability.js';
import { getPlannedSport } from '../../schedule/lookup.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { getTemplate } from '../../workouts/catalog.js';
import { getSubstitution } from '../../workouts/substitution.js';
import { getWorkout } from '../../workouts/workoutCache.js';

/** Returns the template that a baseline session had before equipment substitution. */
export function getOriginalTemplate(session) {
  return getTemplate(session.replacedTemplateId ?? session.templateId, session.sport);
}

/** Returns the placement of an entry of the session mix on weekday, which has equipment. */
export function createPlacement(entry, weekday, equipment) {
  const { plannedSport, rank, isLong, isLongDay, preferredWeekday } = entry;
  const substitution = getSubstitution(plannedSport, equipment);
  return {
    plannedSport,
    sport: substitution.sport,
    rank,
    isLong,
    isLongDay,
    preferredWeekday,
    // The long day's session and each sport's second session carry the hard riding and running.
    mayBeHard:
      isRideOrRun(substitution) && preferredWeekday === undefined && (isLongDay || rank === 1),
    weekday,
    equipment,
    // The least that the session needs of its day, and what it takes where there is time.
    durationMin: entry.minDurationMin ?? MIN_DURATION_MIN,
    typicalMin: entry.typicalMin ?? MIN_DURATION_MIN,
    maxDurationMin: substitution.maxDurationMin,
  };
}

export function createIntent(purpose, level, isBrick = false) {
  return { purpose, level, isBrick, hasStrengthBlock: false, continuousSwimM: undefined };
}

export function createSlot({ date, placement, intent, bounds, durationMin }) {
  return {
    date,
    placement,
    intent,
    bounds,
    durationMin,
    isKept: false,
    session: undefined,
    workout: undefined,
  };
}

/** Returns a slot with the sport, date, purpose and durationMin of a stored session. */
export function createSlotFromSession(session, { schedule, longDaySport }) {
  const { date, isLong, level, durationMin } = session;
  const template = getOriginalTemplate(session);
  const plannedSport = getPlannedSport(session.id);
  const weekday = getWeekday(date);
  const isLongDay = isLong && weekday === schedule.longDay && plannedSport === longDaySport;
  const entry = {
    plannedSport,
    rank: 0,
    isLong,
    isLongDay,
    minDurationMin: durationMin,
    typicalMin: durationMin,
  };
  return createSlot({
    date,
    placement: createPlacement(entry, weekday, getWeekdayAvailability(schedule, weekday).equipment),
    intent: createIntent(template.purpose, level, template.sport === 'brick'),
    durationMin,
  });
}

export function createKeptSlot(session, weekContext) {
  const slot = createSlotFromSession(session, weekContext);
  const workout = getWorkout(session);
  const sport = slot.intent.isBrick ? 'bike' : session.sport;
  const mayBeHard = workout.hardMin > 0 && isRideOrRun({ sport });
  const placement = { ...slot.placement, sport, mayBeHard };
  return { ...slot, placement, isKept: true, session, workout };
}

// Each slot passes through these two, so they name its fields: a spread takes several times as long.

/** Returns slot with durationMin, and without a session. */
export function setDuration({ date, placement, intent, bounds }, durationMin) {
  return createSlot({ date, placement, intent, bounds, durationMin });
}

/** Returns slot with session and its workout. */
export function setSession({ date, placement, intent, bounds, durationMin, isKept }, session) {
  const workout = getWorkout(session);
  return { date, placement, intent, bounds, durationMin, isKept, session, workout };
}

export function updateIntent(slot, changes) {
  return { ...slot, intent: { ...slot.intent, ...changes } };
}

export function updateBounds(slot, changes) {
  return { ...slot, bounds: { ...slot.bounds, ...changes } };
}

/** Returns a copy of slots with newSlot at the index of slot. */
export function replaceSlot(slots, slot, newSlot) {
  const newSlots = slots.slice();
  newSlots[slots.indexOf(slot)] = newSlot;
  return newSlots;
}

export function sumDurationMin(slots) {
  return slots.reduce((totalMin, slot) => totalMin + slot.durationMin, 0);
}

export function sumLoad(slots) {
  return slots.reduce((totalLoad, slot) => totalLoad + slot.workout.load, 0);
}

export function sumHardMin(slots) {
  return slots.reduce((totalMin, slot) => totalMin + slot.workout.hardMin, 0);
}
