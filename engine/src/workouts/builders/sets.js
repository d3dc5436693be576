// A set is one repetition's steps with their totals: `{ label, steps, durationSec, hardSec }`.
import { calculateTotals } from '../load.js';

export function createSet(label, steps) {
  const { durationSec, hardSec } = calculateTotals(steps);
  return { label, steps, durationSec, hardSec };
}

export function createRestStep(label, durationSec) {
  return { label, durationSec, targetZone: 1, isRest: true };
}

export function roundDown(value, increment) {
  return value - (value % increment);
}

/**
 * Adds the first repetitionCount repetitions of repetitionOrder (indexes into sets) until one
 * would pass maxSec or maxHardSec. A higher limit therefore never removes a repetition.
 * Returns the repeat count of each set and their total duration.
 */
export function fitRepetitions(sets, repetitionOrder, { repetitionCount, maxSec, maxHardSec }) {
  const repeatCounts = sets.map(() => 0);
  let durationSec = 0;
  let hardSec = 0;
  for (let orderIndex = 0; orderIndex < repetitionCount; orderIndex += 1) {
    const setIndex = repetitionOrder[orderIndex];
    const set = sets[setIndex];
    hardSec += set.hardSec;
    if (durationSec + set.durationSec > maxSec || hardSec > maxHardSec) break;
    durationSec += set.durationSec;
    repeatCounts[setIndex] += 1;
  }
  return { repeatCounts, durationSec };
}

function multiplyStep(step, factor) {
  const product = { ...step, durationSec: step.durationSec * factor };
  if (step.distanceM) product.distanceM *= factor;
  return product;
}

/** Appends repeatCount repetitions of set. Those of a single step join into one continuous step. */
export function appendSet(steps, set, repeatCount) {
  if (repeatCount === 0) return;
  if (set.steps.length === 1) steps.push(multiplyStep(set.steps[0], repeatCount));
  else steps.push({ label: set.label, repeatCount, steps: set.steps });
}
