// The plan form's values: the race and profile fields in one object, with typed numbers as text.
import { addDays, DAYS_PER_WEEK, formatMinutesSeconds, getThresholds } from '@tercet/engine';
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
};

const TEXT_FORMATTERS = {
  customSwimM: String,
  customBikeKm: String,
  customRunKm: String,
  currentWeeklyHours: String,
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
    date:
      fields.date && fields.date > today
        ? fields.date
        : addDays(today, DEFAULT_WEEKS_TO_RACE * DAYS_PER_WEEK),
  };
}

export function getDefaultFormValues(today) {
  return createFormValues(DEFAULT_CHOICES, today);
}

/** Returns the race and profile fields in force, with the thresholds as recalibrated. */
export function getSavedFields(training) {
  return { ...training.race, ...training.profile, ...getThresholds(training) };
}
