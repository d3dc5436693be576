export function createAuthTokenRepository(database) {
  return {
    async saveToken({ accountId, tokenHash, expiresAt }) {
      await database.query(
        'INSERT INTO auth_tokens (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
        [tokenHash, accountId, expiresAt],
      );
    },

    /** Resolves the account id of each of tokenHashes; undefined when unknown or expired. */
    async findAccountIds({ tokenHashes, now }) {
      const { rows } = await database.query({
        name: 'find_account_ids',
        text: `SELECT token_hash, account_id FROM auth_tokens
               WHERE token_hash = ANY($1) AND expires_at > $2`,
        values: [tokenHashes, now],
      });
      const accountIdsByHash = new Map(rows.map((row) => [row.token_hash, row.account_id]));
      return tokenHashes.map((tokenHash) => accountIdsByHash.get(tokenHash));
    },

    async deleteToken(tokenHash) {
      await database.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
    },
  };
}
