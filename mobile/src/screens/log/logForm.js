// The log form's values and schema. Each field has the name of the log field that it parses to.
import {
  getLogDateRange,
  isRecordedLog,
  LIMITS,
  listDates,
  omitAbsentFields,
} from '@tercet/engine';
import findLast from 'lodash/findLast.js';
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';

import { createTestResultSchema, getTestResultValues } from '../../utils/testResultForm.js';
import { convertMetresToUnit, DISTANCE_UNITS } from '../../utils/textParsers.js';
import { createDecimalTextSchema, createIntegerTextSchema } from '../../utils/textSchemas.js';

const DEFAULT_SPORT = 'run';

/** The unit in which each sport's distance is typed. Other sports have no distance. */
export const DISTANCE_UNITS_BY_SPORT = { swim: 'm', bike: 'km', run: 'km', brick: 'km' };
export const POWER_SPORTS = ['bike', 'brick'];

// Clears a metric that the chosen sport does not have.
const hiddenFieldSchema = z.string().transform(() => null);

/** Parses text in unit as metres. */
function createDistanceSchema(unit) {
  const limit = mapValues(LIMITS.distanceM, (distanceM) => convertMetresToUnit(distanceM, unit));
  return createDecimalTextSchema({ limit, unit, isOptional: true }).transform(
    (distance) => distance && Math.round(distance * DISTANCE_UNITS[unit].lengthM),
  );
}

function createMetricSchema(field, unit, isOptional = true) {
  return createIntegerTextSchema({ limit: LIMITS[field], unit, isOptional });
}

function formatDistanceText(distanceM, unit) {
  return distanceM && unit ? String(convertMetresToUnit(distanceM, unit)) : '';
}

/** Returns the same distance as text in toUnit, or text itself when it is no distance in fromUnit. */
export function convertDistanceText(text, fromUnit, toUnit) {
  const { data: distanceM } = createDistanceSchema(fromUnit).safeParse(text);
  return distanceM ? formatDistanceText(distanceM, toUnit) : text;
}

/** Returns the latest date, other than its own, on which session can be logged, if any. */
export function findOtherLogDate(training, session, today) {
  const { fromDate, toDate } = getLogDateRange(training, session.id, { today });
  return findLast(listDates(fromDate, toDate), (date) => date !== session.date);
}

/**
 * Returns the form's initial values. They come from storedLog and not from the resolved `log`,
 * because the form's values are synced and a health activity's metrics must not be.
 */
export function getLogFormValues({ session, log, storedLog, measuredDurationMin, initialDate }) {
  const plannedDurationMin = log && isRecordedLog(log) ? null : session?.durationMin;
  const { actualDurationMin, distanceM, avgHr, avgPowerW, feel, rough, testResult } =
    storedLog ?? {};
  const sport = log?.actualSport ?? session?.sport ?? DEFAULT_SPORT;
  return {
    sport,
    date: initialDate,
    actualDurationMin: String(measuredDurationMin ?? actualDurationMin ?? plannedDurationMin ?? ''),
    distanceM: formatDistanceText(distanceM, DISTANCE_UNITS_BY_SPORT[sport]),
    avgHr: String(avgHr ?? ''),
    avgPowerW: String(avgPowerW ?? ''),
    feel: feel ?? null,
    rough: rough ?? false,
    testResult: getTestResultValues(testResult),
  };
}

/** Parses the form's values as a log command's input. A recorded workout needs no duration. */
export function createLogFormSchema({ sport, testSport, isRecorded }) {
  const distanceUnit = DISTANCE_UNITS_BY_SPORT[sport];
  return z.object(
    omitAbsentFields({
      sport: z.string(),
      date: z.string(),
      actualDurationMin: createMetricSchema('actualDurationMin', 'min', isRecorded),
      distanceM: distanceUnit ? createDistanceSchema(distanceUnit) : hiddenFieldSchema,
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
