// Prescriptions that adaptation puts in the place of a planned session.
import omit from 'lodash/omit.js';

import { getBrickRunMin } from './builders/brickSteps.js';
import { getTemplate, listTemplates } from './catalog.js';
import { MAX_EASY_ZONE } from './load.js';

const EASY_TEMPLATE_IDS = {
  swim: 'swim-easy',
  bike: 'bike-easy',
  run: 'run-easy',
};

/** By the purpose of the dryland session. */
const HARD_OPEN_WATER_TEMPLATE_IDS = {
  threshold: 'swim-open-water-tempo',
  speed: 'swim-open-water-starts',
};
const MIN_UNBROKEN_SWIM_LEVEL = 3;

/** Returns a prescription with no hard minutes for swim, bike or run. */
export function createEasyPrescription(sport, durationMin, { swimPaceSec } = {}) {
  const prescription = { templateId: EASY_TEMPLATE_IDS[sport], durationMin, level: 1 };
  return sport === 'swim' && swimPaceSec ? { ...prescription, swimPaceSec } : prescription;
}

/** Returns the easy dryland at rotationIndex among those that are not in excludedTemplateIds. */
export function createEasyDryland(durationMin, { rotationIndex, excludedTemplateIds }) {
  const templates = ['endurance', 'technique'].flatMap((purpose) =>
    listTemplates('dryland', purpose),
  );
  const unusedTemplates = templates.filter(({ id }) => !excludedTemplateIds.includes(id));
  const candidates = unusedTemplates.length > 1 ? unusedTemplates : templates;
  return { templateId: candidates[rotationIndex % candidates.length].id, durationMin, level: 1 };
}

/** Returns the legs of a brick as two sessions: the same ride, and an easy run with a warm-up. */
export function splitBrick(prescription) {
  const runMin = getBrickRunMin(prescription);
  const { bike: ride, run } = getTemplate(prescription.templateId, 'brick').legs;
  const rideFields = omit(prescription, ['brickRunMin', 'easyLegs']);
  const runFields = omit(rideFields, 'extraHardMin');
  const legs = {
    bike: { ...rideFields, templateId: ride.id, durationMin: prescription.durationMin - runMin },
    run: { ...runFields, templateId: run.easyTemplateId, durationMin: runMin },
  };
  for (const sport of prescription.easyLegs ?? []) legs[sport].maxZone = MAX_EASY_ZONE;
  return legs;
}

function selectOpenWaterTemplateId(prescription, isLongSwim) {
  const { templateId, replacedTemplateId, continuousSwimM, level } = prescription;
  const isBeginner = getTemplate(replacedTemplateId).audience === 'beginner';
  if (continuousSwimM) {
    return isBeginner ? 'swim-open-water-non-stop-short' : 'swim-open-water-non-stop';
  }
  if (isBeginner) return 'swim-open-water-first';
  if (isLongSwim && level >= MIN_UNBROKEN_SWIM_LEVEL) return 'swim-open-water-easy';
  return (
    HARD_OPEN_WATER_TEMPLATE_IDS[getTemplate(templateId).purpose] ?? 'swim-open-water-sighting'
  );
}

/** Returns the open-water swim for a dryland prescription. A long swim is unbroken from level 3. */
export function createOpenWaterPrescription(prescription, { durationMin, isLongSwim }) {
  const templateId = selectOpenWaterTemplateId(prescription, isLongSwim);
  return { ...omit(prescription, 'replacedTemplateId'), templateId, durationMin };
}
