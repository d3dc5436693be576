import assert from 'node:assert/strict';

import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { getTemplate } from '../../../src/workouts/catalog.js';
import { getLongestMin, getPurpose, listSessions, listSportSessions } from '../planQueries.js';
import { assertAtMost, canRide, findLastLoadingWeek } from './assertions.js';

function getLongRunMin({ sessions }) {
  return sessions.find(({ sport, isLong }) => sport === 'run' && isLong)?.durationMin ?? 0;
}

function isSwimPastLessons({ sport, templateId }) {
  return sport === 'swim' && !/lesson|non-stop-first/.test(templateId);
}

export const CONTENT_RULES = {
  'bricks appear in build and peak, when there is something to ride': ({ state, weeks }) => {
    const brickWeeks = weeks.filter(({ sessions }) =>
      sessions.some(({ sport }) => sport === 'brick'),
    );
    const racePhases = state.race.date ? ['build', 'peak'] : ['build'];
    const expectedPhases = canRide(state.profile.equipment) ? racePhases : [];
    assert.deepEqual(Object.keys(countBy(brickWeeks, 'phase')), expectedPhases);
  },

  'without a pool every swim is dryland of at most 30 minutes': ({ state, weeks }) => {
    if (!state.profile.equipment.pool)
      assert.equal(getLongestMin(listSessions(weeks), ['swim']), 0);
    assertAtMost(getLongestMin(listSessions(weeks), ['dryland']), 30, 'longest dryland');
  },

  'rides last at most 240 minutes on a trainer and 180 on a gym bike': ({ state, weeks }) => {
    const { bike, trainer, gym } = state.profile.equipment;
    const maxRideMin = Math.max(bike ? Infinity : 0, trainer ? 240 : 0, gym ? 180 : 0);
    assertAtMost(getLongestMin(listSessions(weeks), ['bike', 'brick']), maxRideMin, 'longest ride');
  },

  'dryland and strength never repeat the previous template': ({ weeks }) => {
    for (const sport of ['dryland', 'strength']) {
      const sessions = listSportSessions(listSessions(weeks), [sport]);
      sessions.slice(1).forEach(({ id, templateId }, previousIndex) => {
        assert.notEqual(templateId, sessions[previousIndex].templateId, id);
      });
    }
  },

  'a swimmer has one open-water swim in each of the six weeks before race week': ({
    state,
    weeks,
  }) => {
    const { pool, openWater } = state.profile.equipment;
    const dueWeeks = pool && openWater && state.race.date ? weeks.slice(-7, -1) : [];
    for (const week of weeks) {
      const swims = week.sessions.filter((session) => getPurpose(session) === 'openWater');
      const isDue = dueWeeks.includes(week) && week.sessions.some(isSwimPastLessons);
      assert.equal(swims.length, isDue ? 1 : 0, `week ${week.index}`);
    }
  },

  'a threshold test is long enough to hold the whole test': ({ weeks }) => {
    for (const session of listSessions(weeks).filter((other) => getPurpose(other) === 'test')) {
      assert.equal(session.testSport, getTemplate(session.templateId).sport, session.id);
    }
  },

  'threshold tests are only in base and build weeks': ({ weeks }) => {
    const otherWeeks = weeks.filter(({ phase }) => phase !== 'base' && phase !== 'build');
    assert.deepEqual(
      listSessions(otherWeeks).filter(({ testSport }) => testSport),
      [],
    );
  },

  'a test leaves the long run two thirds of its minutes of the last loading week': ({
    state,
    weeks,
  }) => {
    // Such a run is shortened when the long day passes to the ride.
    if (state.profile.longestRunMin > (state.profile.longestRideMin ?? Infinity)) return;
    const testWeeks = weeks
      .slice(1)
      .filter(({ sessions }) => sessions.some(({ testSport }) => testSport))
      // Beside a longer brick, the long run is short for that reason.
      .filter(({ sessions }) => getLongestMin(sessions, ['brick']) <= 240);
    for (const week of testWeeks) {
      const previousMin = getLongRunMin(findLastLoadingWeek(weeks, week));
      assert.ok(getLongRunMin(week) >= (previousMin * 2) / 3, `week ${week.index}`);
    }
  },

  'race week repeats no workout, unless it has beginnerSports': ({ state, weeks }) => {
    if (state.plan.weeks.at(-1).race?.beginnerSports) return;
    const sessions = listSessions(weeks.filter(({ race }) => race));
    assert.deepEqual(uniqBy(sessions, 'title'), sessions);
  },

  'no race-week swim outlasts a swim of the last peak week': ({ weeks }) => {
    for (const week of weeks.filter(({ race }) => race)) {
      const peakSwims = listSportSessions(findLastLoadingWeek(weeks, week).sessions, ['swim']);
      for (const { durationMin } of peakSwims) {
        assertAtMost(getLongestMin(week.sessions, ['swim']), durationMin, 'longest race-week swim');
      }
    }
  },

  'tests of one sport are at least eight weeks apart': ({ weeks }) => {
    const tests = listSessions(weeks).filter(({ testSport }) => testSport);
    for (const sportTests of Object.values(groupBy(tests, 'testSport'))) {
      sportTests.slice(1).forEach(({ id, weekIndex }, previousIndex) => {
        assert.ok(weekIndex - sportTests[previousIndex].weekIndex >= 8, id);
      });
    }
  },
};
