// Selects the template of an open-water swim.
import omit from 'lodash/omit.js';

import { getTemplate } from './catalog.js';

const RACE_BUILD_TEMPLATE_ID = 'swim-open-water-race-build';
const MIN_RACE_BUILD_DISTANCE_M = 150;

/** By the purpose of the dryland session. */
const HARD_TEMPLATE_IDS = { threshold: 'swim-open-water-tempo', speed: 'swim-open-water-starts' };

/** Returns the open-water counterpart of the swim that a dryland prescription replaces. */
export function createOpenWaterPrescription(drylandPrescription, { isBeginner }) {
  const { templateId, raceSwimM, continuousSwimM = raceSwimM } = drylandPrescription;
  const fields = omit(drylandPrescription, 'replacedTemplateId', 'raceSwimM');
  if (continuousSwimM) {
    const nonStopId = isBeginner ? 'swim-open-water-non-stop-short' : 'swim-open-water-non-stop';
    return { ...fields, templateId: nonStopId, continuousSwimM };
  }
  if (isBeginner) return { ...fields, templateId: 'swim-open-water-first' };
  const hardId = HARD_TEMPLATE_IDS[getTemplate(templateId).purpose];
  return { ...fields, templateId: hardId ?? 'swim-open-water-sighting' };
}

/** Returns the non-stop swim of the level's share of raceSwimM, or null while that is too short. */
export function createRaceBuildPrescription(prescription, raceSwimM) {
  const { id: templateId, distanceShares } = getTemplate(RACE_BUILD_TEMPLATE_ID);
  if (distanceShares[prescription.level] * raceSwimM < MIN_RACE_BUILD_DISTANCE_M) return null;
  return { ...prescription, templateId, continuousSwimM: Math.floor(raceSwimM) };
}

/**
 * Returns the templateId to use with maxZone. The easy version of most open-water swims is unbroken,
 * and can be further than the athlete has ever swum, so they become a swim with rests.
 */
export function getEasedTemplateId({ templateId }) {
  const isUnbroken = getTemplate(templateId).easyTemplateId === 'swim-open-water-easy';
  return isUnbroken ? 'swim-open-water-sighting' : templateId;
}
