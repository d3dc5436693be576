export { describeSteps } from './describeSteps.js';
export { listEquipmentNeeds, listExerciseSteps } from './equipmentNeeds.js';
export { EXERCISES, getExercise } from './exerciseCatalog.js';
export { STANDARD_RACE_LEGS } from './goals.js';
export { applyGuidedAction, getGuidedStatus, startGuidedProgress } from './guidedProgress.js';
export { isFullyGuided, listGuidedSteps } from './guidedSteps.js';
export { getRacePacing } from './racePacing.js';
export { isBandRelevant } from './substitution.js';
export { SAFETY_NOTE as OPEN_WATER_SAFETY_NOTE } from './templates/swimRace.js';
