import { AxiosError } from 'axios';

import { createApi } from '../../src/api/createApi.js';
import { stubApi } from '../support/stubApi.js';

function createStubbedApi(routes) {
  const { requests } = stubApi(routes);
  const onUnauthorized = jest.fn();
  const api = createApi({ apiUrl: 'http://127.0.0.1', onUnauthorized });
  api.setAuthToken('auth-token-1');
  return { api, requests, onUnauthorized };
}

afterEach(() => jest.useRealTimers());

test('a request carries the token in the Authorization header', async () => {
  const { api, requests } = createStubbedApi({ 'GET /plan': { data: {} } });

  await api.getPlan();

  expect(requests[0].authorization).toBe('Bearer auth-token-1');
});

test("an error has the server's code, field and status", async () => {
  const error = { code: 'invalidInput', message: 'email is invalid', field: 'email' };
  const { api } = createStubbedApi({ 'POST /auth/request-code': { status: 400, data: { error } } });

  await expect(api.requestCode('athlete')).rejects.toMatchObject({ ...error, status: 400 });
});

test('a network error rejects with the code offline', async () => {
  await expect(createStubbedApi().api.getPlan()).rejects.toMatchObject({ code: 'offline' });
});

test('a timeout rejects with the code timeout', async () => {
  const timeoutError = new AxiosError('timeout of 30000ms exceeded', AxiosError.ECONNABORTED);
  const { api } = createStubbedApi({ 'GET /plan': () => Promise.reject(timeoutError) });

  await expect(api.getPlan()).rejects.toMatchObject({ code: 'timeout' });
});

test('a network error after 30 s, as Android reports a timeout, has the code timeout', async () => {
  jest.useFakeTimers();
  const { api } = createStubbedApi({ 'GET /plan': () => void jest.advanceTimersByTime(30_000) });

  await expect(api.getPlan()).rejects.toMatchObject({ code: 'timeout' });
});

test("a proxy's error page rejects with the code serverError", async () => {
  const { api } = createStubbedApi({ 'GET /plan': { status: 502, data: '<html>Bad Gateway' } });

  await expect(api.getPlan()).rejects.toMatchObject({ code: 'serverError', status: 502 });
});

test.each([
  ['120', 120],
  ['Mon, 01 Mar 2027 09:01:00 GMT', 60],
  ['soon', undefined],
])('Retry-After %p gives retryAfterSec %p', async (header, retryAfterSec) => {
  jest.useFakeTimers({ now: new Date('2027-03-01T09:00:00Z') });
  const reply = { status: 429, headers: { 'retry-after': header } };
  const { api } = createStubbedApi({ 'GET /plan': reply });

  await expect(api.getPlan()).rejects.toMatchObject({ retryAfterSec });
});

test('a wrong sign-in code does not call onUnauthorized', async () => {
  const { api, onUnauthorized } = createStubbedApi({ 'POST /auth/verify': { status: 401 } });

  await expect(api.verifyCode('athlete@example.com', '000000')).rejects.toThrow();

  expect(onUnauthorized).not.toHaveBeenCalled();
});
