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
import { addTest, listDueTestSports } from './thresholdTests.js';

/** Returns the slots of a week's last seven days, or undefined when they would break a rule. */
function planSlots({ sessionCount, testSport }, weekContext) {
  const placements = layOutWeek(sessionCount, weekContext);
  const intents = chooseIntents(placements, weekContext);
  let slots = allocateDurations(placements, intents, weekContext);
  if (testSport) slots = addTest(slots, testSport, weekContext);
  if (!slots) return undefined;
  slots = addContinuousSwim(slots, weekContext);
  slots = addStrengthBlock(slots, weekContext);
  slots = mergeWithKeptSlots(slots, weekContext);
  slots = prescribeSlots([...slots].sort(compareByDate), weekContext);
  return fitToLoadRules(slots, weekContext);
}

/** Returns the first valid slots: with a due test, without a test, or with fewer sessions. */
function planFullWeek(weekContext) {
  const { sessionsPerWeek } = weekContext.schedule;
  for (const testSport of listDueTestSports(weekContext)) {
    const slots = planSlots({ sessionCount: sessionsPerWeek, testSport }, weekContext);
    if (slots) return slots;
  }
  for (let sessionCount = sessionsPerWeek; sessionCount > 0; sessionCount -= 1) {
    const slots = planSlots({ sessionCount }, weekContext);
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
  return limitHardShare(slots, weekContext);
}

function addBeginnerSports({ race, abilities }) {
  const sports = TRIATHLON_SPORTS.filter((sport) => abilities[sport].racesEasily);
  return omitAbsentFields({ ...race, beginnerSports: sports.length > 0 ? sports : undefined });
}

/** Returns the baseline week: the fields of the outline without `level`, and the sessions. */
export function planWeek(weekContext) {
  const slots = addLeadIn(planFullWeek(weekContext), weekContext);
  return omitAbsentFields({
    ...weekContext.outline,
    level: undefined,
    race: weekContext.race && addBeginnerSports(weekContext),
    plannedLoad: sumLoad(slots),
    sessions: slots.map((slot) => slot.session),
  });
}
