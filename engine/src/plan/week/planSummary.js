// A summary of the baseline weeks before the one that is planned.
import { isLoadingWeek } from '../outline/phases.js';
import { getOriginalTemplate } from './slot.js';

/** The purposes of a key session: a sport's hard session, which progresses through a block. */
export const KEY_PURPOSES = ['tempo', 'threshold', 'speed', 'racePace'];

export const STARTING_LENGTH_FIELDS = {
  swim: 'startingSwimM',
  bike: 'startingRideMin',
  run: 'startingRunMin',
};

export function hasStartingLength({ startingSwimM, startingRideMin, startingRunMin }) {
  return (startingSwimM ?? startingRideMin ?? startingRunMin) !== undefined;
}

function createEmptySummary() {
  return {
    previousWeek: undefined,
    lastLoadingWeek: undefined,
    // The slots of its last seven days, unless it was read from the stored plan.
    lastLoadingSlots: undefined,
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
    // By template sport before substitution, then by purpose. An object with no prototype gains
    // its keys faster than a literal, and is read faster than a Map.
    sessionCounts: {
      swim: Object.create(null),
      bike: Object.create(null),
      run: Object.create(null),
      brick: Object.create(null),
      strength: Object.create(null),
      dryland: Object.create(null),
    },
    // By sport after substitution, oldest first. A brick is a ride.
    sessions: { swim: [], bike: [], run: [], dryland: [], strength: [] },
  };
}

function setStatedLength(summary, sport, length, week) {
  const date = week.restartDate ?? week.startDate;
  summary.statedLengths[sport] = { length, date, loadingWeekCount: summary.loadingWeekCount };
}

/** Adds the start fields of the week or outline that follows summary.previousWeek, in place. */
export function addWeekStart(summary, week) {
  const { startingHours, regainHours } = week;
  if (!startingHours && !regainHours && !hasStartingLength(week)) return;

  for (const [sport, field] of Object.entries(STARTING_LENGTH_FIELDS)) {
    if (week[field] !== undefined) setStatedLength(summary, sport, week[field], week);
  }
  if (startingHours) {
    summary.start = { hours: startingHours, risenHours: week.risenHours, weekIndex: week.index };
    summary.startingHours = startingHours;
  }
  if (startingHours || regainHours) summary.regainHours = regainHours;
  if (week.index === 1) summary.firstHours = startingHours;
  if (week.restartDate) {
    summary.isRestart = true;
    summary.block = undefined;
  }
}

/**
 * Returns the block of the week or outline that follows summary. Only a loading week continues one.
 * - phase is that of the block's first week, and cycleIndex counts the earlier blocks of that
 *   phase;
 * - isFirst is true at the start of a plan, after a restart and after a race;
 * - weekCount counts its earlier weeks, and keySessions has the `{ purpose, session }` of their
 *   latest key session by sport.
 */
export function getBlock(summary, week) {
  if (summary.block && isLoadingWeek(week)) return summary.block;
  const { blockCounts, lastLoadingWeek, isRestart, raceWeek } = summary;
  const { phase } = week;
  const isFirst = !lastLoadingWeek || isRestart || Boolean(raceWeek);
  const keySessions = { swim: null, bike: null, run: null };
  return { phase, cycleIndex: blockCounts[phase] ?? 0, isFirst, weekCount: 0, keySessions };
}

function countSessions({ sessions, sessionCounts, testWeekIndexes, block }, week) {
  week.sessions.forEach((session) => {
    const { sport, purpose } = getOriginalTemplate(session);
    const counts = sessionCounts[sport];
    counts[purpose] = (counts[purpose] ?? 0) + 1;
    if (purpose === 'test') testWeekIndexes[sport] = week.index;
    const isKey = block && KEY_PURPOSES.includes(purpose) && !session.replacedTemplateId;
    if (isKey) block.keySessions[session.sport] = { purpose, session };
    sessions[session.sport === 'brick' ? 'bike' : session.sport].push(session);
  });
}

function countLoadingWeek(summary, week, fullWeekSlots) {
  const block = getBlock(summary, week);
  block.weekCount += 1;
  summary.block = block;
  summary.blockCounts[block.phase] = block.cycleIndex + 1;
  const isSamePhase = week.phase === summary.lastLoadingWeek?.phase;
  summary.phaseWeekCount = isSamePhase ? summary.phaseWeekCount + 1 : 1;
  summary.lastLoadingWeek = week;
  summary.lastLoadingSlots = fullWeekSlots;
  summary.loadingWeekCount += 1;
  summary.startingHours = undefined;
  summary.isRestart = false;
  summary.raceWeek = undefined;
}

function countReducedWeek(summary, week) {
  summary.block = undefined;
  if (!week.race) return;
  summary.raceWeek = week;
  summary.statedLengths = {};
  summary.firstHours = undefined;
}

/**
 * Changes summary in place to cover week, after addWeekStart has added its start. Only a week that
 * was just planned has fullWeekSlots.
 */
export function extendSummary(summary, week, fullWeekSlots) {
  if (isLoadingWeek(week)) countLoadingWeek(summary, week, fullWeekSlots);
  else countReducedWeek(summary, week);
  countSessions(summary, week);
  summary.previousWeek = week;
}

/** Returns a new summary of weeks, which start with week 1. */
export function summarizeWeeks(weeks) {
  const summary = createEmptySummary();
  weeks.forEach((week) => {
    addWeekStart(summary, week);
    extendSummary(summary, week);
  });
  return summary;
}
