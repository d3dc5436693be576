// A phase level is a week's `{ phase, level }`; its workouts are prescribed at that level.
import takeRight from 'lodash/takeRight.js';
import takeRightWhile from 'lodash/takeRightWhile.js';
import times from 'lodash/times.js';

const BUILD_SHARE = 0.4;
const LEVELS_PER_PHASE = 3;
const FIRST_LEVELS = { base: 1, build: 4 };
const PEAK_PHASE_LEVELS = [
  { phase: 'peak', level: 7 },
  { phase: 'peak', level: 9 },
];
export const TAPER_PHASE_LEVEL = { phase: 'taper', level: 4 };
const LOADING_WEEKS_PER_BLOCK = 3;

export const WEEKS_PER_BLOCK = LOADING_WEEKS_PER_BLOCK + 1;
export const RECOVERY_PHASE_LEVEL = { phase: 'recovery', level: 0 };

export function isLoadingWeek({ phase }) {
  return phase !== 'recovery' && phase !== 'taper';
}

/** Returns 0 to 3: how many loading weeks of the current block are at the end of weeks. */
export function countBlockWeeks(weeks) {
  return takeRightWhile(weeks.slice(-LOADING_WEEKS_PER_BLOCK), isLoadingWeek).length;
}

function listRisingPhaseLevels(phase, weekCount) {
  return times(weekCount, (weekOffset) => ({
    phase,
    level: FIRST_LEVELS[phase] + Math.floor((LEVELS_PER_PHASE * weekOffset) / weekCount),
  }));
}

const FITNESS_CYCLE = [
  ...listRisingPhaseLevels('base', LOADING_WEEKS_PER_BLOCK),
  RECOVERY_PHASE_LEVEL,
  ...listRisingPhaseLevels('build', LOADING_WEEKS_PER_BLOCK),
  RECOVERY_PHASE_LEVEL,
];

export function listFitnessPhaseLevels(weekCount) {
  return times(weekCount, (weekOffset) => FITNESS_CYCLE[weekOffset % FITNESS_CYCLE.length]);
}

/** Returns the phase levels of a whole race preparation, without its recovery weeks. */
export function listRacePhaseLevels(weekCount, taperWeekCount) {
  const remainder = Math.max(0, weekCount - taperWeekCount - PEAK_PHASE_LEVELS.length);
  const buildWeekCount = Math.round(BUILD_SHARE * remainder);
  const phaseLevels = [
    ...listRisingPhaseLevels('base', remainder - buildWeekCount),
    ...listRisingPhaseLevels('build', buildWeekCount),
    ...PEAK_PHASE_LEVELS,
    ...times(taperWeekCount, () => TAPER_PHASE_LEVEL),
  ];
  return takeRight(phaseLevels, weekCount);
}

/** Turns each base or build week that follows three loading weeks into a recovery week. */
export function assignRecoveryWeeks(phaseLevels, previousWeeks) {
  let blockWeekCount = countBlockWeeks(previousWeeks);
  return phaseLevels.map((plannedLevel) => {
    const isDue = blockWeekCount >= LOADING_WEEKS_PER_BLOCK && plannedLevel.phase in FIRST_LEVELS;
    const phaseLevel = isDue ? RECOVERY_PHASE_LEVEL : plannedLevel;
    blockWeekCount = isLoadingWeek(phaseLevel) ? blockWeekCount + 1 : 0;
    return phaseLevel;
  });
}
