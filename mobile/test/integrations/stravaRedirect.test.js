import { selectStravaConnection } from '../../src/store/integrations/strava.js';
import { launchSignedIn, launchStore } from '../support/launchStore.js';
import {
  createErrorReply,
  createStravaRoutes,
  STRAVA_REDIRECT_URL,
} from '../support/stravaRoutes.js';

const CONNECTION_ROUTE = 'POST /strava/connection';

function launchApp(routeOverrides) {
  return launchSignedIn({ routes: { ...createStravaRoutes(), ...routeOverrides } });
}

function emitRedirect({ services }) {
  const [listener] = services.subscribeToAuthRedirects.mock.lastCall;
  return listener(STRAVA_REDIRECT_URL);
}

async function relaunchWithRedirect({ actions, services }) {
  await actions.stop();
  services.subscribeToAuthRedirects.mockImplementation((listener) => {
    listener(STRAVA_REDIRECT_URL);
    return jest.fn();
  });
  return launchStore(services);
}

function countConnectionRequests({ api }) {
  return api.requests.filter(({ route }) => route === CONNECTION_ROUTE).length;
}

test('a redirect after the auth session was dismissed connects', async () => {
  const app = await launchApp();
  await app.actions.connectStrava();
  await emitRedirect(app);
  expect(selectStravaConnection(app.getState()).status).toBe('connected');
});

test('a redirect that launches the app connects once the account is open', async () => {
  const { getState } = await relaunchWithRedirect(await launchApp());
  expect(selectStravaConnection(getState()).status).toBe('connected');
});

test('a redirect from both the session and the listener is submitted once', async () => {
  const app = await launchApp();
  app.services.openAuthSession.mockResolvedValue(STRAVA_REDIRECT_URL);
  await Promise.all([app.actions.connectStrava(), emitRedirect(app)]);
  expect(countConnectionRequests(app)).toBe(1);
});

test('a redirect that a later launch repeats is not submitted again', async () => {
  const app = await launchApp();
  await emitRedirect(app);
  await relaunchWithRedirect(app);
  expect(countConnectionRequests(app)).toBe(1);
});

test('the error of a refused redirect is stored for the screens', async () => {
  const app = await launchApp({ [CONNECTION_ROUTE]: createErrorReply(400, 'stravaStateInvalid') });
  await emitRedirect(app);
  const { authorization } = selectStravaConnection(app.getState());
  expect(authorization.error.code).toBe('stravaStateInvalid');
});
