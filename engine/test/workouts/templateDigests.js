// Hashes what a finished session shows of a template, over the prescriptions that a log can hold.
import { createHash } from 'node:crypto';

const PINNED_FIELDS = [
  ...['title', 'steps', 'label', 'sport', 'repeatCount', 'durationSec', 'targetZone', 'raceGoal'],
  ...['distanceM', 'exerciseId', 'repetitionCount', 'holdSec', 'isRest'],
];
const LEVELS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9];
const DURATIONS_MIN = [10, 15, 23, 30, 45, 60, 90, 150, 330];
const OPTIONAL_FIELD_SETS = [
  { swimPaceSec: 85, raceSwimM: 750 },
  { swimPaceSec: 170, raceSwimM: 3800 },
  { hasStrengthBlock: true },
  { maxZone: 2 },
  { easyLegs: ['bike'], brickRunMin: 12 },
  { easyLegs: ['run'] },
  { extraHardMin: 10 },
  { injuredSports: ['run'], hasStrengthBlock: true },
  { injuredSports: ['swim'] },
  { injuredSports: ['swim', 'bike', 'run'] },
];

function listPrescriptions(levels, durationsMin, fields) {
  return levels.flatMap((level) =>
    durationsMin.map((durationMin) => ({ level, durationMin, ...fields })),
  );
}

export const RELEASED_PRESCRIPTIONS = [
  ...listPrescriptions(LEVELS, DURATIONS_MIN),
  ...OPTIONAL_FIELD_SETS.flatMap((fields) => listPrescriptions([0, 4, 8], [15, 40, 90], fields)),
];

/** For the templates of strength and dryland. Covers each exerciseLevel and mobilityIndex. */
export const EXERCISE_PRESCRIPTIONS = Array.from({ length: 12 }, (_, index) => ({
  exerciseLevel: index - 2,
  mobilityIndex: index,
})).flatMap((fields) => [
  ...listPrescriptions([0, 1], [15, 30, 45], fields),
  ...listPrescriptions([1], [30], { ...fields, hasNoBand: true, hasStrengthBlock: true }),
  ...listPrescriptions([1], [30], { ...fields, injuredSports: ['run'] }),
]);

export function calculateDigest(workouts) {
  const text = JSON.stringify(workouts, PINNED_FIELDS);
  return createHash('sha256').update(text).digest('hex').slice(0, 8);
}
