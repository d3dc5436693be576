// The states, dates and input that tests of plan commands share.
import omit from 'lodash/omit.js';

import { logSession, planSchema } from '../../../src/index.js';
import { createSessionLog } from '../../../src/logs/logRecords.js';
import { saveRecords } from '../../../src/records.js';
import {
  createTestContext,
  createTestState,
  getBaselineWeeks,
  listTestSessions,
} from '../../support/fixtures.js';
import { createPlanContext, listSessions } from '../planQueries.js';

export const MONDAY = createPlanContext(6, 0);
export const WEDNESDAY = createPlanContext(6, 2);
export const SUNDAY = createPlanContext(6, 6);
export const NO_POOL = { equipment: { pool: false } };

/** Returns a state whose first session is logged. */
export function createStartedState(options) {
  const state = createTestState(options);
  const [{ id: sessionId, durationMin }] = state.plan.weeks[0].sessions;
  return logSession(state, { sessionId, actualDurationMin: durationMin }, createPlanContext(1));
}

/** Returns state with each baseline session before today logged at durationShare of its minutes. */
export function logBaseline(state, today, durationShare = 1) {
  const logs = listSessions(getBaselineWeeks(state))
    .filter(({ date }) => date < today)
    .map((session) => {
      const actualDurationMin = Math.round(durationShare * session.durationMin);
      return createSessionLog(session, { actualDurationMin }, state.profile);
    });
  return saveRecords(state, 'logs', logs, createTestContext(today));
}

/** Returns state as the app reads it after a restart, with its plan as the server returns it. */
export function reloadState(state) {
  const storedState = JSON.parse(JSON.stringify(state));
  return { ...storedState, plan: planSchema.parse(storedState.plan) };
}

/** Returns state.plan without the fields that record its edits. */
export function getPlanContent({ plan }) {
  return omit(plan, 'version', 'checkpoint');
}

export function listDaySessions(state, date, today = date) {
  return listTestSessions(state, { fromDate: date, toDate: date }, today);
}

export function sumDurationMin({ sessions }) {
  return sessions.reduce((totalMin, session) => totalMin + session.durationMin, 0);
}
