// Chooses a session's warm-up movements and stretches for the limbs that its main exercises load.
import sortBy from 'lodash/sortBy.js';
import zip from 'lodash/zip.js';

import { memoizeByKeys } from '../../memoizeByKeys.js';
import { getExercise, loadsAnySport } from '../exerciseCatalog.js';
import { roundDown } from './durations.js';
import { createExerciseStep } from './exerciseSets.js';
import { createStepList } from './stepList.js';

/** The number of values of `mobilityIndex` that give different selections. */
export const MOBILITY_INDEX_COUNT = 12;
export const MOBILITY_STEP_SEC = 60;

const MAX_STRETCH_SEC = 120;
const STRETCH_INCREMENT_SEC = 30;
const BREATHING = getExercise('belly-breathing');

const WARM_UP_IDS = {
  legs: ['march', 'leg-swing', 'knee-hug', 'heel-flick', 'lunge-and-reach', 'ankle-rock'],
  arms: [
    'arm-circles',
    'wall-slide',
    'arm-swing',
    'goalpost-rotation',
    'streamline-reach',
    'rock-back',
  ],
  trunk: ['cat-cow', 'side-bend', 'seated-back-roll', 'pelvic-tilt'],
};

const STRETCH_IDS = {
  legs: ['quad-stretch', 'hamstring-stretch', 'calf-stretch', 'hip-flexor-stretch'],
  arms: ['wall-lat-stretch', 'shoulder-stretch', 'triceps-stretch'],
  trunk: ['knees-to-chest'],
};

const loadsLegs = (loadedSports) => loadedSports.includes('run');
const loadsArms = (loadedSports) => loadedSports.includes('swim');

function createMobilityStep(prefix, exercise, durationSec) {
  const step = createExerciseStep(exercise, durationSec, 1);
  step.label = `${prefix}: ${exercise.name}`;
  return step;
}

/** Returns the suitable exercises, best first: legs and arms in turn, with the trunk third. */
function listSuitableExercises(idsByRegion, loadedSports, { mobilityIndex = 0, injuredSports }) {
  const [legs, arms, trunk] = [
    loadsLegs(loadedSports) ? idsByRegion.legs : [],
    loadsArms(loadedSports) ? idsByRegion.arms : [],
    idsByRegion.trunk,
  ].map((ids) =>
    ids
      .map((_, offset) => getExercise(ids[(mobilityIndex + offset) % ids.length]))
      .filter((exercise) => !loadsAnySport(exercise, injuredSports)),
  );
  const limbs = zip(legs, arms).flat().filter(Boolean);
  return [...limbs.slice(0, 2), trunk[0], ...limbs.slice(2), ...trunk.slice(1)];
}

// A plan builds the same few selections many times.
function listCacheKeys({ loadedSports }, size, { mobilityIndex, injuredSports }) {
  return [
    loadsLegs(loadedSports),
    loadsArms(loadedSports),
    injuredSports?.join(),
    size,
    mobilityIndex,
  ];
}

/** Returns a step list of stepCount steps of one minute, the standing movements first. */
export const getWarmUp = memoizeByKeys(({ loadedSports }, stepCount, options) => {
  const exercises = [...listSuitableExercises(WARM_UP_IDS, loadedSports, options), BREATHING];
  const steps = sortBy(exercises.slice(0, stepCount), ({ isOnFloor }) => Boolean(isOnFloor)).map(
    (exercise) => createMobilityStep('Warm-up', exercise, MOBILITY_STEP_SEC),
  );
  return createStepList(steps);
}, listCacheKeys);

/** Returns a step list of durationSec: stretches, then breathing in any time that they leave. */
export const getCoolDown = memoizeByKeys(({ loadedSports }, durationSec, options) => {
  if (durationSec === 0) return createStepList([]);
  const maxCount = Math.max(1, Math.floor(durationSec / MOBILITY_STEP_SEC));
  const stretches = listSuitableExercises(STRETCH_IDS, loadedSports, options).slice(0, maxCount);
  const equalShareSec = roundDown(
    Math.floor(durationSec / stretches.length),
    STRETCH_INCREMENT_SEC,
  );
  const stretchSec = Math.min(MAX_STRETCH_SEC, equalShareSec);
  const steps = stretches.map((stretch) => createMobilityStep('Cool-down', stretch, stretchSec));
  const remainderSec = durationSec - stretches.length * stretchSec;
  if (remainderSec > 0) steps.push(createMobilityStep('Cool-down', BREATHING, remainderSec));
  return createStepList(steps);
}, listCacheKeys);
