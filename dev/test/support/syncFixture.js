import assert from 'node:assert/strict';
import { mock } from 'node:test';

import { addDays, COLLECTION_NAMES, isLocalOnlyRecord, listDates } from '@tercet/engine';
import {
  createTestProfile,
  createTestRace,
  listTestSessions,
  START_DATE,
} from '@tercet/engine/test/support/fixtures.js';
import { listUnloggedSessionIds } from '@tercet/engine/test/support/merges.js';
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import sortBy from 'lodash/sortBy.js';

import { FAULTS, startFaultProxy } from './faultProxy.js';
import { createTestPhone, startTestApi } from './testPhone.js';

export const EMAIL = 'athlete@example.com';
export const OTHER_EMAIL = 'other@example.com';

/**
 * Starts the real API for one test, and stops the clock at 09:00 on START_DATE, so that no retry
 * timer fires. Each phone reaches the API through its own `proxy`.
 */
export async function startSyncFixture(testContext, serverOptions) {
  mock.timers.enable({ apis: ['Date', 'setTimeout'], now: new Date(`${START_DATE}T09:00`) });
  const server = await startTestApi(serverOptions);
  const phones = [];
  testContext.after(async () => {
    for (const phone of phones) await phone.actions.stop().then(phone.proxy.stop);
    await server.stop();
    mock.timers.reset();
  });

  async function launchPhone(serviceOverrides, interceptor = FAULTS.none) {
    const proxy = Object.assign(await startFaultProxy(server.url), { interceptor });
    const phone = Object.assign(createTestPhone(proxy.url, serviceOverrides), { proxy });
    phones.push(phone);
    await phone.launch();
    return phone;
  }

  function launchOfflinePhone(serviceOverrides) {
    return launchPhone(serviceOverrides, FAULTS.droppedRequest);
  }

  async function signInPhone() {
    const phone = await launchPhone();
    await phone.signIn(EMAIL);
    await syncPhones(phone);
    return phone;
  }

  async function onboardPhone(overrides) {
    const phone = await signInPhone();
    finishOnboarding(phone, overrides);
    await syncPhones(phone);
    return phone;
  }

  return { launchPhone, launchOfflinePhone, signInPhone, onboardPhone };
}

/** Resolves two phones that hold the same synced plan and are both offline. */
export async function startOfflinePhones(testContext, overrides) {
  const { onboardPhone, signInPhone } = await startSyncFixture(testContext);
  const phones = [await onboardPhone(overrides), await signInPhone()];
  for (const phone of phones) disconnectPhone(phone);
  return phones;
}

export function finishOnboarding(phone, { profile, race } = {}) {
  const input = { profile: createTestProfile(profile), race: createTestRace(race) };
  phone.actions.createTrainingState(input);
}

export function setClock(localTime) {
  mock.timers.setTime(new Date(localTime).getTime());
}

export function disconnectPhone(phone) {
  phone.proxy.interceptor = FAULTS.droppedRequest;
}

/** Answers requests to route through interceptor, and forwards the others. */
export function interceptRoute(phone, route, interceptor) {
  phone.proxy.interceptor = (request) =>
    request.route === route ? interceptor(request) : request.forward();
}

/** Runs callback while the next request to route is on its way to the server. */
export function runDuringRequest(phone, route, callback) {
  interceptRoute(phone, route, async ({ forward }) => {
    phone.proxy.interceptor = FAULTS.none;
    await callback();
    return forward();
  });
}

/** The server stores the upload that callback causes, but phone goes offline before the reply. */
export async function runWithLostReply(phone, route, callback) {
  interceptRoute(phone, route, (request) => {
    disconnectPhone(phone);
    return FAULTS.lostResponse(request);
  });
  callback();
  await phone.actions.syncNow();
}

export async function syncPhones(...phones) {
  for (const phone of phones) {
    phone.proxy.interceptor = FAULTS.none;
    await phone.actions.syncNow();
    assert.equal(phone.state.sync.errorCode, null);
  }
}

/** Resolves the requests with a body that phone sends to sync the change that callback makes. */
export async function listUploads(phone, callback) {
  phone.proxy.requests.length = 0;
  await callback();
  await syncPhones(phone);
  return phone.proxy.requests.filter(({ route, body }) => body && !route.includes('/auth/'));
}

export function logFirstSession(phone, fields) {
  const [session] = listTestSessions(phone.training, { fromDate: START_DATE, toDate: START_DATE });
  phone.actions.logSession({ sessionId: session.id, actualDurationMin: 40, ...fields });
}

/** Logs every session that phone shows on date, and returns their ids. */
export function logDay(phone, date) {
  const { today } = phone.actions.getContext();
  const sessions = listTestSessions(phone.training, { fromDate: date, toDate: date }, today);
  for (const { id: sessionId, durationMin } of sessions) {
    phone.actions.logSession({ sessionId, actualDurationMin: durationMin });
  }
  return map(sessions, 'id');
}

/** Calls logDay on the evening of each date, and leaves the clock on the morning after toDate. */
export function logDays(phone, fromDate, toDate) {
  for (const date of listDates(fromDate, toDate)) {
    setClock(`${date}T18:00`);
    logDay(phone, date);
  }
  setClock(`${addDays(toDate, 1)}T09:00`);
}

export function listMissedSessionIds({ training, actions }) {
  return listUnloggedSessionIds(training, START_DATE, actions.getContext().today);
}

/** Returns the training state that phone shares with other phones, in a canonical order. */
export function getSharedTraining(phone) {
  return mapValues(phone.training, (value, name) => {
    if (!COLLECTION_NAMES.includes(name)) return value;
    const records = value.filter((record) => !isLocalOnlyRecord(name, record));
    return sortBy(records, 'id');
  });
}

export function addRun(phone, actualDurationMin) {
  phone.actions.addUnplannedLog({ date: START_DATE, sport: 'run', actualDurationMin });
}

export function listLoggedMinutes(phone) {
  return map(phone.training.logs, 'actualDurationMin').sort();
}
