import { getPacedTemplate } from './builders/swimPacing.js';
import { getTemplate } from './catalog.js';

const DURATION_INCREMENT_MIN = 5;
const FIXED_DISTANCE_PURPOSES = ['test', 'raceDistance'];

/**
 * Returns the shortest durationMin to plan for a prescription. For a swim test or a non-stop
 * swim, that is the least multiple of five that holds the whole distance at swimPaceSec.
 */
export function getMinDurationMin(prescription) {
  const template = getTemplate(prescription.templateId);
  const isFixedDistance =
    template.isContinuous || FIXED_DISTANCE_PURPOSES.includes(template.purpose);
  if (template.sport !== 'swim' || !isFixedDistance) return template.minDurationMin;
  const { warmUp, sets, coolDown } = getPacedTemplate(template, prescription);
  const exactMin = (warmUp.durationSec + sets[0].durationSec + coolDown.durationSec) / 60;
  return Math.ceil(exactMin / DURATION_INCREMENT_MIN) * DURATION_INCREMENT_MIN;
}
