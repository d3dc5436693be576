import { addMilliseconds } from '@tercet/engine';
import DataLoader from 'dataloader';

import { generateToken } from '../secrets.js';

const TOKEN_LIFETIME_MS = 90 * 24 * 3600 * 1000;
// A token is renewed at most this often, so that the requests of one sync share one write.
const RENEWAL_INTERVAL_MS = 60_000;

export function createAuthTokenService({ repositories, keyring, getNow }) {
  const { authTokens } = repositories;
  const { hashText } = keyring;

  // Requests that arrive in one turn of the event loop share a query, without which POST /logs
  // misses its benchmark target. Nothing is cached, so a revoked token fails at once.
  const tokenLoader = new DataLoader(
    (tokenHashes) => authTokens.findTokens({ tokenHashes, now: getNow() }),
    { cache: false, batchScheduleFn: setImmediate },
  );

  async function issueToken(accountId) {
    const authToken = generateToken();
    const expiresAt = addMilliseconds(getNow(), TOKEN_LIFETIME_MS);
    await authTokens.saveToken({ accountId, tokenHash: hashText(authToken), expiresAt });
    return authToken;
  }

  /** Renews authToken and resolves its account id, or undefined when it is unknown or expired. */
  async function authenticateToken(authToken) {
    const tokenHash = hashText(authToken);
    const storedToken = await tokenLoader.load(tokenHash);
    if (!storedToken) return undefined;

    const expiresAt = addMilliseconds(getNow(), TOKEN_LIFETIME_MS);
    if (addMilliseconds(storedToken.expiresAt, RENEWAL_INTERVAL_MS) <= expiresAt) {
      await authTokens.renewToken({ tokenHash, expiresAt });
    }
    return storedToken.accountId;
  }

  function revokeToken(authToken) {
    return authTokens.deleteToken(hashText(authToken));
  }

  return { issueToken, authenticateToken, revokeToken };
}
