import assert from 'node:assert/strict';
import { test } from 'node:test';

import { START_DATE } from '@tercet/engine/test/support/fixtures.js';
import map from 'lodash/map.js';

import { FAULTS } from './support/faultProxy.js';
import {
  disconnectPhone,
  interceptRoute,
  setClock,
  startOfflinePhones,
  syncPhones,
} from './support/syncFixture.js';

test("an edit that was undone offline does not replace another phone's race", async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  phone.actions.updateRace({ date: '2027-07-04' });
  await phone.launch();
  phone.actions.undoPlanEdits();
  otherPhone.actions.updateRace({ date: '2027-07-18' });

  await syncPhones(otherPhone, phone);

  assert.equal(phone.training.race.date, '2027-07-18');
});

test('an edit that is reversed during a failed upload, and then repeated, is merged', async (t) => {
  const [phone, otherPhone] = await startOfflinePhones(t);
  interceptRoute(phone, 'PUT /plan', FAULTS.droppedRequest);
  for (const restDay of [2, 5, 2]) {
    phone.actions.updateProfile({ restDay });
    await phone.actions.syncNow();
  }
  otherPhone.actions.updateRace({ date: '2027-07-18' });

  await syncPhones(otherPhone, phone);

  assert.equal(phone.training.profile.restDay, 2);
});

test('equipment that one phone adds to a trip takes the dates that another sets later', async (t) => {
  const phones = await startOfflinePhones(t);
  phones[0].actions.addTrip({
    startDate: '2027-03-08',
    endDate: '2027-03-17',
    missingEquipment: ['pool'],
  });
  await syncPhones(...phones);
  phones.forEach(disconnectPhone);
  const adjustmentId = phones[0].training.adjustments[0].id;
  phones[0].actions.updatePeriod({ adjustmentId, missingEquipment: ['pool', 'gym'] });
  setClock(`${START_DATE}T10:00`);
  phones[1].actions.updatePeriod({ adjustmentId, startDate: '2027-03-15' });

  await syncPhones(...phones, ...phones);

  assert.deepEqual(map(phones[0].training.adjustments, 'startDate'), ['2027-03-15', '2027-03-15']);
});
