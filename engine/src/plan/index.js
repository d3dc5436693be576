export { createTrainingState } from './commands/createTrainingState.js';
export { extendPlan } from './commands/extendPlan.js';
export { getDefaultWeeklyHours } from './outline/goal.js';
export { findFirstChangedDate, getWeekPosition } from './queries.js';
export { getRaceDateRange } from './outline/raceDate.js';
export { updateProfile } from './commands/updateProfile.js';
export { updateRace } from './commands/updateRace.js';
export { getPlanWarnings } from './warnings.js';
