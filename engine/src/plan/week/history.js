// A running summary of the weeks before the one that is planned.
import { getTemplate } from '../../workouts/catalog.js';
import { isLoadingWeek } from '../outline/phases.js';

/** Returns the template that a baseline session had before equipment substitution. */
export function getOriginalTemplate(session) {
  return getTemplate(session.replacedTemplateId ?? session.templateId);
}

function recordSession(history, session, weekIndex) {
  const { sport, purpose } = getOriginalTemplate(session);
  const purposeCounts = history.sessionCounts[sport];
  purposeCounts[purpose] = (purposeCounts[purpose] ?? 0) + 1;
  if (purpose === 'test') history.testWeekIndexes[sport] = weekIndex;
  history.sessionsBySport[session.sport === 'brick' ? 'bike' : session.sport].push(session);
}

/** Adds the next baseline week to history, in place. */
export function recordWeek(history, week) {
  history.previousWeek = week;
  week.sessions.forEach((session) => recordSession(history, session, week.index));
  if (isLoadingWeek(week)) {
    const isSamePhase = week.phase === history.lastLoadingWeek?.phase;
    history.phaseWeekCount = isSamePhase ? history.phaseWeekCount + 1 : 1;
    history.lastLoadingWeek = week;
    history.startingHours = undefined;
    history.raceWeek = undefined;
  } else {
    history.startingHours = week.startingHours ?? history.startingHours;
    if (week.race) history.raceWeek = week;
  }
}

export function createHistory(weeks) {
  const history = {
    previousWeek: undefined,
    lastLoadingWeek: undefined,
    // The loading weeks so far in the phase of lastLoadingWeek.
    phaseWeekCount: 0,
    // The `startingHours` and the race week that no loading week has followed yet.
    startingHours: undefined,
    raceWeek: undefined,
    // The week of each sport's last threshold test.
    testWeekIndexes: {},
    // By sport before substitution, then by purpose.
    sessionCounts: { swim: {}, bike: {}, run: {}, brick: {}, strength: {} },
    // By sport after substitution, oldest first. A brick counts as a ride.
    sessionsBySport: { swim: [], bike: [], run: [], dryland: [], strength: [] },
  };
  for (const week of weeks) recordWeek(history, week);
  return history;
}
