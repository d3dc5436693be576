import sortBy from 'lodash/sortBy.js';

import { ACTIVITY_TABLE } from './activities.js';
import { ADJUSTMENT_TABLE } from './adjustments.js';
import { INJURY_TABLE } from './injuries.js';
import { LOG_TABLE } from './logs.js';
import { PROPOSAL_TABLE } from './proposals.js';

const TABLES_BY_COLLECTION = {
  logs: LOG_TABLE,
  activities: ACTIVITY_TABLE,
  injuries: INJURY_TABLE,
  adjustments: ADJUSTMENT_TABLE,
  proposals: PROPOSAL_TABLE,
};

// PostgreSQL reads LIMIT NULL as no limit.
const FULL_RANGE = { afterChangeNumber: 0, limit: null };

export function createRecordRepository(database) {
  async function selectChanges(accountId, collectionName, { afterChangeNumber, limit }) {
    const { selectStatement, parseRow } = TABLES_BY_COLLECTION[collectionName];
    const { rows } = await database.query(selectStatement, [accountId, afterChangeNumber, limit]);
    return rows.map((row) => ({
      collectionName,
      changeNumber: row.change_number,
      record: parseRow(row),
    }));
  }

  return {
    /** Upserts records, whose ids must differ. Only a greater updatedAt replaces a record. */
    async saveRecords(accountId, collectionName, records) {
      const { upsertStatement, convertToRow } = TABLES_BY_COLLECTION[collectionName];
      await database.query({
        name: `upsert_${collectionName}`,
        text: upsertStatement,
        values: [accountId, JSON.stringify(records.map(convertToRow)), records.length],
      });
    },

    /** Resolves every record of a collection, deleted ones included. */
    async listRecords(accountId, collectionName) {
      const changes = await selectChanges(accountId, collectionName, FULL_RANGE);
      return changes.map((change) => change.record);
    },

    /**
     * Resolves the first range.limit of `{ collectionName, changeNumber, record }` after
     * range.afterChangeNumber. It reads several tables, so it needs the account's lock.
     */
    async listChanges(accountId, range) {
      const changes = [];
      for (const collectionName of Object.keys(TABLES_BY_COLLECTION)) {
        changes.push(...(await selectChanges(accountId, collectionName, range)));
      }
      return sortBy(changes, 'changeNumber').slice(0, range.limit);
    },
  };
}
