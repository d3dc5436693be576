// A threshold test and a race-distance swim cannot be shortened, so their minutes are reserved.
import sumBy from 'lodash/sumBy.js';

import { listTemplates } from '../../workouts/catalog.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { getMaxDuration } from './durationLimits.js';
import { reserveDuration } from './durations.js';
import { replaceSlot, updateBounds, updateIntent } from './slot.js';

// The share of the week's minutes above their minimums that one session may take from the others.
const MAX_BORROWED_SHARE = 0.15;

/** Returns slots with a fixed-length purpose in slot, or undefined when its minutes do not fit. */
export function reserveFixedLength(slots, { slot, purpose }, weekContext) {
  const { plannedSport, isLongDay } = slot.placement;
  const [template] = listTemplates(plannedSport, purpose);
  const { swimPaceSec, goal } = weekContext;
  const prescription = { templateId: template.id, swimPaceSec, raceSwimM: goal.legs?.swimM };
  const requiredMin = getMinDurationMin(prescription);
  const spareMin = sumBy(slots, (other) => other.durationMin - other.bounds.minDurationMin);
  const maxReservableMin = slot.durationMin + MAX_BORROWED_SHARE * spareMin;
  if (requiredMin > Math.min(maxReservableMin, getMaxDuration(slot, slots, weekContext))) {
    return undefined;
  }

  // The long day's session must stay the longest.
  const templateMaxMin = isLongDay ? Infinity : template.maxDurationMin;
  const maxDurationMin = Math.min(slot.bounds.maxDurationMin, templateMaxMin);
  const newSlot = updateBounds(updateIntent(slot, { purpose }), { maxDurationMin });
  return reserveDuration(slots, { slot, newSlot, requiredMin }, weekContext);
}

/** Returns slots with the minutes of the race-distance swim reserved, or its purpose endurance. */
export function fitRaceDistanceSwim(slots, weekContext) {
  const slot = slots.find(({ intent }) => intent.purpose === 'raceDistance');
  if (!slot) return slots;
  const isPossible = weekContext.goal.legs && slot.placement.sport === 'swim';
  const reservedSlots =
    isPossible && reserveFixedLength(slots, { slot, purpose: 'raceDistance' }, weekContext);
  return reservedSlots || replaceSlot(slots, slot, updateIntent(slot, { purpose: 'endurance' }));
}
