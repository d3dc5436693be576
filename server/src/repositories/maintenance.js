const EXPIRING_TABLE_NAMES = ['sign_in_codes', 'auth_tokens', 'strava_states'];

export function createMaintenanceRepository(database) {
  return {
    /** Rejects when the database is unreachable or was never migrated. */
    async checkConnection() {
      await database.query('SELECT FROM accounts LIMIT 0');
    },

    async deleteExpiredRows(now) {
      for (const tableName of EXPIRING_TABLE_NAMES) {
        await database.query(`DELETE FROM ${tableName} WHERE expires_at <= $1`, [now]);
      }
      await database.query('DELETE FROM rate_limits WHERE expire <= $1', [Date.parse(now)]);
    },
  };
}
