import { CommandError } from '../errors.js';
import { LIMITS } from '../schemas/fields.js';
import { convertToStoredPace } from '../units/convert.js';
import { THRESHOLD_FIELDS } from './thresholdFields.js';

export const FTP_SHARE_OF_TEST_POWER = 0.95;

function calculateCss({ swim400Sec, swim200Sec, poolUnit = 'm' }) {
  // An all-out 400 cannot have a faster pace than an all-out 200.
  if (swim400Sec < 2 * swim200Sec) return NaN;
  return convertToStoredPace(Math.round((swim400Sec - swim200Sec) / 2), poolUnit);
}

// Each formula returns NaN when testResult is impossible or belongs to another sport.
const THRESHOLD_FORMULAS = {
  swim: calculateCss,
  bike: ({ avgPowerW }) => Math.round(avgPowerW * FTP_SHARE_OF_TEST_POWER),
  run: ({ avgPaceSecPerKm }) => Number(avgPaceSecPerKm),
};

/** Returns the profile field and the value that a threshold test of sport gives. */
export function calculateTestThreshold(sport, testResult) {
  const field = THRESHOLD_FIELDS[sport];
  const { min, max } = LIMITS[field];
  const value = THRESHOLD_FORMULAS[sport](testResult);
  if (value >= min && value <= max) return { field, value };

  const received = JSON.stringify(testResult);
  const message = `testResult must give a ${field} from ${min} to ${max}, received ${received}`;
  throw new CommandError('invalidTestResult', message, { sport, field });
}
