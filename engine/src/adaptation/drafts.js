// A draft is the intermediate form of a session in getWeeks: it has a prescription but no steps yet.
// Each function returns a changed copy.
import isEqual from 'lodash/isEqual.js';
import union from 'lodash/union.js';

import { findSortedIndex } from '../ranges.js';
import { getTemplate } from '../workouts/catalog.js';
import { MAX_EASY_ZONE } from '../workouts/load.js';
import { getEasedTemplateId } from '../workouts/openWater.js';
import { splitBrick } from '../workouts/replacements.js';

export const EASED_FACTOR = 0.75;

const MIN_SESSION_DURATION_MIN = 10;
const MIN_BRICK_LEG_DURATION_MIN = 5;
const BRICK_LEG_NAMES = { bike: 'Ride', run: 'Run' };

// Shared by all new drafts, most of which never get an item.
const EMPTY_ARRAY = [];

export function createDraft(baselineSession, equipment, storedAdjustments = EMPTY_ARRAY) {
  return {
    id: baselineSession.id,
    date: baselineSession.date,
    sport: baselineSession.sport,
    isLong: baselineSession.isLong,
    // A baseline session carries the fields of its prescription.
    prescription: baselineSession,
    // The equipment that the athlete has on `date`.
    equipment,
    // A Session's status, or 'removed'.
    status: 'planned',
    reasons: EMPTY_ARRAY,
    storedAdjustments,
    // The stored adjustments that a stage applied.
    adjustments: EMPTY_ARRAY,
    log: null,
    // The longest threshold test that the progression limits let this session take over.
    maxTestMin: 0,
  };
}

/** Tells whether the status of a draft or a Session is planned or eased. */
export function isUnfinished({ status }) {
  return status === 'planned' || status === 'eased';
}

export function isTest(prescription) {
  return getTemplate(prescription.templateId).purpose === 'test';
}

/** Returns the duration that sizes the main set of prescription. */
export function getFullDurationMin({ fullDurationMin, durationMin }) {
  return fullDurationMin ?? durationMin;
}

export function addReason(draft, code, text) {
  return { ...draft, reasons: [...draft.reasons, { code, text }] };
}

export function hasReason({ reasons }, code) {
  return reasons.length > 0 && reasons.some((reason) => reason.code === code);
}

export function listStoredAdjustments({ storedAdjustments }, type) {
  if (storedAdjustments.length === 0) return storedAdjustments;
  return storedAdjustments.filter((adjustment) => adjustment.type === type);
}

/** Appends adjustments to draft.adjustments, and sets the adjustmentId of its last reason. */
export function markApplied(draft, adjustments) {
  const reasons = draft.reasons.slice();
  reasons.push(Object.assign({}, reasons.pop(), { adjustmentId: adjustments[0].id }));
  const appliedAdjustments = adjustments.map(({ id, type }) => ({ id, type }));
  return { ...draft, reasons, adjustments: draft.adjustments.concat(appliedAdjustments) };
}

export function setPrescription(draft, prescription) {
  return { ...draft, prescription, sport: getTemplate(prescription.templateId, draft.sport).sport };
}

export function updatePrescription(draft, changes) {
  return { ...draft, prescription: Object.assign({}, draft.prescription, changes) };
}

/** Sets status to removed. The one reason replaces any earlier ones. */
export function removeDraft(draft, code, text) {
  return { ...draft, status: 'removed', reasons: [{ code, text }] };
}

/** Applies changeDraft to each draft whose status is not removed. */
export function mapRemainingDrafts(drafts, changeDraft) {
  return drafts.map((draft) => (draft.status === 'removed' ? draft : changeDraft(draft)));
}

/** Applies changeDraft to each draft that has a stored adjustment and is not removed. */
export function mapAdjustedDrafts(drafts, changeDraft) {
  return drafts.map((draft) =>
    draft.storedAdjustments.length > 0 && draft.status !== 'removed' ? changeDraft(draft) : draft,
  );
}

/**
 * Applies `changeDraft(draft, period)` to each of drafts, sorted by date, with the first of periods
 * that includes its date, if any.
 */
export function mapDraftsInPeriods(drafts, periods, changeDraft) {
  const changedDrafts = drafts.slice();
  periods.forEach((period) => {
    let index = findSortedIndex(drafts, ({ date }) => date >= period.startDate);
    for (; index < drafts.length && drafts[index].date <= period.endDate; index += 1) {
      const draft = drafts[index];
      if (changedDrafts[index] === draft) changedDrafts[index] = changeDraft(draft, period);
    }
  });
  return changedDrafts;
}

