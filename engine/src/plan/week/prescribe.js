// Gives each slot a workout template, and so a baseline session, a load and hard minutes.
import { selectTemplate } from '../../workouts/selectTemplate.js';
import { substituteEquipment } from '../../workouts/substitution.js';
import { getOriginalTemplate } from './history.js';
import { setSession } from './slot.js';

/**
 * Returns how many sessions of slot's kind have a template already, and the templates of the
 * sessions just before and after it in its sport.
 */
function getRotation(slot, templateSport, slots, { history, keptLeadInSlots }) {
  const { substituteSport, purpose, date } = slot;
  let rotationIndex = history.sessionCounts[templateSport][purpose] ?? 0;
  let previousSession = history.sessionsBySport[substituteSport].at(-1);
  let nextSession;
  const countSlot = (other) => {
    if (other.substituteSport !== substituteSport || other === slot || !other.session) return;
    if (other.purpose === purpose) rotationIndex += 1;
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
  const rotation = getRotation(slot, sport, slots, week);
  const template = selectTemplate({
    sport,
    purpose,
    level,
    goal: week.goal.pacingGoals?.[sport] ?? week.goal.name,
    isBeginner: week.isBeginner,
    durationMin,
    rotationIndex: rotation.rotationIndex,
    excludedTemplateIds: rotation.excludedTemplateIds,
  });
  const session = createSession(slot, template.id, week);
  setSession(slot, substituteEquipment(session, week.schedule.equipment, rotation));
}

export function prescribeSlots(slots, week) {
  for (const slot of slots) {
    if (!slot.session) prescribeSlot(slot, slots, week);
  }
}

/** Applies slot's reduced duration or level. Its template stays unless it no longer fits. */
export function rebuildSlot(slot, slots, week) {
  const { session, durationMin, level } = slot;
  if (durationMin < getOriginalTemplate(session).minDurationMin) prescribeSlot(slot, slots, week);
  else setSession(slot, { ...session, durationMin, level });
}
