import { CommandError } from '@tercet/engine';

import { getCommandErrorMessage } from '../../src/utils/commandErrorMessages.js';

function getMessage(code, details) {
  return getCommandErrorMessage(new CommandError(code, 'Technical message', details));
}

test('a refused move names the nearest valid date', () => {
  expect(getMessage('moveToRestDay', { nearestDate: '2027-03-06' })).toBe(
    'That’s your rest day. The nearest day that works is Saturday 6 March.',
  );
});

test('a refused move with no valid date gives only its reason', () => {
  expect(getMessage('moveToRestDay', { nearestDate: null })).toBe('That’s your rest day.');
});

test('a refused race date names the valid range', () => {
  expect(getMessage('raceDateOutOfRange', { minDate: '2027-04-12', maxDate: '2028-02-28' })).toBe(
    'Choose a race date from 12 April 2027 to 28 February 2028.',
  );
});

test('an error with no known code gets the default message', () => {
  expect(getCommandErrorMessage(new TypeError('plan is undefined'))).toBe(
    'That didn’t work, so nothing was changed. Please try again.',
  );
});
