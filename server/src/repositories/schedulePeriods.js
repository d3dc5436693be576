const COLUMNS = `
  position, start_date, sessions_per_week, rest_day, long_day, limiter, max_minutes_by_weekday,
  pool_weekdays, max_weekly_hours, equipment_pool, equipment_open_water, equipment_bike,
  equipment_trainer, equipment_gym, equipment_band`;

function convertToRow(period, position) {
  return {
    position,
    start_date: period.startDate,
    sessions_per_week: period.sessionsPerWeek,
    rest_day: period.restDay,
    long_day: period.longDay,
    limiter: period.limiter,
    max_minutes_by_weekday: period.maxMinutesByWeekday,
    pool_weekdays: period.poolWeekdays,
    max_weekly_hours: period.maxWeeklyHours,
    equipment_pool: period.equipment.pool,
    equipment_open_water: period.equipment.openWater,
    equipment_bike: period.equipment.bike,
    equipment_trainer: period.equipment.trainer,
    equipment_gym: period.equipment.gym,
    equipment_band: period.equipment.band,
  };
}

function parseRow(row) {
  return {
    startDate: row.start_date,
    sessionsPerWeek: row.sessions_per_week,
    restDay: row.rest_day,
    longDay: row.long_day,
    limiter: row.limiter,
    maxMinutesByWeekday: row.max_minutes_by_weekday,
    poolWeekdays: row.pool_weekdays,
    maxWeeklyHours: row.max_weekly_hours,
    equipment: {
      pool: row.equipment_pool,
      openWater: row.equipment_open_water,
      bike: row.equipment_bike,
      trainer: row.equipment_trainer,
      gym: row.equipment_gym,
      band: row.equipment_band,
    },
  };
}

export async function selectSchedulePeriods(database, accountId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM schedule_periods
     WHERE account_id = $1 ORDER BY position`,
    [accountId],
  );
  return rows.map(parseRow);
}

export async function insertSchedulePeriods(database, accountId, periods) {
  await database.query(
    `INSERT INTO schedule_periods (account_id, ${COLUMNS})
     SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::schedule_periods, $2)`,
    [accountId, JSON.stringify(periods.map(convertToRow))],
  );
}
