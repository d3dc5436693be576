// The end of the pipeline: builds a Week and its Sessions, with their steps, from drafts.
import sumBy from 'lodash/sumBy.js';

import { getFullWeekStartDate } from '../schedule/lookup.js';
import { getWorkout } from '../workouts/workoutCache.js';
import { describeSubstitution } from '../workouts/substitution.js';
import { isUnfinished } from './drafts.js';
import { filterByRange } from '../ranges.js';
import { canSwimInOpenWater } from './stages/openWater.js';

const PLAN_EDIT_REASONS = [
  { code: 'planEdit', text: 'No room this week after your schedule changed' },
];

function addTitlePrefix(session, { titlePrefix }) {
  if (!titlePrefix) return;
  session.titlePrefix = titlePrefix;
  session.title = `${titlePrefix}: ${session.title}`;
}

function buildSession(draft, weekIndex, today) {
  const { date, prescription, log } = draft;
  const workout = getWorkout(prescription);
  const session = {
    id: draft.id,
    weekIndex,
    date,
    sport: workout.sport,
    title: workout.title,
    titlePrefix: null,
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
    isMissed: false,
    isLong: draft.isLong,
    isLeadIn: false,
    templateId: prescription.templateId,
    prescription,
    reasons: draft.reasons,
    adjustments: draft.adjustments,
    canSwimInOpenWater: false,
    log: null,
  };
  if (log) {
    session.log = log;
    addTitlePrefix(session, prescription);
    return session;
  }

  if (date < today) session.isMissed = isUnfinished(draft);
  if (canSwimInOpenWater(draft)) session.canSwimInOpenWater = isUnfinished(draft);
  const substitution = describeSubstitution(prescription, draft.equipment);
  if (substitution) {
    session.reasons = [{ code: 'equipment', text: substitution.text }, ...draft.reasons];
    addTitlePrefix(session, substitution);
  }
  return session;
}

function buildRemovedSession({ id, date, sport }, prescription, reasons) {
  return { id, date, sport, title: getWorkout(prescription).title, reasons };
}

function sumActualLoad(logs) {
  return logs.reduce((load, log) => load + log.actualLoad, 0);
}

/** Marks the sessions before week.fullWeekStartDate, and takes them out of the fullWeek totals. */
function separateLeadIn(week, logs) {
  const range = { fromDate: week.fullWeekStartDate, toDate: week.endDate };
  week.sessions.forEach((session) => {
    session.isLeadIn = session.date < range.fromDate;
  });
  const sessions = week.sessions.filter((session) => !session.isLeadIn);
  week.fullWeekLoad = sumBy(sessions, 'load');
  week.fullWeekDurationMin = sumBy(sessions, 'durationMin');
  week.fullWeekCompletedLoad = sumActualLoad(filterByRange(logs, range));
}

export function buildWeek(baselineWeek, weekDrafts, logs, { today }) {
  const { index, phase, startDate, endDate } = baselineWeek;
  const sessions = [];
  const removedSessions = [];
  let plannedLoad = 0;
  let durationMin = 0;
  weekDrafts.forEach((draft) => {
    if (draft.status === 'removed') {
      removedSessions.push(buildRemovedSession(draft, draft.prescription, draft.reasons));
      return;
    }
    const session = buildSession(draft, index, today);
    sessions.push(session);
    plannedLoad += session.load;
    durationMin += session.durationMin;
  });
  baselineWeek.removedSessions?.forEach((session) => {
    removedSessions.push(buildRemovedSession(session, session, PLAN_EDIT_REASONS));
  });
  const completedLoad = sumActualLoad(
    filterByRange(logs, { fromDate: startDate, toDate: endDate }),
  );
  const week = {
    index,
    phase,
    startDate,
    endDate,
    fullWeekStartDate: getFullWeekStartDate(baselineWeek),
    plannedLoad,
    fullWeekLoad: plannedLoad,
    fullWeekDurationMin: durationMin,
    completedLoad,
    fullWeekCompletedLoad: completedLoad,
    race: baselineWeek.race ?? null,
    sessions,
    removedSessions,
    unplannedLogs: logs.filter((log) => !log.snapshot),
  };
  if (week.fullWeekStartDate > startDate) separateLeadIn(week, logs);
  return week;
}
