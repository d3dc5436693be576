// A threshold test and a race-distance swim cannot be shortened, so their time is reserved.
import { listTemplates } from '../../workouts/catalog.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { getMaxDuration } from './durationLimits.js';
import { reserveDuration } from './durations.js';
import { isSubstituted, sumSlots } from './slot.js';

// The share of the week's minutes above their minimums that one session may take from the others.
const MAX_BORROWED_SHARE = 0.15;

/** Gives slot the time for a fixed-length purpose. Returns false when the week cannot spare it. */
export function reserveFixedLength(slot, purpose, slots, week) {
  const [{ id: templateId, maxDurationMin }] = listTemplates(slot.sport, purpose);
  const { swimPaceSec, goal } = week;
  const prescription = { templateId, swimPaceSec, raceSwimM: goal.legs?.swimM };
  const requiredMin = getMinDurationMin(prescription);
  const spareMin = sumSlots(slots, 'durationMin') - sumSlots(slots, 'minDurationMin');
  const affordableMin = slot.durationMin + MAX_BORROWED_SHARE * spareMin;
  if (requiredMin > Math.min(affordableMin, getMaxDuration(slot, slots, week))) return false;

  slot.purpose = purpose;
  // The long day's session must stay the longest.
  if (!slot.isLongDay) slot.maxDurationMin = Math.min(slot.maxDurationMin, maxDurationMin);
  reserveDuration(slot, requiredMin, slots, week);
  return true;
}

/** Makes room for the week's race-distance swim, or turns it into an endurance swim. */
export function fitRaceDistanceSwim(slots, week) {
  const slot = slots.find(({ purpose }) => purpose === 'raceDistance');
  if (!slot) return;
  const isPossible = week.goal.legs && !isSubstituted(slot);
  if (!isPossible || !reserveFixedLength(slot, 'raceDistance', slots, week)) {
    slot.purpose = 'endurance';
  }
}
