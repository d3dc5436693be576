// An untimed activity is a Strava activity whose start is hidden. It is paired with health
// activities by date, sport and duration.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import {
  getActivityDurationSec,
  getElapsedSec,
  isDuplicate,
  mergeActivities,
} from '../logs/activityMetrics.js';
import { selectDisjointCandidates } from '../logs/matchRules.js';

const MIN_DURATION_RATIO = 0.85;

function getDateSportKey({ localDate, sport }) {
  return `${localDate}:${sport}`;
}

/** Returns the shorter duration over the longer. Sources differ on pauses, so either time counts. */
function calculateDurationRatio(recordings) {
  const ratios = [getElapsedSec, getActivityDurationSec].map((getDurationSec) => {
    const durationsSec = recordings.map(getDurationSec);
    return Math.min(...durationsSec) / Math.max(...durationsSec);
  });
  return Math.max(...ratios);
}

/** activity can duplicate the whole of group, or one of its parts. */
function listCandidates(activity, group) {
  const parts = group.map((member) => group.filter((other) => isDuplicate(member, other)));
  return [group, ...parts].map((duplicates) => {
    const durationRatio = calculateDurationRatio([activity, mergeActivities(duplicates)]);
    return { activity, group, duplicates, durationRatio };
  });
}

const CANDIDATE_ORDER = [
  ({ durationRatio }) => -durationRatio,
  ({ activity }) => activity.id,
  ({ duplicates }) => duplicates[0].start,
];

/**
 * Returns `{ activity, group, duplicates }` for each of untimedActivities that has duplicates in one
 * of timedGroups. No activity is in two pairs.
 */
export function pairUntimedActivities(untimedActivities, timedGroups) {
  if (untimedActivities.length === 0) return [];
  const healthGroupsByKey = groupBy(
    timedGroups.filter((group) => group.every(({ source }) => source === 'health')),
    ([firstActivity]) => getDateSportKey(firstActivity),
  );
  const candidates = untimedActivities
    .flatMap((activity) => {
      const groups = healthGroupsByKey[getDateSportKey(activity)] ?? [];
      return groups.flatMap((group) => listCandidates(activity, group));
    })
    .filter(({ durationRatio }) => durationRatio >= MIN_DURATION_RATIO);
  return selectDisjointCandidates(
    sortBy(candidates, CANDIDATE_ORDER),
    ({ activity, duplicates }) => [activity, ...duplicates],
  );
}
