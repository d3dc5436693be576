export function createAuthTokenRepository(database) {
  return {
    async saveToken({ accountId, tokenHash, expiresAt }) {
      await database.query(
        'INSERT INTO auth_tokens (token_hash, account_id, expires_at) VALUES ($1, $2, $3)',
        [tokenHash, accountId, expiresAt],
      );
    },

    /** Resolves undefined when the token is unknown or expired. */
    async findAccountId({ tokenHash, now }) {
      const { rows } = await database.query({
        name: 'find_account_id',
        text: 'SELECT account_id FROM auth_tokens WHERE token_hash = $1 AND expires_at > $2',
        values: [tokenHash, now],
      });
      return rows[0]?.account_id;
    },

    async deleteToken(tokenHash) {
      await database.query('DELETE FROM auth_tokens WHERE token_hash = $1', [tokenHash]);
    },
  };
}
