import { deleteRace, insertRace, selectRace } from './races.js';
import { omitNulls } from './rows.js';
import { insertSchedulePeriods, selectSchedulePeriods } from './schedulePeriods.js';
import { insertSessions, selectSessionsByWeekIndex } from './sessions.js';
import { insertWeeks, selectWeeks } from './weeks.js';

const COLUMNS = `
  id, race_id, start_date, version, preparation_start_index, checkpoint, revision_id`;

function convertToRow(plan, revisionId) {
  return {
    revision_id: revisionId,
    id: plan.id,
    race_id: plan.raceId,
    start_date: plan.startDate,
    version: plan.version,
    preparation_start_index: plan.preparationStartIndex,
    checkpoint: plan.checkpoint,
  };
}

function parseRow(row) {
  return omitNulls({
    id: row.id,
    raceId: row.race_id,
    startDate: row.start_date,
    version: row.version,
    preparationStartIndex: row.preparation_start_index,
    checkpoint: row.checkpoint,
  });
}

async function selectPlan(database, accountId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM plans
     WHERE account_id = $1`,
    [accountId],
  );
  return rows.map((row) => ({ plan: parseRow(row), revisionId: row.revision_id }))[0];
}

async function insertPlan(database, accountId, { plan, revisionId }) {
  await database.query(
    `INSERT INTO plans (account_id, ${COLUMNS})
     SELECT $1, ${COLUMNS} FROM json_populate_record(NULL::plans, $2)`,
    [accountId, JSON.stringify(convertToRow(plan, revisionId))],
  );
}

/** A plan spans several tables, so findPlan and savePlan need the account's lock. */
export function createPlanRepository(database) {
  return {
    /** Resolves the id of the revision that wrote the plan, or undefined. */
    async findPlanRevisionId(accountId) {
      return (await selectPlan(database, accountId))?.revisionId;
    },

    /** Resolves `{ race, plan, revisionId }`, or undefined. */
    async findPlan(accountId) {
      const { plan, revisionId } = (await selectPlan(database, accountId)) ?? {};
      if (!plan) return undefined;

      const race = await selectRace(database, accountId);
      const schedulePeriods = await selectSchedulePeriods(database, accountId);
      const sessionsByWeekIndex = await selectSessionsByWeekIndex(database, accountId);
      const weeks = (await selectWeeks(database, accountId)).map((week) => ({
        ...week,
        sessions: sessionsByWeekIndex[week.index] ?? [],
      }));
      return { race, plan: { ...plan, schedulePeriods, weeks }, revisionId };
    },

    async savePlan(accountId, { race, plan, revisionId }) {
      await deleteRace(database, accountId);
      await insertRace(database, accountId, race);
      await insertPlan(database, accountId, { plan, revisionId });
      await insertSchedulePeriods(database, accountId, plan.schedulePeriods);
      await insertWeeks(database, accountId, plan.weeks);
      await insertSessions(database, accountId, plan.weeks);
    },
  };
}
