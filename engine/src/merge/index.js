export { alignTripDates } from './alignTripDates.js';
export { getFieldValue, listChangedFields, listNewerFields } from './fields.js';
export { mergeLog } from './mergeLog.js';
export { mergePlans } from './mergePlans.js';
