import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getBody, saveRecords, summarizeError } from './support/apiClient.js';
import { createTestRecord, createTestRecords, EARLIER, LATER, NOW } from './support/entities.js';
import { setUpDatabase, startSignedInApi } from './support/testServer.js';

const database = await setUpDatabase();

async function saveAndReadRecords(t, collectionName, records) {
  const api = await startSignedInApi(t, database);
  await saveRecords(api, collectionName, records);
  return (await getBody(api, '/changes'))[collectionName];
}

async function getBatchError(t, collectionName, records) {
  const api = await startSignedInApi(t, database);
  return summarizeError(await api.post(`/${collectionName}`).send({ records }));
}

test('a batch that repeats an id stores the version with the greatest updatedAt', async (t) => {
  const logs = [NOW, LATER, EARLIER].map((updatedAt) => createTestRecord('logs', { updatedAt }));

  assert.deepEqual(await saveAndReadRecords(t, 'logs', logs), [logs[1]]);
});

test('an id may be the name of an Object property', async (t) => {
  const logs = ['__proto__', 'constructor', 'length'].map((id) => createTestRecord('logs', { id }));

  assert.deepEqual(await saveAndReadRecords(t, 'logs', logs), logs);
});

for (const updatedAt of [
  '2027-03-01T21:00:00+13:00',
  '2027-03-02T07:59:00+23:59',
  '2027-03-01T08:00:00.000999999Z',
]) {
  test(`the instant ${updatedAt} is read back in UTC milliseconds`, async (t) => {
    const [log] = await saveAndReadRecords(t, 'logs', [createTestRecord('logs', { updatedAt })]);

    assert.equal(log.updatedAt, '2027-03-01T08:00:00.000Z');
  });
}

for (const [description, note, expectedNote = note] of [
  ['keeps quotes and backslashes', `"it's sore"'); DROP TABLE injuries; -- \\u0000 $1`],
  ['keeps emoji', 'Knee 🦵🏽 after 🏃‍♀️'],
  ['keeps 200 characters', 'é'.repeat(200)],
  ['may be empty', ''],
  ['loses a NUL character', 'Left\0 calf', 'Left calf'],
  ['loses half of a surrogate pair', 'Calf\ud83e', 'Calf'],
]) {
  test(`a note ${description}`, async (t) => {
    const records = [createTestRecord('injuries', { note })];

    const [injury] = await saveAndReadRecords(t, 'injuries', records);

    assert.equal(injury.note, expectedNote);
  });
}

test('text in a jsonb column loses a NUL character', async (t) => {
  const actions = [{ sessionId: 'session-1', field: 'title', from: 'Tempo\0 run', to: null }];
  const records = [createTestRecord('proposals', { actions })];

  const [proposal] = await saveAndReadRecords(t, 'proposals', records);

  assert.equal(proposal.actions[0].from, 'Tempo run');
});

test('a field that the schema does not list is not stored', async (t) => {
  const log = createTestRecord('logs');
  const sentLog = { ...log, extra: 1, snapshot: { ...log.snapshot, extra: 1 } };

  assert.deepEqual(await saveAndReadRecords(t, 'logs', [sentLog]), [log]);
});

const INVALID_RECORDS = [
  ['a feel of 6', 'logs', { feel: 6 }],
  ['a distance above 32 bits', 'logs', { distanceM: 2 ** 31 }],
  ['a NUL character in an id', 'logs', { id: 'log\0' }],
  ['an instant before 1900 in UTC', 'logs', { updatedAt: '1900-01-01T00:00:00+01:00' }],
  ['text in place of an instant', 'logs', { updatedAt: 'yesterday' }],
  ['an unplanned log from the health store', 'logs', { source: 'health', sessionId: null }],
  ['an activity from the health store', 'activities', { source: 'health' }],
  ['a note of 201 characters', 'injuries', { note: 'a'.repeat(201) }],
  ['a request of 501 characters', 'proposals', { requestText: 'a'.repeat(501) }],
];

for (const [description, collectionName, overrides] of INVALID_RECORDS) {
  test(`POST /${collectionName} refuses ${description} and names the field`, async (t) => {
    const records = [createTestRecord(collectionName), createTestRecord(collectionName, overrides)];
    const [field] = Object.keys(overrides);

    const error = await getBatchError(t, collectionName, records);

    assert.equal(error, `400 invalidInput records.1.${field}`);
  });
}

test('a batch with an invalid record stores nothing', async (t) => {
  const api = await startSignedInApi(t, database);

  await api
    .post('/logs')
    .send({ records: [createTestRecord('logs'), null] })
    .expect(400);

  assert.deepEqual((await getBody(api, '/changes')).logs, []);
});

test('a batch of 200 records is stored', async (t) => {
  const logs = createTestRecords('logs', 200);

  assert.deepEqual(await saveAndReadRecords(t, 'logs', logs), logs);
});

for (const recordCount of [0, 201]) {
  test(`a batch of ${recordCount} records returns 400`, async (t) => {
    const logs = createTestRecords('logs', recordCount);

    assert.equal(await getBatchError(t, 'logs', logs), '400 invalidInput records');
  });
}
