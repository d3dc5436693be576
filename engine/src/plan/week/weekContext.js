// Builds the weekContext: everything that the steps of planWeek read.
import times from 'lodash/times.js';

import { addDays, DAYS_PER_WEEK, getWeekday } from '../../dates.js';
import { memoizeByIdentity } from '../../memoizeByIdentity.js';
import { getSchedulePeriod } from '../../schedule/lookup.js';
import { countDaysToWeekday, countWeeksBetween } from '../outline/calendar.js';
import { getGoal } from '../outline/goal.js';
import { isLoadingWeek } from '../outline/phases.js';
import { isRaceAhead } from '../outline/raceDate.js';
import { getPeakVolumeMin, getWeekTarget } from '../outline/volume.js';
import { getAbilities, isRunLongerThanRide } from './abilities.js';
import { needsRunOnLongDay } from './durationLimits.js';
import { getBlock } from './planSummary.js';
import { getLongDaySport } from './sessionMix.js';
import { createKeptSlot } from './slot.js';

const DAYS_TO_WEEK_END = [6, 5, 4, 3, 2, 1, 0];
// By the first weekday of seven consecutive days: the index among them of each weekday.
const DAY_INDEXES = times(DAYS_PER_WEEK, (firstWeekday) =>
  times(DAYS_PER_WEEK, (weekday) => countDaysToWeekday(firstWeekday, weekday)),
);
const POST_RACE_EMPTY_DAY_COUNT = 3;
const FITNESS_GOAL = getGoal({ distance: 'fitness' });

// A custom goal is slow to interpolate, and layOutWeek memoizes by the identity of the goal.
const getRaceGoal = memoizeByIdentity(getGoal);

function getFirstPlannedDate(fromDate, { raceWeek }) {
  if (!raceWeek) return fromDate;
  const returnDate = addDays(raceWeek.endDate, POST_RACE_EMPTY_DAY_COUNT + 1);
  return returnDate > fromDate ? returnDate : fromDate;
}

/**
 * Returns the weekContext of an outline, whose start and earlier weeks are in summary. Sessions are
 * planned from fromDate. previousSessions are those that the outline's dates had before a replan,
 * and isKept tells which of them stay.
 */
export function createWeekContext(outline, state, options) {
  const { summary, fromDate, previousSessions, isKept } = options;
  const { index, startDate, endDate, phase, level, race, startingHours } = outline;
  const hasRaceAhead = isRaceAhead(state.race, startDate);
  const goal = hasRaceAhead ? getRaceGoal(state.race) : FITNESS_GOAL;
  const weeksToRace = hasRaceAhead ? countWeeksBetween(endDate, state.race.date) : Infinity;
  const isLoading = isLoadingWeek(outline);
  const abilities = getAbilities(state, summary, isLoading);
  const schedule = getSchedulePeriod(state.plan, endDate);
  const isBase = (isLoading ? outline : summary.lastLoadingWeek)?.phase === 'base';
  const isRunLongest = isBase
    ? isRunLongerThanRide(abilities)
    : needsRunOnLongDay(goal, { endDate, summary, abilities });
  const longDaySport = isRunLongest ? 'run' : getLongDaySport(schedule.equipment);
  const dates = DAYS_TO_WEEK_END.map((dayCount) => addDays(endDate, -dayCount));
  const dayIndexesByWeekday = DAY_INDEXES[getWeekday(dates[0])];
  const isInFullWeek = ({ date }) => date >= dates[0];
  const keptSlots = previousSessions
    .filter(isKept)
    .map((session) => createKeptSlot(session, { schedule, longDaySport }));
  const weekContext = {
    outline,
    index,
    startDate,
    endDate,
    phase,
    isLoading,
    level,
    race,
    startingHours,
    // The last seven days.
    dates,
    // The index into dates of each weekday.
    dayIndexesByWeekday,
    planStartDate: state.plan.startDate,
    fromDate: getFirstPlannedDate(fromDate, summary),
    weeksToRace,
    goal,
    peakVolumeMin: getPeakVolumeMin(state, {
      summary,
      goal,
      schedule,
    }),
    schedule,
    longDaySport,
    abilities,
    block: getBlock(summary, outline),
    phaseWeekCount: phase === summary.lastLoadingWeek?.phase ? summary.phaseWeekCount : 0,
    swimPaceSec: state.profile.cssSecPer100m && Math.round(state.profile.cssSecPer100m),
    thresholds: state.profile,
    summary,
    previousSessionCount: previousSessions.filter(isInFullWeek).length,
    keptLeadInSlots: keptSlots.filter((slot) => !isInFullWeek(slot)),
    keptSlots: keptSlots.filter(isInFullWeek),
    target: undefined,
  };
  weekContext.target = getWeekTarget(weekContext);
  return weekContext;
}
