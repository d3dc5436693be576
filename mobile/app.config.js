// Adds the checks of a production build's settings to app.json.
const OPERATOR_SETTING_NAMES = ['EXPO_PUBLIC_OPERATOR_NAME', 'EXPO_PUBLIC_OPERATOR_CONTACT'];

function assertProductionSettings(settings) {
  // The auth token must not be sent over plain HTTP.
  const apiUrl = settings.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a production build, received ${apiUrl}`,
    );
  }
  const missingName = OPERATOR_SETTING_NAMES.find((name) => !settings[name]?.trim());
  if (missingName) {
    throw new Error(`${missingName} is required in a production build, for the Privacy screen`);
  }
}

export default function checkAppConfig({ config }) {
  if (process.env.NODE_ENV === 'production') assertProductionSettings(process.env);
  return config;
}
