// Each export is a command, `(training, input, context)`, and becomes the store action of its name.
import * as engine from '@tercet/engine';

export {
  acceptReplan,
  addInjury,
  addOpenWaterPeriod,
  addTimeOff,
  addTrip,
  addUnplannedLog,
  answerUnloggedSessions,
  applyProposal,
  cancelProposal,
  createProposal,
  deleteInjury,
  deleteLog,
  deletePeriod,
  easeSession,
  endPeriod,
  hardenSession,
  importActivities,
  importSourceActivities,
  limitDayMinutes,
  linkLog,
  logSession,
  moveSession,
  removeDayLimit,
  removeSourceActivities,
  reopenInjury,
  resolveInjury,
  restartPlan,
  restoreInjury,
  restorePeriod,
  shortenSession,
  skipSession,
  startPlanToday,
  swapExercise,
  swimInOpenWater,
  undoAdjustment,
  undoPlanEdits,
  undoProposal,
  undoReplan,
  unlinkActivity,
  updateInjury,
  updateLog,
  updatePeriod,
  updateProfile,
  updateRace,
} from '@tercet/engine';

// Another phone's records can arrive during onboarding. They stay, and so does a first plan.
export function createTrainingState(training, input, context) {
  if (training.plan) return training;
  const { profile, race, plan } = engine.createTrainingState(input, context);
  return { ...training, profile, race, plan };
}
