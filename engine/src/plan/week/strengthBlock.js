// A week with too few sessions for a strength session gets a short bodyweight block instead.
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { getMaxBesideLongDay, getMaxDuration } from './durationLimits.js';
import { reserveDuration } from './durations.js';
import { getEasyPurpose } from './purposes.js';

const MIN_SESSIONS_FOR_STRENGTH_SESSION = 7;
const BLOCK_MIN = 5;
const MIN_DURATION_WITH_BLOCK_MIN = MIN_DURATION_MIN + BLOCK_MIN;
const PURPOSES_WITH_BLOCK = ['recovery', 'endurance', 'long', 'technique'];

const isEasy = (slot) => PURPOSES_WITH_BLOCK.includes(slot.purpose);
const isShortRideOrRun = (slot) => isRideOrRun(slot) && !slot.isLong;
const isRunWalk = (slot, { run }) => slot.sport === 'run' && Boolean(run.intervalMin);
const isLegCircuit = (slot) => slot.plannedSport === 'bike' && slot.sport === 'strength';

// A block would cut a run-walk's interval short. The long run comes last: a block in some weeks only
// would make its running minutes jump.
const PREFERENCES = [
  isLegCircuit,
  (slot, abilities) => isEasy(slot) && isShortRideOrRun(slot) && !isRunWalk(slot, abilities),
  (slot) => isEasy(slot) && slot.plannedSport !== 'run',
  (slot) => isEasy(slot) && isShortRideOrRun(slot),
  // The long day already rehearses race pace.
  (slot) => slot.purpose === 'racePace',
  isShortRideOrRun,
  isEasy,
];

function canHoldBlock(slot, maxBesideLongDayMin) {
  if (slot.isBrick || slot.purpose === 'test' || slot.sport === 'dryland') return false;
  return getMaxDuration(slot, maxBesideLongDayMin) >= MIN_DURATION_WITH_BLOCK_MIN;
}

/** A run-walk keeps its preferredDurationMin before the block, as far as its maximum allows. */
function getRequiredMin(slot, maxBesideLongDayMin, abilities) {
  if (slot.isLong || !isRunWalk(slot, abilities)) return MIN_DURATION_WITH_BLOCK_MIN;
  return Math.min(slot.preferredDurationMin + BLOCK_MIN, getMaxDuration(slot, maxBesideLongDayMin));
}

/** Sets hasStrengthBlock in one easy slot. Where none is easy, one becomes easy. */
export function addStrengthBlock(slots, weekContext) {
  const { race, schedule, abilities } = weekContext;
  if (race || schedule.sessionsPerWeek >= MIN_SESSIONS_FOR_STRENGTH_SESSION) return;
  const maxBesideLongDayMin = getMaxBesideLongDay(slots, weekContext);
  const candidates = slots.filter((slot) => canHoldBlock(slot, maxBesideLongDayMin));
  const [slot] = PREFERENCES.flatMap((isPreferred) =>
    candidates.filter((candidate) => isPreferred(candidate, abilities)),
  );
  if (!slot) return;
  if (!isEasy(slot)) slot.purpose = getEasyPurpose(slot);
  slot.hasStrengthBlock = true;
  reserveDuration(slot, getRequiredMin(slot, maxBesideLongDayMin, abilities), slots, weekContext);
}
