// Random sequences of commands on a random plan, while the days pass.
import * as fc from 'fast-check';

import * as engine from '../../src/index.js';
import { listRecords } from '../../src/records.js';
import { createStateFromInput, planInputArbitrary } from '../support/arbitraries.js';
import { createTestContext, listTestSessions } from '../support/fixtures.js';

const { addDays, CommandError, EQUIPMENT_NAMES, INJURY_SEVERITIES, TRIATHLON_SPORTS } = engine;

const TEST_RESULTS = {
  swim: { swim400Sec: 420, swim200Sec: 200 },
  bike: { avgPowerW: 230 },
  run: { avgPaceSecPerKm: 290 },
};

function selectItem(items, selector) {
  return items[selector % items.length];
}

function selectSession(state, { today, selector }, [fromOffset, toOffset]) {
  const range = { fromDate: addDays(today, fromOffset), toDate: addDays(today, toOffset) };
  return selectItem(listTestSessions(state, range, today), selector);
}

function selectRecordId(state, collectionName, { selector }) {
  return selectItem(listRecords(state, collectionName), selector)?.id;
}

function createSessionInput(state, step) {
  return { sessionId: selectSession(state, step, [0, 4])?.id };
}

function createPeriodInput({ today, dayOffset, dayCount }) {
  const startDate = addDays(today, dayOffset);
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

function createLogInput(state, step) {
  const session = selectSession(state, step, [-2, 0]);
  const { durationMin: actualDurationMin, feel, isFlagged: rough } = step;
  const testResult = TEST_RESULTS[session?.testSport];
  return { sessionId: session?.id, actualDurationMin, feel, rough, testResult };
}

function createActivityInput({ today, sport, selector, durationMin, isFlagged }) {
  return {
    source: isFlagged ? 'health' : 'strava',
    sourceId: `${today}-${selector}`,
    sport,
    start: `${today}T06:00:00.000Z`,
    localDate: today,
    durationSec: durationMin * 60,
    avgHr: 150,
  };
}

/** By command name: a function of `(state, step)` that returns the command's input. */
const INPUT_FACTORIES = {
  logSession: createLogInput,
  addUnplannedLog: (_, { today, sport, durationMin, isFlagged }) => ({
    date: today,
    sport,
    actualDurationMin: durationMin,
    rough: isFlagged,
  }),
  importActivities: (_, step) => [createActivityInput(step)],
  skipSession: createSessionInput,
  easeSession: createSessionInput,
  hardenSession: createSessionInput,
  shortenSession: createSessionInput,
  swimInOpenWater: createSessionInput,
  moveSession: (state, step) => ({
    ...createSessionInput(state, step),
    date: addDays(step.today, Math.abs(step.dayOffset)),
  }),
  undoAdjustment: (state, step) => ({ adjustmentId: selectRecordId(state, 'adjustments', step) }),
  addInjury: (_, { sport, selector }) => ({
    sport,
    severity: selectItem(INJURY_SEVERITIES, selector),
  }),
  resolveInjury: (state, step) => ({ injuryId: selectRecordId(state, 'injuries', step) }),
  addTimeOff: (_, step) => createPeriodInput(step),
  addEquipmentOutage: (_, step) => ({
    ...createPeriodInput(step),
    equipment: selectItem(EQUIPMENT_NAMES, step.selector),
  }),
  endPeriod: (state, step) => ({ adjustmentId: selectRecordId(state, 'adjustments', step) }),
  updateProfile: (_, { selector, isFlagged }) => ({
    restDay: selector % 7,
    equipment: { [selectItem(EQUIPMENT_NAMES, selector)]: isFlagged },
  }),
  updateRace: (_, { today, selector }) => ({
    distance: 'olympic',
    date: addDays(today, 7 + selector),
  }),
};

const FREQUENT_COMMAND_NAMES = ['logSession', 'logSession', 'moveSession', 'moveSession'];

export function createStepArbitrary(commandNames) {
  return fc.noBias(
    fc.record({
      commandName: fc.constantFrom(...commandNames),
      elapsedDays: fc.constantFrom(0, 0, 1, 1, 2, 5),
      selector: fc.nat(104),
      sport: fc.constantFrom(...TRIATHLON_SPORTS),
      dayOffset: fc.integer({ min: -7, max: 7 }),
      dayCount: fc.integer({ min: 1, max: 20 }),
      durationMin: fc.integer({ min: 10, max: 200 }),
      feel: fc.integer({ min: 1, max: 5 }),
      isFlagged: fc.boolean(),
    }),
  );
}

export const stepsArbitrary = fc.array(
  createStepArbitrary([...Object.keys(INPUT_FACTORIES), ...FREQUENT_COMMAND_NAMES]),
  { maxLength: 40, size: 'max' },
);

/** Returns the scenario, `{ state, context }`, after step. A refused command changes nothing. */
export function runStep(scenario, step) {
  const context = createTestContext(addDays(scenario.context.today, step.elapsedDays));
  const { state } = scenario;
  const runCommand = Reflect.get(engine, step.commandName);
  const input = INPUT_FACTORIES[step.commandName](state, { ...step, today: context.today });
  try {
    return { state: runCommand(state, input, context), context };
  } catch (error) {
    if (!(error instanceof CommandError)) throw error;
    return { state, context };
  }
}

export const scenarioInputArbitrary = fc.record({
  planInput: planInputArbitrary,
  steps: stepsArbitrary,
});

export function createScenario({ planInput, steps }) {
  const state = createStateFromInput(planInput);
  return steps.reduce(runStep, { state, context: createTestContext(planInput.today) });
}
