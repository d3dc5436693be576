// Decides which of two diverged plans the athlete followed. A side is `{ state, editedFields }`:
// this phone's training state or the server's, with the fields that were edited there.
import difference from 'lodash/difference.js';
import intersection from 'lodash/intersection.js';
import map from 'lodash/map.js';
import partition from 'lodash/partition.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';

import { addDays } from '../dates.js';
import { isCatchUpLog } from '../logs/logRecords.js';
import { filterRecords } from '../records.js';
import { findBaselineSession, getBaselineDate } from '../schedule/lookup.js';
import { listDaySessions, listDivergedDates } from './planDays.js';

/**
 * Returns side with `loggedDates`, those of dates that are the baseline date of one of logs, and
 * `catchUpDates`, the others from its first catch-up log to its last.
 */
function addLoggedDates(side, logs, dates) {
  const [catchUpLogDates, loggedDates] = partition(logs, isCatchUpLog).map((sideLogs) =>
    intersection(dates, map(sideLogs, 'sessionId').map(getBaselineDate)),
  );
  const catchUpDates = difference(dates, loggedDates).filter(
    (date) => date >= catchUpLogDates[0] && date <= catchUpLogDates.at(-1),
  );
  return { ...side, loggedDates, catchUpDates };
}

function findNonEmptyList(lists) {
  return lists.find((list) => list.length > 0);
}

/** Returns the side with the most logged sessions on date, and then with the fewest missed ones. */
function findBestFittingSide(sides, date, { loggedSessionIds, skippedSessionIds }) {
  const countSessions = ({ state }, predicate) =>
    listDaySessions(state.plan, date).filter(({ id }) => predicate(id)).length;
  return sortBy(sides, [
    (side) => -countSessions(side, (id) => loggedSessionIds.has(id)),
    (side) => countSessions(side, (id) => !loggedSessionIds.has(id) && !skippedSessionIds.has(id)),
    (side) => !side.loggedDates.includes(date),
  ])[0];
}

/**
 * Returns `days`, the input of copyDays, and `followedStates`: those of the sides that logged since
 * the plans diverged, else of one that caught up, else of those that edited. localLogIds are the logs
 * that the server lacks.
 */
export function selectPastDays({ serverSide, localSide, localLogIds }, today) {
  const { state } = localSide;
  const logs = filterRecords(state, 'logs', ({ sessionId }) => sessionId);
  const skips = filterRecords(state, 'adjustments', ({ type }) => type === 'skip');
  const recordedIds = {
    loggedSessionIds: new Set(map(logs, 'sessionId')),
    skippedSessionIds: new Set(map(skips, 'sessionId')),
  };
  const isLogged = (date) =>
    logs.some((log) => getBaselineDate(log.sessionId) === date && !isCatchUpLog(log));
  const lastDate = isLogged(today) ? today : addDays(today, -1);
  const dates = listDivergedDates(state.plan, serverSide.state.plan, lastDate);

  const localLogIdSet = new Set(localLogIds);
  // On the first date, a synced log that fits both plans can be from either phone.
  const isServerLog = ({ id, sessionId }) =>
    !localLogIdSet.has(id) &&
    !(getBaselineDate(sessionId) === dates[0] && findBaselineSession(state.plan, sessionId));
  const localLogs = logs.filter(({ id }) => localLogIdSet.has(id));
  const sides = [
    addLoggedDates(serverSide, logs.filter(isServerLog), dates),
    addLoggedDates(localSide, localLogs, dates),
  ];
  const followedSides = findNonEmptyList([
    sides.filter(({ loggedDates }) => loggedDates.length > 0),
    sides.filter(({ catchUpDates }) => catchUpDates.length > 0).slice(0, 1),
    sides.filter(({ editedFields }) => editedFields.length > 0),
    sides.slice(0, 1),
  ]);

  const days = dates.map((date) => {
    // A catch-up shows that the athlete did not log on that phone at the time.
    const daySides = findNonEmptyList([
      followedSides.filter(({ catchUpDates }) => !catchUpDates.includes(date)),
      followedSides,
    ]);
    const candidates = date === dates[0] && isLogged(date) ? union(daySides, sides) : daySides;
    return {
      date,
      sourcePlan: findBestFittingSide(candidates, date, recordedIds).state.plan,
    };
  });
  return { followedStates: followedSides.map((side) => side.state), days };
}
