import { METRIC_UNITS } from '@tercet/engine/test/support/fixtures.js';

import { createTestResultSchema, getTestResultValues } from '../../src/utils/testResultForm.js';

function parseTexts(sport, texts, options) {
  return createTestResultSchema(sport, METRIC_UNITS, options).safeParse({
    ...getTestResultValues(null, METRIC_UNITS),
    ...texts,
  });
}

test('the schema returns only the fields of its sport', () => {
  const { data } = parseTexts('bike', { avgPowerW: '240 W', swim400Sec: '7:00' });
  expect(data).toEqual({ avgPowerW: 240 });
});

test('a stored result parses back to itself', () => {
  const testResult = { swim400Sec: 420, swim200Sec: 204 };
  expect(parseTexts('swim', getTestResultValues(testResult, METRIC_UNITS)).data).toEqual(
    testResult,
  );
});

test('an empty optional result parses as null', () => {
  expect(parseTexts('swim', {}, { isOptional: true }).data).toBeNull();
});

test('an empty required result is refused', () => {
  expect(parseTexts('run', {}).error.issues).toMatchObject([{ path: ['avgPaceSecPerKm'] }]);
});

test('one swim time alone is refused at the empty field', () => {
  const { error } = parseTexts('swim', { swim200Sec: '3:24' }, { isOptional: true });
  expect(error.issues).toMatchObject([{ path: ['swim400Sec'] }]);
});

test('a power that gives an impossible FTP is refused', () => {
  expect(parseTexts('bike', { avgPowerW: '900' }).error.issues).toMatchObject([
    { path: ['avgPowerW'], message: 'That would put your FTP outside 40 to 600 W.' },
  ]);
});
