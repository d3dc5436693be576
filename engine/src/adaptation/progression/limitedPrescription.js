// Turns a prescription and its limit into a whole workout of that length, not a cut-off one.
import omit from 'lodash/omit.js';

import { getStrengthBlockMin } from '../../workouts/builders/durations.js';
import { getTemplate } from '../../workouts/catalog.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { selectTemplate } from '../../workouts/selectTemplate.js';
import { getRunWalkTemplateId } from '../../workouts/templates/runWalkLadder.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { getEasyFields } from '../drafts.js';

const MAX_STRENGTH_BLOCK_MIN = 10;

/** By week of the return. */
const ENTRY_TEMPLATE_IDS = {
  swim: ['swim-short-repeats', 'swim-first-100s', 'swim-short-rest-100s'],
  run: [3, 6, 11].map((intervalMin) => getRunWalkTemplateId('run', intervalMin)),
};

// A session that is shortened to less than this is no longer called long.
const MIN_LONG_DURATIONS_MIN = { bike: 75, run: 50 };
const SHORT_PURPOSES = { long: 'endurance', longRacePace: 'racePace', raceRehearsal: 'endurance' };

function isUnbrokenSwim({ id, purpose, isContinuous }) {
  return isContinuous || purpose === 'raceDistance' || id === 'swim-continuous';
}

function replaceTemplate(prescription, { id }) {
  return id === prescription.templateId ? prescription : { ...prescription, templateId: id };
}

function suitsPrescription(template, prescription) {
  // The level has limited a raceBuild swim's distance already, so any that fits is suitable.
  const minDurationMin =
    template.purpose === 'raceBuild'
      ? template.minDurationMin
      : getMinDurationMin(replaceTemplate(prescription, template));
  return minDurationMin <= prescription.durationMin && template.minLevel <= prescription.level;
}

/** Follows easyTemplateId to the first template that is easy and suits prescription. */
function getEasierTemplate(template, prescription) {
  const easyTemplate = getTemplate(template.easyTemplateId, template.sport);
  const isLast = easyTemplate.id === easyTemplate.easyTemplateId;
  const isSuitable = !prescription.maxZone && suitsPrescription(easyTemplate, prescription);
  return isLast || isSuitable ? easyTemplate : getEasierTemplate(easyTemplate, prescription);
}

/** Tells whether candidate, with the fields of prescription, is more intense than planned. */
function isHarder(candidate, prescription, planned) {
  const { hardMin } = getWorkout(replaceTemplate(prescription, candidate));
  return (
    candidate.zone > getTemplate(planned.templateId).zone || hardMin > getWorkout(planned).hardMin
  );
}

/** Returns a template for prescription with the same intent as planned, and no more intensity. */
function selectSuitableTemplate(planned, prescription) {
  const template = getTemplate(prescription.templateId, planned.sport);
  const { sport, goal, audience } = template;
  const { level, durationMin, maxZone } = prescription;
  const isNoLongerLong =
    durationMin < planned.durationMin && durationMin < MIN_LONG_DURATIONS_MIN[sport];
  const purpose = (isNoLongerLong && SHORT_PURPOSES[template.purpose]) || template.purpose;
  const isRuledOut = purpose !== template.purpose || (maxZone && isUnbrokenSwim(template));
  if (!isRuledOut && suitsPrescription(template, prescription)) return template;
  if (purpose === 'test' || isUnbrokenSwim(template)) {
    return getEasierTemplate(template, prescription);
  }

  const isBeginner = audience === 'beginner';
  const candidate = selectTemplate({ sport, purpose, goal, level, durationMin, isBeginner });
  const isSuitable =
    suitsPrescription(candidate, prescription) && !isHarder(candidate, prescription, planned);
  return isSuitable ? candidate : getEasierTemplate(candidate, prescription);
}

function selectEntryTemplate(template, { weekNumber }) {
  if (template.purpose === 'learnToSwim') return template;
  if (template.equipment.includes('openWater')) return getTemplate('swim-open-water-first');
  const templateIds = ENTRY_TEMPLATE_IDS[template.sport];
  return getTemplate(templateIds[Math.min(weekNumber, templateIds.length) - 1]);
}

/** Returns prescription with `fields`, which hold a templateId, and without its own swim distances. */
export function replaceWorkout(prescription, fields) {
  const hasDistance = prescription.raceSwimM ?? prescription.continuousSwimM;
  return Object.assign(
    {},
    hasDistance ? omit(prescription, 'raceSwimM', 'continuousSwimM') : prescription,
    fields,
  );
}

/** Returns prescription at limit.durationMin. A strength block stays if the total is within maxMin. */
function limitDuration(prescription, { durationMin, maxMin, recoveryDay }, sport) {
  if (!prescription.hasStrengthBlock) return { ...prescription, durationMin };
  const withBlock = { hasStrengthBlock: true, durationMin: durationMin + MAX_STRENGTH_BLOCK_MIN };
  const totalMin = Math.min(
    prescription.durationMin,
    durationMin + getStrengthBlockMin(withBlock, sport),
  );
  return totalMin <= Math.min(maxMin, recoveryDay?.maxMin ?? Infinity)
    ? { ...prescription, durationMin: totalMin }
    : { ...omit(prescription, 'hasStrengthBlock'), durationMin };
}

/** Returns the prescription of a swim, ride or run under limit. */
export function limitPrescription(prescription, limit) {
  const template = getTemplate(prescription.templateId, prescription.sport);
  let limited = limitDuration(prescription, limit, template.sport);
  limited.level = limit.level;
  // With no JIT, adding a field to a spread copy is several times slower.
  if (limit.isEasyOnly) limited = Object.assign({}, limited, getEasyFields(limited));

  const { id: templateId } =
    limit.returnWeek?.isEntryLevel && ENTRY_TEMPLATE_IDS[template.sport]
      ? selectEntryTemplate(template, limit.returnWeek)
      : selectSuitableTemplate(prescription, limited);
  return templateId === template.id ? limited : replaceWorkout(limited, { templateId });
}

/** Returns the prescription of a brick under the limits of its two legs. */
export function limitBrickPrescription(prescription, limits) {
  const durationMin = limits.bike.durationMin + limits.run.durationMin;
  const brickRunMin = limits.run.durationMin;
  const limited = Object.assign({}, prescription, {
    durationMin,
    brickRunMin,
    level: limits.bike.level,
  });
  const easyLegs = Object.keys(limits).filter((sport) => limits[sport].isEasyOnly);
  if (easyLegs.length > 0) limited.easyLegs = easyLegs;
  return replaceTemplate(limited, selectSuitableTemplate(prescription, limited));
}
