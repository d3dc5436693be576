import * as z from 'zod';

import { CALENDAR_SHAPE } from './calendar.js';
import {
  createIntegerSchema,
  createNumberSchema,
  dateSchema,
  DISTANCE_UNITS,
  equipmentSchema,
  idSchema,
  instantSchema,
  LIMITS,
  MIN_LONG_DAY_MINUTES,
  POOL_UNITS,
  TRIATHLON_SPORTS,
  weekdaySchema,
} from './fields.js';

export const MAX_PAST_THRESHOLD_COUNT = 20;
const MAX_MERGED_FIELD_COUNT = 200;

function createNullableIntegerSchema(field) {
  return createIntegerSchema(LIMITS[field]).nullable().default(null);
}

function createNullableNumberSchema(field) {
  return createNumberSchema(LIMITS[field]).nullable().default(null);
}

const THRESHOLD_SHAPE = {
  runThresholdSecPerKm: createNullableNumberSchema('runThresholdSecPerKm'),
  ftpW: createNullableIntegerSchema('ftpW'),
  cssSecPer100m: createNullableNumberSchema('cssSecPer100m'),
  thresholdHr: createNullableIntegerSchema('thresholdHr'),
};

export function hasTimeOnLongDay({ maxMinutesByWeekday, longDay }) {
  return (maxMinutesByWeekday?.[longDay] ?? Infinity) >= MIN_LONG_DAY_MINUTES;
}

/** The profile fields that the athlete enters. */
export const profileInputSchema = z
  .object({
    sessionsPerWeek: createIntegerSchema(LIMITS.sessionsPerWeek),
    restDay: weekdaySchema,
    longDay: weekdaySchema,
    currentWeeklyHours: createNullableNumberSchema('currentWeeklyHours'),
    // What the athlete can do now, the swim without stopping. 0 is "not yet".
    longestSwimM: createNullableIntegerSchema('longestSwimM'),
    longestRideMin: createNullableIntegerSchema('longestRideMin'),
    longestRunMin: createNullableIntegerSchema('longestRunMin'),
    ...CALENDAR_SHAPE,
    limiter: z.enum(TRIATHLON_SPORTS),
    equipment: equipmentSchema,
    ...THRESHOLD_SHAPE,
    // The units in which rides and runs, and swims, are shown and typed. Stored values are metric.
    distanceUnit: z.enum(DISTANCE_UNITS).default('km'),
    poolUnit: z.enum(POOL_UNITS).default('m'),
  })
  .refine((profile) => profile.restDay !== profile.longDay, {
    path: ['longDay'],
    error: 'longDay must differ from restDay',
  })
  .refine(hasTimeOnLongDay, {
    path: ['maxMinutesByWeekday'],
    error: `maxMinutesByWeekday must be at least ${MIN_LONG_DAY_MINUTES} on longDay`,
  });

const thresholdEntriesSchema = z.partialRecord(
  z.enum(TRIATHLON_SPORTS),
  z.object({ date: dateSchema, enteredAt: instantSchema }),
);

const pastThresholdsSchema = z.object({
  raceDate: dateSchema,
  ...THRESHOLD_SHAPE,
  thresholdEntries: thresholdEntriesSchema,
});

const fieldUpdatedAtsSchema = z
  .record(idSchema, instantSchema)
  .refine((instants) => Object.keys(instants).length <= MAX_MERGED_FIELD_COUNT, {
    error: `fieldUpdatedAts must have at most ${MAX_MERGED_FIELD_COUNT} keys`,
  });

/** The stored profile. */
export const profileSchema = profileInputSchema.safeExtend({
  id: idSchema,
  // When the athlete last entered each sport's threshold. Earlier logs do not recalibrate it.
  thresholdEntries: thresholdEntriesSchema.default({}),
  // The thresholds that the profile had on the day of a past race and has replaced since.
  pastThresholds: z.array(pastThresholdsSchema).max(MAX_PAST_THRESHOLD_COUNT).optional(),
  // When each merged field, such as `race.date`, was last edited.
  fieldUpdatedAts: fieldUpdatedAtsSchema.optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
