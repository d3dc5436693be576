// A week with too few sessions for a strength session gets a short bodyweight block instead.
import { getEasyPurpose } from './purposes.js';
import { isRideOrRun, isSubstituted } from './slot.js';

const MIN_SESSIONS_FOR_STRENGTH_SESSION = 7;
const EASY_PURPOSES = ['recovery', 'endurance', 'long', 'technique'];

const isEasy = (slot) => EASY_PURPOSES.includes(slot.purpose);
const isShortRideOrRun = (slot) => isRideOrRun(slot) && !slot.isLong;

// The long run comes late: a block in some weeks only would make its running minutes jump.
const PREFERENCES = [
  (slot) => isEasy(slot) && isShortRideOrRun(slot),
  (slot) => isEasy(slot) && slot.sport !== 'run',
  // The long day already rehearses race pace.
  (slot) => slot.purpose === 'racePace',
  isShortRideOrRun,
  isEasy,
];

function canHoldBlock(slot) {
  return !slot.isBrick && !isSubstituted(slot) && slot.purpose !== 'test';
}

/** Ends one easy session with the block. Where no session is easy, one becomes easy. */
export function assignStrengthBlock(slots, week) {
  if (week.race || week.schedule.sessionsPerWeek >= MIN_SESSIONS_FOR_STRENGTH_SESSION) return;
  const candidates = slots.filter(canHoldBlock);
  const [slot] = PREFERENCES.flatMap((isPreferred) => candidates.filter(isPreferred));
  if (!slot) return;
  if (!isEasy(slot)) slot.purpose = getEasyPurpose(slot);
  slot.hasStrengthBlock = true;
}
