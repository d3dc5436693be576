import { omitNulls } from './rows.js';

const COLUMNS = `
  id, updated_at, deleted_at, type, group_id, session_id, date, start_date, end_date, equipment,
  trim_min, cause, max_minutes, movement_id, replacement_movement_id, max_variation_index,
  created_at`;

const selectStatement = `
  SELECT change_number, ${COLUMNS} FROM adjustments
  WHERE account_id = $1 AND change_number > $2
  ORDER BY change_number LIMIT $3`;

// Part of the statement in records.js, which defines `account`.
const upsertStatement = `
  INSERT INTO adjustments (account_id, change_number, ${COLUMNS})
  SELECT $1, previous_change_number + ordinality, ${COLUMNS}
  FROM account, json_populate_recordset(NULL::adjustments, $2) WITH ORDINALITY
  ON CONFLICT (account_id, id) DO UPDATE SET
    change_number = excluded.change_number,
    updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at,
    type = excluded.type,
    group_id = excluded.group_id,
    session_id = excluded.session_id,
    date = excluded.date,
    start_date = excluded.start_date,
    end_date = excluded.end_date,
    equipment = excluded.equipment,
    trim_min = excluded.trim_min,
    cause = excluded.cause,
    max_minutes = excluded.max_minutes,
    movement_id = excluded.movement_id,
    replacement_movement_id = excluded.replacement_movement_id,
    max_variation_index = excluded.max_variation_index,
    created_at = excluded.created_at
  WHERE excluded.updated_at > adjustments.updated_at`;

function convertToRow(adjustment) {
  return {
    id: adjustment.id,
    updated_at: adjustment.updatedAt,
    deleted_at: adjustment.deletedAt,
    type: adjustment.type,
    group_id: adjustment.groupId,
    session_id: adjustment.sessionId,
    date: adjustment.date,
    start_date: adjustment.startDate,
    end_date: adjustment.endDate,
    equipment: adjustment.equipment,
    trim_min: adjustment.trimMin,
    cause: adjustment.cause,
    max_minutes: adjustment.maxMinutes,
    movement_id: adjustment.movementId,
    replacement_movement_id: adjustment.replacementMovementId,
    max_variation_index: adjustment.maxVariationIndex,
    created_at: adjustment.createdAt,
  };
}

function parseRow(row) {
  return omitNulls({
    id: row.id,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    type: row.type,
    groupId: row.group_id,
    sessionId: row.session_id,
    date: row.date,
    startDate: row.start_date,
    endDate: row.end_date,
    equipment: row.equipment,
    trimMin: row.trim_min,
    cause: row.cause,
    maxMinutes: row.max_minutes,
    movementId: row.movement_id,
    replacementMovementId: row.replacement_movement_id,
    maxVariationIndex: row.max_variation_index,
    createdAt: row.created_at,
  });
}

export const ADJUSTMENT_TABLE = { selectStatement, upsertStatement, convertToRow, parseRow };
