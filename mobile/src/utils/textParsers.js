// Reads quantities as people type them. Each parser takes `(text, unit)`, where unit is the field's,
// and returns `{ value }` or an `{ errorMessage }` for the athlete. A distance or a pace is returned
// as it is stored, and any other value in unit.
import {
  convertToMetres,
  convertToStoredPace,
  DISTANCE_UNITS,
  FIELD_FRACTION_DIGIT_COUNTS,
  formatPaceUnit,
  PACE_DISTANCE_LABELS,
  POOL_UNITS,
} from '@tercet/engine';
import round from 'lodash/round.js';

// What may follow a value, after spaces are removed and letters are lowercased.
const UNIT_SUFFIXES = {
  m: /(m|metres?|meters?)$/,
  yd: /(y|yds?|yards?)$/,
  km: /(k|km|kms|kilometres?|kilometers?)$/,
  mi: /(mi|miles?)$/,
  min: /(m|mins?|minutes?)$/,
  hours: /(h|hrs?|hours?)$/,
  W: /(w|watts?)$/,
  bpm: /bpm$/,
};

// What may follow a pace, by the unit that it names.
const PACE_SUFFIXES = {
  m: /(\/|per)100(m|metres|meters)$/,
  yd: /(\/|per)100(y|yds?|yards)$/,
  km: /(\/|per)(k|km|kilometre|kilometer)$/,
  mi: /(\/|per)(mi|mile)$/,
};
const UNITLESS_SWIM_PACE_SUFFIX = /(\/|per)100$/;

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

/** Reads "1,900" in unit m, and "1,9 km" in any unit, as 1900 metres. */
export function parseDistance(text, unit) {
  const typedUnit =
    [...POOL_UNITS, ...DISTANCE_UNITS].find((name) => endsWithUnit(text, name)) ?? unit;
  const parseNumber = FIELD_FRACTION_DIGIT_COUNTS[typedUnit] > 0 ? parseDecimal : parseInteger;
  const { value, errorMessage } = parseNumber(text, typedUnit);
  return errorMessage ? { errorMessage } : { value: convertToMetres(value, typedUnit) };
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
  const valueText = removeUnit(text, 'min');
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

/** Reads "9:00" in unit mi, and "9:00/mile" in unit km too, as 335.54 seconds per km. */
export function parsePace(text, unit) {
  const isSwimPace = POOL_UNITS.includes(unit);
  const paceText = normalizeText(text);
  const namedUnit = (isSwimPace ? POOL_UNITS : DISTANCE_UNITS).find((name) =>
    PACE_SUFFIXES[name].test(paceText),
  );
  const defaultSuffix = isSwimPace ? UNITLESS_SWIM_PACE_SUFFIX : '';
  const timeText = paceText.replace(PACE_SUFFIXES[namedUnit] ?? defaultSuffix, '');
  const typedUnit = namedUnit ?? unit;
  const { value, errorMessage } = parseMinutesSeconds(timeText, formatPaceUnit(typedUnit));
  return errorMessage ? { errorMessage } : { value: convertToStoredPace(value, typedUnit) };
}

/** Returns the text of a distance with unit added, unless it is invalid or names a unit already. */
export function addDistanceUnit(text, unit) {
  const namedText = `${text.trim()} ${unit}`;
  return parseDistance(namedText, unit).errorMessage ? text : namedText;
}

/** Returns the text of a pace with unit added, unless it is invalid or names a unit already. */
export function addPaceUnit(text, unit) {
  const timeText = normalizeText(text).replace(UNITLESS_SWIM_PACE_SUFFIX, '');
  const namedText = `${timeText}/${PACE_DISTANCE_LABELS[unit]}`;
  return parsePace(namedText, unit).errorMessage ? text : namedText;
}
