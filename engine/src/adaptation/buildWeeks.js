// The end of the pipeline: groups drafts into weeks, applies the 80% rule and builds the steps.
import sumBy from 'lodash/sumBy.js';

import { getFullWeekStartDate } from '../schedule/lookup.js';
import { getWorkout } from '../workouts/workoutCache.js';
import { describeSubstitution } from '../workouts/substitution.js';
import { isUnfinished } from './drafts.js';
import { filterByRange } from '../ranges.js';
import { applyEasyShare } from './stages/easyShare.js';
import { canSwimInOpenWater } from './stages/outages.js';

function buildSession(draft, weekIndex, fullWeekStartDate) {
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
    testSport: workout.testSport,
    status: draft.status,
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

function buildWeek(baselineWeek, weekDrafts, logs) {
  const { index, phase, startDate, endDate } = baselineWeek;
  const fullWeekStartDate = getFullWeekStartDate(baselineWeek);
  let drafts = weekDrafts.filter((draft) => draft.status !== 'removed');
  drafts = applyEasyShare(drafts, fullWeekStartDate);
  if (startDate < fullWeekStartDate) drafts = applyEasyShare(drafts, startDate);

  const sessions = drafts.map((draft) => buildSession(draft, index, fullWeekStartDate));
  const fullWeekSessions = sessions.filter((session) => !session.isLeadIn);
  const sumActualLoad = (fromDate) =>
    sumBy(filterByRange(logs, { fromDate, toDate: endDate }), 'actualLoad');
  return {
    index,
    phase,
    startDate,
    endDate,
    fullWeekStartDate,
    plannedLoad: sumBy(sessions, 'load'),
    fullWeekLoad: sumBy(fullWeekSessions, 'load'),
    fullWeekDurationMin: sumBy(fullWeekSessions, 'durationMin'),
    completedLoad: sumActualLoad(startDate),
    fullWeekCompletedLoad: sumActualLoad(fullWeekStartDate),
    race: baselineWeek.race ?? null,
    sessions,
    removedSessions: listRemovedSessions(baselineWeek, weekDrafts),
    unplannedLogs: logs.filter((log) => !log.snapshot),
  };
}

/** Splits items, sorted by date, by week. The first and last weeks take those outside all weeks. */
function splitByWeek(items, weeks) {
  const groups = weeks.map(() => []);
  let weekIndex = 0;
  for (const item of items) {
    while (weekIndex < weeks.length - 1 && item.date > weeks[weekIndex].endDate) weekIndex += 1;
    groups[weekIndex].push(item);
  }
  return groups;
}

export function buildWeeks(baselineWeeks, drafts, logs) {
  const draftsByWeek = splitByWeek(drafts, baselineWeeks);
  const logsByWeek = splitByWeek(logs, baselineWeeks);
  return baselineWeeks.map((baselineWeek, index) =>
    buildWeek(baselineWeek, draftsByWeek[index], logsByWeek[index]),
  );
}
