// Converts library entries, written as docs/workouts.md describes, into the form that builders use.
import uniq from 'lodash/uniq.js';

import { getLoadedLimbs } from '../builders/mobilitySteps.js';
import { createEmptyWorkout } from '../builders/startWorkout.js';
import { getExercise } from '../exerciseCatalog.js';
import { MAX_EASY_ZONE } from '../load.js';
import { defineSets } from './defineSets.js';
import { BRICK_DEFAULTS, BRICK_RUN_DEFAULTS, ENDURANCE_DEFAULTS } from './enduranceDefaults.js';

// Returns the fields of entry, followed by the content that its builder reads. Every template has
// every field, because objects of one shape are faster to read.
function createTemplate(entry, content) {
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
    isStrenuous: Boolean(entry.isStrenuous),
    equipment,
    anyOfEquipment,
    minLevel: levels[0],
    maxLevel: levels[1],
    minDurationMin: durationsMin[0],
    maxDurationMin: durationsMin[1],
    emptyWorkout: createEmptyWorkout(entry, content.zone),
    isUnknown: false,
    zone: content.zone,
    isHard: content.isHard,
    // Swim, bike and run.
    isContinuous: false,
    distanceField: null,
    distanceShares: null,
    warmUp: null,
    mainBlock: null,
    fillers: null,
    coolDown: null,
    // Brick.
    legs: null,
    // Strength and dryland.
    movementPatterns: null,
    loadedLimbs: null,
    main: null,
    core: null,
    ...content,
  };
}

/** Defines swim, bike or run templates. `sharedFields` has their sport and any other defaults. */
export function defineEnduranceTemplates(sharedFields, entries) {
  return entries.map((ownFields) => {
    const entry = { ...ENDURANCE_DEFAULTS[sharedFields.sport], ...sharedFields, ...ownFields };
    return createTemplate(entry, defineSets(entry));
  });
}

/** Defines bricks. Each entry names one of rideTemplates and describes its own run. */
export function defineBrickTemplates(rideTemplates, entries) {
  return entries.map((entry) => {
    const ride = rideTemplates.find(({ id }) => id === entry.rideTemplateId);
    const runEntry = { ...BRICK_RUN_DEFAULTS, goal: entry.goal, ...entry.run };
    const run = createTemplate(runEntry, defineSets(runEntry));
    return createTemplate(
      { ...BRICK_DEFAULTS, ...entry },
      {
        zone: ride.zone,
        isHard: ride.isHard || run.isHard,
        legs: { bike: ride, run },
      },
    );
  });
}

/** Defines strength or dryland templates. Movement patterns follow the exercises. */
export function defineExerciseTemplates(sharedFields, entries) {
  return entries.map((ownFields) => {
    const entry = { ...sharedFields, ...ownFields };
    const { main, core } = entry;
    const exercises = [...main, ...core].map(({ exerciseId }) => getExercise(exerciseId));
    const zone = Math.max(...main.map((exerciseEntry) => exerciseEntry.zone ?? MAX_EASY_ZONE));
    return createTemplate(entry, {
      zone,
      isHard: zone > MAX_EASY_ZONE,
      movementPatterns: uniq(exercises.map((exercise) => exercise.movementPattern)).sort(),
      loadedLimbs: getLoadedLimbs(main),
      main,
      core,
    });
  });
}
