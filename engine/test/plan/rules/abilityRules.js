import assert from 'node:assert/strict';

import { getTemplate } from '../../../src/workouts/catalog.js';
import { getLongestStepM } from '../../support/fixtures.js';
import { getLongestMin, listSessions, listSportSessions } from '../planQueries.js';
import { assertAtMost } from './assertions.js';

const ABILITIES = [
  { sport: 'swim', field: 'longestSwimM', beginnerLimit: 400 },
  { sport: 'bike', field: 'longestRideMin', beginnerLimit: 45 },
  { sport: 'run', field: 'longestRunMin', beginnerLimit: 20 },
];

function isForBeginners({ templateId }) {
  return getTemplate(templateId).audience === 'beginner';
}

export const ABILITY_RULES = {
  'week 1 passes no stated longestRideMin or longestRunMin of 30 or more': ({ state, weeks }) => {
    for (const { sport, field } of ABILITIES.slice(1)) {
      const maxMin = Math.max(30, state.profile[field] ?? Infinity);
      assertAtMost(getLongestMin(weeks[0].sessions, [sport]), maxMin, `first ${sport}`);
    }
  },

  'a stated length alone decides whether week 1 has beginner swims and runs': ({
    state,
    weeks,
  }) => {
    for (const { sport, field, beginnerLimit } of ABILITIES) {
      if (state.profile[field] === null || sport === 'bike') continue;
      for (const session of listSportSessions(weeks[0].sessions, [sport])) {
        assert.equal(isForBeginners(session), state.profile[field] < beginnerLimit, session.id);
      }
    }
  },

  'a sport stated at its beginner limit or above never has a beginner workout': ({
    state,
    weeks,
  }) => {
    for (const { sport, field, beginnerLimit } of ABILITIES) {
      if (state.profile[field] < beginnerLimit) continue;
      const sessions = listSportSessions(listSessions(weeks), [sport]);
      assert.equal(sessions.find(isForBeginners)?.id, undefined);
    }
  },

  'the longest swim step grows from longestSwimM by at most half or 50 m': ({ state, weeks }) => {
    let longestM = state.profile.longestSwimM ?? Infinity;
    for (const swim of listSportSessions(listSessions(weeks), ['swim'])) {
      assertAtMost(getLongestStepM(swim), Math.max(1.5 * longestM, longestM + 50), swim.id);
      longestM = Math.max(longestM, getLongestStepM(swim));
    }
  },

  'a swim test waits for a continuous swim of 400 m': ({ state, weeks }) => {
    let longestM = state.profile.longestSwimM ?? Infinity;
    for (const swim of listSportSessions(listSessions(weeks), ['swim'])) {
      assert.ok(!swim.testSport || longestM >= 400, swim.id);
      longestM = Math.max(longestM, getLongestStepM(swim));
    }
  },

  'the running interval of run-walks and their bricks never gets shorter': ({ weeks }) => {
    const sessions = listSportSessions(listSessions(weeks), ['run', 'brick']).filter(({ title }) =>
      /run-walk/i.test(title),
    );
    const intervalsSec = sessions.map(
      ({ steps }) => steps.find((step) => step.steps).steps[0].durationSec,
    );
    intervalsSec.slice(1).forEach((intervalSec, previousIndex) => {
      assertAtMost(intervalsSec[previousIndex], intervalSec, sessions[previousIndex].id);
    });
  },

  'no run has hard minutes before the last run-walk': ({ weeks }) => {
    const runs = listSportSessions(listSessions(weeks), ['run']);
    const earlyRuns = runs.slice(0, runs.findLastIndex(isForBeginners) + 1);
    assert.equal(earlyRuns.find(({ hardMin }) => hardMin > 0)?.id, undefined);
  },

  'the race has each stated sport in beginnerSports when it is below its limit': ({ state }) => {
    const { race } = state.plan.weeks.at(-1);
    for (const { sport, field, beginnerLimit } of ABILITIES) {
      if (!race || state.profile[field] === null) continue;
      const isListed = race.beginnerSports?.includes(sport) ?? false;
      assert.equal(isListed, state.profile[field] < beginnerLimit, sport);
    }
  },
};
