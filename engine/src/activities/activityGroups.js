// A group holds the activities that record one workout: its parts, and their duplicates. Its members
// share one log.
import groupBy from 'lodash/groupBy.js';
import min from 'lodash/min.js';
import orderBy from 'lodash/orderBy.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { addDays } from '../dates.js';
import { getInterval, getWorkoutSport, hasKnownStart } from '../logs/activityMetrics.js';
import { pairUntimedActivities } from './untimedActivities.js';

const MAX_PART_GAP_SEC = 15 * 60;

function groupByInterval(activities) {
  const groups = [];
  let groupEndSec = -Infinity;
  for (const activity of sortBy(activities, 'start')) {
    const { startSec, endSec } = getInterval(activity);
    if (startSec > groupEndSec + MAX_PART_GAP_SEC) groups.push([]);
    groups.at(-1).push(activity);
    groupEndSec = Math.max(groupEndSec, endSec);
  }
  return groups;
}

function groupBySport(activities) {
  return Object.values(groupBy(activities, (activity) => getWorkoutSport(activity, activities)));
}

/** Groups activities with known starts that overlap or follow each other within MAX_PART_GAP_SEC. */
export function groupTimedActivities(activities) {
  // The first grouping limits the activities that groupBySport compares.
  return groupByInterval(activities).flatMap(groupBySport).flatMap(groupByInterval);
}

// Only Strava's activities reach every phone, so only they can name a log that phones agree on.
export function sortStravaFirst(group) {
  return group.length === 1 ? group : orderBy(group, ['source', 'id'], ['desc', 'asc']);
}

export function groupActivities(activities) {
  const [timedActivities, untimedActivities] = partition(activities, hasKnownStart);
  const groups = groupTimedActivities(timedActivities);
  const pairs = pairUntimedActivities(untimedActivities, groups);
  const groupsByActivity = new Map(pairs.map(({ activity, group }) => [activity, group]));
  for (const activity of untimedActivities) {
    if (groupsByActivity.has(activity)) groupsByActivity.get(activity).push(activity);
    else groups.push([activity]);
  }
  return groups.map(sortStravaFirst);
}

/** Returns the first localDate of a group's Strava activities, or else of its health activities. */
export function getGroupDate(group) {
  const activities = group.filter(({ source }) => source === group[0].source);
  return min(activities.map(({ localDate }) => localDate));
}

/** Returns each localDate and the days beside it, because a workout can span midnight. */
export function listAdjacentDates(activities) {
  const dates = uniq(activities.map(({ localDate }) => localDate));
  return uniq(dates.flatMap((date) => [addDays(date, -1), date, addDays(date, 1)]));
}

export function isUnlinkedGroup(group) {
  return group.some(({ isUnlinked }) => isUnlinked);
}

/** Returns the id of an unmatched group's unplanned log, derived from firstActivity. */
export function getOwnLogId([firstActivity]) {
  return `log:${firstActivity.id}`;
}

/** Returns the id of the activity that names an own log, or undefined for any other logId. */
export function getOwnerActivityId(logId) {
  return /^log:((health|strava):.+)/.exec(logId)?.[1];
}
