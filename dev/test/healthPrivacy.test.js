// Inspects every request that the real store sends to the real API after reading a health workout.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addMilliseconds, getToday } from '@tercet/engine';
import isObject from 'lodash/isObject.js';
import pick from 'lodash/pick.js';

import { startIntegrationFixture } from './support/integrationFixture.js';
import { syncPhones } from './support/syncFixture.js';

const SOURCE_ID = 'private-workout-id';
const ACTIVITY_ID = `health:${SOURCE_ID}`;
// Keeps each value of the health workout apart from the plan's and from its Strava duplicate's.
const OFFSET_SEC = 97;
const UNMATCHED_DURATION_SEC = 170 * 60;

function listValues(data) {
  return isObject(data) ? Object.values(data).flatMap(listValues) : [data];
}

/** Returns the resolved log that shows the health workout. */
function findHealthLog({ training, actions }) {
  const { sessions, unplannedLogs } = getToday(training, actions.getContext());
  const logs = [...sessions.map(({ log }) => log), ...unplannedLogs];
  return logs.find((log) => log?.activities.some(({ id }) => id === ACTIVITY_ID));
}

const STEPS = {
  async readHealth({ phone, workout }) {
    phone.services.healthSource.addWorkout(workout);
    await phone.actions.connectHealth();
    assert.equal(findHealthLog(phone).avgHr, workout.avgHr);
  },
  async readStrava({ phone, uploadToStrava, durationSec }) {
    await uploadToStrava({ durationSec });
    await phone.actions.connectStrava();
    assert.ok(phone.training.activities.some(({ source }) => source === 'strava'));
  },
  logByHand({ phone, session, isMatched, durationSec }) {
    const input = { sessionId: session.id, actualDurationMin: durationSec / 60 };
    if (isMatched) phone.actions.logSession(input);
    else phone.actions.addUnplannedLog({ ...input, ...pick(session, 'date', 'sport') });
  },
  rateLog: ({ phone }) => phone.actions.updateLog({ logId: findHealthLog(phone).id, feel: 4 }),
  saveShownMetrics({ phone }) {
    const log = findHealthLog(phone);
    const metrics = pick(log, 'actualDurationMin', 'distanceM', 'avgHr');
    phone.actions.updateLog({ logId: log.id, ...metrics, rough: true });
  },
  unlinkActivity: ({ phone }) => phone.actions.unlinkActivity({ activityId: ACTIVITY_ID }),
  deleteLog: ({ phone }) => phone.actions.deleteLog({ logId: findHealthLog(phone).id }),
  disconnectStrava: ({ phone }) => phone.actions.disconnectStrava(),
  restartApp: ({ phone }) => phone.launch(),
};

const SCENARIOS = [
  ['readHealth', 'rateLog', 'saveShownMetrics', 'restartApp'],
  ['readHealth', 'rateLog', 'unlinkActivity', 'deleteLog', 'readStrava'],
  ['readHealth', 'saveShownMetrics', 'readStrava', 'saveShownMetrics', 'disconnectStrava'],
  ['readStrava', 'readHealth', 'unlinkActivity', 'saveShownMetrics', 'deleteLog'],
  ['logByHand', 'readHealth', 'saveShownMetrics', 'unlinkActivity', 'rateLog'],
];

/** Resolves the health workout and the requests that were sent from the first step on. */
async function runScenario(testContext, stepNames, { isMatched }) {
  const fixture = await startIntegrationFixture(testContext);
  const { phone, session, createWorkout } = fixture;
  const durationSec = isMatched ? session.durationMin * 60 : UNMATCHED_DURATION_SEC;
  const workout = createWorkout({
    sourceId: SOURCE_ID,
    start: addMilliseconds(createWorkout().start, OFFSET_SEC * 1000),
    durationSec: durationSec + OFFSET_SEC,
    distanceM: 6789,
    avgHr: 147,
  });

  phone.proxy.requests.length = 0;
  for (const stepName of stepNames) {
    await STEPS[stepName]({ ...fixture, workout, durationSec, isMatched });
    await syncPhones(phone);
  }
  const requests = phone.proxy.requests.map((request) => pick(request, 'route', 'query', 'body'));
  return { workout, requests };
}

for (const [kind, isMatched] of Object.entries({ 'a matched': true, 'an unmatched': false })) {
  for (const stepNames of SCENARIOS) {
    test(`no request reveals ${kind} workout: ${stepNames.join(', ')}`, async (testContext) => {
      const { workout, requests } = await runScenario(testContext, stepNames, { isMatched });
      const { start, durationSec, distanceM, avgHr } = workout;
      const privateValues = [start, durationSec, Math.round(durationSec / 60), distanceM, avgHr];
      const revealedValues = listValues(requests).filter(
        (value) => privateValues.includes(value) || String(value).includes(SOURCE_ID),
      );
      assert.deepEqual(revealedValues, []);
    });
  }
}

test('a matched workout uploads only a log with no duration', async (testContext) => {
  const { requests } = await runScenario(testContext, ['readHealth'], { isMatched: true });
  const uploads = requests.filter(({ body }) => body);
  assert.deepEqual(
    uploads.map(({ route }) => route),
    ['POST /logs'],
  );
  assert.equal(uploads[0].body.records[0].actualDurationMin, null);
});

test('an unmatched workout uploads nothing, even once rated', async (testContext) => {
  const stepNames = ['readHealth', 'rateLog'];
  const { requests } = await runScenario(testContext, stepNames, { isMatched: false });
  assert.deepEqual(
    requests.filter(({ body }) => body),
    [],
  );
});

test('rough on an unmatched workout uploads only a roughDay', async (testContext) => {
  const stepNames = ['readHealth', 'saveShownMetrics'];
  const { requests } = await runScenario(testContext, stepNames, { isMatched: false });
  const records = requests.flatMap(({ body }) => body?.records ?? []);
  assert.deepEqual(
    records.map((record) => Object.keys(record).sort()),
    [['createdAt', 'date', 'id', 'type', 'updatedAt']],
  );
});
