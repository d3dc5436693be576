// An absence runs from a sport's first session that was not done to the day before the next entry.
import min from 'lodash/min.js';

import { addDays, countDaysBetween, DAYS_PER_WEEK, getEpochDay } from '../../dates.js';
import { getSessionLogId } from '../../logs/logRecords.js';
import { MIN_DATE } from '../../ranges.js';
import { findRecord } from '../../records.js';
import { getPlannedSport, getSchedulePeriod } from '../../schedule/lookup.js';
import { listInjuryPeriods, listPeriods, mergePeriods } from '../periods.js';
import { listScheduledSessions } from '../stages/moves.js';

const MIN_MEDICAL_DAY_COUNT = 4;
// A sport with no session for this many days is absent from then on.
const MAX_UNPLANNED_DAY_COUNT = 21;

function addEpochDays(period) {
  const { startDate, endDate } = period;
  return { startEpochDay: getEpochDay(startDate), endEpochDay: getEpochDay(endDate), ...period };
}

/** Returns `{ timeOffPeriods, illnesses, injuries }`: the periods that start by toDate. */
export function listAbsenceCauses(state, toDate) {
  const range = { fromDate: MIN_DATE, toDate };
  const timeOffPeriods = listPeriods(state, 'timeOff', range);
  const illnesses = mergePeriods(timeOffPeriods.filter(({ cause }) => cause === 'illness'));
  return {
    timeOffPeriods,
    illnesses: illnesses.map(addEpochDays),
    injuries: listInjuryPeriods(state, range).map(addEpochDays),
  };
}

/** Returns the causes of sport, with medicalEndEpochDay: the last day of any illness or injury. */
export function selectSportCauses({ timeOffPeriods, illnesses, injuries: allInjuries }, sport) {
  const injuries = allInjuries.filter((injury) => injury.sport === sport);
  const endEpochDays = illnesses.concat(injuries).map((period) => period.endEpochDay);
  return { timeOffPeriods, illnesses, injuries, medicalEndEpochDay: Math.max(...endEpochDays) };
}

function isPlannedInSport(plan, { id, date, sport: sessionSport }, sport) {
  if (sessionSport === 'brick') return sport !== 'swim';
  // Dryland that the baseline plans outside poolWeekdays replaces no swim.
  if (sessionSport === 'dryland' && getSchedulePeriod(plan, date).equipment.pool) return false;
  return getPlannedSport(id) === sport;
}

/**
 * Returns the first dates on which sport is due after its entry on lastDate: enough to tell one
 * missed session from several. The first starts an absence.
 */
export function listDueDates(state, sport, lastDate) {
  const fromDate = addDays(lastDate, 1);
  const isDoneEarly = ({ id }) => findRecord(state, 'logs', getSessionLogId(id))?.date <= lastDate;
  const listDatesUntil = (toDate) =>
    listScheduledSessions(state, { fromDate, toDate })
      .filter((session) => isPlannedInSport(state.plan, session, sport) && !isDoneEarly(session))
      .map((session) => session.date);
  const firstWeekDates = listDatesUntil(addDays(lastDate, DAYS_PER_WEEK));
  if (firstWeekDates.length > 1) return firstWeekDates;
  const maxDate = addDays(lastDate, MAX_UNPLANNED_DAY_COUNT);
  return [...listDatesUntil(maxDate), maxDate];
}

/** Tells whether period overlaps the absence and had lasted four days by its returnDate. */
export function isMedicalCause(period, { startDate, returnDate }) {
  if (period.endDate < startDate) return false;
  const endDate = min([period.endDate, addDays(returnDate, -1)]);
  return countDaysBetween(period.startDate, endDate) + 1 >= MIN_MEDICAL_DAY_COUNT;
}
