// fast-check generators of valid engine inputs.
import * as fc from 'fast-check';

import {
  addDays,
  createTrainingState,
  EQUIPMENT_NAMES,
  LIMITS,
  MIN_LONG_DAY_MINUTES,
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

function createNullableArbitrary(arbitrary) {
  return fc.option(arbitrary, { freq: 3 });
}

/** Lengths as the chips of onboarding give them, and any others that the schema accepts. */
function createLengthArbitrary(field, commonLengths) {
  const commonArbitrary = { weight: 4, arbitrary: fc.constantFrom(...commonLengths) };
  return createNullableArbitrary(fc.oneof(commonArbitrary, fc.integer(LIMITS[field])));
}

/** A `{ longestSwimM, longestRideMin, longestRunMin }`. */
export const abilityArbitrary = fc.record({
  longestSwimM: createLengthArbitrary('longestSwimM', [0, 25, 100, 200, 400, 750, 1500]),
  longestRideMin: createLengthArbitrary('longestRideMin', [0, 30, 60, 90, 180]),
  longestRunMin: createLengthArbitrary('longestRunMin', [0, 10, 20, 30, 60, 90]),
});

const dayMinutesArbitrary = fc.oneof(
  { weight: 8, arbitrary: fc.constantFrom(30, 45, 60, 90, 120, null) },
  fc.integer({ min: 0, max: 60 }),
  fc.integer(LIMITS.maxDayMinutes),
);

/** A `{ maxMinutesByWeekday, poolWeekdays, maxWeeklyHours }`. Pass it through allowLongDay. */
export const calendarArbitrary = fc.record({
  maxMinutesByWeekday: createNullableArbitrary(
    fc.array(dayMinutesArbitrary, { minLength: 7, maxLength: 7 }),
  ),
  poolWeekdays: createNullableArbitrary(fc.subarray([0, 1, 2, 3, 4, 5, 6], { minLength: 1 })),
  maxWeeklyHours: fc.option(createDecimalArbitrary(LIMITS.maxWeeklyHours), { freq: 2 }),
});

/** Returns profile fields whose maxMinutesByWeekday has the minutes that longDay requires. */
export function allowLongDay(fields) {
  const maxMinutesByWeekday = fields.maxMinutesByWeekday?.map((maxMinutes, weekday) =>
    weekday === fields.longDay && maxMinutes !== null
      ? Math.max(maxMinutes, MIN_LONG_DAY_MINUTES)
      : maxMinutes,
  );
  return { ...fields, maxMinutesByWeekday: maxMinutesByWeekday ?? null };
}

const profileArbitrary = fc
  .tuple(
    weekdaysArbitrary,
    fc.option(abilityArbitrary, { freq: 2 }),
    fc.option(calendarArbitrary, { freq: 2 }),
    fc.record({
      sessionsPerWeek: fc.integer(LIMITS.sessionsPerWeek),
      currentWeeklyHours: fc.option(
        fc.oneof({ weight: 9, arbitrary: weeklyHoursArbitrary }, fc.constantFrom(0, 1)),
      ),
      limiter: fc.constantFrom(...TRIATHLON_SPORTS),
      equipment: equipmentArbitrary,
      runThresholdSecPerKm: fc.option(fc.integer(LIMITS.runThresholdSecPerKm)),
      ftpW: fc.option(fc.integer(LIMITS.ftpW)),
      cssSecPer100m: fc.option(fc.integer(LIMITS.cssSecPer100m)),
      thresholdHr: fc.option(fc.integer(LIMITS.thresholdHr)),
    }),
  )
  .map((fieldGroups) => allowLongDay(Object.assign({}, ...fieldGroups)));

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
