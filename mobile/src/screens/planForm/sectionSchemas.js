// Each schema parses one section's part of the form's values as input for the engine.
import {
  createIntegerSchema,
  equipmentSchema,
  LIMITS,
  RACE_DISTANCES,
  TRIATHLON_SPORTS,
  weekdaySchema,
} from '@tercet/engine';
import * as z from 'zod';

import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import {
  createDecimalTextSchema,
  createIntegerTextSchema,
  createMinutesSecondsTextSchema,
} from '../../utils/textSchemas.js';

const NO_CUSTOM_LEGS = { customSwimM: null, customBikeKm: null, customRunKm: null };

const distanceSchema = z.enum(RACE_DISTANCES);

export const goalSchema = z
  .discriminatedUnion('distance', [
    z.object({ distance: distanceSchema.exclude(['custom']) }),
    z.object({
      distance: z.literal('custom'),
      customSwimM: createIntegerTextSchema({ limit: LIMITS.customSwimM, unit: 'm' }),
      customBikeKm: createDecimalTextSchema({ limit: LIMITS.customBikeKm, unit: 'km' }),
      customRunKm: createDecimalTextSchema({ limit: LIMITS.customRunKm, unit: 'km' }),
    }),
  ])
  .transform((goal) => ({ ...NO_CUSTOM_LEGS, ...goal }));

/** Accepts a date in raceDateRange, or the already acceptedDate. Fitness gets a null date. */
export function createRaceDateSchema({ raceDateRange, acceptedDate }) {
  const { minDate, maxDate } = raceDateRange;
  const error = getCommandErrorMessage({ code: 'raceDateOutOfRange', details: raceDateRange });
  return z
    .object({ distance: distanceSchema, date: z.string() })
    .transform(({ distance, date }) => ({ date: distance === 'fitness' ? null : date }))
    .refine(
      ({ date }) => date === null || date === acceptedDate || (date >= minDate && date <= maxDate),
      { path: ['date'], error },
    );
}

export const scheduleSchema = z
  .object({
    sessionsPerWeek: createIntegerSchema(LIMITS.sessionsPerWeek),
    restDay: weekdaySchema,
    longDay: weekdaySchema,
    currentWeeklyHours: createDecimalTextSchema({
      limit: LIMITS.currentWeeklyHours,
      unit: 'hours',
      isOptional: true,
    }),
  })
  .refine(({ restDay, longDay }) => restDay !== longDay, {
    // The message appears between the two fields, so it is in view whichever one changed.
    path: ['restDay'],
    error: 'Your rest day can’t be your long day. Change one of them.',
    // By default, invalid hours would skip this check.
    when: () => true,
  });

export const equipmentSectionSchema = z.object({ equipment: equipmentSchema });

export const limiterSchema = z.object({ limiter: z.enum(TRIATHLON_SPORTS) });

export const thresholdsSchema = z.object({
  cssSecPer100m: createMinutesSecondsTextSchema({
    limit: LIMITS.cssSecPer100m,
    unit: 'per 100 m',
    isOptional: true,
  }),
  ftpW: createIntegerTextSchema({ limit: LIMITS.ftpW, unit: 'W', isOptional: true }),
  runThresholdSecPerKm: createMinutesSecondsTextSchema({
    limit: LIMITS.runThresholdSecPerKm,
    unit: 'per km',
    isOptional: true,
  }),
  thresholdHr: createIntegerTextSchema({
    limit: LIMITS.thresholdHr,
    unit: 'bpm',
    isOptional: true,
  }),
});
