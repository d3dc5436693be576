// The warm-up, sets and cool-down of a snapshot without exerciseLevel. Frozen: sessions were
// finished with these steps.
import { roundToNearest } from '../builders/durations.js';
import { createExerciseSet, LIGHTENED_SHARE, roundRepetitions } from '../builders/exerciseSets.js';
import { createSet } from '../builders/sets.js';
import { loadsAnySport } from '../exerciseCatalog.js';
import { MAX_EASY_ZONE } from '../load.js';
import { getLegacyExercise, HARDER_ID_SUFFIX } from './legacyExercises.js';

const HARDER_VARIATION_LEVEL = 7;
const WORK_INCREMENT_SEC = 5;
const MAX_STRETCH_SEC = 600;
const LONG_SESSION_STRETCH_SEC = 300;

/** The position within an entry's range, by level. */
const RANGE_POSITIONS = [0, 0, 0.2, 0.4, 0.6, 0.8, 1, 0, 0.25, 0.5];

/** By the template's purpose, or else its sport. */
const WARM_UP_IDS = {
  dryland: [
    'arm-circles',
    'wall-slide',
    'open-book',
    'shoulder-blade-push-up',
    'thread-the-needle',
  ],
  strength: ['leg-swing', 'arm-circles', 'cat-cow', 'hip-circle', 'lunge-and-reach'],
  legCircuit: ['leg-swing', 'hip-circle', 'ankle-rock', 'cat-cow', 'lunge-and-reach'],
};
const REPLACEMENT_IDS = ['trunk-turn', 'pelvic-tilt', 'knee-roll', 'cat-cow', 'belly-breathing'];

function getWarmUp({ sport, purpose }, stepCount, { injuredSports }) {
  const plannedIds = WARM_UP_IDS[purpose] ?? WARM_UP_IDS[sport];
  const queue = REPLACEMENT_IDS.filter((id) => !plannedIds.includes(id));
  const steps = plannedIds.slice(0, stepCount).map((id) => {
    const exerciseId = loadsAnySport(getLegacyExercise(id), injuredSports) ? queue.shift() : id;
    const label = `Warm-up: ${getLegacyExercise(exerciseId).name}`;
    return { label, durationSec: 60, targetZone: 1, exerciseId };
  });
  return createSet('Warm-up', steps);
}

function interpolateRange([min, max], level, isHard) {
  if (level === 0) return min * LIGHTENED_SHARE;
  if (isHard && level >= HARDER_VARIATION_LEVEL) return max;
  return min + (max - min) * RANGE_POSITIONS[level];
}

function createWorkStep(entry, level) {
  const exerciseId = entry.exerciseId + (level >= HARDER_VARIATION_LEVEL ? HARDER_ID_SUFFIX : '');
  const { name: label, isPerSide, repetitionSec } = getLegacyExercise(exerciseId);
  const step = { label, targetZone: entry.zone ?? MAX_EASY_ZONE, exerciseId };
  const sideCount = isPerSide ? 2 : 1;
  const amount = interpolateRange(entry.holdSec ?? entry.repetitions, level, Boolean(entry.zone));
  if (entry.holdSec) {
    return { ...step, durationSec: sideCount * roundToNearest(amount, WORK_INCREMENT_SEC) };
  }
  const repetitionCount = roundRepetitions(amount);
  const workSec = sideCount * repetitionCount * repetitionSec;
  return { ...step, durationSec: roundToNearest(workSec, WORK_INCREMENT_SEC), repetitionCount };
}

function listSets(entries, { level }) {
  return entries.map((entry) => createExerciseSet(entry, createWorkStep(entry, level), level));
}

function getCoolDown(durationSec) {
  const stretchSec = durationSec > MAX_STRETCH_SEC ? LONG_SESSION_STRETCH_SEC : durationSec;
  const steps = [
    { label: 'Gentle movement of your choice', durationSec: durationSec - stretchSec },
    { label: 'Cool-down stretch', durationSec: stretchSec },
  ]
    .filter((step) => step.durationSec > 0)
    .map((step) => ({ ...step, targetZone: 1 }));
  return createSet('Cool-down', steps);
}

function getMobilityRoutine(template, prescription) {
  return { getWarmUp: (stepCount) => getWarmUp(template, stepCount, prescription), getCoolDown };
}

export const LEGACY_STEP_BUILDERS = { getMobilityRoutine, listSets, extraStretchSec: 0 };
