const COLUMNS = `
  id, distance, custom_swim_m, custom_bike_km, custom_run_km, date, updated_at`;

function convertToRow(race) {
  return {
    id: race.id,
    distance: race.distance,
    custom_swim_m: race.customSwimM,
    custom_bike_km: race.customBikeKm,
    custom_run_km: race.customRunKm,
    date: race.date,
    updated_at: race.updatedAt,
  };
}

function parseRow(row) {
  return {
    id: row.id,
    distance: row.distance,
    customSwimM: row.custom_swim_m,
    customBikeKm: row.custom_bike_km,
    customRunKm: row.custom_run_km,
    date: row.date,
    updatedAt: row.updated_at,
  };
}

export async function selectRace(database, accountId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM races
     WHERE account_id = $1`,
    [accountId],
  );
  return rows.map(parseRow)[0];
}

export async function insertRace(database, accountId, race) {
  await database.query(
    `INSERT INTO races (account_id, ${COLUMNS})
     SELECT $1, ${COLUMNS} FROM json_populate_record(NULL::races, $2)`,
    [accountId, JSON.stringify(convertToRow(race))],
  );
}

/** The deletion cascades to the plan, its schedule periods, weeks and sessions. */
export async function deleteRace(database, accountId) {
  await database.query('DELETE FROM races WHERE account_id = $1', [accountId]);
}
