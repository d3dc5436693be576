// fast-check generators of valid engine inputs.
import * as fc from 'fast-check';

import {
  addDays,
  createTrainingState,
  EQUIPMENT_NAMES,
  LIMITS,
  TRIATHLON_SPORTS,
} from '../../src/index.js';
import { createTestContext, START_DATE } from './fixtures.js';

/** The seed that makes every run of a property test the same. */
export const PROPERTY_SEED = 20270301;

function createDecimalArbitrary({ min, max }) {
  return fc.integer({ min: min * 10, max: max * 10 }).map((tenths) => tenths / 10);
}

/** Any of the 32 equipment sets. */
export const equipmentArbitrary = fc.record(
  Object.fromEntries(EQUIPMENT_NAMES.map((name) => [name, fc.boolean()])),
  { noNullPrototype: true },
);

/** A `{ restDay, longDay }` of two different weekdays. */
export const weekdaysArbitrary = fc
  .tuple(fc.integer({ min: 0, max: 6 }), fc.integer({ min: 1, max: 6 }))
  .map(([restDay, dayOffset]) => ({ restDay, longDay: (restDay + dayOffset) % 7 }));

/** Weekly hours, half of them low: rounding and minimum durations matter most there. */
export const weeklyHoursArbitrary = fc.oneof(
  createDecimalArbitrary(LIMITS.startingHours),
  createDecimalArbitrary({ min: LIMITS.startingHours.min, max: 5 }),
);

const profileArbitrary = fc
  .tuple(
    weekdaysArbitrary,
    fc.record({
      sessionsPerWeek: fc.integer(LIMITS.sessionsPerWeek),
      currentWeeklyHours: fc.option(weeklyHoursArbitrary),
      limiter: fc.constantFrom(...TRIATHLON_SPORTS),
      equipment: equipmentArbitrary,
      runThresholdSecPerKm: fc.option(fc.integer(LIMITS.runThresholdSecPerKm)),
      ftpW: fc.option(fc.integer(LIMITS.ftpW)),
      cssSecPer100m: fc.option(fc.integer(LIMITS.cssSecPer100m)),
      thresholdHr: fc.option(fc.integer(LIMITS.thresholdHr)),
    }),
  )
  .map(([weekdays, fields]) => ({ ...weekdays, ...fields }));

const goalArbitrary = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      distance: fc.constantFrom('sprint', 'olympic', 'half', 'full', 'fitness'),
    }),
  },
  fc.record({
    distance: fc.constant('custom'),
    customSwimM: fc.integer(LIMITS.customSwimM),
    customBikeKm: createDecimalArbitrary(LIMITS.customBikeKm),
    customRunKm: createDecimalArbitrary(LIMITS.customRunKm),
  }),
);

/** A `{ goal, daysToRace }` with the race from minWeekCount to maxWeekCount weeks away. */
export function createRaceChoiceArbitrary({ minWeekCount, maxWeekCount }) {
  return fc.record({
    goal: goalArbitrary,
    daysToRace: fc.integer({ min: minWeekCount * 7, max: maxWeekCount * 7 }),
  });
}

/** Returns the race input of a race choice that is made on today. */
export function createRaceInput({ goal, daysToRace }, today) {
  return { ...goal, date: goal.distance === 'fitness' ? null : addDays(today, daysToRace) };
}

/** A `{ today, profile, race }` that onboarding accepts, on any weekday. */
export const planInputArbitrary = fc
  .tuple(
    fc.integer({ min: 0, max: 6 }),
    profileArbitrary,
    createRaceChoiceArbitrary({ minWeekCount: 6, maxWeekCount: 52 }),
  )
  .map(([dayOffset, profile, raceChoice]) => {
    const today = addDays(START_DATE, dayOffset);
    return { today, profile, race: createRaceInput(raceChoice, today) };
  });

/** Returns the state that a value of planInputArbitrary gives. */
export function createStateFromInput({ today, profile, race }) {
  return createTrainingState({ profile, race }, createTestContext(today));
}
