import assert from 'node:assert/strict';
import { test } from 'node:test';

import { COLLECTION_NAMES } from '@tercet/engine';
import isObject from 'lodash/isObject.js';
import set from 'lodash/set.js';

import { parseBatch, parseRequest, planBodySchema } from '../src/requestSchemas.js';
import { createTestProfile, createTestRaceAndPlan, createTestRecord } from './support/entities.js';

// No field of any schema accepts one of these.
const INVALID_VALUES = ['a'.repeat(501), [null], Array(3001).fill(null)];

function listFieldPaths(value) {
  if (!isObject(value)) return [];
  return Object.entries(value).flatMap(([field, child]) => [
    field,
    ...listFieldPaths(child).map((childPath) => `${field}.${childPath}`),
  ]);
}

function assertEachFieldValidated(parseBody, body) {
  for (const path of listFieldPaths(body)) {
    for (const value of INVALID_VALUES) {
      const expectedError = { status: 400, field: new RegExp(`^${path}`) };
      assert.throws(() => parseBody(set(structuredClone(body), path, value)), expectedError);
    }
  }
}

test('an invalid value in any field of a plan upload throws a 400 that names it', () => {
  const profile = structuredClone(createTestProfile());
  const upload = { profile, ...createTestRaceAndPlan() };

  assertEachFieldValidated((body) => parseRequest(planBodySchema, body), upload);
});

for (const collectionName of COLLECTION_NAMES) {
  test(`an invalid value in any field of ${collectionName} throws a 400 that names it`, () => {
    const batch = { records: [createTestRecord(collectionName)] };

    assertEachFieldValidated((body) => parseBatch(collectionName, body), batch);
  });
}

for (const path of ['plan.weeks', 'plan.schedulePeriods', 'plan.checkpoint.weeks']) {
  test(`planBodySchema collects the issues of only the first invalid item of ${path}`, () => {
    const countIssues = (itemCount) => {
      const upload = set(createTestRaceAndPlan(), path, Array(itemCount).fill({}));
      return planBodySchema.safeParse(upload).error.issues.length;
    };

    assert.equal(countIssues(100), countIssues(1));
  });
}
