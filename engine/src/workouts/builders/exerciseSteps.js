// Builds the steps of a strength or dryland session: warm-up, main exercises, core and stretches.
import range from 'lodash/range.js';

import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { LEGACY_STEP_BUILDERS } from '../legacy/legacySteps.js';
import { STRENGTH_BLOCK, UPPER_BODY_BLOCK } from '../templates/exerciseBlocks.js';
import { listSets } from './exerciseSets.js';
import { replaceInjuredExercises } from './injuredExercises.js';
import { getMobilityRoutine, MOBILITY_STEP_SEC } from './mobilitySteps.js';
import { startWorkout } from './startWorkout.js';
import { appendStepList } from './stepList.js';

const MAX_WARM_UP_SHARE = 0.25;
const MAX_WARM_UP_SEC = 300;
const MAX_EXERCISE_COUNT = 6;
const MAX_SET_COUNT = 6;
const MIN_SEC_FOR_EXTRA_STRETCH = 25 * 60;

const STEP_BUILDERS = { getMobilityRoutine, listSets, extraStretchSec: 60 };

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

function getExerciseLevel(prescription, options) {
  return prescription.exerciseLevel ?? options.getDefaultExerciseLevel?.(prescription);
}

function getStepBuilders(exerciseLevel) {
  return exerciseLevel === undefined ? LEGACY_STEP_BUILDERS : STEP_BUILDERS;
}

// Returns the sizes of a block of entries, indexed by its number of sets. `setCounts` ends at the
// last entry that has a set. A set lasts its entry's setSec at every level.
const listSizes = memoizeByIdentity((entries) => {
  const sizes = [{ setCounts: [], durationSec: 0, smallerSize: null }];
  for (const entryIndex of SET_ORDERS[entries.length]) {
    const smallerSize = sizes.at(-1);
    const setCounts = [...smallerSize.setCounts];
    setCounts[entryIndex] = (setCounts[entryIndex] ?? 0) + 1;
    sizes.push({
      setCounts,
      durationSec: smallerSize.durationSec + entries[entryIndex].setSec,
      smallerSize,
    });
  }
  return sizes;
});

function fitEntries(entries, maxSetCount, maxSec) {
  let size = listSizes(entries)[entries.length * maxSetCount];
  while (size.durationSec > maxSec && size.smallerSize) size = size.smallerSize;
  return size;
}

/** Appends one repeat for each of setCounts. */
function appendSets(workout, sets, setCounts) {
  setCounts.forEach((repeatCount, setIndex) => {
    const { label, steps, load, hardSec } = sets[setIndex];
    workout.steps.push({ label, repeatCount, steps });
    workout.load += repeatCount * load;
    if (hardSec) workout.hardSec += repeatCount * hardSec;
  });
}

/** Returns a workout of durationSec. */
export function buildExerciseWorkout(plannedTemplate, prescription, durationSec, options) {
  const template = replaceInjuredExercises(plannedTemplate, prescription.injuredSports);
  const { main, core } = template;
  const { mainShare, maxMainSetCount, maxCoreSetCount, minStretchSec } = LAYOUTS[template.sport];
  const exerciseLevel = getExerciseLevel(prescription, options);
  const builders = getStepBuilders(exerciseLevel);
  const routine = builders.getMobilityRoutine(template, prescription);

  const warmUpSec = Math.min(MAX_WARM_UP_SEC, durationSec * MAX_WARM_UP_SHARE);
  const warmUp = routine.getWarmUp(Math.floor(warmUpSec / MOBILITY_STEP_SEC));
  const afterWarmUpSec = durationSec - warmUp.durationSec;
  const mainSize = fitEntries(main, maxMainSetCount, afterWarmUpSec * mainShare);
  const afterMainSec = afterWarmUpSec - mainSize.durationSec;
  const extraStretchSec = durationSec >= MIN_SEC_FOR_EXTRA_STRETCH ? builders.extraStretchSec : 0;
  const maxCoreSec = afterMainSec - minStretchSec - extraStretchSec;
  const coreSize = fitEntries(core, maxCoreSetCount, maxCoreSec);

  const workout = startWorkout(plannedTemplate, warmUp);
  appendSets(workout, builders.listSets(main, prescription, exerciseLevel), mainSize.setCounts);
  appendSets(workout, builders.listSets(core, prescription, exerciseLevel), coreSize.setCounts);
  appendStepList(workout, routine.getCoolDown(afterMainSec - coreSize.durationSec));
  return workout;
}

/** Appends the bodyweight block that ends an easy session. Each of durationMin holds one set. */
export function appendStrengthBlock(workout, template, prescription, durationMin, options) {
  const main = template.purpose === 'legCircuit' ? UPPER_BODY_BLOCK : STRENGTH_BLOCK;
  const entries = replaceInjuredExercises({ main }, prescription.injuredSports).main;
  const exerciseLevel = getExerciseLevel(prescription, options);
  const sets = getStepBuilders(exerciseLevel).listSets(entries, prescription, exerciseLevel);
  const setCounts = sets
    .slice(0, durationMin)
    .map((_, setIndex) => Math.ceil((durationMin - setIndex) / sets.length));
  appendSets(workout, sets, setCounts);
}
