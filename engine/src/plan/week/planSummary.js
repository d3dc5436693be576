// A summary of the baseline weeks before the one that is planned.
import mapValues from 'lodash/mapValues.js';

import { GROWTH_DAY_COUNT } from '../../rules/growth.js';
import { isLoadingWeek } from '../outline/phases.js';
import { getOriginalTemplate } from './slot.js';

const STARTING_LENGTH_FIELDS = [
  ['swim', 'startingSwimM'],
  ['bike', 'startingRideMin'],
  ['run', 'startingRunMin'],
];

/** The purposes of a key session: a sport's hard session, which progresses through a block. */
export const KEY_PURPOSES = ['tempo', 'threshold', 'speed', 'racePace'];

export const EMPTY_SUMMARY = {
  previousWeek: undefined,
  lastLoadingWeek: undefined,
  loadingWeekCount: 0,
  // The loading weeks so far in the phase of lastLoadingWeek.
  phaseWeekCount: 0,
  // The consecutive loading weeks that end with previousWeek, as returned by getBlock.
  block: undefined,
  // By the phase of each block's first week.
  blockCounts: {},
  // The startingHours of week 1, until a race has passed.
  firstHours: undefined,
  // `{ hours, risenHours, weekIndex }` of the latest startingHours, and the regainHours since.
  start: undefined,
  regainHours: undefined,
  // By sport: `{ length, date, loadingWeekCount }` of the latest starting length since the last
  // race.
  statedLengths: {},
  // The startingHours, the restart and the race week that no loading week has followed yet.
  startingHours: undefined,
  isRestart: false,
  raceWeek: undefined,
  // The week index of each sport's last threshold test.
  testWeekIndexes: {},
  // By template sport before substitution, then by purpose.
  sessionCounts: { swim: {}, bike: {}, run: {}, brick: {}, strength: {}, dryland: {} },
  // The last GROWTH_DAY_COUNT sessions by sport after substitution, oldest first. A brick is a
  // ride.
  recentSessions: { swim: [], bike: [], run: [], dryland: [], strength: [] },
};

/** Returns summary with the start fields of a week or outline that follows it. */
export function addWeekStart(summary, week) {
  const { index: weekIndex, startingHours, regainHours, risenHours, restartDate } = week;
  const lengthFields = STARTING_LENGTH_FIELDS.filter(([, field]) => week[field] !== undefined);
  if (!startingHours && !regainHours && lengthFields.length === 0) return summary;

  const { loadingWeekCount } = summary;
  const date = restartDate ?? week.startDate;
  const statedLengths = lengthFields.map(([sport, field]) => [
    sport,
    { length: week[field], date, loadingWeekCount },
  ]);
  return {
    ...summary,
    ...(startingHours && {
      start: { hours: startingHours, risenHours, weekIndex },
      startingHours,
      regainHours,
    }),
    ...(weekIndex === 1 && { firstHours: startingHours }),
    ...(regainHours && { regainHours }),
    ...(restartDate && { isRestart: true, block: undefined }),
    statedLengths: { ...summary.statedLengths, ...Object.fromEntries(statedLengths) },
  };
}

/**
 * Returns the block of a loading week with phase that follows summary:
 * - phase is that of the block's first week, and cycleIndex counts the earlier blocks of that
 *   phase;
 * - isFirst is true at the start of a plan, after a restart and after a race;
 * - weekCount and keySessions, the latest by sport, are those of its earlier weeks.
 */
export function getBlock(summary, phase) {
  const { block, blockCounts, lastLoadingWeek, isRestart, raceWeek } = summary;
  const isFirst = !lastLoadingWeek || isRestart || Boolean(raceWeek);
  const cycleIndex = blockCounts[phase] ?? 0;
  return block ?? { phase, cycleIndex, isFirst, weekCount: 0, keySessions: {} };
}

function extendBlock(block, { sessions }) {
  const keySessions = { ...block.keySessions };
  sessions.forEach((session) => {
    const isKey = KEY_PURPOSES.includes(getOriginalTemplate(session).purpose);
    if (isKey && !session.replacedTemplateId) keySessions[session.sport] = session;
  });
  return { ...block, weekCount: block.weekCount + 1, keySessions };
}

function addWeek(previousSummary, week) {
  const summary = addWeekStart(previousSummary, week);
  if (!isLoadingWeek(week)) {
    const raceFields = week.race && { raceWeek: week, statedLengths: {}, firstHours: undefined };
    return { ...summary, previousWeek: week, block: undefined, ...raceFields };
  }
  const block = getBlock(summary, week.phase);
  return {
    ...summary,
    previousWeek: week,
    lastLoadingWeek: week,
    loadingWeekCount: summary.loadingWeekCount + 1,
    phaseWeekCount: week.phase === summary.lastLoadingWeek?.phase ? summary.phaseWeekCount + 1 : 1,
    block: extendBlock(block, week),
    blockCounts: { ...summary.blockCounts, [block.phase]: block.cycleIndex + 1 },
    startingHours: undefined,
    isRestart: false,
    raceWeek: undefined,
  };
}

function addSessions(summary, weeks) {
  const testWeekIndexes = { ...summary.testWeekIndexes };
  const sessionCounts = mapValues(summary.sessionCounts, (counts) => ({ ...counts }));
  const sessionsBySport = mapValues(summary.recentSessions, (sessions) => sessions.slice());
  weeks.forEach((week) =>
    week.sessions.forEach((session) => {
      const { sport, purpose } = getOriginalTemplate(session);
      sessionCounts[sport][purpose] = (sessionCounts[sport][purpose] ?? 0) + 1;
      if (purpose === 'test') testWeekIndexes[sport] = week.index;
      sessionsBySport[session.sport === 'brick' ? 'bike' : session.sport].push(session);
    }),
  );
  const recentSessions = mapValues(sessionsBySport, (sessions) =>
    sessions.slice(-GROWTH_DAY_COUNT),
  );
  return { ...summary, testWeekIndexes, sessionCounts, recentSessions };
}

/** Returns a summary that also covers weeks, which follow summary.previousWeek. */
export function extendSummary(summary, weeks) {
  return weeks.reduce(addWeek, addSessions(summary, weeks));
}
