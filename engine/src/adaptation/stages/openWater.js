// Part of the outage stage: turns dryland into the open-water swims that the athlete chose.
import clamp from 'lodash/clamp.js';
import partition from 'lodash/partition.js';
import sumBy from 'lodash/sumBy.js';

import { floorToStep, MAX_DURATIONS_MIN, roundToStep } from '../../rules/durations.js';
import { getDayAvailability } from '../../schedule/dayAvailability.js';
import { findWeek, getBaselineDate } from '../../schedule/lookup.js';
import { getRemainingMinutes } from '../../schedule/placementConflict.js';
import { formatDayMonth } from '../../units/format.js';
import { getTemplate } from '../../workouts/catalog.js';
import { getMinDurationMin } from '../../workouts/minDuration.js';
import { createOpenWaterPrescription } from '../../workouts/replacements.js';
import { addReason, listStoredAdjustments, markApplied, setPrescription } from '../drafts.js';
import { includesDate, listPeriods } from '../periods.js';

// Swimming is a fifth of a week, and so a quarter of its other minutes.
const SWIM_SHARE_OF_OTHER_MINUTES = 0.25;
const USUAL_SWIM_LIMITS_MIN = [30, 60];

/** The long swim's share of the time that the race distance takes, by level. */
const RACE_TIME_SHARES = [0.45, 0.45, 0.5, 0.6, 0.7, 0.8, 0.9, 1, 1, 1];

/** Tells whether a draft is dryland in place of a swim, for a swimmer who has open water. */
export function canSwimInOpenWater({ sport, prescription: { replacedTemplateId }, equipment }) {
  if (sport !== 'dryland' || !replacedTemplateId || !equipment.openWater) return false;
  return getTemplate(replacedTemplateId).purpose !== 'learnToSwim';
}

/** Returns the minutes of a session that holds the next race's swim, or 0 with no race ahead. */
function getRaceSwimMin(plan, baselineWeek, { swimPaceSec }) {
  const race = plan.weeks.slice(baselineWeek.index - 1).find((week) => week.race)?.race;
  if (!race) return 0;
  const prescription = { templateId: 'swim-race-distance', raceSwimM: race.swimM, swimPaceSec };
  return Math.min(MAX_DURATIONS_MIN.swim, getMinDurationMin(prescription));
}

/** Returns `{ durationMin, isLongSwim }` of the swim that a dryland draft stands for. */
function getPlannedSwim({ id, prescription }, plan) {
  const baselineWeek = findWeek(plan, getBaselineDate(id));
  const session = baselineWeek.sessions.find((candidate) => candidate.id === id);
  if (session.sport === 'swim' || baselineWeek.race) {
    return { durationMin: session.durationMin, isLongSwim: Boolean(session.raceSwimM) };
  }
  const [swims, otherSessions] = partition(baselineWeek.sessions, ({ sport }) =>
    ['swim', 'dryland'].includes(sport),
  );
  const shareMin =
    (SWIM_SHARE_OF_OTHER_MINUTES * sumBy(otherSessions, 'durationMin')) / swims.length;
  const usualMin = clamp(shareMin, ...USUAL_SWIM_LIMITS_MIN);
  const longSwim =
    swims.findLast(({ templateId }) => getTemplate(templateId).purpose === 'endurance') ??
    swims.at(-1);
  if (session !== longSwim) return { durationMin: roundToStep(usualMin), isLongSwim: false };

  const longMin =
    RACE_TIME_SHARES[session.level] * getRaceSwimMin(plan, baselineWeek, prescription);
  return { durationMin: roundToStep(Math.max(usualMin, longMin)), isLongSwim: true };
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

export function applyOpenWater(drafts, state, range) {
  const periods = listPeriods(state, 'openWaterPeriod', range);
  return drafts.map((draft) => {
    if (!canSwimInOpenWater(draft)) return draft;
    const period = periods.find((candidate) => includesDate(candidate, draft.date));
    const adjustments = period ? [period] : listStoredAdjustments(draft, 'openWater');
    if (adjustments.length === 0) return draft;

    const { durationMin, isLongSwim } = getPlannedSwim(draft, state.plan);
    const prescription = createOpenWaterPrescription(draft.prescription, {
      durationMin: Math.min(durationMin, getAvailableMin(draft, drafts, state.plan)),
      isLongSwim,
    });
    const untilText = period ? ` until ${formatDayMonth(period.endDate)}` : '';
    const text = `You chose open water instead of dryland work${untilText}`;
    const swimDraft = addReason(setPrescription(draft, prescription), 'openWater', text);
    return markApplied(swimDraft, adjustments);
  });
}
