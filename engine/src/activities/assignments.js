// An assignment, `{ activities, link, newLog? }`, links activities to a log. `link` holds the
// activity fields that name the log, and newLog is saved unless that log exists.
import partition from 'lodash/partition.js';
import pick from 'lodash/pick.js';

import {
  createSessionLog,
  createUnplannedLog,
  ENTERED_FIELDS,
  hasEnteredFields,
} from '../logs/logRecords.js';
import { getLinkedLogId } from '../logs/resolvedLogs.js';
import { findRecord, saveRecords } from '../records.js';
import { getOwnLogId } from './duplicateGroups.js';
import { deleteImportedRecords, listOrphanedLogs, saveImportedRecords } from './importedRecords.js';

const RATING_FIELDS = ['feel', 'rough'];

// A log is synced, so it never names a health activity.
function getSourceFields(activities) {
  const stravaActivity = activities.find(({ source }) => source === 'strava');
  if (!stravaActivity) return { source: 'health' };
  return { source: 'strava', sourceActivityId: stravaActivity.id };
}

export function createSessionAssignment(activities, session, thresholds) {
  return {
    activities,
    link: { matchedSessionId: session.id },
    newLog: createSessionLog(session, getSourceFields(activities), thresholds),
  };
}

export function createOwnLogAssignment(group, thresholds) {
  const [{ localDate: date, sport }] = group;
  const id = getOwnLogId(group);
  const isUnlinked = group.some((activity) => activity.isUnlinked);
  return {
    activities: group,
    link: { unplannedLogId: id, ...(isUnlinked && { isUnlinked }) },
    newLog: createUnplannedLog({ id, date, sport, ...getSourceFields(group) }, thresholds),
  };
}

export function hasLink(activity, link) {
  return (
    getLinkedLogId(activity) === getLinkedLogId(link) && activity.isUnlinked === link.isUnlinked
  );
}

function listRelinkedActivities({ activities, link }) {
  return activities
    .filter((activity) => !hasLink(activity, link))
    .map(({ matchedSessionId, unplannedLogId, ...activity }) => ({ ...activity, ...link }));
}

function getEnteredFields(log) {
  const fieldNames = ENTERED_FIELDS.filter((field) => log[field]);
  return pick(log, fieldNames);
}

/** Adds to log the entered fields of previousLog that it lacks. A brick takes only a leg's rating. */
function inheritEnteredFields(log, previousLog) {
  const fields = getEnteredFields(previousLog);
  const inheritedFields = log.sport === previousLog.sport ? fields : pick(fields, RATING_FIELDS);
  return { ...log, ...inheritedFields, ...getEnteredFields(log) };
}

/** Returns the assignment's log when it is new or changed. */
function listChangedLogs(state, { link, newLog }, orphanedLogs) {
  const storedLog = findRecord(state, 'logs', getLinkedLogId(link));
  if (!storedLog && !newLog) return [];
  const log = orphanedLogs
    .filter(hasEnteredFields)
    .reduce(inheritEnteredFields, storedLog ?? newLog);
  return log === storedLog ? [] : [log];
}

function isApplied(state, { activities, link, newLog }) {
  if (!activities.every((activity) => hasLink(activity, link))) return false;
  return !newLog || findRecord(state, 'logs', newLog.id) !== undefined;
}

/** An imported log that loses its last activity is deleted. Its entered fields follow the activity. */
export function applyAssignments(state, assignments, context) {
  const changedAssignments = assignments.filter((assignment) => !isApplied(state, assignment));
  const activities = changedAssignments.flatMap(listRelinkedActivities);
  let nextState = saveImportedRecords(state, 'activities', activities);

  const changedLogs = [];
  const deletedLogs = [];
  for (const assignment of changedAssignments) {
    const orphanedLogs = listOrphanedLogs(nextState, assignment.activities);
    changedLogs.push(...listChangedLogs(nextState, assignment, orphanedLogs));
    deletedLogs.push(...orphanedLogs);
  }

  const [enteredLogs, importedLogs] = partition(changedLogs, hasEnteredFields);
  nextState = deleteImportedRecords(nextState, 'logs', deletedLogs, context);
  nextState = saveImportedRecords(nextState, 'logs', importedLogs);
  return saveRecords(nextState, 'logs', enteredLogs, context);
}
