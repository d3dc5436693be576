import { deleteRace, insertRace, selectRace } from './races.js';
import { insertSchedulePeriods, selectSchedulePeriods } from './schedulePeriods.js';
import { insertSessions, selectSessionsByWeekIndex } from './sessions.js';
import { insertWeeks, selectWeeks } from './weeks.js';

const COLUMNS = `
  id, race_id, start_date, version, preparation_start_index`;

function convertToRow(plan) {
  return {
    id: plan.id,
    race_id: plan.raceId,
    start_date: plan.startDate,
    version: plan.version,
    preparation_start_index: plan.preparationStartIndex,
  };
}

function parseRow(row) {
  return {
    id: row.id,
    raceId: row.race_id,
    startDate: row.start_date,
    version: row.version,
    preparationStartIndex: row.preparation_start_index,
  };
}

async function selectPlan(database, accountId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM plans
     WHERE account_id = $1`,
    [accountId],
  );
  return rows.map(parseRow)[0];
}

async function insertPlan(database, accountId, plan) {
  await database.query(
    `INSERT INTO plans (account_id, ${COLUMNS})
     SELECT $1, ${COLUMNS} FROM json_populate_record(NULL::plans, $2)`,
    [accountId, JSON.stringify(convertToRow(plan))],
  );
}

/** A plan spans several tables, so findPlan and savePlan need the account's lock. */
export function createPlanRepository(database) {
  return {
    /** Resolves 0 when the account has no plan. */
    async getPlanVersion(accountId) {
      return (await selectPlan(database, accountId))?.version ?? 0;
    },

    /** Resolves `{ race, plan }`, or undefined. */
    async findPlan(accountId) {
      const plan = await selectPlan(database, accountId);
      if (!plan) return undefined;

      const race = await selectRace(database, accountId);
      const schedulePeriods = await selectSchedulePeriods(database, accountId);
      const sessionsByWeekIndex = await selectSessionsByWeekIndex(database, accountId);
      const weeks = (await selectWeeks(database, accountId)).map((week) => ({
        ...week,
        sessions: sessionsByWeekIndex[week.index] ?? [],
      }));
      return { race, plan: { ...plan, schedulePeriods, weeks } };
    },

    async savePlan(accountId, { race, plan }) {
      await deleteRace(database, accountId);
      await insertRace(database, accountId, race);
      await insertPlan(database, accountId, plan);
      await insertSchedulePeriods(database, accountId, plan.schedulePeriods);
      await insertWeeks(database, accountId, plan.weeks);
      await insertSessions(database, accountId, plan.weeks);
    },
  };
}
