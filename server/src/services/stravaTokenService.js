// Stores and refreshes an account's Strava tokens: { accessToken, refreshToken, expiresAt }.
import { countSecondsBetween } from '@tercet/engine';
import isEqual from 'lodash/isEqual.js';

import { StravaCredentialError } from '../clients/stravaErrors.js';
import { HttpError } from '../errors.js';
import { runWithAccountLock } from './accountLock.js';

const REFRESH_MARGIN_SEC = 300;

/** Resolves the result of a Strava request, or undefined when Strava refuses its credential. */
async function catchRefusal(pendingRequest) {
  try {
    return await pendingRequest;
  } catch (error) {
    if (error instanceof StravaCredentialError) return undefined;
    throw error;
  }
}

function createNotConnectedError() {
  return new HttpError(409, 'stravaNotConnected', 'The account has no valid Strava connection');
}

export function createStravaTokenService({ repositories, keyring, stravaClient, getNow }) {
  async function findTokens({ strava }, accountId) {
    const connection = await strava.findConnection(accountId);
    if (connection?.status !== 'connected') return undefined;
    return keyring.decryptJson(connection.encryptedTokens, accountId);
  }

  /** Without tokens, records that the athlete must connect again. */
  function saveTokens({ strava }, accountId, tokens) {
    const connection = tokens
      ? { status: 'connected', encryptedTokens: keyring.encryptJson(tokens, accountId) }
      : { status: 'needsReconnect', encryptedTokens: null };
    return strava.saveConnection(accountId, connection);
  }

  // A refresh invalidates the previous refresh token. Under the lock, a request that finds
  // staleTokens already replaced takes the replacement and does not refresh again.
  function replaceTokens(accountId, staleTokens, getReplacement) {
    return runWithAccountLock(repositories, accountId, async (transaction) => {
      const storedTokens = await findTokens(transaction, accountId);
      if (!isEqual(storedTokens, staleTokens)) return storedTokens;

      const tokens = await getReplacement();
      await saveTokens(transaction, accountId, tokens);
      return tokens;
    });
  }

  function refreshTokens(accountId, tokens) {
    const requestTokens = () => catchRefusal(stravaClient.refreshTokens(tokens.refreshToken));
    return replaceTokens(accountId, tokens, requestTokens);
  }

  function discardTokens(accountId, tokens) {
    return replaceTokens(accountId, tokens, () => undefined);
  }

  /** Resolves sendRequest(accessToken), refreshing once when the token is expired or refused. */
  async function runWithAccessToken(accountId, sendRequest) {
    const storedTokens = await findTokens(repositories, accountId);
    if (!storedTokens) throw createNotConnectedError();

    if (countSecondsBetween(getNow(), storedTokens.expiresAt) > REFRESH_MARGIN_SEC) {
      const result = await catchRefusal(sendRequest(storedTokens.accessToken));
      if (result) return result;
    }

    const refreshedTokens = await refreshTokens(accountId, storedTokens);
    if (refreshedTokens) {
      const result = await catchRefusal(sendRequest(refreshedTokens.accessToken));
      if (result) return result;
      await discardTokens(accountId, refreshedTokens);
    }
    throw createNotConnectedError();
  }

  return { saveTokens, runWithAccessToken };
}
