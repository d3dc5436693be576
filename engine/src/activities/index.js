export { isRecordedLog } from '../adaptation/commands/logValidation.js';
export { getLinkOfferId, getLogDateRange, listLinkableLogs } from '../adaptation/linkOffers.js';
export { excludeReplacedCopies, getActivityDurationSec } from '../logs/activityMetrics.js';
export { findImplausibility } from '../logs/plausibility.js';
export { importActivities } from './importActivities.js';
export { importSourceActivities, REREAD_DAY_COUNT } from './importSourceActivities.js';
export { linkLog } from './linkLog.js';
export { eraseActivity, removeSourceActivities } from './removeSourceActivities.js';
export { unlinkActivity } from './unlinkActivity.js';
