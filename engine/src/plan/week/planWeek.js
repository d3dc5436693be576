// The steps that turn a week's context into its sessions. Start here to read the planner.
import { assignDurationLimits } from './durationLimits.js';
import { assignDurations } from './durations.js';
import { fitRaceDistanceSwim } from './fixedLength.js';
import { mergeWithKeptSlots } from './keptSessions.js';
import { layOutWeek } from './layout.js';
import { createLeadInSlots } from './leadIn.js';
import { fitToLoadRules, limitHardShare, separateHardDays } from './loadRules.js';
import { prescribeSlots } from './prescribe.js';
import { assignPurposes } from './purposes.js';
import { sortByDate, sumSlots } from './slot.js';
import { assignStrengthBlock } from './strengthBlock.js';
import { assignTest, listDueTestSports } from './thresholdTests.js';

/** Returns the slots of a week's last seven days, or undefined when they would break a rule. */
function draftFullWeek(week, { sessionCount, testSport }) {
  const newSlots = layOutWeek(week, sessionCount);
  assignPurposes(newSlots, week);
  assignDurationLimits(newSlots, week);
  assignDurations(newSlots, week);
  if (testSport && !assignTest(newSlots, testSport, week)) return undefined;
  fitRaceDistanceSwim(newSlots, week);
  assignStrengthBlock(newSlots, week);
  const slots = sortByDate(mergeWithKeptSlots(newSlots, week));
  prescribeSlots(slots, week);
  return fitToLoadRules(slots, week) ? slots : undefined;
}

/** Returns the first valid draft: with a due test, without a test, or with fewer sessions. */
function planFullWeek(week) {
  const { sessionsPerWeek } = week.schedule;
  for (const testSport of listDueTestSports(week)) {
    const slots = draftFullWeek(week, { sessionCount: sessionsPerWeek, testSport });
    if (slots) return slots;
  }
  for (let sessionCount = sessionsPerWeek; sessionCount > 0; sessionCount -= 1) {
    const slots = draftFullWeek(week, { sessionCount });
    if (slots) return slots;
  }
  return week.keptSlots;
}

function addLeadIn(fullWeekSlots, week) {
  if (week.startDate === week.dates[0]) return fullWeekSlots;
  // The last seven days are final, so the rules may change only the lead-in.
  const finalSlots = fullWeekSlots.map((slot) => ({ ...slot, isKept: true }));
  const plannedSlots = [...createLeadInSlots(finalSlots, week), ...finalSlots];
  prescribeSlots(plannedSlots, week);
  separateHardDays(plannedSlots, week);
  const slots = sortByDate([...week.keptLeadInSlots, ...plannedSlots]);
  limitHardShare(slots, week);
  return slots;
}

/** Returns the baseline week of a context from createWeekContext. */
export function planWeek(week) {
  const { index, phase, startDate, endDate, startingHours, race } = week;
  const slots = addLeadIn(planFullWeek(week), week);
  const sessions = slots.map((slot) => slot.session);
  const plannedLoad = sumSlots(slots, 'load');
  const baselineWeek = { index, phase, startDate, endDate, plannedLoad, sessions };
  if (startingHours) baselineWeek.startingHours = startingHours;
  if (race) baselineWeek.race = race;
  return baselineWeek;
}
