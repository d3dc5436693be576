// Zod schemas over textParsers.js. Their messages are shown beside the field. Each takes `unit`,
// `isOptional` and the parsed value's `limit: { min, max }`; empty optional text parses as null.
import { formatDistanceLimit, formatMinutesSeconds, formatPaceLimit } from '@tercet/engine';
import * as z from 'zod';

import {
  parseDecimal,
  parseDistance,
  parseDuration,
  parseInteger,
  parseMinutesSeconds,
  parsePace,
} from './textParsers.js';

// The units that have notations besides a plain number.
const PARSERS_BY_UNIT = { min: parseDuration, hours: parseDuration };

function formatNumberLimit({ min, max }, unit) {
  return `${min} to ${max} ${unit}`;
}

function formatTimeLimit({ min, max }, unit) {
  return `${formatMinutesSeconds(min)} to ${formatMinutesSeconds(max)} ${unit}`;
}

function createQuantitySchema(parseText, formatLimit, { limit, unit, isOptional }) {
  return z.string().transform((text, refinement) => {
    if (isOptional && text.trim() === '') return null;
    const { value, errorMessage } = parseText(text, unit);
    if (value >= limit.min && value <= limit.max) return value;
    const message = errorMessage ?? `Enter ${formatLimit(limit, unit)}.`;
    refinement.addIssue({ code: 'custom', message });
    return z.NEVER;
  });
}

/** Reads "4,5" and "4:30" as 4.5 hours. */
export function createDecimalTextSchema(options) {
  return createQuantitySchema(
    PARSERS_BY_UNIT[options.unit] ?? parseDecimal,
    formatNumberLimit,
    options,
  );
}

/** Reads "250 W" as 250, and "1h05" as 65 min. */
export function createIntegerTextSchema(options) {
  return createQuantitySchema(
    PARSERS_BY_UNIT[options.unit] ?? parseInteger,
    formatNumberLimit,
    options,
  );
}

/** Reads "5:00", "5.00", "500" and "5" as 300 seconds. */
export function createMinutesSecondsTextSchema(options) {
  return createQuantitySchema(parseMinutesSeconds, formatTimeLimit, options);
}

/** Reads a distance as metres. A unit that the text names wins over the field's. */
export function createDistanceTextSchema(options) {
  return createQuantitySchema(parseDistance, formatDistanceLimit, options);
}

/** Reads a pace as seconds per 100 m or per km. A unit that the text names wins over the field's. */
export function createPaceTextSchema(options) {
  return createQuantitySchema(parsePace, formatPaceLimit, options);
}
