import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTestDatabase } from '@tercet/server/test/support/testDatabase.js';

import { setClock, startSyncFixture } from './support/syncFixture.js';

const RACE_DATE = '2027-06-13';

test('at 20:30 on 2 March in New York, today is 2 March', async (t) => {
  process.env.TZ = 'America/New_York';
  const { launchPhone } = await startSyncFixture(t);
  setClock('2027-03-03T01:30:00Z');

  const phone = await launchPhone();

  assert.equal(phone.state.today, '2027-03-02');
});

for (const [firstTimeZone, secondTimeZone] of [
  ['America/Los_Angeles', 'Pacific/Auckland'],
  ['Pacific/Auckland', 'America/Los_Angeles'],
]) {
  test(`a race on 13 June in ${firstTimeZone} stays there in ${secondTimeZone}`, async (t) => {
    process.env.TZ = firstTimeZone;
    const { databaseUrl, drop } = await createTestDatabase();
    const { onboardPhone, signInPhone } = await startSyncFixture(t, { databaseUrl });
    t.after(drop);
    await onboardPhone({ race: { date: RACE_DATE } });

    process.env.TZ = secondTimeZone;
    const { race, plan } = (await signInPhone()).training;

    assert.deepEqual([race.date, plan.weeks.at(-1).endDate], [RACE_DATE, RACE_DATE]);
  });
}
