// Refuses logs whose fields are each in range but cannot be true together.
import { CommandError } from '../../errors.js';
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { calculateTestThreshold } from '../../zones/thresholdTests.js';

// Above what a professional holds for a session: 0:40 per 100 m, 80 km/h and 2:13 per km.
const MAX_SPEEDS_M_PER_SEC = { swim: 2.5, bike: 22.2, brick: 22.2, run: 7.5 };
// Catches kilometres typed as metres.
const MIN_SPEED_M_PER_SEC = 0.02;

export function assertLogDate(state, date, context) {
  if (date > context.today) {
    const message = `date ${date} is after today, ${context.today}`;
    throw new CommandError('logInFuture', message, { field: 'date', date });
  }
  const minDate = state.plan.startDate;
  if (date < minDate) {
    const message = `date ${date} is before the plan's startDate, ${minDate}`;
    throw new CommandError('logBeforePlan', message, { field: 'date', minDate });
  }
}

export function assertDuration({ actualDurationMin }) {
  if (actualDurationMin !== null) return;
  const message = 'actualDurationMin is required without a session or an activity, received null';
  throw new CommandError('invalidInput', message, { field: 'actualDurationMin' });
}

export function isPossibleSpeed(sport, distanceM, durationSec) {
  const maxSpeed = MAX_SPEEDS_M_PER_SEC[sport];
  if (!maxSpeed || !distanceM || !durationSec) return true;
  const speed = distanceM / durationSec;
  return speed >= MIN_SPEED_M_PER_SEC && speed <= maxSpeed;
}

export function assertPossibleSpeed({ actualSport: sport, distanceM, sportDurationSec }) {
  if (isPossibleSpeed(sport, distanceM, sportDurationSec)) return;
  const message = `distanceM ${distanceM} in ${sportDurationSec} s is impossible for ${sport}`;
  throw new CommandError('impossibleSpeed', message, { field: 'distanceM', sport });
}

export function assertPossibleTestResult({ sport, testResult }) {
  if (!testResult) return;
  if (!TRIATHLON_SPORTS.includes(sport)) {
    const message = `sport ${sport} has no threshold test`;
    throw new CommandError('invalidTestResult', message, { field: 'testResult' });
  }
  calculateTestThreshold(sport, testResult);
}
