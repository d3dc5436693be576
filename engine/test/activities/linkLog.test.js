import assert from 'node:assert/strict';
import { test } from 'node:test';

import pick from 'lodash/pick.js';

import {
  addUnplannedLog,
  importActivities,
  linkLog,
  listLinkableLogs,
  logSession,
  removeSourceActivities,
  unlinkActivity,
} from '../../src/index.js';
import { listNotices } from '../adaptation/fixedPlan.js';
import { createTestContext, createTestState, listTestSessions } from '../support/fixtures.js';
import {
  CONTEXT,
  createActivity,
  createDayState,
  DATE,
  getDaySession,
  importBatch,
  listLinkedIds,
  listUnplannedIds,
  RUN_SESSION_ID,
  RUN_STATE,
} from './builders.js';

const PREVIOUS_DATE = '2027-03-01';
const EARLY_RUN = createActivity('strava:1', { localDate: PREVIOUS_DATE, durationMin: 60 });
const EARLY_STATE = importBatch(RUN_STATE, EARLY_RUN);
const LINK = { logId: 'log:strava:1', sessionId: RUN_SESSION_ID };
const LINKED_STATE = linkLog(EARLY_STATE, LINK, createTestContext(PREVIOUS_DATE));

function listOfferedLinks(state, today = DATE) {
  return listNotices(state, 'linkOffered', today).map((offer) => pick(offer, 'logId', 'sessionId'));
}

test('a run a day early is offered for the session that it eased, and is not linked', () => {
  assert.equal(getDaySession(EARLY_STATE).status, 'eased');
  assert.deepEqual(listOfferedLinks(EARLY_STATE), [LINK]);
});

for (const [fields, expectedLinks] of [
  [{ localDate: '2027-03-04' }, [LINK]],
  [{ localDate: '2027-03-05' }, []],
  [{ localDate: '2027-03-04', sport: 'bike' }, []],
  [{ localDate: '2027-03-04', durationMin: 20 }, []],
]) {
  test(`an activity with ${JSON.stringify(fields)} brings ${expectedLinks.length} offer(s)`, () => {
    const context = createTestContext('2027-03-05');
    const state = importActivities(RUN_STATE, [createActivity('strava:1', fields)], context);
    assert.deepEqual(listOfferedLinks(state, context.today), expectedLinks);
  });
}

test('a log on the date of the race is not offered for the last session before it', () => {
  const state = createTestState();
  const { date } = state.race;
  const { sport, durationMin } = listTestSessions(state).at(-1);
  const log = { date, sport, actualDurationMin: durationMin };
  assert.deepEqual(
    listOfferedLinks(addUnplannedLog(state, log, createTestContext(date)), date),
    [],
  );
});

test('an unlinked activity is not offered', () => {
  const state = unlinkActivity(LINKED_STATE, { activityId: 'strava:1' }, CONTEXT);
  assert.deepEqual(listOfferedLinks(state), []);
});

test('linkLog finishes the session on the date of the log, which counts once', () => {
  const { status, date, log } = getDaySession(LINKED_STATE);
  assert.deepEqual([status, date, log.actualDurationMin], ['done', PREVIOUS_DATE, 60]);
  assert.deepEqual(listUnplannedIds(LINKED_STATE), []);
});

test('the snapshot is not eased by the linked log', () => {
  assert.equal(getDaySession(LINKED_STATE).durationMin, 45);
});

test('a closer activity does not take a session that the athlete linked', () => {
  const fields = { localDate: PREVIOUS_DATE, time: '18:00:00', durationMin: 45 };
  const state = importBatch(LINKED_STATE, createActivity('strava:2', fields));
  assert.deepEqual(listLinkedIds(getDaySession(state).log), ['strava:1']);
});

test('a link persists through a disconnect and a reconnect', () => {
  const removedState = removeSourceActivities(LINKED_STATE, { source: 'strava' }, CONTEXT);
  const state = importBatch(removedState, { ...EARLY_RUN, durationSec: 6000 });
  assert.deepEqual(listLinkedIds(getDaySession(state).log), ['strava:1']);
});

test('a manual log keeps its entered fields', () => {
  const fields = { actualDurationMin: 50, distanceM: 9000, feel: 2, rough: true };
  const input = { date: PREVIOUS_DATE, sport: 'run', ...fields };
  const loggedState = addUnplannedLog(RUN_STATE, input, CONTEXT);
  const state = linkLog(loggedState, { ...LINK, logId: loggedState.logs[0].id }, CONTEXT);
  assert.deepEqual(pick(getDaySession(state).log, Object.keys(fields)), fields);
});

test('linking a ride to a brick also links the run that followed it', () => {
  const run = createActivity('strava:2', { localDate: PREVIOUS_DATE, time: '08:05:00' });
  const ride = { ...EARLY_RUN, sport: 'bike' };
  const importedState = importBatch(createDayState({ brick: 120 }), ride, run);
  const state = linkLog(importedState, { ...LINK, sessionId: `${DATE}:bike` }, CONTEXT);
  assert.deepEqual(listLinkedIds(getDaySession(state, 'bike').log), ['strava:1', 'strava:2']);
});

const MARKED_DONE_STATE = importBatch(
  logSession(RUN_STATE, { sessionId: RUN_SESSION_ID, feel: 2 }, CONTEXT),
  createActivity('strava:1', { durationMin: 72 }),
);

test('a 72-minute recording is offered for a 45-minute session that was marked done', () => {
  assert.deepEqual(listOfferedLinks(MARKED_DONE_STATE), [LINK]);
});

test('linking a recording to a session that was marked done keeps its feel', () => {
  const { log } = getDaySession(linkLog(MARKED_DONE_STATE, LINK, CONTEXT));
  assert.deepEqual([log.actualDurationMin, log.feel], [72, 2]);
});

test('listLinkableLogs has a 48-minute swim for a 30-minute session, and no other sport', () => {
  const state = importBatch(
    createDayState({ swim: 30 }),
    createActivity('health:a', { sport: 'swim' }),
    createActivity('health:b'),
  );
  const logs = listLinkableLogs(state, getDaySession(state, 'swim'), CONTEXT);
  assert.deepEqual(logs.map(listLinkedIds), [['health:a']]);
});

for (const [description, state, sessionId, code] of [
  [
    'another sport',
    importBatch(RUN_STATE, { ...EARLY_RUN, sport: 'bike' }),
    RUN_SESSION_ID,
    'logNotLinkable',
  ],
  ['a session eight days away', EARLY_STATE, '2027-03-09:run', 'logNotLinkable'],
  ['a finished session', logSession(EARLY_STATE, LINK, CONTEXT), RUN_SESSION_ID, 'sessionFinished'],
]) {
  test(`linkLog refuses ${description} with ${code}`, () => {
    assert.throws(() => linkLog(state, { ...LINK, sessionId }, CONTEXT), { code });
  });
}
