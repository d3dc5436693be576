// A summary of the baseline weeks before the one that is planned.
import mapValues from 'lodash/mapValues.js';

import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { isLoadingWeek } from '../outline/phases.js';
import { getOriginalTemplate } from './slot.js';

export const EMPTY_SUMMARY = {
  previousWeek: undefined,
  lastLoadingWeek: undefined,
  // The loading weeks so far in the phase of lastLoadingWeek.
  phaseWeekCount: 0,
  // The `startingHours` and the race week that no loading week has followed yet.
  startingHours: undefined,
  raceWeek: undefined,
  // The week index of each sport's last threshold test.
  testWeekIndexes: {},
  // By template sport before substitution, then by purpose.
  sessionCounts: { swim: {}, bike: {}, run: {}, brick: {}, strength: {}, dryland: {} },
  // At least those of the last GROWTH_DAY_COUNT days, by sport after substitution, oldest first.
  // A brick counts as a ride.
  recentSessions: { swim: [], bike: [], run: [], dryland: [], strength: [] },
};

function addSession(summary, session, weekIndex) {
  const { sport, purpose } = getOriginalTemplate(session);
  const purposeCounts = summary.sessionCounts[sport];
  purposeCounts[purpose] = (purposeCounts[purpose] ?? 0) + 1;
  if (purpose === 'test') summary.testWeekIndexes[sport] = weekIndex;
  summary.recentSessions[session.sport === 'brick' ? 'bike' : session.sport].push(session);
}

function addWeek(summary, week) {
  summary.previousWeek = week;
  week.sessions.forEach((session) => addSession(summary, session, week.index));
  if (isLoadingWeek(week)) {
    const isSamePhase = week.phase === summary.lastLoadingWeek?.phase;
    summary.phaseWeekCount = isSamePhase ? summary.phaseWeekCount + 1 : 1;
    summary.lastLoadingWeek = week;
    summary.startingHours = undefined;
    summary.raceWeek = undefined;
  } else {
    summary.startingHours = week.startingHours ?? summary.startingHours;
    if (week.race) summary.raceWeek = week;
  }
}

/** Returns a copy of summary that also covers weeks, which follow its previousWeek. */
export function extendSummary(summary, weeks) {
  const extendedSummary = {
    ...summary,
    testWeekIndexes: { ...summary.testWeekIndexes },
    sessionCounts: mapValues(summary.sessionCounts, (counts) => ({ ...counts })),
    recentSessions: mapValues(summary.recentSessions, (sessions) =>
      sessions.slice(-GROWTH_DAY_COUNT),
    ),
  };
  weeks.forEach((week) => addWeek(extendedSummary, week));
  return extendedSummary;
}
