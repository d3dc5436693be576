// Stage: sizes the swims after a logged swim test for the CSS that the test measured.
import { formatDayMonth } from '../../format.js';
import { addReason, mapRemainingDrafts, updatePrescription } from '../drafts.js';
import { findTestAnchor, isAfterAnchor } from '../thresholds.js';

/** From the date of a later entry in the profile, the baseline is already sized for that entry. */
function isSuperseded(test, entry, date) {
  return Boolean(entry) && date >= entry.date && !isAfterAnchor(test.date, test.enteredAt, entry);
}

export function applySwimTests(drafts, state) {
  if (!findTestAnchor(state, 'swim')) return drafts;
  const entry = state.profile.thresholdEntries.swim;
  return mapRemainingDrafts(drafts, (draft) => {
    if (draft.sport !== 'swim') return draft;
    const test = findTestAnchor(state, 'swim', draft.date);
    if (!test || isSuperseded(test, entry, draft.date)) return draft;
    if (test.value === draft.prescription.swimPaceSec) return draft;
    const text = `Distances follow your swim test of ${formatDayMonth(test.date)}`;
    return addReason(updatePrescription(draft, { swimPaceSec: test.value }), 'swimTest', text);
  });
}
