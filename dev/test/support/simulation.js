// Two phones edit one account while their requests fail. The proxy holds each sync request until an
// operation releases it, so the requests of both phones interleave in an order that the seed fixes.
import { setImmediate } from 'node:timers/promises';

import { addDays, COLLECTION_NAMES, CommandError, getWeekday } from '@tercet/engine';
import { constantFrom, nat, noBias, oneof, record, sample } from 'fast-check';
import difference from 'lodash/difference.js';
import merge from 'lodash/merge.js';

import { FAULTS } from './faultProxy.js';
import { EDITS } from './simulationEdits.js';
import {
  finishOnboarding,
  getSharedTraining,
  logDay,
  setClock,
  startSyncFixture,
  syncPhones,
} from './syncFixture.js';

const OPERATION_COUNT = 1000;
const OPERATION_INTERVAL_MS = 3_600_000;
const MAX_OFFLINE_OPERATION_COUNT = 150;
// The clock of the second phone is two hours slow.
const CLOCK_OFFSETS_MS = [0, -2 * OPERATION_INTERVAL_MS];
const PASS_THROUGH_ROUTE_PATTERN = /auth|strava/;

async function releaseRequest(phone, { faultName }) {
  if (!phone.heldRequest) return void phone.actions.syncNow();
  const { request, sendReply } = phone.heldRequest;
  phone.heldRequest = null;
  const isOffline = Date.now() < phone.offlineUntilMs;
  sendReply(await FAULTS[isOffline ? 'droppedRequest' : faultName](request));
}

// A request that the phone has abandoned can still reach the server later.
function abandonRequest(phone) {
  if (phone.heldRequest) phone.abandonedRequests.push(phone.heldRequest.request);
  phone.heldRequest = null;
}

const EVENTS = {
  async restartApp(phone) {
    abandonRequest(phone);
    await phone.launch();
  },
  async signOut(phone) {
    abandonRequest(phone);
    await phone.actions.signOut();
    await phone.actions.syncNow();
  },
  disconnectNetwork(phone, { value }) {
    phone.offlineUntilMs =
      Date.now() + (value % MAX_OFFLINE_OPERATION_COUNT) * OPERATION_INTERVAL_MS;
  },
  async deliverAbandonedRequest(phone) {
    await phone.abandonedRequests.pop()?.forward();
  },
};

/** Logs all of yesterday's sessions, which must then never show a missed one. */
function completeYesterday(phone, { phoneIndex }) {
  const date = addDays(phone.actions.getContext().today, -1);
  // The athlete alternates between the phones.
  if (getWeekday(date) % 2 !== phoneIndex) return;
  phone.completedDays.push({ date, sessionIds: logDay(phone, date) });
}

const OPERATIONS = { ...EDITS, ...EVENTS, releaseRequest, completeYesterday };

const operationArbitrary = record({
  name: oneof(
    { weight: 12, arbitrary: constantFrom('releaseRequest') },
    { weight: 7, arbitrary: constantFrom(...Object.keys(EDITS)) },
    { weight: 3, arbitrary: constantFrom('completeYesterday') },
    { weight: 1, arbitrary: constantFrom('restartApp', ...Object.keys(EVENTS)) },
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
  Object.assign(phone, {
    heldRequest: null,
    abandonedRequests: [],
    completedDays: [],
    loggedDates: new Set(),
  });
  await phone.signIn(email);
  if (phoneIndex === 0) finishOnboarding(phone);
  await syncPhones(phone);
  phone.proxy.interceptor = (request) => {
    if (PASS_THROUGH_ROUTE_PATTERN.test(request.route)) return request.forward();
    return new Promise((sendReply) => (phone.heldRequest = { request, sendReply }));
  };
  return phone;
}

async function waitUntilIdle(phone) {
  do await setImmediate();
  while (phone.state.sync.isSyncing && !phone.heldRequest);
}

/** Random edits include invalid ones, which the engine refuses. */
async function runOperation(phone, operation) {
  const previousLogs = phone.training.logs;
  try {
    const result = OPERATIONS[operation.name](phone, operation);
    for (const { sessionId, date } of difference(phone.training.logs, previousLogs)) {
      if (sessionId) phone.loggedDates.add(date);
    }
    return await result;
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

/** Returns the days that one phone completed and on which the other changed no session log. */
function listCompletedDays(phones) {
  return phones.flatMap(({ completedDays }, phoneIndex) =>
    completedDays.filter(({ date }) => !phones[1 - phoneIndex].loggedDates.has(date)),
  );
}

/**
 * Runs the operations, and then syncs with no faults. Resolves both phones, a new phone that signed
 * in afterwards, the greatest `updatedAt` that each record ever had, the expected profile fields and
 * the result of listCompletedDays.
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
  const completedDays = listCompletedDays(phones);
  return { phones, newPhone, latestUpdatedAts, expectedProfileFields, completedDays };
}
