// Builders for a plan whose Tuesdays hold known sessions, and for activities on the first of them.
import { importActivities } from '../../src/index.js';
import { createFixedState } from '../adaptation/fixedPlan.js';
import { createTestContext, getTestSession, getTestWeeks } from '../support/fixtures.js';

export const DATE = '2027-03-02';
export const CONTEXT = createTestContext(DATE, '20:00');

/** The time of day that Strava reports for a hidden start. */
export const HIDDEN_TIME = '00:00:01';

const PATTERN_FIELDS = {
  swim: { sport: 'swim', templateId: 'swim-easy' },
  bike: { sport: 'bike', templateId: 'bike-easy' },
  run: { sport: 'run', templateId: 'run-easy' },
  strength: { sport: 'strength', templateId: 'gym-stride' },
  bikeTest: { sport: 'bike', templateId: 'bike-test' },
  brick: { sport: 'bike', templateId: 'brick-olympic' },
};

/** durationsBySport, such as `{ run: 45 }`, gives the minutes of each session on DATE. */
export function createDayState(durationsBySport, profile) {
  const weekPattern = Object.entries(durationsBySport).map(([sport, durationMin]) => ({
    ...PATTERN_FIELDS[sport],
    dayIndex: 1,
    durationMin,
  }));
  return createFixedState({ weekPattern, ...profile });
}

export const RUN_STATE = createDayState({ run: 45 });
export const RUN_SESSION_ID = `${DATE}:run`;

/** By default a 48-minute run at 07:00 on DATE. id is `${source}:${sourceId}`. */
export function createActivity(id, { time = '07:00:00', durationMin = 48, ...fields } = {}) {
  const [source, sourceId] = id.split(':');
  const { localDate = DATE } = fields;
  const start = `${localDate}T${time}.000Z`;
  const durationSec = durationMin * 60;
  return { source, sourceId, sport: 'run', start, localDate, durationSec, ...fields };
}

export function importBatch(state, ...activities) {
  return importActivities(state, activities, CONTEXT);
}

export function importEachActivity(state, ...activities) {
  return activities.reduce((nextState, activity) => importBatch(nextState, activity), state);
}

/** sport is the session's sport before substitution; a brick's is 'bike'. */
export function getDaySession(state, sport = 'run') {
  return getTestSession(state, `${DATE}:${sport}`);
}

export function listLinkedIds(log) {
  return log.activities.map(({ id }) => id);
}

export function listUnplannedLogs(state) {
  return getTestWeeks(state, { fromDate: DATE, toDate: DATE })[0].unplannedLogs;
}

/** Returns the activity ids of each unplanned log in the week of DATE. */
export function listUnplannedIds(state) {
  return listUnplannedLogs(state).map(listLinkedIds);
}
