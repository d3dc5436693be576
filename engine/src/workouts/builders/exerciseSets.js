// Turns a template's exercise entry into one set at a level. A set always takes the entry's
// `setSec`: its work lasts as long as its repetitions need, and the remainder is rest.
import { getExercise } from '../exerciseCatalog.js';
import { MAX_EASY_ZONE } from '../load.js';
import { createRestStep } from './sets.js';

const HARDER_VARIATION_LEVEL = 7;
const LIGHTENED_SHARE = 0.75;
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
  return Math.round(durationSec / WORK_INCREMENT_SEC) * WORK_INCREMENT_SEC;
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
  const repetitionCount = Math.round(amount);
  const durationSec = roundWorkSec(sideCount * repetitionCount * exercise.repetitionSec);
  return { label, durationSec, targetZone, exerciseId, repetitionCount };
}

export function createExerciseSet(entry, level) {
  const workStep = createWorkStep(entry, level);
  const steps = [workStep, createRestStep('Rest', entry.setSec - workStep.durationSec)];
  const hardSec = workStep.targetZone > MAX_EASY_ZONE ? workStep.durationSec : 0;
  return { label: workStep.label, steps, durationSec: entry.setSec, hardSec };
}
