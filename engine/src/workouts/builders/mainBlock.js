// The main sets of a swim, ride or run, which grow with the level as far as the session allows.
import { appendSet } from './stepList.js';

export const MAX_LEVEL = 9;
const LIGHTENED_UNIT_SHARE = 0.6;

/** The greatest share of a session in zones 3 to 5, by level. */
const MAX_HARD_SHARES = [0.18, 0.28, 0.295, 0.31, 0.325, 0.34, 0.355, 0.37, 0.385, 0.4];

/** Returns the block's number of units at each level, from those of levels 1 and 9. */
export function listUnitCounts(baseCount, peakCount) {
  return MAX_HARD_SHARES.map((_, level) =>
    level === 0
      ? Math.ceil(baseCount * LIGHTENED_UNIT_SHARE)
      : baseCount + Math.round(((peakCount - baseCount) * (level - 1)) / (MAX_LEVEL - 1)),
  );
}

/**
 * Returns the sizes of a block of sets, indexed by unit count. A size is a step list with its
 * durationSec and the next `smallerSize`, and is null for no units.
 */
function listSizes(sets, unitOrder) {
  const durationsSec = sets.map(() => 0);
  const sizes = [null];
  unitOrder.forEach((grownIndex, unitCount) => {
    durationsSec[grownIndex] += sets[grownIndex].durationSec;
    const steps = [];
    const size = {
      steps,
      durationSec: 0,
      hardSec: 0,
      distanceM: 0,
      longestStepM: 0,
      load: 0,
      smallerSize: sizes[unitCount],
    };
    for (let setIndex = 0; setIndex < sets.length; setIndex += 1) {
      size.durationSec += appendSet(size, sets[setIndex], durationsSec[setIndex]);
    }
    sizes.push(size);
  });
  return sizes;
}

/**
 * Returns a block of sets that grows by these fields:
 * - unitOrder: the index into sets of each unit, in the order in which the block gains them;
 * - unitCountsByLevel: the result of listUnitCounts;
 * - maxShare: the greatest share of the session that the sets take, if they have one;
 * - hasHardLimit: whether MAX_HARD_SHARES applies.
 * A swim's block has no sizes until its sets are paced.
 */
export function createMainBlock(sets, { unitOrder, unitCountsByLevel, maxShare, hasHardLimit }) {
  const isPaced = sets.every(({ steps }) => steps[0].durationSec > 0);
  const sizes = isPaced ? listSizes(sets, unitOrder) : null;
  return { sets, unitOrder, unitCountsByLevel, maxShare, hasHardLimit, sizes };
}

/**
 * Returns the largest size that level allows within availableSec in a session of durationSec, or
 * null when no unit fits. The limit on hard steps is a share of fullDurationSec.
 */
export function fitMainBlock(mainBlock, level, availableSec, durationSec, fullDurationSec) {
  const { maxShare, hasHardLimit } = mainBlock;
  const maxSec = maxShare ? Math.min(availableSec, maxShare * durationSec) : availableSec;
  let size = mainBlock.sizes[mainBlock.unitCountsByLevel[level]];
  while (size && size.durationSec > maxSec) size = size.smallerSize;
  if (!size || !hasHardLimit) return size;

  const maxHardSec = MAX_HARD_SHARES[level] * fullDurationSec;
  while (size.hardSec > maxHardSec && size.smallerSize) size = size.smallerSize;
  // At any level, the first unit may take the share of the highest level.
  return size.hardSec > MAX_HARD_SHARES[MAX_LEVEL] * fullDurationSec ? null : size;
}
