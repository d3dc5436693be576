import { CommandError } from './errors.js';
import { findRecord } from './records.js';

const NOT_FOUND_CODES = {
  logs: 'logNotFound',
  activities: 'activityNotFound',
  injuries: 'injuryNotFound',
  adjustments: 'adjustmentNotFound',
  proposals: 'proposalNotFound',
};

/** Returns the record with recordId, or throws when it is absent or deleted. */
export function requireRecord(state, collectionName, recordId) {
  const record = findRecord(state, collectionName, recordId);
  if (record) return record;
  const message = `${collectionName} has no record with id ${recordId}`;
  throw new CommandError(NOT_FOUND_CODES[collectionName], message);
}
