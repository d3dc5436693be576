import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';
import range from 'lodash/range.js';
import uniq from 'lodash/uniq.js';

import { RACE_GOALS } from '../../src/workouts/goals.js';
import { selectTemplate } from '../../src/workouts/selectTemplate.js';
import { assertProperty, buildTestWorkout, LEVELS } from './support.js';

const HARD_PURPOSES = ['tempo', 'threshold', 'speed', 'racePace'];
const LAND_PURPOSES = [
  ...HARD_PURPOSES,
  'recovery',
  'endurance',
  'long',
  'longRacePace',
  'test',
  'opener',
];
const PURPOSES = {
  swim: [
    'technique',
    'endurance',
    'threshold',
    'speed',
    'raceDistance',
    'openWater',
    'test',
    'opener',
  ],
  bike: LAND_PURPOSES,
  run: LAND_PURPOSES,
  brick: ['long', 'longRacePace'],
  strength: ['strength'],
};

function assertForRequests(predicate) {
  for (const [sport, purposes] of Object.entries(PURPOSES)) {
    for (const purpose of purposes) {
      const requestArbitrary = fc.record({
        sport: fc.constant(sport),
        purpose: fc.constant(purpose),
        level: fc.constantFrom(...LEVELS),
        goal: fc.constantFrom(...RACE_GOALS, 'fitness'),
        isBeginner: fc.boolean(),
        durationMin: fc.constantFrom(15, 20, 25, 30, 45, 60, 90, 330),
        rotationIndex: fc.nat(100),
      });
      assertProperty(requestArbitrary, (request) => predicate(selectTemplate(request), request));
    }
  }
}

function listRotationIds(fields) {
  const request = { level: 2, goal: 'olympic', isBeginner: false, durationMin: 60, ...fields };
  return uniq(range(12).map((rotationIndex) => selectTemplate({ ...request, rotationIndex }).id));
}

test('the template has the requested sport', () => {
  assertForRequests((template, { sport }) => assert.equal(template.sport, sport));
});

test('the template has the requested purpose when there is a race', () => {
  assertForRequests((template, { goal, purpose }) => {
    fc.pre(goal !== 'fitness');
    assert.equal(template.purpose, purpose);
  });
});

test('the template is never that of another race', () => {
  assertForRequests((template, { goal }) => {
    fc.pre(goal !== 'fitness');
    assert.equal(template.goal ?? goal, goal);
  });
});

test('only a beginner gets a beginner template', () => {
  assertForRequests((template, { isBeginner }) =>
    assert.ok(isBeginner || template.audience !== 'beginner'),
  );
});

test('a beginner never gets a template for experienced athletes', () => {
  assertForRequests((template, { isBeginner }) =>
    assert.ok(!isBeginner || template.audience !== 'experienced'),
  );
});

test('a hard purpose has hard minutes from 15 minutes up', () => {
  assertForRequests(({ id }, { purpose, durationMin, level }) => {
    assert.ok(
      !HARD_PURPOSES.includes(purpose) || buildTestWorkout(id, durationMin, { level }).hardMin > 0,
    );
  });
});

test('rotationIndex cycles through the templates that suit the request', () => {
  assert.deepEqual(listRotationIds({ sport: 'bike', purpose: 'tempo' }), [
    'bike-big-gear',
    'bike-tempo-blocks',
    'bike-tempo-continuous',
  ]);
});

test('longer threshold repeats join the rotation in build', () => {
  const [baseIds, buildIds] = [2, 5].map((level) =>
    listRotationIds({ sport: 'run', purpose: 'threshold', level }),
  );
  assert.deepEqual(buildIds, [...baseIds, 'run-threshold-long', 'run-progression']);
});

test('a beginner starts with run-walk', () => {
  const ids = listRotationIds({
    sport: 'run',
    purpose: 'endurance',
    isBeginner: true,
    level: 1,
    durationMin: 25,
  });
  assert.deepEqual(ids, ['run-walk-2-1', 'run-walk-4-1']);
});

test('excludedTemplateIds are avoided', () => {
  const ids = listRotationIds({ sport: 'run', purpose: 'long', excludedTemplateIds: ['run-long'] });
  assert.deepEqual(ids, ['run-long-hills']);
});

test('an excluded template is returned when it is the only one', () => {
  assert.deepEqual(
    listRotationIds({ sport: 'run', purpose: 'test', excludedTemplateIds: ['run-test'] }),
    ['run-test'],
  );
});

test('race pace without a race is tempo', () => {
  assert.deepEqual(
    listRotationIds({ sport: 'run', purpose: 'racePace', goal: 'fitness' }),
    listRotationIds({ sport: 'run', purpose: 'tempo' }),
  );
});
