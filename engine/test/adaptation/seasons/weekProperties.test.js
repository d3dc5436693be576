// What holds for every adapted week and query in seasons with random disruptions.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import groupBy from 'lodash/groupBy.js';
import keyBy from 'lodash/keyBy.js';
import pick from 'lodash/pick.js';
import sumBy from 'lodash/sumBy.js';
import uniqBy from 'lodash/uniqBy.js';

import {
  addDays,
  answerUnloggedSessions,
  getNotices,
  getWeekday,
  RECORD_SCHEMAS,
} from '../../../src/index.js';
import { AVAILABILITY_RULES } from '../../plan/rules/availabilityRules.js';
import {
  createTestContext,
  getBaselineWeeks,
  getTestWeeks,
  listTestSessions,
} from '../../support/fixtures.js';
import { sampleDisruptedSeasons } from './seasons.js';

const SEASONS = sampleDisruptedSeasons(25);
const VIEW_INTERVAL_DAYS = 37;
const DISCIPLINES = { brick: 'bike', dryland: 'swim' };

/** The whole of Plan, as it was seen on some mornings of each season. */
const VIEWS = SEASONS.flatMap(({ days }, seasonIndex) =>
  days
    .filter((_, dayIndex) => (dayIndex + seasonIndex) % VIEW_INTERVAL_DAYS === 0)
    .map(({ state, date }) => {
      return {
        label: `season ${seasonIndex} on ${date}`,
        state,
        date,
        weeks: getTestWeeks(state, {}, date),
      };
    }),
);

function listSessions(weeks) {
  return weeks.flatMap((week) => week.sessions);
}

function testViews(name, assertView) {
  test(name, () => VIEWS.forEach(assertView));
}

testViews('no session falls on restDay', ({ state, weeks }) => {
  for (const { id, date } of listSessions(weeks)) {
    assert.notEqual(getWeekday(date), state.profile.restDay, id);
  }
});

testViews('a day has at most two sessions, in different sports', ({ label, weeks }) => {
  for (const [date, sessions] of Object.entries(groupBy(listSessions(weeks), 'date'))) {
    const sportCount = uniqBy(sessions, ({ sport }) => DISCIPLINES[sport] ?? sport).length;
    assert.ok(sessions.length <= 2 && sportCount === sessions.length, `${label}, ${date}`);
  }
});

testViews(
  'no two consecutive days have ten hard minutes of riding or running',
  ({ label, weeks }) => {
    const sessions = listSessions(weeks).filter(({ sport }) =>
      ['bike', 'brick', 'run'].includes(sport),
    );
    const sessionsByDate = groupBy(sessions, 'date');
    const isHard = (date) => sumBy(sessionsByDate[date], 'hardMin') >= 10;
    const dates = Object.keys(sessionsByDate).filter(
      (date) => isHard(date) && isHard(addDays(date, 1)),
    );
    assert.deepEqual(dates, [], label);
  },
);

for (const [name, assertRule] of Object.entries(AVAILABILITY_RULES)) testViews(name, assertRule);

testViews(
  'a session with another title or durationMin than the baseline has a reason',
  ({ label, state, weeks }) => {
    const baselineSessions = keyBy(listSessions(getBaselineWeeks(state)), 'id');
    const getContent = (session) => pick(session, 'id', 'title', 'durationMin');
    for (const session of listSessions(weeks).filter(({ reasons }) => reasons.length === 0)) {
      assert.deepEqual(getContent(session), getContent(baselineSessions[session.id]), label);
    }
  },
);

testViews(
  'a query of one week equals that week of the full query',
  ({ state, date, weeks }, viewIndex) => {
    for (const week of weeks.filter(({ index }) => index <= 30 && (index + viewIndex) % 3 === 0)) {
      const range = { fromDate: week.endDate, toDate: week.endDate };
      assert.deepEqual(getTestWeeks(state, range, date), [week]);
    }
  },
);

test('at the end of a season, each day is prescribed as it was on its own morning', () => {
  const getContent = (session) => pick(session, 'id', 'title', 'durationMin', 'zone', 'hardMin');
  SEASONS.forEach(({ state, days }) => {
    const toDate = days.at(-1).date;
    const sessionsByDate = groupBy(listTestSessions(state, { toDate }, addDays(toDate, 1)), 'date');
    for (const { date, sessions } of days) {
      assert.deepEqual((sessionsByDate[date] ?? []).map(getContent), sessions.map(getContent));
    }
  });
});

test('each log of a season parses unchanged with its schema', () => {
  for (const log of SEASONS.flatMap(({ state }) => state.logs)) {
    assert.deepEqual(RECORD_SCHEMAS.logs.parse(log), log);
  }
});

function findQuestion(state, date) {
  return getNotices(state, createTestContext(date)).find(({ type }) => type === 'unloggedSessions');
}

const ASKED_VIEWS = VIEWS.map((view) => ({
  ...view,
  notice: findQuestion(view.state, view.date),
})).filter(({ notice }) => notice);

function answerQuestion({ state, date }, doneSessionIds) {
  return findQuestion(
    answerUnloggedSessions(state, { doneSessionIds }, createTestContext(date)),
    date,
  );
}

test('answering that all the unlogged sessions were done ends the question', () => {
  assert.ok(ASKED_VIEWS.length > 0);
  for (const view of ASKED_VIEWS) {
    const doneSessionIds = view.notice.sessions.map(({ id }) => id);
    assert.equal(answerQuestion(view, doneSessionIds)?.id, undefined, view.label);
  }
});

test('after answering that they were missed, only earlier sessions can be asked about', () => {
  for (const view of ASKED_VIEWS) {
    const sessions = answerQuestion(view, [])?.sessions ?? [];
    assert.ok(
      sessions.every(({ date }) => date < view.notice.sessions[0].date),
      view.label,
    );
  }
});
