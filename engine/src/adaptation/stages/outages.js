// Stage: fits each session to the equipment of its date, which an outage reduces.
import upperFirst from 'lodash/upperFirst.js';

import { addDays } from '../../dates.js';
import { formatDayMonth } from '../../format.js';
import { getSchedulePeriod } from '../../plan/lookup.js';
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
import { createDayRange, filterByRange } from '../ranges.js';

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

export function getAvailableEquipment(plan, outages, date) {
  return outages.reduce(
    (equipment, outage) =>
      includesDate(outage, date) ? { ...equipment, [outage.equipment]: false } : equipment,
    getSchedulePeriod(plan, date).equipment,
  );
}

/** Substitutes rotate from the first day of an outage, so a range must include that day. */
export function includeOutageStart(state, range) {
  const previousDay = createDayRange(addDays(range.fromDate, -1));
  const [outage] = listPeriods(state, 'equipmentOutage', previousDay);
  return outage ? includeOutageStart(state, { ...range, fromDate: outage.startDate }) : range;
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

/** Tells whether a draft is dryland work in the place of a swim, with open water at hand. */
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

/** `drafts` cover includeOutageStart(range); the result covers range. */
export function applyOutages(drafts, state, range) {
  const { plan } = state;
  const outages = listPeriods(state, 'equipmentOutage', includeOutageStart(state, range));
  const mergedOutages = mergePeriods(outages);
  // By outage and sport: the templates used so far, so that none follows itself.
  const usedTemplateIds = {};

  const equippedDrafts = drafts.map((plannedDraft) => {
    const { date, sport } = plannedDraft;
    const period = mergedOutages.find((merged) => includesDate(merged, date));
    if (!period) {
      // A moved session may have been planned with other equipment.
      const isMoved = hasReason(plannedDraft, 'move');
      return isMoved ? substituteDraft(plannedDraft, plan, []) : plannedDraft;
    }
    const templateIds = (usedTemplateIds[`${period.startDate} ${sport}`] ??= []);
    const rotation = {
      rotationIndex: templateIds.length,
      excludedTemplateIds: templateIds.slice(-1),
    };
    const draft = substituteDraft(plannedDraft, plan, outages, rotation);
    templateIds.push(draft.prescription.templateId);
    return draft;
  });
  return filterByRange(equippedDrafts, range).map(applyOpenWater);
}
