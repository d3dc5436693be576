// Backs up and restores the server's database with PostgreSQL's own pg_dump and pg_restore.
import { execFileSync } from 'node:child_process';

import { createTestDatabase } from '@tercet/server/test/support/testDatabase.js';

/** Resolves startFixture's result on PostgreSQL, whose `createBackup()` returns `restoreBackup()`. */
export async function startWithDatabase(testContext, startFixture) {
  const { databaseUrl, drop } = await createTestDatabase();
  const fixture = await startFixture(testContext, { databaseUrl });
  testContext.after(drop);

  function createBackup() {
    const input = execFileSync('pg_dump', ['--format=custom', databaseUrl]);
    const restoreArguments = ['--clean', '--single-transaction', '--dbname', databaseUrl];
    return () => execFileSync('pg_restore', restoreArguments, { input });
  }

  return { ...fixture, createBackup };
}
