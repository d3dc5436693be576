import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  extendPlan,
  getWeekday,
  getWeekPosition,
  moveSession,
  updateRace,
} from '../../../src/index.js';
import { listRecords } from '../../../src/records.js';
import { createTestState, getTestWeeks } from '../../support/fixtures.js';
import {
  createPlanContext,
  createRace,
  formatPhases,
  getPlanDate,
  getPurpose,
} from '../planQueries.js';

test('moving the race three weeks turns week 14 of 24 into week 14 of 27', () => {
  const context = createPlanContext(14, 2);
  const state = updateRace(
    createTestState({ race: createRace('half', 24) }),
    createRace('half', 27),
    context,
  );
  assert.deepEqual(getWeekPosition(state, context.today), { index: 14, weekCount: 27 });
});

test('a race edit keeps the current week', () => {
  const state = createTestState();
  const { plan } = updateRace(state, createRace('half', 30), createPlanContext(10, 2));
  assert.equal(plan.weeks[9], state.plan.weeks[9]);
});

test('a moved race lays its phases over the whole preparation', () => {
  // 20 weeks have round(0.4 × 17) = 7 build weeks: 11 to 17.
  const { plan } = updateRace(createTestState(), createRace('olympic', 20), createPlanContext(10));
  assert.equal(
    formatPhases(plan.weeks.slice(10)),
    '1 build, 1 recovery, 3 build, 1 recovery, 1 build, 2 peak, 1 taper',
  );
});

test('after a race edit, volume continues from the last loading week', () => {
  const weeks = getTestWeeks(
    updateRace(createTestState(), createRace('olympic', 20), createPlanContext(5)),
  );
  assert.ok(weeks[5].fullWeekDurationMin > weeks[4].fullWeekDurationMin);
});

test('the lead-in after a race edit repeats the sessions of the previous week', () => {
  const state = updateRace(createTestState(), { date: getPlanDate(20, 5) }, createPlanContext(5));
  const [previousWeek, week] = getTestWeeks(state).slice(4);
  const describeSession = ({ date, sport, durationMin }) => [getWeekday(date), sport, durationMin];
  assert.deepEqual(
    week.sessions.filter(({ isLeadIn }) => isLeadIn).map(describeSession),
    previousWeek.sessions.filter(({ date }) => getWeekday(date) !== 0).map(describeSession),
  );
});

test('the current week becomes race week when no full week would remain', () => {
  const date = getPlanDate(7, 2);
  const week = updateRace(createTestState(), { date }, createPlanContext(6, 1)).plan.weeks.at(-1);
  assert.deepEqual(
    [week.index, week.phase, week.startDate, week.endDate],
    [6, 'taper', getPlanDate(6), date],
  );
});

test('postponing the race in race week takes the race out of that week', () => {
  const { plan } = updateRace(
    createTestState(),
    createRace('olympic', 20),
    createPlanContext(16, 2),
  );
  assert.deepEqual(
    plan.weeks.filter(({ race }) => race).map(({ index }) => index),
    [20],
  );
});

test('a race week that is still in its lead-in loses its taper when the race is postponed', () => {
  const state = createTestState();
  const editedState = updateRace(state, { date: getPlanDate(7, 5) }, createPlanContext(6, 1));
  const { plan } = updateRace(editedState, createRace('olympic', 16), createPlanContext(6, 2));
  assert.equal(formatPhases(plan.weeks), formatPhases(state.plan.weeks));
});

test('a race set on race day keeps the race of that day', () => {
  const { plan } = updateRace(
    createTestState(),
    createRace('sprint', 24),
    createPlanContext(16, 6),
  );
  assert.deepEqual(
    plan.weeks.filter(({ race }) => race).map(({ index }) => index),
    [16, 24],
  );
});

test('a race set just after a full starts its preparation when the recovery ends', () => {
  const state = createTestState({ race: createRace('full', 16) });
  const { plan } = updateRace(state, createRace('sprint', 25), createPlanContext(17));
  assert.equal(formatPhases(plan.weeks.slice(16)), '3 recovery, 2 base, 1 build, 2 peak, 1 taper');
});

test('a race set from a fitness plan starts a new preparation', () => {
  const state = createTestState({ race: { distance: 'fitness' } });
  const { plan } = updateRace(state, createRace('olympic', 36), createPlanContext(20));
  assert.equal(formatPhases(plan.weeks.slice(20)), formatPhases(createTestState().plan.weeks));
});

test('a change to fitness finishes the current block before it recovers', () => {
  const { plan } = updateRace(createTestState(), { distance: 'fitness' }, createPlanContext(6));
  assert.equal(formatPhases(plan.weeks.slice(4, 12)), '3 base, 1 recovery, 3 build, 1 recovery');
});

