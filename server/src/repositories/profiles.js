import { createOptionalObject, omitNulls } from './rows.js';

const COLUMNS = `
  id, sessions_per_week, rest_day, long_day, limiter, equipment_pool, equipment_open_water,
  equipment_bike, equipment_trainer, equipment_gym, equipment_band, current_weekly_hours, longest_swim_m,
  longest_ride_min, longest_run_min, max_minutes_by_weekday, pool_weekdays, max_weekly_hours,
  run_threshold_sec_per_km, ftp_w, css_sec_per_100_m, threshold_hr, threshold_entries_swim_date,
  threshold_entries_swim_entered_at, threshold_entries_bike_date,
  threshold_entries_bike_entered_at, threshold_entries_run_date, threshold_entries_run_entered_at,
  past_thresholds, field_updated_ats, distance_unit, pool_unit, created_at, updated_at`;

const selectStatement = `SELECT ${COLUMNS} FROM profiles WHERE account_id = $1`;

const upsertStatement = `
  INSERT INTO profiles (account_id, ${COLUMNS})
  SELECT $1, ${COLUMNS} FROM json_populate_record(NULL::profiles, $2)
  ON CONFLICT (account_id) DO UPDATE SET
    id = excluded.id,
    sessions_per_week = excluded.sessions_per_week,
    rest_day = excluded.rest_day,
    long_day = excluded.long_day,
    limiter = excluded.limiter,
    equipment_pool = excluded.equipment_pool,
    equipment_open_water = excluded.equipment_open_water,
    equipment_bike = excluded.equipment_bike,
    equipment_trainer = excluded.equipment_trainer,
    equipment_gym = excluded.equipment_gym,
    equipment_band = excluded.equipment_band,
    current_weekly_hours = excluded.current_weekly_hours,
    longest_swim_m = excluded.longest_swim_m,
    longest_ride_min = excluded.longest_ride_min,
    longest_run_min = excluded.longest_run_min,
    max_minutes_by_weekday = excluded.max_minutes_by_weekday,
    pool_weekdays = excluded.pool_weekdays,
    max_weekly_hours = excluded.max_weekly_hours,
    run_threshold_sec_per_km = excluded.run_threshold_sec_per_km,
    ftp_w = excluded.ftp_w,
    css_sec_per_100_m = excluded.css_sec_per_100_m,
    threshold_hr = excluded.threshold_hr,
    threshold_entries_swim_date = excluded.threshold_entries_swim_date,
    threshold_entries_swim_entered_at = excluded.threshold_entries_swim_entered_at,
    threshold_entries_bike_date = excluded.threshold_entries_bike_date,
    threshold_entries_bike_entered_at = excluded.threshold_entries_bike_entered_at,
    threshold_entries_run_date = excluded.threshold_entries_run_date,
    threshold_entries_run_entered_at = excluded.threshold_entries_run_entered_at,
    past_thresholds = excluded.past_thresholds,
    field_updated_ats = excluded.field_updated_ats,
    distance_unit = excluded.distance_unit,
    pool_unit = excluded.pool_unit,
    created_at = excluded.created_at,
    updated_at = excluded.updated_at
  WHERE excluded.updated_at > profiles.updated_at`;

function convertToRow(profile) {
  return {
    id: profile.id,
    sessions_per_week: profile.sessionsPerWeek,
    rest_day: profile.restDay,
    long_day: profile.longDay,
    limiter: profile.limiter,
    equipment_pool: profile.equipment.pool,
    equipment_open_water: profile.equipment.openWater,
    equipment_bike: profile.equipment.bike,
    equipment_trainer: profile.equipment.trainer,
    equipment_gym: profile.equipment.gym,
    equipment_band: profile.equipment.band,
    current_weekly_hours: profile.currentWeeklyHours,
    longest_swim_m: profile.longestSwimM,
    longest_ride_min: profile.longestRideMin,
    longest_run_min: profile.longestRunMin,
    max_minutes_by_weekday: profile.maxMinutesByWeekday,
    pool_weekdays: profile.poolWeekdays,
    max_weekly_hours: profile.maxWeeklyHours,
    run_threshold_sec_per_km: profile.runThresholdSecPerKm,
    ftp_w: profile.ftpW,
    css_sec_per_100_m: profile.cssSecPer100m,
    threshold_hr: profile.thresholdHr,
    threshold_entries_swim_date: profile.thresholdEntries.swim?.date,
    threshold_entries_swim_entered_at: profile.thresholdEntries.swim?.enteredAt,
    threshold_entries_bike_date: profile.thresholdEntries.bike?.date,
    threshold_entries_bike_entered_at: profile.thresholdEntries.bike?.enteredAt,
    threshold_entries_run_date: profile.thresholdEntries.run?.date,
    threshold_entries_run_entered_at: profile.thresholdEntries.run?.enteredAt,
    past_thresholds: profile.pastThresholds,
    field_updated_ats: profile.fieldUpdatedAts,
    distance_unit: profile.distanceUnit,
    pool_unit: profile.poolUnit,
    created_at: profile.createdAt,
    updated_at: profile.updatedAt,
  };
}

function parseRow(row) {
  return {
    id: row.id,
    sessionsPerWeek: row.sessions_per_week,
    restDay: row.rest_day,
    longDay: row.long_day,
    limiter: row.limiter,
    equipment: {
      pool: row.equipment_pool,
      openWater: row.equipment_open_water,
      bike: row.equipment_bike,
      trainer: row.equipment_trainer,
      gym: row.equipment_gym,
      band: row.equipment_band,
    },
    currentWeeklyHours: row.current_weekly_hours,
    longestSwimM: row.longest_swim_m,
    longestRideMin: row.longest_ride_min,
    longestRunMin: row.longest_run_min,
    maxMinutesByWeekday: row.max_minutes_by_weekday,
    poolWeekdays: row.pool_weekdays,
    maxWeeklyHours: row.max_weekly_hours,
    runThresholdSecPerKm: row.run_threshold_sec_per_km,
    ftpW: row.ftp_w,
    cssSecPer100m: row.css_sec_per_100_m,
    thresholdHr: row.threshold_hr,
    thresholdEntries: omitNulls({
      swim: createOptionalObject({
        date: row.threshold_entries_swim_date,
        enteredAt: row.threshold_entries_swim_entered_at,
      }),
      bike: createOptionalObject({
        date: row.threshold_entries_bike_date,
        enteredAt: row.threshold_entries_bike_entered_at,
      }),
      run: createOptionalObject({
        date: row.threshold_entries_run_date,
        enteredAt: row.threshold_entries_run_entered_at,
      }),
    }),
    ...omitNulls({ pastThresholds: row.past_thresholds, fieldUpdatedAts: row.field_updated_ats }),
    distanceUnit: row.distance_unit,
    poolUnit: row.pool_unit,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

export function createProfileRepository(database) {
  return {
    async findProfile(accountId) {
      const { rows } = await database.query(selectStatement, [accountId]);
      return rows.map(parseRow)[0];
    },

    /** Replaces the stored profile only when profile has a greater updatedAt. */
    async saveProfile(accountId, profile) {
      await database.query(upsertStatement, [accountId, JSON.stringify(convertToRow(profile))]);
    },
  };
}
