// Selects each slot's workout template, which gives its session and workout.
import {
  listBestTemplates,
  MAX_BEGINNER_LEVEL,
  rotateTemplates,
} from '../../workouts/selectTemplate.js';
import { substituteEquipment } from '../../workouts/substitution.js';
import {
  avoidLastKeyTemplate,
  findPreviousKeySession,
  getFirstKeyLevel,
  getNextKeyLevel,
} from './keySessions.js';
import { findLadderTemplateId, limitSwimSteps } from './ladderTemplates.js';
import { KEY_PURPOSES } from './planSummary.js';
import { getOriginalTemplate, setSession } from './slot.js';

const KEY_SESSIONS_PER_BLOCK = 3;

/**
 * Returns `{ rotationIndex, excludedTemplateIds }`: the count of prescribed sessions with slot's
 * sport and purpose, and the templates of the previous and the next session of that sport.
 */
function getRotation(slot, summary) {
  const { sport, purpose, date } = slot;
  let rotationIndex =
    summary.sessionCounts[slot.isBrick ? 'brick' : slot.plannedSport][purpose] ?? 0;
  let previousSession;
  let nextSession;
  slot.sportSlots.forEach((other) => {
    if (!other.session || other === slot) return;
    if (other.purpose === purpose) rotationIndex += 1;
    if (other.date < date) previousSession = other.session;
    else nextSession ??= other.session;
  });
  previousSession ??= summary.sessions[sport].at(-1);
  const excludedTemplateIds = [previousSession?.templateId, nextSession?.templateId];
  return { rotationIndex, excludedTemplateIds };
}

function createSession(slot, templateId, weekContext) {
  const { date, plannedSport, isLong, durationMin, level } = slot;
  const { swimPaceSec } = weekContext;
  const id = `${date}:${plannedSport}`;
  const sport = slot.isBrick ? 'brick' : slot.sport;
  const session = { id, date, sport, isLong, templateId, durationMin, level };
  if (plannedSport === 'swim' && swimPaceSec) session.swimPaceSec = swimPaceSec;
  if (slot.purpose === 'raceDistance') session.raceSwimM = weekContext.goal.legs.swimM;
  if (slot.continuousSwimM) session.continuousSwimM = slot.continuousSwimM;
  if (slot.hasStrengthBlock) session.hasStrengthBlock = true;
  return session;
}

function selectTemplateId(slot, rotation, { goal, abilities }) {
  const sport = slot.isBrick ? 'brick' : slot.plannedSport;
  // A beginner's runs and bricks come from findLadderTemplateId.
  const isBeginner = (sport === 'swim' || sport === 'bike') && abilities[slot.sport]?.isBeginner;
  const level = isBeginner && !slot.isLong ? Math.min(slot.level, MAX_BEGINNER_LEVEL) : slot.level;
  const pacingGoal = goal.pacingGoals?.[sport] ?? goal.name;
  const { purpose, durationMin } = slot;
  const templates = listBestTemplates(sport, purpose, pacingGoal, durationMin, level, isBeginner);
  return rotateTemplates(templates, rotation).id;
}

function createKeySession(slot, weekContext) {
  const previousSession = findPreviousKeySession(slot, weekContext);
  if (previousSession && slot.durationMin >= getOriginalTemplate(previousSession).minDurationMin) {
    const session = createSession(slot, previousSession.templateId, weekContext);
    session.level = getNextKeyLevel(session, previousSession);
    return session;
  }
  const rotation = getRotation(slot, weekContext.summary);
  const rotationIndex = Math.ceil(rotation.rotationIndex / KEY_SESSIONS_PER_BLOCK);
  const selectedId = selectTemplateId(slot, { rotationIndex }, weekContext);
  const templateId = avoidLastKeyTemplate(selectedId, slot.durationMin, weekContext.summary);
  const session = createSession(slot, templateId, weekContext);
  session.level = getFirstKeyLevel(session, weekContext);
  return session;
}

function createPlannedSession(slot, weekContext) {
  const ladderTemplateId = findLadderTemplateId(slot, weekContext.abilities);
  if (ladderTemplateId) return createSession(slot, ladderTemplateId, weekContext);
  const isKey = slot.sport === slot.plannedSport && KEY_PURPOSES.includes(slot.purpose);
  if (isKey) return createKeySession(slot, weekContext);
  const rotation = getRotation(slot, weekContext.summary);
  const session = createSession(slot, selectTemplateId(slot, rotation, weekContext), weekContext);
  const mayBeReplaced = slot.sport === 'dryland' || slot.sport === 'strength';
  return mayBeReplaced ? substituteEquipment(session, slot.equipment, rotation) : session;
}

/** Gives slot a session whose template its neighbours in sportSlots do not use. */
export function prescribeSlot(slot, weekContext) {
  const session = createPlannedSession(slot, weekContext);
  setSession(slot, slot.sport === 'swim' ? limitSwimSteps(session, weekContext) : session);
}

/** Sets the sportSlots of slots, which are sorted by date. */
function setSportSlots(slots, { keptLeadInSlots }) {
  const slotsBySport = { swim: null, bike: null, run: null, dryland: null, strength: null };
  const addSlot = (slot) => {
    slot.sportSlots = slotsBySport[slot.sport] ??= [];
    slot.sportSlots.push(slot);
  };
  keptLeadInSlots.forEach(addSlot);
  slots.forEach(addSlot);
}

/** Gives a session to each of slots that has none. */
export function prescribeSlots(slots, weekContext) {
  setSportSlots(slots, weekContext);
  slots.forEach((slot) => {
    if (!slot.session) prescribeSlot(slot, weekContext);
  });
}

/** Replaces the session of slot by one of the same template, at level and slot.durationMin. */
function replaceSession(slot, level, weekContext) {
  const { templateId, replacedTemplateId } = slot.session;
  const session = createSession(slot, templateId, weekContext);
  session.level = level;
  if (replacedTemplateId) session.replacedTemplateId = replacedTemplateId;
  setSession(slot, session);
}

/** Lowers the durationMin of a prescribed slot. Its template stays while that fits. */
export function shortenSlot(slot, durationMin, weekContext) {
  const { minDurationMin, purpose } = getOriginalTemplate(slot.session);
  slot.durationMin = durationMin;
  if (durationMin < minDurationMin || purpose === 'runWalk') prescribeSlot(slot, weekContext);
  else replaceSession(slot, slot.session.level, weekContext);
}

/** Reduces the level of a prescribed slot's session by 1. */
export function lowerSlotLevel(slot, weekContext) {
  replaceSession(slot, slot.session.level - 1, weekContext);
}
