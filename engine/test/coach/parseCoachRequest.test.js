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

// Each names several days or sports, or a day or session that could be misread.
const AMBIGUOUS_PHRASINGS = [
  'skip Thursday and Friday',
  'skip the swim and the run',
  'make today easier and tomorrow harder',
  'skip everything but the run',
  'make the other one easier',
  'skip the second session',
  'skip the yoga',
  'skip Thursday next week',
  'shorten next week’s long ride',
  'move last Saturday’s ride to today',
  'skip the ride in two days',
  'make the next 3 days easier',
  'skip until Friday',
  'skip the day before Saturday',
  'skip this weekend',
  'skip 5/3',
  'make yesterday easier',
  'move Friday’s ride',
  'move the ride to Wednesday or Thursday',
  'skip the session after tomorrow',
  'I’m busy Thursday, move it',
  'I race on Saturday, skip the run',
  'skip Tuesday’s ride, no wait, Thursday’s',
];

const REQUESTS_BY_PHRASING = {
  'skip tomorrow': { type: 'skip', date: '2027-03-02' },
  'skip next Monday': { type: 'skip', date: '2027-03-08' },
  'skip yesterday’s run': { type: 'skip', date: '2027-02-28', sport: 'run' },
  'keep the swim and skip the run': { type: 'skip', sport: 'run' },
  'skip the run not the swim': { type: 'skip', sport: 'run' },
  'skip the bkie': { type: 'skip', sport: 'bike' },
  'I’m away tomorrow, skip the run': { type: 'skip', date: '2027-03-02', sport: 'run' },
  'had no time for the swim today': { type: 'skip', date: '2027-03-01', sport: 'swim' },
  'sick since Saturday, skip it': { type: 'skip' },
  'running late, skip it': { type: 'skip' },
  'it’s been a long week, skip it': { type: 'skip' },
  'wrecked from yesterday’s ride': { type: 'easier' },
  'legs are dead from Sunday': { type: 'easier' },
  'Saturday’s ride was too hard': { type: 'easier' },
  'long ride tomorrow, take it easy': { type: 'easier' },
  'make today easier before Saturday’s long ride': { type: 'easier', date: '2027-03-01' },
  'I sat all day, make it harder': { type: 'harder' },
  'cut an hour from my long ride': { type: 'shortenLong', sport: 'bike', isLong: true },
  'make this weekend shorter': { type: 'shortenLong', isWeekend: true },
  'Move Thursday’s swim to Sunday': {
    type: 'move',
    date: '2027-03-04',
    sport: 'swim',
    toDate: '2027-03-07',
  },
  'can’t train tomorrow, move it to Friday': {
    type: 'move',
    date: '2027-03-02',
    toDate: '2027-03-05',
  },
  'move it to Friday not Thursday': { type: 'move', toDate: '2027-03-05' },
  'move Sunday to today': { type: 'move', date: '2027-02-28', toDate: '2027-03-01' },
};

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

for (const requestText of [...UNSUPPORTED_PHRASINGS, ...AMBIGUOUS_PHRASINGS]) {
  test(`"${requestText}" parses as null`, () => {
    assert.equal(parseCoachRequest(requestText, CONTEXT), null);
  });
}

for (const [requestText, expectedRequest] of Object.entries(REQUESTS_BY_PHRASING)) {
  test(`"${requestText}" parses as ${JSON.stringify(expectedRequest)}`, () => {
    assert.deepEqual(parseCoachRequest(requestText, CONTEXT), expectedRequest);
  });
}

test('text of 500 characters is parsed', () => {
  assert.equal(parseCoachRequest('skip today'.padEnd(500, '!'), CONTEXT).type, 'skip');
});

test('text of 501 characters parses as null', () => {
  assert.equal(parseCoachRequest('skip today'.padEnd(501, '!'), CONTEXT), null);
});
