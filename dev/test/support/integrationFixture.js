import { getTestSession, listTestSessions } from '@tercet/engine/test/support/fixtures.js';
import { createMemoryStorage } from '@tercet/mobile/test/support/memoryStorage.js';
import { randomUUID } from 'node:crypto';

import { addStravaActivity, createFakeAuthSession } from '../../fakes/fakeAuthSession.js';
import { createFakeHealthSource } from '../../fakes/fakeHealthSource.js';
import { EMAIL, finishOnboarding, setClock, startSyncFixture, syncPhones } from './syncFixture.js';

/**
 * Resolves a phone with the fake health store and Strava, on the evening of the plan's first run.
 * `addPhone` signs another such phone in to the same account.
 */
export async function startIntegrationFixture(testContext, serverOptions) {
  const { launchPhone } = await startSyncFixture(testContext, serverOptions);

  async function addPhone() {
    const healthSource = createFakeHealthSource({
      storage: createMemoryStorage(),
      createId: randomUUID,
    });
    const newPhone = await launchPhone({ healthSource });
    newPhone.services.openAuthSession = createFakeAuthSession(newPhone.services);
    await newPhone.signIn(EMAIL);
    await syncPhones(newPhone);
    return newPhone;
  }

  const phone = await addPhone();
  finishOnboarding(phone);
  const session = listTestSessions(phone.training).find(({ sport }) => sport === 'run');
  setClock(`${session.date}T20:00`);
  await syncPhones(phone);

  /** Returns a workout that matches session, unless fields say otherwise. */
  function createWorkout(fields) {
    const start = new Date(`${session.date}T07:00`).toISOString();
    const durationSec = session.durationMin * 60;
    return { sport: 'run', start, localDate: session.date, durationSec, ...fields };
  }

  function uploadToStrava(fields) {
    return addStravaActivity(phone.services.apiUrl, createWorkout(fields));
  }

  const getRun = ({ training } = phone) => getTestSession(training, session.id);
  return { phone, session, addPhone, createWorkout, uploadToStrava, getRun };
}
