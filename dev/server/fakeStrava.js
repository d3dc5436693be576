// An HTTP server with the Strava endpoints that the API's client calls. It has one athlete, who
// approves every authorization at once, so all connected accounts see the same activities.
import { randomInt, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { startHttpServer } from '@tercet/server/src/httpServer.js';
import cors from 'cors';
import express from 'express';
import remove from 'lodash/remove.js';
import sortBy from 'lodash/sortBy.js';

const CLIENT_ID = '1000';
const CLIENT_SECRET = 'fake-client-secret';
const ACCESS_TOKEN_LIFETIME_SEC = 6 * 3600;
// Fewer than the client asks for, as Strava may return.
const MAX_PAGE_SIZE = 50;
const MAX_ACTIVITY_ID = 2 ** 47;
const SPORT_TYPES = { swim: 'Swim', bike: 'Ride', run: 'Run', strength: 'WeightTraining' };
const ERROR_RESPONSES = JSON.parse(
  readFileSync(new URL('./fixtures/strava-error-responses.json', import.meta.url)),
);

function sendError(response, errorName) {
  const { status, headers = {}, body } = ERROR_RESPONSES[errorName];
  response.status(status).set(headers).json(body);
}

function convertToStravaActivity(activity) {
  return {
    id_str: activity.sourceId ?? String(randomInt(MAX_ACTIVITY_ID)),
    sport_type:
      activity.sportType ?? (activity.isGeneric ? 'Workout' : SPORT_TYPES[activity.sport]),
    start_date: activity.start,
    start_date_local: `${activity.localDate}T12:00:00Z`,
    elapsed_time: activity.durationSec,
    moving_time: activity.movingDurationSec ?? activity.durationSec,
    distance: activity.distanceM ?? 0,
    average_heartrate: activity.avgHr,
    average_watts: activity.avgPowerW,
    device_watts: activity.avgPowerW !== undefined,
  };
}

function createOauthRouter({ grants, getNow }) {
  const codes = new Set();
  const router = express.Router().use(express.urlencoded());

  function createGrant() {
    const grant = {
      token_type: 'Bearer',
      access_token: `fake-access-${randomUUID()}`,
      refresh_token: `fake-refresh-${randomUUID()}`,
      expires_at: Math.floor(Date.parse(getNow()) / 1000) + ACCESS_TOKEN_LIFETIME_SEC,
    };
    grants.push(grant);
    return grant;
  }

  function deleteGrant(refreshToken) {
    return remove(grants, { refresh_token: refreshToken }).length > 0;
  }

  router.get('/authorize', ({ query }, response) => {
    if (query.client_id !== CLIENT_ID) return sendError(response, 'invalid_client_id');
    const code = randomUUID();
    codes.add(code);
    const reply = new URLSearchParams({ state: query.state, code, scope: `read,${query.scope}` });
    return response.redirect(`${query.redirect_uri}?${reply}`);
  });

  router.post('/token', ({ body }, response) => {
    if (body.client_id !== CLIENT_ID) return sendError(response, 'invalid_client_id');
    if (body.client_secret !== CLIENT_SECRET) return sendError(response, 'invalid_client_secret');
    if (body.grant_type === 'refresh_token') {
      if (!deleteGrant(body.refresh_token)) return sendError(response, 'invalid_refresh_token');
    } else if (!codes.delete(body.code)) {
      return sendError(response, 'invalid_authorization_code');
    }
    return response.json(createGrant());
  });

  router.post('/revoke', ({ body, headers }, response) => {
    if (headers.authorization !== `Basic ${btoa(`${CLIENT_ID}:${CLIENT_SECRET}`)}`) {
      return sendError(response, 'invalid_client_secret');
    }
    deleteGrant(body.token);
    return response.end();
  });

  return router;
}

function createApiRouter({ grants, activities, getNow }) {
  return express.Router().get('/athlete/activities', ({ headers, query }, response) => {
    const nowMs = Date.parse(getNow());
    const isAuthorized = grants.some(
      (grant) =>
        headers.authorization === `Bearer ${grant.access_token}` && grant.expires_at * 1000 > nowMs,
    );
    if (!isAuthorized) return sendError(response, 'invalid_access_token');
    const afterMs = query.after * 1000;
    if (afterMs > nowMs) return sendError(response, 'after_in_future');

    const matches = activities.filter((activity) => Date.parse(activity.start_date) > afterMs);
    const pageSize = Math.min(query.per_page, MAX_PAGE_SIZE);
    const startIndex = (query.page - 1) * pageSize;
    return response.json(sortBy(matches, 'start_date').slice(startIndex, startIndex + pageSize));
  });
}

/** publicHost is the name under which both the API and the athlete's browser reach host. */
export async function startFakeStrava({ host, publicHost, getNow }) {
  const grants = [];
  const activities = [];
  const pendingErrorNames = [];

  const app = express();
  // The browser preview follows the authorization's redirect with fetch.
  app.use(cors());
  app.use((request, response, next) => {
    const errorName = pendingErrorNames.shift();
    return errorName ? sendError(response, errorName) : next();
  });
  app.use('/oauth', createOauthRouter({ grants, getNow }));
  app.use('/api/v3', createApiRouter({ grants, activities, getNow }));
  const { port, stop } = await startHttpServer({ app, host, port: 0 });

  return {
    clientSettings: {
      clientId: CLIENT_ID,
      clientSecret: CLIENT_SECRET,
      oauthUrl: `http://${publicHost}:${port}/oauth`,
      apiUrl: `http://${publicHost}:${port}/api/v3`,
    },
    /** The token pairs that are valid, in Strava's format. */
    grants,
    /** The athlete's activities, in Strava's format. */
    activities,

    /**
     * Takes an input of importActivities, which replaces one with its sourceId, if any. sportType
     * overrides sport.
     */
    addActivity(activity) {
      remove(activities, { id_str: activity.sourceId });
      activities.push(convertToStravaActivity(activity));
    },

    deleteActivity(sourceId) {
      remove(activities, { id_str: sourceId });
    },

    /**
     * Answers the next requests with these entries of strava-error-responses.json, one each.
     * A null lets its request through.
     */
    failNextRequests(...errorNames) {
      pendingErrorNames.push(...errorNames);
    },

    /** Simulates a revocation in Strava's settings. */
    revokeGrants() {
      grants.length = 0;
    },

    stop,
  };
}
