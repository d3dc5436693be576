// Two phones have their own health stores and exchange every other record.
import orderBy from 'lodash/orderBy.js';
import sortBy from 'lodash/sortBy.js';
import uniqBy from 'lodash/uniqBy.js';

import { isLocalOnlyRecord } from '../../src/index.js';
import { importBatch } from './builders.js';

export const COLLECTION_NAMES = ['logs', 'activities', 'adjustments'];

export function listSharedRecords(state, collectionName) {
  const records = state[collectionName].filter(
    (record) => !isLocalOnlyRecord(collectionName, record),
  );
  return sortBy(records, 'id');
}

/** The greater updatedAt wins, and remoteState wins a tie. */
export function pullRecords(state, remoteState) {
  const collections = COLLECTION_NAMES.map((name) => {
    const records = [...listSharedRecords(remoteState, name), ...state[name]];
    return [name, uniqBy(orderBy(records, 'updatedAt', 'desc'), 'id')];
  });
  return importBatch({ ...state, ...Object.fromEntries(collections) });
}
