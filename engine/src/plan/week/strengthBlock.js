// A week with too few sessions for a strength session gets a short bodyweight block instead.
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { getMaxDuration } from './durationLimits.js';
import { reserveDuration } from './durations.js';
import { getEasyPurpose } from './purposes.js';

const MIN_SESSIONS_FOR_STRENGTH_SESSION = 7;
// The shortest session, plus the five-minute block.
const MIN_DURATION_WITH_BLOCK_MIN = 20;
const EASY_PURPOSES = ['recovery', 'endurance', 'long', 'technique'];

const isEasy = ({ intent }) => EASY_PURPOSES.includes(intent.purpose);
const isShortRideOrRun = ({ placement }) => isRideOrRun(placement) && !placement.isLong;
const isLegCircuit = ({ placement }) =>
  placement.plannedSport === 'bike' && placement.sport === 'strength';

// The long run comes last: a block in some weeks only would make its running minutes jump.
const PREFERENCES = [
  isLegCircuit,
  (slot) => isEasy(slot) && isShortRideOrRun(slot),
  (slot) => isEasy(slot) && slot.placement.plannedSport !== 'run',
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

/** Returns slots with hasStrengthBlock in one easy slot. Where none is easy, one becomes easy. */
export function addStrengthBlock(slots, weekContext) {
  const { race, schedule } = weekContext;
  if (race || schedule.sessionsPerWeek >= MIN_SESSIONS_FOR_STRENGTH_SESSION) return slots;
  const candidates = slots.filter((slot) => canHoldBlock(slot, slots, weekContext));
  const [slot] = PREFERENCES.flatMap((isPreferred) => candidates.filter(isPreferred));
  if (!slot) return slots;
  const purpose = isEasy(slot) ? slot.intent.purpose : getEasyPurpose(slot);
  const changes = { purpose, hasStrengthBlock: true };
  const reservation = { slot, changes, requiredMin: MIN_DURATION_WITH_BLOCK_MIN };
  return reserveDuration(slots, reservation, weekContext);
}
