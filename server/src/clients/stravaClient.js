import { create as createHttpClient } from 'axios';
import clamp from 'lodash/clamp.js';
import compact from 'lodash/compact.js';
import uniqBy from 'lodash/uniqBy.js';
import * as z from 'zod';

import { convertActivity } from './stravaActivities.js';
import { convertRequestError, createStravaFailure } from './stravaErrors.js';

const REQUEST_TIMEOUT_MS = 8000;
const PAGE_SIZE = 200;
const MAX_LOOKBACK_SEC = 365 * 24 * 3600;

const activityPageSchema = z.array(z.looseObject({}));
const tokenReplySchema = z
  .object({ access_token: z.string(), refresh_token: z.string(), expires_at: z.uint32() })
  .transform((reply) => ({
    accessToken: reply.access_token,
    refreshToken: reply.refresh_token,
    expiresAt: new Date(reply.expires_at * 1000).toISOString(),
  }));

function convertToEpochSec(instant) {
  return Math.floor(Date.parse(instant) / 1000);
}

function parseReply(schema, { data, config }) {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  throw createStravaFailure(`Strava's reply to ${config.url} has an unexpected format`);
}

/** Its requests reject with a StravaCredentialError, or with an HttpError of status 429 or 503. */
export function createStravaClient({
  clientId,
  clientSecret,
  callbackUrl,
  oauthUrl,
  apiUrl,
  getNow,
}) {
  const getNowSec = () => convertToEpochSec(getNow());
  const httpClient = createHttpClient({ timeout: REQUEST_TIMEOUT_MS, maxRedirects: 0 });
  httpClient.interceptors.response.use(undefined, (error) => {
    throw convertRequestError(error, getNowSec());
  });

  function createAuthorizationUrl({ state, scopes }) {
    const query = new URLSearchParams({
      client_id: clientId,
      redirect_uri: callbackUrl,
      response_type: 'code',
      // Shows the consent page again to an athlete who unticked a scope.
      approval_prompt: 'force',
      scope: scopes.join(','),
      state,
    });
    return `${oauthUrl}/authorize?${query}`;
  }

  async function requestTokens(grant) {
    const form = new URLSearchParams({
      client_id: clientId,
      client_secret: clientSecret,
      ...grant,
    });
    return parseReply(tokenReplySchema, await httpClient.post(`${oauthUrl}/token`, form));
  }

  function exchangeCode(code) {
    return requestTokens({ grant_type: 'authorization_code', code });
  }

  function refreshTokens(refreshToken) {
    return requestTokens({ grant_type: 'refresh_token', refresh_token: refreshToken });
  }

  async function revokeToken(refreshToken) {
    const form = new URLSearchParams({ token: refreshToken, token_type_hint: 'refresh_token' });
    const auth = { username: clientId, password: clientSecret };
    await httpClient.post(`${oauthUrl}/revoke`, form, { auth });
  }

  async function fetchActivityPage(accessToken, { after, page }) {
    const response = await httpClient.get(`${apiUrl}/athlete/activities`, {
      headers: { Authorization: `Bearer ${accessToken}` },
      params: { after, page, per_page: PAGE_SIZE },
    });
    return parseReply(activityPageSchema, response);
  }

  async function listActivities(accessToken, since) {
    // Strava refuses an `after` in the future, which a phone with a wrong clock can send.
    const after = clamp(convertToEpochSec(since), getNowSec() - MAX_LOOKBACK_SEC, getNowSec());
    const stravaActivities = [];
    // Only an empty page ends the list; a short one does not.
    for (let page = 1; ; page += 1) {
      const pageActivities = await fetchActivityPage(accessToken, { after, page });
      if (pageActivities.length === 0) break;
      stravaActivities.push(...pageActivities);
    }
    return uniqBy(compact(stravaActivities.map(convertActivity)), 'sourceId');
  }

  return { createAuthorizationUrl, exchangeCode, refreshTokens, revokeToken, listActivities };
}
