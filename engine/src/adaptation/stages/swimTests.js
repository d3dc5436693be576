// Stage: sizes the swims after a logged swim test for the CSS that the test measured.
import { formatDayMonth } from '../../format.js';
import { findWeek } from '../../plan/lookup.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import {
  addReason,
  describeDurationChange,
  MAX_SWIM_DURATION_MIN,
  mapRemainingDrafts,
  updatePrescription,
} from '../drafts.js';
import { findTestAnchor, isAfterAnchor } from '../thresholds.js';

/** The weeks after a later entry in the profile are already sized for that entry. */
function isSuperseded(test, { profile, plan }, date) {
  const entry = profile.thresholdEntries.swim;
  if (!entry || isAfterAnchor(test.date, test.enteredAt, entry)) return false;
  return findWeek(plan, date).startDate > entry.date;
}

/** A test or a race-distance swim keeps its distance, so a slower swimmer gets more time for it. */
function resizeSwim(draft, test) {
  const { prescription } = draft;
  const swimPaceSec = test.value;
  const testText = `your swim test of ${formatDayMonth(test.date)}`;
  const requiredMin = getMinDurationMin({ ...prescription, swimPaceSec });
  const needsMoreTime =
    draft.status === 'planned' &&
    requiredMin > Math.max(prescription.durationMin, getMinDurationMin(prescription)) &&
    requiredMin <= MAX_SWIM_DURATION_MIN;
  if (!needsMoreTime) {
    const text = `Distances follow ${testText}`;
    return addReason(updatePrescription(draft, { swimPaceSec }), 'swimTest', text);
  }
  const cause = `the distance takes longer at the pace of ${testText}`;
  const text = describeDurationChange(prescription.durationMin, requiredMin, { cause });
  const longerDraft = updatePrescription(draft, { swimPaceSec, durationMin: requiredMin });
  return addReason(longerDraft, 'swimTest', text);
}

export function applySwimTests(drafts, state) {
  if (!findTestAnchor(state, 'swim')) return drafts;
  return mapRemainingDrafts(drafts, (draft) => {
    if (draft.sport !== 'swim') return draft;
    const test = findTestAnchor(state, 'swim', draft.date);
    if (!test || isSuperseded(test, state, draft.date)) return draft;
    return test.value === draft.prescription.swimPaceSec ? draft : resizeSwim(draft, test);
  });
}
