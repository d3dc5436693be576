import assert from 'node:assert/strict';
import { test } from 'node:test';

import max from 'lodash/max.js';
import min from 'lodash/min.js';

import {
  addDays,
  addEquipmentOutage,
  addOpenWaterPeriod,
  listEquipmentNeeds,
  moveSession,
} from '../../src/index.js';
import { getTemplate } from '../../src/workouts/catalog.js';
import {
  createTestContext,
  createTestState,
  getLongestStepM,
  getTestSession,
  START_DATE,
} from '../support/fixtures.js';
import { buildTestWorkout } from './support.js';
import { getWeekStartDate, listUpcomingSessions } from './training.js';

const FULL_RACE = { distance: 'full', date: addDays(getWeekStartDate(25), -1) };
const WHOLE_PLAN = { startDate: START_DATE, endDate: FULL_RACE.date };
const context = createTestContext();

function createOpenWaterState(profile, period = WHOLE_PLAN) {
  const state = createTestState({
    profile: { equipment: { pool: false }, currentWeeklyHours: 9, ...profile },
    race: FULL_RACE,
  });
  return addOpenWaterPeriod(state, period, context);
}

function listSwims(state) {
  return listUpcomingSessions(state, 'swim', START_DATE, 24);
}

test('only the dryland sessions of the period become swims', () => {
  const period = { startDate: getWeekStartDate(2), endDate: addDays(getWeekStartDate(3), -1) };
  assert.deepEqual(
    listSwims(createOpenWaterState({}, period)).map((swim) => swim.weekIndex),
    [2, 2],
  );
});

test('open-water swims build to an unbroken 3,800 m for a full-distance race', () => {
  assert.ok(max(listSwims(createOpenWaterState()).map(getLongestStepM)) >= 3800);
});

test('open-water swims start at 20 minutes and grow by at most 15', () => {
  const durationsMin = listSwims(createOpenWaterState()).map((swim) => swim.durationMin);
  durationsMin.forEach((durationMin, index) => {
    assert.ok(durationMin <= Math.max(5, ...durationsMin.slice(0, index)) + 15);
  });
});

for (const weekIndex of [1, 10]) {
  test(`from week ${weekIndex}, an unbroken distance over 1,000 m grows by at most half`, () => {
    const period = { ...WHOLE_PLAN, startDate: getWeekStartDate(weekIndex) };
    const distancesM = listSwims(createOpenWaterState({}, period)).map(getLongestStepM);
    distancesM.forEach((distanceM, index) => {
      assert.ok(
        distanceM <= Math.max(1000, 1.5 * Math.max(...distancesM.slice(0, index))),
        String(distancesM),
      );
    });
  });
}

test('at a CSS of 2:40, a long swim that the progression limit shortens stays unbroken', () => {
  const swims = listSwims(createOpenWaterState({ cssSecPer100m: 160 }));
  const longSwims = swims.filter((swim) => swim.durationMin > 60);
  assert.ok(min(longSwims.map(getLongestStepM)) >= 2000);
});

test('with a pool and open water, each non-stop swim has a continuousSwimM', () => {
  const swims = listSwims(createTestState({ profile: { currentWeeklyHours: 8 }, race: FULL_RACE }));
  const unsizedSwims = swims.filter(
    (swim) => getTemplate(swim.templateId).isContinuous && !swim.prescription.continuousSwimM,
  );
  assert.deepEqual(
    unsizedSwims.map((swim) => swim.id),
    [],
  );
});

test('longestSwimM 0 gives canSwimInOpenWater false', () => {
  const [session] = listUpcomingSessions(
    createOpenWaterState({ longestSwimM: 0 }),
    'dryland',
    START_DATE,
  );
  assert.equal(session.canSwimInOpenWater, false);
});

test('every swim of the period advises on company, a tow float and cold water', () => {
  for (const swim of listSwims(createOpenWaterState())) {
    assert.match(swim.description, /Never swim alone.+tow float.+cold water/);
    assert.ok(listEquipmentNeeds(swim).includes('a tow float'));
  }
});

test('maxMinutesByWeekday limits an open-water swim', () => {
  const maxMinutesByWeekday = Array(7).fill(50);
  const swims = listSwims(createOpenWaterState({ sessionsPerWeek: 5, maxMinutesByWeekday }));
  assert.equal(max(swims.map((swim) => swim.durationMin)), 50);
});

test('an outage of open water suspends the period', () => {
  const outage = { equipment: 'openWater', ...WHOLE_PLAN };
  assert.deepEqual(listSwims(addEquipmentOutage(createOpenWaterState(), outage, context)), []);
});

test('in a pool outage, open-water swims have the durationMin of the planned swims', () => {
  const poolState = createTestState({ profile: { currentWeeklyHours: 9 }, race: FULL_RACE });
  const period = { startDate: getWeekStartDate(5), endDate: getWeekStartDate(7) };
  const outageState = addEquipmentOutage(poolState, { equipment: 'pool', ...period }, context);
  const listDurations = (state) => listSwims(state).map((swim) => swim.durationMin);
  assert.deepEqual(
    listDurations(addOpenWaterPeriod(outageState, period, context)),
    listDurations(poolState),
  );
});

test('a swim moved outside poolWeekdays is dryland, with the weekday as its reason', () => {
  const state = createTestState({ profile: { sessionsPerWeek: 5, poolWeekdays: [1, 2, 3, 4] } });
  const [{ id: sessionId }] = listSwims(state);
  const movedState = moveSession(state, { sessionId, date: addDays(START_DATE, 6) }, context);
  const { sport, reasons } = getTestSession(movedState, sessionId);
  assert.equal(sport, 'dryland');
  assert.match(reasons.find(({ code }) => code === 'outage').text, /no pool on Sundays$/i);
});

for (const templateId of ['swim-race-distance', 'swim-non-stop']) {
  test(`${templateId} of 3,800 m is over 3,400 m unbroken in 90 minutes at a CSS of 2:10`, () => {
    const fields = { swimPaceSec: 130, raceSwimM: 3800, continuousSwimM: 3800 };
    assert.ok(getLongestStepM(buildTestWorkout(templateId, 90, fields)) > 3400);
  });
}
