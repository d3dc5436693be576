// The hard minutes of a key session, for comparing its levels without building their steps.
import { getStrengthBlockMin } from './builders/durations.js';
import { fitMainBlock } from './builders/mainBlock.js';
import { getPacedTemplate } from './builders/swimPacing.js';
import { getTimedCoolDownSec } from './builders/timedSteps.js';
import { getTemplate } from './catalog.js';

/**
 * Returns the hardMin that buildWorkout gives a baseline key session at level. Its template has hard
 * steps only in the warm-up and the main sets, and falls back to an easy one when no unit fits.
 */
export function calculateKeyHardMin(session, level) {
  const template = getTemplate(session.templateId);
  const isSwim = template.sport === 'swim';
  const { warmUp, mainBlock, coolDown } = isSwim ? getPacedTemplate(template, session) : template;
  if (!mainBlock) return 0;
  const durationSec = (session.durationMin - getStrengthBlockMin(session, template.sport)) * 60;
  const coolDownSec = isSwim ? coolDown.durationSec : getTimedCoolDownSec(coolDown, durationSec);
  const mainSec = durationSec - warmUp.durationSec - coolDownSec;
  const size = fitMainBlock(mainBlock, level, mainSec, durationSec, durationSec);
  return size ? (warmUp.hardSec + size.hardSec) / 60 : 0;
}
