import { COLLECTION_NAMES } from '@tercet/engine';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';

import { createReplica, enqueueAllRecords } from '../../sync/replica.js';
import { convertFormat1Layout } from './convertFormat1Layout.js';
import { FORMAT_VERSION, migrateReplica } from './migrations.js';
import { createKey, parseKey, StorageError } from './storedValues.js';
import { manifestSchema, recordsSchema, replicaSchema } from './valueSchemas.js';

/** Returns `{ values, manifest, formatVersion }`. A missing or damaged manifest is undefined. */
function parseLayout(storedValues, accountId) {
  const values = convertFormat1Layout(storedValues, accountId);
  const envelope = values.get(createKey(accountId, 'manifest'));
  const manifest = manifestSchema.safeParse(envelope?.data).data;
  return { values, manifest, formatVersion: envelope?.formatVersion };
}

function isRecordsKey(key) {
  return COLLECTION_NAMES.includes(parseKey(key).type);
}

function isChunkReadable(values, key) {
  const items = values.get(key)?.data;
  return isRecordsKey(key) ? recordsSchema.safeParse(items).success : Array.isArray(items);
}

/** Joins, migrates and validates the replica. Returns undefined when any part is unreadable. */
function parseReplica({ values, manifest, formatVersion }) {
  if (!manifest?.chunkKeys.every((key) => isChunkReadable(values, key))) return undefined;
  const { chunkKeys, pendingIds, ...fields } = manifest;
  const listItems = (type) =>
    chunkKeys.filter((key) => parseKey(key).type === type).flatMap((key) => values.get(key).data);

  const { plan } = fields.training;
  const training = { ...fields.training, plan: plan && { ...plan, weeks: listItems('weeks') } };
  const retryQueue = {};
  for (const name of COLLECTION_NAMES) {
    const pendingIdSet = new Set(pendingIds[name]);
    training[name] = listItems(name);
    retryQueue[name] = training[name].filter(({ id }) => pendingIdSet.has(id));
  }

  const storedReplica = { ...createReplica(), ...fields, training, retryQueue };
  const replica = migrateReplica(storedReplica, formatVersion);
  return replicaSchema.safeParse(replica).success ? replica : undefined;
}

/** Returns the replica in storedValues, the result of readReplicaValues, unless it is unreadable. */
export function findReplica(storedValues, accountId) {
  if (storedValues.size === 0) return createReplica();
  return parseReplica(parseLayout(storedValues, accountId));
}

/** Returns the result of findReplica, or throws a StorageError. */
export function buildReplica(storedValues, accountId) {
  const replica = findReplica(storedValues, accountId);
  if (!replica) throw new StorageError(`A value of account ${accountId} is missing or unreadable`);
  return replica;
}

/** With no manifest to select them, the chunks of an interrupted write can repeat a record. */
function removeOlderVersions(replica) {
  const training = { ...replica.training };
  for (const name of COLLECTION_NAMES) {
    const versionLists = Object.values(groupBy(training[name], 'id'));
    training[name] = versionLists.map((versions) => maxBy(versions, 'updatedAt'));
  }
  return { ...replica, training };
}

/**
 * Builds a replica from the readable records of storedValues, with the plan and settings where
 * they are readable too. Its next sync pulls everything and uploads what the server lacks.
 */
export function buildPartialReplica(storedValues, accountId) {
  const { values, manifest, formatVersion } = parseLayout(storedValues, accountId);
  const keys = manifest?.chunkKeys ?? [...values.keys()];
  const recordsKeys = keys.filter((key) => isRecordsKey(key) && isChunkReadable(values, key));
  const weeksKeys = keys.filter((key) => !isRecordsKey(key));
  const recordsOnly = {
    training: createReplica().training,
    pendingIds: {},
    chunkKeys: recordsKeys,
  };
  const parsePart = (partialManifest) =>
    parseReplica({
      values,
      manifest: partialManifest,
      formatVersion: formatVersion ?? values.get(recordsKeys[0])?.formatVersion ?? FORMAT_VERSION,
    });

  const replica =
    parsePart(manifest && { ...manifest, chunkKeys: [...recordsKeys, ...weeksKeys] }) ??
    parsePart({ ...recordsOnly, settings: manifest?.settings }) ??
    parsePart(recordsOnly);
  const pullFields = { cursor: null, serverPlanRevisionId: null, needsRestore: true };
  return { ...enqueueAllRecords(removeOlderVersions(replica)), ...pullFields };
}
