export { describeSteps } from './describeSteps.js';
export { STANDARD_RACE_LEGS } from './goals.js';
export { getRacePacing } from './racePacing.js';
export { isBandRelevant } from './substitution.js';
