import express from 'express';
import helmet from 'helmet';

import { createRequestLogger } from './logger.js';
import { createAccountRateLimit } from './middleware/accountRateLimit.js';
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
import { createAuthTokenService } from './services/authTokenService.js';
import { createSignInService } from './services/signInService.js';
import { createStravaService } from './services/stravaService.js';
import { createSyncService } from './services/syncService.js';

/**
 * Returns the Express app. Its I/O, clock and sign-in codes are passed in.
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
  trustedProxyCount,
  appRedirectUrl = 'tercet://strava',
}) {
  const dependencies = { repositories, rateLimiters, getNow, keyring: createKeyring(authSecret) };
  const authTokenService = createAuthTokenService(dependencies);
  const signInService = createSignInService({
    ...dependencies,
    authTokenService,
    mailer,
    generateCode,
  });
  const stravaService = createStravaService({ ...dependencies, stravaClient, logger });
  const syncService = createSyncService({ repositories, getNow });
  const accountService = createAccountService({ repositories, stravaService });

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger));
  app.use(helmet(), disableCaching);

  app.use(createHealthRouter({ repositories }));
  app.use('/auth', createSignInRouter({ signInService }));
  app.use('/strava', createStravaCallbackRouter({ appRedirectUrl }));

  app.use(createAuthentication({ authTokenService }));
  // An account at its rate limit can still sign out and be deleted.
  app.use(createAccountRouter({ accountService, authTokenService }));

  app.use(createAccountRateLimit(rateLimiters.requestsPerAccount));
  app.use('/plan', createAccountRateLimit(rateLimiters.planRequestsPerAccount));
  app.use(createSyncRouter({ syncService }));
  app.use('/strava', createStravaRouter({ stravaService }));

  app.use(rejectUnknownRoute, sendError);
  return app;
}
