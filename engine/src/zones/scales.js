// A scale converts an intensity relative to a threshold into a value that the athlete can read.
// `boundaries` are the four relative intensities between the five zones, easiest first.
// calculateValue is unrounded, so that a pace is rounded once, in the unit that it is shown in.
import { formatPaceRange } from '../units/formatDistances.js';
import { THRESHOLD_FIELDS } from './thresholdFields.js';

function multiplyThreshold(threshold, factor) {
  return threshold * factor;
}

function joinWholeValues(values) {
  return values.map(Math.round).join('–');
}

const PACE_SCALE = {
  metric: 'pace',
  easiestPrefix: 'Slower than',
  hardestPrefix: 'Faster than',
};

const OUTPUT_SCALE = {
  calculateValue: multiplyThreshold,
  easiestPrefix: 'Under',
  hardestPrefix: 'Over',
};

export const SPORT_SCALES = {
  // Seconds per 100 m added to CSS.
  swim: {
    ...PACE_SCALE,
    field: THRESHOLD_FIELDS.swim,
    formatValues: (pacesSec, units) => formatPaceRange(pacesSec, 'swim', units),
    boundaries: [15, 8, 3, -2],
    calculateValue: (cssSecPer100m, offsetSec) => cssSecPer100m + offsetSec,
  },
  // Fractions of FTP.
  bike: {
    ...OUTPUT_SCALE,
    metric: 'power',
    field: THRESHOLD_FIELDS.bike,
    formatValues: (powersW) => `${joinWholeValues(powersW)} W`,
    boundaries: [0.56, 0.76, 0.91, 1.05],
  },
  // Multiples of threshold pace.
  run: {
    ...PACE_SCALE,
    field: THRESHOLD_FIELDS.run,
    formatValues: (pacesSec, units) => formatPaceRange(pacesSec, 'run', units),
    boundaries: [1.29, 1.14, 1.06, 0.99],
    calculateValue: multiplyThreshold,
  },
};

export const HEART_RATE_SCALE = {
  ...OUTPUT_SCALE,
  metric: 'heartRate',
  field: 'thresholdHr',
  formatValues: (heartRates) => `${joinWholeValues(heartRates)} bpm`,
  boundaries: [0.81, 0.9, 0.94, 1],
};

/** Returns the pace or power scale of sport, or undefined when its threshold is unknown. */
export function findSportScale(sport, thresholds) {
  const scale = SPORT_SCALES[sport];
  return scale && thresholds[scale.field] ? scale : undefined;
}

/** Returns the heart-rate scale for cycling and running when thresholdHr is known. */
export function findHeartRateScale(sport, thresholds) {
  const isMeasurable = sport === 'bike' || sport === 'run';
  return isMeasurable && thresholds.thresholdHr ? HEART_RATE_SCALE : undefined;
}

/** Formats the value of a profile's threshold field with its unit. */
export function formatThreshold(field, value, units) {
  const scales = [...Object.values(SPORT_SCALES), HEART_RATE_SCALE];
  return scales.find((scale) => scale.field === field).formatValues([value], units);
}

function formatRange(
  { formatValues, easiestPrefix, hardestPrefix },
  [easyValue, hardValue],
  units,
) {
  if (easyValue === null) return `${easiestPrefix} ${formatValues([hardValue], units)}`;
  if (hardValue === null) return `${hardestPrefix} ${formatValues([easyValue], units)}`;
  return formatValues([Math.min(easyValue, hardValue), Math.max(easyValue, hardValue)], units);
}

/** Returns the values between two relative intensities. An undefined intensity is an open end. */
export function calculateRange(scale, thresholds, [easyIntensity, hardIntensity], units) {
  const [easyValue, hardValue] = [easyIntensity, hardIntensity].map((intensity) =>
    intensity === undefined ? null : scale.calculateValue(thresholds[scale.field], intensity),
  );
  const ends = scale.metric === 'pace' ? [hardValue, easyValue] : [easyValue, hardValue];
  const [min, max] = ends.map((value) => value && Math.round(value));
  return {
    metric: scale.metric,
    min,
    max,
    text: formatRange(scale, [easyValue, hardValue], units),
  };
}
