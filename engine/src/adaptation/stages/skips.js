// Stage: marks skipped sessions.
import { addReason, listStoredAdjustments, mapAdjustedDrafts, markApplied } from '../drafts.js';

export function applySkips(drafts) {
  return mapAdjustedDrafts(drafts, (draft) => {
    const skips = listStoredAdjustments(draft, 'skip');
    if (skips.length === 0) return draft;
    const skippedDraft = { ...draft, status: 'skipped' };
    return markApplied(addReason(skippedDraft, 'skip', 'You skipped this session'), skips);
  });
}
