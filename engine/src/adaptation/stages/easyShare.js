// Stage: keeps at least 80% of a week's minutes in zones 1 and 2.
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';

import { hasEasyShare } from '../../rules/intensity.js';
import { getFullWeekStartDate } from '../../schedule/lookup.js';
import { MAX_EASY_ZONE } from '../../workouts/load.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { addReason, hasReason, isTest, isUnfinished } from '../drafts.js';

function isMostlyEasy(drafts, fromDate) {
  let hardMin = 0;
  let totalMin = 0;
  drafts.forEach(({ date, status, prescription }) => {
    if (date < fromDate || status === 'skipped' || status === 'removed') return;
    hardMin += getWorkout(prescription).hardMin;
    totalMin += prescription.durationMin;
  });
  return hasEasyShare(hardMin, totalMin);
}

function limitToEasyZones(draft) {
  const easyDraft = {
    ...draft,
    prescription: { ...omit(draft.prescription, 'extraHardMin'), maxZone: MAX_EASY_ZONE },
    reasons: draft.reasons.filter((reason) => reason.code !== 'harder'),
  };
  const change = hasReason(draft, 'harder') ? 'Zones 1–2, not harder' : 'Zones 1–2 instead';
  const testText = isTest(draft.prescription) ? ', so the test moves on' : '';
  const text = `${change}: this keeps 80% of your week easy${testText}`;
  return addReason(easyDraft, 'easyShare', text);
}

/** Returns the unfinished hard drafts, latest first. Tests, and then harder sessions, come last. */
function listCandidates(drafts, fromDate) {
  const hardDrafts = drafts.filter(
    (draft) =>
      draft.date >= fromDate && isUnfinished(draft) && getWorkout(draft.prescription).hardMin > 0,
  );
  return sortBy(hardDrafts.reverse(), [
    (draft) => hasReason(draft, 'harder'),
    (draft) => isTest(draft.prescription),
  ]);
}

/** Makes hard drafts that satisfy mayChange easy, until the days from fromDate are 80% easy. */
function easeFromDate(weekDrafts, fromDate, mayChange) {
  if (isMostlyEasy(weekDrafts, fromDate)) return weekDrafts;
  return listCandidates(weekDrafts, fromDate).reduce((drafts, candidate) => {
    if (isMostlyEasy(drafts, fromDate) || !mayChange(candidate)) return drafts;
    return drafts.map((draft) => (draft === candidate ? limitToEasyZones(draft) : draft));
  }, weekDrafts);
}

/** The share holds for the week's last seven days, and for the whole week with its lead-in. */
function easeWeek(weekDrafts, baselineWeek, mayChange) {
  const { startDate } = baselineWeek;
  const fullWeekStartDate = getFullWeekStartDate(baselineWeek);
  const drafts = easeFromDate(weekDrafts, fullWeekStartDate, mayChange);
  return startDate < fullWeekStartDate ? easeFromDate(drafts, startDate, mayChange) : drafts;
}

/**
 * A session before today changes only if the rule had changed it on its own date, so that no later
 * cause rewrites it. `deriveOnDate(date)` returns weekDrafts as they were on that date.
 */
export function applyEasyShare(weekDrafts, baselineWeek, { today }, deriveOnDate) {
  const wasChanged = ({ id, date }) =>
    applyEasyShare(deriveOnDate(date), baselineWeek, { today: date }).some(
      (draft) => draft.id === id && hasReason(draft, 'easyShare'),
    );
  const mayChange = (draft) => draft.date >= today || (deriveOnDate && wasChanged(draft));
  return easeWeek(weekDrafts, baselineWeek, mayChange);
}
