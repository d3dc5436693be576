// Zod schemas that read numbers as people type them. Their messages are shown beside the field.
// Each takes `limit: { min, max }`, `unit` and `isOptional`; empty optional text parses as null.
import { formatMinutesSeconds } from '@tercet/engine';
import * as z from 'zod';

// What may follow a value, after spaces are removed and letters are lowercased.
const UNIT_SUFFIXES = {
  m: /(m|metres?|meters?)$/,
  km: /(k|km|kms|kilometres?|kilometers?)$/,
  min: /(m|mins?|minutes?)$/,
  hours: /(h|hrs?|hours?)$/,
  W: /(w|watts?)$/,
  bpm: /bpm$/,
  'per km': /(mins?)?((\/|per)km?)?$/,
  'per 100 m': /(mins?)?((\/|per)100m?)?$/,
};

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ]\d{3})+$/;
const MINUTES_SECONDS_PATTERN = /^(\d{1,2})(?:[:'’]([0-5]\d)["”]?|[.,]00?)?$/;

/** Lowercases text and removes its unit and its spaces, except a space between two digits. */
function normalizeText(text, unit) {
  return text
    .toLowerCase()
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?([^\d ]) ?/g, '$1')
    .replace(UNIT_SUFFIXES[unit], '');
}

function parseDecimal(text, unit) {
  if (!DECIMAL_PATTERN.test(text)) return { errorMessage: `Enter a number, in ${unit}.` };
  return { value: Number(text.replace(',', '.')) };
}

function parseInteger(text, unit) {
  if (GROUPED_INTEGER_PATTERN.test(text)) return { value: Number(text.replace(/\D/g, '')) };
  const { value } = parseDecimal(text, unit);
  return Number.isInteger(value)
    ? { value }
    : { errorMessage: `Enter a whole number, in ${unit}.` };
}

function parseMinutesSeconds(text, unit) {
  const match = MINUTES_SECONDS_PATTERN.exec(text);
  if (match) return { value: Number(match[1]) * 60 + Number(match[2] ?? 0) };
  if (/^\d+[.,]\d+$/.test(text)) {
    return { errorMessage: `${text} could mean seconds or part of a minute. Use a colon: m:ss.` };
  }
  const unitText = unit === 'min' ? '' : ` ${unit}`;
  return { errorMessage: `Enter minutes and seconds${unitText}, as m:ss.` };
}

function createQuantitySchema(parseText, formatValue, { limit, unit, isOptional }) {
  const rangeText = `${formatValue(limit.min)} to ${formatValue(limit.max)} ${unit}`;
  return z.string().transform((text, refinement) => {
    if (isOptional && text.trim() === '') return null;
    const { value, errorMessage } = parseText(normalizeText(text, unit), unit);
    if (value >= limit.min && value <= limit.max) return value;
    refinement.addIssue({ code: 'custom', message: errorMessage ?? `Enter ${rangeText}.` });
    return z.NEVER;
  });
}

/** Reads "21,1", "21.1" and "21.1 km" as 21.1. */
export function createDecimalTextSchema(options) {
  return createQuantitySchema(parseDecimal, String, options);
}

/** Reads "1500", "1,500", "1.500" and "1 500 m" as 1500. */
export function createIntegerTextSchema(options) {
  return createQuantitySchema(parseInteger, String, options);
}

/** Reads "5:00", "5:00/km" and "5" as 300 seconds. */
export function createMinutesSecondsTextSchema(options) {
  return createQuantitySchema(parseMinutesSeconds, formatMinutesSeconds, options);
}
