import checkAppConfig from '../app.config.js';
import appJson from '../app.json';
import { DARK_PALETTE, LIGHT_PALETTE } from '../src/theme/palettes.js';

const config = appJson.expo;

function checkProductionConfig(apiUrl) {
  Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });
  return checkAppConfig({ config });
}

afterEach(() => Object.assign(process.env, { NODE_ENV: 'test' }));

test.each(['', 'http://api.tercet.example'])(
  'a production build refuses the API address %p',
  (apiUrl) => {
    expect(() => checkProductionConfig(apiUrl)).toThrow('EXPO_PUBLIC_API_URL must be an https URL');
  },
);

test('a production build accepts an https API address', () => {
  expect(checkProductionConfig('https://api.tercet.example')).toBe(config);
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
