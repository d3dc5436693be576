export { importActivities } from './importActivities.js';
export { eraseActivity, removeSourceActivities } from './removeSourceActivities.js';
export { unlinkActivity } from './unlinkActivity.js';
