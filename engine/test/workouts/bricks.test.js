import assert from 'node:assert/strict';
import { test } from 'node:test';

import uniq from 'lodash/uniq.js';

import { buildWorkout } from '../../src/workouts/buildWorkout.js';
import { calculateTotals } from '../../src/workouts/load.js';
import { splitBrick } from '../../src/workouts/replacements.js';
import {
  ADAPTATION_ARBITRARIES,
  assertForTemplates,
  buildTestWorkout,
  filterTemplates,
  sumDurationMin,
} from './support.js';

const BRICK = { templateId: 'brick-olympic', durationMin: 120, level: 5 };

function listLegSteps(prescription, sport) {
  return buildWorkout(prescription).steps.filter((step) => step.sport === sport);
}

test('a brick has bike steps, then run steps', () => {
  assert.deepEqual(uniq(buildWorkout(BRICK).steps.map((step) => step.sport)), ['bike', 'run']);
});

test('the run grows from 10 to 30 minutes with the brick', () => {
  const runMinutes = [25, 60, 90, 120, 150, 330].map((durationMin) =>
    sumDurationMin(listLegSteps({ ...BRICK, durationMin }, 'run')),
  );
  assert.deepEqual(runMinutes, [10, 10, 15, 20, 25, 30]);
});

test('brickRunMin sets the minutes of the run', () => {
  assert.equal(sumDurationMin(listLegSteps({ ...BRICK, brickRunMin: 14 }, 'run')), 14);
});

for (const [easySport, otherSport] of [
  ['bike', 'run'],
  ['run', 'bike'],
]) {
  const easedBrick = { ...BRICK, easyLegs: [easySport] };

  test(`an easy ${easySport} leg has no hard minutes`, () => {
    assert.equal(calculateTotals(listLegSteps(easedBrick, easySport)).hardSec, 0);
  });

  test(`an easy ${easySport} leg leaves the ${otherSport} leg as it is`, () => {
    assert.deepEqual(listLegSteps(easedBrick, otherSport), listLegSteps(BRICK, otherSport));
  });
}

test('the title names an easy leg', () => {
  assert.equal(
    buildWorkout({ ...BRICK, easyLegs: ['run'] }).title,
    'Olympic race-pace brick (easy run)',
  );
});

test('two easy legs give the easy brick', () => {
  assert.equal(
    buildTestWorkout('brick-half', 120, { easyLegs: ['run', 'bike'] }).title,
    'Easy brick',
  );
});

test('splitBrick returns the ride and an easy run', () => {
  assert.deepEqual(splitBrick(BRICK), {
    bike: { templateId: 'bike-long-olympic', durationMin: 100, level: 5 },
    run: { templateId: 'run-easy', durationMin: 20, level: 5 },
  });
});

test('splitBrick turns an easy leg into maxZone', () => {
  const { bike, run } = splitBrick({ ...BRICK, easyLegs: ['bike'] });
  assert.deepEqual([bike.maxZone, run.maxZone], [2, undefined]);
});

test('each prescription of splitBrick builds the minutes of its leg', () => {
  const { brickRunMin, easyLegs } = ADAPTATION_ARBITRARIES;
  const assertLegMinutes = (prescription) => {
    for (const [sport, leg] of Object.entries(splitBrick(prescription))) {
      assert.equal(
        sumDurationMin(buildWorkout(leg).steps),
        sumDurationMin(listLegSteps(prescription, sport)),
      );
    }
  };
  assertForTemplates(filterTemplates({ sport: 'brick' }), assertLegMinutes, {
    brickRunMin,
    easyLegs,
  });
});
