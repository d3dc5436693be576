// The plan form's values: the race and profile fields in one object, with typed numbers as text.
import {
  addDays,
  DAYS_PER_WEEK,
  formatMinutesSeconds,
  getPlanWeeklyHours,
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

const TEXT_FORMATTERS = {
  customSwimM: String,
  customBikeKm: String,
  customRunKm: String,
  currentWeeklyHours: formatHoursText,
  maxWeeklyHours: formatHoursText,
  cssSecPer100m: formatMinutesSeconds,
  ftpW: String,
  runThresholdSecPerKm: formatMinutesSeconds,
  thresholdHr: String,
};

/** Uses a default race date unless fields.date is after today. */
export function createFormValues(fields, today) {
  return {
    ...pick(fields, Object.keys(DEFAULT_CHOICES)),
    ...mapValues(TEXT_FORMATTERS, (format, name) => (fields[name] ? format(fields[name]) : '')),
    maxMinutesByWeekday: fields.maxMinutesByWeekday ?? Array(DAYS_PER_WEEK).fill(null),
    poolWeekdays: fields.poolWeekdays ?? [],
    date:
      fields.date && fields.date > today
        ? fields.date
        : addDays(today, DEFAULT_WEEKS_TO_RACE * DAYS_PER_WEEK),
  };
}

export function getDefaultFormValues(today) {
  return createFormValues(DEFAULT_CHOICES, today);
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
