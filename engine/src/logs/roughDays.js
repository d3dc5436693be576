// The unplanned log of a health-store workout is local-only, so its `rough` syncs as a `roughDay`
// adjustment, which holds only the date.
import difference from 'lodash/difference.js';
import uniq from 'lodash/uniq.js';

import { filterByRange } from '../ranges.js';
import {
  deleteRecords,
  filterRecordsCached,
  findRecord,
  isLocalOnlyRecord,
  listPeriodAdjustments,
  listRecordsInRange,
  saveRecords,
} from '../records.js';

function getRoughDayId(date) {
  return `roughDay:${date}`;
}

function isLocalRoughLog(log) {
  return log.rough && isLocalOnlyRecord('logs', log);
}

function listLocalRoughDates(state) {
  return uniq(filterRecordsCached(state, 'logs', isLocalRoughLog).map(({ date }) => date));
}

/** Returns the dates in range that have a rough log or a roughDay, oldest first. */
export function listRoughDates(state, range) {
  const roughLogs = listRecordsInRange(state, 'logs', range).filter(({ rough }) => rough);
  const roughDays = filterByRange(listPeriodAdjustments(state, 'roughDay'), range);
  return uniq(roughLogs.concat(roughDays).map(({ date }) => date)).sort();
}

/**
 * Stores a roughDay for each local-only rough log of state. Deletes only those whose log was rough in
 * previousState, because any other belongs to a log on another phone.
 */
export function updateRoughDays(state, previousState, context) {
  const findRoughDay = (date) => findRecord(state, 'adjustments', getRoughDayId(date));
  const dates = listLocalRoughDates(state);
  const addedDays = dates
    .filter((date) => !findRoughDay(date))
    .map((date) => ({ id: getRoughDayId(date), type: 'roughDay', date, createdAt: context.now }));
  const clearedDays = difference(listLocalRoughDates(previousState), dates).flatMap(
    (date) => findRoughDay(date) ?? [],
  );
  const nextState = saveRecords(state, 'adjustments', addedDays, context);
  return deleteRecords(nextState, 'adjustments', clearedDays, context);
}
