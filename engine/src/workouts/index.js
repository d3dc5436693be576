export { describeSteps } from './describeSteps.js';
export { getNearestGoal, STANDARD_RACE_LEGS } from './goals.js';
export { getRacePacing } from './racePacing.js';
