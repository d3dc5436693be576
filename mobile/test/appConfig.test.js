import checkAppConfig from '../app.config.js';
import appJson from '../app.json';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/palettes.js';

const config = appJson.expo;

const PRODUCTION_SETTINGS = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.tercet.example',
  EXPO_PUBLIC_OPERATOR_NAME: 'Example Ltd',
  EXPO_PUBLIC_OPERATOR_CONTACT: 'privacy@example.com',
};

function checkProductionConfig(overrides) {
  Object.assign(process.env, PRODUCTION_SETTINGS, overrides);
  return checkAppConfig({ config });
}

afterEach(() => Object.assign(process.env, { NODE_ENV: 'test' }));

test.each(['', 'http://api.tercet.example'])(
  'a production build refuses the API address %p',
  (apiUrl) => {
    expect(() => checkProductionConfig({ EXPO_PUBLIC_API_URL: apiUrl })).toThrow(
      'EXPO_PUBLIC_API_URL must be an https URL',
    );
  },
);

test.each(['EXPO_PUBLIC_OPERATOR_NAME', 'EXPO_PUBLIC_OPERATOR_CONTACT'])(
  'a production build refuses a blank %s',
  (name) => {
    expect(() => checkProductionConfig({ [name]: ' ' })).toThrow(`${name} is required`);
  },
);

test('a production build accepts an https API address and an operator', () => {
  expect(checkProductionConfig()).toBe(config);
});

test('the native launch screen has the background of each palette', () => {
  const [, splashOptions] = config.plugins.find(([name]) => name === 'expo-splash-screen');
  expect(splashOptions).toMatchObject({
    backgroundColor: LIGHT_PALETTE.background,
    dark: { backgroundColor: DARK_PALETTE.background },
  });
});

test('the app follows the light or dark setting of the phone', () => {
  expect(config.userInterfaceStyle).toBe('automatic');
});
