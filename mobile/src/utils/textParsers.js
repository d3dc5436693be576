// Reads quantities as people type them. Each parser takes `(text, unit)`, where unit is the field's,
// and returns `{ value }` in that unit or an `{ errorMessage }` for the athlete.
import findKey from 'lodash/findKey.js';
import round from 'lodash/round.js';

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

/** A field in one of these units also accepts a value that names another. */
export const DISTANCE_UNITS = {
  m: { lengthM: 1, fractionDigitCount: 0 },
  km: { lengthM: 1000, fractionDigitCount: 3 },
};

const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([.,'’ ]\d{3})+$/;
const WHOLE_MINUTES_PATTERN = /^(\d{1,2})(?:[.,]0)?$/;
const MINUTES_SECONDS_PATTERN = /^(\d{1,2})[:.,'’ ]?([0-5]\d)["”]?$/;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)(?::([0-5]\d))?$/;
const HOURS_MINUTES_PATTERN = /^(\d+)(?:h|hrs?|hours?)([0-5]?\d)$/;

// With no unit, "1:05" is hours and minutes, and from "10:00" up it is minutes and seconds.
const MIN_CLOCK_MINUTES = 10;

/** Lowercases text and removes its spaces, except a space between two digits. */
function normalizeText(text) {
  return text
    .toLowerCase()
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/ ?([^\d ]) ?/g, '$1');
}

function removeUnit(text, unit) {
  return normalizeText(text).replace(UNIT_SUFFIXES[unit], '');
}

function endsWithUnit(text, unit) {
  const valueText = removeUnit(text, unit);
  return /\d$/.test(valueText) && valueText !== normalizeText(text);
}

export function parseDecimal(text, unit) {
  const valueText = removeUnit(text, unit);
  if (!DECIMAL_PATTERN.test(valueText)) return { errorMessage: `Enter a number, in ${unit}.` };
  return { value: Number(valueText.replace(',', '.')) };
}

export function parseInteger(text, unit) {
  const valueText = removeUnit(text, unit);
  if (GROUPED_INTEGER_PATTERN.test(valueText)) {
    return { value: Number(valueText.replace(/\D/g, '')) };
  }
  const { value } = parseDecimal(text, unit);
  if (Number.isInteger(value)) return { value };
  return { errorMessage: `Enter a whole number, in ${unit}.` };
}

/** Reads "1,900" and "1,9 km" as 1900 m. unit is a key of DISTANCE_UNITS. */
export function parseDistance(text, unit) {
  const typedUnit = findKey(DISTANCE_UNITS, (_, name) => endsWithUnit(text, name)) ?? unit;
  const { lengthM, fractionDigitCount } = DISTANCE_UNITS[typedUnit];
  const parseNumber = fractionDigitCount > 0 ? parseDecimal : parseInteger;
  const { value, errorMessage } = parseNumber(text, typedUnit);
  return errorMessage ? { errorMessage } : { value: convertMetresToUnit(value * lengthM, unit) };
}

export function convertMetresToUnit(distanceM, unit) {
  const { lengthM, fractionDigitCount } = DISTANCE_UNITS[unit];
  return round(distanceM / lengthM, fractionDigitCount);
}

/** Returns the minutes of "h:mm:ss", "h:mm" or "mm:ss". typedUnit is null when text names none. */
function parseClockMinutes(valueText, typedUnit) {
  const [first, second, third] = CLOCK_PATTERN.exec(valueText).slice(1).map(Number);
  if (!Number.isNaN(third)) return first * 60 + second + third / 60;
  const isHours = typedUnit ? typedUnit === 'hours' : first < MIN_CLOCK_MINUTES;
  return isHours ? first * 60 + second : first + second / 60;
}

function parseMinutes(text, unit) {
  const namedUnit = ['hours', 'min'].find((name) => endsWithUnit(text, name));
  const typedUnit = namedUnit ?? (unit === 'hours' ? unit : null);
  const valueText = removeUnit(text, namedUnit ?? unit);
  if (CLOCK_PATTERN.test(valueText)) return { value: parseClockMinutes(valueText, typedUnit) };
  const match = HOURS_MINUTES_PATTERN.exec(valueText);
  if (match) return { value: Number(match[1]) * 60 + Number(match[2]) };

  const { value } = parseDecimal(valueText, unit);
  if (value === undefined) {
    const examples = unit === 'hours' ? 'hours, such as 5 or 4:30' : 'minutes, such as 45 or 1h05';
    return { errorMessage: `Enter ${examples}.` };
  }
  if (!typedUnit && !Number.isInteger(value) && value < MIN_CLOCK_MINUTES) {
    return { errorMessage: `${valueText} could mean hours or minutes. Write it like 90 or 1h30.` };
  }
  return { value: typedUnit === 'hours' ? value * 60 : value };
}

/** Reads "52:30", "1h05" and "1.5 h" as whole minutes, or "4:30" as hours. */
export function parseDuration(text, unit) {
  const { value: durationMin, errorMessage } = parseMinutes(text, unit);
  if (errorMessage) return { errorMessage };
  return { value: unit === 'hours' ? round(durationMin / 60, 2) : Math.round(durationMin) };
}

/** Reads "4:30", "4.30", "4,30", "4 30" and "430" as 270 seconds. */
export function parseMinutesSeconds(text, unit) {
  const valueText = removeUnit(text, unit);
  const match = WHOLE_MINUTES_PATTERN.exec(valueText) ?? MINUTES_SECONDS_PATTERN.exec(valueText);
  if (match) return { value: Number(match[1]) * 60 + Number(match[2] ?? 0) };
  if (/^\d+[.,]\d$/.test(valueText)) {
    return {
      errorMessage: `${valueText} could mean seconds or part of a minute. Use two digits for the seconds: m:ss.`,
    };
  }
  const unitText = unit === 'min' ? '' : ` ${unit}`;
  return { errorMessage: `Enter minutes and seconds${unitText}, as m:ss.` };
}
