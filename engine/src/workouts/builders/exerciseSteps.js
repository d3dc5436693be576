// Builds the steps of a strength or dryland session: mobility, main exercises, core and a stretch.
import range from 'lodash/range.js';

import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { getExercise } from '../exerciseCatalog.js';
import { STRENGTH_BLOCK, UPPER_BODY_BLOCK } from '../templates/exerciseBlocks.js';
import { getExerciseSets } from './exerciseSets.js';
import { replaceInjuredExercises } from './injuredExercises.js';
import { appendSet, fitUnits } from './sets.js';

const MOBILITY_EXERCISE_SEC = 60;
const MAX_MOBILITY_SHARE = 0.25;
const MAX_STRETCH_SEC = 600;
const LONG_SESSION_STRETCH_SEC = 300;
const MAX_EXERCISE_COUNT = 6;
const MAX_SET_COUNT = 6;

// `mainShare` is the main exercises' share of the time after mobility.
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

const getMobilitySteps = memoizeByIdentity((entries) =>
  entries.map(({ exerciseId }) => ({
    label: `Warm-up: ${getExercise(exerciseId).name}`,
    durationSec: MOBILITY_EXERCISE_SEC,
    targetZone: 1,
    exerciseId,
  })),
);

/** Appends as many sets of entries as fit in maxSec, and returns their duration. */
function appendExercises(steps, entries, { level, maxSec, maxSetCount }) {
  const sets = getExerciseSets(entries, level);
  const limits = { unitCount: sets.length * maxSetCount, maxSec, maxHardSec: Infinity };
  const { unitCounts, durationSec } = fitUnits(sets, SET_ORDERS[sets.length], limits);
  sets.forEach((set, setIndex) => appendSet(steps, set, unitCounts[setIndex]));
  return durationSec;
}

function appendCoolDown(steps, durationSec) {
  const stretchSec = durationSec > MAX_STRETCH_SEC ? LONG_SESSION_STRETCH_SEC : durationSec;
  if (durationSec > stretchSec) {
    const label = 'Gentle movement of your choice';
    steps.push({ label, durationSec: durationSec - stretchSec, targetZone: 1 });
  }
  if (stretchSec > 0)
    steps.push({ label: 'Cool-down stretch', durationSec: stretchSec, targetZone: 1 });
}

/** Returns steps that last durationSec. */
export function buildExerciseSteps(template, { durationSec, level, injuredSports }) {
  const { mainShare, maxMainSetCount, maxCoreSetCount, minStretchSec } = LAYOUTS[template.sport];
  const { mobility, main, core } = injuredSports
    ? replaceInjuredExercises(template, injuredSports)
    : template;

  const mobilityCount = Math.floor((durationSec * MAX_MOBILITY_SHARE) / MOBILITY_EXERCISE_SEC);
  const steps = getMobilitySteps(mobility).slice(0, mobilityCount);
  let remainingSec = durationSec - steps.length * MOBILITY_EXERCISE_SEC;
  remainingSec -= appendExercises(steps, main, {
    level,
    maxSec: remainingSec * mainShare,
    maxSetCount: maxMainSetCount,
  });
  remainingSec -= appendExercises(steps, core, {
    level,
    maxSec: remainingSec - minStretchSec,
    maxSetCount: maxCoreSetCount,
  });
  appendCoolDown(steps, remainingSec);
  return steps;
}

/** Returns the bodyweight block that ends an easy session. Each minute holds one set. */
export function buildStrengthBlockSteps(template, { strengthBlockMin, level, injuredSports }) {
  const main = template.purpose === 'legCircuit' ? UPPER_BODY_BLOCK : STRENGTH_BLOCK;
  const entries = injuredSports ? replaceInjuredExercises({ main }, injuredSports).main : main;
  const steps = [];
  getExerciseSets(entries, level).forEach((set, setIndex) => {
    appendSet(steps, set, Math.ceil((strengthBlockMin - setIndex) / entries.length));
  });
  return steps;
}
