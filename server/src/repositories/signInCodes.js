export function createSignInCodeRepository(database) {
  return {
    /** Replaces any earlier code of email. */
    async saveCode({ email, codeHash, expiresAt }) {
      await database.query(
        `INSERT INTO sign_in_codes (email, code_hash, expires_at) VALUES ($1, $2, $3)
         ON CONFLICT (email) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
        [email, codeHash, expiresAt],
      );
    },

    /** Resolves the attempts on the code, this one included, or undefined without a valid code. */
    async countAttempt({ email, now }) {
      const { rows } = await database.query(
        `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
         WHERE email = $1 AND expires_at > $2
         RETURNING attempt_count`,
        [email, now],
      );
      return rows[0]?.attempt_count;
    },

    /** Resolves true for the one caller that deletes the matching code. */
    async deleteCode({ email, codeHash }) {
      const { rowCount } = await database.query(
        'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
        [email, codeHash],
      );
      return rowCount === 1;
    },
  };
}
