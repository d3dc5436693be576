// Chooses the intent, with its purpose, of each slot of a week.
import { isRideOrRun } from '../../schedule/placementConflict.js';
import { WEEKS_PER_BLOCK } from '../outline/phases.js';
import { isRehearsalWeek } from './longSessions.js';
import { isBesideHardDay } from './placement.js';
import { KEY_PURPOSES } from './planSummary.js';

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
export function getEasyPurpose({ plannedSport, isLong, isBrick }) {
  if (plannedSport === 'strength') return 'strength';
  return isLong || isBrick ? 'long' : 'endurance';
}

/** Tells whether slot is on endDate, the day before a hard session of the next week. */
export function precedesHardDay(slot, slots, { dates, endDate }) {
  return slot.date === endDate && slots.some((other) => other.mayBeHard && other.date === dates[0]);
}

function getBlockKind({ phase, block, weeksToRace, goal }) {
  if (phase === 'recovery') return 'recovery';
  const weeksToTaper = weeksToRace + block.weekCount - goal.taperWeekCount;
  if (weeksToTaper <= WEEKS_PER_BLOCK || !(block.phase in KEY_PURPOSE_CYCLES)) return 'last';
  return block.phase === 'build' && goal.isLongCourse ? 'longCourseBuild' : block.phase;
}

/** Tells whether the calendar put a key ride or run beside a session that is hard in this week. */
function isBesideHardSession(slot, slots, weekContext) {
  if (slot.mayBeHard || !isRideOrRun(slot)) return false;
  const otherSlots = isRehearsalWeek(weekContext)
    ? slots
    : slots.filter(({ isLongDay }) => !isLongDay);
  return isBesideHardDay({ weekday: slot.weekday, mayBeHard: true }, otherSlots);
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

function getSwimPurpose(slot, slots, weekContext) {
  const { phase, phaseWeekCount } = weekContext;
  const isOnlySwim = !slots.some((other) => other.plannedSport === 'swim' && other !== slot);
  if (!isOnlySwim) {
    const isLongWeek = (phase === 'build' || phase === 'peak') && phaseWeekCount % 2 === 1;
    return isLongWeek ? 'raceDistance' : 'endurance';
  }
  const cycle = ONLY_SWIM_CYCLES[phase];
  const purpose = cycle[phaseWeekCount % cycle.length];
  return purpose === 'key' ? getKeyPurpose(slot, weekContext) : purpose;
}

/** The long ride, or the long run without one, rehearses the race. So does every fourth long run. */
function getLongPurpose(slot, slots, weekContext) {
  const { phase, phaseWeekCount } = weekContext;
  const isRehearsal = slot.sport === 'bike' || slots.every(({ sport }) => sport !== 'bike');
  if (isRehearsal) return isRehearsalWeek(weekContext) ? 'longRacePace' : 'long';
  const isDue = phase === 'build' && phaseWeekCount % 4 === 1;
  return isDue && !precedesHardDay(slot, slots, weekContext) ? 'longRacePace' : 'long';
}

function getPlannedPurpose(slot, slots, weekContext) {
  const { plannedSport, rank, isLong } = slot;
  if (weekContext.race) return RACE_WEEK_PURPOSES[plannedSport][rank];
  if (rank === 1) {
    const isEasy = isBesideHardSession(slot, slots, weekContext);
    return isEasy ? 'endurance' : getKeyPurpose(slot, weekContext);
  }
  if (isLong) return getLongPurpose(slot, slots, weekContext);
  if (rank === 0 && plannedSport === 'swim') return getSwimPurpose(slot, slots, weekContext);
  const purposes = weekContext.phase === 'recovery' ? RECOVERY_WEEK_PURPOSES : EASY_PURPOSES;
  return purposes[plannedSport][rank];
}

/** Returns purpose, or a gentler one where the athlete's ability in the sport calls for it. */
function fitToAbility(purpose, slot, { abilities, block }) {
  const { sport } = slot;
  const ability = abilities[sport];
  if (ability?.intervalMin) return getEasyPurpose(slot);
  const isBeginnerKey = ability?.isBeginner && KEY_PURPOSES.includes(purpose);
  if (sport === 'swim') {
    if (purpose === 'opener' && (ability.isBeginner || ability.hasEasyRacePace)) return 'endurance';
    return isBeginnerKey ? 'technique' : purpose;
  }
  if (isBeginnerKey) return block.isFirst ? 'endurance' : BEGINNER_KEY_PURPOSES[sport];
  // A race-pace brick has race pace in its run too.
  const isEasyBrick = purpose === 'longRacePace' && abilities.run.hasEasyRacePace;
  const isEasy = ability?.hasEasyRacePace || isEasyBrick;
  return isEasy ? (EASY_RACE_PURPOSES[purpose] ?? purpose) : purpose;
}

/**
 * Full-distance race effort is in zone 2, so every brick has it. A half's last two have the most.
 */
function setBrickIntent(slot, { goal, phase }) {
  slot.isBrick = true;
  const pacingGoal = goal.pacingGoals?.brick ?? goal.name;
  const isPeak = phase === 'peak';
  const isRehearsal = pacingGoal === 'full' || (pacingGoal === 'half' && isPeak);
  if (slot.purpose !== 'longRacePace' || !isRehearsal) return;
  slot.purpose = 'raceRehearsal';
  if (isPeak) slot.level = FULL_REHEARSAL_LEVEL;
}

/** Returns the swim of slots that is in open water this week, or undefined. */
function findOpenWaterSlot(slots, { weeksToRace, race, schedule, abilities, goal }) {
  const { longestM } = abilities.swim;
  const isDue = !race && weeksToRace <= OPEN_WATER_WEEK_COUNT && schedule.equipment.openWater;
  if (!isDue || longestM < MIN_OPEN_WATER_SWIM_M) return undefined;
  const [first, second] = slots.filter(({ sport }) => sport === 'swim');
  // A longest-ever swim is safer in the pool.
  const isFirstReserved = longestM < goal.legs.swimM || first?.purpose === 'raceDistance';
  return isFirstReserved ? (second ?? first) : first;
}

/** Sets the purpose, level and isBrick of each of slots. */
export function chooseIntents(slots, weekContext) {
  const { level } = weekContext;
  slots.forEach((slot) => {
    slot.level = slot.sport === 'strength' && !weekContext.isLoading ? 0 : level;
    slot.purpose =
      slot.plannedSport === 'strength'
        ? 'strength'
        : fitToAbility(getPlannedPurpose(slot, slots, weekContext), slot, weekContext);
    if (slot.isLong && slot.sport === 'bike' && isRehearsalWeek(weekContext)) {
      setBrickIntent(slot, weekContext);
    }
  });
  const openWaterSlot = findOpenWaterSlot(slots, weekContext);
  if (openWaterSlot) openWaterSlot.purpose = 'openWater';
}
