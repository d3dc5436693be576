import * as z from 'zod';

import { createIntegerSchema, idSchema, LIMITS, TRIATHLON_SPORTS } from './fields.js';

/** What the baseline stores to build a session's steps on demand. */
export const baselinePrescriptionSchema = z.object({
  templateId: idSchema,
  durationMin: z.int().min(1).max(600),
  // Progression within the template: 0 is lightened, 1 to 3 base, 4 to 6 build, 7 to 9 peak.
  level: z.int().min(0).max(9),
  // Swims only: the CSS that the distances were sized for.
  swimPaceSec: createIntegerSchema(LIMITS.cssSecPer100m).optional(),
  // Race-distance swims only: the length of the race's swim leg.
  raceSwimM: createIntegerSchema(LIMITS.customSwimM).optional(),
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
  // Easy minutes that become tempo, as far as they fit.
  extraHardMin: z.int().min(1).max(60).optional(),
  // Exercises that load these sports are dropped.
  injuredSports: z.array(z.enum(TRIATHLON_SPORTS)).max(3).optional(),
});
