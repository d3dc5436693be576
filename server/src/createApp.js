import express from 'express';
import helmet from 'helmet';

import { createRequestLogger } from './logger.js';
import { createAuthentication } from './middleware/authentication.js';
import { disableCaching } from './middleware/caching.js';
import { rejectUnknownRoute, sendError } from './middleware/errors.js';
import { createAccountRouter } from './routes/account.js';
import { createHealthRouter } from './routes/health.js';
import { createSignInRouter } from './routes/signIn.js';
import { createStravaCallbackRouter, createStravaRouter } from './routes/strava.js';
import { createSyncRouter } from './routes/sync.js';
import { createKeyring } from './secrets.js';
import { createAccountService } from './services/accountService.js';
import { createAuthService } from './services/authService.js';
import { createStravaService } from './services/stravaService.js';
import { createSyncService } from './services/syncService.js';

/**
 * Builds the API from everything that touches the outside world.
 * stravaClient is absent when Strava is not configured. getNow returns an ISO instant.
 */
export function createApp({
  repositories,
  rateLimiters,
  mailer,
  stravaClient,
  logger,
  generateCode,
  getNow,
  authSecret,
  trustedProxyCount = 0,
  appRedirectUrl = 'tercet://strava',
}) {
  const dependencies = { repositories, rateLimiters, getNow, keyring: createKeyring(authSecret) };
  const authService = createAuthService({ ...dependencies, mailer, generateCode });
  const stravaService = createStravaService({ ...dependencies, stravaClient, logger });
  const syncService = createSyncService({ repositories, getNow });
  const accountService = createAccountService({ repositories, stravaService });

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet(), disableCaching);

  app.use(createHealthRouter({ repositories }));
  app.use('/auth', createSignInRouter({ authService }));
  app.use('/strava', createStravaCallbackRouter({ appRedirectUrl }));

  app.use(createAuthentication({ authService }));
  app.use(createSyncRouter({ syncService }));
  app.use(createAccountRouter({ accountService, authService }));
  app.use('/strava', createStravaRouter({ stravaService }));

  app.use(rejectUnknownRoute, sendError);
  return app;
}
