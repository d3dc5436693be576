// Chooses a session's warm-up movements and stretches for the limbs that its main exercises load.
import sortBy from 'lodash/sortBy.js';
import zip from 'lodash/zip.js';

import { getEpochDay } from '../../dates.js';
import { MIN_DATE } from '../../ranges.js';
import { getExercise, listLoadedSports, loadsAnySport } from '../exerciseCatalog.js';
import { roundDown } from './durations.js';
import { createExerciseStep } from './exerciseSets.js';
import { createSet } from './sets.js';

/** The number of values of `mobilityIndex` that give different selections. */
export const MOBILITY_INDEX_COUNT = 12;
export const MOBILITY_STEP_SEC = 60;

const MIN_EPOCH_DAY = getEpochDay(MIN_DATE);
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

/** Returns the limbs that a template's main entries load: legs, arms, both or none. */
export function getLoadedLimbs(entries) {
  const loadedSports = listLoadedSports(entries);
  const loadsArms = loadedSports.includes('swim');
  if (loadedSports.includes('run')) return loadsArms ? 'both' : 'legs';
  return loadsArms ? 'arms' : 'none';
}

/** Returns the mobilityIndex of a session on date. */
export function getMobilityIndex(date) {
  return (getEpochDay(date) - MIN_EPOCH_DAY) % MOBILITY_INDEX_COUNT;
}

function createMobilityStep(prefix, exercise, durationSec) {
  const step = createExerciseStep(exercise, durationSec, 1);
  step.label = `${prefix}: ${exercise.name}`;
  return step;
}

/** Returns the suitable exercises, best first: legs and arms in turn, with the trunk third. */
function listSuitableExercises(idsByRegion, { loadedLimbs, mobilityIndex, injuredSports }) {
  const [legs, arms, trunk] = [
    ['legs', 'both'].includes(loadedLimbs) ? idsByRegion.legs : [],
    ['arms', 'both'].includes(loadedLimbs) ? idsByRegion.arms : [],
    idsByRegion.trunk,
  ].map((ids) =>
    ids
      .map((_, offset) => getExercise(ids[(mobilityIndex + offset) % ids.length]))
      .filter((exercise) => !loadsAnySport(exercise, injuredSports)),
  );
  const limbs = zip(legs, arms).flat().filter(Boolean);
  return [...limbs.slice(0, 2), trunk[0], ...limbs.slice(2), ...trunk.slice(1)];
}

/** Returns a set of stepCount steps of one minute, the standing movements first. */
function createWarmUp(selection, stepCount) {
  const exercises = [...listSuitableExercises(WARM_UP_IDS, selection), BREATHING];
  const steps = sortBy(exercises.slice(0, stepCount), ({ isOnFloor }) => Boolean(isOnFloor)).map(
    (exercise) => createMobilityStep('Warm-up', exercise, MOBILITY_STEP_SEC),
  );
  return createSet('Warm-up', steps);
}

/** Returns a set of durationSec: stretches, then breathing in any time that they leave. */
function createCoolDown(selection, durationSec) {
  if (durationSec === 0) return createSet('Cool-down', []);
  const maxCount = Math.max(1, Math.floor(durationSec / MOBILITY_STEP_SEC));
  const stretches = listSuitableExercises(STRETCH_IDS, selection).slice(0, maxCount);
  const equalShareSec = roundDown(
    Math.floor(durationSec / stretches.length),
    STRETCH_INCREMENT_SEC,
  );
  const stretchSec = Math.min(MAX_STRETCH_SEC, equalShareSec);
  const steps = stretches.map((stretch) => createMobilityStep('Cool-down', stretch, stretchSec));
  const remainderSec = durationSec - stretches.length * stretchSec;
  if (remainderSec > 0) steps.push(createMobilityStep('Cool-down', BREATHING, remainderSec));
  return createSet('Cool-down', steps);
}

function createRoutine(selection) {
  const warmUps = {};
  const coolDowns = {};
  return {
    getWarmUp: (stepCount) => (warmUps[stepCount] ??= createWarmUp(selection, stepCount)),
    getCoolDown: (durationSec) =>
      (coolDowns[durationSec] ??= createCoolDown(selection, durationSec)),
  };
}

// A plan builds the same few selections many times. By limbs and injuries, then by mobilityIndex.
const routinesByKey = {};

/** Returns the `{ getWarmUp, getCoolDown }` of a session of template. */
export function getMobilityRoutine({ loadedLimbs }, prescription) {
  // A baseline session has a date and no mobilityIndex.
  const { date, injuredSports } = prescription;
  const mobilityIndex = prescription.mobilityIndex ?? (date ? getMobilityIndex(date) : 0);
  const key = injuredSports ? `${loadedLimbs} without ${injuredSports}` : loadedLimbs;
  const routines = (routinesByKey[key] ??= []);
  return (routines[mobilityIndex] ??= createRoutine({ loadedLimbs, mobilityIndex, injuredSports }));
}
