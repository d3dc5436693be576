export { createTrainingState } from './createTrainingState.js';
export { extendPlan } from './extendPlan.js';
export { getDefaultWeeklyHours } from './goal.js';
export { findFirstChangedDate, getWeekPosition } from './queries.js';
export { getRaceDateRange } from './raceDate.js';
export { updateProfile } from './updateProfile.js';
export { updateRace } from './updateRace.js';
export { getPlanWarnings } from './warnings.js';
