import { createOptionalObject, omitNulls } from './rows.js';

const COLUMNS = `
  id, updated_at, deleted_at, session_id, date, sport, snapshot, actual_duration_min, distance_m,
  avg_hr, avg_power_w, feel, rough, test_result_swim_400_sec, test_result_swim_200_sec,
  test_result_pool_unit, test_result_avg_power_w, test_result_avg_pace_sec_per_km, calibrated_at,
  sport_threshold, threshold_hr, source, source_activity_id`;

const selectStatement = `
  SELECT change_number, ${COLUMNS} FROM logs
  WHERE account_id = $1 AND change_number > $2
  ORDER BY change_number LIMIT $3`;

// Part of the statement in records.js, which defines `account`.
const upsertStatement = `
  INSERT INTO logs (account_id, change_number, ${COLUMNS})
  SELECT $1, previous_change_number + ordinality, ${COLUMNS}
  FROM account, json_populate_recordset(NULL::logs, $2) WITH ORDINALITY
  ON CONFLICT (account_id, id) DO UPDATE SET
    change_number = excluded.change_number,
    updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at,
    session_id = excluded.session_id,
    date = excluded.date,
    sport = excluded.sport,
    snapshot = excluded.snapshot,
    actual_duration_min = excluded.actual_duration_min,
    distance_m = excluded.distance_m,
    avg_hr = excluded.avg_hr,
    avg_power_w = excluded.avg_power_w,
    feel = excluded.feel,
    rough = excluded.rough,
    test_result_swim_400_sec = excluded.test_result_swim_400_sec,
    test_result_swim_200_sec = excluded.test_result_swim_200_sec,
    test_result_pool_unit = excluded.test_result_pool_unit,
    test_result_avg_power_w = excluded.test_result_avg_power_w,
    test_result_avg_pace_sec_per_km = excluded.test_result_avg_pace_sec_per_km,
    calibrated_at = excluded.calibrated_at,
    sport_threshold = excluded.sport_threshold,
    threshold_hr = excluded.threshold_hr,
    source = excluded.source,
    source_activity_id = excluded.source_activity_id
  WHERE excluded.updated_at > logs.updated_at`;

function convertToRow(log) {
  return {
    id: log.id,
    updated_at: log.updatedAt,
    deleted_at: log.deletedAt,
    session_id: log.sessionId,
    date: log.date,
    sport: log.sport,
    snapshot: log.snapshot,
    actual_duration_min: log.actualDurationMin,
    distance_m: log.distanceM,
    avg_hr: log.avgHr,
    avg_power_w: log.avgPowerW,
    feel: log.feel,
    rough: log.rough,
    test_result_swim_400_sec: log.testResult?.swim400Sec,
    test_result_swim_200_sec: log.testResult?.swim200Sec,
    test_result_pool_unit: log.testResult?.poolUnit,
    test_result_avg_power_w: log.testResult?.avgPowerW,
    test_result_avg_pace_sec_per_km: log.testResult?.avgPaceSecPerKm,
    calibrated_at: log.calibratedAt,
    sport_threshold: log.sportThreshold,
    threshold_hr: log.thresholdHr,
    source: log.source,
    source_activity_id: log.sourceActivityId,
  };
}

function parseRow(row) {
  return {
    sessionId: row.session_id,
    actualDurationMin: row.actual_duration_min,
    ...omitNulls({
      id: row.id,
      updatedAt: row.updated_at,
      deletedAt: row.deleted_at,
      date: row.date,
      sport: row.sport,
      snapshot: row.snapshot,
      distanceM: row.distance_m,
      avgHr: row.avg_hr,
      avgPowerW: row.avg_power_w,
      feel: row.feel,
      rough: row.rough,
      testResult: createOptionalObject({
        swim400Sec: row.test_result_swim_400_sec,
        swim200Sec: row.test_result_swim_200_sec,
        poolUnit: row.test_result_pool_unit,
        avgPowerW: row.test_result_avg_power_w,
        avgPaceSecPerKm: row.test_result_avg_pace_sec_per_km,
      }),
      calibratedAt: row.calibrated_at,
      sportThreshold: row.sport_threshold,
      thresholdHr: row.threshold_hr,
      source: row.source,
      sourceActivityId: row.source_activity_id,
    }),
  };
}

export const LOG_TABLE = { selectStatement, upsertStatement, convertToRow, parseRow };
