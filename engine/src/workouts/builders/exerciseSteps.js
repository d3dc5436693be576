// Builds the steps of a strength or dryland session: warm-up, main exercises, core and stretches.
import range from 'lodash/range.js';

import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { LEGACY_STEP_BUILDERS } from '../legacy/legacySteps.js';
import { STRENGTH_BLOCK, UPPER_BODY_BLOCK } from '../templates/exerciseBlocks.js';
import { listSets } from './exerciseSets.js';
import { replaceInjuredExercises } from './injuredExercises.js';
import { getCoolDown, getWarmUp, MOBILITY_STEP_SEC } from './mobilitySteps.js';
import { fitBlock, listBlockSizes } from './sets.js';
import { appendSet, appendSets, appendStepList, startStepList } from './stepList.js';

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

function getExerciseOptions({ prescription, getDefaultExerciseLevel }) {
  const { level, injuredSports, mobilityIndex, hasNoBand, exerciseSwaps } = prescription;
  const exerciseLevel = prescription.exerciseLevel ?? getDefaultExerciseLevel?.(prescription);
  return { level, exerciseLevel, injuredSports, mobilityIndex, hasNoBand, exerciseSwaps };
}

function getStepBuilders({ exerciseLevel }) {
  return exerciseLevel === undefined ? LEGACY_STEP_BUILDERS : STEP_BUILDERS;
}

// A set lasts its entry's setSec at every level, and no limit reads its hardSec.
const listEntrySizes = memoizeByIdentity((entries) =>
  listBlockSizes(
    entries.map(({ setSec }) => ({ durationSec: setSec, hardSec: 0 })),
    SET_ORDERS[entries.length],
  ),
);

function fitEntries(entries, maxSetCount, maxSec) {
  return fitBlock(listEntrySizes(entries), entries.length * maxSetCount, maxSec);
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
  const afterWarmUpSec = durationSec - warmUp.durationSec;
  const main = fitEntries(template.main, maxMainSetCount, afterWarmUpSec * mainShare);
  const afterMainSec = afterWarmUpSec - main.durationSec;
  const extraStretchSec = durationSec >= MIN_SEC_FOR_EXTRA_STRETCH ? builders.extraStretchSec : 0;
  const core = fitEntries(
    template.core,
    maxCoreSetCount,
    afterMainSec - minStretchSec - extraStretchSec,
  );

  const stepList = startStepList(warmUp);
  appendSets(stepList, builders.listSets(template.main, options), main);
  appendSets(stepList, builders.listSets(template.core, options), core);
  appendStepList(
    stepList,
    builders.getCoolDown(template, afterMainSec - core.durationSec, options),
  );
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
