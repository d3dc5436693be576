// Builds the steps of a swim, which are prescribed by distance.
import { appendMainSteps } from './mainSteps.js';
import { appendFiller } from './sets.js';
import { getPacedTemplate } from './swimPacing.js';

/** Returns steps that last durationSec, or null when the template's main set does not fit. */
export function buildSwimSteps(template, options) {
  const { durationSec } = options;
  const pacedTemplate = getPacedTemplate(template, options);
  const { warmUp, sets, leftoverSet, coolDown } = pacedTemplate;
  const availableSec = durationSec - warmUp.durationSec - coolDown.durationSec;
  if (availableSec < 0) {
    return sets.length > 0 ? null : [{ label: 'Easy swimming', durationSec, targetZone: 1 }];
  }

  const steps = warmUp.steps.slice();
  const leftoverSec = appendMainSteps(steps, pacedTemplate, availableSec, options);
  if (leftoverSec === null) return null;

  // Zone 1 has no slowest pace, so the cool-down takes the time that is too short for 50 m.
  const remainderSec = leftoverSec - appendFiller(steps, leftoverSet, leftoverSec);
  steps.push({ ...coolDown, durationSec: coolDown.durationSec + remainderSec });
  return steps;
}
