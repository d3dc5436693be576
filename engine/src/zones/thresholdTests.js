import { CommandError } from '../errors.js';
import { LIMITS } from '../schemas/fields.js';
import { THRESHOLD_FIELDS } from './thresholdFields.js';

export const FTP_SHARE_OF_TEST_POWER = 0.95;

// Each formula returns NaN when testResult is impossible or belongs to another sport.
const THRESHOLD_FORMULAS = {
  // An all-out 400 m cannot have a faster pace than an all-out 200 m.
  swim: ({ swim400Sec, swim200Sec }) =>
    swim400Sec >= 2 * swim200Sec ? (swim400Sec - swim200Sec) / 2 : NaN,
  bike: ({ avgPowerW }) => avgPowerW * FTP_SHARE_OF_TEST_POWER,
  run: ({ avgPaceSecPerKm }) => Number(avgPaceSecPerKm),
};

/** Returns the profile field and the value that a threshold test of sport gives. */
export function calculateTestThreshold(sport, testResult) {
  const field = THRESHOLD_FIELDS[sport];
  const { min, max } = LIMITS[field];
  const value = Math.round(THRESHOLD_FORMULAS[sport](testResult));
  if (value >= min && value <= max) return { field, value };

  const received = JSON.stringify(testResult);
  const message = `testResult must give a ${field} from ${min} to ${max}, received ${received}`;
  throw new CommandError('invalidTestResult', message, { sport, field });
}
