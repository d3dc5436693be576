// Refuses logs whose fields are each in range but cannot be true together.
import { CommandError } from '../../errors.js';
import { isPossibleSpeed } from '../../logs/plausibility.js';
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { calculateTestThreshold } from '../../zones/thresholdTests.js';
import { getLogDateRange } from '../linkOffers.js';

/** Tells whether a resolved log takes its metrics from activities, on this phone or another. */
export function isRecordedLog({ activities, actualDurationMin }) {
  return activities.length > 0 || actualDurationMin === null;
}

export function assertLogDate(state, { date, sessionId }, context) {
  if (date > context.today) {
    const message = `date ${date} is after today, ${context.today}`;
    throw new CommandError('logInFuture', message, { field: 'date', date });
  }
  const minDate = state.plan.startDate;
  if (date < minDate) {
    const message = `date ${date} is before the plan's startDate, ${minDate}`;
    throw new CommandError('logBeforePlan', message, { field: 'date', minDate });
  }
  const { fromDate, toDate } = getLogDateRange(state, sessionId, context);
  if (date < fromDate || date > toDate) {
    const message = `date of session ${sessionId} must be ${fromDate} to ${toDate}, received ${date}`;
    throw new CommandError('logTooFar', message, { field: 'date' });
  }
}

export function assertDuration({ actualDurationMin }) {
  if (actualDurationMin !== null) return;
  const message = 'actualDurationMin is required without a session or an activity, received null';
  throw new CommandError('invalidInput', message, { field: 'actualDurationMin' });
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
