// Stage: fits each session to the equipment of its date, which an outage reduces.
import min from 'lodash/min.js';
import upperFirst from 'lodash/upperFirst.js';

import { formatDayMonth } from '../../units/format.js';
import { getDayEquipment } from '../../schedule/dayAvailability.js';
import { getSchedulePeriod } from '../../schedule/lookup.js';
import { createOpenWaterPrescription } from '../../workouts/replacements.js';
import { describeSubstitution, substituteEquipment } from '../../workouts/substitution.js';
import { RIDE_EQUIPMENT } from '../../workouts/templates/enduranceDefaults.js';
import {
  addReason,
  describeDurationChange,
  hasReason,
  listStoredAdjustments,
  markApplied,
  setPrescription,
} from '../drafts.js';
import { includesDate, listPeriods, mergePeriods } from '../periods.js';
import { MIN_DATE, widenRange } from '../../ranges.js';
import { listBaselineDrafts, MAX_MOVE_DAYS } from './moves.js';

const EQUIPMENT_TEXTS = {
  pool: 'pool',
  openWater: 'open water',
  bike: 'bike',
  trainer: 'trainer',
  gym: 'gym',
};

const EQUIPMENT_BY_SPORT = {
  swim: ['pool', 'openWater'],
  bike: RIDE_EQUIPMENT,
  brick: RIDE_EQUIPMENT,
  strength: ['gym'],
};

export function removeOutageEquipment(plannedEquipment, outages, date) {
  return outages.reduce(
    (equipment, outage) =>
      includesDate(outage, date) ? { ...equipment, [outage.equipment]: false } : equipment,
    plannedEquipment,
  );
}

export function getAvailableEquipment(plan, outages, date) {
  return removeOutageEquipment(getDayEquipment(plan, date), outages, date);
}

/** Returns the outage that changed what the session is, or where it takes place. */
function findCausingOutage(plannedDraft, draft, plan, outages) {
  const plannedEquipment = getSchedulePeriod(plan, draft.date).equipment;
  const getTitlePrefix = (equipment) =>
    describeSubstitution(draft.prescription, equipment)?.titlePrefix;
  const isChanged =
    draft.prescription !== plannedDraft.prescription ||
    getTitlePrefix(draft.equipment) !== getTitlePrefix(plannedEquipment);
  if (!isChanged) return undefined;
  return EQUIPMENT_BY_SPORT[plannedDraft.sport].flatMap((equipmentName) =>
    outages.filter(
      (outage) => outage.equipment === equipmentName && includesDate(outage, draft.date),
    ),
  )[0];
}

function substituteDraft(plannedDraft, plan, outages, rotation) {
  const equipment = getAvailableEquipment(plan, outages, plannedDraft.date);
  const prescription = substituteEquipment(plannedDraft.prescription, equipment, rotation);
  const draft = setPrescription({ ...plannedDraft, equipment }, prescription);
  draft.isLong &&= draft.sport === plannedDraft.sport;

  const outage = findCausingOutage(plannedDraft, draft, plan, outages);
  if (!outage) return draft;
  const cause = `no ${EQUIPMENT_TEXTS[outage.equipment]} until ${formatDayMonth(outage.endDate)}`;
  const fromMin = plannedDraft.prescription.durationMin;
  const text =
    prescription.durationMin < fromMin
      ? describeDurationChange(fromMin, prescription.durationMin, { cause })
      : upperFirst(cause);
  return addReason(draft, 'outage', text);
}

/** Tells whether a draft is dryland work that replaces a swim, with open water available. */
export function canSwimInOpenWater({ sport, prescription, equipment }) {
  return sport === 'dryland' && Boolean(prescription.replacedTemplateId) && equipment.openWater;
}

function applyOpenWater(draft) {
  if (!canSwimInOpenWater(draft)) return draft;
  const adjustments = listStoredAdjustments(draft, 'openWater');
  if (adjustments.length === 0) return draft;
  const swimDraft = setPrescription(draft, createOpenWaterPrescription(draft.prescription));
  const text = 'You chose open water instead of dryland work';
  return markApplied(addReason(swimDraft, 'openWater', text), adjustments);
}

/**
 * Returns `[sessionId, rotation]` for the sessions of an outage period up to toDate, so that no
 * substitute template is used twice in a row. It reads the baseline, so a move changes no rotation.
 */
function listRotationEntries(state, outages, period, toDate) {
  const range = { fromDate: period.startDate, toDate: min([period.endDate, toDate]) };
  const templateIdsBySport = {};
  return listBaselineDrafts(state, range).map(({ id, date, sport, prescription }) => {
    const templateIds = (templateIdsBySport[sport] ??= []);
    const rotation = {
      rotationIndex: templateIds.length,
      excludedTemplateIds: templateIds.slice(-1),
    };
    const equipment = getAvailableEquipment(state.plan, outages, date);
    templateIds.push(substituteEquipment(prescription, equipment, rotation).templateId);
    return [id, rotation];
  });
}

function getRotationsBySessionId(state, range) {
  const { fromDate, toDate } = widenRange(range, MAX_MOVE_DAYS);
  const outages = listPeriods(state, 'equipmentOutage', { fromDate: MIN_DATE, toDate });
  const periods = mergePeriods(outages).filter((period) => period.endDate >= fromDate);
  return Object.fromEntries(
    periods.flatMap((period) => listRotationEntries(state, outages, period, toDate)),
  );
}

export function applyOutages(drafts, state, range) {
  const outages = listPeriods(state, 'equipmentOutage', range);
  const rotations = outages.length > 0 ? getRotationsBySessionId(state, range) : {};
  const substitutedDrafts = drafts.map((draft) => {
    // A moved session may have been planned with other equipment.
    const isAffected =
      hasReason(draft, 'move') || outages.some((outage) => includesDate(outage, draft.date));
    return isAffected ? substituteDraft(draft, state.plan, outages, rotations[draft.id]) : draft;
  });
  return substitutedDrafts.map(applyOpenWater);
}
