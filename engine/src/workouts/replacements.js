// Prescriptions that adaptation puts in the place of a planned session.
import omit from 'lodash/omit.js';

import { getBrickRunMin } from './builders/brickSteps.js';
import { getTemplate } from './catalog.js';
import { MAX_EASY_ZONE } from './load.js';

const EASY_TEMPLATE_IDS = {
  swim: 'swim-easy',
  bike: 'bike-easy',
  run: 'run-easy',
  dryland: 'dryland-endurance-steady',
};

/** By the purpose of the dryland session. */
const OPEN_WATER_TEMPLATE_IDS = {
  technique: 'swim-open-water-sighting',
  endurance: 'swim-open-water-easy',
  threshold: 'swim-open-water-tempo',
  speed: 'swim-open-water-starts',
};

/** Returns a prescription with no hard minutes for swim, bike, run or dryland. */
export function createEasyPrescription(sport, durationMin, { swimPaceSec } = {}) {
  const prescription = { templateId: EASY_TEMPLATE_IDS[sport], durationMin, level: 1 };
  return sport === 'swim' && swimPaceSec ? { ...prescription, swimPaceSec } : prescription;
}

/** Returns the legs of a brick as two sessions: the same ride, and an easy run with a warm-up. */
export function splitBrick(prescription) {
  const runMin = getBrickRunMin(prescription);
  const { bike: ride, run } = getTemplate(prescription.templateId).legs;
  const rideFields = omit(prescription, ['brickRunMin', 'easyLegs']);
  const runFields = omit(rideFields, 'extraHardMin');
  const legs = {
    bike: { ...rideFields, templateId: ride.id, durationMin: prescription.durationMin - runMin },
    run: { ...runFields, templateId: run.easyTemplateId, durationMin: runMin },
  };
  for (const sport of prescription.easyLegs ?? []) legs[sport].maxZone = MAX_EASY_ZONE;
  return legs;
}

/** Returns an open-water swim with the purpose and duration of a dryland prescription. */
export function createOpenWaterPrescription(prescription) {
  const templateId = OPEN_WATER_TEMPLATE_IDS[getTemplate(prescription.templateId).purpose];
  return { ...omit(prescription, 'replacedTemplateId'), templateId };
}
