import assert from 'node:assert/strict';
import { test } from 'node:test';

import { WORKOUT_TEMPLATES } from '../../src/workouts/catalog.js';
import { getNearestGoal, getPacingGoal, RACE_GOALS } from '../../src/workouts/goals.js';
import { describeSteps, getRacePacing, STANDARD_RACE_LEGS } from '../../src/workouts/index.js';
import { METRIC_UNITS } from '../support/fixtures.js';
import { buildTestWorkout, TEST_THRESHOLDS } from './support.js';

test('the card has the distance and target of each leg', () => {
  const legs = getRacePacing(STANDARD_RACE_LEGS.olympic, TEST_THRESHOLDS, METRIC_UNITS);
  assert.deepEqual(
    legs.map(({ sport, distanceText, targetText }) => [sport, distanceText, targetText]),
    [
      ['swim', '1,500 m', '1:53–1:56/100 m'],
      ['bike', '40 km', '164–180 W'],
      ['run', '10 km', '5:12–5:27/km'],
    ],
  );
});

test('bike efforts fall from 88–95% of FTP in a sprint to 65–72% at full distance', () => {
  const targetTexts = RACE_GOALS.map(
    (goal) => getRacePacing(STANDARD_RACE_LEGS[goal], { ftpW: 100 }, METRIC_UNITS)[1].targetText,
  );
  assert.deepEqual(targetTexts, ['88–95 W', '82–90 W', '72–80 W', '65–72 W']);
});

test('the card shows RPE without thresholds', () => {
  assert.equal(
    getRacePacing(STANDARD_RACE_LEGS.full, {}, METRIC_UNITS)[2].targetText,
    'RPE 3–4, easy',
  );
});

test('every template of a race shows the target on its race-day card', () => {
  for (const { id, goal } of WORKOUT_TEMPLATES.filter((template) =>
    RACE_GOALS.includes(template.goal),
  )) {
    const rows = describeSteps(buildTestWorkout(id, 90), TEST_THRESHOLDS, METRIC_UNITS);
    for (const { sport, targetText } of getRacePacing(
      STANDARD_RACE_LEGS[goal],
      TEST_THRESHOLDS,
      METRIC_UNITS,
    )) {
      const legRows = rows.filter((row) => row.sport === sport);
      assert.ok(
        legRows.length === 0 || legRows.some((row) => row.targetText.includes(targetText)),
        id,
      );
    }
  }
});

test('getNearestGoal compares the bike leg', () => {
  const goals = [1, 29, 31, 64, 66, 136, 360].map((bikeKm) => getNearestGoal({ bikeKm }));
  assert.deepEqual(goals, ['sprint', 'sprint', 'olympic', 'olympic', 'half', 'full', 'full']);
});

test('a marathon after a short ride is paced as a marathon', () => {
  assert.equal(getPacingGoal({ swimM: 750, bikeKm: 20, runKm: 42 }, 'run'), 'full');
});

test('a short run after a long ride has the pace of the ride’s race distance', () => {
  assert.equal(getPacingGoal({ swimM: 750, bikeKm: 100, runKm: 5 }, 'run'), 'half');
});

test('a swim is paced by its own distance', () => {
  assert.equal(getPacingGoal({ swimM: 4000, bikeKm: 20, runKm: 5 }, 'swim'), 'full');
});
