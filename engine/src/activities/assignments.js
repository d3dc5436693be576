// An assignment, `{ activities, link, newLog? }`, links activities to a log. `link` holds their
// LINK_FIELDS, and newLog creates that log or refreshes an imported one.
import isEqual from 'lodash/isEqual.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';

import {
  applyLogChanges,
  createSessionLog,
  createUnplannedLog,
  getEnteredFields,
  hasEnteredFields,
} from '../logs/logRecords.js';
import { getLinkedLogId } from '../logs/resolvedLogs.js';
import { filterRecordsCached, findRecord, saveRecords } from '../records.js';
import { getGroupDate, getOwnerActivityId, getOwnLogId } from './activityGroups.js';
import { deleteImportedRecords, listOrphanedLogs, saveImportedRecords } from './importedRecords.js';

export const LINK_FIELDS = ['matchedSessionId', 'unplannedLogId', 'isUnlinked', 'isManuallyLinked'];

const RATING_FIELDS = ['feel', 'rough'];

/** Returns the log fields that name the source of activities. They never name a health activity. */
export function getSourceFields(activities) {
  const stravaActivity = activities.find(({ source }) => source === 'strava');
  if (!stravaActivity) return { source: 'health' };
  return { source: 'strava', sourceActivityId: stravaActivity.id };
}

export function createTargetAssignment({ target, groups, isManual }, thresholds) {
  const activities = groups.flat();
  const { link, log, session } = target;
  const { source, sourceActivityId } = getSourceFields(activities);
  const sourceFields = { source, sourceActivityId };
  return {
    activities,
    link: { ...link, ...(isManual && { isManuallyLinked: true }) },
    newLog: session
      ? createSessionLog(session, sourceFields, thresholds)
      : { ...log, ...(log.sessionId && sourceFields) },
  };
}

/** A generic workout that matches nothing gets no log, unless the athlete unlinked it. */
export function createOwnLogAssignment({ group, isUnlinked }, thresholds) {
  if (!isUnlinked && group.every(({ isGeneric }) => isGeneric)) {
    return { activities: group, link: {} };
  }
  const fields = { id: getOwnLogId(group), date: getGroupDate(group), sport: group[0].sport };
  return {
    activities: group,
    link: { unplannedLogId: fields.id, ...(isUnlinked && { isUnlinked }) },
    newLog: createUnplannedLog({ ...fields, ...getSourceFields(group) }, thresholds),
  };
}

export function hasLink(activity, link) {
  return LINK_FIELDS.every((field) => activity[field] === link[field]);
}

export function replaceLink(activity, link) {
  return { ...omit(activity, LINK_FIELDS), ...link };
}

function listRelinkedActivities({ activities, link }) {
  return activities
    .filter((activity) => !hasLink(activity, link))
    .map((activity) => replaceLink(activity, link));
}

/** Returns storedLog with the fields of newLog that follow the activities. */
function refreshImportedLog(storedLog, newLog) {
  if (!storedLog || !newLog || storedLog.source === 'manual') return storedLog ?? newLog;
  const { source, sourceActivityId, date, sport, sportThreshold } = newLog;
  const sportFields = sport !== storedLog.sport && { sport, sportThreshold };
  return applyLogChanges(storedLog, { source, sourceActivityId, date, ...sportFields });
}

/** Adds to log the entered fields of previousLog that it lacks. A brick and a leg share no metric. */
function inheritEnteredFields(log, previousLog) {
  const fields = getEnteredFields(previousLog);
  const isBrickAndLeg = (log.sport === 'brick') !== (previousLog.sport === 'brick');
  const inheritedFields = isBrickAndLeg ? pick(fields, RATING_FIELDS) : fields;
  return { ...log, ...inheritedFields, ...getEnteredFields(log) };
}

function canReplaceLog(log, previousLog) {
  if (!log) return !hasEnteredFields(previousLog);
  return !previousLog.testResult || previousLog.sport === log.sport;
}

/** state has the assignment's links already, and its `activities` have their previous ones. */
function saveAssignedLog(state, { activities, link, newLog }, context) {
  const logId = getLinkedLogId(link);
  const storedLog = logId && findRecord(state, 'logs', logId);
  const log = refreshImportedLog(storedLog, newLog);
  const movedActivities = activities.filter((activity) => getLinkedLogId(activity) !== logId);
  const replacedLogs = listOrphanedLogs(state, movedActivities).filter((previousLog) =>
    canReplaceLog(log, previousLog),
  );
  const nextState = deleteImportedRecords(state, 'logs', replacedLogs, context);

  if (replacedLogs.some(hasEnteredFields)) {
    const inheritingLog = replacedLogs.reduce(inheritEnteredFields, log);
    return saveRecords(nextState, 'logs', [inheritingLog], context);
  }
  return isEqual(log, storedLog) ? nextState : saveImportedRecords(nextState, 'logs', [log]);
}

/** An imported log that loses its last activity is deleted. Its entered fields follow the activity. */
export function applyAssignments(state, assignments, context) {
  const activities = assignments.flatMap(listRelinkedActivities);
  return assignments.reduce(
    (nextState, assignment) => saveAssignedLog(nextState, assignment, context),
    saveImportedRecords(state, 'activities', activities),
  );
}

function isEditedOwnLog(log) {
  return getOwnerActivityId(log.id) && hasEnteredFields(log);
}

/** Moves the entered fields of each own log to the log that another phone linked its activity to. */
export function followRelinkedActivities(state, context) {
  return filterRecordsCached(state, 'logs', isEditedOwnLog).reduce((nextState, { id }) => {
    const activity = findRecord(state, 'activities', getOwnerActivityId(id));
    if (!activity || getLinkedLogId(activity) === id) return nextState;
    const activities = [replaceLink(activity, { unplannedLogId: id })];
    return saveAssignedLog(nextState, { activities, link: pick(activity, LINK_FIELDS) }, context);
  }, state);
}
