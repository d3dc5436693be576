// Stage: turns dryland into the open-water swims that the athlete chose.
import sumBy from 'lodash/sumBy.js';

import { clampNumber } from '../../clampNumber.js';
import { BEGINNER_LIMITS } from '../../rules/beginners.js';
import { floorToStep, MAX_DURATIONS_MIN, roundToStep } from '../../rules/durations.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { findWeek, getBaselineDate } from '../../schedule/lookup.js';
import { getRemainingMinutes } from '../../schedule/placementConflict.js';
import { formatDayMonth } from '../../units/format.js';
import { getTemplate } from '../../workouts/catalog.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import {
  createOpenWaterPrescription,
  createRaceBuildPrescription,
} from '../../workouts/openWater.js';
import { MAX_BEGINNER_LEVEL } from '../../workouts/selectTemplate.js';
import { addReason, listStoredAdjustments, markApplied, setPrescription } from '../drafts.js';
import { includesDate, listPeriods } from '../periods.js';
import { includesType } from './moves.js';

// Of a week's minutes.
const SWIM_SHARE = 0.2;
const USUAL_SWIM_LIMITS_MIN = [30, 50];

/** Tells whether a draft is dryland in place of a swim, for a swimmer who has open water. */
export function canSwimInOpenWater(draft) {
  if (draft.sport !== 'dryland') return false;
  const { prescription, equipment } = draft;
  if (!prescription.replacedTemplateId || !equipment.openWater) return false;
  return getTemplate(prescription.replacedTemplateId).purpose !== 'learnToSwim';
}

function isBeginnerSwim({ replacedTemplateId, level }, { longestSwimM }) {
  if (getTemplate(replacedTemplateId).audience === 'beginner') return true;
  return level <= MAX_BEGINNER_LEVEL && (longestSwimM ?? Infinity) < BEGINNER_LIMITS.swim;
}

function findLongSwim(swims) {
  const isEndurance = ({ templateId }) => getTemplate(templateId).purpose === 'endurance';
  return swims.findLast(isEndurance) ?? swims.at(-1);
}

/**
 * Returns the prescription of the swim that a dryland draft stands for. The baseline has its length
 * only in an outage and in race week; otherwise it follows the week's minutes and the next race.
 */
function createSwim({ id, prescription }, { plan, profile }) {
  const isBeginner = isBeginnerSwim(prescription, profile);
  const swim = createOpenWaterPrescription(prescription, { isBeginner });
  const { index, sessions, race } = findWeek(plan, getBaselineDate(id));
  const session = sessions.find((candidate) => candidate.id === id);
  if (session.sport === 'swim' || race) return { ...swim, durationMin: session.durationMin };
  if (session.level === 0) return { ...swim, durationMin: USUAL_SWIM_LIMITS_MIN[0] };

  const swims = sessions.filter(({ sport }) => sport === 'swim' || sport === 'dryland');
  const shareMin = (SWIM_SHARE * sumBy(sessions, 'durationMin')) / swims.length;
  const usualMin = roundToStep(clampNumber(shareMin, ...USUAL_SWIM_LIMITS_MIN));
  const nextRace = plan.weeks.slice(index).find((week) => week.race)?.race;
  const isLongSwim = nextRace && session === findLongSwim(swims);
  const longSwim = isLongSwim && createRaceBuildPrescription(swim, nextRace.swimM);
  if (!longSwim) return { ...swim, durationMin: usualMin };
  const durationMin = clampNumber(getMinDurationMin(longSwim), usualMin, MAX_DURATIONS_MIN.swim);
  return { ...longSwim, durationMin };
}

/** Returns the minutes that the calendar leaves for draft, at least those that it has. */
function getAvailableMin(draft, drafts, plan) {
  const otherPrescriptions = drafts
    .filter((other) => other.date === draft.date && other !== draft)
    .map((other) => other.prescription);
  const remainingMin = getRemainingMinutes(
    otherPrescriptions,
    getDayAvailability(plan, draft.date),
  );
  return Math.max(draft.prescription.durationMin, floorToStep(remainingMin));
}

export function applyOpenWater(drafts, state, range, nearbyAdjustments) {
  const periods = listPeriods(state, 'openWaterPeriod', range);
  const canSwim = state.profile.longestSwimM !== 0;
  if (canSwim && periods.length === 0 && !includesType(nearbyAdjustments, 'openWater'))
    return drafts;
  return drafts.map((draft) => {
    if (!canSwimInOpenWater(draft)) return draft;
    // Baseline dryland replaces no lesson, so only the profile tells that the athlete cannot swim.
    if (!canSwim && draft.prescription.sport === 'dryland') {
      return { ...draft, equipment: { ...draft.equipment, openWater: false } };
    }
    const period = periods.find((candidate) => includesDate(candidate, draft.date));
    const adjustments = period ? [period] : listStoredAdjustments(draft, 'openWater');
    if (adjustments.length === 0) return draft;

    const swim = createSwim(draft, state);
    const durationMin = Math.min(swim.durationMin, getAvailableMin(draft, drafts, state.plan));
    const untilText = period ? ` until ${formatDayMonth(period.endDate)}` : '';
    const text = `You chose open water instead of dryland work${untilText}`;
    const swimDraft = addReason(
      setPrescription(draft, { ...swim, durationMin }),
      'openWater',
      text,
    );
    return markApplied(swimDraft, adjustments);
  });
}
