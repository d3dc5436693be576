import {
  calculateMainStepSec,
  getFixedDistanceM,
  getPacedTemplate,
} from './builders/swimPacing.js';
import { getTemplate } from './catalog.js';

const DURATION_INCREMENT_MIN = 5;

/**
 * Returns the shortest durationMin to plan for a prescription. For a swim test or a non-stop
 * swim, that is the least multiple of five that holds the whole distance at swimPaceSec.
 */
export function getMinDurationMin(prescription) {
  const template = getTemplate(prescription.templateId);
  const isFixedDistance = template.distanceField || template.purpose === 'test';
  if (template.sport !== 'swim' || !isFixedDistance) return template.minDurationMin;
  const pacedTemplate = getPacedTemplate(template, prescription);
  const { warmUp, mainBlock, coolDown } = pacedTemplate;
  const fixedM = getFixedDistanceM(template, prescription);
  const mainSec = fixedM
    ? calculateMainStepSec(pacedTemplate, fixedM)
    : mainBlock.sets[0].durationSec;
  const exactMin = (warmUp.durationSec + mainSec + coolDown.durationSec) / 60;
  return Math.ceil(exactMin / DURATION_INCREMENT_MIN) * DURATION_INCREMENT_MIN;
}
