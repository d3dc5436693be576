import groupBy from 'lodash/groupBy.js';
import mapValues from 'lodash/mapValues.js';

import { omitNulls } from './rows.js';

const COLUMNS = `
  week_index, position, id, date, sport, is_long, replaced_template_id, template_id, duration_min,
  level, swim_pace_sec, race_swim_m, continuous_swim_m, has_strength_block`;

function convertToRow(session, weekIndex, position) {
  return {
    week_index: weekIndex,
    position,
    id: session.id,
    date: session.date,
    sport: session.sport,
    is_long: session.isLong,
    replaced_template_id: session.replacedTemplateId,
    template_id: session.templateId,
    duration_min: session.durationMin,
    level: session.level,
    swim_pace_sec: session.swimPaceSec,
    race_swim_m: session.raceSwimM,
    continuous_swim_m: session.continuousSwimM,
    has_strength_block: session.hasStrengthBlock,
  };
}

function parseRow(row) {
  return omitNulls({
    id: row.id,
    date: row.date,
    sport: row.sport,
    isLong: row.is_long,
    replacedTemplateId: row.replaced_template_id,
    templateId: row.template_id,
    durationMin: row.duration_min,
    level: row.level,
    swimPaceSec: row.swim_pace_sec,
    raceSwimM: row.race_swim_m,
    continuousSwimM: row.continuous_swim_m,
    hasStrengthBlock: row.has_strength_block,
  });
}

export async function selectSessionsByWeekIndex(database, accountId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM sessions
     WHERE account_id = $1 ORDER BY week_index, position`,
    [accountId],
  );
  return mapValues(groupBy(rows, 'week_index'), (weekRows) => weekRows.map(parseRow));
}

export async function insertSessions(database, accountId, weeks) {
  const rows = weeks.flatMap((week) =>
    week.sessions.map((session, position) => convertToRow(session, week.index, position)),
  );
  await database.query(
    `INSERT INTO sessions (account_id, ${COLUMNS})
     SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::sessions, $2)`,
    [accountId, JSON.stringify(rows)],
  );
}
