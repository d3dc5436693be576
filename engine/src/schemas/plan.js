import * as z from 'zod';

import { CALENDAR_SHAPE } from './calendar.js';
import {
  createIntegerSchema,
  createNumberSchema,
  dateSchema,
  equipmentSchema,
  idSchema,
  LIMITS,
  PHASES,
  RACE_DISTANCES,
  SESSION_SPORTS,
  TRIATHLON_SPORTS,
  weekdaySchema,
} from './fields.js';
import { baselinePrescriptionSchema } from './prescription.js';

const MAX_WEEK_COUNT = 3000;
// Each postponement of an imminent race by a few days lengthens race week.
const MAX_SESSIONS_PER_STORED_WEEK = 1000;

const weekIndexSchema = z.int().min(1).max(MAX_WEEK_COUNT);

const baselineSessionSchema = baselinePrescriptionSchema.extend({
  // `${date}:${sport before substitution}`
  id: idSchema,
  date: dateSchema,
  sport: z.enum(SESSION_SPORTS),
  isLong: z.boolean(),
  // The template that missing equipment ruled out.
  replacedTemplateId: idSchema.optional(),
});

const raceLegsSchema = z.object({
  distance: z.enum(RACE_DISTANCES),
  swimM: createIntegerSchema(LIMITS.customSwimM),
  bikeKm: createNumberSchema(LIMITS.customBikeKm),
  runKm: createNumberSchema(LIMITS.customRunKm),
  // The legs that the athlete began the preparation unable to do. They are paced easily.
  beginnerSports: z.array(z.enum(TRIATHLON_SPORTS)).min(1).max(3).optional(),
});

// The values from which the plan starts, or starts again, in a week.
const WEEK_START_SHAPE = {
  startingHours: createNumberSchema(LIMITS.startingHours).optional(),
  startingSwimM: createIntegerSchema(LIMITS.longestSwimM).optional(),
  startingRideMin: createIntegerSchema(LIMITS.longestRideMin).optional(),
  startingRunMin: createIntegerSchema(LIMITS.longestRunMin).optional(),
  // Weekly hours that the athlete has held before. Up to them, volume rises as fast as load may.
  regainHours: createNumberSchema(LIMITS.startingHours).optional(),
};

export const WEEK_START_FIELDS = Object.keys(WEEK_START_SHAPE);

const baselineWeekSchema = z.object({
  index: weekIndexSchema,
  phase: z.enum(PHASES),
  startDate: dateSchema,
  endDate: dateSchema,
  plannedLoad: z.number().min(0).max(100_000),
  ...WEEK_START_SHAPE,
  // Race week only: the race on endDate.
  race: raceLegsSchema.optional(),
  sessions: z.array(baselineSessionSchema).max(MAX_SESSIONS_PER_STORED_WEEK),
});

// The schedule and equipment that sessions were planned with, from startDate to the next period.
const schedulePeriodSchema = z.object({
  startDate: dateSchema,
  sessionsPerWeek: createIntegerSchema(LIMITS.sessionsPerWeek),
  restDay: weekdaySchema,
  longDay: weekdaySchema,
  limiter: z.enum(TRIATHLON_SPORTS),
  equipment: equipmentSchema,
  ...CALENDAR_SHAPE,
});

/** The stored baseline. */
export const planSchema = z.object({
  id: idSchema,
  raceId: idSchema,
  startDate: dateSchema,
  version: z.int32().min(1),
  // The first week of the preparation for the current goal.
  preparationStartIndex: weekIndexSchema,
  schedulePeriods: z.array(schedulePeriodSchema).min(1).max(MAX_WEEK_COUNT),
  weeks: z.array(baselineWeekSchema).min(1).max(MAX_WEEK_COUNT),
});
