// The values and schema of TestResultFields. A form holds both under the key `testResult`.
import {
  calculateTestThreshold,
  CommandError,
  formatMinutesSeconds,
  formatPaceValue,
  LIMITS,
} from '@tercet/engine';
import findKey from 'lodash/findKey.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import * as z from 'zod';

import {
  createIntegerTextSchema,
  createMinutesSecondsTextSchema,
  createPaceTextSchema,
} from './textSchemas.js';

const TIME_FIELD = { createSchema: createMinutesSecondsTextSchema, format: formatMinutesSeconds };
const INTEGER_FIELD = { createSchema: createIntegerTextSchema, format: String };
const PACE_FIELD = { createSchema: createPaceTextSchema, format: formatPaceValue };

function getFields({ distanceUnit }) {
  return {
    swim400Sec: { ...TIME_FIELD, limit: { min: 180, max: 1200 }, unit: 'min' },
    swim200Sec: { ...TIME_FIELD, limit: { min: 90, max: 600 }, unit: 'min' },
    avgPowerW: { ...INTEGER_FIELD, limit: LIMITS.avgPowerW, unit: 'W' },
    avgPaceSecPerKm: { ...PACE_FIELD, limit: LIMITS.runThresholdSecPerKm, unit: distanceUnit },
  };
}

const FIELD_NAMES_BY_SPORT = {
  swim: ['swim400Sec', 'swim200Sec'],
  bike: ['avgPowerW'],
  run: ['avgPaceSecPerKm'],
};

const IMPOSSIBLE_RESULT_MESSAGES = {
  swim: 'Check both times: the 400 should take a little over twice as long as the 200.',
  bike: `That would put your FTP outside ${LIMITS.ftpW.min} to ${LIMITS.ftpW.max} W.`,
  run: 'That pace isn’t possible for a 30-minute run.',
};

/** Returns the text of every field for a stored testResult; without one, the fields are empty. */
export function getTestResultValues(testResult, units) {
  return mapValues(getFields(units), ({ format, unit }, name) =>
    testResult?.[name] ? format(testResult[name], unit) : '',
  );
}

/** Returns the sports that have text in any of their fields. */
export function listTypedSports(texts) {
  return Object.keys(FIELD_NAMES_BY_SPORT).filter((sport) =>
    FIELD_NAMES_BY_SPORT[sport].some((name) => texts[name].trim() !== ''),
  );
}

function isEmptyResult(testResult) {
  return Object.values(testResult).every((value) => value === null);
}

function findResultIssue(sport, testResult) {
  const emptyFieldName = findKey(testResult, (value) => value === null);
  if (emptyFieldName) return { path: [emptyFieldName], message: 'Enter both times, or neither.' };
  try {
    calculateTestThreshold(sport, testResult);
    return null;
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    const path = FIELD_NAMES_BY_SPORT[sport].slice(-1);
    return { path, message: IMPOSSIBLE_RESULT_MESSAGES[sport] };
  }
}

/** Parses sport's fields as the engine's testResult. With isOptional, empty fields parse as null. */
export function createTestResultSchema(sport, units, { isOptional = false } = {}) {
  const shape = mapValues(
    pick(getFields(units), FIELD_NAMES_BY_SPORT[sport]),
    ({ createSchema, limit, unit }) => createSchema({ limit, unit, isOptional }),
  );
  return z.object(shape).transform((values, refinement) => {
    if (isEmptyResult(values)) return null;
    const isInYards = sport === 'swim' && units.poolUnit === 'yd';
    const testResult = isInYards ? { ...values, poolUnit: 'yd' } : values;
    const issue = findResultIssue(sport, testResult);
    if (issue) refinement.addIssue({ code: 'custom', ...issue });
    return testResult;
  });
}
