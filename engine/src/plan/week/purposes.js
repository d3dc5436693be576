// Chooses the intent, with its purpose, of each placement of a week.
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { isLoadingWeek, WEEKS_PER_BLOCK } from '../outline/phases.js';
import { isRehearsalWeek } from './longSessions.js';
import { isBesideHardDay } from './placement.js';
import { KEY_PURPOSES } from './planSummary.js';
import { createIntent } from './slot.js';

const OPEN_WATER_WEEK_COUNT = 6;
const MIN_OPEN_WATER_SWIM_M = 100;
const FULL_REHEARSAL_LEVEL = 9;

// The purpose of each sport's key session, its second. It is the same throughout a block, and each
// block of a kind takes the next of the cycle. `last` is the block that runs into the taper.
const KEY_PURPOSE_CYCLES = {
  base: {
    swim: ['threshold', 'speed'],
    bike: ['tempo', 'threshold', 'tempo', 'speed'],
    run: ['tempo', 'speed', 'tempo', 'tempo'],
  },
  build: {
    swim: ['threshold', 'speed'],
    bike: ['threshold', 'speed', 'threshold'],
    run: ['threshold', 'threshold', 'speed'],
  },
  longCourseBuild: {
    swim: ['threshold', 'speed'],
    bike: ['threshold', 'tempo'],
    run: ['tempo', 'threshold'],
  },
  last: { swim: ['threshold'], bike: ['racePace'], run: ['racePace'] },
  recovery: { swim: ['technique'], bike: ['endurance'], run: ['endurance'] },
};

// By rank. That of rank 1 is the key session's.
const EASY_PURPOSES = {
  swim: ['endurance', undefined, 'technique', 'endurance'],
  bike: ['long', undefined, 'endurance', 'recovery'],
  run: ['long', undefined, 'endurance', 'recovery'],
};
const RECOVERY_WEEK_PURPOSES = {
  swim: ['endurance', undefined, 'endurance', 'technique'],
  bike: ['long', undefined, 'recovery', 'endurance'],
  run: ['long', undefined, 'recovery', 'endurance'],
};
const RACE_WEEK_PURPOSES = {
  swim: ['opener', 'technique'],
  bike: ['bikeCheck', 'opener'],
  run: ['opener', 'endurance'],
};

// A week's single swim takes each role in turn, by the loading week of the phase.
const ONLY_SWIM_CYCLES = {
  base: ['technique', 'endurance', 'key'],
  build: ['key', 'raceDistance', 'key'],
  peak: ['raceDistance', 'key'],
  taper: ['key'],
  recovery: ['key'],
};

const BEGINNER_KEY_PURPOSES = { bike: 'tempo', run: 'pickUps' };
// For a sport whose leg is paced easily.
const EASY_RACE_PURPOSES = { racePace: 'tempo', opener: 'pickUps', longRacePace: 'long' };

/** Returns the purpose that a slot has when it holds no hard minutes. */
export function getEasyPurpose({ placement, intent }) {
  if (placement.plannedSport === 'strength') return 'strength';
  return placement.isLong || intent?.isBrick ? 'long' : 'endurance';
}

/** Tells whether placement is on endDate, the day before a hard session of the next week. */
export function precedesHardDay(placement, placements, { datesByWeekday, dates, endDate }) {
  return (
    datesByWeekday[placement.weekday] === endDate &&
    placements.some((other) => other.mayBeHard && datesByWeekday[other.weekday] === dates[0])
  );
}

function getBlockKind({ phase, block, weeksToRace, goal }) {
  if (phase === 'recovery') return 'recovery';
  const weeksToTaper = weeksToRace + block.weekCount - goal.taperWeekCount;
  if (weeksToTaper <= WEEKS_PER_BLOCK || !(block.phase in KEY_PURPOSE_CYCLES)) return 'last';
  return block.phase === 'build' && goal.isLongCourse ? 'longCourseBuild' : block.phase;
}

/** Tells whether the calendar put a key ride or run beside a session that is hard in this week. */
function isBesideHardSession(placement, placements, weekContext) {
  if (placement.mayBeHard || !isRideOrRun(placement)) return false;
  const otherPlacements = isRehearsalWeek(weekContext)
    ? placements
    : placements.filter(({ isLongDay }) => !isLongDay);
  return isBesideHardDay({ ...placement, mayBeHard: true }, otherPlacements);
}

function getKeyPurpose({ plannedSport, sport }, weekContext) {
  const { block, goal } = weekContext;
  const kind = getBlockKind(weekContext);
  // The brick has all the hard riding that such a week can hold.
  if (sport === 'bike' && goal.name === 'half' && weekContext.phase === 'peak') return 'endurance';
  const cycle = KEY_PURPOSE_CYCLES[kind][plannedSport];
  const purpose = cycle[block.cycleIndex % cycle.length];
  // Speed sessions are in zone 5, which waits for the second block.
  return purpose === 'speed' && block.isFirst ? cycle[0] : purpose;
}

