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
  client.interceptors.response.use(readBody, (error) => Promise.reject(new ApiError(error)));
  let headers = {};
  let abortController = new AbortController();

  async function sendAuthorized(method, url, config) {
    try {
      return await client({ method, url, headers, signal: abortController.signal, ...config });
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

  return {
    setAuthToken,

    requestCode: (email) => client.post('/auth/request-code', { email }),
    verifyCode: (email, code) => client.post('/auth/verify', { email, code }),
    revokeAuthToken: (authToken) =>
      client.post('/auth/sign-out', {}, { headers: createAuthHeaders(authToken) }),
    deleteAccount: () => sendAuthorized('delete', '/account'),

    listChanges: (cursor) => sendAuthorized('get', '/changes', { params: { cursor } }),
    getPlan: () => sendAuthorized('get', '/plan'),
    savePlan: (data) => sendAuthorized('put', '/plan', { data }),
    saveProfile: (data, params) => sendAuthorized('put', '/profile', { data, params }),
    saveRecords: (collectionName, records) =>
      sendAuthorized('post', `/${collectionName}`, { data: { records } }),

    getStravaStatus: () => sendAuthorized('get', '/strava'),
    createStravaAuthorization: () => sendAuthorized('post', '/strava/authorization', { data: {} }),
    createStravaConnection: (data) => sendAuthorized('post', '/strava/connection', { data }),
    listStravaActivities: (since) =>
      sendAuthorized('get', '/strava/activities', { params: { since } }),
    deleteStravaConnection: () => sendAuthorized('delete', '/strava'),
  };
}
