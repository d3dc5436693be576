// The state, dates and input that tests of profile edits share.
import { logSession } from '../../../src/index.js';
import { createTestState } from '../../support/fixtures.js';
import { createPlanContext } from '../planQueries.js';

export const MONDAY = createPlanContext(6, 0);
export const WEDNESDAY = createPlanContext(6, 2);
export const NO_POOL = { equipment: { pool: false } };

/** Returns a state in which training has begun: its first session is logged. */
export function createStartedState() {
  const state = createTestState();
  const [{ id: sessionId, durationMin }] = state.plan.weeks[0].sessions;
  return logSession(state, { sessionId, actualDurationMin: durationMin }, createPlanContext(1));
}
