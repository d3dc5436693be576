// Turns a template's exercise entry into one set at a level. A set always takes the entry's
// `setSec`: its work lasts as long as its repetitions need, and the remainder is rest.
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { getExercise } from '../exerciseCatalog.js';
import { MAX_EASY_ZONE } from '../load.js';
import { roundToNearest } from './durations.js';
import { createRestStep, createSet } from './sets.js';

const HARDER_VARIATION_LEVEL = 7;
const LIGHTENED_SHARE = 0.75;
const LIGHTENED_TARGET = 'Light this week: finish with plenty to spare';
const WORK_INCREMENT_SEC = 5;

/** The position within an entry's range, by level. It restarts with the harder variation. */
const RANGE_POSITIONS = [0, 0, 0.2, 0.4, 0.6, 0.8, 1, 0, 0.25, 0.5];

function interpolateRange(range, level, isHard) {
  if (level === 0) return range[0] * LIGHTENED_SHARE;
  // Hard minutes must not fall as the level rises, so a hard set does not restart.
  if (isHard && level >= HARDER_VARIATION_LEVEL) return range[1];
  return range[0] + (range[1] - range[0]) * RANGE_POSITIONS[level];
}

function roundWorkSec(durationSec) {
  return roundToNearest(durationSec, WORK_INCREMENT_SEC);
}

// Long sets are counted in twos or fives.
function roundRepetitions(count) {
  if (count > 20) return roundToNearest(count, 5);
  return roundToNearest(count, count > 15 ? 2 : 1);
}

function createWorkStep(entry, level) {
  const baseExercise = getExercise(entry.exerciseId);
  const exercise = level >= HARDER_VARIATION_LEVEL ? baseExercise.harderVariation : baseExercise;
  const { id: exerciseId, name: label } = exercise;
  const sideCount = exercise.isPerSide ? 2 : 1;
  const targetZone = entry.zone ?? MAX_EASY_ZONE;
  const range = entry.holdSec ?? entry.repetitions;
  const amount = interpolateRange(range, level, targetZone > MAX_EASY_ZONE);
  if (entry.holdSec) {
    return { label, durationSec: sideCount * roundWorkSec(amount), targetZone, exerciseId };
  }
  const repetitionCount = roundRepetitions(amount);
  const durationSec = roundWorkSec(sideCount * repetitionCount * exercise.repetitionSec);
  return { label, durationSec, targetZone, exerciseId, repetitionCount };
}

function createExerciseSet(entry, level) {
  const workStep = createWorkStep(entry, level);
  if (level === 0 && workStep.targetZone <= MAX_EASY_ZONE) workStep.targetText = LIGHTENED_TARGET;
  const restStep = createRestStep('Rest', entry.setSec - workStep.durationSec);
  return createSet(workStep.label, [workStep, restStep]);
}

// A plan builds each list of entries many times at the same level.
const SET_GETTERS_BY_LEVEL = RANGE_POSITIONS.map((_, level) =>
  memoizeByIdentity((entries) => entries.map((entry) => createExerciseSet(entry, level))),
);

export function getExerciseSets(entries, level) {
  return SET_GETTERS_BY_LEVEL[level](entries);
}
