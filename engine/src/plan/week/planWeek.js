// The steps that turn a weekContext into a baseline week. slot.js lists what each step returns.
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
import { sumLoad } from './slot.js';
import { addStrengthBlock } from './strengthBlock.js';
import { addTest, getTestContext, listDueTestSports } from './thresholdTests.js';

function createSlots(sessionCount, weekContext) {
  const placements = layOutWeek(sessionCount, weekContext);
  const intents = chooseIntents(placements, weekContext);
  return allocateDurations(placements, intents, weekContext);
}

/** Returns newSlots with their sessions, or undefined when they cannot keep the load rules. */
function completeSlots(newSlots, weekContext) {
  let slots = addContinuousSwim(newSlots, weekContext);
  slots = addStrengthBlock(slots, weekContext);
  slots = mergeWithKeptSlots(slots, weekContext);
  slots = prescribeSlots(slots.slice().sort(compareByDate), weekContext);
  return fitToLoadRules(slots, weekContext);
}

/** Returns the first valid slots of the last seven days: with a test, with none, or with fewer. */
function planFullWeek(weekContext) {
  const { sessionsPerWeek } = weekContext.schedule;
  for (let sessionCount = sessionsPerWeek; sessionCount > 0; sessionCount -= 1) {
    const newSlots = createSlots(sessionCount, weekContext);
    // A week that the load limit leaves short of sessions takes no test.
    const testSports = sessionCount === sessionsPerWeek ? listDueTestSports(weekContext) : [];
    for (const testSport of testSports) {
      const testSlots = addTest(newSlots, testSport, weekContext);
      const slots = testSlots && completeSlots(testSlots, getTestContext(testSport, weekContext));
      if (slots) return slots;
    }
    const slots = completeSlots(newSlots, weekContext);
    if (slots) return slots;
  }
  return weekContext.keptSlots;
}

function addLeadIn(fullWeekSlots, weekContext) {
  if (weekContext.startDate >= weekContext.dates[0]) return fullWeekSlots;
  // With isKept on the last seven days, the rules change only the lead-in.
  const finalSlots = fullWeekSlots.map((slot) => ({ ...slot, isKept: true }));
  let slots = [...createLeadInSlots(finalSlots, weekContext), ...finalSlots];
  slots = separateHardDays(prescribeSlots(slots, weekContext), weekContext);
  slots = [...weekContext.keptLeadInSlots, ...slots].sort(compareByDate);
  return limitHardShare(slots, weekContext).slots;
}

function addBeginnerSports({ race, abilities }) {
  const sports = TRIATHLON_SPORTS.filter((sport) => abilities[sport].hasEasyRacePace);
  return omitAbsentFields({ ...race, beginnerSports: sports.length > 0 ? sports : undefined });
}

/** Returns the baseline week: the fields of the outline without `level`, and the sessions. */
export function planWeek(weekContext) {
  const slots = addLeadIn(planFullWeek(weekContext), weekContext);
  const plannedFields = {
    level: undefined,
    race: weekContext.race && addBeginnerSports(weekContext),
    plannedLoad: sumLoad(slots),
    sessions: slots.map((slot) => slot.session),
  };
  return omitAbsentFields(Object.assign({}, weekContext.outline, plannedFields));
}
