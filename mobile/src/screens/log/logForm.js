// The log form's values and schema. Each field has the name of the log field that it parses to.
import { LIMITS, omitAbsentFields } from '@tercet/engine';
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';

import { createTestResultSchema, getTestResultValues } from '../../utils/testResultForm.js';
import { createDecimalTextSchema, createIntegerTextSchema } from '../../utils/textSchemas.js';

const METRES_PER_KM = 1000;
const DEFAULT_SPORT = 'run';

/** The unit in which each sport's distance is typed. Other sports have no distance. */
export const DISTANCE_UNITS = { swim: 'm', bike: 'km', run: 'km', brick: 'km' };
export const POWER_SPORTS = ['bike', 'brick'];

// Clears a metric that the chosen sport does not have.
const hiddenFieldSchema = z.string().transform(() => null);

const DISTANCE_SCHEMAS_BY_UNIT = {
  m: createIntegerTextSchema({ limit: LIMITS.distanceM, unit: 'm', isOptional: true }),
  km: createDecimalTextSchema({
    limit: mapValues(LIMITS.distanceM, (distanceM) => distanceM / METRES_PER_KM),
    unit: 'km',
    isOptional: true,
  }).transform((distanceKm) => distanceKm && Math.round(distanceKm * METRES_PER_KM)),
};

function createMetricSchema(field, unit, isOptional = true) {
  return createIntegerTextSchema({ limit: LIMITS[field], unit, isOptional });
}

function formatDistanceValue(distanceM, sport) {
  if (!distanceM) return '';
  return String(DISTANCE_UNITS[sport] === 'km' ? distanceM / METRES_PER_KM : distanceM);
}

/**
 * Returns the form's initial values. storedLog must be the stored record, not the resolved log:
 * whatever the form holds is saved and synced, and a health workout's metrics never may be.
 */
export function getLogFormValues({ session, storedLog, today }) {
  const log = storedLog ?? {
    sport: session?.sport ?? DEFAULT_SPORT,
    date: session?.date ?? today,
    actualDurationMin: session?.durationMin,
  };
  return {
    sport: log.sport,
    date: log.date,
    actualDurationMin: String(log.actualDurationMin ?? ''),
    distanceM: formatDistanceValue(log.distanceM, log.sport),
    avgHr: String(log.avgHr ?? ''),
    avgPowerW: String(log.avgPowerW ?? ''),
    feel: log.feel ?? null,
    rough: log.rough ?? false,
    testResult: getTestResultValues(log.testResult),
  };
}

/** Parses the form's values as a log command's input. A recorded workout needs no duration. */
export function createLogFormSchema({ sport, testSport, isRecorded }) {
  return z.object(
    omitAbsentFields({
      sport: z.string(),
      date: z.string(),
      actualDurationMin: createMetricSchema('actualDurationMin', 'min', isRecorded),
      distanceM: DISTANCE_SCHEMAS_BY_UNIT[DISTANCE_UNITS[sport]] ?? hiddenFieldSchema,
      avgHr: createMetricSchema('avgHr', 'bpm'),
      avgPowerW: POWER_SPORTS.includes(sport)
        ? createMetricSchema('avgPowerW', 'W')
        : hiddenFieldSchema,
      feel: z.number().nullable(),
      rough: z.boolean(),
      testResult: testSport && createTestResultSchema(testSport, { isOptional: true }),
    }),
  );
}
