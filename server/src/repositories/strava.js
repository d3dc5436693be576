export function createStravaRepository(database) {
  return {
    /** Replaces any earlier OAuth state of the account. */
    async saveState(accountId, { stateHash, expiresAt }) {
      await database.query(
        `INSERT INTO strava_states (account_id, state_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (account_id) DO UPDATE SET state_hash = $2, expires_at = $3`,
        [accountId, stateHash, expiresAt],
      );
    },

    /** Resolves true for the one caller that deletes the account's matching, unexpired state. */
    async deleteState(accountId, { stateHash, now }) {
      const { rowCount } = await database.query(
        'DELETE FROM strava_states WHERE account_id = $1 AND state_hash = $2 AND expires_at > $3',
        [accountId, stateHash, now],
      );
      return rowCount === 1;
    },

    async saveConnection(accountId, { status, encryptedTokens }) {
      await database.query(
        `INSERT INTO strava_connections (account_id, status, encrypted_tokens) VALUES ($1, $2, $3)
         ON CONFLICT (account_id) DO UPDATE SET status = $2, encrypted_tokens = $3`,
        [accountId, status, encryptedTokens],
      );
    },

    async findConnection(accountId) {
      const { rows } = await database.query(
        `SELECT status, encrypted_tokens AS "encryptedTokens"
         FROM strava_connections WHERE account_id = $1`,
        [accountId],
      );
      return rows[0];
    },
  };
}
