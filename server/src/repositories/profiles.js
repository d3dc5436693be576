import { PROFILE_TABLE } from './tables.js';

export function createProfileRepository(database) {
  const { columnList, assignmentList, parseRow, serializeRows } = PROFILE_TABLE;

  return {
    async findProfile(accountId) {
      const { rows } = await database.query(
        `SELECT ${columnList} FROM profiles WHERE account_id = $1`,
        [accountId],
      );
      return rows[0] && { thresholdEntries: {}, ...parseRow(rows[0]) };
    },

    /** Replaces the stored profile only when profile has a greater updatedAt. */
    async saveProfile(accountId, profile) {
      await database.query(
        `INSERT INTO profiles (account_id, ${columnList})
         SELECT $1, ${columnList} FROM json_populate_recordset(NULL::profiles, $2)
         ON CONFLICT (account_id) DO UPDATE SET ${assignmentList}
         WHERE excluded.updated_at > profiles.updated_at`,
        [accountId, serializeRows([profile])],
      );
    },
  };
}
