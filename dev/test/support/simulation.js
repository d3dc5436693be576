// Two phones edit one account while their requests fail. The proxy holds each sync request until an
// operation releases it, so the requests of both phones interleave in an order that the seed fixes.
import { setImmediate } from 'node:timers/promises';

import { COLLECTION_NAMES, CommandError } from '@tercet/engine';
import { constantFrom, nat, noBias, oneof, record, sample } from 'fast-check';
import merge from 'lodash/merge.js';

import { FAULTS } from './faultProxy.js';
import { EDITS } from './simulationEdits.js';
import {
  finishOnboarding,
  getSharedTraining,
  setClock,
  startSyncFixture,
  syncPhones,
} from './syncFixture.js';

const OPERATION_COUNT = 1000;
const OPERATION_INTERVAL_MS = 3_600_000;
// The clock of the second phone is two hours slow.
const CLOCK_OFFSETS_MS = [0, -2 * OPERATION_INTERVAL_MS];
const UNHELD_ROUTE_PATTERN = /auth|strava/;

async function releaseRequest(phone, { faultName }) {
  if (!phone.heldRequest) return void phone.actions.syncNow();
  const { request, sendReply } = phone.heldRequest;
  phone.heldRequest = null;
  sendReply(await FAULTS[faultName](request));
}

// A request that the phone has abandoned can still reach the server later.
function abandonRequest(phone) {
  if (phone.heldRequest) phone.abandonedRequests.push(phone.heldRequest.request);
  phone.heldRequest = null;
}

const EVENTS = {
  async restart(phone) {
    abandonRequest(phone);
    await phone.launch();
  },
  async signOut(phone) {
    abandonRequest(phone);
    await phone.actions.signOut();
    await phone.actions.syncNow();
  },
  async deliverAbandonedRequest(phone) {
    await phone.abandonedRequests.pop()?.forward();
  },
};

const OPERATIONS = { ...EDITS, ...EVENTS, releaseRequest };

const operationArbitrary = record({
  name: oneof(
    { weight: 12, arbitrary: constantFrom('releaseRequest') },
    { weight: 7, arbitrary: constantFrom(...Object.keys(EDITS)) },
    { weight: 1, arbitrary: constantFrom('restart', ...Object.keys(EVENTS)) },
  ),
  faultName: oneof(
    { weight: 3, arbitrary: constantFrom('none') },
    { weight: 1, arbitrary: constantFrom(...Object.keys(FAULTS)) },
  ),
  phoneIndex: nat(1),
  value: nat(),
});

async function launchSimulatedPhone({ launchPhone }, email, phoneIndex) {
  let idCount = 0;
  const phone = await launchPhone({ createId: () => `phone${phoneIndex}-${(idCount += 1)}` });
  Object.assign(phone, { heldRequest: null, abandonedRequests: [] });
  phone.proxy.interceptor = (request) => {
    if (UNHELD_ROUTE_PATTERN.test(request.route)) return request.forward();
    return new Promise((sendReply) => (phone.heldRequest = { request, sendReply }));
  };
  await phone.signIn(email);
  finishOnboarding(phone);
  await waitUntilIdle(phone);
  return phone;
}

async function waitUntilIdle(phone) {
  do await setImmediate();
  while (phone.state.sync.isSyncing && !phone.heldRequest);
}

/** Random edits include invalid ones, which the engine refuses. */
async function runOperation(phone, operation) {
  try {
    return await OPERATIONS[operation.name](phone, operation);
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
  }
}

/** Returns `[key, updatedAt]` for each shared record of phone, with keys such as `logs/<id>`. */
export function listRecordVersions(phone) {
  const training = getSharedTraining(phone);
  return COLLECTION_NAMES.flatMap((name) =>
    training[name].map(({ id, updatedAt }) => [`${name}/${id}`, updatedAt]),
  );
}

function trackLatestVersions(latestUpdatedAts, phone) {
  for (const [key, updatedAt] of listRecordVersions(phone)) {
    if (updatedAt > (latestUpdatedAts[key] ?? '')) latestUpdatedAts[key] = updatedAt;
  }
}

/**
 * Runs the operations, and then syncs with no faults. Resolves both phones, a new phone that signed
 * in afterwards, the greatest `updatedAt` that each record ever had, and the expected profile fields.
 */
export async function runSimulation(testContext, { seed, databaseUrl }) {
  const fixture = await startSyncFixture(testContext, { databaseUrl });
  const email = `athlete${seed}@example.com`;
  const phones = [
    await launchSimulatedPhone(fixture, email, 0),
    await launchSimulatedPhone(fixture, email, 1),
  ];
  const latestUpdatedAts = {};
  const expectedProfileFields = {};
  let timeMs = Date.now();

  for (const operation of sample(noBias(operationArbitrary), { seed, numRuns: OPERATION_COUNT })) {
    const phone = phones[operation.phoneIndex];
    timeMs += OPERATION_INTERVAL_MS;
    setClock(timeMs + CLOCK_OFFSETS_MS[operation.phoneIndex]);
    merge(expectedProfileFields, await runOperation(phone, operation));
    await waitUntilIdle(phone);
    if (!phone.state.account) await phone.signIn(email);
    await waitUntilIdle(phone);
    trackLatestVersions(latestUpdatedAts, phone);
  }

  // A new token cancels the request that the proxy still holds.
  for (const phone of phones) await phone.signIn(email).then(() => syncPhones(phone));
  // A pull can merge duplicate activities, which is a further change to pass on.
  for (const phone of [...phones, ...phones]) {
    await syncPhones(phone);
    trackLatestVersions(latestUpdatedAts, phone);
  }
  const newPhone = await fixture.launchPhone();
  await newPhone.signIn(email);
  await syncPhones(newPhone);
  return { phones, newPhone, latestUpdatedAts, expectedProfileFields };
}
