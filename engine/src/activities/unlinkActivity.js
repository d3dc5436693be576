import partition from 'lodash/partition.js';

import { getThresholds } from '../adaptation/thresholds.js';
import { getWorkoutSport } from '../logs/activityMetrics.js';
import { listLinkedActivities } from '../logs/resolvedLogs.js';
import { updateRoughDays } from '../logs/roughDays.js';
import { saveRecords } from '../records.js';
import { requireRecord } from '../requireRecord.js';
import { getOwnerActivityId, sortStravaFirst } from './activityGroups.js';
import { applyAssignments, createOwnLogAssignment } from './assignments.js';
import { findLinkedLog } from './importedRecords.js';

/**
 * Undoes a wrong match: the activity's group becomes an unplanned log and is not matched again. Its
 * session stays done only if the athlete logged it or its other leg is still linked.
 */
export function unlinkActivity(state, { activityId }, context) {
  const activity = requireRecord(state, 'activities', activityId);
  const log = findLinkedLog(state, activity);
  if (!log || getOwnerActivityId(log.id)) return state;

  const members = listLinkedActivities(state, log);
  const [leg, otherLeg] = partition(
    members,
    (member) => getWorkoutSport(member, members) === getWorkoutSport(activity, members),
  );
  const keptLeg = otherLeg.map((member) => ({ ...member, isManuallyLinked: true }));
  const assignment = createOwnLogAssignment(
    { group: sortStravaFirst(leg), isUnlinked: true },
    getThresholds(state),
  );
  // Saved with context.now first, so that the result wins a sync as the athlete's edit.
  let nextState = saveRecords(state, 'activities', [...leg, ...keptLeg], context);
  nextState = saveRecords(nextState, 'logs', [log], context);
  nextState = applyAssignments(nextState, [assignment], context);
  return updateRoughDays(nextState, state, context);
}
