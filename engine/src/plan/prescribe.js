// Gives each slot a workout template, and so a baseline session, a load and hard minutes.
import { selectTemplate } from '../workouts/selectTemplate.js';
import { substituteEquipment } from '../workouts/substitution.js';
import { getRotationKey } from './history.js';
import { getWorkout } from './workoutCache.js';

/** Returns the templates of the sessions of slot's sport that come just before and after it. */
function listAdjacentTemplateIds({ substituteSport, date }, sportSlots, week) {
  const previousSlot = sportSlots.findLast((slot) => slot.date < date);
  const nextSlot = sportSlots.find((slot) => slot.date > date);
  return [
    previousSlot?.session.templateId ?? week.history.lastTemplateIds[substituteSport],
    nextSlot?.session.templateId,
  ];
}

function setSession(slot, session) {
  const { load, hardMin } = getWorkout(session);
  slot.session = session;
  slot.load = load;
  slot.hardMin = hardMin;
}

/** Brings slot's session, load and hard minutes up to date with its duration and level. */
export function rebuildSlot(slot) {
  setSession(slot, { ...slot.session, durationMin: slot.durationMin, level: slot.level });
}

function createSession(slot, templateId, week) {
  const { date, isLong, durationMin, level } = slot;
  const id = `${date}:${slot.sport}`;
  const sport = slot.isBrick ? 'brick' : slot.substituteSport;
  const session = { id, date, sport, isLong, templateId, durationMin, level };
  if (slot.sport === 'swim' && week.swimPaceSec) session.swimPaceSec = week.swimPaceSec;
  if (slot.purpose === 'raceDistance') session.raceSwimM = week.goal.legs.swimM;
  if (slot.hasStrengthBlock) session.hasStrengthBlock = true;
  return session;
}

/** Selects slot's template, one that its neighbours do not use. slots are sorted by date. */
export function prescribeSlot(slot, slots, week) {
  const { purpose, level, durationMin } = slot;
  const sport = slot.isBrick ? 'brick' : slot.sport;
  const sportSlots = week.keptLeadInSlots
    .concat(slots)
    .filter((other) => other !== slot && other.session?.sport === slot.substituteSport);
  const rotationIndex =
    (week.history.rotationCounts[getRotationKey({ sport, purpose })] ?? 0) +
    sportSlots.filter((other) => other.purpose === purpose).length;
  const excludedTemplateIds = listAdjacentTemplateIds(slot, sportSlots, week);
  const template = selectTemplate({
    sport,
    purpose,
    level,
    goal: week.goal.pacingGoals?.[sport] ?? week.goal.name,
    isBeginner: week.isBeginner,
    durationMin,
    rotationIndex,
    excludedTemplateIds,
  });
  const session = createSession(slot, template.id, week);
  const rotation = { rotationIndex, excludedTemplateIds };
  setSession(slot, substituteEquipment(session, week.schedule.equipment, rotation));
}

export function prescribeSlots(slots, week) {
  for (const slot of slots) {
    if (!slot.session) prescribeSlot(slot, slots, week);
  }
}
