import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as engine from '@tercet/engine';
import {
  createTestContext,
  createTestState,
  listTestSessions,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import pick from 'lodash/pick.js';

import { readAccountData } from './support/accountData.js';
import { saveRecords } from './support/apiClient.js';
import { setUpDatabase, startSignedInApi } from './support/testServer.js';

const database = await setUpDatabase();

// The Wednesday of week 2.
const TODAY = '2027-03-10';

function createStateWithEveryRecordKind() {
  const context = createTestContext(TODAY);
  let state = createTestState();
  const runCommand = (command, input) => {
    state = command(state, input, context);
  };
  const findSession = (fromDate, predicate = () => true) =>
    listTestSessions(state, { fromDate }, TODAY)
      .filter(predicate)
      .find(({ status }) => status === 'planned');
  const runSessionCommand = (command, session, input) =>
    runCommand(command, { sessionId: session.id, ...input });
  const isEasyRide = ({ sport, zone }) => sport === 'bike' && zone <= 2;

  runCommand(engine.updateProfile, { ftpW: 220, equipment: { gym: false } });
  runCommand(engine.updateRace, {
    distance: 'custom',
    customSwimM: 1000,
    customBikeKm: 45.5,
    customRunKm: 10.55,
  });

  const run = findSession(START_DATE, ({ sport }) => sport === 'run');
  const stravaRun = { source: 'strava', sport: 'run', localDate: run.date, avgHr: 140 };
  runCommand(engine.importActivities, [
    {
      ...stravaRun,
      sourceId: '1',
      start: `${run.date}T06:00:00.000Z`,
      durationSec: run.durationMin * 60,
    },
    { ...stravaRun, sourceId: '2', start: `${run.date}T18:00:00.000Z`, durationSec: 900 },
  ]);
  runSessionCommand(engine.logSession, findSession(START_DATE), {
    actualDurationMin: 40,
    feel: 4,
    rough: true,
  });
  // An unlogged session would limit later ones, which hardenSession then refuses.
  const missedSessions = listTestSessions(state, {}, TODAY).filter(({ isMissed }) => isMissed);
  runCommand(engine.answerUnloggedSessions, { doneSessionIds: missedSessions.map(({ id }) => id) });
  runCommand(engine.addUnplannedLog, { date: START_DATE, sport: 'bike', actualDurationMin: 30 });
  runCommand(engine.createProposal, { requestText: 'make today easier 😅' });
  runCommand(engine.applyProposal, { proposalId: state.proposals[0].id });

  runSessionCommand(engine.hardenSession, findSession('2027-03-15', isEasyRide));
  runSessionCommand(engine.skipSession, findSession('2027-03-22'));
  runSessionCommand(engine.moveSession, findSession('2027-03-29'), { date: '2027-04-01' });
  runSessionCommand(
    engine.shortenSession,
    findSession('2027-03-29', ({ isLong }) => isLong),
  );
  runCommand(engine.addEquipmentOutage, {
    equipment: 'pool',
    startDate: '2027-04-05',
    endDate: '2027-04-11',
  });
  runSessionCommand(
    engine.swimInOpenWater,
    findSession(TODAY, ({ sport }) => sport === 'dryland'),
  );
  runCommand(engine.addTimeOff, { startDate: '2027-04-20', endDate: '2027-04-22' });
  runCommand(engine.addInjury, { sport: 'swim', severity: 'severe' });
  runCommand(engine.deleteInjury, { injuryId: state.injuries[0].id });
  runCommand(engine.addInjury, { sport: 'run', severity: 'mild', note: "Runner's knee 🦵" });
  return state;
}

async function saveAndReadState(t, state) {
  const api = await startSignedInApi(t, database);
  const body = pick(state, 'profile', 'race', 'plan');
  await api.put('/plan').send(body).expect(204);
  for (const name of engine.COLLECTION_NAMES) {
    if (state[name].length > 0) await saveRecords(api, name, state[name]);
  }
  return pick(await readAccountData(api), Object.keys(state));
}

test('an engine state with every kind of record reads back equal', async (t) => {
  const state = createStateWithEveryRecordKind();

  assert.deepEqual(await saveAndReadState(t, state), state);
});

test('a ten-year plan of 12 sessions a week reads back equal', async (t) => {
  const initialState = createTestState({ profile: { sessionsPerWeek: 12 } });
  const state = engine.extendPlan(initialState, createTestContext('2037-03-01'));

  assert.deepEqual(await saveAndReadState(t, state), state);
});
