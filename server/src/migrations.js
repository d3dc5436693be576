import { fileURLToPath } from 'node:url';

import noop from 'lodash/noop.js';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../sql', import.meta.url));

/** Applies up to maxCount pending migrations in one transaction and resolves their names. */
export async function migrateDatabase(databaseUrl, maxCount = Infinity) {
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    count: maxCount,
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: noop,
  });
  return migrations.map((migration) => migration.name);
}
