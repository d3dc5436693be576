// Only the write of a single key is atomic on both platforms. So keys are written one by one, in an
// order that leaves a consistent replica when the app is killed between any two of them.
import { COLLECTION_NAMES } from '@tercet/engine';
import difference from 'lodash/difference.js';
import groupBy from 'lodash/groupBy.js';
import isEqual from 'lodash/isEqual.js';
import pick from 'lodash/pick.js';

import { createKey, parseKey, writeValue } from './storedValues.js';

const PLAN_SYNC_FIELDS = ['editedFields', 'serverPlanVersion', 'serverProfileUpdatedAt'];
const SYNC_FIELDS = ['cursor', 'lastSyncedAt', 'needsRestore'];

function getYear(item) {
  return (item.createdAt ?? item.date ?? item.localDate ?? item.startDate).slice(0, 4);
}

/**
 * Returns `writeReplica(replica)`, which writes the keys that changed. Its calls must not overlap.
 * initialValues is the result of readAccountValues.
 */
export function createReplicaWriter({ storage, createId }, accountId, initialValues) {
  const storedValues = new Map(initialValues);
  // What was last written, by identity, so that unchanged parts are not even compared.
  const storedCollections = new Map();
  let storedPlan = null;

  function listStoredKeys(type) {
    return [...storedValues.keys()].filter((key) => parseKey(key).type === type);
  }

  // A record stays under the year of its first write. If an edited date moved it to another key, a
  // crash between the two writes would lose or duplicate it.
  const yearsByRecordId = new Map();
  for (const key of COLLECTION_NAMES.flatMap(listStoredKeys)) {
    const { year } = parseKey(key);
    for (const record of storedValues.get(key).records) yearsByRecordId.set(record.id, year);
  }

  function assignYear(record) {
    if (!yearsByRecordId.has(record.id)) yearsByRecordId.set(record.id, getYear(record));
    return yearsByRecordId.get(record.id);
  }

  async function writeIfChanged(key, data) {
    if (isEqual(data, storedValues.get(key))) return;
    // After a failed write, the content of the key is unknown.
    storedValues.set(key, undefined);
    await writeValue(storage, key, data);
    storedValues.set(key, data);
  }

  async function writeCollection(collectionName, records, queue) {
    const stored = storedCollections.get(collectionName);
    const hasSameRecords = stored?.records === records;
    if (hasSameRecords && isEqual(stored.queue, queue)) return;
    const recordsByYear = hasSameRecords ? stored.recordsByYear : groupBy(records, assignYear);
    const queuesByYear = groupBy(queue, assignYear);
    for (const [year, yearRecords] of Object.entries(recordsByYear)) {
      const pendingIds = (queuesByYear[year] ?? []).map((record) => record.id);
      const key = createKey(accountId, collectionName, year);
      await writeIfChanged(key, { records: yearRecords, pendingIds });
    }
    storedCollections.set(collectionName, { records, queue, recordsByYear });
  }

  // Changed weeks go under new keys, and take effect only when the plan key lists them.
  async function writeWeeks(weeks) {
    if (storedPlan?.weeks === weeks) return storedPlan.weeksKeys;
    const storedKeys = listStoredKeys('weeks');
    const weeksKeys = [];
    for (const [year, yearWeeks] of Object.entries(groupBy(weeks, getYear))) {
      const isUnchanged = (key) => isEqual(storedValues.get(key), yearWeeks);
      const weeksKey =
        storedKeys.find(isUnchanged) ?? createKey(accountId, 'weeks', year, createId());
      await writeIfChanged(weeksKey, yearWeeks);
      weeksKeys.push(weeksKey);
    }
    storedPlan = { weeks, weeksKeys };
    return weeksKeys;
  }

  async function writePlan(replica) {
    const { profile, race } = replica.training;
    const { weeks, ...plan } = replica.training.plan;
    const weeksKeys = await writeWeeks(weeks);
    const data = { profile, race, plan, weeksKeys, ...pick(replica, PLAN_SYNC_FIELDS) };
    await writeIfChanged(createKey(accountId, 'plan'), data);
    for (const obsoleteKey of difference(listStoredKeys('weeks'), weeksKeys)) {
      storedValues.delete(obsoleteKey);
      await storage.removeItem(obsoleteKey);
    }
  }

  // The settings and the cursor record what has been imported and pulled, so they come last.
  return async function writeReplica(replica) {
    for (const name of COLLECTION_NAMES) {
      await writeCollection(name, replica.training[name], replica.retryQueue[name]);
    }
    if (replica.training.plan) await writePlan(replica);
    await writeIfChanged(createKey(accountId, 'settings'), replica.settings);
    await writeIfChanged(createKey(accountId, 'sync'), pick(replica, SYNC_FIELDS));
  };
}
