// A slot is a session while it is planned. Each attempt to plan a week creates its own slots, and the
// steps of planWeek change them in place. A slot with isKept holds a session that no step may change.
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

/**
 * Returns the placement of an entry of the session mix on weekday, which has equipment. A placement
 * is a slot with no date, which every week with the same layout copies.
 */
export function createPlacement(entry, weekday, equipment) {
  const { plannedSport, rank, isLong, isLongDay, preferredWeekday } = entry;
  const { minDurationMin = MIN_DURATION_MIN, typicalMin = MIN_DURATION_MIN } = entry;
  const substitution = getSubstitution(plannedSport, equipment);
  return {
    plannedSport,
    sport: substitution.sport,
    rank,
    isLong,
    isLongDay,
    isLimitedByLongDay: !isLongDay && isRideOrRun(substitution),
    preferredWeekday,
    // The long day's session and each sport's second session carry the hard riding and running.
    mayBeHard:
      preferredWeekday === undefined && (isLongDay || rank === 1) && isRideOrRun(substitution),
    weekday,
    equipment,
    // What the session takes of its day where there is time.
    typicalMin,
    // From setWeights.
    weight: null,
    remainingWeight: null,
    date: null,
    isKept: false,

    // The intent, from chooseIntents, addStrengthBlock and addContinuousSwim.
    purpose: null,
    level: 0,
    isBrick: false,
    hasStrengthBlock: false,
    continuousSwimM: 0,

    // From allocateDurations. A slot goes below preferredDurationMin only when no other can.
    durationMin: minDurationMin,
    minDurationMin,
    preferredDurationMin: 0,
    idealDurationMin: 0,
    maxDurationMin: substitution.maxDurationMin,

    // From setSportSlots: the week's slots of the same sport, this one included.
    sportSlots: null,

    // From setSession.
    session: null,
    load: 0,
    hardMin: 0,
  };
}

export function createSlot(placement, date) {
  return { ...placement, date };
}

/** Gives slot session, and the load and hardMin of its workout. */
export function setSession(slot, session) {
  const { load, hardMin } = getWorkout(session);
  slot.session = session;
  slot.load = load;
  slot.hardMin = hardMin;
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
  const { equipment } = getWeekdayAvailability(schedule, weekday);
  const slot = createSlot(createPlacement(entry, weekday, equipment), date);
  slot.purpose = template.purpose;
  slot.level = level;
  slot.isBrick = template.sport === 'brick';
  return slot;
}

/** The sport of a kept slot is that of its session, whatever the equipment is now. */
export function createKeptSlot(session, weekContext) {
  const slot = createSlotFromSession(session, weekContext);
  setSession(slot, session);
  slot.isKept = true;
  slot.sport = slot.isBrick ? 'bike' : session.sport;
  slot.isLimitedByLongDay = !slot.isLongDay && isRideOrRun(slot);
  slot.mayBeHard = slot.hardMin > 0 && isRideOrRun(slot);
  return slot;
}

export function sumDurationMin(slots) {
  return slots.reduce((totalMin, slot) => totalMin + slot.durationMin, 0);
}

export function sumLoad(slots) {
  return slots.reduce((totalLoad, slot) => totalLoad + slot.load, 0);
}

export function sumHardMin(slots) {
  return slots.reduce((totalMin, slot) => totalMin + slot.hardMin, 0);
}
