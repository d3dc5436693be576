import assert from 'node:assert/strict';
import { test } from 'node:test';

import { normalizeText } from '../../src/coach/clauses.js';
import * as changes from '../../src/coach/vocabulary/changes.js';
import * as complaints from '../../src/coach/vocabulary/complaints.js';
import * as equipment from '../../src/coach/vocabulary/equipment.js';
import * as health from '../../src/coach/vocabulary/health.js';
import * as sessions from '../../src/coach/vocabulary/sessions.js';

function listPhrases(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listPhrases);
}

// A phrase that spelling correction or a synonym rewrites can never match.
test('normalizeText leaves every phrase of the vocabulary unchanged', () => {
  const phrases = listPhrases([changes, complaints, equipment, health, sessions]);
  const parts = phrases.flatMap((phrase) => phrase.split(' … '));
  assert.deepEqual(
    parts.filter((part) => normalizeText(part) !== part),
    [],
  );
});
