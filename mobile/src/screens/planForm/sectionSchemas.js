// Each schema parses one section's part of the form's values as input for the engine.
import {
  convertFromMetres,
  convertToMetres,
  equipmentSchema,
  hasTimeOnLongDay,
  LIMITS,
  MIN_LONG_DAY_MINUTES,
  profileInputSchema,
  RACE_DISTANCES,
  TRIATHLON_SPORTS,
  weekdaySchema,
} from '@tercet/engine';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import * as z from 'zod';

import { getCommandErrorMessage } from '../../utils/commandErrorMessages.js';
import {
  createDecimalTextSchema,
  createDistanceTextSchema,
  createIntegerTextSchema,
  createPaceTextSchema,
} from '../../utils/textSchemas.js';

const NO_CUSTOM_LEGS = { customSwimM: null, customBikeKm: null, customRunKm: null };

const distanceSchema = z.enum(RACE_DISTANCES);

export const unitsSchema = z.object(pickProfileSchemas('distanceUnit', 'poolUnit'));

function createKmSchema(limitKm, unit) {
  const limit = mapValues(limitKm, (distanceKm) => convertToMetres(distanceKm, 'km'));
  return createDistanceTextSchema({ limit, unit }).transform((distanceM) =>
    convertFromMetres(distanceM, 'km'),
  );
}

export function createGoalSchema({ distanceUnit, poolUnit }) {
  return z
    .discriminatedUnion('distance', [
      z.object({ distance: distanceSchema.exclude(['custom']) }),
      z.object({
        distance: z.literal('custom'),
        customSwimM: createDistanceTextSchema({ limit: LIMITS.customSwimM, unit: poolUnit }),
        customBikeKm: createKmSchema(LIMITS.customBikeKm, distanceUnit),
        customRunKm: createKmSchema(LIMITS.customRunKm, distanceUnit),
      }),
    ])
    .transform((goal) => ({ ...NO_CUSTOM_LEGS, ...goal }));
}

/** Accepts a date in raceDateRange. Fitness gets a null date. */
export function createRaceDateSchema(raceDateRange) {
  const { minDate, maxDate } = raceDateRange;
  const error = getCommandErrorMessage({ code: 'raceDateOutOfRange', details: raceDateRange });
  return z
    .object({ distance: distanceSchema, date: z.string() })
    .transform(({ distance, date }) => ({ date: distance === 'fitness' ? null : date }))
    .refine(({ date }) => date === null || (date >= minDate && date <= maxDate), {
      path: ['date'],
      error,
    });
}

function createHoursSchema(limit) {
  return createDecimalTextSchema({ limit, unit: 'hours', isOptional: true });
}

function pickProfileSchemas(...fields) {
  return pick(profileInputSchema.shape, fields);
}

export const abilitySchema = z.object({
  currentWeeklyHours: createHoursSchema(LIMITS.currentWeeklyHours),
  ...pickProfileSchemas('longestSwimM', 'longestRideMin', 'longestRunMin'),
});

export const maxHoursSchema = z.object({
  maxWeeklyHours: createHoursSchema(LIMITS.maxWeeklyHours),
});

export const scheduleSchema = z
  .object({
    ...pickProfileSchemas('sessionsPerWeek', 'restDay', 'longDay'),
    maxMinutesByWeekday: profileInputSchema.shape.maxMinutesByWeekday.transform((limits) =>
      limits.some((limit) => limit !== null) ? limits : null,
    ),
    poolWeekdays: z
      .array(weekdaySchema)
      .transform((weekdays) => (weekdays.length > 0 ? weekdays : null)),
  })
  .refine(({ restDay, longDay }) => restDay !== longDay, {
    // The message appears between the two fields, so it is in view whichever one changed.
    path: ['restDay'],
    error: 'Your rest day can’t be your long day. Change one of them.',
  })
  .refine(hasTimeOnLongDay, {
    // The calendar's fields may be collapsed.
    path: ['longDay'],
    error: `Your long day needs at least ${MIN_LONG_DAY_MINUTES} minutes. Pick another day, or raise its time limit below.`,
  });

export const equipmentSectionSchema = z.object({ equipment: equipmentSchema });

export const limiterSchema = z.object({ limiter: z.enum(TRIATHLON_SPORTS) });

export function createThresholdsSchema({ distanceUnit, poolUnit }) {
  return z.object({
    cssSecPer100m: createPaceTextSchema({
      limit: LIMITS.cssSecPer100m,
      unit: poolUnit,
      isOptional: true,
    }),
    ftpW: createIntegerTextSchema({ limit: LIMITS.ftpW, unit: 'W', isOptional: true }),
    runThresholdSecPerKm: createPaceTextSchema({
      limit: LIMITS.runThresholdSecPerKm,
      unit: distanceUnit,
      isOptional: true,
    }),
    thresholdHr: createIntegerTextSchema({
      limit: LIMITS.thresholdHr,
      unit: 'bpm',
      isOptional: true,
    }),
  });
}

/** Returns one schema with the fields and messages of all schemas. */
export function combineSchemas(...schemas) {
  return schemas.reduce((combinedSchema, schema) => z.intersection(combinedSchema, schema));
}
