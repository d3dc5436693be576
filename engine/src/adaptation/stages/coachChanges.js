// Stage: applies the easier, shorter, trim and harder adjustments.
import min from 'lodash/min.js';
import sumBy from 'lodash/sumBy.js';

import { getWorkout } from '../../workouts/workoutCache.js';
import {
  addReason,
  EASED_FACTOR,
  easeDraft,
  hasReason,
  listStoredAdjustments,
  mapAdjustedDrafts,
  markApplied,
  scaleDraft,
  shortenDraft,
  updatePrescription,
} from '../drafts.js';

const EXTRA_HARD_MIN = 10;

function applyEasier(draft) {
  const cause = 'you asked for an easier session';
  return easeDraft(draft, { code: 'easier', cause, factor: EASED_FACTOR, isEasyOnly: true });
}

function applyShorter(draft, adjustments) {
  const cause = 'you asked for a shorter session';
  const maxMinutes = min(adjustments.map((adjustment) => adjustment.maxMinutes));
  if (maxMinutes) return shortenDraft(draft, maxMinutes, { code: 'shorter', cause });
  return scaleDraft(draft, { code: 'shorter', cause, factor: EASED_FACTOR });
}

function applyTrims(draft, trims) {
  const targetMin = draft.prescription.durationMin - sumBy(trims, 'trimMin');
  const cause = 'this offsets the harder work you asked for';
  return shortenDraft(draft, targetMin, { code: 'trim', cause });
}

function applyHarder(draft) {
  const harderDraft = updatePrescription(draft, { extraHardMin: EXTRA_HARD_MIN });
  const addedMin = Math.round(
    getWorkout(harderDraft.prescription).hardMin - getWorkout(draft.prescription).hardMin,
  );
  if (addedMin <= 0 || draft.status === 'eased' || hasReason(draft, 'injury')) {
    return addReason(draft, 'harderSuspended', 'The harder work you asked for is on hold');
  }
  const text = `${addedMin} easy minutes are now hard: you asked for a harder session`;
  return addReason(harderDraft, 'harder', text);
}

// In order of application. Each applies once, even when two phones recorded it.
const CHANGES = [
  { type: 'easier', applyChange: applyEasier },
  { type: 'shorter', applyChange: applyShorter },
  { type: 'trim', applyChange: applyTrims },
  { type: 'harder', applyChange: applyHarder },
];

function applyStoredChange(draft, { type, applyChange }) {
  const adjustments = listStoredAdjustments(draft, type);
  return adjustments.length > 0 ? markApplied(applyChange(draft, adjustments), adjustments) : draft;
}

export function applyCoachChanges(drafts) {
  return mapAdjustedDrafts(drafts, (draft) => CHANGES.reduce(applyStoredChange, draft));
}
