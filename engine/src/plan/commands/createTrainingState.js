import { parseInput } from '../../errors.js';
import { COLLECTION_NAMES } from '../../records.js';
import { profileInputSchema } from '../../schemas/profile.js';
import { appendNextWeeks, updatePlan } from '../generateWeeks.js';
import { assertRaceDateInRange, getRaceDateRange } from '../outline/raceDate.js';
import { parseRaceInput } from './raceInput.js';
import { startSchedulePeriod } from './schedulePeriods.js';

/** Returns state with all of its plan's weeks generated anew, from week 1 on today. */
export function startPlan(state, today) {
  const emptyState = updatePlan(state, {
    startDate: today,
    preparationStartIndex: 1,
    schedulePeriods: startSchedulePeriod([], today, state.profile),
    weeks: [],
  });
  return appendNextWeeks(emptyState, today);
}

/** Returns the state of a new athlete, with a plan that starts today. */
export function createTrainingState(input, context) {
  const { today, now, createId } = context;
  const profileFields = parseInput(profileInputSchema, input.profile);
  const raceFields = parseRaceInput(input.race);
  assertRaceDateInRange(raceFields, getRaceDateRange(context));

  const profile = {
    ...profileFields,
    id: createId(),
    thresholdEntries: {},
    createdAt: now,
    updatedAt: now,
  };
  const race = { ...raceFields, id: createId(), updatedAt: now };
  const plan = { id: createId(), raceId: race.id, version: 1 };
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  return startPlan({ profile, race, plan, ...collections }, today);
}
