import assert from 'node:assert/strict';
import { test } from 'node:test';

import countBy from 'lodash/countBy.js';
import times from 'lodash/times.js';

import { getRaceAndPlan, summarizeError } from './support/apiClient.js';
import {
  createTestProfile,
  createTestRaceAndPlan,
  createTestSession,
  createTestWeek,
} from './support/entities.js';
import { setUpDatabase, startSignedInApi } from './support/testServer.js';

const database = await setUpDatabase();

function putPlan(api, planOverrides, bodyOverrides) {
  const body = { ...createTestRaceAndPlan(planOverrides), ...bodyOverrides };
  return api.put('/plan').send(body);
}

test('GET /plan returns 404 for a new account', async (t) => {
  const api = await startSignedInApi(t, database);

  assert.equal(summarizeError(await api.get('/plan')), '404 planNotFound');
});

test('PUT /plan with replacesRevisionId replaces the stored plan', async (t) => {
  const api = await startSignedInApi(t, database);
  await putPlan(api).query({ revisionId: 'first' });

  await putPlan(api, { version: 4 }).query({ replacesRevisionId: 'first' }).expect(204);

  assert.deepEqual(await getRaceAndPlan(api), createTestRaceAndPlan({ version: 4 }));
});

test('PUT /plan without replacesRevisionId keeps the stored plan', async (t) => {
  const api = await startSignedInApi(t, database);
  await putPlan(api);

  const response = await putPlan(api, { version: 2 });

  assert.equal(summarizeError(response), '409 staleRevision');
  assert.deepEqual(await getRaceAndPlan(api), createTestRaceAndPlan());
});

test('only one of 8 concurrent uploads of a first plan succeeds', async (t) => {
  const api = await startSignedInApi(t, database);

  const responses = await Promise.all(times(8, () => putPlan(api)));

  assert.deepEqual(countBy(responses, 'status'), { 204: 1, 409: 7 });
});

test('a failure to store the profile rolls the plan back', async (t) => {
  const api = await startSignedInApi(t, database);
  await database.pool.query("ALTER TABLE profiles ADD CHECK (id <> 'refused')");

  await putPlan(api, {}, { profile: createTestProfile({ id: 'refused' }) }).expect(500);

  await api.get('/plan').expect(404);
});

const INVALID_PLANS = [
  ['a version above 32 bits', { version: 2 ** 31 }, 'plan.version'],
  [
    'a duplicate week index',
    { weeks: [createTestWeek(), createTestWeek({ sessions: [] })] },
    'plan.weeks.1.index',
  ],
  [
    'a session id that is in two weeks',
    { weeks: [createTestWeek(), createTestWeek({ index: 2 })] },
    'plan.weeks.1.sessions.0.id',
  ],
  [
    'a date that does not exist',
    { weeks: [createTestWeek({ sessions: [createTestSession({ date: '2027-02-29' })] })] },
    'plan.weeks.0.sessions.0.date',
  ],
  [
    '150,000 empty sessions',
    { weeks: Array(150).fill(createTestWeek({ sessions: Array(1000).fill({}) })) },
    'plan.weeks.0.sessions.0.templateId',
  ],
];

for (const [description, planOverrides, expectedField] of INVALID_PLANS) {
  test(`PUT /plan refuses ${description}`, async (t) => {
    const api = await startSignedInApi(t, database);

    const response = await putPlan(api, planOverrides);

    assert.equal(summarizeError(response), `400 invalidInput ${expectedField}`);
  });
}
