// Summarises the logs of a date range, for the values from which a plan starts again.
import max from 'lodash/max.js';
import sumBy from 'lodash/sumBy.js';

import { countDaysBetween, DAYS_PER_WEEK } from '../../dates.js';
import { listResolvedLogs, resolveLog } from '../../logs/resolvedLogs.js';
import { findRecord, isLocalOnlyRecord } from '../../records.js';
import { getSessionLongestM } from '../../rules/continuousSwim.js';

/** Returns the mean hours logged in each seven days of range. */
export function getMeanWeeklyHours(state, range) {
  const totalMin = sumBy(
    listResolvedLogs(state, range),
    (log) => log.actualDurationMin ?? log.snapshot?.durationMin ?? 0,
  );
  const dayCount = countDaysBetween(range.fromDate, range.toDate) + 1;
  return (totalMin / 60 / dayCount) * DAYS_PER_WEEK;
}

/** Returns the logs as another phone resolves them: a health-store workout as its session. */
function listSyncedLogs(state, range) {
  return listResolvedLogs(state, range)
    .filter((log) => !isLocalOnlyRecord('logs', log))
    .map(({ id, activities }) =>
      resolveLog(
        findRecord(state, 'logs', id),
        activities.filter((activity) => !isLocalOnlyRecord('activities', activity)),
      ),
    );
}

/**
 * Returns `{ longestSwimM, longestRideMin, longestRunMin }` of range; 0 for a sport with no log.
 * The plan is synced, so none of them is the length of a health-store workout.
 */
export function getLongestLogged(state, range) {
  const logs = listSyncedLogs(state, range);
  const getLongest = (getLength) => max(logs.map(getLength)) ?? 0;
  return {
    longestSwimM: getLongest(({ sport, snapshot }) =>
      sport === 'swim' && snapshot ? getSessionLongestM(snapshot) : undefined,
    ),
    longestRideMin: getLongest((log) => log.durationMinBySport.bike),
    longestRunMin: getLongest((log) => log.durationMinBySport.run),
  };
}