/** Returns a text such as "45 min in zones 1–2, was 60". */
export function describeMinutes(fromMin, toMin, isEasyOnly) {
  const zoneText = isEasyOnly ? ' in zones 1–2' : '';
  const previousText = toMin === fromMin ? '' : `, was ${fromMin}`;
  return `${toMin} min${zoneText}${previousText}`;
}

/** Returns a text such as "45 min, was 60: Tuesday was rough". */
export function describeDurationChange(fromMin, toMin, { cause, isEasyOnly, legSport }) {
  const legText = legSport ? `${BRICK_LEG_NAMES[legSport]} ` : '';
  return `${legText}${describeMinutes(fromMin, toMin, isEasyOnly)}: ${cause}`;
}

/** Returns `{ code, text }`, and `syncedText` when `change` has a syncedCause with no health data. */
export function createDurationReason(fromMin, toMin, change) {
  const { code, syncedCause } = change;
  const text = describeDurationChange(fromMin, toMin, change);
  if (!syncedCause) return { code, text };
  const syncedText = describeDurationChange(fromMin, toMin, { ...change, cause: syncedCause });
  return { code, text, syncedText };
}

function limitReduction(fromMin, toMin, minDurationMin) {
  return Math.min(fromMin, Math.max(minDurationMin, toMin));
}

// Whole percentages keep a half exact: 45 × 0.7 is 31.499… in floating point.
function scaleMinutes(durationMin, factor) {
  return Math.round((durationMin * Math.round(factor * 100)) / 100);
}

/** Reduces durationMin to targetMin, but not below ten. `change` is `{ code, cause }`. */
export function shortenDraft(draft, targetMin, change) {
  const { durationMin: fromMin, brickRunMin } = draft.prescription;
  const durationMin = limitReduction(fromMin, targetMin, MIN_SESSION_DURATION_MIN);
  const shortenedDraft = updatePrescription(draft, {
    durationMin,
    ...(brickRunMin && { brickRunMin: Math.ceil((brickRunMin * durationMin) / fromMin) }),
  });
  shortenedDraft.reasons = [...draft.reasons, createDurationReason(fromMin, durationMin, change)];
  return shortenedDraft;
}

/** Multiplies the duration by `change.factor`. */
export function scaleDraft(draft, change) {
  return shortenDraft(draft, scaleMinutes(draft.prescription.durationMin, change.factor), change);
}

/** Returns the fields that limit prescription to zones 1 and 2. */
export function getEasyFields(prescription) {
  return { maxZone: MAX_EASY_ZONE, templateId: getEasedTemplateId(prescription) };
}

/** Applies an easing, `{ code, cause, factor, isEasyOnly }`, to the whole session. */
export function easeDraft(draft, easing) {
  // A test under fatigue would set a wrong threshold.
  const isEasyOnly = easing.isEasyOnly || isTest(draft.prescription);
  const change = Object.assign({}, easing, { isEasyOnly });
  const easedDraft = scaleDraft(draft, change);
  easedDraft.status = 'eased';
  return isEasyOnly
    ? updatePrescription(easedDraft, getEasyFields(draft.prescription))
    : easedDraft;
}

function easeBrickLeg(draft, sport, easing) {
  if (!easing) return draft;
  const { prescription } = draft;
  const legs = splitBrick(prescription);
  const fromMin = legs[sport].durationMin;
  const targetMin = scaleMinutes(fromMin, easing.factor);
  const toMin = limitReduction(fromMin, targetMin, MIN_BRICK_LEG_DURATION_MIN);
  const easedDraft = updatePrescription(draft, {
    durationMin: prescription.durationMin - fromMin + toMin,
    brickRunMin: sport === 'run' ? toMin : legs.run.durationMin,
    ...(easing.isEasyOnly && { easyLegs: union(prescription.easyLegs, [sport]) }),
  });
  const text = describeDurationChange(fromMin, toMin, { ...easing, legSport: sport });
  easedDraft.status = 'eased';
  return addReason(easedDraft, easing.code, text);
}

/** Applies the easing that `findEasing(sport)` returns, if any. A brick's legs are separate. */
export function easeDraftBySport(draft, findEasing) {
  if (draft.sport !== 'brick') {
    const easing = findEasing(draft.sport);
    return easing ? easeDraft(draft, easing) : draft;
  }
  const bikeEasing = findEasing('bike');
  const runEasing = findEasing('run');
  if (bikeEasing && isEqual(bikeEasing, runEasing)) return easeDraft(draft, bikeEasing);
  return easeBrickLeg(easeBrickLeg(draft, 'bike', bikeEasing), 'run', runEasing);
}
