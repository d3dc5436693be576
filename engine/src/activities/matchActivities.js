// Links each group to its match, or else to an unplanned log of its own.
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import min from 'lodash/min.js';
import union from 'lodash/union.js';

import { getThresholds } from '../adaptation/thresholds.js';
import { addDays, countDaysBetween } from '../dates.js';
import { getLinkedLogId } from '../logs/resolvedLogs.js';
import { memoizeByIdentity } from '../memoizeByIdentity.js';
import { findStoredRecord, listRecordsInRange } from '../records.js';
import {
  getOwnerActivityId,
  getOwnLogId,
  groupActivities,
  isUnlinkedGroup,
} from './activityGroups.js';
import {
  applyAssignments,
  createOwnLogAssignment,
  createTargetAssignment,
  hasLink,
} from './assignments.js';
import { findMatches } from './findMatches.js';
import { findLinkedLog, isDeletedByAthlete } from './importedRecords.js';
import { createSessionTargetReader, isRetainedLog, listLogTargets } from './targets.js';

const CERTAIN_DIFFERENCE_MIN = 2;

/** Health activities are not synced, so another phone hides them by deleting the log that they made. */
function isHidden(state, group) {
  return group.every((activity) => {
    if (activity.source !== 'health' || !activity.matchedSessionId) return false;
    const log = findStoredRecord(state, 'logs', getLinkedLogId(activity));
    return log?.source === 'health' && isDeletedByAthlete(log);
  });
}

/**
 * Returns the date of a group's match, or else the date on which it starts. A match can be a day
 * earlier, through a brick's ride or another phone's health copy, until the source changes the date.
 */
function getMatchDate(state, group, redatedIds = []) {
  const date = min(map(group, 'localDate'));
  if (group.some(({ id }) => redatedIds.includes(id))) return date;
  const isAdjacent = (log) => Math.abs(countDaysBetween(log.date, date)) <= 1;
  const logs = group.map((activity) => findLinkedLog(state, activity));
  return logs.find((log) => log && !getOwnerActivityId(log.id) && isAdjacent(log))?.date ?? date;
}

/** Returns the `groups` of date and the `nextDayGroups`. A member can be a day outside its group. */
function listDayGroups(state, date, redatedIds) {
  const nextDate = addDays(date, 1);
  const range = { fromDate: addDays(date, -1), toDate: addDays(nextDate, 1) };
  const nearbyGroups = groupActivities(listRecordsInRange(state, 'activities', range));
  const groupsByDate = groupBy(
    nearbyGroups.filter((group) => !isHidden(state, group)),
    (group) => getMatchDate(state, group, redatedIds),
  );
  return { groups: groupsByDate[date] ?? [], nextDayGroups: groupsByDate[nextDate] ?? [] };
}

/** Returns the groups whose members have different links, or that share a log within their sport. */
function listInconsistentGroups(state, groups) {
  const getLegKey = ([activity]) => `${getLinkedLogId(activity) ?? activity.id} ${activity.sport}`;
  const groupCountsByLeg = countBy(groups, getLegKey);
  return groups.filter((group) => {
    const [firstActivity] = group;
    if (groupCountsByLeg[getLegKey(group)] > 1) return true;
    if (!group.every((activity) => hasLink(activity, firstActivity))) return true;
    const { unplannedLogId } = firstActivity;
    if (!getOwnerActivityId(unplannedLogId) || unplannedLogId === getOwnLogId(group)) return false;
    const log = findLinkedLog(state, firstActivity);
    return !log || !isRetainedLog(state, log);
  });
}

function isFullyMatched(state, groups) {
  const isMatched = (group) =>
    findLinkedLog(state, group[0]) && group[0].unplannedLogId !== getOwnLogId(group);
  return groups.every(isMatched) && listInconsistentGroups(state, groups).length === 0;
}

/**
 * On a day with no changes, only a sync can have put two groups on one session. The displaced one is
 * unlinked, or a phone that lacks the closer health activity would match it again.
 */
function isDisplaced([{ source, matchedSessionId }], matches) {
  if (source === 'health' || !matchedSessionId) return false;
  return matches.some(
    ({ target, groups }) =>
      target.link.matchedSessionId === matchedSessionId &&
      groups.some(([first]) => first.source === 'health'),
  );
}

function listUnmatchedGroups(groups, matches) {
  return groups.filter((group) => !matches.some((match) => match.groups.includes(group)));
}

/** With an imported target.log or a small differenceMin, no unfinished session need be compared. */
function isCertainMatch({ target, differenceMin }) {
  return target.log.source !== 'manual' || differenceMin <= CERTAIN_DIFFERENCE_MIN;
}

/**
 * In the first read of a long plan, existing logs usually take every group of a day, and its
 * sessions need not be derived.
 */
function findDayMatches(state, day, listSessionTargets) {
  const logTargets = listLogTargets(state, day.date);
  if (!day.groups.flat().some(getLinkedLogId)) {
    const matches = findMatches({ ...day, targets: logTargets }).filter(isCertainMatch);
    if (listUnmatchedGroups(day.groups, matches).length === 0) return matches;
  }
  return findMatches({ ...day, targets: [...logTargets, ...listSessionTargets(state, day.date)] });
}

function matchDay(state, { date, hasChanges, redatedIds }, listSessionTargets, context) {
  const { groups, nextDayGroups } = listDayGroups(state, date, redatedIds);
  if (groups.length === 0 || (!hasChanges && isFullyMatched(state, groups))) return state;

  const day = { date, groups, nextDayGroups, hasChanges };
  const matches = findDayMatches(state, day, listSessionTargets);
  const thresholds = getThresholds(state);
  const assignments = [
    ...matches.map((match) => createTargetAssignment(match, thresholds)),
    ...listUnmatchedGroups(groups, matches).map((group) => {
      const isUnlinked = isUnlinkedGroup(group) || (!hasChanges && isDisplaced(group, matches));
      return createOwnLogAssignment({ group, isUnlinked }, thresholds);
    }),
  ];
  return applyAssignments(state, assignments, context);
}

/**
 * Retries the unmatched groups of dates, and reviews every group of changedDates. The days are
 * matched oldest first, because a session's duration depends on the logs before it. redatedIds are
 * the activities whose localDate the source has changed.
 */
export function matchActivities(state, { dates = [], changedDates = [], redatedIds }, context) {
  const changedDateSet = new Set(changedDates);
  const sortedDates = union(dates, changedDates).sort();
  const listSessionTargets = createSessionTargetReader(state, sortedDates, context);
  return sortedDates.reduce((nextState, date) => {
    const day = { date, hasChanges: changedDateSet.has(date), redatedIds };
    return matchDay(nextState, day, listSessionTargets, context);
  }, state);
}

const groupStoredActivities = memoizeByIdentity((activities) =>
  groupActivities(activities.filter(({ deletedAt }) => !deletedAt)),
);

/** Returns the dates on which a sync has left links that contradict the groups. */
export function listInconsistentDates(state) {
  return listInconsistentGroups(state, groupStoredActivities(state.activities)).map((group) =>
    getMatchDate(state, group),
  );
}
