export { alignTripDates } from './alignTripDates.js';
export { getFieldValue, listChangedFields } from './fields.js';
export { listNewerFields, timestampChangedFields } from './fieldVersions.js';
export { mergePlans } from './mergePlans.js';
export { EDITABLE_COLLECTION_NAMES, mergeRecord } from './mergeRecord.js';
