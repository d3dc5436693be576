// Zod schemas over textParsers.js. Their messages are shown beside the field.
// Each takes `limit: { min, max }`, `unit` and `isOptional`; empty optional text parses as null.
import { formatMinutesSeconds } from '@tercet/engine';
import mapValues from 'lodash/mapValues.js';
import * as z from 'zod';

import {
  DISTANCE_UNITS,
  parseDecimal,
  parseDistance,
  parseDuration,
  parseInteger,
  parseMinutesSeconds,
} from './textParsers.js';

// The units that have notations besides a plain number.
const PARSERS_BY_UNIT = {
  ...mapValues(DISTANCE_UNITS, () => parseDistance),
  min: parseDuration,
  hours: parseDuration,
};

function createQuantitySchema(parseText, formatValue, { limit, unit, isOptional }) {
  const rangeText = `${formatValue(limit.min)} to ${formatValue(limit.max)} ${unit}`;
  return z.string().transform((text, refinement) => {
    if (isOptional && text.trim() === '') return null;
    const { value, errorMessage } = parseText(text, unit);
    if (value >= limit.min && value <= limit.max) return value;
    refinement.addIssue({ code: 'custom', message: errorMessage ?? `Enter ${rangeText}.` });
    return z.NEVER;
  });
}

/** Reads "21,1" and "21.1 km" as 21.1 km, and "4:30" as 4.5 hours. */
export function createDecimalTextSchema(options) {
  return createQuantitySchema(PARSERS_BY_UNIT[options.unit] ?? parseDecimal, String, options);
}

/** Reads "1,500", "1 500 m" and "1,5 km" as 1500 m, and "1h05" as 65 min. */
export function createIntegerTextSchema(options) {
  return createQuantitySchema(PARSERS_BY_UNIT[options.unit] ?? parseInteger, String, options);
}

/** Reads "5:00", "5.00", "500" and "5" as 300 seconds. */
export function createMinutesSecondsTextSchema(options) {
  return createQuantitySchema(parseMinutesSeconds, formatMinutesSeconds, options);
}
