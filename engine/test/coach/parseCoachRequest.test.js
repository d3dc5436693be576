import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatRequest, parseCoachRequest } from '../../src/index.js';

// A Monday.
const CONTEXT = { today: '2027-03-01' };
const YESTERDAY = '2027-02-28';
const [MONDAY, TUESDAY, WEDNESDAY, THURSDAY, FRIDAY, SATURDAY, SUNDAY, NEXT_MONDAY] = Array.from(
  { length: 8 },
  (_, index) => `2027-03-0${index + 1}`,
);
const LONG_RIDE = { type: 'shortenLong', sport: 'bike', isLong: true };

const PHRASINGS_BY_TYPE = {
  easier: [
    'make today easier',
    'MAKE TODAY EASIER!!',
    'this is way too much',
    'Could you please dial it back a bit?',
    'my legs feel heavier today',
    'don’t skip, just make it lighter',
    'is it possible to take it easy today?',
    'drop today’s intensity',
  ],
  harder: ['make today harder', 'push me today', 'feeling great, crank it up', 'harder please'],
  skip: [
    'skip today',
    'skpi today',
    'work is harder than usual, can I skip',
    'my legs are dead, I can’t train',
    'I need a day off',
    'no time today',
    'make today a rest day',
    'no swim today, cancel it',
  ],
  shorten: ['make today shorter', 'today’s run is too long'],
  shortenLong: [
    'shorter long session',
    'the long run is too much',
    'I don’t have time for the full long ride',
    'trim this week’s long run',
  ],
};

const DESTINATIONS_BY_PHRASING = {
  'move it to thurs': THURSDAY,
  'push today’s run to tmrw': TUESDAY,
  'can I do this on Wed instead?': WEDNESDAY,
  'cant swim today move it to Sat': SATURDAY,
  'I’d rather ride tomorrow instead of today': TUESDAY,
  'postpone until the day after tomorrow': WEDNESDAY,
  'push it back two days': WEDNESDAY,
  'move the ride to 6 March': SATURDAY,
  'mvoe my run to firday': FRIDAY,
  'move today to Monday': NEXT_MONDAY,
  'move tomorrow’s ride to today': MONDAY,
  'skip the run, I’ll do it tomorrow': TUESDAY,
};

const MINUTES_BY_DURATION_TEXT = {
  '45 minutes': 45,
  '45m': 45,
  45: 45,
  'forty-five mins': 45,
  'half an hour': 30,
  'an hour and a half': 90,
  '1,5 hours': 90,
  '1h05': 65,
  '1:15': 75,
  'two hours': 120,
};

const NULL_PHRASINGS = [
  '',
  'hello',
  'don’t make today easier',
  'I do not want to skip today',
  'no need to move it to Friday',
  'skipping is not an option',
  'today is not too hard',
  'I’m tired but don’t change anything',
  'skip today. Actually, never mind',
  'why is today so hard?',
  'should I skip today?',
  'what happens if I skip today',
  'is tomorrow easier?',
  'that felt easier than last time',
  'I had to cut my run short',
  'much harder today',
  'I’ll turn up tomorrow',
  'tempted to skip today',
  'I need to cut down on sugar',
  'would moving the run to Friday be bad',
  'don’t go and make it harder',
  'I ran today, only 20 minutes',
  'I have a 2 hour meeting tomorrow',
  'add 30 minutes to my ride',
  'move my race to Sunday',
  'change my rest day to Monday',
  'cancel my subscription',
  'make this week easier',
  'swap my run for a swim',
  'my buddy is skipping today',
  'skip everything but the run',
  'skip the second session',
  'skip the yoga',
  'skip 5/3',
  'skip 20 June',
  'shorten next week’s long ride',
  'make yesterday easier',
  'skip Tuesday’s ride, no wait, Thursday’s',
];

const REQUESTS_BY_PHRASING = {
  'skip next Monday': { type: 'skip', date: NEXT_MONDAY },
  'skip the run on Thursday next week': { type: 'skip', date: '2027-03-11', sport: 'run' },
  'skip yesterday’s run': { type: 'skip', date: YESTERDAY, sport: 'run' },
  'skip my next swim': { type: 'skip', sport: 'swim', isNext: true },
  'skip today’s run not the swim': { type: 'skip', date: MONDAY, sport: 'run' },
  'I’m away tomorrow, skip the run': { type: 'skip', date: TUESDAY, sport: 'run' },
  'wrecked today from Sunday’s ride': { type: 'easier', date: MONDAY },
  'make tomorrow tougher': { type: 'harder', date: TUESDAY },
  'I only have an hour on Saturday': { type: 'limitDay', date: SATURDAY, maxMinutes: 60 },
  'only 40 minutes, make it shorter': { type: 'limitDay', date: MONDAY, maxMinutes: 40 },
  'cut my long ride to 60 minutes': { ...LONG_RIDE, maxMinutes: 60 },
  'cut my long ride from 3 hours to 2 hours': { ...LONG_RIDE, maxMinutes: 120 },
  'cut an hour from my long ride': { ...LONG_RIDE, reductionMin: 60 },
  'halve my long ride': { ...LONG_RIDE, reductionPercent: 50 },
  'make this weekend shorter': { type: 'shortenLong', isWeekend: true },
  'switch Saturday and Sunday': { type: 'switchDays', date: SATURDAY, toDate: SUNDAY },
  'move my next run a day earlier': { type: 'shift', sport: 'run', isNext: true, dayShift: -1 },
  'can’t train tomorrow, move it to Friday': { type: 'move', date: TUESDAY, toDate: FRIDAY },
  'move Sunday to today': { type: 'move', date: YESTERDAY, toDate: MONDAY },
  'I missed yesterday’s swim, move it to today': {
    type: 'move',
    date: YESTERDAY,
    sport: 'swim',
    toDate: MONDAY,
  },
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

for (const [durationText, maxMinutes] of Object.entries(MINUTES_BY_DURATION_TEXT)) {
  test(`"${durationText}" parses as maxMinutes ${maxMinutes}`, () => {
    assert.equal(parseCoachRequest(`I only have ${durationText}`, CONTEXT)?.maxMinutes, maxMinutes);
  });
}

for (const requestText of NULL_PHRASINGS) {
  test(`"${requestText}" parses as null`, () => {
    assert.equal(parseCoachRequest(requestText, CONTEXT), null);
  });
}

for (const [requestText, expectedRequest] of Object.entries(REQUESTS_BY_PHRASING)) {
  test(`"${requestText}" parses as ${JSON.stringify(expectedRequest)}`, () => {
    assert.deepEqual(parseCoachRequest(requestText, CONTEXT), expectedRequest);
  });

  test(`formatRequest of "${requestText}" parses as the same request`, () => {
    const formattedText = formatRequest(expectedRequest, CONTEXT);
    assert.deepEqual(parseCoachRequest(formattedText, CONTEXT), expectedRequest);
  });
}

test('on a Sunday, "switch Saturday and Sunday" has the next weekend’s dates', () => {
  assert.deepEqual(parseCoachRequest('switch Saturday and Sunday', { today: YESTERDAY }), {
    type: 'switchDays',
    date: SATURDAY,
    toDate: SUNDAY,
  });
});

test('text of 500 characters is parsed', () => {
  assert.equal(parseCoachRequest('skip today'.padEnd(500, '!'), CONTEXT).type, 'skip');
});

test('text of 501 characters parses as null', () => {
  assert.equal(parseCoachRequest('skip today'.padEnd(501, '!'), CONTEXT), null);
});
