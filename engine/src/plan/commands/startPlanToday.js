import omit from 'lodash/omit.js';

import { CommandError } from '../../errors.js';
import { addWeeks, countWeeksBetween } from '../outline/calendar.js';
import { getRaceDateRange } from '../outline/raceDate.js';
import { startPlan } from './createTrainingState.js';
import { assertDatePlausible } from './deviceDate.js';
import { raiseVersion } from './editPlan.js';
import { extendPlan } from './extendPlan.js';
import { updateEntity } from './updateEntity.js';

/** A race over 52 weeks ahead keeps its weekday, and moves back as far as plan.startDate. */
function getRaceInRange({ plan, race }, context) {
  if (race.date === null || race.date <= getRaceDateRange(context).maxDate) return race;
  const date = addWeeks(race.date, countWeeksBetween(plan.startDate, context.today));
  return updateEntity(race, { date }, context);
}

/**
 * Builds a plan whose startDate is after today again, from today. extendPlan cannot do this unasked,
 * because a corrected clock looks the same as one that is now slow.
 */
export function startPlanToday(state, _input, context) {
  const { startDate } = state.plan;
  if (startDate <= context.today) {
    const message = `startDate must be after ${context.today}, received ${startDate}`;
    throw new CommandError('planAlreadyStarted', message);
  }
  assertDatePlausible(state, context);
  const race = getRaceInRange(state, context);
  const plan = omit(state.plan, 'checkpoint');
  const startedState = startPlan({ ...state, race, plan }, context.today);
  return extendPlan(raiseVersion(state, startedState), context);
}
