// A set is the unit by which a workout grows: `{ label, steps, groupSize, ...totals }`. The unit is
// groupSize repetitions of steps, and the totals are those of one unit.
import { calculateTotals } from '../load.js';

export function createSet(label, steps, groupSize = 1) {
  const { durationSec, hardSec, distanceM, load } = calculateTotals(steps, groupSize);
  return { label, steps, groupSize, durationSec, hardSec, distanceM, load };
}

export function createRestStep(label, durationSec) {
  return { label, durationSec, targetZone: 1, isRest: true };
}

/**
 * Adds the first unitCount units of unitOrder (indexes into sets) until one would pass maxSec or
 * maxHardSec. A higher limit therefore never removes a unit.
 * Returns the number of units of each set, and their total durationSec and hardSec.
 */
export function fitUnits(sets, unitOrder, { unitCount, maxSec, maxHardSec }) {
  const unitCounts = sets.map(() => 0);
  let durationSec = 0;
  let hardSec = 0;
  for (let orderIndex = 0; orderIndex < unitCount; orderIndex += 1) {
    const setIndex = unitOrder[orderIndex];
    const set = sets[setIndex];
    if (durationSec + set.durationSec > maxSec || hardSec + set.hardSec > maxHardSec) break;
    durationSec += set.durationSec;
    hardSec += set.hardSec;
    unitCounts[setIndex] += 1;
  }
  return { unitCounts, durationSec, hardSec };
}
