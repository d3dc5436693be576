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

for (const syncOrder of ['first', 'last']) {
  test(`an injury stays resolved when a later note edit syncs ${syncOrder}`, async (t) => {
    const phones = await startOfflinePhones(t);
    phones[0].actions.addInjury({ sport: 'run', severity: 'mild', note: 'Knee' });
    await syncPhones(...phones);
    phones.forEach(disconnectPhone);
    const injuryId = phones[0].training.injuries[0].id;
    setClock('2027-03-04T09:00');
    phones[0].actions.resolveInjury({ injuryId });
    setClock('2027-03-04T10:00');
    phones[1].actions.updateInjury({ injuryId, note: 'Left knee' });
    await phones[1].launch();

    if (syncOrder === 'first') phones.reverse();
    await syncPhones(...phones, ...phones);

    for (const { training } of phones) {
      const [{ note, resolvedDate }] = training.injuries;
      assert.deepEqual([note, resolvedDate], ['Left knee', '2027-03-04']);
    }
  });
}
