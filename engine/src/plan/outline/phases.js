// Gives each week a stage: its phase, and the level at which its workouts are prescribed.
import takeRight from 'lodash/takeRight.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import times from 'lodash/times.js';

const BUILD_SHARE = 0.4;
const LEVELS_PER_PHASE = 3;
const FIRST_LEVELS = { base: 1, build: 4 };
const PEAK_STAGES = [
  { phase: 'peak', level: 7 },
  { phase: 'peak', level: 9 },
];
export const TAPER_STAGE = { phase: 'taper', level: 4 };
const LOADING_WEEKS_PER_BLOCK = 3;

export const WEEKS_PER_BLOCK = LOADING_WEEKS_PER_BLOCK + 1;
export const RECOVERY_STAGE = { phase: 'recovery', level: 0 };

export function isLoadingWeek({ phase }) {
  return phase !== 'recovery' && phase !== 'taper';
}

/** Returns 0 to 3: how many loading weeks of the current block are at the end of weeks. */
export function countBlockWeeks(weeks) {
  return takeRightWhile(weeks.slice(-LOADING_WEEKS_PER_BLOCK), isLoadingWeek).length;
}

function listRisingStages(phase, weekCount) {
  return times(weekCount, (weekOffset) => ({
    phase,
    level: FIRST_LEVELS[phase] + Math.floor((LEVELS_PER_PHASE * weekOffset) / weekCount),
  }));
}

const FITNESS_CYCLE = [
  ...listRisingStages('base', LOADING_WEEKS_PER_BLOCK),
  RECOVERY_STAGE,
  ...listRisingStages('build', LOADING_WEEKS_PER_BLOCK),
  RECOVERY_STAGE,
];

export function listFitnessStages(weekCount) {
  return times(weekCount, (weekOffset) => FITNESS_CYCLE[weekOffset % FITNESS_CYCLE.length]);
}

/** Returns the stages of a whole race preparation, without its recovery weeks. */
export function listRaceStages(weekCount, taperWeekCount) {
  const remainder = Math.max(0, weekCount - taperWeekCount - PEAK_STAGES.length);
  const buildWeekCount = Math.round(BUILD_SHARE * remainder);
  const stages = [
    ...listRisingStages('base', remainder - buildWeekCount),
    ...listRisingStages('build', buildWeekCount),
    ...PEAK_STAGES,
    ...times(taperWeekCount, () => TAPER_STAGE),
  ];
  return takeRight(stages, weekCount);
}

/** Turns each base or build week that follows three loading weeks into a recovery week. */
export function assignRecoveryWeeks(stages, previousWeeks) {
  const allStages = [...previousWeeks];
  for (const stage of stages) {
    const isDue = countBlockWeeks(allStages) === LOADING_WEEKS_PER_BLOCK;
    allStages.push(isDue && stage.phase in FIRST_LEVELS ? RECOVERY_STAGE : stage);
  }
  return allStages.slice(previousWeeks.length);
}
