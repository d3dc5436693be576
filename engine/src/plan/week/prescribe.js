// Selects each slot's workout template, which gives its session and workout.
import { selectTemplate } from '../../workouts/selectTemplate.js';
import { substituteEquipment } from '../../workouts/substitution.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { getOriginalTemplate } from './slot.js';

/**
 * Returns `{ rotationIndex, excludedTemplateIds }`: the count of prescribed sessions with slot's
 * sport and purpose, and the templates of the previous and the next session of that sport.
 */
function getRotation(slot, templateSport, slots, { summary, keptLeadInSlots }) {
  const { placement, intent, date } = slot;
  let rotationIndex = summary.sessionCounts[templateSport][intent.purpose] ?? 0;
  let previousSession = summary.recentSessions[placement.sport].at(-1);
  let nextSession;
  const countSlot = (other) => {
    if (other.placement.sport !== placement.sport) return;
    if (other.placement === placement || !other.session) return;
    if (other.intent.purpose === intent.purpose) rotationIndex += 1;
    if (other.date < date) previousSession = other.session;
    else nextSession ??= other.session;
  };
  keptLeadInSlots.forEach(countSlot);
  slots.forEach(countSlot);
  return {
    rotationIndex,
    excludedTemplateIds: [previousSession?.templateId, nextSession?.templateId],
  };
}

function createSession({ date, placement, intent, durationMin }, templateId, weekContext) {
  const { plannedSport, isLong } = placement;
  const { swimPaceSec, goal } = weekContext;
  const id = `${date}:${plannedSport}`;
  const sport = intent.isBrick ? 'brick' : placement.sport;
  const session = { id, date, sport, isLong, templateId, durationMin, level: intent.level };
  if (plannedSport === 'swim' && swimPaceSec) session.swimPaceSec = swimPaceSec;
  if (intent.purpose === 'raceDistance') session.raceSwimM = goal.legs.swimM;
  if (intent.hasStrengthBlock) session.hasStrengthBlock = true;
  return session;
}

function setSession(slot, session) {
  return { ...slot, session, workout: getWorkout(session) };
}

/** Returns slot with a session whose template its neighbours in slots, sorted by date, do not use. */
export function prescribeSlot(slot, slots, weekContext) {
  const { purpose, level, isBrick } = slot.intent;
  const { goal, isBeginner, schedule } = weekContext;
  const sport = isBrick ? 'brick' : slot.placement.plannedSport;
  const rotation = getRotation(slot, sport, slots, weekContext);
  const template = selectTemplate({
    sport,
    purpose,
    level,
    goal: goal.pacingGoals?.[sport] ?? goal.name,
    isBeginner,
    durationMin: slot.durationMin,
    rotationIndex: rotation.rotationIndex,
    excludedTemplateIds: rotation.excludedTemplateIds,
  });
  const session = createSession(slot, template.id, weekContext);
  return setSession(slot, substituteEquipment(session, schedule.equipment, rotation));
}

/** Returns slots, each with a session. */
export function prescribeSlots(slots, weekContext) {
  const prescribedSlots = slots.slice();
  slots.forEach((slot, index) => {
    if (!slot.session) prescribedSlots[index] = prescribeSlot(slot, prescribedSlots, weekContext);
  });
  return prescribedSlots;
}

/** Returns slot with its durationMin and level in its session. The template stays while it fits. */
export function rebuildSlot(slot, slots, weekContext) {
  const { session, durationMin, intent } = slot;
  return durationMin < getOriginalTemplate(session).minDurationMin
    ? prescribeSlot(slot, slots, weekContext)
    : setSession(slot, { ...session, durationMin, level: intent.level });
}
