import assert from 'node:assert/strict';
import { test } from 'node:test';

import range from 'lodash/range.js';

import { KEY_PURPOSES } from '../../src/plan/week/planSummary.js';
import { buildWorkout } from '../../src/workouts/buildWorkout.js';
import { WORKOUT_TEMPLATES } from '../../src/workouts/catalog.js';
import { calculateKeyHardMin } from '../../src/workouts/hardMinutes.js';

/** Compares each key template of sport at each duration and level, with the session's fields. */
function assertMatchesWorkouts(sport, fields) {
  const templates = WORKOUT_TEMPLATES.filter(
    (template) => template.sport === sport && KEY_PURPOSES.includes(template.purpose),
  );
  assert.notEqual(templates.length, 0);
  for (const { id: templateId } of templates) {
    for (const durationMin of range(15, 125, 5)) {
      for (const level of range(10)) {
        const session = { templateId, durationMin, level, ...fields };
        const { hardMin } = buildWorkout(session);
        assert.equal(calculateKeyHardMin(session, level), hardMin, JSON.stringify(session));
      }
    }
  }
}

for (const sport of ['swim', 'bike', 'run']) {
  test(`calculateKeyHardMin equals the hardMin of each built key ${sport} workout`, () => {
    assertMatchesWorkouts(sport);
  });
}

test('calculateKeyHardMin times a swim at its swimPaceSec', () => {
  assertMatchesWorkouts('swim', { swimPaceSec: 200 });
});

test('calculateKeyHardMin leaves out the minutes of a strength block', () => {
  assertMatchesWorkouts('run', { hasStrengthBlock: true });
});
