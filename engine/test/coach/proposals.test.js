import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDays,
  addInjury,
  applyProposal,
  cancelProposal,
  createProposal,
  describeProposal,
  easeSession,
  getWeekdayName,
  proposalSchema,
  shortenSession,
  undoAdjustment,
  undoProposal,
} from '../../src/index.js';
import { createFixedState } from '../adaptation/fixedPlan.js';
import {
  createTestContext,
  createTestState,
  getTestSession,
  getTestWeeks,
  listTestSessions,
  START_DATE,
} from '../support/fixtures.js';

const context = createTestContext();
// Six sessions on six training days, so that each day has one.
const initialState = createTestState({ profile: { sessionsPerWeek: 6 } });
const [todaySession] = listTestSessions(initialState);

function proposeChange(requestText, state = initialState) {
  const pendingState = createProposal(state, { requestText }, context);
  const [proposal] = pendingState.proposals;
  return { pendingState, proposal, input: { proposalId: proposal.id } };
}

function applyChange(requestText, state) {
  const { pendingState, input } = proposeChange(requestText, state);
  return { appliedState: applyProposal(pendingState, input, context), input };
}

function listSessionsOn(state, date) {
  return listTestSessions(state, { fromDate: date, toDate: date });
}

function listChangedSessionIds(proposal) {
  return [...new Set(proposal.actions.map((action) => action.sessionId))];
}

test('createProposal leaves the plan unchanged', () => {
  assert.deepEqual(
    getTestWeeks(proposeChange('make today easier').pendingState),
    getTestWeeks(initialState),
  );
});

test('an easier proposal shows the duration before and at 75%', () => {
  const { actions } = proposeChange('make today easier').proposal;
  assert.deepEqual(
    actions.find(({ field }) => field === 'durationMin'),
    {
      sessionId: todaySession.id,
      field: 'durationMin',
      from: todaySession.durationMin,
      to: Math.round(0.75 * todaySession.durationMin),
    },
  );
});

test('a proposal parses unchanged with its schema', () => {
  const { proposal } = proposeChange(' skip today\0 ');
  assert.deepEqual(proposalSchema.parse(proposal), proposal);
});

test('applyProposal gives the same plan as the command of the button', () => {
  const { appliedState } = applyChange('make today easier');
  const sameIdContext = { ...context, createId: () => appliedState.adjustments[0].id };
  const expectedState = easeSession(initialState, { sessionId: todaySession.id }, sameIdContext);
  assert.deepEqual(getTestWeeks(appliedState), getTestWeeks(expectedState));
});

test('a second applyProposal changes nothing', () => {
  const { appliedState, input } = applyChange('make today easier');
  assert.equal(applyProposal(appliedState, input, context), appliedState);
});

test('a cancelled proposal cannot be applied', () => {
  const { pendingState, input } = proposeChange('skip today');
  const cancelledState = cancelProposal(pendingState, input, context);
  assert.equal(applyProposal(cancelledState, input, context), cancelledState);
});

test('applyProposal refuses a proposal after local midnight', () => {
  const { pendingState, input } = proposeChange('skip today');
  const nextDayContext = createTestContext(addDays(START_DATE, 1), '00:00');
  assert.throws(() => applyProposal(pendingState, input, nextDayContext), {
    code: 'proposalExpired',
  });
});

function confirmStaleProposal() {
  const { pendingState, input } = proposeChange('make today easier');
  const changedState = shortenSession(pendingState, { sessionId: todaySession.id }, context);
  return { changedState, confirmedState: applyProposal(changedState, input, context) };
}

test('a stale proposal applies nothing', () => {
  const { changedState, confirmedState } = confirmStaleProposal();
  assert.deepEqual(getTestWeeks(confirmedState), getTestWeeks(changedState));
});

test('a stale proposal takes the new difference', () => {
  const [proposal] = confirmStaleProposal().confirmedState.proposals;
  const { from } = proposal.actions.find(({ field }) => field === 'durationMin');
  assert.equal(from, Math.round(0.75 * todaySession.durationMin));
});

