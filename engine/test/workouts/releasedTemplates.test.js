// A failure here means that finished sessions would change. Leave the digest as it is, and give
// the changed content a new template id or a new optional prescription field.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { buildWorkout } from '../../src/workouts/buildWorkout.js';
import {
  calculateDigest,
  EXERCISE_PRESCRIPTIONS,
  RELEASED_PRESCRIPTIONS,
} from './templateDigests.js';

const PRESCRIPTIONS_BY_FILE_NAME = {
  'releasedTemplates.json': RELEASED_PRESCRIPTIONS,
  'releasedExercises.json': EXERCISE_PRESCRIPTIONS,
};

for (const [fileName, prescriptions] of Object.entries(PRESCRIPTIONS_BY_FILE_NAME)) {
  const digests = JSON.parse(readFileSync(new URL(fileName, import.meta.url)));
  for (const [templateId, expectedDigest] of Object.entries(digests)) {
    test(`${templateId} has the title and steps of ${fileName}`, () => {
      const workouts = prescriptions.map((fields) => buildWorkout({ templateId, ...fields }));
      assert.equal(calculateDigest(workouts), expectedDigest);
    });
  }
}
