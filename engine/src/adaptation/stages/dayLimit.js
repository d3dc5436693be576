// Stage: keeps a day within MAX_SESSIONS_PER_DAY and within the maxMinutes of its dayLimit.
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import uniq from 'lodash/uniq.js';

import { createDayRange, filterByRange, sliceByRange } from '../../ranges.js';
import { compareByCreatedAt, listPeriodAdjustments } from '../../records.js';
import { ceilToStep, DURATION_STEP_MIN, MIN_DURATION_MIN } from '../../rules/durations.js';
import { MAX_SESSIONS_PER_DAY } from '../../schedule/placementConflict.js';
import { LIMITS } from '../../schemas/fields.js';
import { getWorkout } from '../../workouts/workoutCache.js';
import {
  getFullDurationMin,
  hasReason,
  isUnfinished,
  markApplied,
  removeDraft,
  shortenDraft,
  updatePrescription,
} from '../drafts.js';
import { includesType } from './moves.js';

/** Returns the dayLimit adjustments of range, oldest first. The last one of a date applies. */
export function listDayLimits(state, range) {
  return filterByRange(listPeriodAdjustments(state, 'dayLimit'), range).sort(compareByCreatedAt);
}

function getDurationMin({ prescription }) {
  return prescription.durationMin;
}

/** Returns the prescribed minutes of the finished ones of drafts or sessions. */
export function sumFinishedMinutes(drafts) {
  return sumBy(drafts, (draft) => (draft.status === 'done' ? getDurationMin(draft) : 0));
}

/** Sorts long sessions first, then by hardMin, with strength after endurance, then by durationMin. */
function sortByImportance(drafts) {
  return sortBy(drafts, [
    (draft) => !draft.isLong,
    (draft) => -getWorkout(draft.prescription).hardMin,
    (draft) => draft.sport === 'strength',
    (draft) => -getDurationMin(draft),
  ]);
}

/** Shortens draft to targetMin. The easy minutes go first, because fullDurationMin sizes the main set. */
function shortenEasyMinutes(draft, targetMin, cause) {
  const fullDurationMin = getFullDurationMin(draft.prescription);
  const sizedDraft = updatePrescription(draft, { fullDurationMin });
  return shortenDraft(sizedDraft, targetMin, { code: 'dayLimit', cause });
}

/** Returns the least durationMin that keeps all the hard minutes of draft, or 0 when it has none. */
function getMainSetMin(draft) {
  const { hardMin } = getWorkout(draft.prescription);
  if (hardMin === 0) return 0;
  let durationMin = MIN_DURATION_MIN;
  while (getWorkout(shortenEasyMinutes(draft, durationMin).prescription).hardMin < hardMin) {
    durationMin += DURATION_STEP_MIN;
  }
  return Math.min(durationMin, getDurationMin(draft));
}

/**
 * Returns the part of availableMin for first, the more important of two drafts: its main set, and a
 * share of what both main sets leave, in proportion to their easy minutes.
 */
function calculateFirstShareMin(first, second, availableMin) {
  const firstMainMin = Math.max(getMainSetMin(first), MIN_DURATION_MIN);
  const firstEasyMin = getDurationMin(first) - firstMainMin;
  if (firstEasyMin <= 0) return getDurationMin(first);
  const secondMainMin = getMainSetMin(second);
  const surplusMin = Math.max(0, availableMin - firstMainMin - secondMainMin);
  const easyRatio = surplusMin / (firstEasyMin + getDurationMin(second) - secondMainMin);
  return firstMainMin + Math.min(firstEasyMin, surplusMin, ceilToStep(easyRatio * firstEasyMin));
}

/** Returns the most minutes for each of one or two drafts, sorted by importance; 0 removes it. */
function allocateMinutes([first, second], availableMin) {
  if (!second) return [availableMin];
  const firstMin = calculateFirstShareMin(first, second, availableMin);
  const secondMin = availableMin - firstMin;
  const hasRoom = secondMin >= Math.min(MIN_DURATION_MIN, getDurationMin(second));
  return hasRoom ? [firstMin, secondMin] : [availableMin, 0];
}

/** Fits unfinishedDrafts, sorted by importance, into what finishedMin leaves of limit.maxMinutes. */
function fitMinutes(unfinishedDrafts, limit, finishedMin) {
  const availableMin = Math.max(0, limit.maxMinutes - finishedMin);
  const allocations = allocateMinutes(unfinishedDrafts, availableMin);
  const cause = `you only have ${availableMin} minutes${finishedMin > 0 ? ' left' : ''}`;
  const minDurationMin = finishedMin > 0 ? MIN_DURATION_MIN : LIMITS.dayLimitMin.min;
  return unfinishedDrafts.map((draft, index) => {
    const maxMin = allocations[index];
    if (getDurationMin(draft) <= maxMin) return draft;
    const limitedDraft =
      maxMin < minDurationMin
        ? removeDraft(draft, 'dayLimit', 'Removed to fit the time that you have')
        : shortenEasyMinutes(draft, maxMin, cause);
    return markApplied(limitedDraft, [limit]);
  });
}

function limitDay(dayDrafts, limit) {
  if (!limit && dayDrafts.length <= MAX_SESSIONS_PER_DAY) return dayDrafts;
  const unfinishedDrafts = sortByImportance(dayDrafts.filter(isUnfinished));
  const finishedCount = dayDrafts.filter(({ status }) => status === 'done').length;
  const keptCount = Math.max(0, MAX_SESSIONS_PER_DAY - finishedCount);
  const keptDrafts = unfinishedDrafts.slice(0, keptCount);
  const changedDrafts = [
    ...(limit ? fitMinutes(keptDrafts, limit, sumFinishedMinutes(dayDrafts)) : keptDrafts),
    ...unfinishedDrafts
      .slice(keptCount)
      .map((draft) => removeDraft(draft, 'dayFull', 'Removed: this day has two other sessions')),
  ];
  return dayDrafts.map((draft) => changedDrafts.find(({ id }) => id === draft.id) ?? draft);
}

/**
 * Applies to days with a dayLimit or a moved session. The day of a move can gain a third session
 * later, from another phone, a plan edit or a resolved injury.
 */
export function applyDayLimits(drafts, state, range, nearbyAdjustments) {
  const limits = listDayLimits(state, range);
  const movedDrafts = includesType(nearbyAdjustments, 'move')
    ? drafts.filter((draft) => hasReason(draft, 'move'))
    : [];
  const limitedDrafts = drafts.slice();
  uniq(limits.concat(movedDrafts).map(({ date }) => date)).forEach((date) => {
    const dayDrafts = sliceByRange(drafts, createDayRange(date));
    if (!dayDrafts.some(isUnfinished)) return;
    const limit = limits.findLast((other) => other.date === date);
    limitedDrafts.splice(
      drafts.indexOf(dayDrafts[0]),
      dayDrafts.length,
      ...limitDay(dayDrafts, limit),
    );
  });
  return limitedDrafts;
}
