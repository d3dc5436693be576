// Converts library entries, written as docs/workouts.md describes, into the form that builders use.
import range from 'lodash/range.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { RACE_EFFORTS } from '../../zones/raceEfforts.js';
import { createRestStep, createSet } from '../builders/sets.js';
import { getExercise } from '../exerciseCatalog.js';
import { MAX_EASY_ZONE } from '../load.js';
import { BRICK_DEFAULTS, BRICK_RUN_DEFAULTS, ENDURANCE_DEFAULTS } from './enduranceDefaults.js';

// Returns the fields that every template has.
function createTemplateHeader(entry) {
  const { id, sport, purpose, title, description, goal, audience, easyTemplateId } = entry;
  const { equipment = [], anyOfEquipment = [], levels = [0, 9], durationsMin } = entry;
  return {
    id,
    sport,
    purpose,
    title,
    description,
    goal,
    audience,
    easyTemplateId,
    equipment,
    anyOfEquipment,
    minLevel: levels[0],
    maxLevel: levels[1],
    minDurationMin: durationsMin[0],
    maxDurationMin: durationsMin[1],
  };
}

// A swim step's durationSec is 0 until the builder times it for a swimmer.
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
  if (restSec > 0) steps.push(createRestStep(setEntry.restLabel ?? entry.restLabel, restSec));
  return createSet(label, steps);
}

// Returns the set index of each repetition, in the order in which a workout gains them: those of
// level 1 first, and within each group in proportion, so that every set grows at the same rate.
function createRepetitionOrder(setEntries) {
  const repetitions = setEntries.flatMap(({ counts: [baseCount, peakCount] }, setIndex) =>
    range(peakCount).map((index) => ({
      setIndex,
      position:
        index < baseCount ? index / baseCount : 1 + (index - baseCount) / (peakCount - baseCount),
    })),
  );
  return sortBy(repetitions, 'position').map(({ setIndex }) => setIndex);
}

function getHighestZone(sets) {
  return Math.max(...sets.flatMap(({ steps }) => steps.map((step) => step.targetZone)));
}

function defineWarmUp(entry) {
  const { warmUp, warmUpSet } = entry;
  if (warmUp) return { warmUp: defineSet({ label: 'Warm-up', efforts: warmUp }, entry) };
  if (!warmUpSet) return {};
  return { warmUpSet: { ...defineSet(warmUpSet, entry), repeatCount: warmUpSet.count } };
}

// Returns the sets and progression of a swim, ride or run entry that includes its defaults.
function defineStructure(entry) {
  const { sets: setEntries = [], leadShare } = entry;
  const sets = setEntries.map((setEntry) => defineSet(setEntry, entry));
  const filler = defineSet(entry.filler, entry);
  const leadSet = entry.leadSet ? defineSet(entry.leadSet, entry) : filler;
  return {
    zone: getHighestZone([sets[0] ?? filler]),
    isHard: getHighestZone(sets) > MAX_EASY_ZONE,
    parts: { sets, leadSet, filler, tempoSet: defineSet(entry.tempoSet, entry) },
    leadShare,
    repetitionOrder: createRepetitionOrder(setEntries),
    baseRepetitionCount: sumBy(setEntries, ({ counts }) => counts[0]),
    ...defineWarmUp(entry),
  };
}

/** Defines swim, bike or run templates. `sharedFields` has their sport and any other defaults. */
export function defineEnduranceTemplates(sharedFields, entries) {
  return entries.map((ownFields) => {
    const entry = { ...ENDURANCE_DEFAULTS[sharedFields.sport], ...sharedFields, ...ownFields };
    return { ...createTemplateHeader(entry), ...defineStructure(entry) };
  });
}

/** Defines bricks. Each entry names one of rideTemplates and describes its own run. */
export function defineBrickTemplates(rideTemplates, entries) {
  return entries.map((entry) => {
    const ride = rideTemplates.find(({ id }) => id === entry.rideTemplateId);
    const run = defineStructure({ ...BRICK_RUN_DEFAULTS, goal: entry.goal, ...entry.run });
    return {
      ...createTemplateHeader({ ...BRICK_DEFAULTS, ...entry }),
      zone: ride.zone,
      isHard: ride.isHard || run.isHard,
      rideTemplateId: ride.id,
      run,
    };
  });
}

/** Defines strength or dryland templates. Equipment and movement patterns follow the exercises. */
export function defineExerciseTemplates(sharedFields, entries) {
  return entries.map((ownFields) => {
    const entry = { ...sharedFields, ...ownFields };
    const { mobility, main, core } = entry;
    const exercises = [...main, ...core].map(({ exerciseId }) => getExercise(exerciseId));
    const equipment = uniq(exercises.flatMap((exercise) => exercise.equipment));
    const zone = Math.max(...main.map((exerciseEntry) => exerciseEntry.zone ?? MAX_EASY_ZONE));
    return {
      ...createTemplateHeader({ ...entry, equipment }),
      zone,
      isHard: zone > MAX_EASY_ZONE,
      movementPatterns: uniq(exercises.map((exercise) => exercise.movementPattern)).sort(),
      mobility,
      main,
      core,
    };
  });
}
