// Prescriptions with which adaptation replaces a planned session.
import omit from 'lodash/omit.js';

import { getBrickRunMin } from './builders/brickSteps.js';
import { getTemplate, listTemplates } from './catalog.js';
import { MAX_EASY_ZONE } from './load.js';

const EASY_TEMPLATE_IDS = {
  swim: 'swim-easy',
  bike: 'bike-easy',
  run: 'run-easy',
};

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
