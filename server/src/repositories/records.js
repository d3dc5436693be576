import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';

import { ACTIVITY_TABLE } from './activities.js';
import { ADJUSTMENT_TABLE } from './adjustments.js';
import { INJURY_TABLE } from './injuries.js';
import { LOG_TABLE } from './logs.js';
import { PROPOSAL_TABLE } from './proposals.js';
import { REVISION_BYTE_COUNT } from './revisions.js';

const TABLES_BY_COLLECTION = {
  logs: LOG_TABLE,
  activities: ACTIVITY_TABLE,
  injuries: INJURY_TABLE,
  adjustments: ADJUSTMENT_TABLE,
  proposals: PROPOSAL_TABLE,
};

// A write takes its change numbers from the account's row, which stays locked until the commit.
// Numbers therefore become visible in order, and a cursor never passes an uncommitted record, as
// it could with a sequence or a timestamp.
const SAVE_STATEMENTS = mapValues(
  TABLES_BY_COLLECTION,
  ({ upsertStatement }) => `
    WITH account AS (
      UPDATE accounts SET
        last_change_number = last_change_number + $3,
        revision_id = $4,
        stored_byte_count = stored_byte_count + ${REVISION_BYTE_COUNT}
      WHERE id = $1
        AND ($5::text IS NULL OR revision_id = $5)
        AND ($6::bigint IS NULL OR stored_byte_count < $6)
      RETURNING last_change_number - $3 AS previous_change_number
    ), revision AS (
      INSERT INTO account_revisions (account_id, id) SELECT $1, $4 FROM account
      ON CONFLICT DO NOTHING
    ), records AS (${upsertStatement})
    SELECT FROM account`,
);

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
    /**
     * Upserts records, whose ids must differ, as the revision revisionId. Only a greater updatedAt
     * replaces a record. Stores nothing and resolves false unless the account exists and meets the
     * optional conditions: its latest revision is replacesRevisionId, and it stores less than
     * maxByteCount.
     */
    async saveRecords(accountId, collectionName, records, options) {
      const { revisionId, replacesRevisionId, maxByteCount } = options;
      const rows = JSON.stringify(records.map(TABLES_BY_COLLECTION[collectionName].convertToRow));
      const { rowCount } = await database.query({
        name: `save_${collectionName}`,
        text: SAVE_STATEMENTS[collectionName],
        values: [accountId, rows, records.length, revisionId, replacesRevisionId, maxByteCount],
      });
      return rowCount === 1;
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
