import { widenRange } from '../ranges.js';
import { getLinkedLogId, listResolvedLogs } from '../logs/resolvedLogs.js';
import { listSessions } from '../adaptation/sessionQueries.js';
import { getThresholds } from '../adaptation/thresholds.js';
import { findStoredRecord, listRecordsInRange } from '../records.js';
import {
  applyAssignments,
  createOwnLogAssignment,
  createSessionAssignment,
} from './assignments.js';
import { getOwnLogId, groupDuplicates } from './duplicateGroups.js';
import { findMatches } from './findMatches.js';

/** Returns the whole groups whose first member is in range. A duplicate can be a day outside it. */
function listGroups(state, range) {
  const activities = listRecordsInRange(state, 'activities', widenRange(range, 1));
  return groupDuplicates(activities).filter(
    ([{ localDate }]) => localDate >= range.fromDate && localDate <= range.toDate,
  );
}

function listTargets(state, range, context) {
  const sessions = listSessions(state, range, context).filter(({ status }) => status !== 'skipped');
  const addedLogs = listResolvedLogs(state, range)
    .filter(({ sessionId, source }) => sessionId === null && source === 'manual')
    .map((log) => ({ date: log.date, sport: log.sport, durationMin: log.actualDurationMin, log }));
  return [...sessions, ...addedLogs];
}

/** A group is unmatched again when a phone that lacked its activities has deleted its log. */
function isUnmatched(state, group) {
  const logId = getLinkedLogId(group[0]);
  if (!logId || logId === getOwnLogId(group)) return true;
  const log = findStoredRecord(state, 'logs', logId);
  if (!log?.deletedAt) return false;
  // Health activities are not synced, so deleting the log that they created is what deletes them.
  return [log, ...group].some(({ source }) => source !== 'health');
}

function canBeMatched([firstActivity]) {
  return !firstActivity.isUnlinked;
}

function createMatchAssignment({ target, groups }, thresholds) {
  const activities = groups.flat();
  const isAddedLog = target.log?.sessionId === null;
  if (isAddedLog) return { activities, link: { unplannedLogId: target.log.id } };
  return createSessionAssignment(activities, target, thresholds);
}

/** Links each unmatched group in range to its match, or else to an unplanned log of its own. */
export function matchActivities(state, range, context) {
  const groups = listGroups(state, range);
  const unmatchedGroups = groups.filter((group) => isUnmatched(state, group));
  if (unmatchedGroups.length === 0) return state;

  const matches = findMatches({
    targets: listTargets(state, range, context),
    groups: groups.filter(canBeMatched),
    unmatchedGroups: unmatchedGroups.filter(canBeMatched),
  });
  const matchedGroups = new Set(matches.flatMap((match) => match.groups));
  const remainingGroups = unmatchedGroups.filter((group) => !matchedGroups.has(group));

  const thresholds = getThresholds(state);
  const assignments = [
    ...matches.map((match) => createMatchAssignment(match, thresholds)),
    ...remainingGroups.map((group) => createOwnLogAssignment(group, thresholds)),
  ];
  return applyAssignments(state, assignments, context);
}
