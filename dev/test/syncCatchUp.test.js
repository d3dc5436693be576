// One phone changes the rest day offline and logs. The other answers "I did them" for the old plan.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { getLog, getNotices } from '@tercet/engine';
import { START_DATE } from '@tercet/engine/test/support/fixtures.js';
import map from 'lodash/map.js';
import reject from 'lodash/reject.js';

import {
  listMissedSessionIds,
  logDay,
  logDays,
  setClock,
  startOfflinePhones,
  syncPhones,
} from './support/syncFixture.js';

// A session of the old plan, on the new rest day.
const OLD_SESSION_ID = '2027-03-09:run';

function listLoggedSessionIds({ training }) {
  return map(reject(training.logs, 'deletedAt'), 'sessionId').sort();
}

function answerAllDone({ training, actions }) {
  const { sessions } = getNotices(training, actions.getContext()).find(
    ({ type }) => type === 'unloggedSessions',
  );
  actions.answerUnloggedSessions({ doneSessionIds: map(sessions, 'id') });
}

async function startAfterAnswer(t, { lastLoggedDate }) {
  const [loggingPhone, answeringPhone] = await startOfflinePhones(t);
  loggingPhone.actions.updateProfile({ restDay: 2 });
  logDays(loggingPhone, START_DATE, lastLoggedDate);
  setClock('2027-03-17T09:00');
  answerAllDone(answeringPhone);
  return { loggingPhone, answeringPhone };
}

for (const phoneNames of [
  ['loggingPhone', 'answeringPhone'],
  ['answeringPhone', 'loggingPhone'],
]) {
  const syncInOrder = (phones) =>
    syncPhones(...[...phoneNames, ...phoneNames].map((name) => phones[name]));

  test(`an answer adds nothing to a fully logged plan, ${phoneNames[0]} first`, async (t) => {
    const phones = await startAfterAnswer(t, { lastLoggedDate: '2027-03-16' });
    const expectedIds = listLoggedSessionIds(phones.loggingPhone);

    await syncInOrder(phones);

    assert.deepEqual(Object.values(phones).map(listLoggedSessionIds), [expectedIds, expectedIds]);
  });

  test(`an answer completes a partly logged plan, ${phoneNames[0]} first`, async (t) => {
    const phones = await startAfterAnswer(t, { lastLoggedDate: '2027-03-07' });

    await syncInOrder(phones);

    assert.deepEqual(listMissedSessionIds(phones.answeringPhone), []);
    assert.equal(listLoggedSessionIds(phones.answeringPhone).length, 20);
  });

  test(`only today's logs are added by a phone that also answers, ${phoneNames[0]} first`, async (t) => {
    const phones = await startAfterAnswer(t, { lastLoggedDate: '2027-03-16' });
    const todayIds = logDay(phones.answeringPhone, '2027-03-17');
    const expectedIds = [...listLoggedSessionIds(phones.loggingPhone), ...todayIds].sort();

    await syncInOrder(phones);

    assert.deepEqual(listLoggedSessionIds(phones.loggingPhone), expectedIds);
  });

  test(`an answer's log that was then rated stays, ${phoneNames[0]} first`, async (t) => {
    const phones = await startAfterAnswer(t, { lastLoggedDate: '2027-03-16' });
    phones.answeringPhone.actions.logSession({ sessionId: OLD_SESSION_ID, feel: 4 });

    await syncInOrder(phones);

    assert.equal(getLog(phones.loggingPhone.training, `log:${OLD_SESSION_ID}`).feel, 4);
  });
}

test('answers on both phones count the sessions of the plan that syncs first', async (t) => {
  const phones = await startOfflinePhones(t);
  phones[0].actions.updateProfile({ restDay: 2 });
  setClock('2027-03-17T09:00');
  phones.forEach(answerAllDone);
  const expectedIds = listLoggedSessionIds(phones[0]);

  await syncPhones(...phones, ...phones);

  assert.deepEqual(listLoggedSessionIds(phones[0]), expectedIds);
});
