// Decides what each session of a week is for.
import { isLoadingWeek } from '../outline/phases.js';
import { createIntent } from './slot.js';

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

function getCycleValue(cycle, { phase, summary }) {
  const weekOffset = phase === summary.lastLoadingWeek?.phase ? summary.phaseWeekCount : 0;
  return cycle[weekOffset % cycle.length];
}

function getWeekKind({ race, phase, isBeginner }) {
  if (race) return 'raceWeek';
  return phase === 'base' && isBeginner ? 'beginnerBase' : phase;
}

/** Returns the purpose that a slot has when it holds no hard minutes. */
export function getEasyPurpose({ placement, intent }) {
  if (placement.plannedSport === 'strength') return 'strength';
  return placement.isLong || intent.isBrick ? 'long' : 'endurance';
}

/** Tells whether placement is on endDate, the day before a hard session of the next week. */
export function precedesHardDay(placement, placements, { datesByWeekday, dates, endDate }) {
  return (
    datesByWeekday[placement.weekday] === endDate &&
    placements.some((other) => other.mayBeHard && datesByWeekday[other.weekday] === dates[0])
  );
}

function chooseIntent(placement, placements, weekContext) {
  const { plannedSport, sport, rank, isLongDay } = placement;
  const level = sport === 'strength' && !isLoadingWeek(weekContext) ? 0 : weekContext.level;
  if (plannedSport === 'strength') return createIntent('strength', level);

  const cycles = PURPOSE_CYCLES[getWeekKind(weekContext)];
  const isOnlySwim =
    plannedSport === 'swim' &&
    !placements.some((other) => other.plannedSport === 'swim' && other !== placement);
  const cycle = isOnlySwim ? cycles.onlySwim : cycles[plannedSport][rank];
  const purpose = getCycleValue(cycle, weekContext);
  const rehearsalCycle = REHEARSAL_CYCLES[weekContext.phase];
  if (isLongDay && rehearsalCycle) {
    const isRehearsal = getCycleValue(rehearsalCycle, weekContext);
    if (plannedSport === 'bike') return createIntent(purpose, level, isRehearsal);
    return createIntent(isRehearsal ? 'longRacePace' : 'long', level);
  }
  const isEased = purpose === 'longRacePace' && precedesHardDay(placement, placements, weekContext);
  return createIntent(isEased ? 'long' : purpose, level);
}

/** Returns the index of the swim that is in open water this week, or -1. */
function findOpenWaterIndex(placements, intents, { weeksToRace, race, schedule }) {
  if (race || weeksToRace > OPEN_WATER_WEEK_COUNT || !schedule.equipment.openWater) return -1;
  const swimIndex = placements.findIndex(
    ({ sport }, index) => sport === 'swim' && intents[index].purpose !== 'raceDistance',
  );
  return swimIndex === -1 ? placements.findIndex(({ sport }) => sport === 'swim') : swimIndex;
}

/** Returns the intent of each of placements. */
export function chooseIntents(placements, weekContext) {
  const intents = placements.map((placement) => chooseIntent(placement, placements, weekContext));
  const openWaterIndex = findOpenWaterIndex(placements, intents, weekContext);
  return intents.map((intent, index) =>
    index === openWaterIndex ? { ...intent, purpose: 'openWater' } : intent,
  );
}
