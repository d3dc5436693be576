import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

const AUTH_REDIRECT_URL = 'tercet://strava';
const LATE_REDIRECT_TIMEOUT_MS = 1000;

/** Resolves the URL that the authorization redirected to, or null when the athlete closed it. */
export async function openAuthSession(authorizationUrl) {
  let redirectUrl = null;
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (url.startsWith(AUTH_REDIRECT_URL)) redirectUrl = url;
  });
  try {
    const result = await openAuthSessionAsync(authorizationUrl, AUTH_REDIRECT_URL);
    if (result.type === 'success') return result.url;
    // Android reports 'dismiss' when the app becomes active just before the redirect is delivered.
    if (result.type === 'dismiss') {
      await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
    }
    return redirectUrl;
  } finally {
    subscription.remove();
  }
}
