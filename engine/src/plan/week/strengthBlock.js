// A week with too few sessions for a strength session gets a short bodyweight block instead.
import { getMaxDuration } from './durationLimits.js';
import { reserveDuration } from './durations.js';
import { getEasyPurpose } from './purposes.js';
import { isRideOrRun, isSubstituted } from './slot.js';

const MIN_SESSIONS_FOR_STRENGTH_SESSION = 7;
// The shortest session, plus the five-minute block.
const MIN_DURATION_WITH_BLOCK_MIN = 20;
const EASY_PURPOSES = ['recovery', 'endurance', 'long', 'technique'];

const isEasy = (slot) => EASY_PURPOSES.includes(slot.purpose);
const isShortRideOrRun = (slot) => isRideOrRun(slot) && !slot.isLong;
const isLegCircuit = (slot) => slot.sport === 'bike' && isSubstituted(slot);

// The long run comes last: a block in some weeks only would make its running minutes jump.
const PREFERENCES = [
  isLegCircuit,
  (slot) => isEasy(slot) && isShortRideOrRun(slot),
  (slot) => isEasy(slot) && slot.sport !== 'run',
  // The long day already rehearses race pace.
  (slot) => slot.purpose === 'racePace',
  isShortRideOrRun,
  isEasy,
];

function canHoldBlock(slot, slots, week) {
  if (slot.isBrick || slot.substituteSport === 'dryland' || slot.purpose === 'test') return false;
  return getMaxDuration(slot, slots, week) >= MIN_DURATION_WITH_BLOCK_MIN;
}

/** Ends one easy session with the block. Where no session is easy, one becomes easy. */
export function assignStrengthBlock(slots, week) {
  if (week.race || week.schedule.sessionsPerWeek >= MIN_SESSIONS_FOR_STRENGTH_SESSION) return;
  const candidates = slots.filter((slot) => canHoldBlock(slot, slots, week));
  const [slot] = PREFERENCES.flatMap((isPreferred) => candidates.filter(isPreferred));
  if (!slot) return;
  if (!isEasy(slot)) slot.purpose = getEasyPurpose(slot);
  slot.hasStrengthBlock = true;
  reserveDuration(slot, MIN_DURATION_WITH_BLOCK_MIN, slots, week);
}
