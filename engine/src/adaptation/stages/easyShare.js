// Stage: keeps at least 80% of a week's minutes in zones 1 and 2.
import omit from 'lodash/omit.js';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';

import { hasEasyShare } from '../../rules/intensity.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import { addReason, getEasyFields, hasReason, isTest, isUnfinished } from '../drafts.js';
import { hasEndedRecord } from '../earlierState.js';

/** Each of sessions needs only status, hardMin and durationMin. */
function isMostlyEasy(sessions) {
  let hardMin = 0;
  let totalMin = 0;
  sessions.forEach((session) => {
    if (session.status === 'skipped') return;
    hardMin += session.hardMin;
    totalMin += session.durationMin;
  });
  return hasEasyShare(hardMin, totalMin);
}

function isMostlyEasyFromDate(drafts, fromDate) {
  const sessions = drafts
    .filter(({ date, status }) => date >= fromDate && status !== 'removed')
    .map(({ status, prescription }) => ({
      status,
      hardMin: getWorkout(prescription).hardMin,
      durationMin: prescription.durationMin,
    }));
  return isMostlyEasy(sessions);
}

function limitToEasyZones(draft) {
  const easyDraft = {
    ...draft,
    prescription: {
      ...omit(draft.prescription, 'extraHardMin'),
      ...getEasyFields(draft.prescription),
    },
    reasons: draft.reasons.filter((reason) => reason.code !== 'harder'),
  };
  const change = hasReason(draft, 'harder') ? 'Zones 1–2, not harder' : 'Zones 1–2 instead';
  const testText = isTest(draft.prescription) ? ', so the test moves on' : '';
  const text = `${change}: this keeps 80% of your week easy${testText}`;
  return addReason(easyDraft, 'easyShare', text);
}

export function isUnfinishedAndHard(draft) {
  return isUnfinished(draft) && getWorkout(draft.prescription).hardMin > 0;
}

/**
 * Makes the hard drafts from today on easy, latest first, until the days from fromDate are 80% easy.
 * Tests, and then sessions that the athlete made harder, are the last to change.
 */
function easeFromDate(weekDrafts, fromDate, today) {
  const hardDrafts = weekDrafts.filter(
    (draft) => draft.date >= fromDate && draft.date >= today && isUnfinishedAndHard(draft),
  );
  const candidates = sortBy(hardDrafts.reverse(), [
    (draft) => hasReason(draft, 'harder'),
    (draft) => isTest(draft.prescription),
  ]);
  return candidates.reduce((drafts, candidate) => {
    if (isMostlyEasyFromDate(drafts, fromDate)) return drafts;
    return drafts.map((draft) => (draft === candidate ? limitToEasyZones(draft) : draft));
  }, weekDrafts);
}

/**
 * Tells whether applyEasyShare can change a built week: it lacks the share, or may have lacked it on
 * the date of a missed hard session, because of a record that is now undone or resolved.
 */
export function needsEasyShare(week, state, today) {
  const { sessions } = week;
  return (
    !isMostlyEasy(sessions) ||
    (sessions[0]?.isLeadIn && !isMostlyEasy(sessions.filter(({ isLeadIn }) => !isLeadIn))) ||
    (week.startDate < today &&
      sessions.some((session) => session.isMissed && session.hardMin > 0) &&
      hasEndedRecord(state, week))
  );
}

/**
 * Applies the share to the week's last seven days, and to the whole week with its lead-in. A session
 * before today is easy only if it was on its own date, so that nothing later rewrites it.
 * `deriveOnDate(date)` returns weekDrafts as they were on date.
 */
export function applyEasyShare(weekDrafts, week, today, deriveOnDate) {
  const fromDates = uniq([week.fullWeekStartDate, week.startDate]);
  const isPastAndHard = (draft) => draft.date < today && isUnfinishedAndHard(draft);
  const easeOnDate = (drafts, date) =>
    fromDates.reduce((easedDrafts, fromDate) => easeFromDate(easedDrafts, fromDate, date), drafts);
  const easedIds = [];
  const easePastDrafts = (drafts) =>
    drafts.map((draft) => (easedIds.includes(draft.id) ? limitToEasyZones(draft) : draft));
  for (const { id, date } of weekDrafts.filter(isPastAndHard)) {
    const earlierDrafts = easeOnDate(easePastDrafts(deriveOnDate(date)), date);
    if (earlierDrafts.some((draft) => draft.id === id && hasReason(draft, 'easyShare'))) {
      easedIds.push(id);
    }
  }
  return easeOnDate(easePastDrafts(weekDrafts), today);
}
