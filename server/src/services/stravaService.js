import { randomUUID } from 'node:crypto';

import { addMilliseconds } from '@tercet/engine';

import { StravaCredentialError } from '../clients/stravaErrors.js';
import { HttpError } from '../errors.js';
import { enforceRateLimit } from '../rateLimits.js';
import { generateToken } from '../secrets.js';
import { runWithAccountLock } from './accountLock.js';
import { eraseActivities } from './activityErasure.js';
import { createStravaTokenService } from './stravaTokenService.js';

const STATE_LIFETIME_MS = 15 * 60_000;

// Either scope is enough; activity:read_all adds the activities that only the athlete can see.
const ACTIVITY_SCOPES = ['activity:read', 'activity:read_all'];

function checkScope(scope) {
  if (scope.split(/[ ,]/).some((name) => ACTIVITY_SCOPES.includes(name))) return;
  const message = `scope must include ${ACTIVITY_SCOPES.join(' or ')}`;
  throw new HttpError(400, 'stravaScopeMissing', message, { field: 'scope' });
}

export function createStravaService({
  repositories,
  rateLimiters,
  keyring,
  stravaClient,
  logger,
  getNow,
}) {
  const tokenService = createStravaTokenService({ repositories, keyring, stravaClient, getNow });

  function checkAvailability() {
    if (stravaClient) return;
    throw new HttpError(503, 'stravaUnavailable', 'The server has no Strava settings');
  }

  // All athletes share Strava's 15-minute and daily quotas, so one account must not exhaust them.
  async function enforceAccountQuota(accountId) {
    const accountHash = keyring.hashText(accountId);
    await enforceRateLimit(rateLimiters.stravaRequestsPerAccount, accountHash);
    await enforceRateLimit(rateLimiters.dailyStravaRequestsPerAccount, accountHash);
  }

  async function getStatus(accountId) {
    const connection = await repositories.strava.findConnection(accountId);
    return {
      isAvailable: Boolean(stravaClient),
      isConnected: connection?.status === 'connected',
      needsReconnect: connection?.status === 'needsReconnect',
    };
  }

  async function startAuthorization(accountId) {
    checkAvailability();
    const state = generateToken();
    const expiresAt = addMilliseconds(getNow(), STATE_LIFETIME_MS);
    await runWithAccountLock(repositories, accountId, ({ strava }) =>
      strava.saveState(accountId, { stateHash: keyring.hashText(state), expiresAt }),
    );
    return stravaClient.createAuthorizationUrl({ state, scopes: ACTIVITY_SCOPES });
  }

  async function consumeState(accountId, state) {
    const stateHash = keyring.hashText(state);
    if (await repositories.strava.deleteState(accountId, { stateHash, now: getNow() })) return;
    const message = 'state is used, expired or belongs to another account';
    throw new HttpError(400, 'stravaStateInvalid', message, { field: 'state' });
  }

  async function exchangeCode(code) {
    try {
      return await stravaClient.exchangeCode(code);
    } catch (error) {
      if (!(error instanceof StravaCredentialError)) throw error;
      throw new HttpError(400, 'stravaCodeInvalid', 'Strava refused code', { field: 'code' });
    }
  }

  async function connectAccount(accountId, { code, scope, state }) {
    checkAvailability();
    await consumeState(accountId, state);
    checkScope(scope);
    await enforceAccountQuota(accountId);
    const tokens = await exchangeCode(code);
    await runWithAccountLock(repositories, accountId, (transaction) =>
      tokenService.saveTokens(transaction, accountId, tokens),
    );
  }

  async function listActivities(accountId, since) {
    checkAvailability();
    await enforceAccountQuota(accountId);
    return tokenService.runWithAccessToken(accountId, (accessToken) =>
      stravaClient.listActivities(accessToken, since),
    );
  }

  /** Revokes a connection that is no longer stored. A Strava outage must not block a deletion. */
  async function revokeConnection(accountId, connection) {
    if (!connection?.encryptedTokens) return;
    try {
      checkAvailability();
      const { refreshToken } = keyring.decryptJson(connection.encryptedTokens, accountId);
      await stravaClient.revokeToken(refreshToken);
    } catch (error) {
      logger.warn({ err: error }, 'Strava access was not revoked; its tokens were discarded');
    }
  }

  async function disconnectAccount(accountId) {
    const connection = await runWithAccountLock(repositories, accountId, async (transaction) => {
      const { records, strava } = transaction;
      const previousConnection = await strava.findConnection(accountId);
      await strava.saveConnection(accountId, { status: 'disconnected', encryptedTokens: null });

      const activities = await records.listRecords(accountId, 'activities');
      const erasedActivities = eraseActivities(activities, getNow());
      const revision = { revisionId: randomUUID() };
      await records.saveRecords(accountId, 'activities', erasedActivities, revision);
      return previousConnection;
    });
    await revokeConnection(accountId, connection);
  }

  return {
    getStatus,
    startAuthorization,
    connectAccount,
    listActivities,
    revokeConnection,
    disconnectAccount,
  };
}
