import assert from 'node:assert/strict';
import { test } from 'node:test';

import { describeSteps, getExercise } from '../../src/workouts/index.js';
import { METRIC_UNITS } from '../support/fixtures.js';
import { buildTestWorkout, TEST_THRESHOLDS } from './support.js';

function findRow(workout, label, thresholds = TEST_THRESHOLDS) {
  return describeSteps(workout, thresholds, METRIC_UNITS).find((row) => row.label === label);
}

const ROW_TEXTS = [
  ['swim-threshold-100s', 'Threshold', '6 × 100 m at 1:50, 15 s rest'],
  ['swim-threshold-200s', 'Threshold', '3 × 200 m at 3:40, 20 s rest'],
  ['swim-catch', 'Closed-fist freestyle', '2 × 50 m, 15 s rest'],
  ['swim-race-distance', 'Race distance, non-stop', '1,500 m in about 30 min'],
  ['swim-easy', 'Warm-up', '300 m'],
  ['bike-surges', 'Surge', '5 × 30 s, 90 s easy spin'],
  ['run-progression', 'Progression', '2 × (3 min tempo, 3 min threshold), 2 min easy jog'],
  ['run-walk-4-1', 'Easy running', '7 × 4 min, 1 min walk'],
  ['gym-foundations', 'Goblet squat', '5 sets of 8, 90 s rest'],
  ['gym-foundations', 'Front plank', '3 sets of 25 s, 35 s rest'],
  ['gym-foundations', 'Dead bug', '3 sets of 5 each side, 35 s rest'],
  ['gym-stride', 'Side plank', '3 sets of 15 s each side, 1 min rest'],
];

for (const [templateId, label, expectedText] of ROW_TEXTS) {
  test(`${label} in ${templateId} reads "${expectedText}"`, () => {
    assert.equal(
      findRow(buildTestWorkout(templateId, 45, { swimPaceSec: 110 }), label).text,
      expectedText,
    );
  });
}

test('a repeat is one row with its target and total duration', () => {
  assert.deepEqual(findRow(buildTestWorkout('bike-threshold-repeats', 60), 'Threshold'), {
    label: 'Threshold',
    sport: 'bike',
    text: '3 × 4 min, 2 min easy spin',
    zone: 4,
    targetText: '182–210 W',
    heartRateText: '160–170 bpm',
    durationSec: 1080,
  });
});

test('a swim time follows the current CSS, not the one that it was sized for', () => {
  const workout = buildTestWorkout('swim-threshold-100s', 45, { swimPaceSec: 110 });
  assert.equal(
    findRow(workout, 'Threshold', { cssSecPer100m: 108 }).text,
    '6 × 100 m at 1:48, 15 s rest',
  );
});

test('a swim shows no time without CSS', () => {
  assert.equal(
    findRow(buildTestWorkout('swim-threshold-100s', 45), 'Threshold', {}).text,
    '6 × 100 m, 15 s rest',
  );
});

test('a repeat with two zones names the target of each', () => {
  assert.equal(
    findRow(buildTestWorkout('bike-over-unders', 60), 'Over-unders').targetText,
    'Over: 182–210 W · Under: 152–182 W',
  );
});

test('a time trial is not limited by the current threshold', () => {
  assert.equal(
    findRow(buildTestWorkout('run-test', 45), 'Time trial').targetText,
    'Your best even effort',
  );
});

test('the run of a brick has a pace target', () => {
  assert.equal(
    findRow(buildTestWorkout('brick-easy', 90), 'Easy run off the bike').targetText,
    '5:42–6:27/km',
  );
});

test('the row of an exercise has its catalog entry', () => {
  const { exercise } = findRow(buildTestWorkout('dryland-endurance-steady', 30), 'Band row');
  assert.equal(exercise, getExercise('band-row'));
});

test('the row of a retired exercise has its sets and no catalog entry', () => {
  const workout = buildTestWorkout('gym-stride', 30, { level: 7, zone: 2 });
  const { text, exercise } = findRow(workout, 'Bulgarian split squat');
  assert.deepEqual([text, exercise], ['3 sets of 6 each side, 85 s rest', undefined]);
});

test('a lightened lift asks for a light effort, not a heavier weight', () => {
  assert.match(
    findRow(buildTestWorkout('gym-foundations', 30, { level: 0 }), 'Goblet squat').targetText,
    /^Light/,
  );
});
