import { Linking } from 'react-native';

/** Calls listener with the URL that launched the app, if any, and with each later one. */
export function subscribeToUrls(listener) {
  Linking.getInitialURL().then((url) => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}
