import { LIMITS } from '@tercet/engine';

import {
  createDecimalTextSchema,
  createDistanceTextSchema,
  createIntegerTextSchema,
  createPaceTextSchema,
} from '../../src/utils/textSchemas.js';

const runKmSchema = createDistanceTextSchema({ limit: { min: 500, max: 100_000 }, unit: 'km' });
const swimMSchema = createDistanceTextSchema({ limit: LIMITS.customSwimM, unit: 'm' });
const ftpSchema = createIntegerTextSchema({ limit: LIMITS.ftpW, unit: 'W', isOptional: true });
const minutesSchema = createIntegerTextSchema({ limit: LIMITS.actualDurationMin, unit: 'min' });
const hoursSchema = createDecimalTextSchema({ limit: LIMITS.currentWeeklyHours, unit: 'hours' });
const runPaceSchema = createPaceTextSchema({
  limit: LIMITS.runThresholdSecPerKm,
  unit: 'km',
});
const cssSchema = createPaceTextSchema({
  limit: LIMITS.cssSecPer100m,
  unit: 'm',
});

function getErrorMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

test.each(['21,1', '21.1', ' 21.1 KM ', '21,1km', '21.100', '21,100 m'])(
  '%p parses as 21.1 km',
  (text) => {
    expect(runKmSchema.parse(text)).toBe(21_100);
  },
);

test.each(['1500', '1,500', '1.500', '1 500 m', '1500.0', '1,5 km', '1.500km', '1.5 kilometres'])(
  '%p parses as 1500 m',
  (text) => {
    expect(swimMSchema.parse(text)).toBe(1500);
  },
);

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

test.each(['', 'ten', '1 2', '1,2,3', '5 laps'])('%p is refused as a distance', (text) => {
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

test.each(['4.30', '4,30', '4 30', '430', '4.30/km'])('%p parses as 270 seconds per km', (text) => {
  expect(runPaceSchema.parse(text)).toBe(270);
});

test('a pace of 4.5 is refused as ambiguous', () => {
  expect(getErrorMessage(runPaceSchema, '4.5')).toMatch('4.5 could mean seconds or part');
});

test.each(['4.75', '475', '4:5'])('%p is refused as a pace', (text) => {
  expect(getErrorMessage(runPaceSchema, text)).toBe('Enter minutes and seconds per km, as m:ss.');
});

test.each(['3:00/100', '3:00/100 yd'])('%p is refused as a run pace', (text) => {
  expect(getErrorMessage(runPaceSchema, text)).toMatch('per km');
});

test.each([
  ['45 min', 45],
  ['52:30', 53],
  ['52:10', 52],
  ['8:20 min', 8],
  ['1h05', 65],
  ['1 h 5 min', 65],
  ['1:05', 65],
  ['1:05:20', 65],
  ['1,5 hours', 90],
  ['12:30 h', 750],
])('%p parses as %i minutes', (text, expectedMin) => {
  expect(minutesSchema.parse(text)).toBe(expectedMin);
});

test('1.30 minutes is refused as ambiguous', () => {
  expect(getErrorMessage(minutesSchema, '1.30')).toMatch('1.30 could mean hours or minutes');
});

test.each(['4:30', '4h30', '4,5', '4.5 h', '270 min'])('%p parses as 4.5 hours', (text) => {
  expect(hoursSchema.parse(text)).toBe(4.5);
});
