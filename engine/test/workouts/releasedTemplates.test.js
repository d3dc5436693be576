// A failure here means that finished sessions would change. Leave the digest as it is, and give
// the changed content a new template id or a new optional prescription field.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { buildWorkout } from '../../src/workouts/buildWorkout.js';
import { calculateDigest, RELEASED_PRESCRIPTIONS } from './templateDigests.js';

const DIGESTS = JSON.parse(readFileSync(new URL('releasedTemplates.json', import.meta.url)));

for (const [templateId, expectedDigest] of Object.entries(DIGESTS)) {
  test(`${templateId} has its released title and steps`, () => {
    const workouts = RELEASED_PRESCRIPTIONS.map((fields) =>
      buildWorkout({ templateId, ...fields }),
    );
    assert.equal(calculateDigest(workouts), expectedDigest);
  });
}
