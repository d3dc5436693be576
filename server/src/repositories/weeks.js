import { createOptionalObject, omitNulls } from './rows.js';

const COLUMNS = `
  index, phase, start_date, end_date, planned_load, starting_hours, starting_swim_m,
  starting_ride_min, starting_run_min, regain_hours, race_beginner_sports, race_distance,
  race_swim_m, race_bike_km, race_run_km, risen_hours, restart_date, removed_sessions`;

function convertToRow(week) {
  return {
    index: week.index,
    phase: week.phase,
    start_date: week.startDate,
    end_date: week.endDate,
    planned_load: week.plannedLoad,
    starting_hours: week.startingHours,
    starting_swim_m: week.startingSwimM,
    starting_ride_min: week.startingRideMin,
    starting_run_min: week.startingRunMin,
    regain_hours: week.regainHours,
    risen_hours: week.risenHours,
    restart_date: week.restartDate,
    removed_sessions: week.removedSessions,
    race_distance: week.race?.distance,
    race_swim_m: week.race?.swimM,
    race_bike_km: week.race?.bikeKm,
    race_run_km: week.race?.runKm,
    race_beginner_sports: week.race?.beginnerSports,
  };
}

function parseRow(row) {
  return omitNulls({
    index: row.index,
    phase: row.phase,
    startDate: row.start_date,
    endDate: row.end_date,
    plannedLoad: row.planned_load,
    startingHours: row.starting_hours,
    startingSwimM: row.starting_swim_m,
    startingRideMin: row.starting_ride_min,
    startingRunMin: row.starting_run_min,
    regainHours: row.regain_hours,
    risenHours: row.risen_hours,
    restartDate: row.restart_date,
    removedSessions: row.removed_sessions,
    race: createOptionalObject({
      distance: row.race_distance,
      swimM: row.race_swim_m,
      bikeKm: row.race_bike_km,
      runKm: row.race_run_km,
      beginnerSports: row.race_beginner_sports,
    }),
  });
}

/** Resolves the weeks without their sessions. */
export async function selectWeeks(database, accountId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM weeks
     WHERE account_id = $1 ORDER BY index`,
    [accountId],
  );
  return rows.map(parseRow);
}

export async function insertWeeks(database, accountId, weeks) {
  await database.query(
    `INSERT INTO weeks (account_id, ${COLUMNS})
     SELECT $1, ${COLUMNS} FROM json_populate_recordset(NULL::weeks, $2)`,
    [accountId, JSON.stringify(weeks.map(convertToRow))],
  );
}
