import { runTransaction } from '../database.js';
import { createAccountRepository } from './accounts.js';
import { createAuthTokenRepository } from './authTokens.js';
import { createMaintenanceRepository } from './maintenance.js';
import { createPlanRepository } from './plans.js';
import { createProfileRepository } from './profiles.js';
import { createRecordRepository } from './records.js';
import { createRevisionRepository } from './revisions.js';
import { createSignInCodeRepository } from './signInCodes.js';
import { createStravaRepository } from './strava.js';

// database is a pool, or the client of a transaction.
function createRepositories(database) {
  return {
    accounts: createAccountRepository(database),
    authTokens: createAuthTokenRepository(database),
    maintenance: createMaintenanceRepository(database),
    plans: createPlanRepository(database),
    profiles: createProfileRepository(database),
    records: createRecordRepository(database),
    revisions: createRevisionRepository(database),
    signInCodes: createSignInCodeRepository(database),
    strava: createStravaRepository(database),
  };
}

export function createPostgresRepositories(pool) {
  /** Calls operation with repositories that share one transaction. */
  function runInTransaction(operation) {
    return runTransaction(pool, (client) => operation(createRepositories(client)));
  }

  return { ...createRepositories(pool), runInTransaction };
}
