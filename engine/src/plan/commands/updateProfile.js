import isEqual from 'lodash/isEqual.js';
import merge from 'lodash/merge.js';

import { addDays } from '../../dates.js';
import { parseInput } from '../../errors.js';
import { getNextUpdatedAt, listRecords } from '../../records.js';
import { profileInputSchema } from '../../schemas/profile.js';
import { THRESHOLD_FIELDS } from '../../zones/thresholdFields.js';
import { extendPlan } from './extendPlan.js';
import { getStartingHours } from '../outline/goal.js';
import { getNearestWeek, getSchedulePeriod } from '../../schedule/lookup.js';
import { getWeekOutline } from '../outline/outline.js';
import {
  finishReplan,
  replanCurrentWeek,
  replanLaterWeeks,
  updatePlan,
  updateWeek,
} from './replan.js';
import { isSameSchedule, startSchedulePeriod } from './schedulePeriods.js';

function getThresholdEntries(profile, input, { today, now }) {
  const entries = Object.entries(THRESHOLD_FIELDS)
    .filter(([, field]) => input?.[field] !== undefined)
    .map(([sport]) => [sport, { date: today, enteredAt: now }]);
  return { ...profile.thresholdEntries, ...Object.fromEntries(entries) };
}

/** Once training has begun, only the equipment and the rest day change in the current week. */
function getCurrentWeekSchedule(schedule, { equipment, restDay, longDay }) {
  const keptLongDay = schedule.longDay === restDay ? longDay : schedule.longDay;
  return { ...schedule, equipment, restDay, longDay: keptLongDay };
}

function replanForProfile(previousState, profile, today) {
  const { plan } = previousState;
  const week = getNearestWeek(plan, today);
  const fromDate = today > plan.startDate ? today : plan.startDate;
  const hasLogs = listRecords(previousState, 'logs').length > 0;
  const previousSchedule = getSchedulePeriod(plan, week.endDate);
  const schedule = hasLogs ? getCurrentWeekSchedule(previousSchedule, profile) : profile;
  const currentPeriods = startSchedulePeriod(plan.schedulePeriods, fromDate, schedule);
  const schedulePeriods = startSchedulePeriod(currentPeriods, addDays(week.endDate, 1), profile);

  let state = updatePlan({ ...previousState, profile }, { schedulePeriods });
  const startingHours = getStartingHours(state);
  if (startingHours !== getStartingHours(previousState)) {
    state = updateWeek(state, hasLogs ? week.index + 1 : week.index, { startingHours });
  }
  const keepsCurrentWeek =
    hasLogs &&
    isSameSchedule(schedule, previousSchedule) &&
    profile.cssSecPer100m === previousState.profile.cssSecPer100m;
  if (keepsCurrentWeek) return replanLaterWeeks(state, today);
  const outline = getWeekOutline(getNearestWeek(state.plan, today));
  return replanCurrentWeek(state, today, { outline });
}

/** Swim distances are sized for the CSS. The other thresholds only change targets. */
function affectsPlan(previousProfile, profile) {
  return (
    !isSameSchedule(previousProfile, profile) ||
    previousProfile.currentWeeklyHours !== profile.currentWeeklyHours ||
    previousProfile.cssSecPer100m !== profile.cssSecPer100m
  );
}

/** Changes the profile fields in input, and replans as far as they call for. */
export function updateProfile(state, input, context) {
  const fields = parseInput(profileInputSchema, merge({}, state.profile, input));
  const thresholdEntries = getThresholdEntries(state.profile, input, context);
  const changedProfile = { ...state.profile, ...fields, thresholdEntries };
  if (isEqual(changedProfile, state.profile)) return state;

  const profile = { ...changedProfile, updatedAt: getNextUpdatedAt(state.profile, context) };
  if (!affectsPlan(state.profile, profile)) return { ...state, profile };
  const replannedState = replanForProfile(extendPlan(state, context), profile, context.today);
  return finishReplan(state, replannedState, context);
}
