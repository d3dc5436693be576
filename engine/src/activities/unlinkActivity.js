import { requireRecord } from '../requireRecord.js';
import { createDayRange, widenRange } from '../ranges.js';
import { getThresholds } from '../adaptation/thresholds.js';
import { listRecordsInRange, saveRecords } from '../records.js';
import { applyAssignments, createOwnLogAssignment } from './assignments.js';
import { groupDuplicates, isOwnLogId } from './duplicateGroups.js';

function findGroup(state, { id, localDate }) {
  const range = widenRange(createDayRange(localDate), 1);
  return groupDuplicates(listRecordsInRange(state, 'activities', range)).find((group) =>
    group.some((activity) => activity.id === id),
  );
}

/**
 * Undoes a wrong match: the activity and its duplicates become an unplanned log and are not matched
 * again. Their session stays done only if the athlete logged it or its other leg is still linked.
 */
export function unlinkActivity(state, { activityId }, context) {
  const activity = requireRecord(state, 'activities', activityId);
  if (isOwnLogId(activity.unplannedLogId)) return state;

  const group = findGroup(state, activity).map((member) => ({ ...member, isUnlinked: true }));
  const assignment = createOwnLogAssignment(group, getThresholds(state));
  return applyAssignments(saveRecords(state, 'activities', group, context), [assignment], context);
}
