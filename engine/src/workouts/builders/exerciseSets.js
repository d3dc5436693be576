// Turns a template's exercise entry into one set. A set always takes the entry's `setSec`: work,
// then rest. The work time depends only on the entry and the levels, so neither a swap nor a
// missing band changes a session's load.
import { clampNumber } from '../../clampNumber.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { getExercise } from '../exerciseCatalog.js';
import { MAX_EASY_ZONE } from '../load.js';
import { getVariationIndex, selectExercise, VARIATION_LEVELS } from '../selectExercise.js';
import { roundDown, roundToNearest } from './durations.js';
import { createRestStep, createSet } from './sets.js';

export const LIGHTENED_SHARE = 0.75;

const LIGHTENED_TARGET = 'Light this week: finish with plenty to spare';
const WORK_INCREMENT_SEC = 5;
const MIN_REPETITION_COUNT = 3;
const MIN_HOLD_SEC = 10;

// The easier variation has at most the entry's least amount, and this share less for each level.
const EASIER_LEVEL_SHARE = 0.125;

// Hard minutes must not fall as the level rises, so a hard set does not restart with a variation.
const HARD_SET_LEVELS = { min: 1, max: 6 };

// Long sets are counted in twos or fives.
export function roundRepetitions(count) {
  if (count > 20) return roundToNearest(count, 5);
  return roundToNearest(count, count > 15 ? 2 : 1);
}

function countSides({ isPerSide }) {
  return isPerSide ? 2 : 1;
}

/** Returns the seconds of work, unrounded, that entry's own exercise takes at the levels. */
function calculateWorkSec(entry, { level, exerciseLevel }) {
  const exercise = getExercise(entry.exerciseId);
  const unitSec = countSides(exercise) * (entry.holdSec ? 1 : exercise.repetitionSec);
  const [minAmount, maxAmount] = entry.holdSec ?? entry.repetitions;
  if (level === 0) return unitSec * minAmount * LIGHTENED_SHARE;
  if (exerciseLevel < 1) return unitSec * minAmount * (1 + EASIER_LEVEL_SHARE * exerciseLevel);
  const levels = entry.zone ? HARD_SET_LEVELS : VARIATION_LEVELS[getVariationIndex(exerciseLevel)];
  const position = clampNumber((exerciseLevel - levels.min) / (levels.max - levels.min), 0, 1);
  return unitSec * (minAmount + (maxAmount - minAmount) * position);
}

/** Returns a step of about workSec. Its `holdSec` or `repetitionCount` is for one side. */
export function createExerciseStep(exercise, workSec, targetZone) {
  const { id: exerciseId, name: label, isHold, isAlternating, repetitionSec } = exercise;
  const sideCount = countSides(exercise);
  const durationSec = roundToNearest(workSec, WORK_INCREMENT_SEC);
  const step = { label, durationSec, targetZone, exerciseId, sideCount };
  if (isHold) {
    step.holdSec = Math.max(MIN_HOLD_SEC, roundDown(durationSec / sideCount, WORK_INCREMENT_SEC));
  } else {
    const exactCount = Math.max(MIN_REPETITION_COUNT, workSec / sideCount / repetitionSec);
    // An alternating exercise counts each arm, so only an even count works both equally.
    step.repetitionCount = isAlternating
      ? 2 * roundRepetitions(exactCount / 2)
      : roundRepetitions(exactCount);
  }
  return step;
}

export function createExerciseSet(entry, workStep, level) {
  const isLightened = level === 0 && !entry.zone;
  return createSet(workStep.label, [
    isLightened ? { ...workStep, targetText: LIGHTENED_TARGET } : workStep,
    createRestStep('Rest', entry.setSec - workStep.durationSec),
  ]);
}

function createEntrySet(entry, options) {
  const { exercise } = selectExercise(entry.exerciseId, options);
  const workSec = calculateWorkSec(entry, options);
  const workStep = createExerciseStep(exercise, workSec, entry.zone ?? MAX_EASY_ZONE);
  workStep.movementId = entry.exerciseId;
  return createExerciseSet(entry, workStep, options.level);
}

function createSets(entries, options) {
  return entries.map((entry) => createEntrySet(entry, options));
}

/** Returns the sets of entries, with a new one for each entry that options.exerciseSwaps names. */
function replaceSwappedSets(sets, entries, options) {
  const swappedIds = options.exerciseSwaps.map((swap) => swap.movementId);
  return entries.map((entry, index) =>
    swappedIds.includes(entry.exerciseId) ? createEntrySet(entry, options) : sets[index],
  );
}

// A plan builds each list of entries many times at the same exerciseLevel, which keys these maps.
const getSetCaches = memoizeByIdentity(() => ({
  band: { full: new Map(), lightened: new Map() },
  noBand: { full: new Map(), lightened: new Map() },
}));

export function listSets(entries, { level, hasNoBand, exerciseSwaps }, exerciseLevel) {
  const caches = getSetCaches(entries);
  const bandCaches = hasNoBand ? caches.noBand : caches.band;
  const cache = level === 0 ? bandCaches.lightened : bandCaches.full;
  let sets = cache.get(exerciseLevel);
  if (!sets) {
    sets = createSets(entries, { level, exerciseLevel, hasNoBand });
    cache.set(exerciseLevel, sets);
  }
  if (!exerciseSwaps) return sets;
  return replaceSwappedSets(sets, entries, { level, exerciseLevel, hasNoBand, exerciseSwaps });
}
