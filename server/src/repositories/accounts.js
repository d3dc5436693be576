export function createAccountRepository(database) {
  return {
    /** Resolves the id of the account of email, which it creates when there is none. */
    async upsertAccount(email) {
      const { rows } = await database.query(
        `INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = excluded.email
         RETURNING id`,
        [email],
      );
      return rows[0].id;
    },

    /** Locks the account until the transaction ends. Resolves false when it does not exist. */
    async lockAccount(accountId) {
      const { rowCount } = await database.query(
        'SELECT FROM accounts WHERE id = $1 FOR NO KEY UPDATE',
        [accountId],
      );
      return rowCount === 1;
    },

    // A sign-in code can precede its account, so it has no foreign key to cascade through.
    async deleteAccount(accountId) {
      await database.query(
        `WITH account AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
         DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM account)`,
        [accountId],
      );
    },
  };
}
