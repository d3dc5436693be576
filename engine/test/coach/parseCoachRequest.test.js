import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseCoachRequest } from '../../src/index.js';

// A Monday.
const CONTEXT = { today: '2027-03-01' };

const PHRASINGS_BY_TYPE = {
  easier: [
    'make today easier',
    'MAKE TODAY EASIER!!',
    'this is way too much',
    'Could you please dial it back a bit?',
    'I’m not feeling it today',
    'legs are dead',
    'today’s run is too long',
    'don’t skip, just make it lighter',
    'is it possible to take it easy today?',
    'drop today’s intensity',
  ],
  harder: [
    'make today harder',
    'that’s too easy',
    'push me today',
    'today isn’t hard enough',
    'feeling great, crank it up',
    'give me more',
  ],
  skip: [
    'skip today',
    'skpi today',
    'delete the session for today',
    'my legs are dead, I can’t train',
    'mind dropping today’s workout?',
    'I can’t train today',
    'I’m exhausted, skip today',
    'I need a day off',
    'no time today',
    'not training tonight',
    'make today a rest day',
  ],
  shortenLong: [
    'shorter long session',
    'cut my long ride down',
    'Saturday’s ride is too long',
    'the long run is too much',
    'I don’t have time for the full long ride',
    'trim this week’s long run',
  ],
};

const DESTINATIONS_BY_PHRASING = {
  'move today to Thursday': '2027-03-04',
  'move it to thurs': '2027-03-04',
  'push today’s run to tmrw': '2027-03-02',
  'can I do this on Wed instead?': '2027-03-03',
  'can’t swim today, move it to Sat': '2027-03-06',
  'I’d rather ride tomorrow instead of today': '2027-03-02',
  'postpone until the day after tomorrow': '2027-03-03',
  'push it back two days': '2027-03-03',
  'move the ride to 6 March': '2027-03-06',
  'mvoe my run to firday': '2027-03-05',
  'on nights till Tuesday, so move today to Wednesday': '2027-03-03',
  'move today to Monday': '2027-03-08',
  'move tomorrow’s ride to today': '2027-03-01',
};

const UNSUPPORTED_PHRASINGS = [
  '',
  'hello',
  'don’t make today easier',
  'I do not want to skip today',
  'no need to move it to Friday',
  'today is not too hard',
  'I’m tired but don’t change anything',
  'why is today so hard?',
  'should I skip today?',
  'what happens if I skip today',
  'is tomorrow easier?',
  'move my race to Sunday',
  'change my rest day to Monday',
  'cancel my subscription',
  'make this week easier',
  'swap my run for a swim',
  'move today',
  'I’d rather you didn’t move my run to tomorrow',
  'skip 20 June',
  'my buddy is skipping today',
];

for (const [type, phrasings] of Object.entries(PHRASINGS_BY_TYPE)) {
  for (const requestText of phrasings) {
    test(`"${requestText}" parses as ${type}`, () => {
      assert.equal(parseCoachRequest(requestText, CONTEXT)?.type, type);
    });
  }
}

for (const [requestText, toDate] of Object.entries(DESTINATIONS_BY_PHRASING)) {
  test(`"${requestText}" parses as a move to ${toDate}`, () => {
    assert.equal(parseCoachRequest(requestText, CONTEXT)?.toDate, toDate);
  });
}

for (const requestText of UNSUPPORTED_PHRASINGS) {
  test(`"${requestText}" parses as null`, () => {
    assert.equal(parseCoachRequest(requestText, CONTEXT), null);
  });
}

test('a move names its session by date and sport', () => {
  assert.deepEqual(parseCoachRequest('Move Thursday’s swim to Sunday', CONTEXT), {
    type: 'move',
    date: '2027-03-04',
    sport: 'swim',
    toDate: '2027-03-07',
  });
});

test('a request for another day carries that date', () => {
  assert.deepEqual(parseCoachRequest('skip tomorrow', CONTEXT), {
    type: 'skip',
    date: '2027-03-02',
  });
});

test('the sport of a cause is not the sport of the request', () => {
  assert.deepEqual(parseCoachRequest('wrecked from yesterday’s ride', CONTEXT), { type: 'easier' });
});

test('an idiom about running names no sport', () => {
  assert.deepEqual(parseCoachRequest('running late, skip it', CONTEXT), { type: 'skip' });
});

test('text of 500 characters is parsed', () => {
  assert.equal(parseCoachRequest('skip today'.padEnd(500, '!'), CONTEXT).type, 'skip');
});

test('text of 501 characters parses as null', () => {
  assert.equal(parseCoachRequest('skip today'.padEnd(501, '!'), CONTEXT), null);
});
