// Only the write of a single key is atomic on both platforms. Changed records and weeks therefore
// go under new chunk keys, and take effect together when the manifest key lists them.
import { COLLECTION_NAMES } from '@tercet/engine';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import map from 'lodash/map.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';

import { UNSTORED_FIELDS } from '../../sync/replica.js';
import { FORMAT_VERSION } from './migrations.js';
import { createKey, writeValue } from './storedValues.js';

export function getYear({ createdAt, date, localDate, startDate, updatedAt }) {
  return (createdAt ?? date ?? localDate ?? startDate ?? updatedAt).slice(0, 4);
}

function createManifest({ training, retryQueue, ...fields }, chunkKeys) {
  const plan = training.plan && omit(training.plan, 'weeks');
  return {
    ...omit(fields, UNSTORED_FIELDS),
    training: { ...omit(training, COLLECTION_NAMES), plan },
    pendingIds: mapValues(retryQueue, (records) => map(records, 'id')),
    chunkKeys,
  };
}

/**
 * Returns `writeReplica(replica)`, which commits what changed. Its calls must not overlap.
 * initialValues is the result of readReplicaValues.
 */
export function createReplicaWriter({ storage, createId }, accountId, initialValues) {
  const manifestKey = createKey(accountId, 'manifest');
  const storedValues = new Map(initialValues);
  // `{ items, keys }` by type, so that an array that is unchanged by identity is not compared.
  const writtenLists = new Map();

  function isStored(key, data) {
    return isEqual(storedValues.get(key), { formatVersion: FORMAT_VERSION, data });
  }

  async function writeKey(key, data) {
    // After a failed write, the content of the key is unknown.
    storedValues.set(key, undefined);
    await writeValue(storage, key, data);
    storedValues.set(key, { formatVersion: FORMAT_VERSION, data });
    return key;
  }

  /** Resolves the keys of items, one for each year. */
  async function writeChunks(type, items) {
    if (writtenLists.get(type)?.items === items) return writtenLists.get(type).keys;
    const keys = [];
    for (const [year, yearItems] of Object.entries(groupBy(items, getYear))) {
      const keyPrefix = createKey(accountId, type, year, '');
      const storedKey = [...storedValues.keys()].find(
        (key) => key.startsWith(keyPrefix) && isStored(key, yearItems),
      );
      keys.push(storedKey ?? (await writeKey(keyPrefix + createId(), yearItems)));
    }
    writtenLists.set(type, { items, keys });
    return keys;
  }

  return async function writeReplica(replica) {
    const { training } = replica;
    const chunkKeys = [...(await writeChunks('weeks', training.plan?.weeks ?? []))];
    for (const name of COLLECTION_NAMES) {
      chunkKeys.push(...(await writeChunks(name, training[name])));
    }

    const manifest = createManifest(replica, chunkKeys);
    if (!isStored(manifestKey, manifest)) await writeKey(manifestKey, manifest);

    for (const obsoleteKey of difference([...storedValues.keys()], chunkKeys, [manifestKey])) {
      storedValues.delete(obsoleteKey);
      await storage.removeItem(obsoleteKey);
    }
  };
}
