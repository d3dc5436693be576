import * as z from 'zod';

import {
  createIntegerSchema,
  createNumberSchema,
  dateSchema,
  equipmentSchema,
  idSchema,
  instantSchema,
  LIMITS,
  TRIATHLON_SPORTS,
  weekdaySchema,
} from './fields.js';

function createThresholdSchema(field) {
  return createIntegerSchema(LIMITS[field]).nullable().default(null);
}

/** The profile fields that the athlete enters. */
export const profileInputSchema = z
  .object({
    sessionsPerWeek: createIntegerSchema(LIMITS.sessionsPerWeek),
    restDay: weekdaySchema,
    longDay: weekdaySchema,
    currentWeeklyHours: createNumberSchema(LIMITS.currentWeeklyHours).nullable().default(null),
    limiter: z.enum(TRIATHLON_SPORTS),
    equipment: equipmentSchema,
    runThresholdSecPerKm: createThresholdSchema('runThresholdSecPerKm'),
    ftpW: createThresholdSchema('ftpW'),
    cssSecPer100m: createThresholdSchema('cssSecPer100m'),
    thresholdHr: createThresholdSchema('thresholdHr'),
  })
  .refine((profile) => profile.restDay !== profile.longDay, {
    path: ['longDay'],
    error: 'longDay must differ from restDay',
  });

const thresholdEntrySchema = z.object({ date: dateSchema, enteredAt: instantSchema });

/** The stored profile. */
export const profileSchema = profileInputSchema.safeExtend({
  id: idSchema,
  // When the athlete last entered each sport's threshold. Earlier logs do not recalibrate it.
  thresholdEntries: z.partialRecord(z.enum(TRIATHLON_SPORTS), thresholdEntrySchema).default({}),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
