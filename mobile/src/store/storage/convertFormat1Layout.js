// Format 1 had no manifest. Its fields were under the keys `plan`, `settings` and `sync`, and each
// `<collection>:<year>` key held `{ records, pendingIds }`.
import { COLLECTION_NAMES } from '@tercet/engine';

import { createKey, parseKey } from './storedValues.js';

const FIELD_KEY_TYPES = ['plan', 'settings', 'sync'];

// An interrupted migration leaves chunk keys, which have an id after the year.
function isFormat1RecordsKey(key) {
  const { type, chunkId } = parseKey(key);
  return COLLECTION_NAMES.includes(type) && !chunkId;
}

/**
 * Returns values, the result of readReplicaValues, with those of format 1 arranged as a manifest and
 * chunks. The manifest is unreadable when one of the keys that it replaces is.
 */
export function convertFormat1Layout(values, accountId) {
  const manifestKey = createKey(accountId, 'manifest');
  const keys = [...values.keys()];
  const fieldKeys = keys.filter((key) => FIELD_KEY_TYPES.includes(parseKey(key).type));
  if (values.has(manifestKey) || fieldKeys.length === 0) return values;

  const convertedValues = new Map(values);
  const recordKeys = keys.filter(isFormat1RecordsKey);
  const pendingIds = {};
  for (const key of recordKeys) {
    const { type } = parseKey(key);
    const data = values.get(key)?.data;
    convertedValues.set(key, { formatVersion: 1, data: data?.records });
    pendingIds[type] = (pendingIds[type] ?? []).concat(data?.pendingIds ?? []);
  }

  if (!fieldKeys.every((key) => values.get(key))) return convertedValues;
  const [planData, settings, syncFields] = FIELD_KEY_TYPES.map(
    (type) => values.get(createKey(accountId, type))?.data,
  );
  const { profile = null, race = null, plan = null, weeksKeys = [], ...fields } = planData ?? {};
  const manifest = {
    ...fields,
    ...syncFields,
    ...(settings && { settings }),
    training: { profile, race, plan },
    pendingIds,
    chunkKeys: recordKeys.concat(weeksKeys),
  };
  return convertedValues.set(manifestKey, { formatVersion: 1, data: manifest });
}
