// The public API. Each directory's index.js lists its public commands and queries.
export * from './activities/index.js';
export * from './adaptation/index.js';
export * from './coach/index.js';
export * from './dates.js';
export { CommandError } from './errors.js';
export * from './localTime.js';
export * from './merge/index.js';
export * from './plan/index.js';
export { COLLECTION_NAMES, isLocalOnlyRecord, omitAbsentFields } from './records.js';
export { isRaceDate } from './schedule/lookup.js';
export * from './schemas/index.js';
export * from './units/convert.js';
export * from './units/format.js';
export * from './units/formatDistances.js';
export * from './units/settings.js';
export * from './workouts/index.js';
export * from './zones/index.js';
