export function createAuthTokenRepository(database) {
  return {
    async saveToken({ accountId, tokenHash, expiresAt }) {
      await database.query(
        'INSERT INTO auth_tokens (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
        [tokenHash, accountId, expiresAt],
      );
    },

    /** Resolves `{ accountId, expiresAt }` for each of tokenHashes; undefined if unknown or expired. */
    async findTokens({ tokenHashes, now }) {
      const { rows } = await database.query({
        name: 'find_tokens',
        text: `SELECT token_hash, account_id, expires_at FROM auth_tokens
               WHERE token_hash = ANY($1) AND expires_at > $2`,
        values: [tokenHashes, now],
      });
      const tokensByHash = new Map(
        rows.map((row) => [
          row.token_hash,
          { accountId: row.account_id, expiresAt: row.expires_at },
        ]),
      );
      return tokenHashes.map((tokenHash) => tokensByHash.get(tokenHash));
    },

    async renewToken({ tokenHash, expiresAt }) {
      const statement = 'UPDATE auth_tokens SET expires_at = $2 WHERE token_hash = $1';
      await database.query(statement, [tokenHash, expiresAt]);
    },

    async deleteToken(tokenHash) {
      await database.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
    },
  };
}
