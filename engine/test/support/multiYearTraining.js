// Builds years of training with every type of record, for size tests and benchmarks.
import {
  addDays,
  addInjury,
  addTimeOff,
  addTrip,
  applyProposal,
  createProposal,
  extendPlan,
  getThresholds,
  importActivities,
  limitDayMinutes,
  listActiveInjuries,
  listExerciseSteps,
  listExerciseSwaps,
  listSessions,
  resolveInjury,
  swapExercise,
  updateRace,
} from '../../src/index.js';
import { createSessionLog } from '../../src/logs/logRecords.js';
import { saveRecords } from '../../src/records.js';
import { createTestContext, createTestState, START_DATE } from './fixtures.js';

const SEASON_WEEK_COUNT = 52;
const RACE_DAY_INDEX = 34 * 7 - 1;
const CHANGE_INTERVAL_WEEKS = 3;
const ROUGH_INTERVAL_LOGS = 75;
const FIRST_SOURCE_ID = 17_000_000_000;

const PROFILE = {
  sessionsPerWeek: 12,
  currentWeeklyHours: 10,
  maxMinutesByWeekday: [240, 150, 150, 150, 150, 150, null],
  poolWeekdays: [1, 3, 4, 6],
  maxWeeklyHours: 15,
  longestSwimM: 2000,
  longestRideMin: 150,
  longestRunMin: 80,
};

const ACTIVITY_SPORTS = { brick: 'bike', dryland: 'strength' };
const SPEEDS_M_PER_MIN = { swim: 45, bike: 460, run: 170 };

function createRace(seasonStartDate) {
  return { distance: 'half', date: addDays(seasonStartDate, RACE_DAY_INDEX) };
}

function createPeriod({ today }, dayCount) {
  return { startDate: today, endDate: addDays(today, dayCount - 1) };
}

function listWeekSessions(state, context) {
  const range = { fromDate: context.today, toDate: addDays(context.today, 6) };
  return listSessions(state, range, context);
}

// The two logs of one day have consecutive indexes, so one starts at 10:00 and the other at 16:00.
export function createLogActivity(log, logIndex) {
  const { date, actualDurationMin: durationMin } = log;
  const sport = ACTIVITY_SPORTS[log.sport] ?? log.sport;
  return {
    source: 'strava',
    sourceId: String(FIRST_SOURCE_ID + logIndex),
    sport,
    start: `${date}T${10 + (logIndex % 2) * 6}:00:00.000Z`,
    localDate: date,
    durationSec: durationMin * 62,
    movingDurationSec: durationMin * 60,
    distanceM: sport === 'strength' ? null : durationMin * SPEEDS_M_PER_MIN[sport],
    avgHr: 132,
    avgPowerW: sport === 'bike' ? 135 : null,
  };
}

/** Returns the input of swapExercise for the first exercise of the next 7 days that has a swap. */
export function findExerciseSwap(state, context) {
  return listWeekSessions(state, context).flatMap((session) =>
    listExerciseSteps(session)
      .filter(({ movementId }) => movementId)
      .flatMap(({ movementId }) =>
        listExerciseSwaps(state, { session, movementId }).map(({ exercise }) => ({
          sessionId: session.id,
          movementId,
          replacementExerciseId: exercise.id,
        })),
      ),
  )[0];
}

export function confirmCoachRequest(state, requestText, context) {
  const pendingState = createProposal(state, { requestText }, context);
  const proposal = pendingState.proposals.findLast((record) => record.state === 'pending');
  return applyProposal(pendingState, { proposalId: proposal.id }, context);
}

const EVENTS_BY_SEASON_WEEK_INDEX = {
  0: (state, context) => updateRace(state, createRace(context.today), context),
  5: (state, context) => swapExercise(state, findExerciseSwap(state, context), context),
  14: (state, context) =>
    addInjury(state, { sport: 'run', severity: 'mild', note: 'Tight left calf' }, context),
  15: (state, context) =>
    resolveInjury(state, { injuryId: listActiveInjuries(state, context)[0].id }, context),
  20: (state, context) =>
    addTimeOff(state, { ...createPeriod(context, 4), cause: 'illness' }, context),
  42: (state, context) =>
    addTrip(state, { ...createPeriod(context, 14), missingEquipment: ['pool', 'gym'] }, context),
};

function startWeek(state, weekIndex) {
  const context = createTestContext(addDays(state.plan.startDate, weekIndex * 7));
  const extendedState = extendPlan(state, context);
  const applyEvent = EVENTS_BY_SEASON_WEEK_INDEX[weekIndex % SEASON_WEEK_COUNT];
  return { state: applyEvent?.(extendedState, context) ?? extendedState, context };
}

function changeWeek(state, context) {
  const easedState = confirmCoachRequest(state, 'make my next swim easier', context);
  return limitDayMinutes(easedState, { date: addDays(context.today, 3), maxMinutes: 90 }, context);
}

// One derivation serves the whole week, since it assumes that the earlier sessions are done.
function completeWeek({ state: initialState, context }, weekIndex) {
  const isChanged = weekIndex % CHANGE_INTERVAL_WEEKS === 1;
  const state = isChanged ? changeWeek(initialState, context) : initialState;
  const thresholds = getThresholds(state);
  const logs = listWeekSessions(state, context).map((session, sessionIndex) => {
    const rough = (state.logs.length + sessionIndex) % ROUGH_INTERVAL_LOGS === 0;
    const fields = { actualDurationMin: session.durationMin, feel: 3, rough };
    return createSessionLog(session, fields, thresholds);
  });
  return saveRecords(state, 'logs', logs, context);
}

/**
 * Returns `{ state, context }` after yearCount seasons of 52 weeks, each with a half-distance race
 * and 12 sessions a week. Every past session has a log and a Strava activity. `context.today` is
 * the first day of the next season, a Monday, and its sessions are not logged.
 */
export function createMultiYearTraining({ yearCount }) {
  const weekCount = yearCount * SEASON_WEEK_COUNT;
  let state = createTestState({ profile: PROFILE, race: createRace(START_DATE) });
  for (let weekIndex = 0; weekIndex < weekCount; weekIndex += 1) {
    state = completeWeek(startWeek(state, weekIndex), weekIndex);
  }

  const { state: finalState, context } = startWeek(state, weekCount);
  return {
    state: importActivities(finalState, state.logs.map(createLogActivity), context),
    context,
  };
}
