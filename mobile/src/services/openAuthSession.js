import { openAuthSessionAsync } from 'expo-web-browser';

import { subscribeToUrls } from './subscribeToUrls.js';

const AUTH_REDIRECT_URL = 'tercet://strava';

/** Resolves the URL that the authorization redirected to, or null when the session ended without. */
export async function openAuthSession(authorizationUrl) {
  const result = await openAuthSessionAsync(authorizationUrl, AUTH_REDIRECT_URL);
  return result.type === 'success' ? result.url : null;
}

/**
 * Calls listener with each redirect that opens or launches the app. Android ends the session as soon
 * as the app is active, so the redirect can arrive after it. Returns the unsubscribe function.
 */
export function subscribeToAuthRedirects(listener) {
  return subscribeToUrls((url) => {
    if (url.startsWith(AUTH_REDIRECT_URL)) listener(url);
  });
}