test('undoProposal restores the plan', () => {
  const { appliedState, input } = applyChange('move today to Wednesday');
  assert.deepEqual(
    getTestWeeks(undoProposal(appliedState, input, context)),
    getTestWeeks(initialState),
  );
});

test('a proposal whose adjustment is undone has the status undone', () => {
  const { appliedState } = applyChange('skip today');
  const state = undoAdjustment(
    appliedState,
    { adjustmentId: appliedState.adjustments[0].id },
    context,
  );
  assert.equal(describeProposal(state, state.proposals[0], context).status, 'undone');
});

test('shortenLong changes only the next long session of the named sport', () => {
  const longRun = listTestSessions(initialState).find(
    ({ isLong, sport }) => isLong && sport === 'run',
  );
  assert.deepEqual(listChangedSessionIds(proposeChange('shorten my long run').proposal), [
    longRun.id,
  ]);
});

test('a move to the rest day is refused', () => {
  assert.throws(() => proposeChange('move today to Friday'), { code: 'moveToRestDay' });
});

test('harder is refused for an injured sport', () => {
  const state = addInjury(initialState, { sport: todaySession.sport, severity: 'mild' }, context);
  assert.throws(() => proposeChange('make today harder', state), { code: 'sportInjured' });
});

test('unsupported text is refused', () => {
  assert.throws(() => proposeChange('what is FTP?'), { code: 'unsupportedRequest' });
});

test('a missing requestText is refused', () => {
  assert.throws(() => createProposal(initialState, {}, context), { code: 'invalidInput' });
});

test('text of 501 characters is refused as unsupported', () => {
  assert.throws(() => proposeChange('skip today'.padEnd(501, '!')), { code: 'unsupportedRequest' });
});

test('a request for the weekend leaves out a long session on a weekday', () => {
  const weekPattern = [
    { dayIndex: 2, sport: 'bike', templateId: 'bike-long', durationMin: 120, isLong: true },
    { dayIndex: 6, sport: 'run', templateId: 'run-long', durationMin: 80, isLong: true },
  ];
  const { proposal } = proposeChange('cut the weekend', createFixedState({ weekPattern }));
  assert.deepEqual(listChangedSessionIds(proposal), ['2027-03-07:run']);
});

test('a move to the next week shows the new date', () => {
  const { actions } = proposeChange('move today to Monday').proposal;
  assert.equal(actions.find(({ field }) => field === 'date').to, addDays(START_DATE, 7));
});

test('a request for a day without a session is refused', () => {
  assert.throws(() => proposeChange('skip Friday'), { code: 'noMatchingSession' });
});

test('a second easier request throws cannotEaseFurther', () => {
  const { appliedState } = applyChange('make today easier');
  assert.throws(() => proposeChange('easier please', appliedState), { code: 'cannotEaseFurther' });
});

// Twelve sessions on six training days, so that each day has two.
const doubledState = createTestState({ profile: { sessionsPerWeek: 12, currentWeeklyHours: 10 } });
const doubledSessions = listSessionsOn(doubledState, START_DATE);

test('"today" means both of the sessions of the day', () => {
  assert.deepEqual(
    listChangedSessionIds(proposeChange('skip today', doubledState).proposal),
    doubledSessions.map((session) => session.id),
  );
});

test('a named sport selects one of the sessions of the day', () => {
  const { id, sport } = doubledSessions[1];
  assert.deepEqual(
    listChangedSessionIds(proposeChange(`skip the ${sport}`, doubledState).proposal),
    [id],
  );
});

test('moving a day of two sessions to a full day moves both', () => {
  const date = addDays(START_DATE, 2);
  const { appliedState } = applyChange(`move today to ${getWeekdayName(date)}`, doubledState);
  assert.deepEqual(
    doubledSessions.map(({ id }) => getTestSession(appliedState, id).date),
    [date, date],
  );
});
