import { getWeeks, isRaceDate, listActiveInjuries } from '@tercet/engine';
import round from 'lodash/round.js';
import sortBy from 'lodash/sortBy.js';
import Papa from 'papaparse';

import { FEEL_LABELS, SPORT_LABELS } from '../../utils/labels.js';

// Excel reads a file as UTF-8 only when it starts with this.
const BYTE_ORDER_MARK = '\uFEFF';
// A spreadsheet runs such a cell as a formula. The library's default pattern misses multi-line text.
const FORMULA_START = /^[=+\-@\t\r]/;

function describeInjuries(training, date) {
  return listActiveInjuries(training, { today: date })
    .filter(({ startDate }) => startDate <= date)
    .map(({ sport, severity, note }) => `${note} (${severity}, ${sport})`.trim())
    .join('; ');
}

const COLUMN_GETTERS = {
  Date: ({ log }) => log.date,
  Sport: ({ log }) => SPORT_LABELS[log.actualSport],
  Session: ({ session, log }, { plan }) =>
    session?.title ?? (isRaceDate(plan, log.date) ? 'Race day' : 'Unplanned'),
  'Planned duration (min)': ({ session }) => session?.durationMin,
  'Duration (min)': ({ log }) => log.actualDurationSec && round(log.actualDurationSec / 60, 2),
  'Distance (m)': ({ log }) => log.distanceM,
  'Average heart rate (bpm)': ({ log }) => log.avgHr,
  'Average power (W)': ({ log }) => log.avgPowerW,
  Load: ({ log }) => round(log.actualLoad),
  Feel: ({ log }) => FEEL_LABELS[log.feel],
  Rough: ({ log }) => (log.rough ? 'Yes' : 'No'),
  Niggles: ({ log }, training) => describeInjuries(training, log.date),
};

/** Returns `{ log, session? }` for every log, oldest first. */
function listLogEntries(training, context) {
  const entries = getWeeks(training, {}, context).flatMap(({ sessions, unplannedLogs }) => [
    ...sessions.filter(({ log }) => log).map((session) => ({ log: session.log, session })),
    ...unplannedLogs.map((log) => ({ log })),
  ]);
  return sortBy(entries, 'log.date');
}

/** Returns a CSV file's text, with one row for each log. */
export function formatTrainingCsv(training, context) {
  const getters = Object.values(COLUMN_GETTERS);
  const rows = listLogEntries(training, context).map((entry) =>
    getters.map((getValue) => getValue(entry, training)),
  );
  const table = [Object.keys(COLUMN_GETTERS), ...rows];
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA_START });
}
