// Reads the entries that the state gives a history: its logs, and the training that the plan assumes.
import { formatEpochDay } from '../../dates.js';
import { readHistory, readSportHistory } from '../../logs/history.js';
import { listAssumedEntries, listStarts } from './baselineEntries.js';

function addAssumedEntries(loggedEntries, plan, sport, starts) {
  if (starts.length === 0) return loggedEntries;
  return loggedEntries
    .concat(...starts.map((start) => listAssumedEntries(plan, sport, start)))
    .sort((first, second) => first.epochDay - second.epochDay);
}

/** Returns `listEntries(sport)`, which gives the stored entries of range, oldest first. */
export function readStoredEntries(state, range) {
  const loggedEntries = readHistory(state, range);
  const starts = listStarts(state.plan, range);
  return (sport) => addAssumedEntries(loggedEntries[sport], state.plan, sport, starts);
}

/** Prepends to history.entries the stored entries from minEpochDay that it has not read yet. */
export function extendHistory(history, minEpochDay) {
  const { state, sport, firstEpochDay } = history;
  if (minEpochDay >= firstEpochDay) return;
  const range = {
    fromDate: formatEpochDay(minEpochDay),
    toDate: formatEpochDay(firstEpochDay - 1),
  };
  const loggedEntries = readSportHistory(state, sport, range);
  const entries = addAssumedEntries(
    loggedEntries,
    state.plan,
    sport,
    listStarts(state.plan, range),
  );
  history.entries = entries.concat(history.entries);
  history.firstEpochDay = minEpochDay;
}
