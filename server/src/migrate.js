import { readDatabaseUrl } from './config.js';
import { migrateDatabase } from './migrations.js';

const migrationNames = await migrateDatabase(readDatabaseUrl(process.env));
for (const name of migrationNames) console.log(`Applied ${name}`);
console.log('The database is up to date');
