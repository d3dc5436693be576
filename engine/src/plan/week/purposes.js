// Decides what each session of a week is for.
import { isLoadingWeek } from '../outline/phases.js';

const OPEN_WATER_WEEK_COUNT = 6;

const EASY = ['endurance'];
const VERY_EASY = ['recovery'];
// The long run takes the race-pace work in the week when the long ride has none.
const BUILD_LONG_RIDES = ['longRacePace', 'long', 'longRacePace', 'longRacePace'];
const BUILD_LONG_RUNS = ['long', 'longRacePace', 'long', 'long'];

// For each kind of week and sport, one cycle for each rank. A cycle advances with each week of its
// phase. `onlySwim` is the cycle of a week's single swim.
const PURPOSE_CYCLES = {
  beginnerBase: {
    swim: [EASY, ['technique'], ['technique'], EASY],
    onlySwim: ['technique', 'endurance'],
    bike: [['long'], ['endurance', 'speed', 'speed'], EASY, VERY_EASY],
    run: [['long'], ['endurance', 'endurance', 'speed'], EASY, VERY_EASY],
  },
  base: {
    swim: [EASY, ['threshold', 'technique', 'speed'], ['technique'], EASY],
    onlySwim: ['technique', 'endurance', 'threshold'],
    bike: [['long'], ['tempo', 'speed', 'tempo', 'threshold'], EASY, VERY_EASY],
    run: [['long'], ['speed', 'tempo', 'tempo'], EASY, VERY_EASY],
  },
  build: {
    swim: [['endurance', 'raceDistance'], ['threshold', 'speed', 'threshold'], ['technique'], EASY],
    onlySwim: ['raceDistance', 'threshold', 'speed'],
    bike: [BUILD_LONG_RIDES, ['threshold', 'racePace', 'speed'], EASY, VERY_EASY],
    run: [BUILD_LONG_RUNS, ['threshold', 'speed', 'racePace'], EASY, VERY_EASY],
  },
  peak: {
    swim: [['endurance', 'raceDistance'], ['threshold'], ['technique'], ['speed']],
    onlySwim: ['raceDistance', 'threshold'],
    bike: [['longRacePace'], ['racePace', 'threshold'], EASY, VERY_EASY],
    run: [['long'], ['threshold', 'racePace'], EASY, VERY_EASY],
  },
  taper: {
    swim: [EASY, ['threshold'], ['technique'], EASY],
    onlySwim: ['threshold'],
    bike: [['long'], ['racePace'], EASY, VERY_EASY],
    run: [['long'], ['racePace'], EASY, VERY_EASY],
  },
  recovery: {
    swim: [EASY, ['technique'], EASY, ['technique']],
    onlySwim: ['technique'],
    bike: [['long'], EASY, VERY_EASY, EASY],
    run: [['long'], EASY, VERY_EASY, EASY],
  },
  raceWeek: {
    swim: [['opener'], ['technique']],
    onlySwim: ['opener'],
    bike: [['bikeCheck'], ['opener']],
    run: [['opener'], EASY],
  },
};

// Whether the long day rehearses the race.
const REHEARSAL_CYCLES = { build: [true, false], peak: [true] };

function getCycleValue(cycle, { phase, history }) {
  const weekOffset = phase === history.lastLoadingWeek?.phase ? history.phaseWeekCount : 0;
  return cycle[weekOffset % cycle.length];
}

function getWeekKind({ race, phase, isBeginner }) {
  if (race) return 'raceWeek';
  return phase === 'base' && isBeginner ? 'beginnerBase' : phase;
}

function getPurpose(slot, week, swimCount) {
  if (slot.sport === 'strength') return 'strength';
  const cycles = PURPOSE_CYCLES[getWeekKind(week)];
  const isOnlySwim = slot.sport === 'swim' && swimCount === 1;
  return getCycleValue(isOnlySwim ? cycles.onlySwim : cycles[slot.sport][slot.rank], week);
}

/** Returns the purpose that a slot has when it holds no hard minutes. */
export function getEasyPurpose(slot) {
  if (slot.sport === 'strength') return 'strength';
  return slot.isLong || slot.isBrick ? 'long' : 'endurance';
}

/** In build and peak the long day rehearses the race: with a brick, or by running at race pace. */
function assignRaceRehearsal(slots, week) {
  const cycle = REHEARSAL_CYCLES[week.phase];
  if (!cycle) return;
  const isRehearsal = getCycleValue(cycle, week);
  const slot = slots.find(({ isLongDay }) => isLongDay);
  if (slot.sport === 'bike') slot.isBrick = isRehearsal;
  else slot.purpose = isRehearsal ? 'longRacePace' : 'long';
}

/** Tells whether slot ends the week, the day before a hard session of the next week. */
export function precedesHardDay(slot, slots, { dates, endDate }) {
  return slot.date === endDate && slots.some((other) => other.date === dates[0] && other.mayBeHard);
}

function easeLastDayLongRun(slots, week) {
  const longRun = slots.find((slot) => slot.purpose === 'longRacePace' && !slot.isLongDay);
  if (longRun && precedesHardDay(longRun, slots, week)) longRun.purpose = 'long';
}

function assignOpenWater(slots, { weeksToRace, race, schedule: { equipment } }) {
  const isDue = !race && weeksToRace <= OPEN_WATER_WEEK_COUNT;
  if (!isDue || !equipment.pool || !equipment.openWater) return;
  const swims = slots.filter((slot) => slot.sport === 'swim');
  const swim = swims.find(({ purpose }) => purpose !== 'raceDistance') ?? swims[0];
  if (swim) swim.purpose = 'openWater';
}

export function assignPurposes(slots, week) {
  const swimCount = slots.filter((slot) => slot.sport === 'swim').length;
  for (const slot of slots) {
    slot.purpose = getPurpose(slot, week, swimCount);
    if (slot.substituteSport === 'strength' && !isLoadingWeek(week)) slot.level = 0;
  }
  assignRaceRehearsal(slots, week);
  easeLastDayLongRun(slots, week);
  assignOpenWater(slots, week);
}
