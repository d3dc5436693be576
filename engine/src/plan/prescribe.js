// Gives each slot a workout template, and so a baseline session, a load and hard minutes.
import { buildWorkout } from '../workouts/buildWorkout.js';
import { getPacingGoal } from '../workouts/goals.js';
import { selectTemplate } from '../workouts/selectTemplate.js';
import { substituteEquipment } from '../workouts/substitution.js';
import { getRotationKey } from './history.js';

/** Returns the templates of the sessions of slot's sport that come just before and after it. */
function listAdjacentTemplateIds(slot, slots, week) {
  let previous;
  let next;
  for (const { session } of slots) {
    if (session?.sport !== slot.substituteSport) continue;
    if (session.date < slot.date && !(previous?.date > session.date)) previous = session;
    if (session.date > slot.date && !(next?.date < session.date)) next = session;
  }
  const previousTemplateId =
    previous?.templateId ?? week.history.lastTemplateIds[slot.substituteSport];
  return [previousTemplateId, next?.templateId].filter(Boolean);
}

/** Brings slot's session, load and hard minutes up to date with its duration and level. */
export function rebuildSlot(slot) {
  slot.session.durationMin = slot.durationMin;
  slot.session.level = slot.level;
  const workout = buildWorkout(slot.session);
  slot.session.sport = workout.sport;
  slot.load = workout.load;
  slot.hardMin = workout.hardMin;
}

function createSession(slot, templateId, week) {
  const { date, sport, isLong, durationMin, level } = slot;
  const session = { id: `${date}:${sport}`, date, sport, isLong, templateId, durationMin, level };
  if (sport === 'swim' && week.swimPaceSec) session.swimPaceSec = week.swimPaceSec;
  if (slot.purpose === 'raceDistance') session.raceSwimM = week.goal.legs.swimM;
  if (slot.hasStrengthBlock) session.hasStrengthBlock = true;
  return session;
}

/** Selects slot's template, one that its neighbours among slots do not use, and builds it. */
export function prescribeSlot(slot, slots, week) {
  const { purpose, level, durationMin } = slot;
  const sport = slot.isBrick ? 'brick' : slot.sport;
  const rotationIndex = week.history.rotationCounts[getRotationKey({ sport, purpose })] ?? 0;
  const excludedTemplateIds = listAdjacentTemplateIds(slot, slots, week);
  const template = selectTemplate({
    sport,
    purpose,
    level,
    goal: week.goal.legs ? getPacingGoal(week.goal.legs, sport) : week.goal.name,
    isBeginner: week.isBeginner,
    durationMin,
    rotationIndex,
    excludedTemplateIds,
  });
  const session = createSession(slot, template.id, week);
  const { equipment } = week.schedule;
  slot.session = substituteEquipment(session, equipment, { rotationIndex, excludedTemplateIds });
  rebuildSlot(slot);
}

export function prescribeSlots(slots, week) {
  for (const slot of slots) {
    if (!slot.session) prescribeSlot(slot, slots, week);
  }
}
