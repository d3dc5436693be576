// Extends the athlete's deletion of an activity to its duplicates, from either source.
import partition from 'lodash/partition.js';

import {
  getActivityDurationSec,
  hasKnownStart,
  hasSameStart,
  isDuplicate,
  mergeActivities,
} from '../logs/activityMetrics.js';
import { getLinkedLogId } from '../logs/resolvedLogs.js';
import { groupTimedActivities, listAdjacentDates } from './activityGroups.js';
import { deleteImportedRecords, listOrphanedLogs } from './importedRecords.js';
import { pairUntimedActivities } from './untimedActivities.js';

// Deleted activities that cover less of a workout, such as a false start, do not delete it.
const MIN_DELETED_SHARE = 0.5;

function isDeleted(activity) {
  return Boolean(activity.deletedAt);
}

/** Tells whether activity has another log than deletedActivity, in which case it is not deleted. */
function hasOtherLog(activity, deletedActivity) {
  const logId = getLinkedLogId(activity);
  return Boolean(logId) && logId !== getLinkedLogId(deletedActivity);
}

function isDuplicateOfDeleted(activity, deletedActivity) {
  // The athlete may have deleted a separate log because its sport was wrong.
  const hasSameLog = getLinkedLogId(activity) === getLinkedLogId(deletedActivity);
  if (activity.sport !== deletedActivity.sport && !hasSameLog) return false;
  return hasOtherLog(activity, deletedActivity)
    ? hasSameStart(activity, deletedActivity)
    : isDuplicate(activity, deletedActivity);
}

function isCoveredByDeleted(activity, deletedActivities) {
  const duplicates = deletedActivities.filter((other) => isDuplicateOfDeleted(activity, other));
  if (duplicates.length === 0) return false;
  const deletedSec = getActivityDurationSec(mergeActivities(duplicates));
  return deletedSec >= MIN_DELETED_SHARE * getActivityDurationSec(activity);
}

function listTimedDuplicates(timedActivities) {
  return groupTimedActivities(timedActivities).flatMap((group) => {
    const [deletedActivities, keptActivities] = partition(group, isDeleted);
    return keptActivities.filter((activity) => isCoveredByDeleted(activity, deletedActivities));
  });
}

function listPairedDuplicates(untimedActivities, timedActivities) {
  const timedGroups = partition(timedActivities, isDeleted).flatMap(groupTimedActivities);
  return pairUntimedActivities(untimedActivities, timedGroups).flatMap((pair) => {
    const members = [pair.activity, ...pair.duplicates];
    const [[deletedActivity], keptActivities] = partition(members, isDeleted);
    if (!deletedActivity) return [];
    return keptActivities.filter((activity) => !hasOtherLog(activity, deletedActivity));
  });
}

/** Deletes each duplicate of a deleted activity, and its imported log. */
export function deleteDuplicatesOfDeleted(state, context) {
  // An erased activity has no start.
  const activities = state.activities.filter(({ start }) => start);
  const dates = new Set(listAdjacentDates(activities.filter(isDeleted)));
  const [timedActivities, untimedActivities] = partition(
    activities.filter(({ localDate }) => dates.has(localDate)),
    hasKnownStart,
  );
  const duplicates = [
    ...listTimedDuplicates(timedActivities),
    ...listPairedDuplicates(untimedActivities, timedActivities),
  ];
  const nextState = deleteImportedRecords(state, 'activities', duplicates, context);
  return deleteImportedRecords(nextState, 'logs', listOrphanedLogs(nextState, duplicates), context);
}
