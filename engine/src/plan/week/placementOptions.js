// The penalty of a placement scores the preferences that it violates. A layout has the least total
// penalty that is found; the costs of placement.js only order the weekdays whose penalties are
// equal.
import { countDaysApart } from '../outline/calendar.js';
import { createOption, isBesideHardDay, isFirstOfSport } from './placement.js';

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
 * Returns the option of entry on each weekday that has room in layout, the best first. With no such
 * weekday, the one option has only a penalty. remainingCount includes entry.
 */
export function listOptions(entry, remainingCount, { placements, emptyWeekdays }, days) {
  const { candidates } = entry;
  const options = [];
  (entry.isLongDay ? [days.longDay] : days.trainingWeekdays).forEach((weekday) => {
    const candidate = candidates[weekday];
    const placement = isBesideHardDay(candidate, placements)
      ? { ...candidate, mayBeHard: false }
      : candidate;
    const option = createOption(placement, placements, days.availabilities[weekday]);
    if (option) options.push(option);
  });
  if (options.length === 0) {
    return [{ penalty: isFirstOfSport(entry) ? PENALTIES.unplacedFirst : PENALTIES.unplaced }];
  }

  const toleratedMin = Math.min(...options.map(({ lostMin }) => lostMin)) + TOLERATED_LOST_MIN;
  const minutePenalty = entry.isLong ? PENALTIES.eachLostLongMinute : PENALTIES.eachLostMinute;
  options.forEach((option) => {
    const { placement, lostMin } = option;
    option.penalty =
      (placement === candidates[placement.weekday] ? 0 : PENALTIES.madeEasy) +
      Math.max(0, lostMin - toleratedMin) * minutePenalty +
      getEmptyDayPenalty(placement, emptyWeekdays, remainingCount, days) +
      getSportPenalty(placement, placements, days);
  });
  return options.sort(
    (first, second) => first.penalty - second.penalty || first.cost - second.cost,
  );
}
