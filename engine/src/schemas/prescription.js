import * as z from 'zod';

import {
  createIntegerSchema,
  createNumberSchema,
  idSchema,
  LIMITS,
  TRIATHLON_SPORTS,
} from './fields.js';

/** Below 1 is a movement's easier variation, 1 to 3 its first, and 4 to 9 its harder one. */
export const EXERCISE_LEVEL_LIMITS = { min: -2, max: 9 };

/** Replaces a movement with another, or with itself at an easier variation. */
export const exerciseSwapSchema = z.object({
  movementId: idSchema,
  replacementMovementId: idSchema,
  // The hardest variation to prescribe: 0 is the easier one and 1 the first. Absent is no limit.
  maxVariationIndex: z.int().min(0).max(1).optional(),
});

/** What the baseline stores to build a session's steps on demand. */
export const baselinePrescriptionSchema = z.object({
  templateId: idSchema,
  durationMin: z.int().min(1).max(600),
  // Progression within the template: 0 is lightened, 1 to 3 base, 4 to 6 build, 7 to 9 peak.
  level: z.int().min(0).max(9),
  // Swims only: the CSS, in whole seconds, that the distances were sized for.
  swimPaceSec: createIntegerSchema(LIMITS.cssSecPer100m).optional(),
  // Race-distance swims only: the length of the race's swim leg.
  raceSwimM: createNumberSchema(LIMITS.customSwimM).optional(),
  // Swims of the purpose continuous only: the distance that is swum without stopping.
  continuousSwimM: z.int().min(1).max(LIMITS.longestSwimM.max).optional(),
  // The last minutes of durationMin are a bodyweight block.
  hasStrengthBlock: z.literal(true).optional(),
});

/** A baseline prescription with the changes that adaptation can make. */
export const prescriptionSchema = baselinePrescriptionSchema.extend({
  // The workout is replaced by its easy version.
  maxZone: z.literal(2).optional(),
  // Bricks only: the legs that are replaced by their easy version.
  easyLegs: z
    .array(z.enum(['bike', 'run']))
    .max(2)
    .optional(),
  // Bricks only: the run's part of durationMin, instead of the default for that duration.
  brickRunMin: z.int().min(1).max(60).optional(),
  // The durationMin before a day limit or an injury changed the easy minutes. It sizes the main set.
  fullDurationMin: z.int().min(1).max(600).optional(),
  // Easy minutes that become tempo, as far as they fit.
  extraHardMin: z.int().min(1).max(60).optional(),
  // Exercises that load these sports are dropped.
  injuredSports: z.array(z.enum(TRIATHLON_SPORTS)).max(3).optional(),
  // Sets the variation and repetitions of exercises. Without it, they are the legacy exercises.
  exerciseLevel: createIntegerSchema(EXERCISE_LEVEL_LIMITS).optional(),
  // Selects the warm-up movements and stretches.
  mobilityIndex: z.int().min(0).max(100).optional(),
  // Each band exercise is replaced by its no-band exercise.
  hasNoBand: z.literal(true).optional(),
  exerciseSwaps: z.array(exerciseSwapSchema).max(30).optional(),
});
