// Stage: brings a sport back gradually after an absence, whether its cause was an injury, time off
// or an equipment outage.
import memoize from 'lodash/memoize.js';

import { addDays, DAYS_PER_WEEK, listDates } from '../../dates.js';
import { getSubstitution } from '../../workouts/substitution.js';
import { easeDraftBySport, mapRemainingDrafts } from '../drafts.js';
import {
  countPeriodDays,
  includesDate,
  listInjuryPeriods,
  listPeriods,
  mergePeriods,
} from '../periods.js';
import { prependDays } from '../../ranges.js';
import { getInjurySport, preventsTraining } from './injuries.js';
import { getAvailableEquipment } from './outages.js';

const MIN_SHORT_ABSENCE_DAYS = 7;
export const MIN_LONG_ABSENCE_DAYS = 15;

const FIRST_WEEK = { code: 'returnRamp', cause: 'your first week back', isEasyOnly: true };
const HALF_WEEK = { ...FIRST_WEEK, factor: 0.5 };
const EASY_WEEK = { ...FIRST_WEEK, factor: 0.75 };
const SECOND_WEEK = { code: 'returnRamp', cause: 'your second week back', factor: 0.75 };

const SHORT_RAMP = [EASY_WEEK];
const LONG_RAMP = [HALF_WEEK, SECOND_WEEK];
const EASINGS_BY_PRECEDENCE = [HALF_WEEK, EASY_WEEK, SECOND_WEEK];

// Earlier days cannot change which ramp applies.
const LOOKBACK_DAYS = LONG_RAMP.length * DAYS_PER_WEEK + MIN_LONG_ABSENCE_DAYS;

function selectRamp(absenceDayCount) {
  if (absenceDayCount >= MIN_LONG_ABSENCE_DAYS) return LONG_RAMP;
  return absenceDayCount >= MIN_SHORT_ABSENCE_DAYS ? SHORT_RAMP : [];
}

/** Returns a one-day period for each day on which the outages leave no way to do the sport. */
function listOutageDays(plan, outages, sport) {
  return outages
    .flatMap((outage) => listDates(outage.startDate, outage.endDate))
    .filter((date) => {
      return getSubstitution(sport, getAvailableEquipment(plan, outages, date)).sport !== sport;
    })
    .map((date) => ({ startDate: date, endDate: date }));
}

function listAbsences(plan, { timeOffPeriods, injuries, outages }, sport) {
  const needsEquipment = sport === 'swim' || sport === 'bike';
  return mergePeriods([
    ...timeOffPeriods,
    ...injuries.filter((injury) => injury.sport === getInjurySport(sport)),
    ...(needsEquipment ? listOutageDays(plan, outages, sport) : []),
  ]);
}

/** Returns the period of the seven days that start weekIndex weeks after the return. */
function getReturnWeek(absence, weekIndex) {
  return {
    startDate: addDays(absence.endDate, weekIndex * DAYS_PER_WEEK + 1),
    endDate: addDays(absence.endDate, (weekIndex + 1) * DAYS_PER_WEEK),
  };
}

function listRampWeeks(absence) {
  const ramp = selectRamp(countPeriodDays(absence));
  return ramp.map((easing, weekIndex) => ({ easing, ...getReturnWeek(absence, weekIndex) }));
}

/** Where the ramps of two absences overlap, the greater reduction applies. */
function findRampEasing(rampWeeks, date) {
  const easings = rampWeeks.filter((week) => includesDate(week, date)).map((week) => week.easing);
  return EASINGS_BY_PRECEDENCE.find((easing) => easings.includes(easing));
}

export function applyReturnRamp(drafts, state, range) {
  const lookbackRange = prependDays(range, LOOKBACK_DAYS);
  const causes = {
    timeOffPeriods: listPeriods(state, 'timeOff', lookbackRange),
    injuries: listInjuryPeriods(state, lookbackRange).filter(({ severity }) =>
      preventsTraining(severity),
    ),
    outages: listPeriods(state, 'equipmentOutage', lookbackRange),
  };
  if (Object.values(causes).every((periods) => periods.length === 0)) return drafts;

  const getRampWeeks = memoize((sport) =>
    listAbsences(state.plan, causes, sport).flatMap(listRampWeeks),
  );
  return mapRemainingDrafts(drafts, (draft) =>
    easeDraftBySport(draft, (sport) => findRampEasing(getRampWeeks(sport), draft.date)),
  );
}
