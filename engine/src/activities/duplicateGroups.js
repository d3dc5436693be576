// A group holds the activities that record one workout. Its members share one log.
import groupBy from 'lodash/groupBy.js';
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';

import { countSecondsBetween } from '../dates.js';

const MAX_DUPLICATE_OFFSET_SEC = 120;

function groupByStart(activities) {
  const groups = [];
  for (const activity of sortBy(activities, 'start')) {
    const lastGroup = groups.at(-1);
    const isDuplicate =
      lastGroup &&
      countSecondsBetween(lastGroup.at(-1).start, activity.start) <= MAX_DUPLICATE_OFFSET_SEC;
    if (isDuplicate) lastGroup.push(activity);
    else groups.push([activity]);
  }
  return groups;
}

// Only Strava's activities reach every phone, so only they can name a log that phones agree on.
function sortStravaFirst(group) {
  return group.length === 1 ? group : orderBy(group, ['source', 'id'], ['desc', 'asc']);
}

/** Returns arrays of activities of one sport that start within two minutes of each other. */
export function groupDuplicates(activities) {
  return Object.values(groupBy(activities, 'sport')).flatMap(groupByStart).map(sortStravaFirst);
}

/** Returns the id of the unplanned log that a group has while it matches nothing. */
export function getOwnLogId([firstActivity]) {
  return `log:${firstActivity.id}`;
}

/** Tells whether logId is the own log of some group, and not a log that the athlete added. */
export function isOwnLogId(logId) {
  return /^log:(health|strava):/.test(logId);
}
