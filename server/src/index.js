// The production entry point: reads the environment and passes real dependencies to createApp.
import once from 'lodash/once.js';

import { createSmtpMailer } from './clients/smtpMailer.js';
import { createStravaClient } from './clients/stravaClient.js';
import { getNow } from './clock.js';
import { readConfig } from './config.js';
import { createApp } from './createApp.js';
import { createPool } from './database.js';
import { startHttpServer } from './httpServer.js';
import { createLogger } from './logger.js';
import { createRateLimiters } from './rateLimits.js';
import { createPostgresRepositories } from './repositories/index.js';
import { generateCode } from './secrets.js';

const CLEANUP_INTERVAL_MS = 10 * 60_000;
const SHUTDOWN_TIMEOUT_MS = 20_000;

const config = readConfig(process.env);
const logger = createLogger(config.logLevel);
const pool = createPool(config.databaseUrl, logger);
const repositories = createPostgresRepositories(pool);

const app = createApp({
  repositories,
  rateLimiters: createRateLimiters(pool),
  mailer: createSmtpMailer(config.mail),
  stravaClient: config.strava && createStravaClient({ ...config.strava, getNow }),
  logger,
  generateCode,
  getNow,
  authSecret: config.authSecret,
  trustedProxyCount: config.trustedProxyCount,
});

async function deleteExpiredRows() {
  try {
    await repositories.maintenance.deleteExpiredRows(getNow());
  } catch (error) {
    logger.error({ err: error }, 'Expired rows were not deleted');
  }
}

await deleteExpiredRows();
const cleanupInterval = setInterval(deleteExpiredRows, CLEANUP_INTERVAL_MS);
const httpServer = await startHttpServer({ app, host: config.host, port: config.port });

const stopServer = once(async (signal) => {
  logger.info({ signal }, 'Server stopping');
  clearInterval(cleanupInterval);
  await httpServer.stop({ timeoutMs: SHUTDOWN_TIMEOUT_MS });
  await pool.end();
});
process.on('SIGTERM', stopServer);
process.on('SIGINT', stopServer);

logger.info({ port: httpServer.port }, 'Server listening');
