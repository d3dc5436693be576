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
 * Returns the sizes of a block of sets, indexed by unit count. The block gains its units in
 * unitOrder, which has indexes into sets. A size is the `unitCounts` of each set, and their total
 * durationSec and hardSec.
 */
export function listBlockSizes(sets, unitOrder) {
  const sizes = [{ unitCounts: sets.map(() => 0), durationSec: 0, hardSec: 0 }];
  unitOrder.forEach((setIndex, unitCount) => {
    const { unitCounts, durationSec, hardSec } = sizes[unitCount];
    const set = sets[setIndex];
    sizes.push({
      unitCounts: unitCounts.map((count, index) => (index === setIndex ? count + 1 : count)),
      durationSec: durationSec + set.durationSec,
      hardSec: hardSec + set.hardSec,
    });
  });
  return sizes;
}

/** Returns the largest of sizes within the three limits. A higher limit never removes a unit. */
export function fitBlock(sizes, maxUnitCount, maxSec, maxHardSec = Infinity) {
  for (let unitCount = maxUnitCount; unitCount > 0; unitCount -= 1) {
    const size = sizes[unitCount];
    if (size.durationSec <= maxSec && size.hardSec <= maxHardSec) return size;
  }
  return sizes[0];
}
