// Reversed edits and a wrong clock, through the phone's storage and the server.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addDays, getWeekday } from '@tercet/engine';
import { listTestSessions, START_DATE } from '@tercet/engine/test/support/fixtures.js';
import pick from 'lodash/pick.js';

import { setClock, startSyncFixture, syncPhones } from './support/syncFixture.js';

function listShownSessions({ training }) {
  return listTestSessions(training).map((session) =>
    pick(session, 'id', 'weekIndex', 'date', 'title', 'durationMin', 'status'),
  );
}

test('a restDay that is set back after a restart restores the sessions and their skip', async (t) => {
  const phone = await (await startSyncFixture(t)).onboardPhone();
  const { restDay } = phone.training.profile;
  const [{ id: sessionId, date }] = listShownSessions(phone);
  phone.actions.skipSession({ sessionId });
  const expectedSessions = listShownSessions(phone);
  phone.actions.updateProfile({ restDay: getWeekday(date) });

  await phone.launch();
  phone.actions.updateProfile({ restDay });

  assert.deepEqual(listShownSessions(phone), expectedSessions);
});

test('a race date that is set back on a second phone restores the weeks', async (t) => {
  const { onboardPhone, signInPhone } = await startSyncFixture(t);
  const phone = await onboardPhone();
  const { race, plan } = phone.training;
  phone.actions.updateRace({ date: addDays(START_DATE, 11) });
  await syncPhones(phone);

  const otherPhone = await signInPhone();
  otherPhone.actions.updateRace({ date: race.date });

  assert.deepEqual(otherPhone.training.plan.weeks, plan.weeks);
});

for (const wrongDate of ['2027-10-01', '2099-01-01']) {
  test(`a launch on ${wrongDate} leaves the weeks as they were`, async (t) => {
    const phone = await (await startSyncFixture(t)).onboardPhone();
    const { plan } = phone.training;
    setClock(`${wrongDate}T09:00`);
    await phone.launch();

    setClock(`${START_DATE}T10:00`);
    await phone.launch();

    assert.deepEqual(phone.training.plan.weeks, plan.weeks);
  });
}
