import { createStravaClient } from '@tercet/server/src/clients/stravaClient.js';
import { getNow as getSystemNow } from '@tercet/server/src/clock.js';
import { createApp } from '@tercet/server/src/createApp.js';
import { createPool } from '@tercet/server/src/database.js';
import { startHttpServer } from '@tercet/server/src/httpServer.js';
import { createLogger } from '@tercet/server/src/logger.js';
import { migrateDatabase } from '@tercet/server/src/migrations.js';
import { RATE_LIMITS } from '@tercet/server/src/rateLimits.js';
import { createPostgresRepositories } from '@tercet/server/src/repositories/index.js';
import { generateCode } from '@tercet/server/src/secrets.js';
import cors from 'cors';
import express from 'express';
import mapValues from 'lodash/mapValues.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { startFakeStrava } from './fakeStrava.js';
import { createMemoryRepositories } from './memoryRepositories.js';
import { createPrintingMailer } from './printingMailer.js';

// Constant, so that tokens in a development database stay valid after a restart.
const DEV_AUTH_SECRET = 'development-only-auth-secret-0123456789';

function createMemoryRateLimiters(rateLimits) {
  return mapValues(
    RATE_LIMITS,
    ({ duration }, name) =>
      new RateLimiterMemory({ points: Number.MAX_SAFE_INTEGER, duration, ...rateLimits[name] }),
  );
}

/** Wraps the API with CORS for the browser preview and a route that controls the fake Strava. */
function createDevApp(app, fakeStrava) {
  const devApp = express();
  devApp.use(cors({ exposedHeaders: ['Retry-After'] }));
  devApp.post('/dev/strava/activities', express.json(), (request, response) => {
    fakeStrava.addActivity(request.body);
    response.status(204).end();
  });
  devApp.delete('/dev/strava/activities/:sourceId', (request, response) => {
    fakeStrava.deleteActivity(request.params.sourceId);
    response.status(204).end();
  });
  return devApp.use(app);
}

/**
 * Starts the real API with fakes passed in, and resolves `{ url, fakeStrava, stop }`.
 *
 * - databaseUrl: migrated and used; without it, the data is held in memory.
 * - publicHost: the name under which clients reach host, such as this computer's LAN address.
 * - fixedCode: every sign-in code; without it, codes are random.
 * - rateLimits: entries in the format of RATE_LIMITS. A limit that is not given is off.
 * - isStravaAvailable: false acts as a server without Strava settings.
 * - getNow: the clock of the API and the fake Strava, as an ISO instant.
 */
export async function startDevServer({
  databaseUrl,
  port = 0,
  host = '127.0.0.1',
  publicHost = '127.0.0.1',
  fixedCode,
  appRedirectUrl,
  rateLimits = {},
  isStravaAvailable = true,
  getNow = getSystemNow,
  mailer = createPrintingMailer(),
  logger = createLogger('warn'),
} = {}) {
  if (databaseUrl) await migrateDatabase(databaseUrl);
  const pool = databaseUrl ? createPool(databaseUrl, logger) : undefined;

  // The app is attached afterwards, because Strava's callback URL needs the port.
  const httpServer = await startHttpServer({ host, port });
  const url = `http://${publicHost}:${httpServer.port}`;
  const fakeStrava = await startFakeStrava({ host, publicHost, getNow });
  const stravaSettings = { ...fakeStrava.clientSettings, callbackUrl: `${url}/strava/callback` };

  const app = createApp({
    repositories: pool ? createPostgresRepositories(pool) : createMemoryRepositories(),
    rateLimiters: createMemoryRateLimiters(rateLimits),
    mailer,
    stravaClient: isStravaAvailable ? createStravaClient({ ...stravaSettings, getNow }) : undefined,
    logger,
    generateCode: fixedCode ? () => fixedCode : generateCode,
    getNow,
    authSecret: DEV_AUTH_SECRET,
    trustedProxyCount: 0,
    appRedirectUrl,
  });
  httpServer.server.on('request', createDevApp(app, fakeStrava));

  async function stopServers() {
    await Promise.all([httpServer.stop(), fakeStrava.stop()]);
    await pool?.end();
  }

  return { url, fakeStrava, stop: stopServers };
}
