import { parseInput } from '../../errors.js';
import { raceInputSchema } from '../../schemas/race.js';

/** Validates the race fields. Those that the distance does not use are cleared first. */
export function parseRaceInput(input) {
  return parseInput(raceInputSchema, {
    ...input,
    ...(input?.distance === 'fitness' && { date: null }),
    ...(input?.distance !== 'custom' && {
      customSwimM: null,
      customBikeKm: null,
      customRunKm: null,
    }),
  });
}
