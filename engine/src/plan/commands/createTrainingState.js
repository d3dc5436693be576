import { parseInput } from '../../errors.js';
import { COLLECTION_NAMES } from '../../records.js';
import { profileInputSchema } from '../../schemas/profile.js';
import { appendNextWeeks } from '../generateWeeks.js';
import { assertRaceDateInRange, getRaceDateRange } from '../outline/raceDate.js';
import { parseRaceInput } from './raceInput.js';
import { startSchedulePeriod } from './schedulePeriods.js';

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
  const plan = {
    id: createId(),
    raceId: race.id,
    startDate: today,
    version: 1,
    preparationStartIndex: 1,
    schedulePeriods: startSchedulePeriod([], today, profile),
    weeks: [],
  };
  const collections = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
  return appendNextWeeks({ profile, race, plan, ...collections }, today);
}
