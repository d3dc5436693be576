// The hard minutes of a key session, for comparing its levels without building their steps.
import { getStrengthBlockMin } from './builders/durations.js';
import { fitMainSets } from './builders/mainSteps.js';
import { getPacedTemplate } from './builders/swimPacing.js';
import { getSwimMainSec } from './builders/swimSteps.js';
import { getTimedMainSec } from './builders/timedSteps.js';
import { getTemplate } from './catalog.js';

/**
 * Returns the hardMin that buildWorkout gives a baseline key session at level. Its template has hard
 * steps only in the warm-up and the main sets, and falls back to an easy one when no unit fits.
 */
export function calculateKeyHardMin(session, level) {
  const template = getTemplate(session.templateId);
  const isSwim = template.sport === 'swim';
  const timedTemplate = isSwim ? getPacedTemplate(template, session) : template;
  const durationSec = (session.durationMin - getStrengthBlockMin(session, template.sport)) * 60;
  const mainSec = (isSwim ? getSwimMainSec : getTimedMainSec)(timedTemplate, durationSec);
  const main = fitMainSets(timedTemplate, mainSec, { level, durationSec });
  return main.durationSec > 0 ? (timedTemplate.warmUp.hardSec + main.hardSec) / 60 : 0;
}
