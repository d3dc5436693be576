import min from 'lodash/min.js';

import { addDays } from '../../dates.js';
import { assertRaceDateInRange, getRaceDateRange } from '../outline/raceDate.js';
import { restoreCheckpoint } from './checkpoint.js';
import { editPlan } from './editPlan.js';
import { parseRaceInput } from './raceInput.js';
import { isSameRace } from './replan.js';
import { mergeInput, updateEntity } from './updateEntity.js';

/** Returns today, or the day before the first of races that was ahead on editDate and no longer is. */
function getEffectiveDate(races, { today, editDate = today }) {
  const eveDates = races.filter(({ date }) => date > editDate).map(({ date }) => addDays(date, -1));
  return min([today, ...eveDates]);
}

/**
 * Changes the race fields in input, and regenerates the weeks after the current one. An edit that
 * was made before today is validated against context.editDate.
 */
export function updateRace(state, input, context) {
  const { today, editDate = today } = context;
  const race = updateEntity(state.race, parseRaceInput(mergeInput(state.race, input)), context);
  if (race === state.race) return state;
  // The race that today's edits replaced can be put back even when its date has been reached.
  if (!isSameRace(restoreCheckpoint(state, today).race, race)) {
    assertRaceDateInRange(race, getRaceDateRange({ today: editDate }, { isEdit: true }));
  }
  return editPlan(state, { race }, context, getEffectiveDate([state.race, race], context));
}
