import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWeekday, TRIATHLON_SPORTS } from '../../src/index.js';
import { createTestState, getTestWeeks, listTestSessions } from '../support/fixtures.js';
import { getPurpose, listRidesAndRuns, listSportSessions, NO_BIKE } from './planQueries.js';

function listWeekSessions(profile) {
  return getTestWeeks(createTestState({ profile }))[1].sessions;
}

function getLongWeekday(sessions, sport) {
  return getWeekday(sessions.find((session) => session.isLong && session.sport === sport).date);
}

const MIX_CASES = [
  [4, 'swim', '1/2/1/0'],
  [4, 'run', '1/1/2/0'],
  [5, 'swim', '1/2/2/0'],
  [6, 'swim', '2/2/2/0'],
  [7, 'bike', '1/3/2/1'],
  [8, 'run', '2/2/3/1'],
  [9, 'swim', '3/3/2/1'],
  [10, 'bike', '2/4/3/1'],
  [11, 'run', '3/3/4/1'],
  [12, 'swim', '4/3/3/2'],
];

for (const [sessionsPerWeek, limiter, expectedMix] of MIX_CASES) {
  test(`${sessionsPerWeek} sessions with a ${limiter} limiter are ${expectedMix}`, () => {
    const sessions = listWeekSessions({ sessionsPerWeek, limiter });
    const counts = ['swim', 'bike', 'run', 'strength'].map(
      (sport) => listSportSessions(sessions, [sport]).length,
    );
    assert.equal(counts.join('/'), expectedMix);
  });
}

for (const [longDay, expectedWeekday] of [
  [6, 0],
  [0, 6],
]) {
  test(`with longDay ${longDay}, the long run takes the other weekend day`, () => {
    assert.equal(getLongWeekday(listWeekSessions({ longDay }), 'run'), expectedWeekday);
  });
}

test('with nothing to ride, the long day holds the long run', () => {
  assert.equal(getLongWeekday(listWeekSessions({ equipment: NO_BIKE }), 'run'), 6);
});

test('a session id names the date and the sport before substitution', () => {
  const [session] = listSportSessions(listWeekSessions({ equipment: { pool: false } }), [
    'dryland',
  ]);
  assert.equal(session.id, `${session.date}:swim`);
});

test('two runs a week are never on consecutive days, for any rest and long day', () => {
  for (let restDay = 0; restDay < 7; restDay += 1) {
    for (let dayOffset = 1; dayOffset < 7; dayOffset += 1) {
      const profile = { sessionsPerWeek: 5, restDay, longDay: (restDay + dayOffset) % 7 };
      const [first, second] = listSportSessions(listWeekSessions(profile), ['run']);
      const dayCount = Math.abs(getWeekday(first.date) - getWeekday(second.date));
      assert.ok(dayCount > 1 && dayCount < 6, JSON.stringify(profile));
    }
  }
});

test('race week has short race-pace efforts in each sport', () => {
  const { sessions } = getTestWeeks(createTestState()).at(-1);
  const openers = sessions.filter(
    (session) => getPurpose(session) === 'opener' && session.hardMin > 0,
  );
  assert.deepEqual(new Set(openers.map(({ sport }) => sport)), new Set(['swim', 'bike', 'run']));
});

for (const limiter of TRIATHLON_SPORTS) {
  test(`with 12 sessions and a ${limiter} limiter, an easy swim shares the long day`, () => {
    const { sport, hardMin } = listWeekSessions({ sessionsPerWeek: 12, limiter }).find(
      ({ date, isLong }) => getWeekday(date) === 6 && !isLong,
    );
    assert.deepEqual({ sport, hardMin }, { sport: 'swim', hardMin: 0 });
  });
}

test('a ride that is trimmed into a harder template does not adjoin a hard long run', () => {
  const state = createTestState({
    today: '2027-01-26',
    profile: {
      restDay: 0,
      longDay: 3,
      limiter: 'bike',
      currentWeeklyHours: 2.5,
      cssSecPer100m: 76,
      equipment: { gym: false },
    },
    race: {
      distance: 'custom',
      date: '2028-01-25',
      customSwimM: 3700,
      customBikeKm: 193,
      customRunKm: 10,
    },
  });
  const sessions = listTestSessions(state, { fromDate: '2027-11-12', toDate: '2027-11-13' });
  assert.equal(listRidesAndRuns(sessions).filter(({ hardMin }) => hardMin >= 10).length, 1);
});
