export { listChangeWarnings } from './commands/changeWarnings.js';
export { limitDayMinutes, removeDayLimit } from './commands/dayLimitCommands.js';
export { listExerciseSwaps, swapExercise } from './commands/exerciseSwaps.js';
export { hardenSession } from './commands/hardenSession.js';
export {
  addInjury,
  deleteInjury,
  reopenInjury,
  resolveInjury,
  restoreInjury,
  updateInjury,
} from './commands/injuryCommands.js';
export { addUnplannedLog, deleteLog, logSession, updateLog } from './commands/logCommands.js';
export { listMoveDates, moveSession } from './commands/moveSession.js';
export {
  addEquipmentOutage,
  addOpenWaterPeriod,
  addTimeOff,
  addTrip,
  deletePeriod,
  endPeriod,
  restorePeriod,
  updatePeriod,
} from './commands/periodCommands.js';
export { acceptReplan, undoReplan } from './commands/replanCommands.js';
export {
  easeSession,
  shortenSession,
  skipSession,
  swimInOpenWater,
} from './commands/sessionCommands.js';
export { switchDays } from './commands/switchDays.js';
export { undoAdjustment } from './commands/undoAdjustments.js';
export { getEditEffect } from './editEffect.js';
export { getNotices } from './getNotices.js';
export { getDay, getToday } from './getToday.js';
export { getWeeks } from './getWeeks.js';
export { getWeekTotals } from './getWeekTotals.js';
export { listInterruptions } from './listInterruptions.js';
export { getSessionThresholds, getThresholdsOnDate } from './pastThresholds.js';
export { listActiveInjuries } from './periods.js';
export { getPlanWarnings, getReadiness } from './readiness.js';
export { getLog } from '../logs/resolvedLogs.js';
export { getSession, getUpNext, listSessions } from './sessionQueries.js';
export { getThresholds } from './thresholds.js';
export { answerUnloggedSessions } from './unloggedSessions.js';
