import * as z from 'zod';

import {
  createNumberSchema,
  dateSchema,
  idSchema,
  instantSchema,
  LIMITS,
  RACE_DISTANCES,
} from './fields.js';

function listRequiredFields(distance) {
  if (distance === 'fitness') return [];
  return distance === 'custom' ? ['date', 'customSwimM', 'customBikeKm', 'customRunKm'] : ['date'];
}

/** The race fields that the athlete enters. */
export const raceInputSchema = z
  .object({
    distance: z.enum(RACE_DISTANCES),
    customSwimM: createNumberSchema(LIMITS.customSwimM).nullable().default(null),
    customBikeKm: createNumberSchema(LIMITS.customBikeKm).nullable().default(null),
    customRunKm: createNumberSchema(LIMITS.customRunKm).nullable().default(null),
    date: dateSchema.nullable().default(null),
  })
  .superRefine((race, refinement) => {
    for (const field of listRequiredFields(race.distance)) {
      if (race[field] !== null) continue;
      const message = `${field} is required when distance is ${race.distance}`;
      refinement.addIssue({ code: 'custom', path: [field], message });
    }
  });

/** The stored race. */
export const raceSchema = raceInputSchema.safeExtend({ id: idSchema, updatedAt: instantSchema });
