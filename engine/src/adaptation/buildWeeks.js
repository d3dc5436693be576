// The end of the pipeline: builds a Week and its Sessions, with their steps, from drafts.
import sumBy from 'lodash/sumBy.js';

import { getFullWeekStartDate } from '../schedule/lookup.js';
import { getWorkout } from '../workouts/workoutCache.js';
import { describeSubstitution } from '../workouts/substitution.js';
import { isUnfinished } from './drafts.js';
import { filterByRange } from '../ranges.js';
import { canSwimInOpenWater } from './stages/openWater.js';

function buildSession(draft, weekIndex, fullWeekStartDate, today) {
  const { prescription, log } = draft;
  const workout = getWorkout(prescription);
  const substitution = log ? null : describeSubstitution(prescription, draft.equipment);
  const titlePrefix = (log ? prescription : substitution)?.titlePrefix ?? null;
  return {
    id: draft.id,
    weekIndex,
    date: draft.date,
    sport: workout.sport,
    title: titlePrefix ? `${titlePrefix}: ${workout.title}` : workout.title,
    titlePrefix,
    description: workout.description,
    durationMin: prescription.durationMin,
    zone: workout.zone,
    steps: workout.steps,
    load: workout.load,
    hardMin: workout.hardMin,
    distanceM: workout.distanceM,
    poolUnit: workout.poolUnit,
    testSport: workout.testSport,
    isUnknown: workout.isUnknown,
    status: draft.status,
    isMissed: draft.date < today && isUnfinished(draft),
    isLong: draft.isLong,
    isLeadIn: draft.date < fullWeekStartDate,
    templateId: prescription.templateId,
    prescription,
    reasons: substitution
      ? [{ code: 'equipment', text: substitution.text }, ...draft.reasons]
      : draft.reasons,
    adjustments: draft.adjustments,
    canSwimInOpenWater: isUnfinished(draft) && canSwimInOpenWater(draft),
    log,
  };
}

function buildRemovedSession({ id, date, sport, prescription, reasons }) {
  return { id, date, sport, title: getWorkout(prescription).title, reasons };
}

/** Returns the removed sessions of weekDrafts, and those that a plan edit left no room for. */
function listRemovedSessions({ removedSessions = [] }, weekDrafts) {
  const reasons = [{ code: 'planEdit', text: 'No room this week after your schedule changed' }];
  return [
    ...weekDrafts.filter(({ status }) => status === 'removed'),
    ...removedSessions.map((session) => ({ ...session, prescription: session, reasons })),
  ].map(buildRemovedSession);
}

function sumSessions(sessions) {
  let plannedLoad = 0;
  let fullWeekLoad = 0;
  let fullWeekDurationMin = 0;
  sessions.forEach(({ load, durationMin, isLeadIn }) => {
    plannedLoad += load;
    if (isLeadIn) return;
    fullWeekLoad += load;
    fullWeekDurationMin += durationMin;
  });
  return { plannedLoad, fullWeekLoad, fullWeekDurationMin };
}

export function buildWeek(baselineWeek, weekDrafts, logs, { today }) {
  const { index, phase, startDate, endDate } = baselineWeek;
  const fullWeekStartDate = getFullWeekStartDate(baselineWeek);
  const sessions = weekDrafts
    .filter((draft) => draft.status !== 'removed')
    .map((draft) => buildSession(draft, index, fullWeekStartDate, today));
  const { plannedLoad, fullWeekLoad, fullWeekDurationMin } = sumSessions(sessions);
  const sumActualLoad = (fromDate) =>
    sumBy(filterByRange(logs, { fromDate, toDate: endDate }), (log) => log.actualLoad);
  return {
    index,
    phase,
    startDate,
    endDate,
    fullWeekStartDate,
    plannedLoad,
    fullWeekLoad,
    fullWeekDurationMin,
    completedLoad: sumActualLoad(startDate),
    fullWeekCompletedLoad: sumActualLoad(fullWeekStartDate),
    race: baselineWeek.race ?? null,
    sessions,
    removedSessions: listRemovedSessions(baselineWeek, weekDrafts),
    unplannedLogs: logs.filter((log) => !log.snapshot),
  };
}
