// A rest day that is set on the last day of its week.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { updateProfile } from '../../../src/index.js';
import { getTestWeeks } from '../../support/fixtures.js';
import {
  createStartedState,
  MONDAY,
  NO_POOL,
  sumDurationMin,
  SUNDAY,
  WEDNESDAY,
} from './editFixtures.js';

const STATE = createStartedState();
const EDITED_STATE = updateProfile(STATE, { restDay: 0 }, SUNDAY);

test('the long run of a Sunday that becomes the rest day is shown as removed', () => {
  const { removedSessions } = getTestWeeks(EDITED_STATE, {}, SUNDAY.today)[5];
  assert.deepEqual(
    removedSessions.map(({ id, reasons }) => [id, reasons[0].code]),
    [[`${SUNDAY.today}:run`, 'planEdit']],
  );
});

test('a removed session does not lower the minutes of later weeks', () => {
  const expectedWeeks = updateProfile(STATE, { restDay: 0 }, MONDAY).plan.weeks;
  for (const week of EDITED_STATE.plan.weeks.slice(6)) {
    const differenceMin = sumDurationMin(week) - sumDurationMin(expectedWeeks[week.index - 1]);
    assert.ok(differenceMin >= -10, `week ${week.index} differs by ${differenceMin} min`);
  }
});

test('a removed session stays listed after another edit', () => {
  assert.equal(
    updateProfile(EDITED_STATE, NO_POOL, SUNDAY).plan.weeks[5].removedSessions.length,
    1,
  );
});

test('a session that moves to another day is not listed as removed', () => {
  const state = updateProfile(STATE, { restDay: 0 }, WEDNESDAY);
  assert.equal(state.plan.weeks[5].removedSessions, undefined);
});
