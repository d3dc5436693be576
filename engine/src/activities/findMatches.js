// Decides which groups of one day complete which targets. A candidate pairs a target with one group,
// or a brick with a ride group and a run group.
import isMatch from 'lodash/isMatch.js';
import minBy from 'lodash/minBy.js';
import sortBy from 'lodash/sortBy.js';

import { combineActivityMetrics, getInterval, hasKnownStart } from '../logs/activityMetrics.js';
import { hasEnteredFields } from '../logs/logRecords.js';
import {
  isMatchingDuration,
  isMatchingSport,
  selectDisjointCandidates,
} from '../logs/matchRules.js';
import { getLinkedLogId } from '../logs/resolvedLogs.js';
import { isLocalOnlyRecord } from '../records.js';
import { getOwnerActivityId, getOwnLogId, isUnlinkedGroup } from './activityGroups.js';
import { getSourceFields } from './assignments.js';

const MAX_TRANSITION_SEC = 30 * 60;

/** When runGroup or rideGroup has no known start, the two count as adjacent on the same date. */
function isRunAfterRide(runGroup, rideGroup) {
  const run = minBy(runGroup.filter(hasKnownStart), 'start');
  const rides = rideGroup.filter(hasKnownStart);
  if (!run || rides.length === 0) return runGroup[0].localDate === rideGroup[0].localDate;
  const runStartSec = getInterval(run).startSec;
  return rides
    .map(getInterval)
    .some(
      ({ startSec, endSec }) =>
        runStartSec > startSec && Math.abs(runStartSec - endSec) <= MAX_TRANSITION_SEC,
    );
}

/**
 * Returns each `[rideGroup, runGroup]`. The run may be one of nextDayGroups. Unchanged legs of target
 * stay a pair, because another phone's health copy may close the gap between them.
 */
function listBrickLegs(target, { groups, nextDayGroups, hasChanges }) {
  const isKeptPair = (...legs) => !hasChanges && legs.every(([first]) => isLinked(first, target));
  const runGroups = [...groups, ...nextDayGroups].filter(([{ sport }]) => sport === 'run');
  return groups
    .filter(([{ sport }]) => sport === 'bike')
    .flatMap((rideGroup) =>
      runGroups
        .filter(
          (runGroup) => isRunAfterRide(runGroup, rideGroup) || isKeptPair(rideGroup, runGroup),
        )
        .map((runGroup) => [rideGroup, runGroup]),
    );
}

function isLinked(activity, { log }) {
  return Boolean(log) && getLinkedLogId(activity) === log.id;
}

function isImportedLog(log) {
  return Boolean(log) && log.source !== 'manual';
}

function createCandidate(target, groups, hasChanges) {
  const activities = groups.flat();
  const isCurrent = groups.every((group) => group.some((member) => isLinked(member, target)));
  const durationMin = combineActivityMetrics(activities).durationSec / 60;
  const isRated = isImportedLog(target.log) && hasEnteredFields(target.log);
  return {
    target,
    groups,
    sport: activities[0].sport,
    durationMin,
    differenceMin: Math.abs(durationMin - (getTypedOrPlannedMin(target) ?? Infinity)),
    isManual: activities.some((member) => member.isManuallyLinked && isLinked(member, target)),
    isKept: isCurrent && (isRated || target.hasRemoteLeg || !hasChanges),
    isFallback: hasChanges && Boolean(getOwnerActivityId(target.link.unplannedLogId)),
  };
}

function isAllowed({ target, groups, sport, isManual, isKept }) {
  const isSynced = getSourceFields(groups.flat()).source !== 'health';
  if (isSynced && target.log && isLocalOnlyRecord('logs', target.log)) return false;
  if (groups.some(isUnlinkedGroup) && !getOwnerActivityId(target.link.unplannedLogId)) return false;
  // The ride of a brick can be unlinked, or be on another phone.
  const isRunLeg = (isManual || isKept) && target.sport === 'brick' && sport === 'run';
  return isRunLeg || isMatchingSport(sport, target.sport);
}

function getTypedOrPlannedMin(target) {
  return target.log?.actualDurationMin ?? target.durationMin;
}

function hasMatchingDuration(candidate) {
  const { target, groups } = candidate;
  // A ride does not finish a brick, but it is part of one that the athlete has logged.
  const isIncompleteBrick = target.sport === 'brick' && groups.length === 1;
  if (isIncompleteBrick && target.log?.source !== 'manual') return false;
  if (target.durationMin === null) return true;
  return [target.durationMin, getTypedOrPlannedMin(target)].some((durationMin) =>
    isMatchingDuration(candidate, { sport: target.sport, durationMin }),
  );
}

/**
 * An imported log with no activity was completed by one that is erased or on another phone. A group
 * that already has its own log is another workout, unless it has that log's source fields.
 */
function isTakenByAbsentActivity({ target, groups }, dayActivities) {
  if (!isImportedLog(target.log)) return false;
  if (dayActivities.some((activity) => isLinked(activity, target))) return false;
  if (isMatch(target.log, getSourceFields(groups.flat()))) return false;
  return groups.every((group) => getLinkedLogId(group[0]) === getOwnLogId(group));
}

// The last four only break ties, so that the result does not depend on the order of arrival.
const CANDIDATE_ORDER = [
  ({ isManual }) => !isManual,
  ({ groups }) => -groups.length,
  // A retained log ranks below a session that the edited workout fits, as an own log does.
  ({ isFallback }) => isFallback,
  ({ isKept }) => !isKept,
  // Every phone has the link of a Strava activity, which is first in its group.
  ({ isKept, groups, target }) => isKept && !isLinked(groups[0][0], target),
  ({ differenceMin }) => differenceMin,
  ({ target, sport }) => target.sport !== sport,
  ({ groups }) => groups[0][0].start,
  ({ groups }) => groups.map(getOwnLogId).join(),
  ({ target }) => getLinkedLogId(target.link),
];

/**
 * Returns the best candidates, using each target and each group once. A current match is reviewed
 * only when the day's activities have changed (hasChanges), the athlete has not rated it, and none
 * of its legs is on another phone.
 */
export function findMatches({ targets, ...day }) {
  const { groups, hasChanges } = day;
  const dayActivities = groups.flat();
  const candidates = targets
    .flatMap((target) => {
      const brickLegs = target.sport === 'brick' ? listBrickLegs(target, day) : [];
      return [...brickLegs, ...groups.map((group) => [group])].map((legs) =>
        createCandidate(target, legs, hasChanges),
      );
    })
    .filter(isAllowed)
    .filter((candidate) => {
      if (candidate.isManual || candidate.isKept) return true;
      return hasMatchingDuration(candidate) && !isTakenByAbsentActivity(candidate, dayActivities);
    });
  return selectDisjointCandidates(sortBy(candidates, CANDIDATE_ORDER), (candidate) => [
    candidate.target,
    ...candidate.groups,
  ]);
}
