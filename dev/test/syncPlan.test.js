import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getWeekday } from '@tercet/engine';
import { listTestSessions, START_DATE } from '@tercet/engine/test/support/fixtures.js';
import map from 'lodash/map.js';
import pick from 'lodash/pick.js';

import {
  interceptRoute,
  listUploads,
  logFirstSession,
  runDuringRequest,
  setClock,
  startOfflinePhones,
  syncPhones,
} from './support/syncFixture.js';

const LATER_RACE_DATE = '2027-07-11';

function assertFields(entity, expectedFields) {
  assert.deepEqual(pick(entity, Object.keys(expectedFields)), expectedFields);
}

test('an edit that does not change the plan uploads only the profile', async (t) => {
  const [phone] = await startOfflinePhones(t);

  const uploads = await listUploads(phone, () => phone.actions.updateProfile({ ftpW: 220 }));

  assert.deepEqual(map(uploads, 'route'), ['PUT /profile']);
});

test('an edit that replans uploads the profile and the plan in one request', async (t) => {
  const [phone] = await startOfflinePhones(t);

  const uploads = await listUploads(phone, () => phone.actions.updateProfile({ restDay: 3 }));

  assert.deepEqual(map(uploads, 'route'), ['PUT /plan']);
  assertFields(uploads[0].body, pick(phone.training, 'profile', 'plan'));
});

test('edits of different profile fields on two phones are both kept', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  otherPhone.actions.updateProfile({ thresholdHr: 170 });
  setClock(`${START_DATE}T10:00`);
  phone.actions.updateProfile({ ftpW: 220 });

  await syncPhones(phone, otherPhone, phone);

  assertFields(phone.training.profile, { ftpW: 220, thresholdHr: 170 });
});

test("a change of units is kept beside another phone's replan", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  otherPhone.actions.updateProfile({ distanceUnit: 'mi', poolUnit: 'yd' });
  phone.actions.updateProfile({ restDay: 3 });

  await syncPhones(phone, otherPhone, phone);

  assertFields(phone.training.profile, { distanceUnit: 'mi', poolUnit: 'yd', restDay: 3 });
});

test('edits of different equipment on two phones are both kept', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateProfile({ equipment: { pool: false } });
  otherPhone.actions.updateProfile({ equipment: { gym: false } });

  await syncPhones(phone, otherPhone, phone);

  assertFields(phone.training.profile.equipment, { pool: false, gym: false, bike: true });
});

test("the merged plan follows one phone's race date and the other's rest day", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateRace({ date: LATER_RACE_DATE });
  otherPhone.actions.updateProfile({ restDay: 3 });

  await syncPhones(phone, otherPhone, phone);

  assert.equal(phone.training.plan.weeks.at(-1).endDate, LATER_RACE_DATE);
  assert.ok(listTestSessions(phone.training).every(({ date }) => getWeekday(date) !== 3));
});

test('the phone that syncs last decides a field that both edited', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateProfile({ ftpW: 220 });
  otherPhone.actions.updateProfile({ ftpW: 230 });

  await syncPhones(phone, otherPhone, phone);

  assert.equal(phone.training.profile.ftpW, 230);
});

test('edits that make restDay equal longDay take both days from the last phone', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateProfile({ restDay: 0 });
  otherPhone.actions.updateProfile({ longDay: 0 });

  await syncPhones(phone, otherPhone, phone);

  assertFields(phone.training.profile, { restDay: 5, longDay: 0 });
});

test("a new distance keeps its date after another phone's change to fitness", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t, { race: { date: LATER_RACE_DATE } });
  phone.actions.updateRace({ distance: 'fitness' });
  otherPhone.actions.updateRace({ distance: 'half' });

  await syncPhones(phone, otherPhone, phone);

  assertFields(phone.training.race, { distance: 'half', date: LATER_RACE_DATE });
});

test('a race that was postponed offline is merged on its new date', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t, { race: { date: '2027-04-17' } });
  setClock('2027-04-16T09:00');
  phone.actions.updateProfile({ restDay: 3 });
  otherPhone.actions.updateRace({ date: '2027-04-18' });
  setClock('2027-04-18T09:00');

  await syncPhones(phone, otherPhone, phone);

  assert.equal(phone.training.race.date, '2027-04-18');
});

const CONCURRENT_EDITS = [
  { route: 'PUT /plan', input: { restDay: 3 }, otherInput: { sessionsPerWeek: 7 } },
  { route: 'PUT /plan', input: { restDay: 3 }, otherInput: { thresholdHr: 170 } },
  { route: 'PUT /profile', input: { ftpW: 220 }, otherInput: { thresholdHr: 170 } },
];

for (const { route, input, otherInput } of CONCURRENT_EDITS) {
  test(`${route} merges a ${Object.keys(otherInput)} edit that arrives first`, async (t) => {
    const [phone, otherPhone] = await startOfflinePhones(t);
    otherPhone.actions.updateProfile(otherInput);
    runDuringRequest(phone, route, () => syncPhones(otherPhone));

    phone.actions.updateProfile(input);
    await phone.actions.syncNow();
    await syncPhones(otherPhone);

    assertFields(otherPhone.training.profile, { ...input, ...otherInput });
  });
}

test('a profile edit that is made during the upload of the plan is uploaded too', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  runDuringRequest(phone, 'PUT /plan', () => phone.actions.updateProfile({ restDay: 2 }));

  phone.actions.updateProfile({ restDay: 3 });
  await phone.actions.syncNow();
  await syncPhones(phone, otherPhone);

  assert.equal(otherPhone.training.profile.restDay, 2);
});

test('a profile edit that is made during the download of the plan is kept', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  otherPhone.actions.updateProfile({ sessionsPerWeek: 7 });
  await syncPhones(otherPhone);
  runDuringRequest(phone, 'GET /plan', () => phone.actions.updateProfile({ restDay: 2 }));

  await phone.actions.syncNow();

  assertFields(phone.training.profile, { sessionsPerWeek: 7, restDay: 2 });
});

test('editedFields persist across a restart', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateRace({ date: LATER_RACE_DATE });
  otherPhone.actions.updateProfile({ restDay: 3 });

  await phone.launch();
  await syncPhones(otherPhone, phone);

  assert.equal(phone.training.race.date, LATER_RACE_DATE);
});

test('a refused plan is reported and blocks no log', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  interceptRoute(phone, 'PUT /plan', () => ({ status: 413 }));

  phone.actions.updateProfile({ restDay: 3 });
  logFirstSession(phone);
  await phone.actions.syncNow();
  await syncPhones(otherPhone);

  assert.deepEqual(map(phone.state.sync.refusedRecords, 'collectionName'), ['plan']);
  assert.equal(otherPhone.training.logs.length, 1);
});
