// A week with too few sessions for a strength session gets a short bodyweight block instead.
import { MIN_DURATION_MIN } from '../../rules/durations.js';
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { getMaxDuration } from './durationLimits.js';
import { reserveDuration } from './durations.js';
import { getEasyPurpose } from './purposes.js';

const MIN_SESSIONS_FOR_STRENGTH_SESSION = 7;
const BLOCK_MIN = 5;
const MIN_DURATION_WITH_BLOCK_MIN = MIN_DURATION_MIN + BLOCK_MIN;
const PURPOSES_WITH_BLOCK = ['recovery', 'endurance', 'long', 'technique'];

const isEasy = ({ intent }) => PURPOSES_WITH_BLOCK.includes(intent.purpose);
const isShortRideOrRun = ({ placement }) => isRideOrRun(placement) && !placement.isLong;
const isRunWalk = ({ placement }, { run }) => placement.sport === 'run' && Boolean(run.intervalMin);
const isLegCircuit = ({ placement }) =>
  placement.plannedSport === 'bike' && placement.sport === 'strength';

// A block would cut a run-walk's interval short. The long run comes last: a block in some weeks only
// would make its running minutes jump.
const PREFERENCES = [
  isLegCircuit,
  (slot, abilities) => isEasy(slot) && isShortRideOrRun(slot) && !isRunWalk(slot, abilities),
  (slot) => isEasy(slot) && slot.placement.plannedSport !== 'run',
  (slot) => isEasy(slot) && isShortRideOrRun(slot),
  // The long day already rehearses race pace.
  (slot) => slot.intent.purpose === 'racePace',
  isShortRideOrRun,
  isEasy,
];

function canHoldBlock(slot, slots, weekContext) {
  const { placement, intent } = slot;
  if (intent.isBrick || intent.purpose === 'test' || placement.sport === 'dryland') return false;
  return getMaxDuration(slot, slots, weekContext) >= MIN_DURATION_WITH_BLOCK_MIN;
}

/** A run-walk keeps its preferredDurationMin before the block, as far as its maximum allows. */
function getRequiredMin(slot, slots, weekContext) {
  if (slot.placement.isLong || !isRunWalk(slot, weekContext.abilities))
    return MIN_DURATION_WITH_BLOCK_MIN;
  const maxDurationMin = getMaxDuration(slot, slots, weekContext);
  return Math.min(slot.bounds.preferredDurationMin + BLOCK_MIN, maxDurationMin);
}

/** Returns slots with hasStrengthBlock in one easy slot. Where none is easy, one becomes easy. */
export function addStrengthBlock(slots, weekContext) {
  const { race, schedule, abilities } = weekContext;
  if (race || schedule.sessionsPerWeek >= MIN_SESSIONS_FOR_STRENGTH_SESSION) return slots;
  const candidates = slots.filter((slot) => canHoldBlock(slot, slots, weekContext));
  const [slot] = PREFERENCES.flatMap((isPreferred) =>
    candidates.filter((candidate) => isPreferred(candidate, abilities)),
  );
  if (!slot) return slots;
  const purpose = isEasy(slot) ? slot.intent.purpose : getEasyPurpose(slot);
  const changes = { purpose, hasStrengthBlock: true };
  const requiredMin = getRequiredMin(slot, slots, weekContext);
  return reserveDuration(slots, { slot, changes, requiredMin }, weekContext);
}
