export function createAccountRepository(database) {
  return {
    /** Resolves the id of the account of email, which it creates when there is none. */
    async upsertAccount(email) {
      const { rows } = await database.query(
        `WITH account AS (
           INSERT INTO accounts (email) VALUES ($1)
           ON CONFLICT (email) DO UPDATE SET email = excluded.email
           RETURNING id, revision_id
         ), revision AS (
           INSERT INTO account_revisions (account_id, id) SELECT id, revision_id FROM account
           ON CONFLICT DO NOTHING
         )
         SELECT id FROM account`,
        [email],
      );
      return rows[0].id;
    },

    /**
     * Locks the account until the transaction ends. Resolves
     * `{ revisionId, lastChangeNumber, storedByteCount }`, or undefined when it does not exist.
     */
    async lockAccount(accountId) {
      const { rows } = await database.query(
        `SELECT revision_id AS "revisionId", last_change_number AS "lastChangeNumber",
           stored_byte_count AS "storedByteCount"
         FROM accounts WHERE id = $1 FOR NO KEY UPDATE`,
        [accountId],
      );
      return rows[0];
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