function getSwimPurpose(placement, placements, weekContext) {
  const { phase, phaseWeekCount } = weekContext;
  const isOnlySwim = !placements.some(
    (other) => other.plannedSport === 'swim' && other !== placement,
  );
  if (!isOnlySwim) {
    const isLongWeek = (phase === 'build' || phase === 'peak') && phaseWeekCount % 2 === 1;
    return isLongWeek ? 'raceDistance' : 'endurance';
  }
  const cycle = ONLY_SWIM_CYCLES[phase];
  const purpose = cycle[phaseWeekCount % cycle.length];
  return purpose === 'key' ? getKeyPurpose(placement, weekContext) : purpose;
}

/** The long ride, or the long run without one, rehearses the race. So does every fourth long run. */
function getLongPurpose(placement, placements, weekContext) {
  const { phase, phaseWeekCount } = weekContext;
  const isRehearsal =
    placement.sport === 'bike' || placements.every(({ sport }) => sport !== 'bike');
  if (isRehearsal) return isRehearsalWeek(weekContext) ? 'longRacePace' : 'long';
  const isDue = phase === 'build' && phaseWeekCount % 4 === 1;
  return isDue && !precedesHardDay(placement, placements, weekContext) ? 'longRacePace' : 'long';
}

function getPlannedPurpose(placement, placements, weekContext) {
  const { plannedSport, rank, isLong } = placement;
  if (weekContext.race) return RACE_WEEK_PURPOSES[plannedSport][rank];
  if (rank === 1) {
    const isEasy = isBesideHardSession(placement, placements, weekContext);
    return isEasy ? 'endurance' : getKeyPurpose(placement, weekContext);
  }
  if (isLong) return getLongPurpose(placement, placements, weekContext);
  if (rank === 0 && plannedSport === 'swim')
    return getSwimPurpose(placement, placements, weekContext);
  const purposes = weekContext.phase === 'recovery' ? RECOVERY_WEEK_PURPOSES : EASY_PURPOSES;
  return purposes[plannedSport][rank];
}

/** Returns purpose, or a gentler one where the athlete's ability in the sport calls for it. */
function fitToAbility(purpose, placement, { abilities, block }) {
  const { sport } = placement;
  const { isBeginner, hasEasyRacePace, intervalMin } = abilities[sport] ?? {};
  if (intervalMin) return getEasyPurpose({ placement });
  const isKey = KEY_PURPOSES.includes(purpose);
  if (sport === 'swim') {
    if (purpose === 'opener' && (isBeginner || hasEasyRacePace)) return 'endurance';
    return isKey && isBeginner ? 'technique' : purpose;
  }
  if (isKey && isBeginner) return block.isFirst ? 'endurance' : BEGINNER_KEY_PURPOSES[sport];
  // A race-pace brick has race pace in its run too.
  const isEasyBrick = purpose === 'longRacePace' && abilities.run.hasEasyRacePace;
  return hasEasyRacePace || isEasyBrick ? (EASY_RACE_PURPOSES[purpose] ?? purpose) : purpose;
}

/**
 * Full-distance race effort is in zone 2, so every brick has it. A half's last two have the most.
 */
function createBrickIntent(purpose, { goal, phase, level }) {
  const pacingGoal = goal.pacingGoals?.brick ?? goal.name;
  const isPeak = phase === 'peak';
  const isRehearsal = pacingGoal === 'full' || (pacingGoal === 'half' && isPeak);
  if (purpose !== 'longRacePace' || !isRehearsal) return createIntent(purpose, level, true);
  return createIntent('raceRehearsal', isPeak ? FULL_REHEARSAL_LEVEL : level, true);
}

function chooseIntent(placement, placements, weekContext) {
  const { plannedSport, sport, isLong } = placement;
  const level = sport === 'strength' && !isLoadingWeek(weekContext) ? 0 : weekContext.level;
  if (plannedSport === 'strength') return createIntent('strength', level);
  const plannedPurpose = getPlannedPurpose(placement, placements, weekContext);
  const purpose = fitToAbility(plannedPurpose, placement, weekContext);
  const isBrick = isLong && sport === 'bike' && isRehearsalWeek(weekContext);
  return isBrick ? createBrickIntent(purpose, weekContext) : createIntent(purpose, level);
}

/** Returns the index of the swim that is in open water this week, or -1. */
function findOpenWaterIndex(placements, intents, { weeksToRace, race, schedule, abilities, goal }) {
  const { longestM } = abilities.swim;
  const isDue = !race && weeksToRace <= OPEN_WATER_WEEK_COUNT && schedule.equipment.openWater;
  if (!isDue || longestM < MIN_OPEN_WATER_SWIM_M) return -1;
  const [first, second] = placements.filter(({ sport }) => sport === 'swim');
  // A longest-ever swim is safer in the pool.
  const isFirstReserved =
    longestM < goal.legs.swimM || intents[placements.indexOf(first)]?.purpose === 'raceDistance';
  return placements.indexOf(isFirstReserved ? (second ?? first) : first);
}

/** Returns the intent of each of placements. */
export function chooseIntents(placements, weekContext) {
  const intents = placements.map((placement) => chooseIntent(placement, placements, weekContext));
  const openWaterIndex = findOpenWaterIndex(placements, intents, weekContext);
  if (openWaterIndex >= 0) intents[openWaterIndex].purpose = 'openWater';
  return intents;
}
