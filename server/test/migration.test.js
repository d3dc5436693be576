// firstRelease.json holds the state and credentials from which the first release wrote the rows of
// firstRelease.sql.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import {
  extendPlan,
  getWeeks,
  planSchema,
  profileSchema,
  raceSchema,
  RECORD_SCHEMAS,
} from '@tercet/engine';
import { createTestContext } from '@tercet/engine/test/support/fixtures.js';
import isMatch from 'lodash/isMatch.js';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';

import { migrateDatabase } from '../src/migrations.js';
import { readAccountData } from './support/accountData.js';
import { getBody } from './support/apiClient.js';
import { setUpDatabase, startTestServer, VALID_CODE } from './support/testServer.js';
import { sendUpload, UPLOAD_BODIES } from './support/uploads.js';

const FIRST_RELEASE_MIGRATION_COUNT = 4;

function readFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), 'utf8');
}

const fixture = JSON.parse(readFixture('firstRelease.json'));
const context = createTestContext(fixture.today);

const database = await setUpDatabase({ migrationCount: FIRST_RELEASE_MIGRATION_COUNT });
await database.pool.query(readFixture('firstRelease.sql'));
await migrateDatabase(database.databaseUrl);

/** Resolves a test server whose api sends the token that the first release issued. */
async function startMigratedServer(t, overrides) {
  const { authSecret, authToken } = fixture;
  const server = await startTestServer(t, database, {
    authSecret,
    getNow: () => context.now,
    ...overrides,
  });
  server.api.auth(authToken, { type: 'bearer' });
  return server;
}

async function readState(t) {
  const { api } = await startMigratedServer(t);
  return pick(await readAccountData(api), Object.keys(fixture.state));
}

test('the API returns every value that the first release stored', async (t) => {
  assert.ok(isMatch(await readState(t), fixture.state));
});

test("the API returns the schemas' defaults for fields added since", async (t) => {
  const state = await readState(t);

  assert.deepEqual(state, {
    profile: profileSchema.parse(state.profile),
    race: raceSchema.parse(state.race),
    plan: planSchema.parse(state.plan),
    ...mapValues(RECORD_SCHEMAS, (schema, name) => schema.array().parse(state[name])),
  });
});

test('getWeeks returns the finished sessions as the first release did', async (t) => {
  const sessions = getWeeks(await readState(t), {}, context).flatMap((week) => week.sessions);

  const finishedSessions = sessions
    .filter((session) => session.status === 'done')
    .map((session) => pick(session, 'id', 'date', 'title', 'durationMin'));
  assert.deepEqual(finishedSessions, fixture.finishedSessions);
});

test('extendPlan after the race appends to the stored weeks', async (t) => {
  const state = await readState(t);

  const { weeks } = extendPlan(state, createTestContext('2027-05-03')).plan;

  assert.deepEqual(weeks.slice(0, state.plan.weeks.length), state.plan.weeks);
  assert.ok(weeks.at(-1).endDate > '2027-05-03');
});

test('the stored sign-in code opens the existing account', async (t) => {
  const server = await startMigratedServer(t);

  const { body } = await server.verifyCode(fixture.email, VALID_CODE).expect(200);

  assert.equal(body.profileExists, true);
});

test('the stored Strava tokens decrypt', async (t) => {
  const { api } = await startMigratedServer(t, {
    stravaClient: { listActivities: async () => [] },
  });

  await api.get('/strava/activities').query({ since: context.now }).expect(200);
});

test('the stored records count towards the storage limit', async () => {
  const { rows } = await database.pool.query('SELECT stored_byte_count FROM accounts');

  assert.ok(rows[0].stored_byte_count > 2000);
});

test("an upload is the only change after the first release's cursor", async (t) => {
  const { api } = await startMigratedServer(t);
  const { revisionId } = await getBody(api, '/changes');
  await sendUpload(api, 'POST /logs', { replacesRevisionId: revisionId }).expect(204);

  const { logs } = await getBody(api, `/changes?cursor=${fixture.cursor}&revisionId=${revisionId}`);

  assert.deepEqual(logs, UPLOAD_BODIES['POST /logs'].records);
});
