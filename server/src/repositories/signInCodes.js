export function createSignInCodeRepository(database) {
  return {
    /** Replaces any earlier code that the same client requested for email. */
    async saveCode({ email, clientHash, codeHash, expiresAt }) {
      await database.query(
        `INSERT INTO sign_in_codes (email, client_hash, code_hash, expires_at)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (email, client_hash)
         DO UPDATE SET code_hash = $3, expires_at = $4, attempt_count = 0`,
        [email, clientHash, codeHash, expiresAt],
      );
    },

    /**
     * Resolves `{ email, clientHash, codeHash, attemptCount }` of the unexpired code that
     * clientHash requested, otherwise of the latest one for email, otherwise undefined.
     */
    async findCode({ email, clientHash, now }) {
      const { rows } = await database.query(
        `SELECT email, client_hash AS "clientHash", code_hash AS "codeHash",
           attempt_count AS "attemptCount"
         FROM sign_in_codes WHERE email = $1 AND expires_at > $3
         ORDER BY client_hash = $2 DESC, expires_at DESC LIMIT 1`,
        [email, clientHash, now],
      );
      return rows[0];
    },

    /** Resolves the increased attempt count, or undefined when no attempt was left. */
    async countAttempt({ email, clientHash, codeHash }, maxAttemptCount) {
      const { rows } = await database.query(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND client_hash = $2 AND code_hash = $3 AND attempt_count < $4
         RETURNING attempt_count`,
        [email, clientHash, codeHash, maxAttemptCount],
      );
      return rows[0]?.attempt_count;
    },

    /** Deletes every code of email and resolves their hashes. Only one caller receives each. */
    async deleteCodes(email) {
      const { rows } = await database.query(
        'DELETE FROM sign_in_codes WHERE email = $1 RETURNING code_hash',
        [email],
      );
      return rows.map((row) => row.code_hash);
    },
  };
}
