// Combines the metrics of the activities that are linked to one log.
import defaults from 'lodash/defaults.js';
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import sumBy from 'lodash/sumBy.js';

// A shorter recording was aborted, so its metrics do not describe the workout.
const MIN_DUPLICATE_DURATION_SHARE = 0.9;

/** Returns moving time for rides and runs where the source has it, and elapsed time otherwise. */
export function getActivityDurationSec({ sport, durationSec, movingDurationSec }) {
  const usesMovingTime = sport === 'bike' || sport === 'run';
  return usesMovingTime ? (movingDurationSec ?? durationSec) : durationSec;
}

function getLegMetrics(activity) {
  const { distanceM, avgHr, avgPowerW } = activity;
  return { durationSec: getActivityDurationSec(activity), distanceM, avgHr, avgPowerW };
}

/** Returns the longest recording, with the fields that only the others have. */
function mergeRecordings(duplicates) {
  const recordings = orderBy(duplicates, 'durationSec', 'desc');
  const minDurationSec = MIN_DUPLICATE_DURATION_SHARE * getActivityDurationSec(recordings[0]);
  return defaults({}, ...recordings.filter(({ durationSec }) => durationSec >= minDurationSec));
}

/** A metric that one leg lacks is absent from the total. Power is the ride's. */
function sumLegMetrics(legs) {
  const durationSec = sumBy(legs, getActivityDurationSec);
  const isInEveryLeg = (field) => legs.every((leg) => leg[field] !== undefined);
  const getWeightedHr = (leg) => (leg.avgHr * getActivityDurationSec(leg)) / durationSec;
  return {
    durationSec,
    distanceM: isInEveryLeg('distanceM') ? sumBy(legs, 'distanceM') : undefined,
    avgHr: isInEveryLeg('avgHr') ? Math.round(sumBy(legs, getWeightedHr)) : undefined,
    avgPowerW: legs.find((leg) => leg.sport === 'bike')?.avgPowerW,
  };
}

/**
 * Returns `{ durationSec, distanceM, avgHr, avgPowerW }` of one or more activities. Those of one
 * sport are recordings of the same workout; different sports are the legs of a brick.
 */
export function combineActivityMetrics(activities) {
  if (activities.length === 1) return getLegMetrics(activities[0]);
  const legs = Object.values(groupBy(activities, 'sport')).map(mergeRecordings);
  return legs.length === 1 ? getLegMetrics(legs[0]) : sumLegMetrics(legs);
}
