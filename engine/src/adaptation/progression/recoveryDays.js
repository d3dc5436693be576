// A recovery day is one of the first days after an illness or a long mild injury:
// `{ code, text, maxMin }`. It holds no hard minutes.
import sortBy from 'lodash/sortBy.js';

import { DAYS_PER_WEEK } from '../../dates.js';
import { hasReason, removeDraft } from '../drafts.js';
import { countPeriodDays } from '../periods.js';

const MAX_DAY_COUNT = 3;
export const MAX_MIN_AFTER_ILLNESS = 45;

// The least strenuous first.
const SPORTS_AFTER_ILLNESS = ['bike', 'brick', 'swim', 'run', 'dryland', 'strength'];

/** Returns 1 on the day after period, or undefined when epochDay is no recovery day of period. */
function getDayNumber(period, epochDay) {
  const dayNumber = epochDay - period.endEpochDay;
  if (dayNumber < 1 || dayNumber > MAX_DAY_COUNT) return undefined;
  return dayNumber <= countPeriodDays(period) ? dayNumber : undefined;
}

/** illnesses are sorted, and do not overlap. */
export function findDayAfterIllness(illnesses, epochDay) {
  if (
    illnesses.length === 0 ||
    epochDay > illnesses[illnesses.length - 1].endEpochDay + MAX_DAY_COUNT
  )
    return undefined;
  const illness = illnesses.findLast((period) => getDayNumber(period, epochDay));
  if (!illness) return undefined;
  const text = `Day ${getDayNumber(illness, epochDay)} after illness`;
  return { code: 'afterIllness', text, maxMin: MAX_MIN_AFTER_ILLNESS };
}

export function findDayAfterInjury({ sport, causes }, epochDay) {
  if (epochDay > causes.medicalEndEpochDay + MAX_DAY_COUNT) return undefined;
  const isRecent = (injury) =>
    injury.severity === 'mild' &&
    getDayNumber(injury, epochDay) &&
    countPeriodDays(injury) >= DAYS_PER_WEEK;
  if (!causes.injuries.some(isRecent)) return undefined;
  return {
    code: 'afterInjury',
    text: `Your ${sport} niggle has only just settled`,
    maxMin: Infinity,
  };
}

/** Removes all but one of a day's unlogged drafts, or all of them when hasFinishedSession. */
export function keepOneSession(drafts, hasFinishedSession, { code, text }) {
  const [keptDraft] = sortBy(hasFinishedSession ? [] : drafts, [
    (draft) => !hasReason(draft, 'move'),
    (draft) => SPORTS_AFTER_ILLNESS.indexOf(draft.sport),
  ]);
  return drafts.map((draft) =>
    draft === keptDraft ? draft : removeDraft(draft, code, `${text}: one easy session is enough`),
  );
}
