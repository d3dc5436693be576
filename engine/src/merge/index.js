export { listChangedFields, listNewerFields } from './fields.js';
export { mergeLog } from './mergeLog.js';
export { mergePlans } from './mergePlans.js';
