// Converts the sets of a swim, bike or run entry into steps, and orders their progression.
import range from 'lodash/range.js';
import sumBy from 'lodash/sumBy.js';

import { memoizeByKeys } from '../../memoizeByKeys.js';
import { RACE_EFFORTS } from '../../zones/raceEfforts.js';
import { createMainBlock, listUnitCounts } from '../builders/mainBlock.js';
import { createEffortStep, createRestStep, createSet } from '../builders/sets.js';
import { MAX_EASY_ZONE } from '../load.js';

// Swim repeats up to this distance come in pairs, as swimmers write them.
const MAX_PAIRED_DISTANCE_M = 100;

// A swim step's durationSec is 0 until swimPacing.js times it for a swimmer.
function defineStep(effort, { sport, goal }) {
  const {
    label,
    workMin = 0,
    workSec = workMin * 60,
    zone,
    distanceM,
    targetText,
    isDrill,
  } = effort;
  const raceGoal = zone === 'race' ? goal : undefined;
  const targetZone = zone === 'race' ? RACE_EFFORTS[goal][sport].zone : zone;
  return createEffortStep({ label, targetZone, raceGoal, targetText, isDrill }, workSec, distanceM);
}

function defineSet(setEntry, entry) {
  const { label, efforts = [setEntry], restMin = 0, restSec = restMin * 60 } = setEntry;
  const steps = efforts.map((effort) => defineStep(effort, entry));
  if (restSec === 0) return createSet(label, steps);

  const isPaired = entry.sport === 'swim' && sumBy(efforts, 'distanceM') <= MAX_PAIRED_DISTANCE_M;
  const restStep = createRestStep(setEntry.restLabel ?? entry.restLabel, restSec);
  return createSet(label, [...steps, restStep], isPaired ? 2 : 1);
}

// Most templates have the same fillers and cool-down, which are never at race pace.
const defineSharedSet = memoizeByKeys(
  (setEntry, sport, restLabel) => defineSet(setEntry, { sport, restLabel }),
  (setEntry, sport, restLabel) => [sport, restLabel, setEntry],
);

function defineWarmUp(entry) {
  const steps = entry.warmUp.map((setEntry) => {
    const { label, count: repeatCount } = setEntry;
    if (!repeatCount) return defineStep(setEntry, entry);
    return { label, repeatCount, steps: defineSet(setEntry, entry).steps };
  });
  return createSet('Warm-up', steps);
}

// Returns the set index of each unit, in the order in which a workout gains them: those of level 1
// first, and within each group in proportion, so that every set grows at the same rate.
function createUnitOrder(unitCounts) {
  const units = unitCounts.flatMap(([baseCount, peakCount], setIndex) =>
    range(peakCount).map((index) => ({
      setIndex,
      position:
        index < baseCount ? index / baseCount : 1 + (index - baseCount) / (peakCount - baseCount),
    })),
  );
  return units
    .sort((first, second) => first.position - second.position || first.setIndex - second.setIndex)
    .map(({ setIndex }) => setIndex);
}

function getHighestZone(sets) {
  return Math.max(...sets.flatMap(({ steps }) => steps.map((step) => step.targetZone)));
}

function defineMainBlock({ sets: setEntries, purpose, maxSetShare }, sets, isHard) {
  const unitCounts = setEntries.map(({ counts }, setIndex) =>
    counts.map((count) => Math.ceil(count / sets[setIndex].groupSize)),
  );
  const unitOrder = createUnitOrder(unitCounts);
  const baseUnitCount = sumBy(unitCounts, ([baseCount]) => baseCount);
  return createMainBlock(sets, {
    unitOrder,
    unitCountsByLevel: listUnitCounts(baseUnitCount, unitOrder.length),
    maxShare: maxSetShare,
    hasHardLimit: isHard && purpose !== 'test' && !maxSetShare,
  });
}

// Returns the sets that take the time around the main block.
function defineFillers(entry, hasMainBlock) {
  const defineField = (field) =>
    entry[field] && defineSharedSet(entry[field], entry.sport, entry.restLabel);
  const filler = defineField('filler');
  return {
    // With no set between them, a lead of filler would only split one step in two.
    leadShare: hasMainBlock || entry.leadSet ? entry.leadShare : 0,
    maxLeadSec: entry.maxLeadMin && entry.maxLeadMin * 60,
    leadSet: defineField('leadSet') ?? filler,
    // A test gets no extra tempo.
    tempoSet: entry.purpose === 'test' ? undefined : defineField('tempoSet'),
    longFiller: defineField('longFiller'),
    filler,
    leftoverSet: defineField('leftoverSet'),
  };
}

function getDistanceField({ purpose, isContinuous }) {
  if (purpose === 'raceDistance') return 'raceSwimM';
  return isContinuous ? 'continuousSwimM' : null;
}

/** Returns the sets and progression of a swim, ride or run entry that includes its defaults. */
export function defineSets(entry) {
  const sets = (entry.sets ?? []).map((setEntry) => defineSet(setEntry, entry));
  const isHard = getHighestZone(sets) > MAX_EASY_ZONE;
  const fillers = defineFillers(entry, sets.length > 0);
  return {
    zone: entry.zone ?? getHighestZone([sets[0] ?? fillers.filler]),
    isHard,
    // A swim whose main step is the athlete's non-stop distance.
    isContinuous: Boolean(entry.isContinuous),
    // The prescription field that gives a swim's one main step its distance, if any does.
    distanceField: getDistanceField(entry),
    // By level, the share of that distance that is swum. Absent means all of it.
    distanceShares: entry.distanceShares,
    warmUp: defineWarmUp(entry),
    mainBlock: sets.length > 0 ? defineMainBlock(entry, sets, isHard) : null,
    fillers,
    coolDown: defineSharedSet(entry.coolDown, entry.sport, entry.restLabel),
  };
}
