import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findPlacementConflict } from '../../src/schedule/placementConflict.js';
import { ALL_EQUIPMENT } from '../support/fixtures.js';

const day = { conflictCode: null, maxMinutes: 60, equipment: ALL_EQUIPMENT };
const dayWithoutPool = { ...day, equipment: { ...ALL_EQUIPMENT, pool: false } };

function createSession(sport, overrides) {
  return { sport, isLong: false, durationMin: 30, ...overrides };
}

const [swim, ride, run] = ['swim', 'bike', 'run'].map((sport) => createSession(sport));
const legCircuit = createSession('strength', { plannedSport: 'bike' });

for (const [description, session, daySessions, availability, expectedCode] of [
  ['a run beside a swim within maxMinutes', run, [swim], day, null],
  ['the rest day', run, [], { ...day, conflictCode: 'restDay' }, 'restDay'],
  ['a third session', run, [swim, ride], day, 'dayFull'],
  ['a ride beside a brick', ride, [createSession('brick')], day, 'sameSport'],
  ['a swim beside dryland', swim, [createSession('dryland')], day, 'sameSport'],
  ['an equal plannedSport', { ...ride, plannedSport: 'bike' }, [legCircuit], day, 'sameSport'],
  ['a run beside the long ride', run, [{ ...ride, isLong: true }], day, 'besideLongSession'],
  ['a pool swim without the pool', swim, [], dayWithoutPool, 'poolClosed'],
  ['an open-water swim without the pool', { ...swim, isOpenWater: true }, [], dayWithoutPool, null],
  ['65 minutes with maxMinutes 60', { ...run, durationMin: 35 }, [swim], day, 'overDayMinutes'],
]) {
  test(`findPlacementConflict returns ${expectedCode} for ${description}`, () => {
    assert.equal(findPlacementConflict(session, daySessions, availability), expectedCode);
  });
}

test('isAthleteMove allows a second run that exceeds maxMinutes', () => {
  const session = { ...run, durationMin: 90 };

  assert.equal(findPlacementConflict(session, [run], day, { isAthleteMove: true }), null);
});
