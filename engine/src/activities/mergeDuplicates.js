// Makes the members of each group agree. They can differ after an import, and after a sync has
// brought another phone's Strava activities to this phone's health activities.
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';

import { getThresholds } from '../adaptation/thresholds.js';
import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { applyAssignments, createOwnLogAssignment, hasLink } from './assignments.js';
import { getOwnLogId, groupDuplicates, isOwnLogId } from './duplicateGroups.js';
import { deleteImportedRecords, listOrphanedLogs } from './importedRecords.js';

function isDeleted(activity) {
  return Boolean(activity.deletedAt);
}

function isConsistent(group) {
  if (group.some(isDeleted)) return group.every(isDeleted);
  const [{ unplannedLogId }] = group;
  if (isOwnLogId(unplannedLogId) && unplannedLogId !== getOwnLogId(group)) return false;
  return group.every((activity) => hasLink(activity, group[0]));
}

// Deleted activities take part, except erased ones, which have no start.
const listInconsistentGroups = memoizeByIdentity((activities) =>
  groupDuplicates(activities.filter(({ start }) => start)).filter((group) => !isConsistent(group)),
);

function isMatched({ matchedSessionId, unplannedLogId }) {
  return Boolean(matchedSessionId || (unplannedLogId && !isOwnLogId(unplannedLogId)));
}

function createMergeAssignment(group, thresholds) {
  const matchedActivity = group.find(isMatched);
  if (!matchedActivity || group.some((activity) => activity.isUnlinked)) {
    return createOwnLogAssignment(group, thresholds);
  }
  return { activities: group, link: pick(matchedActivity, 'matchedSessionId', 'unplannedLogId') };
}

function deleteGroups(state, groups, context) {
  const activities = groups.flat().filter((activity) => !isDeleted(activity));
  const nextState = deleteImportedRecords(state, 'activities', activities, context);
  return deleteImportedRecords(nextState, 'logs', listOrphanedLogs(nextState, activities), context);
}

/** Propagates a deletion, an unlinking or a match, in that order of precedence, to the whole group. */
export function mergeDuplicates(state, context) {
  const groups = listInconsistentGroups(state.activities);
  if (groups.length === 0) return state;

  const [deletedGroups, keptGroups] = partition(groups, (group) => group.some(isDeleted));
  const thresholds = getThresholds(state);
  const assignments = keptGroups.map((group) => createMergeAssignment(group, thresholds));
  return applyAssignments(deleteGroups(state, deletedGroups, context), assignments, context);
}
