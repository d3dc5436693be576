import groupBy from 'lodash/groupBy.js';

import {
  PLAN_TABLE,
  RACE_TABLE,
  SCHEDULE_PERIOD_TABLE,
  SESSION_TABLE,
  WEEK_TABLE,
} from './tables.js';

// `position` and `weekIndex` record where an element belongs in the plan's nested arrays.
function addRowKeys(entities, weekIndex) {
  return entities.map((entity, position) => ({ ...entity, position, weekIndex }));
}

function omitRowKeys({ position, weekIndex, ...entity }) {
  return entity;
}

/** A plan spans several tables, so findPlan and savePlan need the account's lock. */
export function createPlanRepository(database) {
  async function selectEntities(table, accountId, orderColumn = 'id') {
    const { rows } = await database.query(
      `SELECT ${table.columnList} FROM ${table.name} WHERE account_id = $1 ORDER BY ${orderColumn}`,
      [accountId],
    );
    return rows.map(table.parseRow);
  }

  async function insertEntities(table, accountId, entities) {
    await database.query(
      `INSERT INTO ${table.name} (account_id, ${table.columnList})
       SELECT $1, ${table.columnList} FROM json_populate_recordset(NULL::${table.name}, $2)`,
      [accountId, table.serializeRows(entities)],
    );
  }

  return {
    /** Resolves 0 when the account has no plan. */
    async getPlanVersion(accountId) {
      const [plan] = await selectEntities(PLAN_TABLE, accountId);
      return plan?.version ?? 0;
    },

    /** Resolves `{ race, plan }`, or undefined. */
    async findPlan(accountId) {
      const [plan] = await selectEntities(PLAN_TABLE, accountId);
      if (!plan) return undefined;

      const [race] = await selectEntities(RACE_TABLE, accountId);
      const periods = await selectEntities(SCHEDULE_PERIOD_TABLE, accountId, 'position');
      const weeks = await selectEntities(WEEK_TABLE, accountId, 'index');
      const sessions = await selectEntities(SESSION_TABLE, accountId, 'position');
      const sessionsByWeekIndex = groupBy(sessions, 'weekIndex');
      for (const week of weeks) {
        week.sessions = (sessionsByWeekIndex[week.index] ?? []).map(omitRowKeys);
      }
      return { race, plan: { ...plan, schedulePeriods: periods.map(omitRowKeys), weeks } };
    },

    async savePlan(accountId, { race, plan }) {
      const sessions = plan.weeks.flatMap((week) => addRowKeys(week.sessions, week.index));
      // The deletion cascades to the plan, its schedule periods, weeks and sessions.
      await database.query('DELETE FROM races WHERE account_id = $1', [accountId]);
      await insertEntities(RACE_TABLE, accountId, [race]);
      await insertEntities(PLAN_TABLE, accountId, [plan]);
      await insertEntities(SCHEDULE_PERIOD_TABLE, accountId, addRowKeys(plan.schedulePeriods));
      await insertEntities(WEEK_TABLE, accountId, plan.weeks);
      await insertEntities(SESSION_TABLE, accountId, sessions);
    },
  };
}