test('a change to fitness clears the race date', () => {
  assert.equal(
    updateRace(createTestState(), { distance: 'fitness' }, createPlanContext(6)).race.date,
    null,
  );
});

test('a race edit raises the version by one, even when it also extends the plan', () => {
  assert.equal(
    updateRace(createTestState(), createRace('sprint', 40), createPlanContext(30)).plan.version,
    2,
  );
});

test('an unchanged race returns the same state', () => {
  const state = createTestState();
  assert.equal(updateRace(state, { distance: 'olympic' }, createPlanContext(3)), state);
});

test('the distance may change when the race is less than a week away', () => {
  const { plan } = updateRace(createTestState(), { distance: 'sprint' }, createPlanContext(16, 3));
  assert.equal(plan.weeks.at(-1).race.distance, 'sprint');
});

test('a change of distance in race week keeps the sessions before today', () => {
  const state = createTestState();
  const context = createPlanContext(16, 3);
  const listPastSessions = ({ plan }) =>
    plan.weeks[15].sessions.filter(({ date }) => date < context.today);
  assert.deepEqual(
    listPastSessions(updateRace(state, { distance: 'sprint' }, context)),
    listPastSessions(state),
  );
});

test('a race edit deletes a move to what is now race day', () => {
  const state = createTestState();
  const context = createPlanContext(6);
  const date = getPlanDate(7, 2);
  const { id: sessionId } = state.plan.weeks[5].sessions.find(
    (session) => session.date === getPlanDate(6, 2),
  );
  const editedState = updateRace(
    moveSession(state, { sessionId, date }, context),
    { date },
    context,
  );
  assert.deepEqual(
    listRecords(editedState, 'adjustments').filter((move) => move.date === date),
    [],
  );
});

test('updateRace refuses a date of today', () => {
  const input = { date: getPlanDate(3) };
  assert.throws(() => updateRace(createTestState(), input, createPlanContext(3)), {
    code: 'raceDateOutOfRange',
  });
});

test('updateRace refuses a new distance for a race that has passed', () => {
  const input = { distance: 'half' };
  assert.throws(() => updateRace(createTestState(), input, createPlanContext(18)), {
    code: 'raceDateOutOfRange',
  });
});

test('updateRace refuses a custom race without its legs', () => {
  assert.throws(() => updateRace(createTestState(), { distance: 'custom' }, createPlanContext(3)), {
    code: 'invalidInput',
    details: { field: 'customSwimM' },
  });
});

function getRaceWeekDates({ plan }) {
  const { index, startDate, endDate } = plan.weeks.at(-1);
  return [index, startDate, endDate];
}

for (const dayOffset of [1, 4]) {
  test(`on day ${dayOffset + 1} of a Friday race's calendar week, it can move to Saturday`, () => {
    const state = createTestState({ race: { date: getPlanDate(16, 4) } });
    const [index, startDate] = getRaceWeekDates(state);
    const date = getPlanDate(16, 5);
    const editedState = updateRace(state, { date }, createPlanContext(16, dayOffset));
    assert.deepEqual(getRaceWeekDates(editedState), [index, startDate, date]);
  });
}

test('a race tomorrow ends the current week tomorrow', () => {
  const date = getPlanDate(6, 2);
  const state = updateRace(createTestState(), { date }, createPlanContext(6, 1));
  assert.deepEqual(getRaceWeekDates(state), [6, getPlanDate(6), date]);
});

test('a race that is set three days ahead in a loading week has openers on the days left', () => {
  const context = createPlanContext(7, 3);
  const { sessions } = updateRace(createTestState(), { date: getPlanDate(7, 6) }, context).plan
    .weeks[6];
  const remainingSessions = sessions.filter(({ date }) => date >= context.today);
  assert.ok(remainingSessions.filter((session) => getPurpose(session) === 'opener').length >= 2);
});

test('moving the race from a Sunday to a Saturday leaves no date between two weeks', () => {
  const state = updateRace(createTestState(), { date: getPlanDate(16, 5) }, createPlanContext(4));
  const [week, nextWeek] = getTestWeeks(state).slice(3);
  assert.deepEqual([week.endDate, nextWeek.startDate], ['2027-03-28', '2027-03-29']);
});

test('a postponement with an editDate before the race removes that race after its date', () => {
  const context = { ...createPlanContext(17, 1), editDate: getPlanDate(16, 4) };
  const { plan } = updateRace(
    extendPlan(createTestState(), context),
    createRace('olympic', 18),
    context,
  );
  assert.deepEqual(
    plan.weeks.filter(({ race }) => race).map(({ index }) => index),
    [18],
  );
});
