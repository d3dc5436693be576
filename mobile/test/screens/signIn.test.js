import { createTestState } from '@tercet/engine/test/support/fixtures.js';
import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, flushUpdates, pressControl, renderApp } from '../support/renderApp.js';
import { TEST_ACCOUNT } from '../support/storedAccount.js';

const REQUEST_CODE_ROUTE = 'POST /auth/request-code';
const VERIFY_ROUTE = 'POST /auth/verify';

const SIGN_IN_ROUTES = {
  [REQUEST_CODE_ROUTE]: { status: 204 },
  [VERIFY_ROUTE]: {
    data: { token: 'new-token', accountId: TEST_ACCOUNT.id, profileExists: false },
  },
};

function createErrorReply(status, code, headers = {}) {
  return { status, headers, data: { error: { code } } };
}

function listBodies(api, route) {
  return api.requests.filter((request) => request.route === route).map(({ body }) => body);
}

function renderSignIn(routes) {
  return renderApp({ isSignedIn: false, routes: { ...SIGN_IN_ROUTES, ...routes } });
}

async function requestCode(email = TEST_ACCOUNT.email) {
  await enterText('Email address', email);
  await pressControl('Send code');
}

async function renderCodeForm(routes) {
  const app = await renderSignIn(routes);
  await requestCode();
  return app;
}

describe('address form', () => {
  test('sends the address trimmed and lowercased', async () => {
    const { api } = await renderSignIn();
    await requestCode(' Athlete@Example.com ');
    expect(listBodies(api, REQUEST_CODE_ROUTE)).toEqual([{ email: 'athlete@example.com' }]);
  });

  test('refuses an invalid address without a request', async () => {
    const { api } = await renderSignIn();
    await requestCode('athlete@');
    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(api.requests).toEqual([]);
  });

  test('requests one code for a double tap', async () => {
    const { api } = await renderSignIn();
    await enterText('Email address', TEST_ACCOUNT.email);
    const button = screen.getByRole('button', { name: 'Send code' });
    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();
    expect(listBodies(api, REQUEST_CODE_ROUTE)).toHaveLength(1);
  });

  test.each([
    ['no network', undefined, /Check your connection/],
    ['a mail failure', createErrorReply(502, 'mailFailed'), /The email couldn’t be sent/],
    [
      'a rate limit',
      createErrorReply(429, 'rateLimited', { 'retry-after': '540' }),
      'Too many attempts. Try again in 9 minutes.',
    ],
  ])('stays open and reports %s', async (_cause, reply, expectedMessage) => {
    await renderSignIn({ [REQUEST_CODE_ROUTE]: reply });
    await requestCode();
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_ACCOUNT.email);
  });
});

describe('code form', () => {
  test.each(['123456', ' 123 456 ', '123-456'])('submits "%s" with no tap', async (text) => {
    const { api } = await renderCodeForm();
    await enterText('Sign-in code', text);
    expect(listBodies(api, VERIFY_ROUTE)).toEqual([{ email: TEST_ACCOUNT.email, code: '123456' }]);
  });

  test('opens onboarding for an account with no profile', async () => {
    await renderCodeForm();
    await enterText('Sign-in code', '123456');
    expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();
  });

  test('refuses five digits without a request', async () => {
    const { api } = await renderCodeForm();
    await enterText('Sign-in code', '12345');
    await pressControl('Sign in');
    expect(screen.getByRole('alert')).toHaveTextContent(/six digits/);
    expect(listBodies(api, VERIFY_ROUTE)).toEqual([]);
  });

  test('reports a wrong code', async () => {
    await renderCodeForm({ [VERIFY_ROUTE]: createErrorReply(401, 'invalidCode') });
    await enterText('Sign-in code', '000000');
    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });

  test('says when the attempts of a code are used up', async () => {
    await renderCodeForm({ [VERIFY_ROUTE]: createErrorReply(401, 'codeAttemptsExhausted') });
    await enterText('Sign-in code', '000000');
    expect(screen.getByRole('alert')).toHaveTextContent(/too many wrong tries.*Resend code/);
  });

  test('Resend code requests another code', async () => {
    const { api } = await renderCodeForm();
    await pressControl('Resend code');
    expect(listBodies(api, REQUEST_CODE_ROUTE)).toHaveLength(2);
    expect(screen.getByText(/We sent a new code/)).toBeOnTheScreen();
  });

  test('Resend code clears a refused code and its message', async () => {
    await renderCodeForm({ [VERIFY_ROUTE]: createErrorReply(401, 'invalidCode') });
    await enterText('Sign-in code', '000000');
    await pressControl('Resend code');
    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a failed resend is not reported as sent', async () => {
    const { api } = await renderCodeForm();
    api.routes[REQUEST_CODE_ROUTE] = createErrorReply(502, 'mailFailed');
    await pressControl('Resend code');
    expect(screen.getByRole('alert')).toHaveTextContent(/The email couldn’t be sent/);
    expect(screen.queryByText(/We sent a new code/)).toBeNull();
  });

  test('Change address returns to the entered address', async () => {
    await renderCodeForm();
    await pressControl('Change address');
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_ACCOUNT.email);
  });
});

describe('Reauthenticate', () => {
  async function renderReauthenticate(routes) {
    const app = await renderApp({
      training: createTestState(),
      routes: {
        ...SIGN_IN_ROUTES,
        'GET /changes': createErrorReply(401, 'unauthorized'),
        ...routes,
      },
    });
    delete app.api.routes['GET /changes'];
    await pressControl('Sign in');
    return app;
  }

  test('prefills the address of the open account', async () => {
    await renderReauthenticate();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(TEST_ACCOUNT.email);
  });

  test('Back returns to the plan', async () => {
    await renderReauthenticate();
    await pressControl('Back');
    expect(screen.getByText('Sign in again to sync')).toBeOnTheScreen();
  });

  test('closes when the code is accepted', async () => {
    const { store } = await renderReauthenticate();
    await pressControl('Send code');
    await enterText('Sign-in code', '123456');
    expect(screen.queryByLabelText('Sign-in code')).toBeNull();
    expect(store.getState().isAuthExpired).toBe(false);
  });

  test('another address sends no code before the switch is confirmed', async () => {
    const { api } = await renderReauthenticate();
    await requestCode('second@example.com');
    expect(screen.getByText('Switch to another account?')).toBeOnTheScreen();
    await pressControl('Cancel');
    expect(listBodies(api, REQUEST_CODE_ROUTE)).toEqual([]);
  });

  test('a confirmed switch opens the other account', async () => {
    const data = { token: 'new-token', accountId: 'account-2', profileExists: false };
    await renderReauthenticate({ [VERIFY_ROUTE]: { data } });
    await requestCode('second@example.com');
    await pressControl('Switch');
    await enterText('Sign-in code', '123456');
    expect(screen.getByText('Step 1 of 6')).toBeOnTheScreen();
  });
});
