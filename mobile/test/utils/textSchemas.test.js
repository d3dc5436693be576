import { LIMITS } from '@tercet/engine';

import {
  createDecimalTextSchema,
  createIntegerTextSchema,
  createMinutesSecondsTextSchema,
} from '../../src/utils/textSchemas.js';

const runKmSchema = createDecimalTextSchema({ limit: LIMITS.customRunKm, unit: 'km' });
const swimMSchema = createIntegerTextSchema({ limit: LIMITS.customSwimM, unit: 'm' });
const ftpSchema = createIntegerTextSchema({ limit: LIMITS.ftpW, unit: 'W', isOptional: true });
const runPaceSchema = createMinutesSecondsTextSchema({
  limit: LIMITS.runThresholdSecPerKm,
  unit: 'per km',
});
const cssSchema = createMinutesSecondsTextSchema({
  limit: LIMITS.cssSecPer100m,
  unit: 'per 100 m',
});

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

test.each(['21,1', '21.1', ' 21.1 KM ', '21,1km', '21.100'])('%p parses as 21.1 km', (text) => {
  expect(runKmSchema.parse(text)).toBe(21.1);
});

test.each(['1500', '1,500', '1.500', '1 500 m', '1500.0'])('%p parses as 1500 m', (text) => {
  expect(swimMSchema.parse(text)).toBe(1500);
});

test.each(['5:00', '5:00/km', '5:00 min/KM', '05 : 00', '5’00”', '5', '5:00 per km'])(
  '%p parses as 300 seconds per km',
  (text) => {
    expect(runPaceSchema.parse(text)).toBe(300);
  },
);

test.each(['1:50', '1:50/100m', '1:50 / 100 m'])('%p parses as 110 seconds per 100 m', (text) => {
  expect(cssSchema.parse(text)).toBe(110);
});

test('empty optional text parses as null', () => {
  expect(ftpSchema.parse('  ')).toBeNull();
});

test.each(['', 'ten', '1 2', '1,2,3', '5 miles'])('%p is refused as a distance', (text) => {
  expect(getErrorMessage(runKmSchema, text)).toBe('Enter a number, in km.');
});

test.each(['0', '-5', '101'])('%p is outside the range of a run leg', (text) => {
  expect(getErrorMessage(runKmSchema, text)).toBe('Enter 0.5 to 100 km.');
});

test('an FTP of 2,500 is refused with the range', () => {
  expect(getErrorMessage(ftpSchema, '2,500')).toBe('Enter 40 to 600 W.');
});

test('a pace of 0:30 is refused with the range', () => {
  expect(getErrorMessage(runPaceSchema, '0:30')).toBe('Enter 2:30 to 12:00 per km.');
});

test('a pace with a decimal separator is refused as ambiguous', () => {
  expect(getErrorMessage(runPaceSchema, '5.30')).toMatch('5.30 could mean seconds or part');
});

test('a pace per mile is not read as a pace per km', () => {
  expect(getErrorMessage(runPaceSchema, '8:00/mi')).toMatch('per km');
});
