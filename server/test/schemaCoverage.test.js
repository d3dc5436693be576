// Fails when an engine schema accepts a field or value that the tables cannot store.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  isLocalOnlyRecord,
  planSchema,
  profileSchema,
  raceSchema,
  RECORD_SCHEMAS,
} from '@tercet/engine';
import * as fc from 'fast-check';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { getBody, getRaceAndPlan, saveRecords } from './support/apiClient.js';
import { createSchemaArbitrary } from './support/schemaArbitraries.js';
import { setUpDatabase, startSignedInApi } from './support/testServer.js';

const database = await setUpDatabase();

function generateEntities(schema, entityCount) {
  return fc.sample(createSchemaArbitrary(schema), { seed: 1, numRuns: entityCount });
}

for (const [collectionName, schema] of Object.entries(RECORD_SCHEMAS)) {
  test(`generated ${collectionName} read back equal`, async (t) => {
    const api = await startSignedInApi(t, database);
    const records = generateEntities(schema, 200).filter(
      (record) => !isLocalOnlyRecord(collectionName, record),
    );

    await saveRecords(api, collectionName, records);

    assert.deepEqual((await getBody(api, '/changes'))[collectionName], records);
  });
}

test('generated profiles read back equal', async (t) => {
  const api = await startSignedInApi(t, database);
  const profiles = uniqBy(generateEntities(profileSchema, 40), 'updatedAt');

  for (const profile of sortBy(profiles, 'updatedAt')) {
    await api.put('/profile').send(profile).expect(204);

    assert.deepEqual((await getBody(api, '/changes')).profile, profile);
  }
});

test('generated races and plans read back equal', async (t) => {
  const api = await startSignedInApi(t, database);
  const races = generateEntities(raceSchema, 40);

  for (const [planIndex, generatedPlan] of generateEntities(planSchema, 40).entries()) {
    const race = races[planIndex];
    const weeks = generatedPlan.weeks.map((week, offset) => ({ ...week, index: offset + 1 }));
    const plan = { ...generatedPlan, weeks };
    const replacesRevisionId = (await getBody(api, '/changes')).revisionId;

    await api.put('/plan').query({ replacesRevisionId }).send({ race, plan }).expect(204);

    assert.deepEqual(await getRaceAndPlan(api), { race, plan });
  }
});
