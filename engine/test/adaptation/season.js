// A 24-week half-distance season, simulated day by day. The athlete logs every session as it is shown.
import {
  addEquipmentOutage,
  addInjury,
  addTimeOff,
  getToday,
  listDates,
  logSession,
  resolveInjury,
  updateRace,
} from '../../src/index.js';
import { createTestContext, createTestState, START_DATE } from '../support/fixtures.js';

export const ROUGH_WEEK = { fromDate: '2027-03-15', toDate: '2027-03-21' };
export const CLOSED_POOL = { fromDate: '2027-04-05', toDate: '2027-04-18' };
export const FLU = { fromDate: '2027-05-04', toDate: '2027-05-12' };
export const SORE_CALF = { fromDate: '2027-05-31', toDate: '2027-06-17' };
export const CALF_RESOLVED_DATE = '2027-06-18';
export const RACE_EDIT_DATE = '2027-07-07';
export const MOVED_RACE_DATE = '2027-09-05';

function convertToPeriod({ fromDate, toDate }) {
  return { startDate: fromDate, endDate: toDate };
}

/** By date: what the athlete tells the app that morning. */
const EVENTS = {
  [CLOSED_POOL.fromDate]: (state, context) =>
    addEquipmentOutage(state, { equipment: 'pool', ...convertToPeriod(CLOSED_POOL) }, context),
  [FLU.fromDate]: (state, context) => addTimeOff(state, convertToPeriod(FLU), context),
  [SORE_CALF.fromDate]: (state, context) =>
    addInjury(state, { sport: 'run', severity: 'moderate', note: 'Left calf' }, context),
  [CALF_RESOLVED_DATE]: (state, context) =>
    resolveInjury(state, { injuryId: state.injuries[0].id }, context),
  [RACE_EDIT_DATE]: (state, context) => updateRace(state, { date: MOVED_RACE_DATE }, context),
};

function simulateDay(previousState, date) {
  const context = createTestContext(date);
  const state = EVENTS[date]?.(previousState, context) ?? previousState;
  const rough = date >= ROUGH_WEEK.fromDate && date <= ROUGH_WEEK.toDate;
  return getToday(state, context).sessions.reduce((nextState, { id, durationMin }) => {
    const input = { sessionId: id, actualDurationMin: durationMin, feel: 3, rough };
    return logSession(nextState, input, context);
  }, state);
}

/** Returns the state at the end of each day, by date. */
export function simulateSeason() {
  let state = createTestState({ race: { distance: 'half', date: '2027-08-15' } });
  const statesByDate = {};
  for (const date of listDates(START_DATE, MOVED_RACE_DATE)) {
    state = simulateDay(state, date);
    statesByDate[date] = state;
  }
  return statesByDate;
}
