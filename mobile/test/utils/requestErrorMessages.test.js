import {
  getRequestErrorMessage,
  getRequestErrorTitle,
} from '../../src/utils/requestErrorMessages.js';

test.each([
  [undefined, 'later'],
  [20, 'in 1 minute'],
  [61, 'in 2 minutes'],
  [3600, 'in 1 hour'],
  [3601, 'in 2 hours'],
])('a rate limit with retryAfterSec %s says "%s"', (retryAfterSec, expectedText) => {
  expect(getRequestErrorMessage({ code: 'rateLimited', retryAfterSec })).toBe(
    `Too many attempts. Try again ${expectedText}.`,
  );
});

test('an unknown code is reported as a server problem', () => {
  expect(getRequestErrorMessage({ code: 'databaseUnavailable' })).toMatch(/server had a problem/);
});

test.each([
  ['offline', 'Nothing was deleted'],
  ['timeout', 'Tercet can’t tell if that worked'],
  ['serverError', 'Tercet can’t tell if that worked'],
  ['unauthorized', null],
])('code %s has the title %p', (code, expectedTitle) => {
  expect(getRequestErrorTitle(code, 'Nothing was deleted')).toBe(expectedTitle);
});
