// Decides which groups complete which targets. A target is a session, or an unplanned log that the
// athlete added, as `{ date, sport, durationMin, log }`. A match is `{ target, groups }`.
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

import { combineActivityMetrics } from '../logs/activityMetrics.js';
import { addDays, countSecondsBetween } from '../dates.js';

const MIN_DURATION_RATIO = 0.5;
const MAX_DURATION_RATIO = 1.5;
const MAX_TRANSITION_SEC = 30 * 60;

function canCompleteAlone(sport, target) {
  if (target.sport === 'dryland') return sport === 'strength' || sport === 'swim';
  // A ride does not finish a brick, but it is part of one that the athlete has logged.
  if (target.sport === 'brick') return sport === 'bike' && Boolean(target.log);
  return sport === target.sport;
}

function isRunAfterRide([run], rideGroup) {
  return rideGroup.some((ride) => {
    const offsetSec = countSecondsBetween(ride.start, run.start);
    return offsetSec > 0 && Math.abs(offsetSec - ride.durationSec) <= MAX_TRANSITION_SEC;
  });
}

/** Returns each `[rideGroup, runGroup]` whose ride is on date. The run may start after midnight. */
function listBrickLegs(groupsByDate, date) {
  const listGroups = (sport, groupDate) =>
    (groupsByDate[groupDate] ?? []).filter((group) => group[0].sport === sport);
  const runGroups = [...listGroups('run', date), ...listGroups('run', addDays(date, 1))];
  return listGroups('bike', date).flatMap((rideGroup) =>
    runGroups
      .filter((runGroup) => isRunAfterRide(runGroup, rideGroup))
      .map((runGroup) => [rideGroup, runGroup]),
  );
}

function createCandidate(target, groups) {
  const durationMin = combineActivityMetrics(groups.flat()).durationSec / 60;
  return { target, groups, durationMin, sport: groups[0][0].sport };
}

/** A log that has other activities belongs to another workout. */
function isTargetFree({ target, groups }) {
  const activities = groups.flat();
  return (target.log?.activities ?? []).every((activity) => activities.includes(activity));
}

function getLoggedOrPlannedMin(target) {
  return target.log?.actualDurationMin ?? target.durationMin;
}

function isDurationInRange({ target, durationMin, sport }) {
  // Dryland is shorter than the swim that it replaces, so a real swim may be of any length above it.
  const maxRatio = target.sport === 'dryland' && sport === 'swim' ? Infinity : MAX_DURATION_RATIO;
  return [target.durationMin, getLoggedOrPlannedMin(target)]
    .map((targetMin) => durationMin / targetMin)
    .some((ratio) => ratio >= MIN_DURATION_RATIO && ratio <= maxRatio);
}

// Both legs of a brick come first, then the closest duration. The rest only break ties.
const CANDIDATE_ORDER = [
  ({ groups }) => -groups.length,
  ({ target, durationMin }) => Math.abs(durationMin - getLoggedOrPlannedMin(target)),
  ({ target, sport }) => target.sport !== sport,
  ({ groups }) => groups[0][0].start,
];

/** Takes the best candidates, using each target and each group once. */
function selectMatches(candidates) {
  const matches = [];
  const usedParts = new Set();
  for (const candidate of sortBy(candidates, CANDIDATE_ORDER)) {
    const parts = [candidate.target, ...candidate.groups];
    if (parts.some((part) => usedParts.has(part))) continue;
    for (const part of parts) usedParts.add(part);
    matches.push(candidate);
  }
  return matches;
}

/**
 * unmatchedGroups is a subset of groups. Only a brick takes a group that is already matched, because
 * the leg that arrives first may have completed another session of that day.
 */
export function findMatches({ targets, groups, unmatchedGroups }) {
  const getGroupDate = (group) => group[0].localDate;
  const groupsByDate = groupBy(groups, getGroupDate);
  const unmatchedGroupsByDate = groupBy(unmatchedGroups, getGroupDate);

  const candidates = targets.flatMap((target) => {
    const singleGroups = (unmatchedGroupsByDate[target.date] ?? [])
      .filter((group) => canCompleteAlone(group[0].sport, target))
      .map((group) => [group]);
    const brickLegs = target.sport === 'brick' ? listBrickLegs(groupsByDate, target.date) : [];
    return [...brickLegs, ...singleGroups].map((legs) => createCandidate(target, legs));
  });
  return selectMatches(candidates.filter(isTargetFree).filter(isDurationInRange));
}
