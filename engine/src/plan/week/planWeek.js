// The steps that turn a weekContext into a baseline week. slot.js lists the fields that each step sets.
import { compareByDate } from '../../ranges.js';
import { omitAbsentFields } from '../../records.js';
import { TRIATHLON_SPORTS } from '../../schemas/fields.js';
import { addContinuousSwim } from './continuousSwim.js';
import { allocateDurations } from './durations.js';
import { mergeWithKeptSlots } from './keptSessions.js';
import { layOutWeek } from './layout.js';
import { createLeadInSlots } from './leadIn.js';
import { fitToLoadRules, limitHardShare, separateHardDays } from './loadRules.js';
import { prescribeSlots } from './prescribe.js';
import { chooseIntents } from './purposes.js';
import { createSlot, sumLoad } from './slot.js';
import { addStrengthBlock } from './strengthBlock.js';
import { addTest, getTestContext, listDueTestSports } from './thresholdTests.js';

function createSlots(sessionCount, weekContext) {
  const { dates, dayIndexesByWeekday } = weekContext;
  const slots = layOutWeek(sessionCount, weekContext).map((placement) =>
    createSlot(placement, dates[dayIndexesByWeekday[placement.weekday]]),
  );
  chooseIntents(slots, weekContext);
  allocateDurations(slots, weekContext);
  return slots;
}

/** Sorts slots of the last seven days in place. Indexes are faster to compare than dates. */
function sortByDay(slots, { dayIndexesByWeekday }) {
  return slots.sort(
    (first, second) => dayIndexesByWeekday[first.weekday] - dayIndexesByWeekday[second.weekday],
  );
}

/** Returns the kept slots and newSlots with their sessions, or undefined if they break a load rule. */
function completeSlots(newSlots, weekContext) {
  addContinuousSwim(newSlots, weekContext);
  addStrengthBlock(newSlots, weekContext);
  const slots = sortByDay(mergeWithKeptSlots(newSlots, weekContext), weekContext);
  prescribeSlots(slots, weekContext);
  return fitToLoadRules(slots, weekContext) ? slots : undefined;
}

/** Returns the first valid slots of the last seven days: with a test, with none, or with fewer. */
export function planFullWeek(weekContext) {
  const { sessionsPerWeek } = weekContext.schedule;
  for (let sessionCount = sessionsPerWeek; sessionCount > 0; sessionCount -= 1) {
    let newSlots = createSlots(sessionCount, weekContext);
    // A week that the load limit leaves short of sessions takes no test.
    const testSports = sessionCount === sessionsPerWeek ? listDueTestSports(weekContext) : [];
    for (const testSport of testSports) {
      if (!addTest(newSlots, testSport, weekContext)) continue;
      const slots = completeSlots(newSlots, getTestContext(testSport, weekContext));
      if (slots) return slots;
      // The failed attempt has changed newSlots.
      newSlots = createSlots(sessionCount, weekContext);
    }
    const slots = completeSlots(newSlots, weekContext);
    if (slots) return slots;
  }
  return weekContext.keptSlots;
}

function addLeadIn(fullWeekSlots, weekContext) {
  if (weekContext.startDate >= weekContext.dates[0]) return fullWeekSlots;
  // With isKept on the last seven days, the rules change only the lead-in.
  for (const slot of fullWeekSlots) slot.isKept = true;
  const plannedSlots = [...createLeadInSlots(fullWeekSlots, weekContext), ...fullWeekSlots];
  prescribeSlots(plannedSlots, weekContext);
  separateHardDays(plannedSlots, weekContext);
  const slots = [...weekContext.keptLeadInSlots, ...plannedSlots].sort(compareByDate);
  limitHardShare(slots, weekContext);
  return slots;
}

function addBeginnerSports({ race, abilities }) {
  const sports = TRIATHLON_SPORTS.filter((sport) => abilities[sport].hasEasyRacePace);
  return omitAbsentFields({ ...race, beginnerSports: sports.length > 0 ? sports : undefined });
}

/** Returns the baseline week: the fields of the outline without `level`, and the sessions. */
export function planWeek(weekContext, fullWeekSlots = planFullWeek(weekContext)) {
  const slots = addLeadIn(fullWeekSlots, weekContext);
  const race = weekContext.race && addBeginnerSports(weekContext);
  const week = omitAbsentFields({ ...weekContext.outline, level: undefined, race });
  week.plannedLoad = sumLoad(slots);
  week.sessions = slots.map((slot) => slot.session);
  return week;
}
