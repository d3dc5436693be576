// Generates and runs random sequences of edits, logs and date changes.
import * as fc from 'fast-check';

import {
  addDays,
  extendPlan,
  getWeekPosition,
  LIMITS,
  logSession,
  restartPlan,
  TRIATHLON_SPORTS,
  updateProfile,
  updateRace,
} from '../../../src/index.js';
import {
  abilityArbitrary,
  allowLongDay,
  calendarArbitrary,
  createRaceChoiceArbitrary,
  createRaceInput,
  createStateFromInput,
  equipmentArbitrary,
  planInputArbitrary,
  weekdaysArbitrary,
  weeklyHoursArbitrary,
} from '../../support/arbitraries.js';
import { createTestContext } from '../../support/fixtures.js';

const SEQUENCE_DAY_COUNT = 3 * 365;

const profileChangeArbitrary = fc.oneof(
  { weight: 3, arbitrary: weekdaysArbitrary },
  fc.record({ equipment: equipmentArbitrary }),
  abilityArbitrary,
  calendarArbitrary,
  fc.record({ planWeeklyHours: weeklyHoursArbitrary }),
  fc.record({ sessionsPerWeek: fc.integer(LIMITS.sessionsPerWeek) }),
  fc.record({ limiter: fc.constantFrom(...TRIATHLON_SPORTS) }),
  fc.record({ currentWeeklyHours: weeklyHoursArbitrary }),
  fc.record({ cssSecPer100m: fc.integer(LIMITS.cssSecPer100m) }),
);

// Half of the races are near, so that many of them pass within a sequence.
const raceChoiceArbitrary = fc.oneof(
  createRaceChoiceArbitrary({ minWeekCount: 1, maxWeekCount: 52 }),
  createRaceChoiceArbitrary({ minWeekCount: 0, maxWeekCount: 4 }).filter(
    ({ daysToRace }) => daysToRace > 0,
  ),
);

const restartArbitrary = fc
  .record(
    {
      currentWeeklyHours: weeklyHoursArbitrary,
      sessionsPerWeek: fc.integer(LIMITS.sessionsPerWeek),
    },
    { requiredKeys: ['currentWeeklyHours'] },
  )
  .chain((fields) => abilityArbitrary.map((ability) => ({ ...fields, ...ability })));

/** One edit for applyAction: `{ profileChange }`, `{ raceChoice }` or `{ restart }`. */
export const actionArbitrary = fc.oneof(
  { weight: 5, arbitrary: fc.record({ profileChange: profileChangeArbitrary }) },
  { weight: 4, arbitrary: fc.record({ raceChoice: raceChoiceArbitrary }) },
  fc.record({ restart: restartArbitrary }),
);

const stepArbitrary = fc.record({
  dayCount: fc.oneof(fc.integer({ min: 0, max: 10 }), fc.integer({ min: 0, max: 130 })),
  action: fc.option(actionArbitrary, { freq: 10, nil: {} }),
  logsToday: fc.boolean(),
});

export const editSequenceArbitrary = fc.record({
  input: planInputArbitrary,
  steps: fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
});

function logTodaysSession(state, context) {
  const week = state.plan.weeks[getWeekPosition(state, context.today).index - 1];
  const session = week.sessions.find(({ date }) => date === context.today);
  if (!session) return state;
  const input = { sessionId: session.id, actualDurationMin: session.durationMin };
  return logSession(state, input, context);
}

function changeProfile(state, profileChange, context) {
  const { maxMinutesByWeekday } = allowLongDay({ ...state.profile, ...profileChange });
  return updateProfile(state, { ...profileChange, maxMinutesByWeekday }, context);
}

export function applyAction(state, { profileChange, raceChoice, restart }, context) {
  if (profileChange) return changeProfile(state, profileChange, context);
  if (raceChoice) return updateRace(state, createRaceInput(raceChoice, context.today), context);
  return restart ? restartPlan(state, restart, context) : state;
}

/** Runs steps over three years, and returns a `{ today, previousState, state }` for each. */
export function runEditSequence({ input, steps }) {
  const lastDate = addDays(input.today, SEQUENCE_DAY_COUNT);
  const transitions = [];
  let state = createStateFromInput(input);
  let { today } = input;

  for (const step of [...steps, { dayCount: SEQUENCE_DAY_COUNT, action: {} }]) {
    const previousState = state;
    today = [addDays(today, step.dayCount), lastDate].sort()[0];
    const context = createTestContext(today);
    state = extendPlan(state, context);
    if (step.logsToday) state = logTodaysSession(state, context);
    state = applyAction(state, step.action, context);
    transitions.push({ today, previousState, state });
    if (today === lastDate) break;
  }
  return transitions;
}
