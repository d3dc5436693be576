// The app's only HTTP client, with one function for each endpoint. Each resolves the reply's body
// or rejects with an ApiError.
import { create as createClient } from 'axios';

import { ApiError } from './ApiError.js';

const TIMEOUT_MS = 30_000;

function createAuthHeaders(authToken) {
  return { Authorization: authToken && `Bearer ${authToken}` };
}

// The API replies with JSON or nothing. A proxy's HTML page with status 200 confirms no upload.
function readBody(response) {
  if (!response.data || typeof response.data === 'object') return response.data;
  throw new ApiError({ message: `The reply to ${response.config.url} is not JSON`, response });
}

/** `onUnauthorized` is called when the server refuses the token given to `setAuthToken`. */
export function createApi({ apiUrl, onUnauthorized }) {
  const client = createClient({ baseURL: apiUrl, timeout: TIMEOUT_MS });
  let headers = {};
  let abortController = new AbortController();

  async function sendRequest(method, url, config) {
    const startMs = Date.now();
    const response = await client({ method, url, ...config }).catch((error) => {
      throw new ApiError(error, Date.now() - startMs);
    });
    return readBody(response);
  }

  async function sendWithToken(method, url, config) {
    try {
      return await sendRequest(method, url, { headers, signal: abortController.signal, ...config });
    } catch (error) {
      if (error.status === 401) onUnauthorized();
      throw error;
    }
  }

  /** Cancels the requests of the previous token, so that no reply reaches another account. */
  function setAuthToken(authToken) {
    abortController.abort();
    abortController = new AbortController();
    headers = createAuthHeaders(authToken);
  }

  /**
   * Rejects with `offline` only when the deletion was never sent. A network error does not show
   * that, so the connection is checked first, and a later one counts as `timeout`.
   */
  async function deleteAccount() {
    await sendRequest('get', '/health');
    try {
      await sendWithToken('delete', '/account');
    } catch (error) {
      if (error.code === 'offline') error.code = 'timeout';
      throw error;
    }
  }

  /** Resolves whether the server has stored the upload that was sent with revisionId. */
  async function hasRevision(revisionId) {
    try {
      await sendWithToken('get', '/changes', { params: { revisionId, limit: 1 } });
      return true;
    } catch (error) {
      if (error.code === 'unknownRevision') return false;
      throw error;
    }
  }

  return {
    setAuthToken,

    requestCode: (email) => sendRequest('post', '/auth/request-code', { data: { email } }),
    verifyCode: (email, code) => sendRequest('post', '/auth/verify', { data: { email, code } }),
    revokeAuthToken: (authToken) =>
      sendRequest('post', '/auth/sign-out', { data: {}, headers: createAuthHeaders(authToken) }),
    deleteAccount,

    listChanges: ({ cursor, revisionId } = {}) =>
      sendWithToken('get', '/changes', { params: { cursor, revisionId } }),
    hasRevision,
    getPlan: () => sendWithToken('get', '/plan'),
    // revision is `{ revisionId, replacesRevisionId, isRestore }`.
    savePlan: (data, revision) => sendWithToken('put', '/plan', { data, params: revision }),
    saveProfile: (data, revision) => sendWithToken('put', '/profile', { data, params: revision }),
    saveRecords: (collectionName, records, revision) =>
      sendWithToken('post', `/${collectionName}`, { data: { records }, params: revision }),

    getStravaStatus: () => sendWithToken('get', '/strava'),
    createStravaAuthorization: () => sendWithToken('post', '/strava/authorization', { data: {} }),
    createStravaConnection: (data) => sendWithToken('post', '/strava/connection', { data }),
    listStravaActivities: (since) =>
      sendWithToken('get', '/strava/activities', { params: { since } }),
    deleteStravaConnection: () => sendWithToken('delete', '/strava'),
  };
}
