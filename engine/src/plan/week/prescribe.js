// Selects each slot's workout template, which gives its session and workout.
import { MAX_BEGINNER_LEVEL, selectTemplate } from '../../workouts/selectTemplate.js';
import { substituteEquipment } from '../../workouts/substitution.js';
import {
  avoidLastKeyTemplate,
  findPreviousKeySession,
  getFirstKeyLevel,
  getNextKeyLevel,
} from './keySessions.js';
import { findLadderTemplateId, limitSwimSteps } from './ladderTemplates.js';
import { KEY_PURPOSES } from './planSummary.js';
import { getOriginalTemplate, setDuration, setSession } from './slot.js';

const KEY_SESSIONS_PER_BLOCK = 3;

/**
 * Returns `{ rotationIndex, excludedTemplateIds }`: the count of prescribed sessions with slot's
 * sport and purpose, and the templates of the previous and the next session of that sport.
 */
function getRotation({ placement, intent, date }, slots, { summary, keptLeadInSlots }) {
  const { sport, plannedSport } = placement;
  const { purpose, isBrick } = intent;
  let rotationIndex = summary.sessionCounts[isBrick ? 'brick' : plannedSport][purpose] ?? 0;
  let previousSession = summary.recentSessions[sport].at(-1);
  let nextSession;
  const weekSlots = keptLeadInSlots.length > 0 ? [...keptLeadInSlots, ...slots] : slots;
  for (let index = 0; index < weekSlots.length; index += 1) {
    const other = weekSlots[index];
    if (!other.session || other.placement.sport !== sport || other.placement === placement)
      continue;
    if (other.intent.purpose === purpose) rotationIndex += 1;
    if (other.date < date) previousSession = other.session;
    else nextSession ??= other.session;
  }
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
  if (intent.continuousSwimM) session.continuousSwimM = intent.continuousSwimM;
  if (intent.hasStrengthBlock) session.hasStrengthBlock = true;
  return session;
}

function selectTemplateId(slot, rotation, { goal, abilities }) {
  const { placement, intent, durationMin } = slot;
  const sport = intent.isBrick ? 'brick' : placement.plannedSport;
  // A beginner's runs and bricks come from findLadderTemplateId.
  const isBeginner =
    (sport === 'swim' || sport === 'bike') && Boolean(abilities[placement.sport]?.isBeginner);
  return selectTemplate({
    sport,
    purpose: intent.purpose,
    level:
      isBeginner && !placement.isLong ? Math.min(intent.level, MAX_BEGINNER_LEVEL) : intent.level,
    goal: goal.pacingGoals?.[sport] ?? goal.name,
    isBeginner,
    durationMin,
    rotationIndex: rotation.rotationIndex,
    excludedTemplateIds: rotation.excludedTemplateIds,
  }).id;
}

function createKeySession(slot, rotation, weekContext) {
  const previousSession = findPreviousKeySession(slot, weekContext);
  if (previousSession && slot.durationMin >= getOriginalTemplate(previousSession).minDurationMin) {
    const session = createSession(slot, previousSession.templateId, weekContext);
    session.level = getNextKeyLevel(session, previousSession);
    return session;
  }
  const rotationIndex = Math.ceil(rotation.rotationIndex / KEY_SESSIONS_PER_BLOCK);
  const selectedId = selectTemplateId(slot, { rotationIndex }, weekContext);
  const templateId = avoidLastKeyTemplate(selectedId, slot.durationMin, weekContext.summary);
  const session = createSession(slot, templateId, weekContext);
  session.level = getFirstKeyLevel(session, weekContext);
  return session;
}

function createPlannedSession(slot, rotation, weekContext) {
  const { placement, intent } = slot;
  const ladderTemplateId = findLadderTemplateId(slot, weekContext.abilities);
  if (ladderTemplateId) return createSession(slot, ladderTemplateId, weekContext);
  const isKey = placement.sport === placement.plannedSport && KEY_PURPOSES.includes(intent.purpose);
  if (isKey) return createKeySession(slot, rotation, weekContext);
  return createSession(slot, selectTemplateId(slot, rotation, weekContext), weekContext);
}

/**
 * Returns slot with a session whose template its neighbours in slots, sorted by date, do not use.
 */
export function prescribeSlot(slot, slots, weekContext) {
  const { sport, equipment } = slot.placement;
  const rotation = getRotation(slot, slots, weekContext);
  const plannedSession = createPlannedSession(slot, rotation, weekContext);
  const mayBeReplaced = sport === 'dryland' || sport === 'strength';
  const session = mayBeReplaced
    ? substituteEquipment(plannedSession, equipment, rotation)
    : plannedSession;
  return setSession(slot, sport === 'swim' ? limitSwimSteps(session, weekContext) : session);
}

/** Returns slots, each with a session. */
export function prescribeSlots(slots, weekContext) {
  const prescribedSlots = slots.slice();
  slots.forEach((slot, index) => {
    if (!slot.session) prescribedSlots[index] = prescribeSlot(slot, prescribedSlots, weekContext);
  });
  return prescribedSlots;
}

/** Returns a prescribed slot with a lower durationMin. Its template stays while that fits. */
export function shortenSlot(slot, durationMin, slots, weekContext) {
  const { minDurationMin, purpose } = getOriginalTemplate(slot.session);
  const shortenedSlot = setDuration(slot, durationMin);
  return durationMin < minDurationMin || purpose === 'runWalk'
    ? prescribeSlot(shortenedSlot, slots, weekContext)
    : setSession(shortenedSlot, { ...slot.session, durationMin });
}

/** Returns a prescribed slot with the level of its session reduced by 1. */
export function lowerSlotLevel(slot) {
  return setSession(slot, { ...slot.session, level: slot.session.level - 1 });
}
