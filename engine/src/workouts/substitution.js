// Replaces a workout that needs equipment which the athlete lacks.
import groupBy from 'lodash/groupBy.js';

import { getTemplate, listTemplates } from './catalog.js';
import { rotateTemplates } from './selectTemplate.js';

const MAX_DURATIONS_MIN = { dryland: 30, bodyweight: 30, trainer: 240, gymBike: 180, circuit: 40 };

/** The purpose of the dryland session that replaces a swim, by the swim's purpose. */
const DRYLAND_PURPOSES = {
  technique: 'technique',
  endurance: 'endurance',
  raceDistance: 'endurance',
  openWater: 'endurance',
  poolSighting: 'endurance',
  threshold: 'threshold',
  test: 'threshold',
  speed: 'speed',
  opener: 'speed',
};

const bodyweightTemplatesByPatterns = groupBy(listTemplates('strength', 'bodyweight'), (template) =>
  template.movementPatterns.join(),
);

function isRide(sport) {
  return sport === 'bike' || sport === 'brick';
}

function getRideSubstitution(sport, { trainer, gym }) {
  if (trainer) return { sport, maxDurationMin: MAX_DURATIONS_MIN.trainer };
  if (gym) return { sport, maxDurationMin: MAX_DURATIONS_MIN.gymBike };
  return { sport: 'strength', maxDurationMin: MAX_DURATIONS_MIN.circuit };
}

/** Returns `{ sport, maxDurationMin }`: what sport becomes with equipment. */
export function getSubstitution(sport, equipment) {
  if (!equipment.bike && isRide(sport)) return getRideSubstitution(sport, equipment);
  if (!equipment.pool && sport === 'swim') {
    return { sport: 'dryland', maxDurationMin: MAX_DURATIONS_MIN.dryland };
  }
  if (!equipment.gym && sport === 'strength') {
    return { sport, maxDurationMin: MAX_DURATIONS_MIN.bodyweight };
  }
  return { sport, maxDurationMin: Infinity };
}

// Returns the templates that can replace template, or null when it needs no replacement.
function listReplacements(template, substitution, equipment) {
  if (template.sport === 'swim') {
    if (!equipment.pool) return listTemplates('dryland', DRYLAND_PURPOSES[template.purpose]);
    const needsPool = template.purpose === 'openWater' && !equipment.openWater;
    return needsPool ? listTemplates('swim', 'poolSighting') : null;
  }
  if (template.purpose === 'strength' && !equipment.gym) {
    return bodyweightTemplatesByPatterns[template.movementPatterns.join()];
  }
  return substitution.sport === template.sport ? null : listTemplates('strength', 'legCircuit');
}

/**
 * Returns prescription itself when equipment allows it. Otherwise returns a copy with a capped
 * durationMin and, unless the workout only moves indoors, new templateId and replacedTemplateId.
 * `rotation` is `{ rotationIndex, excludedTemplateIds }`.
 */
export function substituteEquipment(prescription, equipment, rotation = {}) {
  const template = getTemplate(prescription.templateId);
  const substitution = getSubstitution(template.sport, equipment);
  const durationMin = Math.min(prescription.durationMin, substitution.maxDurationMin);
  const replacements = listReplacements(template, substitution, equipment);
  if (replacements) {
    const templateId = rotateTemplates(replacements, rotation).id;
    // In V8, a spread that adds a field gives each copy its own hidden class, which is slow.
    return Object.assign({}, prescription, {
      templateId,
      durationMin,
      replacedTemplateId: template.id,
    });
  }
  const isCappedRide = durationMin < prescription.durationMin && isRide(template.sport);
  return isCappedRide ? { ...prescription, durationMin } : prescription;
}

function describeMissingEquipment({ sport, purpose }) {
  if (sport === 'dryland') return 'pool';
  if (sport === 'swim') return 'open water';
  return purpose === 'legCircuit' ? 'bike, trainer or gym' : 'gym';
}

function isSubstitute({ sport, purpose }) {
  return sport === 'dryland' || ['poolSighting', 'bodyweight', 'legCircuit'].includes(purpose);
}

/** Returns `{ text, titlePrefix? }` saying what a session replaces and why, or null. */
export function describeSubstitution({ templateId, replacedTemplateId }, equipment) {
  const template = getTemplate(templateId);
  if (replacedTemplateId && isSubstitute(template)) {
    const { title } = getTemplate(replacedTemplateId);
    return { text: `Replaces ${title}: you have no ${describeMissingEquipment(template)}` };
  }
  if (!isRide(template.sport) || equipment.bike) return null;
  if (equipment.trainer) {
    return { text: 'On the trainer: you have no bike', titlePrefix: 'Trainer' };
  }
  return { text: 'On a gym bike: you have no bike or trainer', titlePrefix: 'Gym bike' };
}

/** Tells whether `equipment.band` changes any session, given the rest of equipment. */
export function isBandRelevant({ pool, gym }) {
  return !pool || !gym;
}
