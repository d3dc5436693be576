import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addEquipmentOutage, moveSession } from '../../src/index.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  listTestSessions,
} from '../support/fixtures.js';

const context = createTestContext();

test('a swim moved into a pool outage avoids the templateId of the dryland beside it', () => {
  const { plan, ...fields } = createTestState({ profile: { sessionsPerWeek: 6, limiter: 'swim' } });
  // Swims of one purpose share their substitutes.
  const weeks = plan.weeks.map((week) => ({
    ...week,
    sessions: week.sessions.map((session) =>
      session.sport === 'swim' ? { ...session, templateId: 'swim-easy' } : session,
    ),
  }));
  const state = { ...fields, plan: { ...plan, weeks } };
  const [first, second] = listTestSessions(state).filter(({ sport }) => sport === 'swim');
  const outage = { equipment: 'pool', startDate: second.date, endDate: second.date };
  const outageState = addEquipmentOutage(state, outage, context);
  const movedState = moveSession(outageState, { sessionId: first.id, date: second.date }, context);

  assert.deepEqual(
    [first, second].map(({ id }) => getTestSession(movedState, id).templateId),
    ['dryland-endurance-long', 'dryland-endurance-steady'],
  );
});
