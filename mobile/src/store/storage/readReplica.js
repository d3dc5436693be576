import { COLLECTION_NAMES } from '@tercet/engine';
import union from 'lodash/union.js';

import { createReplica } from '../../sync/replica.js';
import { createKey, listAccountKeys, parseKey, parseValue, StorageError } from './storedValues.js';
import { VALUE_SCHEMAS } from './valueSchemas.js';

/** Returns the keys of damaged or newer values. The plan and its weeks are readable only together. */
export function listUnreadableKeys(values, accountId) {
  const planKey = createKey(accountId, 'plan');
  const keys = [...values.keys()];
  const weeksKeys = keys.filter((key) => parseKey(key).type === 'weeks');
  const invalidKeys = keys.filter((key) => !values.get(key));
  const isPlanReadable =
    !values.has(planKey) || values.get(planKey)?.weeksKeys.every((key) => values.get(key));
  return isPlanReadable ? invalidKeys : union(weeksKeys, invalidKeys, [planKey]);
}

/** Resolves the data of an account's keys as a Map. An unreadable key has the value undefined. */
export async function readAccountValues(storage, accountId) {
  const keys = await listAccountKeys(storage, accountId);
  const entries = await storage.multiGet(keys.sort());
  return new Map(
    entries.map(([key, text]) => [key, parseValue(text, VALUE_SCHEMAS[parseKey(key).type])]),
  );
}

function listPendingRecords({ records, pendingIds }) {
  const pendingIdSet = new Set(pendingIds);
  return records.filter((record) => pendingIdSet.has(record.id));
}

/** Builds the replica from the result of readAccountValues, or throws a StorageError. */
export function buildReplica(values, accountId) {
  const unreadableKeys = listUnreadableKeys(values, accountId);
  if (unreadableKeys.length > 0) {
    throw new StorageError(`Unreadable values under ${unreadableKeys.join(', ')}`);
  }
  const replica = { ...createReplica(), ...values.get(createKey(accountId, 'sync')) };
  Object.assign(replica.settings, values.get(createKey(accountId, 'settings')));

  for (const [key, value] of values) {
    const { type } = parseKey(key);
    if (COLLECTION_NAMES.includes(type)) {
      replica.training[type] = replica.training[type].concat(value.records);
      replica.retryQueue[type] = replica.retryQueue[type].concat(listPendingRecords(value));
    } else if (type === 'plan') {
      const { profile, race, plan, weeksKeys, ...planSyncFields } = value;
      const weeks = weeksKeys.flatMap((weeksKey) => values.get(weeksKey));
      Object.assign(replica.training, { profile, race, plan: { ...plan, weeks } });
      Object.assign(replica, planSyncFields);
    }
  }
  return replica;
}
