import { omitNulls } from './rows.js';

const COLUMNS = `
  id, updated_at, deleted_at, sport, severity, note, start_date, resolved_date`;

const selectStatement = `
  SELECT change_number, ${COLUMNS} FROM injuries
  WHERE account_id = $1 AND change_number > $2
  ORDER BY change_number LIMIT $3`;

// Part of the statement in records.js, which defines `account`.
const upsertStatement = `
  INSERT INTO injuries (account_id, change_number, ${COLUMNS})
  SELECT $1, previous_change_number + ordinality, ${COLUMNS}
  FROM account, json_populate_recordset(NULL::injuries, $2) WITH ORDINALITY
  ON CONFLICT (account_id, id) DO UPDATE SET
    change_number = excluded.change_number,
    updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at,
    sport = excluded.sport,
    severity = excluded.severity,
    note = excluded.note,
    start_date = excluded.start_date,
    resolved_date = excluded.resolved_date
  WHERE excluded.updated_at > injuries.updated_at`;

function convertToRow(injury) {
  return {
    id: injury.id,
    updated_at: injury.updatedAt,
    deleted_at: injury.deletedAt,
    sport: injury.sport,
    severity: injury.severity,
    note: injury.note,
    start_date: injury.startDate,
    resolved_date: injury.resolvedDate,
  };
}

function parseRow(row) {
  return omitNulls({
    id: row.id,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    sport: row.sport,
    severity: row.severity,
    note: row.note,
    startDate: row.start_date,
    resolvedDate: row.resolved_date,
  });
}

export const INJURY_TABLE = { selectStatement, upsertStatement, convertToRow, parseRow };
