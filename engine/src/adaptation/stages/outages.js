// Stage: fits each session to the equipment of its date, which an outage reduces.
import min from 'lodash/min.js';
import upperFirst from 'lodash/upperFirst.js';

import { addDays, getWeekdayName } from '../../dates.js';
import { createDayRange, MIN_DATE, widenRange } from '../../ranges.js';
import { getDayEquipment } from '../../schedule/dayAvailability.js';
import { getSchedulePeriod } from '../../schedule/lookup.js';
import { MAX_MOVE_DAYS } from '../../schedule/moveWindow.js';
import { formatDayMonth } from '../../units/format.js';
import {
  describeSubstitution,
  getSubstitution,
  substituteEquipment,
} from '../../workouts/substitution.js';
import { RIDE_EQUIPMENT } from '../../workouts/templates/enduranceDefaults.js';
import { addReason, describeDurationChange, hasReason, setPrescription } from '../drafts.js';
import { includesDate, listPeriods, mergePeriods } from '../periods.js';
import { includesType, listBaselineDrafts } from './moves.js';

// Sessions further apart than this may share a template.
const MAX_NEIGHBOUR_DAYS = 14;

const EQUIPMENT_TEXTS = {
  pool: 'pool',
  openWater: 'open water',
  bike: 'bike',
  trainer: 'trainer',
  gym: 'gym',
  band: 'band',
};

const EQUIPMENT_BY_SPORT = {
  swim: ['pool', 'openWater'],
  bike: RIDE_EQUIPMENT,
  brick: RIDE_EQUIPMENT,
  strength: ['gym'],
  dryland: ['band'],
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

/** Tells whether draft has another workout, location or exercises than plannedDraft. */
function isChanged(plannedDraft, draft, plannedEquipment) {
  if (plannedDraft.sport === 'dryland') return plannedEquipment.band && !draft.equipment.band;
  const getTitlePrefix = (equipment) =>
    describeSubstitution(draft.prescription, equipment)?.titlePrefix;
  return (
    draft.prescription !== plannedDraft.prescription ||
    getTitlePrefix(draft.equipment) !== getTitlePrefix(plannedEquipment)
  );
}

/** Names the outage or weekday that takes away what a session of `sport` needs, if any. */
function describeCause({ sport, date }, { equipment, poolWeekdays }, outages) {
  const [outage] = EQUIPMENT_BY_SPORT[sport].flatMap((name) =>
    outages.filter((candidate) => candidate.equipment === name && includesDate(candidate, date)),
  );
  if (outage) {
    return `no ${EQUIPMENT_TEXTS[outage.equipment]} until ${formatDayMonth(outage.endDate)}`;
  }
  const isPoolClosed = sport === 'swim' && equipment.pool && poolWeekdays;
  return isPoolClosed ? `no pool on ${getWeekdayName(date)}s` : undefined;
}

function substituteDraft(plannedDraft, plan, outages, rotation) {
  const equipment = getAvailableEquipment(plan, outages, plannedDraft.date);
  const prescription = substituteEquipment(plannedDraft.prescription, equipment, rotation);
  const draft = setPrescription({ ...plannedDraft, equipment }, prescription);
  draft.isLong &&= draft.sport === plannedDraft.sport;

  const schedule = getSchedulePeriod(plan, draft.date);
  const cause =
    isChanged(plannedDraft, draft, schedule.equipment) &&
    describeCause(plannedDraft, schedule, outages);
  if (!cause) return draft;
  const fromMin = plannedDraft.prescription.durationMin;
  const text =
    prescription.durationMin < fromMin
      ? describeDurationChange(fromMin, prescription.durationMin, { cause })
      : upperFirst(cause);
  return addReason(draft, 'outage', text);
}

/**
 * Returns `[sessionId, rotation]` for the sessions of an outage period up to toDate, so that no
 * substitute has the template of the session before or after it in its new sport. It reads the
 * baseline, so a move changes no rotation.
 */
function listRotationEntries(state, outages, period, toDate) {
  const range = { fromDate: period.startDate, toDate: min([period.endDate, toDate]) };
  const drafts = listBaselineDrafts(state, widenRange(range, MAX_NEIGHBOUR_DAYS));
  const templateIdsBySport = {};
  return drafts.flatMap(({ id, date, sport: plannedSport, prescription }, index) => {
    const equipment = getAvailableEquipment(state.plan, outages, date);
    const { sport } = getSubstitution(plannedSport, equipment);
    const templateIds = (templateIdsBySport[sport] ??= []);
    const nextDraft = drafts.find(
      (other, otherIndex) => otherIndex > index && other.sport === sport,
    );
    const isNextNear = nextDraft?.date <= addDays(date, MAX_NEIGHBOUR_DAYS);
    const rotation = {
      rotationIndex: templateIds.length,
      excludedTemplateIds: [templateIds.at(-1), isNextNear && nextDraft.prescription.templateId],
    };
    templateIds.push(substituteEquipment(prescription, equipment, rotation).templateId);
    return includesDate(period, date) ? [[id, rotation]] : [];
  });
}

function getRotationsBySessionId(state, range) {
  const { fromDate, toDate } = widenRange(range, MAX_MOVE_DAYS);
  const outages = listPeriods(state, 'equipmentOutage', { fromDate: MIN_DATE, toDate });
  // Outages with neighbouring sessions share one rotation.
  const periods = mergePeriods(
    outages.map((outage) => ({ ...outage, endDate: addDays(outage.endDate, MAX_NEIGHBOUR_DAYS) })),
  );
  return Object.fromEntries(
    periods
      .filter((period) => period.endDate >= fromDate)
      .flatMap((period) => listRotationEntries(state, outages, period, toDate)),
  );
}

/** Returns the rotation of a moved draft: its own, unless only its new date calls for a substitute. */
function getMovedRotation(state, { id, date, sport: plannedSport }) {
  const range = widenRange(createDayRange(date), MAX_MOVE_DAYS);
  const outages = listPeriods(state, 'equipmentOutage', range);
  const rotations = getRotationsBySessionId(state, createDayRange(date));
  const getEquipment = (onDate) => getAvailableEquipment(state.plan, outages, onDate);
  const drafts = listBaselineDrafts(state, range).map((draft) =>
    setPrescription(
      draft,
      substituteEquipment(draft.prescription, getEquipment(draft.date), rotations[draft.id]),
    ),
  );
  if (drafts.some((draft) => draft.id === id && draft.prescription.replacedTemplateId)) {
    return rotations[id];
  }
  const { sport } = getSubstitution(plannedSport, getEquipment(date));
  const sportDrafts = drafts.filter((draft) => draft.sport === sport && draft.id !== id);
  const neighbours = [
    sportDrafts.findLast((draft) => draft.date <= date),
    sportDrafts.find((draft) => draft.date > date),
  ];
  return { excludedTemplateIds: neighbours.map((draft) => draft?.prescription.templateId) };
}

export function applyOutages(drafts, state, range, nearbyAdjustments) {
  const outages = listPeriods(state, 'equipmentOutage', range);
  if (outages.length === 0 && !includesType(nearbyAdjustments, 'move')) return drafts;
  const rotations = outages.length > 0 ? getRotationsBySessionId(state, range) : {};
  return drafts.map((draft) => {
    // A moved session may have been planned with other equipment.
    if (hasReason(draft, 'move')) {
      return substituteDraft(draft, state.plan, outages, getMovedRotation(state, draft));
    }
    const isAffected = outages.some((outage) => includesDate(outage, draft.date));
    return isAffected ? substituteDraft(draft, state.plan, outages, rotations[draft.id]) : draft;
  });
}
