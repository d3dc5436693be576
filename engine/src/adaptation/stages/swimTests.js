// Stage: sizes the swims after a logged swim test for the CSS that the test measured.
import { formatDayMonth } from '../../format.js';
import { findWeek } from '../../plan/lookup.js';
import { addReason, mapRemainingDrafts, updatePrescription } from '../drafts.js';
import { findTestAnchor, isAfterAnchor } from '../thresholds.js';

/** The weeks after a later entry in the profile are already sized for that entry. */
function isSuperseded(test, { profile, plan }, date) {
  const entry = profile.thresholdEntries.swim;
  if (!entry || isAfterAnchor(test.date, test.enteredAt, entry)) return false;
  return findWeek(plan, date).startDate > entry.date;
}

export function applySwimTests(drafts, state) {
  if (!findTestAnchor(state, 'swim')) return drafts;
  return mapRemainingDrafts(drafts, (draft) => {
    if (draft.sport !== 'swim') return draft;
    const test = findTestAnchor(state, 'swim', draft.date);
    if (!test || isSuperseded(test, state, draft.date)) return draft;
    if (test.value === draft.prescription.swimPaceSec) return draft;
    const text = `Distances follow your swim test of ${formatDayMonth(test.date)}`;
    return addReason(updatePrescription(draft, { swimPaceSec: test.value }), 'swimTest', text);
  });
}
