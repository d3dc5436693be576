import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  convertLocalTimeToInstant,
  getLocalDate,
  getLocalTime,
  getUtcOffsetMin,
} from '../../src/index.js';

process.env.TZ = 'America/New_York';

/** Changes the zone as Hermes does: for toLocaleString, while Date's local methods keep the old one. */
function setSystemTimeZone(t, timeZone) {
  const { toLocaleString } = Date.prototype;
  t.mock.method(Date.prototype, 'toLocaleString', function formatInTimeZone(locale) {
    return toLocaleString.call(this, locale, { timeZone });
  });
}

test('getLocalDate returns 2 March at 20:30 on 2 March in New York', () => {
  assert.equal(getLocalDate('2027-03-03T01:30:00.000Z'), '2027-03-02');
});

test('getLocalDate follows the system time zone while Date keeps the previous one', (t) => {
  setSystemTimeZone(t, 'Asia/Tokyo');
  assert.equal(getLocalDate('2027-03-03T01:30:00.000Z'), '2027-03-03');
});

test('getLocalTime returns hour 00 after midnight', () => {
  assert.equal(getLocalTime('2027-03-03T05:10:00.000Z'), '2027-03-03T00:10');
});

test('getLocalTime reads the text of a device with a 24-hour clock', (t) => {
  t.mock.method(Date.prototype, 'toLocaleString', () => '3/2/2027, 20:30:00');
  assert.equal(getLocalTime('2027-03-03T01:30:00.000Z'), '2027-03-02T20:30');
});

test('getUtcOffsetMin returns 330 in India', (t) => {
  setSystemTimeZone(t, 'Asia/Kolkata');
  assert.equal(getUtcOffsetMin('2027-03-03T01:30:45.000Z'), 330);
});

test('convertLocalTimeToInstant follows the system time zone', (t) => {
  setSystemTimeZone(t, 'Asia/Tokyo');
  assert.equal(convertLocalTimeToInstant('2027-03-03T07:00'), '2027-03-02T22:00:00.000Z');
});

test('convertLocalTimeToInstant uses the new offset on the morning of a daylight saving change', () => {
  assert.equal(convertLocalTimeToInstant('2027-03-14T06:00'), '2027-03-14T10:00:00.000Z');
});
