import { Router } from 'express';

import { readSmallBody } from '../middleware/bodyParsers.js';
import {
  parseRequest,
  stravaActivitiesQuerySchema,
  stravaCallbackQuerySchema,
  stravaConnectionBodySchema,
} from '../requestSchemas.js';

/** The browser has no token, so the callback only passes Strava's reply on to the app. */
export function createStravaCallbackRouter({ appRedirectUrl }) {
  const router = Router();

  router.get('/callback', (request, response) => {
    const parameters = parseRequest(stravaCallbackQuerySchema, request.query);
    response.redirect(`${appRedirectUrl}?${new URLSearchParams(parameters)}`);
  });

  return router;
}

export function createStravaRouter({ stravaService }) {
  const router = Router();

  router.get('/', async (request, response) => {
    response.json(await stravaService.getStatus(request.accountId));
  });

  router.post('/authorization', async (request, response) => {
    response.json({ authorizationUrl: await stravaService.startAuthorization(request.accountId) });
  });

  router.post('/connection', readSmallBody, async (request, response) => {
    const authorization = parseRequest(stravaConnectionBodySchema, request.body);
    await stravaService.connectAccount(request.accountId, authorization);
    response.status(204).end();
  });

  router.get('/activities', async (request, response) => {
    const { since } = parseRequest(stravaActivitiesQuerySchema, request.query);
    response.json({ activities: await stravaService.listActivities(request.accountId, since) });
  });

  router.delete('/', async (request, response) => {
    await stravaService.disconnectAccount(request.accountId);
    response.status(204).end();
  });

  return router;
}
