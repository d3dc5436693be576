// Adds one check to app.json: a production build must not send the auth token over plain HTTP.
export default function checkAppConfig({ config }) {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (process.env.NODE_ENV === 'production' && !apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a production build, received ${apiUrl}`,
    );
  }
  return config;
}
