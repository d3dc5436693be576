// Stage: keeps at least 80% of a week's minutes in zones 1 and 2.
import findLast from 'lodash/findLast.js';
import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';

import { getWorkout } from '../../workouts/workoutCache.js';
import { MAX_EASY_ZONE } from '../../workouts/load.js';
import { addReason, hasReason, isUnfinished } from '../drafts.js';

const MAX_HARD_PERCENT = 20;

function getHardMin(draft) {
  return getWorkout(draft.prescription).hardMin;
}

function hasEasyShare(drafts) {
  const totalMin = sumBy(drafts, (draft) => draft.prescription.durationMin);
  return 100 * sumBy(drafts, getHardMin) <= MAX_HARD_PERCENT * totalMin;
}

function limitToEasyZones(draft) {
  const easyDraft = {
    ...draft,
    prescription: { ...omit(draft.prescription, 'extraHardMin'), maxZone: MAX_EASY_ZONE },
    reasons: draft.reasons.filter((reason) => reason.code !== 'harder'),
  };
  const change = hasReason(draft, 'harder') ? 'Zones 1–2, not harder' : 'Zones 1–2 instead';
  const text = `${change}: this keeps 80% of your week easy`;
  return addReason(easyDraft, 'easyShare', text);
}

/** Makes the latest unfinished hard sessions easy until the days from fromDate are 80% easy. */
export function applyEasyShare(weekDrafts, fromDate) {
  const counted = weekDrafts.filter(({ date, status }) => date >= fromDate && status !== 'skipped');
  if (hasEasyShare(counted)) return weekDrafts;

  const hardDrafts = counted.filter((draft) => isUnfinished(draft) && getHardMin(draft) > 0);
  // A session that the athlete made harder is the last to change.
  const target = findLast(hardDrafts, (draft) => !hasReason(draft, 'harder')) ?? hardDrafts.at(-1);
  if (!target) return weekDrafts;
  const drafts = weekDrafts.map((draft) => (draft === target ? limitToEasyZones(draft) : draft));
  return applyEasyShare(drafts, fromDate);
}
