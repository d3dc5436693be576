export * from './fields.js';
export * from './plan.js';
export * from './profile.js';
export * from './race.js';
export * from './records.js';
export * from './signIn.js';
