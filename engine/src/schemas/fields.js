// Enumerations, limits and field schemas that commands, forms and the server share.
import * as z from 'zod';

export const TRIATHLON_SPORTS = ['swim', 'bike', 'run'];
export const ACTIVITY_SPORTS = [...TRIATHLON_SPORTS, 'strength'];
export const SESSION_SPORTS = [...ACTIVITY_SPORTS, 'dryland', 'brick'];
export const EQUIPMENT_NAMES = ['pool', 'openWater', 'bike', 'trainer', 'gym', 'band'];
export const RACE_DISTANCES = ['sprint', 'olympic', 'half', 'full', 'fitness', 'custom'];
export const PHASES = ['base', 'build', 'peak', 'taper', 'recovery'];
export const INJURY_SEVERITIES = ['mild', 'moderate', 'severe'];
export const TIME_OFF_CAUSES = ['illness', 'break'];
export const DISTANCE_UNITS = ['km', 'mi'];
export const POOL_UNITS = ['m', 'yd'];

/** Inclusive range of each number that the athlete enters. */
export const LIMITS = {
  sessionsPerWeek: { min: 4, max: 12 },
  currentWeeklyHours: { min: 0, max: 20 },
  startingHours: { min: 2, max: 20 },
  maxWeeklyHours: { min: 2, max: 25 },
  maxDayMinutes: { min: 0, max: 600 },
  longestSwimM: { min: 0, max: 10_000 },
  longestRideMin: { min: 0, max: 600 },
  longestRunMin: { min: 0, max: 600 },
  runThresholdSecPerKm: { min: 150, max: 720 },
  ftpW: { min: 40, max: 600 },
  cssSecPer100m: { min: 55, max: 240 },
  thresholdHr: { min: 100, max: 210 },
  customSwimM: { min: 100, max: 10_000 },
  customBikeKm: { min: 1, max: 360 },
  customRunKm: { min: 0.5, max: 100 },
  actualDurationMin: { min: 1, max: 1440 },
  distanceM: { min: 1, max: 1_000_000 },
  avgHr: { min: 30, max: 230 },
  avgPowerW: { min: 1, max: 1000 },
  feel: { min: 1, max: 5 },
  dayLimitMin: { min: 10, max: 600 },
};

/** The least that maxMinutesByWeekday may allow on longDay: the shortest long ride. */
export const MIN_LONG_DAY_MINUTES = 30;

export const MAX_NOTE_LENGTH = 200;
export const MAX_REQUEST_TEXT_LENGTH = 500;

export function createNumberSchema({ min, max }) {
  return z.number().min(min).max(max);
}

export function createIntegerSchema(limit) {
  return createNumberSchema(limit).int();
}

// PostgreSQL cannot store a NUL character or half of a surrogate pair.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;

/** Returns the schema of typed text up to maxLength. Parsing removes unstorable characters. */
export function createTextSchema(maxLength) {
  return z
    .string()
    .overwrite((text) => text.replace(UNSTORABLE_CHARACTERS, ''))
    .trim()
    .max(maxLength);
}

const SUPPORTED_YEARS = /^(19|20|21)/;

export const idSchema = z.string().regex(/^[\w:.-]{1,150}$/);
export const dateSchema = z.iso.date().regex(SUPPORTED_YEARS);
export const instantSchema = z.iso.datetime({ offset: true }).regex(SUPPORTED_YEARS);
export const weekdaySchema = z.int().min(0).max(6);
export const zoneSchema = z.int().min(1).max(5);
export const equipmentSchema = z.object({
  ...Object.fromEntries(EQUIPMENT_NAMES.map((name) => [name, z.boolean()])),
  band: z.boolean().default(true),
});
