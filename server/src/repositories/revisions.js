/** What one revision adds to stored_byte_count: about its row and its index entry. */
export const REVISION_BYTE_COUNT = 200;

export function createRevisionRepository(database) {
  return {
    /** Makes revisionId the account's latest revision. */
    async addRevision(accountId, revisionId) {
      await database.query(
        `WITH account AS (
           UPDATE accounts
           SET revision_id = $2, stored_byte_count = stored_byte_count + ${REVISION_BYTE_COUNT}
           WHERE id = $1
         )
         INSERT INTO account_revisions (account_id, id) VALUES ($1, $2) ON CONFLICT DO NOTHING`,
        [accountId, revisionId],
      );
    },

    async hasRevision(accountId, revisionId) {
      const { rowCount } = await database.query(
        'SELECT FROM account_revisions WHERE account_id = $1 AND id = $2',
        [accountId, revisionId],
      );
      return rowCount === 1;
    },
  };
}
