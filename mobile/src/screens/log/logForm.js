// The log form's values and schema. Each field has the name of the log field that it parses to.
import {
  formatDistanceValue,
  getLogDateRange,
  getSportUnit,
  isRecordedLog,
  LIMITS,
  listDates,
  omitAbsentFields,
} from '@tercet/engine';
import findLast from 'lodash/findLast.js';
import * as z from 'zod';

import { createTestResultSchema, getTestResultValues } from '../../utils/testResultForm.js';
import { createDistanceTextSchema, createIntegerTextSchema } from '../../utils/textSchemas.js';

const DEFAULT_SPORT = 'run';

const DISTANCE_SPORTS = ['swim', 'bike', 'run', 'brick'];
export const POWER_SPORTS = ['bike', 'brick'];

// Clears a metric that the chosen sport does not have.
const hiddenFieldSchema = z.string().transform(() => null);

/** Returns the unit in which sport's distance is typed, or undefined when it has no distance. */
export function findDistanceUnit(sport, units) {
  return DISTANCE_SPORTS.includes(sport) ? getSportUnit(sport, units) : undefined;
}

/** Returns the units of a session's test. A swim keeps the pool that it was done in. */
export function getTestUnits({ session, log }, units) {
  if (log?.testResult) return { ...units, poolUnit: log.testResult.poolUnit ?? 'm' };
  return { ...units, poolUnit: session?.poolUnit };
}

function createDistanceSchema(unit) {
  return createDistanceTextSchema({ limit: LIMITS.distanceM, unit, isOptional: true });
}

function createMetricSchema(field, unit, isOptional = true) {
  return createIntegerTextSchema({ limit: LIMITS[field], unit, isOptional });
}

function formatDistanceText(distanceM, unit) {
  return distanceM && unit ? formatDistanceValue(distanceM, unit) : '';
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
export function getLogFormValues(
  { session, log, storedLog, measuredDurationMin, initialDate },
  units,
) {
  const plannedDurationMin = log && isRecordedLog(log) ? null : session?.durationMin;
  const { actualDurationMin, distanceM, avgHr, avgPowerW, feel, rough, testResult } =
    storedLog ?? {};
  const sport = log?.actualSport ?? session?.sport ?? DEFAULT_SPORT;
  return {
    sport,
    date: initialDate,
    actualDurationMin: String(measuredDurationMin ?? actualDurationMin ?? plannedDurationMin ?? ''),
    distanceM: formatDistanceText(distanceM, findDistanceUnit(sport, units)),
    avgHr: String(avgHr ?? ''),
    avgPowerW: String(avgPowerW ?? ''),
    feel: feel ?? null,
    rough: rough ?? false,
    testResult: getTestResultValues(testResult, units),
  };
}

/** Parses the form's values as a log command's input. A recorded workout needs no duration. */
export function createLogFormSchema({ sport, testSport, isRecorded, units, testUnits }) {
  const distanceUnit = findDistanceUnit(sport, units);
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
      testResult: testSport && createTestResultSchema(testSport, testUnits, { isOptional: true }),
    }),
  );
}
