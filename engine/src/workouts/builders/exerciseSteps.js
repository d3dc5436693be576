// Builds the steps of a strength or dryland session: warm-up, main exercises, core and stretches.
import range from 'lodash/range.js';

import { LEGACY_STEP_BUILDERS } from '../legacy/legacySteps.js';
import { STRENGTH_BLOCK, UPPER_BODY_BLOCK } from '../templates/exerciseBlocks.js';
import { listSets } from './exerciseSets.js';
import { replaceInjuredExercises } from './injuredExercises.js';
import { getCoolDown, getWarmUp, MOBILITY_STEP_SEC } from './mobilitySteps.js';
import { fitUnits } from './sets.js';
import { appendSet, appendStepList, startStepList } from './stepList.js';

const MAX_WARM_UP_SHARE = 0.25;
const MAX_WARM_UP_SEC = 300;
const MAX_EXERCISE_COUNT = 6;
const MAX_SET_COUNT = 6;
const MIN_SEC_FOR_EXTRA_STRETCH = 25 * 60;

const STEP_BUILDERS = { getWarmUp, listSets, getCoolDown, extraStretchSec: 60 };

// `mainShare` is the main exercises' share of the time after the warm-up.
const LAYOUTS = {
  strength: { mainShare: 0.75, maxMainSetCount: 5, maxCoreSetCount: 3, minStretchSec: 60 },
  dryland: { mainShare: 0.72, maxMainSetCount: 6, maxCoreSetCount: 4, minStretchSec: 0 },
};

// By exercise count. Each exercise gets two sets before the next gets any, so a short session has
// fewer exercises rather than single sets. Further sets are added one round at a time.
const SET_ORDERS = range(MAX_EXERCISE_COUNT + 1).map((exerciseCount) => [
  ...range(exerciseCount).flatMap((exerciseIndex) => [exerciseIndex, exerciseIndex]),
  ...range(2, MAX_SET_COUNT).flatMap(() => range(exerciseCount)),
]);

function getExerciseOptions({ prescription, defaultExerciseLevel }) {
  const { level, injuredSports, mobilityIndex, hasNoBand, exerciseSwaps } = prescription;
  const exerciseLevel = prescription.exerciseLevel ?? defaultExerciseLevel;
  return { level, exerciseLevel, injuredSports, mobilityIndex, hasNoBand, exerciseSwaps };
}

function getStepBuilders({ exerciseLevel }) {
  return exerciseLevel === undefined ? LEGACY_STEP_BUILDERS : STEP_BUILDERS;
}

/** Appends as many units of sets as fit in maxSec, and returns their duration. */
function appendSets(stepList, sets, { maxSec, maxSetCount }) {
  const limits = { unitCount: sets.length * maxSetCount, maxSec, maxHardSec: Infinity };
  const { unitCounts, durationSec } = fitUnits(sets, SET_ORDERS[sets.length], limits);
  sets.forEach((set, setIndex) => appendSet(stepList, set, unitCounts[setIndex]));
  return durationSec;
}

/** Returns a step list of durationSec. */
export function buildExerciseSteps(plannedTemplate, workoutOptions) {
  const { durationSec } = workoutOptions;
  const options = getExerciseOptions(workoutOptions);
  const template = replaceInjuredExercises(plannedTemplate, options.injuredSports);
  const { mainShare, maxMainSetCount, maxCoreSetCount, minStretchSec } = LAYOUTS[template.sport];
  const builders = getStepBuilders(options);

  const warmUpSec = Math.min(MAX_WARM_UP_SEC, durationSec * MAX_WARM_UP_SHARE);
  const warmUpStepCount = Math.floor(warmUpSec / MOBILITY_STEP_SEC);
  const warmUp = builders.getWarmUp(template, warmUpStepCount, options);
  const stepList = startStepList(warmUp);
  let remainingSec = durationSec - warmUp.durationSec;
  remainingSec -= appendSets(stepList, builders.listSets(template.main, options), {
    maxSec: remainingSec * mainShare,
    maxSetCount: maxMainSetCount,
  });
  const extraStretchSec = durationSec >= MIN_SEC_FOR_EXTRA_STRETCH ? builders.extraStretchSec : 0;
  remainingSec -= appendSets(stepList, builders.listSets(template.core, options), {
    maxSec: remainingSec - minStretchSec - extraStretchSec,
    maxSetCount: maxCoreSetCount,
  });
  appendStepList(stepList, builders.getCoolDown(template, remainingSec, options));
  return stepList;
}

/** Appends the bodyweight block that ends an easy session. Each minute holds one set. */
export function appendStrengthBlock(stepList, template, workoutOptions) {
  const { strengthBlockMin } = workoutOptions;
  const options = getExerciseOptions(workoutOptions);
  const main = template.purpose === 'legCircuit' ? UPPER_BODY_BLOCK : STRENGTH_BLOCK;
  const entries = replaceInjuredExercises({ main }, options.injuredSports).main;
  const sets = getStepBuilders(options).listSets(entries, options);
  sets.forEach((set, setIndex) => {
    appendSet(stepList, set, Math.ceil((strengthBlockMin - setIndex) / entries.length));
  });
}
