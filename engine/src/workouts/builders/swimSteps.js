// Builds the steps of a swim, which are prescribed by distance.
import { roundDown } from './durations.js';
import { appendMainSteps } from './mainSteps.js';
import { appendFiller } from './sets.js';
import { getPacedTemplate } from './swimPacing.js';

const DISTANCE_INCREMENT_M = 50;

/** Returns the paced template, with a continuousSwimM that does not fit reduced to one that does. */
function fitPacedTemplate(template, options) {
  const pacedTemplate = getPacedTemplate(template, options);
  if (!template.isContinuous) return pacedTemplate;
  const { warmUp, sets, coolDown } = pacedTemplate;
  const [{ distanceM, durationSec }] = sets[0].steps;
  const availableSec = options.durationSec - warmUp.durationSec - coolDown.durationSec;
  // The step's seconds are rounded, so one of availableSec is kept in reserve.
  const fittingM = roundDown(
    Math.floor((distanceM * (availableSec - 1)) / durationSec),
    DISTANCE_INCREMENT_M,
  );
  if (durationSec <= availableSec || fittingM <= 0) return pacedTemplate;
  return getPacedTemplate(template, options, fittingM);
}

/** Returns steps that last durationSec, or null when the template's main set does not fit. */
export function buildSwimSteps(template, options) {
  const { durationSec } = options;
  const pacedTemplate = fitPacedTemplate(template, options);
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
