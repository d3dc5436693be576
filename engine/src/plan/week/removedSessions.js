// Finds the sessions that a replanned week has no room for.
import countBy from 'lodash/countBy.js';
import differenceBy from 'lodash/differenceBy.js';
import flatMap from 'lodash/flatMap.js';
import groupBy from 'lodash/groupBy.js';
import take from 'lodash/take.js';

import { compareByDate } from '../../ranges.js';
import { getPlannedSport, listFullWeekSessions } from '../../schedule/lookup.js';
import { listSessionMix } from './sessionMix.js';

function getKind({ id, plannedSport = getPlannedSport(id), isLong }) {
  return `${plannedSport}:${isLong}`;
}

/**
 * Returns those of previousSessions that have no counterpart in sessions: none with their id, and
 * no new one with their sport and isLong.
 */
export function listUnmatchedSessions(previousSessions, sessions) {
  const newCounts = countBy(differenceBy(sessions, previousSessions, 'id'), getKind);
  const groups = groupBy(differenceBy(previousSessions, sessions, 'id'), getKind);
  return flatMap(groups, (group, kind) => group.slice(newCounts[kind] ?? 0)).sort(compareByDate);
}

/**
 * Returns week with `removedSessions`: the sessions of replacedWeek that the schedule still asks for
 * and that no remaining day could hold. A week with no past day, a new race date or a restart has none.
 */
export function addRemovedSessions(week, replacedWeek, { schedule, fromDate, dates }) {
  const hasNewRaceDate = replacedWeek.endDate !== week.endDate || (week.race && !replacedWeek.race);
  if (fromDate <= dates[0] || hasNewRaceDate || week.restartDate === fromDate) return week;
  const sessions = listFullWeekSessions(week);
  const unmatchedSessions = listUnmatchedSessions(
    [...listFullWeekSessions(replacedWeek), ...(replacedWeek.removedSessions ?? [])],
    sessions,
  );
  const scheduledCounts = countBy(listSessionMix(schedule), getKind);
  const plannedCounts = countBy(sessions, getKind);
  const removedSessions = flatMap(groupBy(unmatchedSessions, getKind), (group, kind) =>
    take(group, (scheduledCounts[kind] ?? 0) - (plannedCounts[kind] ?? 0)),
  ).sort(compareByDate);
  return removedSessions.length > 0 ? { ...week, removedSessions } : week;
}
