import { METRIC_UNITS } from '@tercet/engine/test/support/fixtures.js';

import { listPlanWarningMessages } from '../../src/utils/planWarningMessages.js';

function listMessages(warnings) {
  return listPlanWarningMessages(warnings, METRIC_UNITS).map((message) =>
    message.replace(/\u00A0/g, ' '),
  );
}

function createShortLeg(sport, cause, fields) {
  return { type: 'tooShort', sport, longestMin: 60, requiredMin: 120, cause, ...fields };
}

test('tooShort legs with one cause share a message that gives each longestMin', () => {
  expect(listMessages([createShortLeg('bike', 'time'), createShortLeg('run', 'time')])).toEqual([
    expect.stringMatching(/ride will be 60 min, and the race calls for 2 h.*run will be 60 min/),
  ]);
});

test('tooShort legs with different causes have separate messages', () => {
  const warnings = [createShortLeg('bike', 'calendar'), createShortLeg('run', 'distance')];
  expect(listMessages(warnings)).toHaveLength(2);
});

test.each([
  [
    createShortLeg('swim', 'time', { longestM: 450, requiredM: 750 }),
    /450 m, and the race is 750 m/,
  ],
  [createShortLeg('swim', 'noPool', { longestMin: 0 }), /no swim.*Swap dryland for open water/],
  [createShortLeg('bike', 'maxWeeklyHours'), /weekly maximum/],
  [{ type: 'sessionsDoNotFit', sessionCount: 5, sessionsPerWeek: 9 }, /5 of your 9 sessions/],
  [{ type: 'swimsWithoutPool', drylandCount: 1 }, /1 of your weekly swims/],
  [
    { type: 'startingHoursDiffer', statedMin: 900, plannedMin: 600, cause: 'sessionCount' },
    /starts at 10 h a week, not 15 h.*Add sessions/,
  ],
])('the message of %j matches %s', (warning, expectedPattern) => {
  expect(listMessages([warning])[0]).toMatch(expectedPattern);
});
