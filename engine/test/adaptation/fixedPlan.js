// A plan that repeats one known week, so that expected values do not depend on the planner.
import omit from 'lodash/omit.js';

import { addDays, addInjury, getNotices, logSession } from '../../src/index.js';
import { getTemplate } from '../../src/workouts/catalog.js';
import { substituteEquipment } from '../../src/workouts/substitution.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  listTestSessions,
  START_DATE,
} from '../support/fixtures.js';

// Week 1 runs from Monday 1 March to Sunday 7 March. Friday is the rest day.
const WEEK_PATTERN = [
  { dayIndex: 0, sport: 'swim', templateId: 'swim-threshold-100s', durationMin: 45 },
  { dayIndex: 1, sport: 'run', templateId: 'run-cruise-intervals', durationMin: 60 },
  { dayIndex: 2, sport: 'bike', templateId: 'bike-easy', durationMin: 60 },
  { dayIndex: 2, sport: 'strength', templateId: 'gym-stride', durationMin: 40 },
  { dayIndex: 3, sport: 'swim', templateId: 'swim-easy', durationMin: 40 },
  { dayIndex: 3, sport: 'bike', templateId: 'bike-threshold-repeats', durationMin: 60 },
  // 125 minutes of riding and 25 of running.
  { dayIndex: 5, sport: 'bike', templateId: 'brick-olympic', durationMin: 150, isLong: true },
  { dayIndex: 6, sport: 'run', templateId: 'run-long', durationMin: 100, isLong: true },
];

function createBaselineSession(week, { dayIndex, sport, ...fields }, profile) {
  const date = addDays(week.startDate, dayIndex);
  const swimFields = sport === 'swim' ? { swimPaceSec: 110 } : {};
  const session = substituteEquipment(
    { id: `${date}:${sport}`, date, level: 1, isLong: false, ...swimFields, ...fields },
    profile.equipment,
  );
  return { ...session, sport: getTemplate(session.templateId).sport };
}

/** Sixteen weeks, with recovery in weeks 4, 8 and 12, and a race on Sunday 20 June. */
export function createFixedState({ weekPattern = WEEK_PATTERN, ...profile } = {}) {
  const state = createTestState({ profile });
  const weeks = state.plan.weeks.map((week) => ({
    ...week,
    sessions: weekPattern
      .map((entry) => createBaselineSession(week, entry, state.profile))
      .filter(({ date }) => date !== state.race.date),
  }));
  return { ...state, plan: { ...state.plan, weeks } };
}

export const FIXED_STATE = createFixedState();

/** Logs a session on its own date, at its planned duration unless fields give another. */
export function logOnDate(state, sessionId, fields = {}) {
  const { date, durationMin } = getTestSession(state, sessionId);
  const input = { sessionId, actualDurationMin: durationMin, ...fields };
  return logSession(state, input, createTestContext(date, '18:00'));
}

/** Logs each session up to toDate with `getFields(session)`, or leaves it unlogged on null. */
export function logUntil(initialState, toDate, getFields = () => ({})) {
  return listTestSessions(initialState, { toDate }).reduce((state, session) => {
    const fields = getFields(session);
    return fields ? logOnDate(state, session.id, fields) : state;
  }, initialState);
}

/** Adds an injury for each entry of severities, such as `{ run: 'mild' }`. */
export function addInjuries(state, severities, date = START_DATE) {
  return Object.entries(severities).reduce(
    (nextState, [sport, severity]) =>
      addInjury(nextState, { sport, severity }, createTestContext(date)),
    state,
  );
}

/** Stores activities without matching them. Each needs sport, localDate and durationSec. */
export function storeActivities(state, activities) {
  const records = activities.map(({ source = 'health', ...fields }, index) => {
    const start = `${fields.localDate}T10:00:00.000Z`;
    const sourceId = `workout-${index}`;
    return { id: `${source}:${sourceId}`, source, sourceId, start, updatedAt: start, ...fields };
  });
  return { ...state, activities: records };
}

export function listReasonTexts(session) {
  return session.reasons.map((reason) => reason.text);
}

/** Returns steps with each repeat written out. */
export function flattenSteps(steps) {
  return steps.flatMap((step) =>
    step.steps ? Array(step.repeatCount).fill(flattenSteps(step.steps)).flat() : step,
  );
}

/** Returns a session's sport, minutes and intensity, such as "run 60 hard", or "removed". */
export function summarizeSession(state, sessionId, today = undefined) {
  const session = getTestSession(state, sessionId, today);
  if (!session) return 'removed';
  return `${session.sport} ${session.durationMin} ${session.hardMin > 0 ? 'hard' : 'easy'}`;
}

/** Returns the notices of one type on date, without `id` and `type`. */
export function listNotices(state, type, date) {
  return getNotices(state, createTestContext(date))
    .filter((notice) => notice.type === type)
    .map((notice) => omit(notice, 'id', 'type'));
}
