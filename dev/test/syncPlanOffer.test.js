import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  disconnectPhone,
  finishOnboarding,
  getSharedTraining,
  listUploads,
  logFirstSession,
  runWithLostReply,
  startSyncFixture,
  syncPhones,
} from './support/syncFixture.js';

/** Resolves a phone that has uploaded an Olympic plan, and an offline one in onboarding. */
async function startWithSecondOnboarding(t) {
  const { signInPhone } = await startSyncFixture(t);
  const phones = [await signInPhone(), await signInPhone()];
  disconnectPhone(phones[1]);
  finishOnboarding(phones[0]);
  await syncPhones(phones[0]);
  return phones;
}

async function answerWithOwnPlan(t, overrides, answer) {
  const [phone, secondPhone] = await startWithSecondOnboarding(t);
  finishOnboarding(secondPhone, overrides);
  logFirstSession(secondPhone);
  await syncPhones(secondPhone);
  secondPhone.actions.answerPlanOffer(answer);
  await syncPhones(secondPhone, phone);
  return [phone, secondPhone];
}

test('a phone in onboarding is offered the plan that it pulls', async (t) => {
  const [, secondPhone] = await startWithSecondOnboarding(t);

  await syncPhones(secondPhone);

  assert.equal(secondPhone.state.status, 'planOffered');
});

test('a phone in onboarding that accepts the offer has the same plan', async (t) => {
  const [phone, secondPhone] = await startWithSecondOnboarding(t);
  await syncPhones(secondPhone);

  secondPhone.actions.answerPlanOffer({ isReplaced: false });

  assert.deepEqual(getSharedTraining(secondPhone), getSharedTraining(phone));
});

test('a second plan is not uploaded before the answer, even after a restart', async (t) => {
  const [, secondPhone] = await startWithSecondOnboarding(t);
  finishOnboarding(secondPhone, { race: { distance: 'half' } });
  await syncPhones(secondPhone);

  assert.deepEqual(await listUploads(secondPhone, () => secondPhone.launch()), []);
  assert.equal(secondPhone.state.offeredPlan.race.distance, 'olympic');
});

for (const [isReplaced, expectedDistance] of [
  [false, 'olympic'],
  [true, 'half'],
]) {
  test(`isReplaced ${isReplaced} gives both phones the ${expectedDistance} race and the log`, async (t) => {
    const phones = await answerWithOwnPlan(t, { race: { distance: 'half' } }, { isReplaced });

    assert.equal(phones[0].training.race.distance, expectedDistance);
    assert.equal(phones[0].training.logs.length, 1);
    assert.deepEqual(getSharedTraining(phones[0]), getSharedTraining(phones[1]));
  });
}

test("a threshold left blank in the replacing plan keeps the account's value", async (t) => {
  const [phone] = await answerWithOwnPlan(t, { profile: { ftpW: null } }, { isReplaced: true });

  assert.equal(phone.training.profile.ftpW, 200);
});

test('a phone is not offered its own plan after a lost reply', async (t) => {
  const phone = await (await startSyncFixture(t)).signInPhone();
  await runWithLostReply(phone, 'PUT /plan', () => finishOnboarding(phone));

  await syncPhones(phone);

  assert.equal(phone.state.status, 'ready');
});
