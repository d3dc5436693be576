// Divides the maxMinutes of a day between its two placements.
import { floorToStep } from '../../rules/durations.js';

/** A shorter pool swim does not justify the travel time. */
export const PREFERRED_SWIM_MIN = 30;

// This share of a goal's longest ride or run covers the minutes that its race requires.
const RESERVED_LONG_SHARE = 0.75;

function getPreferredMin({ sport, durationMin }) {
  return sport === 'swim' ? PREFERRED_SWIM_MIN : durationMin;
}

/**
 * Returns the minutes of a day's maxMinutes that placement reserves against a less important one.
 */
export function getReservedMin(placement, maxMinutes) {
  const longMin = RESERVED_LONG_SHARE * placement.typicalMin;
  return Math.min(placement.isLong ? longMin : getPreferredMin(placement), maxMinutes);
}

/** Returns the minutes of second beside first, which is the more important. */
function getSecondMin(first, second, dayMin) {
  const proportionalMin = (dayMin * second.typicalMin) / (first.typicalMin + second.typicalMin);
  const shareMin = Math.min(proportionalMin, dayMin - getReservedMin(first, dayMin));
  const maxMin = Math.max(second.durationMin, dayMin - getPreferredMin(first));
  return Math.min(Math.max(floorToStep(shareMin), getPreferredMin(second)), maxMin);
}

/** Lowers the maxDurationMin of placements, the most important first, to fit their days. */
export function limitToDayMinutes(placements, availabilities) {
  placements.forEach((placement) => {
    const dayMin = floorToStep(availabilities[placement.weekday].maxMinutes);
    if (dayMin === Infinity) return;
    const dayPlacements = placements.filter(({ weekday }) => weekday === placement.weekday);
    const [first, second] = dayPlacements.sort((left, right) => right.isLong - left.isLong);
    const secondMin = second ? getSecondMin(first, second, dayMin) : 0;
    const limitMin = placement === first ? dayMin - secondMin : secondMin;
    placement.maxDurationMin = Math.min(placement.maxDurationMin, limitMin);
  });
}
