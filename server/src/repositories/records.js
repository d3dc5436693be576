import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';

import { RECORD_TABLES } from './tables.js';

// Each write takes its change numbers from the account's row, which stays locked until the commit.
// Numbers therefore become visible in order, and a cursor never passes an uncommitted record, as
// it could with a sequence or a timestamp.
const UPSERT_STATEMENTS = mapValues(
  RECORD_TABLES,
  ({ name, columnList, assignmentList }) => `
    WITH account AS (
      UPDATE accounts SET last_change_number = last_change_number + $3 WHERE id = $1
      RETURNING last_change_number - $3 AS previous_change_number
    )
    INSERT INTO ${name} (account_id, change_number, ${columnList})
    SELECT $1, previous_change_number + ordinality, ${columnList}
    FROM account, json_populate_recordset(NULL::${name}, $2) WITH ORDINALITY
    ON CONFLICT (account_id, id) DO UPDATE
    SET change_number = excluded.change_number, ${assignmentList}
    WHERE excluded.updated_at > ${name}.updated_at`,
);

export function createRecordRepository(database) {
  return {
    /** Upserts records, whose ids must differ. Only a greater updatedAt replaces a record. */
    async saveRecords(accountId, collectionName, records) {
      await database.query({
        name: `upsert_${collectionName}`,
        text: UPSERT_STATEMENTS[collectionName],
        values: [accountId, RECORD_TABLES[collectionName].serializeRows(records), records.length],
      });
    },

    /** Resolves every record of a collection, deleted ones included. */
    async listRecords(accountId, collectionName) {
      const { name, columnList, parseRow } = RECORD_TABLES[collectionName];
      const { rows } = await database.query(
        `SELECT ${columnList} FROM ${name} WHERE account_id = $1 ORDER BY change_number`,
        [accountId],
      );
      return rows.map(parseRow);
    },

    /**
     * Resolves the first `limit` of `{ collectionName, changeNumber, record }`, in order of change.
     * It reads several tables, so it needs the account's lock.
     */
    async listChanges(accountId, { afterChangeNumber, limit }) {
      const changes = [];
      for (const [collectionName, table] of Object.entries(RECORD_TABLES)) {
        const { rows } = await database.query(
          `SELECT change_number, ${table.columnList} FROM ${table.name}
           WHERE account_id = $1 AND change_number > $2
           ORDER BY change_number LIMIT $3`,
          [accountId, afterChangeNumber, limit],
        );
        for (const row of rows) {
          const record = table.parseRow(row);
          changes.push({ collectionName, changeNumber: row.change_number, record });
        }
      }
      return sortBy(changes, 'changeNumber').slice(0, limit);
    },
  };
}
