import * as z from 'zod';

import { CALENDAR_SHAPE } from './calendar.js';
import {
  createIntegerSchema,
  createNumberSchema,
  dateSchema,
  equipmentSchema,
  idSchema,
  instantSchema,
  LIMITS,
  MIN_LONG_DAY_MINUTES,
  TRIATHLON_SPORTS,
  weekdaySchema,
} from './fields.js';

function createNullableIntegerSchema(field) {
  return createIntegerSchema(LIMITS[field]).nullable().default(null);
}

export function hasTimeOnLongDay({ maxMinutesByWeekday, longDay }) {
  return (maxMinutesByWeekday?.[longDay] ?? Infinity) >= MIN_LONG_DAY_MINUTES;
}

/** The profile fields that the athlete enters. */
export const profileInputSchema = z
  .object({
    sessionsPerWeek: createIntegerSchema(LIMITS.sessionsPerWeek),
    restDay: weekdaySchema,
    longDay: weekdaySchema,
    currentWeeklyHours: createNumberSchema(LIMITS.currentWeeklyHours).nullable().default(null),
    // What the athlete can do now, the swim without stopping. 0 is "not yet".
    longestSwimM: createNullableIntegerSchema('longestSwimM'),
    longestRideMin: createNullableIntegerSchema('longestRideMin'),
    longestRunMin: createNullableIntegerSchema('longestRunMin'),
    ...CALENDAR_SHAPE,
    limiter: z.enum(TRIATHLON_SPORTS),
    equipment: equipmentSchema,
    runThresholdSecPerKm: createNullableIntegerSchema('runThresholdSecPerKm'),
    ftpW: createNullableIntegerSchema('ftpW'),
    cssSecPer100m: createNullableIntegerSchema('cssSecPer100m'),
    thresholdHr: createNullableIntegerSchema('thresholdHr'),
  })
  .refine((profile) => profile.restDay !== profile.longDay, {
    path: ['longDay'],
    error: 'longDay must differ from restDay',
  })
  .refine(hasTimeOnLongDay, {
    path: ['maxMinutesByWeekday'],
    error: `maxMinutesByWeekday must be at least ${MIN_LONG_DAY_MINUTES} on longDay`,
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
