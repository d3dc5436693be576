// Builders for the inputs that engine tests share.
import { buildWeek } from '../../src/adaptation/buildWeeks.js';
import { listBaselineDrafts } from '../../src/adaptation/stages/moves.js';
import { addDays, createTrainingState, getSession, getWeeks } from '../../src/index.js';

/** A Monday. */
export const START_DATE = '2027-03-01';

export const ALL_EQUIPMENT = {
  pool: true,
  openWater: true,
  bike: true,
  trainer: true,
  gym: true,
  band: true,
};

export const METRIC_UNITS = { distanceUnit: 'km', poolUnit: 'm' };
export const US_UNITS = { distanceUnit: 'mi', poolUnit: 'yd' };

let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${String(idCount).padStart(8, '0')}`;
}

export function createTestContext(today = START_DATE, time = '08:00') {
  return { today, now: `${today}T${time}:00.000Z`, createId };
}

/** Nine sessions and six hours a week, Friday off and Saturday long. */
export function createTestProfile({ equipment, ...overrides } = {}) {
  return {
    sessionsPerWeek: 9,
    restDay: 5,
    longDay: 6,
    currentWeeklyHours: 6,
    limiter: 'run',
    equipment: { ...ALL_EQUIPMENT, ...equipment },
    runThresholdSecPerKm: 300,
    ftpW: 200,
    cssSecPer100m: 110,
    thresholdHr: 165,
    ...overrides,
  };
}

/** An Olympic race on the Sunday that ends week 16, so that the plan has no lead-in days. */
export function createTestRace(overrides = {}) {
  return { distance: 'olympic', date: addDays(START_DATE, 16 * 7 - 1), ...overrides };
}

export function createTestState({ profile, race, today = START_DATE } = {}) {
  const input = { profile: createTestProfile(profile), race: createTestRace(race) };
  return createTrainingState(input, createTestContext(today));
}

/** Returns the weeks of range as they are seen on today; by default, all of them on the first day. */
export function getTestWeeks(state, range = {}, today = state.plan.startDate) {
  return getWeeks(state, range, createTestContext(today));
}

/** Returns every week as it is stored, with no progression limit or other adaptation. */
export function getBaselineWeeks(state) {
  const context = createTestContext(state.plan.startDate);
  return state.plan.weeks.map((baselineWeek) => {
    const range = { fromDate: baselineWeek.startDate, toDate: baselineWeek.endDate };
    return buildWeek(baselineWeek, listBaselineDrafts(state, range), [], context);
  });
}

/** Returns the sessions of getTestWeeks from fromDate to toDate inclusive. */
export function listTestSessions(state, { fromDate, toDate } = {}, today = undefined) {
  return getTestWeeks(state, { fromDate, toDate }, today)
    .flatMap((week) => week.sessions)
    .filter(({ date }) => date >= (fromDate ?? date) && date <= (toDate ?? date));
}

/** Returns the session with sessionId as it is seen on today. */
export function getTestSession(state, sessionId, today = state.plan.startDate) {
  return getSession(state, sessionId, createTestContext(today));
}

/** Returns the greatest distanceM of one step of a session or workout, or 0. */
export function getLongestStepM({ steps }) {
  return Math.max(
    ...steps.map((step) => (step.steps ? getLongestStepM(step) : (step.distanceM ?? 0))),
  );
}
