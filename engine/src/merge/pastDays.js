// Decides which of two diverged plans the athlete followed. A side is `{ state, editedFields }`:
// this phone's training state or the server's, with the fields that were edited there.
import map from 'lodash/map.js';
import sortBy from 'lodash/sortBy.js';
import union from 'lodash/union.js';

import { addDays } from '../dates.js';
import { filterRecords } from '../records.js';
import { getBaselineDate } from '../schedule/lookup.js';
import { listDaySessions, listDivergedDates } from './planDays.js';

function hasSession({ state }, sessionId) {
  return listDaySessions(state.plan, getBaselineDate(sessionId)).some(({ id }) => id === sessionId);
}

/** Returns side with `loggedDates`: those of dates that are the baseline date of one of logs. */
function addLoggedDates(side, logs, dates) {
  const baselineDates = new Set(logs.map(({ sessionId }) => getBaselineDate(sessionId)));
  return { ...side, loggedDates: dates.filter((date) => baselineDates.has(date)) };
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
 * Returns `followedStates`, those of the sides that logged since the plans diverged or else of those
 * that edited, and `days`, the input of copyDays. localLogIds are the logs that the server lacks.
 */
export function selectPastDays({ serverSide, localSide, localLogIds }, today) {
  const { state } = localSide;
  const logs = filterRecords(state, 'logs', ({ sessionId }) => sessionId);
  const skips = filterRecords(state, 'adjustments', ({ type }) => type === 'skip');
  const recordedIds = {
    loggedSessionIds: new Set(map(logs, 'sessionId')),
    skippedSessionIds: new Set(map(skips, 'sessionId')),
  };
  const isLogged = (date) => logs.some(({ sessionId }) => getBaselineDate(sessionId) === date);
  const lastDate = isLogged(today) ? today : addDays(today, -1);
  const dates = listDivergedDates(state.plan, serverSide.state.plan, lastDate);

  const localLogIdSet = new Set(localLogIds);
  // On the first date, a synced log that fits both plans can be from either phone.
  const isServerLog = ({ id, sessionId }) =>
    !localLogIdSet.has(id) &&
    !(getBaselineDate(sessionId) === dates[0] && hasSession(localSide, sessionId));
  const localLogs = logs.filter(({ id }) => localLogIdSet.has(id));
  const sides = [
    addLoggedDates(serverSide, logs.filter(isServerLog), dates),
    addLoggedDates(localSide, localLogs, dates),
  ];
  const followedSides = [
    sides.filter(({ loggedDates }) => loggedDates.length > 0),
    sides.filter(({ editedFields }) => editedFields.length > 0),
    sides.slice(0, 1),
  ].find((candidates) => candidates.length > 0);

  const days = dates.map((date) => {
    const candidates =
      date === dates[0] && isLogged(date) ? union(followedSides, sides) : followedSides;
    return {
      date,
      sourcePlan: findBestFittingSide(candidates, date, recordedIds).state.plan,
    };
  });
  return { followedStates: followedSides.map((side) => side.state), days };
}
