// Converts the sets of a swim, bike or run entry into steps, and orders their progression.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';

import { RACE_EFFORTS } from '../../zones/raceEfforts.js';
import { createRestStep, createSet, listBlockSizes } from '../builders/sets.js';
import { MAX_EASY_ZONE } from '../load.js';

// Swim repeats up to this distance come in pairs, as swimmers write them.
const MAX_PAIRED_DISTANCE_M = 100;

// A swim step's durationSec is 0 until swimPacing.js times it for a swimmer.
function createEffortStep(effort, { sport, goal }) {
  const { label, workMin = 0, workSec = workMin * 60, zone, distanceM, targetText } = effort;
  const isRacePace = zone === 'race';
  const targetZone = isRacePace ? RACE_EFFORTS[goal][sport].zone : zone;
  const step = { label, durationSec: workSec, targetZone };
  if (distanceM) step.distanceM = distanceM;
  if (isRacePace) step.raceGoal = goal;
  if (targetText) step.targetText = targetText;
  if (effort.isDrill) step.isDrill = true;
  return step;
}

function defineSet(setEntry, entry) {
  const { label, efforts = [setEntry], restMin = 0, restSec = restMin * 60 } = setEntry;
  const steps = efforts.map((effort) => createEffortStep(effort, entry));
  if (restSec === 0) return createSet(label, steps);

  const isPaired = entry.sport === 'swim' && sumBy(efforts, 'distanceM') <= MAX_PAIRED_DISTANCE_M;
  const restStep = createRestStep(setEntry.restLabel ?? entry.restLabel, restSec);
  return createSet(label, [...steps, restStep], isPaired ? 2 : 1);
}

function defineWarmUp(entry) {
  const steps = entry.warmUp.map((setEntry) => {
    const { label, count: repeatCount } = setEntry;
    if (!repeatCount) return createEffortStep(setEntry, entry);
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
  return sortBy(units, 'position').map(({ setIndex }) => setIndex);
}

function getHighestZone(sets) {
  return Math.max(...sets.flatMap(({ steps }) => steps.map((step) => step.targetZone)));
}

/** Returns the sets and progression of a swim, ride or run entry that includes its defaults. */
export function defineSets(entry) {
  const { sets: setEntries = [] } = entry;
  const defineField = (field) => entry[field] && defineSet(entry[field], entry);
  const sets = setEntries.map((setEntry) => defineSet(setEntry, entry));
  const unitCounts = setEntries.map(({ counts }, setIndex) =>
    counts.map((count) => Math.ceil(count / sets[setIndex].groupSize)),
  );
  const unitOrder = createUnitOrder(unitCounts);
  const filler = defineField('filler');
  return {
    zone: entry.zone ?? getHighestZone([sets[0] ?? filler]),
    isHard: getHighestZone(sets) > MAX_EASY_ZONE,
    warmUp: defineWarmUp(entry),
    leadSet: defineField('leadSet') ?? filler,
    // With no set between them, a lead of filler would only split one step in two.
    leadShare: sets.length > 0 || entry.leadSet ? entry.leadShare : 0,
    maxLeadSec: (entry.maxLeadMin ?? Infinity) * 60,
    sets,
    // The greatest share of the session that the sets take.
    maxSetShare: entry.maxSetShare ?? 1,
    // A swim whose first set takes its distance from the prescription's continuousSwimM.
    isContinuous: Boolean(entry.isContinuous),
    // By level, the share of continuousSwimM that is swum. Absent means all of it.
    distanceShares: entry.distanceShares,
    unitOrder,
    mainSizes: listBlockSizes(sets, unitOrder),
    baseUnitCount: sumBy(unitCounts, ([baseCount]) => baseCount),
    tempoSet: defineField('tempoSet'),
    longFiller: defineField('longFiller'),
    filler,
    leftoverSet: defineField('leftoverSet'),
    coolDown: createEffortStep({ label: 'Cool-down', zone: 1, ...entry.coolDown }, entry),
  };
}
