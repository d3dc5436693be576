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
import { profileInputSchema } from './profile.js';
import { raceInputSchema } from './race.js';

const MAX_WEEK_COUNT = 3000;
// Each postponement of an imminent race by a few days lengthens race week.
const MAX_SESSIONS_PER_STORED_WEEK = 1000;
const MAX_UPCOMING_ADJUSTMENT_COUNT = 3000;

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
  swimM: createNumberSchema(LIMITS.customSwimM),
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
  // The part of the goal's rise in weekly hours that came before startingHours were stated.
  risenHours: createNumberSchema(LIMITS.currentWeeklyHours).optional(),
};

export const WEEK_START_FIELDS = Object.keys(WEEK_START_SHAPE);

/** The field of a week that holds each of the profile's hours and lengths when the athlete states it. */
export const START_FIELDS_BY_PROFILE_FIELD = {
  currentWeeklyHours: 'startingHours',
  longestSwimM: 'startingSwimM',
  longestRideMin: 'startingRideMin',
  longestRunMin: 'startingRunMin',
};

const sessionsSchema = z.array(baselineSessionSchema).max(MAX_SESSIONS_PER_STORED_WEEK);

const baselineWeekSchema = z.object({
  index: weekIndexSchema,
  phase: z.enum(PHASES),
  startDate: dateSchema,
  endDate: dateSchema,
  plannedLoad: z.number().min(0).max(100_000),
  ...WEEK_START_SHAPE,
  // The date on which restartPlan stated the start fields.
  restartDate: dateSchema.optional(),
  // Race week only: the race on endDate.
  race: raceLegsSchema.optional(),
  sessions: sessionsSchema,
  // Sessions that an edit left no room for. Later weeks build on them as if they had stayed.
  removedSessions: sessionsSchema.optional(),
});

/** The profile fields that decide which sessions a week has, and on which days. */
export const scheduleSchema = z.object({
  sessionsPerWeek: createIntegerSchema(LIMITS.sessionsPerWeek),
  restDay: weekdaySchema,
  longDay: weekdaySchema,
  limiter: z.enum(TRIATHLON_SPORTS),
  equipment: equipmentSchema,
  ...CALENDAR_SHAPE,
});

// The schedule that sessions were planned with, from startDate to the next period.
const schedulePeriodSchema = scheduleSchema.extend({ startDate: dateSchema });

const EDITABLE_PLAN_SHAPE = {
  // The first week of the preparation for the last goal that the athlete set.
  preparationStartIndex: weekIndexSchema,
  schedulePeriods: z.array(schedulePeriodSchema).min(1).max(MAX_WEEK_COUNT),
  weeks: z.array(baselineWeekSchema).min(1).max(MAX_WEEK_COUNT),
};

// What the edits of `date` replaced. weeks start with the week of `date`. editPlan.js describes
// statedFields, isRestart and hasLogs, and editAdjustments.js describes adjustments.
const checkpointSchema = z.object({
  date: dateSchema,
  profile: profileInputSchema,
  race: raceInputSchema,
  ...EDITABLE_PLAN_SHAPE,
  statedFields: z.array(z.enum(Object.keys(START_FIELDS_BY_PROFILE_FIELD))).max(4),
  isRestart: z.boolean(),
  hasLogs: z.boolean(),
  adjustments: z
    .array(z.object({ id: idSchema, date: dateSchema.optional() }))
    .max(MAX_UPCOMING_ADJUSTMENT_COUNT),
});

/** The stored baseline. */
export const planSchema = z.object({
  id: idSchema,
  raceId: idSchema,
  startDate: dateSchema,
  version: z.int32().min(1),
  ...EDITABLE_PLAN_SHAPE,
  checkpoint: checkpointSchema.optional(),
});
