import { formatDistanceValue, formatMinutesSeconds, formatPaceValue, LIMITS } from '@tercet/engine';
import { US_UNITS } from '@tercet/engine/test/support/fixtures.js';
import range from 'lodash/range.js';

import { createFormValues } from '../../src/screens/planForm/formValues.js';
import { createGoalSchema } from '../../src/screens/planForm/sectionSchemas.js';
import {
  addDistanceUnit,
  addPaceUnit,
  parseDistance,
  parsePace,
} from '../../src/utils/textParsers.js';
import { createPaceTextSchema } from '../../src/utils/textSchemas.js';

test.each([
  ['5', 'mi', 8046.72],
  ['5 km', 'mi', 5000],
  ['5k', 'mi', 5000],
  ['3 mi', 'km', 4828.03],
  ['3 Miles', 'km', 4828.03],
  ['2,000', 'yd', 1828.8],
  ['2000 yd', 'm', 1828.8],
  ['2,000 yards', 'm', 1828.8],
  ['1500m', 'yd', 1500],
  ['1.2 mi', 'yd', 1931.21],
])('%p in a field of %s parses as %d m', (text, unit, expectedM) => {
  expect(parseDistance(text, unit)).toEqual({ value: expectedM });
});

test.each([
  ['9:00', 'mi', 335.54],
  ['9:00 min/mile', 'km', 335.54],
  ['5:00 per km', 'mi', 300],
  ['2:00/100', 'yd', 131.23],
  ['2:00/100 yd', 'm', 131.23],
  ['2:00/100m', 'yd', 120],
])('the pace %p in a field of %s is stored as %d', (text, unit, expectedSec) => {
  expect(parsePace(text, unit)).toEqual({ value: expectedSec });
});

// The error of rounding to centimetres repeats every 25 yd and every 0.625 mi, so these cover all.
test.each([
  ['m', 1],
  ['yd', 1],
  ['km', 1000],
  ['mi', 1000],
])('every distance typed in %s reads back unchanged', (unit, divisor) => {
  const texts = [...range(1, 2000), ...range(620_000, 621_371)].map((count) =>
    String(count / divisor),
  );

  expect(texts.map((text) => formatDistanceValue(parseDistance(text, unit).value, unit))).toEqual(
    texts,
  );
});

test.each([
  ['m', LIMITS.cssSecPer100m, 55, 240],
  ['yd', LIMITS.cssSecPer100m, 51, 219],
  ['km', LIMITS.runThresholdSecPerKm, 150, 720],
  ['mi', LIMITS.runThresholdSecPerKm, 242, 1158],
])('every valid pace typed in %s reads back unchanged', (unit, limit, minSec, maxSec) => {
  const schema = createPaceTextSchema({ limit, unit });
  const texts = range(minSec, maxSec + 1).map(formatMinutesSeconds);

  expect(texts.map((text) => formatPaceValue(schema.parse(text), unit))).toEqual(texts);
});

test('custom race legs typed in yards and miles read back unchanged', () => {
  const schema = createGoalSchema(US_UNITS);
  for (const count of range(1000, 1625)) {
    const milesText = String(count / 1000);
    const texts = { customSwimM: String(count), customBikeKm: milesText, customRunKm: milesText };

    const race = schema.parse({ distance: 'custom', ...texts });

    expect(createFormValues({ ...race, ...US_UNITS }, '2027-03-01')).toMatchObject(texts);
  }
});

test.each([
  ['40', '40 km'],
  ['25 mi', '25 mi'],
  ['40 km', '40 km'],
  ['', ''],
])('addDistanceUnit(%p, km) returns %p', (text, expectedText) => {
  expect(addDistanceUnit(text, 'km')).toBe(expectedText);
});

test.each([
  ['1:50', '1:50/100 m'],
  ['1:50/100', '1:50/100 m'],
  ['1:40/100 yd', '1:40/100 yd'],
  ['', ''],
])('addPaceUnit(%p, m) returns %p', (text, expectedText) => {
  expect(addPaceUnit(text, 'm')).toBe(expectedText);
});
