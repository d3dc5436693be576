import { omitNulls } from './rows.js';

const COLUMNS = `
  id, updated_at, deleted_at, source, source_id, sport, local_date, start, duration_sec,
  moving_duration_sec, distance_m, avg_hr, avg_power_w, matched_session_id, unplanned_log_id,
  is_generic, is_cropped, is_unlinked, is_manually_linked, is_removed_by_disconnect,
  is_deleted_at_source`;

const selectStatement = `
  SELECT change_number, ${COLUMNS} FROM activities
  WHERE account_id = $1 AND change_number > $2
  ORDER BY change_number LIMIT $3`;

// Part of the statement in records.js, which defines `account`.
const upsertStatement = `
  INSERT INTO activities (account_id, change_number, ${COLUMNS})
  SELECT $1, previous_change_number + ordinality, ${COLUMNS}
  FROM account, json_populate_recordset(NULL::activities, $2) WITH ORDINALITY
  ON CONFLICT (account_id, id) DO UPDATE SET
    change_number = excluded.change_number,
    updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at,
    source = excluded.source,
    source_id = excluded.source_id,
    sport = excluded.sport,
    local_date = excluded.local_date,
    start = excluded.start,
    duration_sec = excluded.duration_sec,
    moving_duration_sec = excluded.moving_duration_sec,
    distance_m = excluded.distance_m,
    avg_hr = excluded.avg_hr,
    avg_power_w = excluded.avg_power_w,
    matched_session_id = excluded.matched_session_id,
    unplanned_log_id = excluded.unplanned_log_id,
    is_generic = excluded.is_generic,
    is_cropped = excluded.is_cropped,
    is_unlinked = excluded.is_unlinked,
    is_manually_linked = excluded.is_manually_linked,
    is_removed_by_disconnect = excluded.is_removed_by_disconnect,
    is_deleted_at_source = excluded.is_deleted_at_source
  WHERE excluded.updated_at > activities.updated_at`;

function convertToRow(activity) {
  return {
    id: activity.id,
    updated_at: activity.updatedAt,
    deleted_at: activity.deletedAt,
    source: activity.source,
    source_id: activity.sourceId,
    sport: activity.sport,
    local_date: activity.localDate,
    start: activity.start,
    duration_sec: activity.durationSec,
    moving_duration_sec: activity.movingDurationSec,
    distance_m: activity.distanceM,
    avg_hr: activity.avgHr,
    avg_power_w: activity.avgPowerW,
    matched_session_id: activity.matchedSessionId,
    unplanned_log_id: activity.unplannedLogId,
    is_generic: activity.isGeneric,
    is_cropped: activity.isCropped,
    is_unlinked: activity.isUnlinked,
    is_manually_linked: activity.isManuallyLinked,
    is_removed_by_disconnect: activity.isRemovedByDisconnect,
    is_deleted_at_source: activity.isDeletedAtSource,
  };
}

function parseRow(row) {
  return omitNulls({
    id: row.id,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
    source: row.source,
    sourceId: row.source_id,
    sport: row.sport,
    localDate: row.local_date,
    start: row.start,
    durationSec: row.duration_sec,
    movingDurationSec: row.moving_duration_sec,
    distanceM: row.distance_m,
    avgHr: row.avg_hr,
    avgPowerW: row.avg_power_w,
    matchedSessionId: row.matched_session_id,
    unplannedLogId: row.unplanned_log_id,
    isGeneric: row.is_generic,
    isCropped: row.is_cropped,
    isUnlinked: row.is_unlinked,
    isManuallyLinked: row.is_manually_linked,
    isRemovedByDisconnect: row.is_removed_by_disconnect,
    isDeletedAtSource: row.is_deleted_at_source,
  });
}

export const ACTIVITY_TABLE = { selectStatement, upsertStatement, convertToRow, parseRow };
