// The penalty of a placement scores the preferences that it violates. A layout has the least total
// penalty that is found; the costs of placement.js only order the weekdays whose penalties are
// equal.
import { countDaysApart } from '../outline/calendar.js';
import { getLostMin, isBesideHardDay, isFirstOfSport, rankPlacements } from './placement.js';

// "First" is a sport's first session.
const PENALTIES = {
  unplacedFirst: 100_000,
  drylandFirst: 30_000,
  unplaced: 3000,
  dryland: 300,
  emptyStart: 200,
  madeEasy: 10,
  emptyDay: 3,
  consecutiveRuns: 1,
  eachLostLongMinute: 250,
  eachLostMinute: 0.5,
};

// A session may lose these minutes more than on its best weekday without a penalty.
const TOLERATED_LOST_MIN = 15;

function isBesideRun({ weekday }, placements) {
  return placements.some(
    (other) => other.sport === 'run' && countDaysApart(other.weekday, weekday) === 1,
  );
}

/** A day stays empty when the remainingCount entries are no more than emptyWeekdays. */
function getEmptyDayPenalty({ sport, weekday }, emptyWeekdays, remainingCount, days) {
  const { requiredWeekday, hasPoolDays } = days;
  if (remainingCount === 1 && emptyWeekdays.includes(requiredWeekday)) {
    return weekday === requiredWeekday ? 0 : PENALTIES.emptyStart;
  }
  const leavesDayEmpty = remainingCount <= emptyWeekdays.length && !emptyWeekdays.includes(weekday);
  return leavesDayEmpty && !(hasPoolDays && sport === 'swim') ? PENALTIES.emptyDay : 0;
}

function getSportPenalty(placement, placements, { hasPoolDays, isNewRunner }) {
  if (placement.sport === 'dryland' && hasPoolDays) {
    return isFirstOfSport(placement) ? PENALTIES.drylandFirst : PENALTIES.dryland;
  }
  const isSpaced = isNewRunner && placement.sport === 'run';
  return isSpaced && isBesideRun(placement, placements) ? PENALTIES.consecutiveRuns : 0;
}

/**
 * Returns the `{ placement, penalty }` of the first of entries on each weekday that has room beside
 * placements, the best first. With no such weekday, the one option has no placement.
 */
export function listOptions(entries, placements, days) {
  const [entry] = entries;
  const { availabilities, trainingWeekdays, filledWeekdays } = days;
  const candidates = (entry.isLongDay ? [days.longDay] : trainingWeekdays).map((weekday) => {
    const placement = entry.candidates[weekday];
    return isBesideHardDay(placement, placements) ? { ...placement, mayBeHard: false } : placement;
  });
  const rankedPlacements = rankPlacements(candidates, placements, availabilities);
  if (rankedPlacements.length === 0) {
    return [{ penalty: isFirstOfSport(entry) ? PENALTIES.unplacedFirst : PENALTIES.unplaced }];
  }

  const emptyWeekdays = filledWeekdays.filter((day) =>
    placements.every(({ weekday }) => weekday !== day),
  );
  const lostMinutes = rankedPlacements.map((placement) =>
    getLostMin(placement, placements, availabilities[placement.weekday]),
  );
  const toleratedMin = Math.min(...lostMinutes) + TOLERATED_LOST_MIN;
  const minutePenalty = entry.isLong ? PENALTIES.eachLostLongMinute : PENALTIES.eachLostMinute;
  const options = rankedPlacements.map((placement, index) => ({
    placement,
    penalty:
      (placement === entry.candidates[placement.weekday] ? 0 : PENALTIES.madeEasy) +
      Math.max(0, lostMinutes[index] - toleratedMin) * minutePenalty +
      getEmptyDayPenalty(placement, emptyWeekdays, entries.length, days) +
      getSportPenalty(placement, placements, days),
  }));
  return options.sort((first, second) => first.penalty - second.penalty);
}
