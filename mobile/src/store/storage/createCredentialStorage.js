// The signed-in account is in AsyncStorage and its token is in the secure store. The token counts
// only while both name the same account, which rules out one left by a reinstall or a crash.
import takeRight from 'lodash/takeRight.js';
import without from 'lodash/without.js';

import { ACCOUNT_KEY, parseValue, StorageError, writeValue } from './storedValues.js';
import { accountValueSchema } from './valueSchemas.js';

const SECRETS_KEY = 'tercet.auth';
const EMPTY_SECRETS = { accountId: null, authToken: null, discardedTokens: [] };
// Keeps the value under the 2,048 bytes that some iOS releases accept.
const MAX_DISCARDED_TOKEN_COUNT = 20;

export function createCredentialStorage({ storage, secureStore, reportError }) {
  let secrets = EMPTY_SECRETS;

  async function readSecrets() {
    try {
      return { ...EMPTY_SECRETS, ...JSON.parse(await secureStore.getItemAsync(SECRETS_KEY)) };
    } catch {
      // Android cannot decrypt a value that came from a backup. The athlete signs in again.
      return EMPTY_SECRETS;
    }
  }

  function updateSecrets(changes) {
    secrets = { ...secrets, ...changes };
    return secureStore.setItemAsync(SECRETS_KEY, JSON.stringify(secrets));
  }

  function replaceAuthToken(accountId, authToken) {
    const tokens = secrets.discardedTokens.concat(secrets.authToken ?? []);
    const discardedTokens = takeRight(tokens, MAX_DISCARDED_TOKEN_COUNT);
    return updateSecrets({ accountId, authToken, discardedTokens });
  }

  /** Queues the token for revocation. If this write fails, the next launch discards it again. */
  async function discardAuthToken() {
    if (secrets.authToken) await replaceAuthToken(null, null).catch(reportError);
  }

  /** Removes a token that the server has refused. If this write fails, it is refused again. */
  function removeAuthToken() {
    return updateSecrets({ accountId: null, authToken: null }).catch(reportError);
  }

  /** Resolves `{ account, authToken }`. Either is null when it is absent. */
  async function readCredentials() {
    const text = await storage.getItem(ACCOUNT_KEY);
    const account = text === null ? null : parseValue(text, accountValueSchema);
    if (account === undefined) throw new StorageError(`Unreadable value under ${ACCOUNT_KEY}`);
    secrets = await readSecrets();
    if (secrets.accountId !== account?.id) await discardAuthToken();
    return { account, authToken: secrets.authToken };
  }

  async function saveCredentials({ account, authToken }) {
    await replaceAuthToken(account.id, authToken);
    await writeValue(storage, ACCOUNT_KEY, account);
  }

  async function removeCredentials() {
    await storage.removeItem(ACCOUNT_KEY);
    await discardAuthToken();
  }

  /** Revokes each discarded token on the server. Rejects at the first that must be retried. */
  async function revokeDiscardedTokens(api) {
    for (const authToken of secrets.discardedTokens) {
      await api.revokeAuthToken(authToken).catch((error) => {
        if (error.status !== 401) throw error;
      });
      await updateSecrets({ discardedTokens: without(secrets.discardedTokens, authToken) });
    }
  }

  return {
    readCredentials,
    saveCredentials,
    removeCredentials,
    removeAuthToken,
    revokeDiscardedTokens,
  };
}
