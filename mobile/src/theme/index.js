export * from './hooks.js';
export * from './scales.js';
