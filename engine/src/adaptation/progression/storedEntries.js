// Reads the entries that the state gives a history: its logs, and the training that the plan assumes.
import { formatEpochDay } from '../../dates.js';
import { readHistory, readSportHistory } from '../../logs/history.js';
import { listAssumedEntries, listStartWeeks } from './baselineEntries.js';

function addAssumedEntries(loggedEntries, plan, sport, startWeeks) {
  if (startWeeks.length === 0) return loggedEntries;
  return loggedEntries
    .concat(...startWeeks.map((week) => listAssumedEntries(plan, sport, week)))
    .sort((first, second) => first.epochDay - second.epochDay);
}

/** Returns `listEntries(sport)`, which gives the stored entries of range, oldest first. */
export function readStoredEntries(state, range) {
  const loggedEntries = readHistory(state, range);
  const startWeeks = listStartWeeks(state.plan, range);
  return (sport) => addAssumedEntries(loggedEntries[sport], state.plan, sport, startWeeks);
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
    listStartWeeks(state.plan, range),
  );
  history.entries = entries.concat(history.entries);
  history.firstEpochDay = minEpochDay;
}
