// Stage: sizes the swims after a logged swim test for the CSS that the test measured.
import { countDaysBetween } from '../../dates.js';
import { MAX_DURATIONS_MIN } from '../../rules/durations.js';
import { formatDayMonth } from '../../units/format.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import {
  addReason,
  describeDurationChange,
  hasReason,
  mapRemainingDrafts,
  updatePrescription,
} from '../drafts.js';
import { getMaxExtensionMin } from '../maxExtension.js';
import { CHANGE_NOTICE_DAYS } from '../thresholdNotices.js';
import { findTestReference, isAfterReference } from '../thresholds.js';

/** Tells whether the baseline of date is sized for a CSS that the athlete entered after test. */
function isSuperseded(test, profile, date) {
  const entry = profile.thresholdEntries.swim;
  if (!entry || isAfterReference(test.date, test.enteredAt, entry)) return false;
  return date >= entry.date;
}

/**
 * A test or a race-distance swim keeps its distance, so at a slower CSS its durationMin may rise.
 */
function resizeSwim(draft, test, { state, drafts }) {
  const { prescription } = draft;
  const swimPaceSec = Math.round(test.value);
  if (swimPaceSec === prescription.swimPaceSec) return draft;
  const testText = `your swim test of ${formatDayMonth(test.date)}`;
  const requiredMin = getMinDurationMin({ ...prescription, swimPaceSec });
  const needsMoreTime =
    draft.status === 'planned' &&
    !hasReason(draft, 'lengthLimit') &&
    requiredMin > Math.max(prescription.durationMin, getMinDurationMin(prescription)) &&
    requiredMin <= MAX_DURATIONS_MIN.swim &&
    requiredMin - prescription.durationMin <= getMaxExtensionMin(state, draft.date, drafts);
  if (needsMoreTime) {
    const cause = `the distance takes longer at the pace of ${testText}`;
    const text = describeDurationChange(prescription.durationMin, requiredMin, { cause });
    const longerDraft = updatePrescription(draft, { swimPaceSec, durationMin: requiredMin });
    return addReason(longerDraft, 'swimTest', text);
  }
  const resizedDraft = updatePrescription(draft, { swimPaceSec });
  if (countDaysBetween(test.date, draft.date) > CHANGE_NOTICE_DAYS) return resizedDraft;
  return addReason(resizedDraft, 'swimTest', `Distances follow ${testText}`);
}

export function applySwimTests(drafts, state) {
  if (!findTestReference(state, 'swim')) return drafts;
  return mapRemainingDrafts(drafts, (draft) => {
    if (draft.sport !== 'swim') return draft;
    const test = findTestReference(state, 'swim', draft.date);
    if (!test || isSuperseded(test, state.profile, draft.date)) return draft;
    return resizeSwim(draft, test, { state, drafts });
  });
}
