// The plan form's values: the race and profile fields in one object, with typed numbers as text.
import {
  addDays,
  convertToMetres,
  DAYS_PER_WEEK,
  formatDistanceValue,
  formatMinutesSeconds,
  formatPaceValue,
  getPlanWeeklyHours,
  getRegionUnits,
  getThresholds,
} from '@tercet/engine';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';

const DEFAULT_WEEKS_TO_RACE = 16;

const DEFAULT_CHOICES = {
  distance: 'olympic',
  sessionsPerWeek: 6,
  restDay: 1,
  longDay: 6,
  equipment: { pool: true, openWater: false, bike: true, trainer: false, gym: false, band: true },
  limiter: 'swim',
  longestSwimM: null,
  longestRideMin: null,
  longestRunMin: null,
};

/** Formats 7 as "7" and 7.5 as "7:30". */
function formatHoursText(hours) {
  return formatMinutesSeconds(hours * 60).replace(':00', '');
}

function formatKmText(distanceKm, { distanceUnit }) {
  return formatDistanceValue(convertToMetres(distanceKm, 'km'), distanceUnit);
}

const CONVERTED_TEXT_FORMATTERS = {
  customSwimM: (distanceM, { poolUnit }) => formatDistanceValue(distanceM, poolUnit),
  customBikeKm: formatKmText,
  customRunKm: formatKmText,
  cssSecPer100m: (paceSec, { poolUnit }) => formatPaceValue(paceSec, poolUnit),
  runThresholdSecPerKm: (paceSec, { distanceUnit }) => formatPaceValue(paceSec, distanceUnit),
};

/** The fields whose text is in the athlete's units. */
export const CONVERTED_FIELDS = Object.keys(CONVERTED_TEXT_FORMATTERS);

// Each takes `(value, units)`.
const TEXT_FORMATTERS = {
  ...CONVERTED_TEXT_FORMATTERS,
  currentWeeklyHours: formatHoursText,
  maxWeeklyHours: formatHoursText,
  ftpW: String,
  thresholdHr: String,
};

/** Uses a default race date unless fields.date is after today. */
export function createFormValues(fields, today) {
  return {
    ...pick(fields, Object.keys(DEFAULT_CHOICES), 'distanceUnit', 'poolUnit'),
    ...mapValues(TEXT_FORMATTERS, (format, name) =>
      fields[name] ? format(fields[name], fields) : '',
    ),
    maxMinutesByWeekday: fields.maxMinutesByWeekday ?? Array(DAYS_PER_WEEK).fill(null),
    poolWeekdays: fields.poolWeekdays ?? [],
    date:
      fields.date && fields.date > today
        ? fields.date
        : addDays(today, DEFAULT_WEEKS_TO_RACE * DAYS_PER_WEEK),
  };
}

export function getDefaultFormValues(today, regionCode) {
  return createFormValues({ ...DEFAULT_CHOICES, ...getRegionUnits(regionCode) }, today);
}

/** Returns the current race and profile fields: recalibrated thresholds, and the plan's hours. */
export function getSavedFields(training, today) {
  return {
    ...training.race,
    ...training.profile,
    ...getThresholds(training),
    currentWeeklyHours: getPlanWeeklyHours(training, { today }),
  };
}
