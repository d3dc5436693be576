// Summarizes what the planner must know about the weeks before the one that it plans.
import { getTemplate } from '../workouts/catalog.js';
import { isLoadingWeek } from './phases.js';

// With the week that is planned, four weeks cover the 30 days that limit the growth of long sessions.
const RECENT_WEEK_COUNT = 4;

const EMPTY_HISTORY = {
  recentWeeks: [],
  lastLoadingWeek: undefined,
  // The loading weeks so far in the phase of lastLoadingWeek.
  phaseWeekCount: 0,
  // The `startingHours` and the race week that no loading week has followed yet.
  startingHours: undefined,
  raceWeek: undefined,
  // The index of the week of each sport's last threshold test.
  testWeekIndexes: {},
  // How many sessions each rotation key has had.
  rotationCounts: {},
  // The template of the last session of each sport, after substitution.
  lastTemplateIds: {},
};

export function getRotationKey({ sport, purpose }) {
  return `${sport}:${purpose}`;
}

/** Returns the template that a baseline session had before equipment substitution. */
export function getOriginalTemplate(session) {
  return getTemplate(session.replacedTemplateId ?? session.templateId);
}

function summarizeSessions(history, week) {
  const rotationCounts = { ...history.rotationCounts };
  const testWeekIndexes = { ...history.testWeekIndexes };
  const lastTemplateIds = { ...history.lastTemplateIds };
  for (const session of week.sessions) {
    lastTemplateIds[session.sport] = session.templateId;
    const template = getOriginalTemplate(session);
    const rotationKey = getRotationKey(template);
    rotationCounts[rotationKey] = (rotationCounts[rotationKey] ?? 0) + 1;
    if (template.purpose === 'test') testWeekIndexes[template.sport] = week.index;
  }
  return { rotationCounts, testWeekIndexes, lastTemplateIds };
}

function summarizeLoading({ lastLoadingWeek, phaseWeekCount, startingHours, raceWeek }, week) {
  if (isLoadingWeek(week)) {
    const isSamePhase = week.phase === lastLoadingWeek?.phase;
    return { lastLoadingWeek: week, phaseWeekCount: isSamePhase ? phaseWeekCount + 1 : 1 };
  }
  return {
    lastLoadingWeek,
    phaseWeekCount,
    startingHours: week.startingHours ?? startingHours,
    raceWeek: week.race ? week : raceWeek,
  };
}

export function addWeekToHistory(history, week) {
  return {
    recentWeeks: [...history.recentWeeks, week].slice(-RECENT_WEEK_COUNT),
    ...summarizeLoading(history, week),
    ...summarizeSessions(history, week),
  };
}

export function createHistory(weeks) {
  return weeks.reduce(addWeekToHistory, EMPTY_HISTORY);
}
