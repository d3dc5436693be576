import assert from 'node:assert/strict';
import { test } from 'node:test';

import difference from 'lodash/difference.js';
import uniqBy from 'lodash/uniqBy.js';

import { getTemplate, WORKOUT_TEMPLATES } from '../../src/workouts/catalog.js';
import { buildTestWorkout, expandSteps, filterTemplates } from './support.js';

const EASY_PURPOSES = ['technique', 'recovery', 'endurance', 'long', 'raceDistance'];

// Leaves out every text, so that templates which differ only in wording have the same key.
function getStructureKey({ id, sport, purpose }) {
  const { steps } = buildTestWorkout(id, 60, { level: 5, swimPaceSec: 110 });
  const fields = ['repeatCount', 'steps', 'durationSec', 'targetZone', 'distanceM', 'exerciseId'];
  return `${sport} ${purpose} ${JSON.stringify(steps, fields)}`;
}

test('template ids are unique', () => {
  assert.equal(uniqBy(WORKOUT_TEMPLATES, 'id').length, WORKOUT_TEMPLATES.length);
});

test('at least 140 templates differ in structure or purpose', () => {
  assert.ok(uniqBy(WORKOUT_TEMPLATES, getStructureKey).length >= 140);
});

test('there are at least eight dryland templates', () => {
  assert.ok(filterTemplates({ sport: 'dryland' }).length >= 8);
});

test('there are at least eight bodyweight templates', () => {
  assert.ok(filterTemplates({ purpose: 'bodyweight' }).length >= 8);
});

test('minDurationMin holds the main set, even for the slowest swimmer', () => {
  const templates = difference(WORKOUT_TEMPLATES, filterTemplates({ purpose: 'raceDistance' }));
  for (const { id, title, minDurationMin } of templates) {
    assert.equal(buildTestWorkout(id, minDurationMin, { level: 0, swimPaceSec: 240 }).title, title);
  }
});

test('easy purposes and strength have no hard minutes', () => {
  for (const { id, sport, purpose, maxDurationMin } of WORKOUT_TEMPLATES) {
    if (!EASY_PURPOSES.includes(purpose) && sport !== 'strength') continue;
    assert.equal(buildTestWorkout(id, maxDurationMin, { level: 9 }).hardMin, 0, id);
  }
});

test('a hard template has more hard minutes in peak than in base', () => {
  for (const { id, purpose, maxDurationMin } of filterTemplates({ isHard: true })) {
    if (purpose === 'test') continue;
    const [base, peak] = [1, 9].map((level) => buildTestWorkout(id, maxDurationMin, { level }));
    assert.ok(peak.hardMin > base.hardMin, id);
  }
});

test('each repetition of a ride or run lasts whole minutes with its recovery', () => {
  for (const { id, mainBlock } of ['bike', 'run'].flatMap((sport) => filterTemplates({ sport }))) {
    for (const set of mainBlock?.sets ?? []) assert.equal(set.durationSec % 60, 0, id);
  }
});

test('every open-water swim says never to swim alone', () => {
  for (const { description } of filterTemplates({ purpose: 'openWater' })) {
    assert.match(description, /Never swim alone/);
  }
});

test('every open-water swim practises sighting', () => {
  for (const { id } of filterTemplates({ purpose: 'openWater' })) {
    assert.ok(
      buildTestWorkout(id, 30).steps.some((step) => /sight/i.test(step.label)),
      id,
    );
  }
});

test('every long ride from level 4 practises fuelling', () => {
  for (const { purpose, maxLevel, description } of filterTemplates({ sport: 'bike' })) {
    if (purpose.startsWith('long') && maxLevel >= 4) assert.match(description, /fuelling/);
  }
});

test('a beginner swim has no repeat over 100 m', () => {
  for (const { id } of filterTemplates({ sport: 'swim', audience: 'beginner' })) {
    const steps = expandSteps(buildTestWorkout(id, 45).steps);
    assert.ok(
      steps.every(({ distanceM = 0 }) => distanceM <= 100),
      id,
    );
  }
});

test('a templateId that names a property of Object.prototype is unknown', () => {
  assert.equal(getTemplate('constructor').isUnknown, true);
});
