export { formatThreshold } from './scales.js';
export { calculateTestThreshold } from './thresholdTests.js';
export { getZoneRanges } from './zoneRanges.js';
