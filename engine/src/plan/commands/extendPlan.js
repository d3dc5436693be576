import mapValues from 'lodash/mapValues.js';

import { addDays, countSecondsBetween } from '../../dates.js';
import { omitAbsentFields } from '../../records.js';
import { getRaceDateRange } from '../outline/raceDate.js';
import { isDatePlausible } from './deviceDate.js';
import { editPlan, raiseVersion } from './editPlan.js';
import { fitWeeksToDate } from './fitWeeksToDate.js';
import { getRestartReversal } from './restartPlan.js';
import { updateEntity } from './updateEntity.js';

/** Moves each threshold entry that is dated after today to now, so that later tests override it. */
function redateThresholdEntries(state, context) {
  const { today, now } = context;
  const { profile } = state;
  const isFuture = ({ date, enteredAt }) => date > today && countSecondsBetween(now, enteredAt) > 0;
  if (!Object.values(profile.thresholdEntries).some(isFuture)) return state;
  const thresholdEntries = mapValues(profile.thresholdEntries, (entry) =>
    isFuture(entry) ? { date: today, enteredAt: now } : entry,
  );
  const pastThresholds = profile.pastThresholds?.filter(({ raceDate }) => raceDate < today);
  const fields = omitAbsentFields({ thresholdEntries, pastThresholds });
  return { ...state, profile: updateEntity(profile, fields, context) };
}

/**
 * Applies the edits of a later date from today instead. A restart is dropped, since it answered an
 * absence that did not happen, and so is a race that is over 52 weeks from today.
 */
function redateEdits(state, context) {
  const { maxDate } = getRaceDateRange(context, { isEdit: true });
  const race =
    state.race.date > maxDate
      ? updateEntity(state.race, state.plan.checkpoint.race, context)
      : state.race;
  return editPlan(state, { race, ...getRestartReversal(state, context) }, context);
}

/**
 * Fits the plan to context.today. It adds the weeks that passing time calls for, and reverts what
 * was done under a later date. An implausible date changes nothing.
 */
export function extendPlan(state, context) {
  const { today } = context;
  if (today < state.plan.startDate || !isDatePlausible(state, context)) return state;
  const redatedState = redateThresholdEntries(state, context);
  // An edit can be dated tomorrow by another time zone.
  if (state.plan.checkpoint?.date > addDays(today, 1)) return redateEdits(redatedState, context);
  const fittedState = fitWeeksToDate(redatedState, today);
  return fittedState === redatedState ? redatedState : raiseVersion(state, fittedState);
}
