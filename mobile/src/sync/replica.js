// A replica is this phone's copy of one account, with what remains to be sent. It is immutable.
import { COLLECTION_NAMES, extendPlan, isLocalOnlyRecord } from '@tercet/engine';
import differenceBy from 'lodash/differenceBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';

import { addEditedFields } from './editedFields.js';

function createEmptyCollections() {
  return Object.fromEntries(COLLECTION_NAMES.map((collectionName) => [collectionName, []]));
}

export function createReplica() {
  return {
    training: { profile: null, race: null, plan: null, ...createEmptyCollections() },
    settings: { dismissedNoticeIds: [] },
    // The records that the server has not confirmed, by collection name.
    retryQueue: createEmptyCollections(),
    // `{ collectionName, record, field }`. Not stored, so each launch uploads them once more.
    refusals: [],
    // The profile and race fields that were edited here and that the server has not confirmed.
    editedFields: [],
    // Identifies the server's plan and profile that this phone's are based on.
    serverPlanVersion: 0,
    serverProfileUpdatedAt: null,
    cursor: null,
    lastSyncedAt: null,
    // True until the phone holds everything that the server had at sign-in.
    needsRestore: true,
  };
}

function enqueueChanges(queue, collectionName, previousRecords, records) {
  if (records === previousRecords) return queue;
  const unchangedRecords = new Set(previousRecords);
  const changedRecords = records.filter((record) => !unchangedRecords.has(record));
  return [
    ...differenceBy(queue, changedRecords, 'id'),
    ...changedRecords.filter((record) => !isLocalOnlyRecord(collectionName, record)),
  ];
}

/** Returns a replica that holds training, the result of a command, with its changes queued. */
export function applyLocalChange(replica, training, commandName) {
  if (training === replica.training) return replica;
  return {
    ...replica,
    training,
    retryQueue: mapValues(replica.retryQueue, (queue, name) =>
      enqueueChanges(queue, name, replica.training[name], training[name]),
    ),
    editedFields: addEditedFields(replica, training, commandName),
  };
}

/** Queues every record that may leave the phone. A pull dequeues those that the server has. */
export function enqueueAllRecords(replica) {
  const retryQueue = mapValues(replica.retryQueue, (queue, name) =>
    enqueueChanges([], name, [], replica.training[name]),
  );
  return { ...replica, retryQueue };
}

export function extendReplicaPlan(replica, context) {
  if (!replica.training.plan) return replica;
  return applyLocalChange(replica, extendPlan(replica.training, context));
}

export function isPlanPending({ training, serverPlanVersion }) {
  return training.plan !== null && training.plan.version !== serverPlanVersion;
}

export function isProfilePending({ training, serverProfileUpdatedAt }) {
  return training.profile !== null && training.profile.updatedAt !== serverProfileUpdatedAt;
}

/** Counts the changes that wait for the server. Profile, race and plan together count as one. */
export function countPendingChanges(replica) {
  const recordCount = sumBy(Object.values(replica.retryQueue), 'length');
  return isPlanPending(replica) || isProfilePending(replica) ? recordCount + 1 : recordCount;
}

function isRefusalCurrent({ retryQueue, training }, { collectionName, record }) {
  return COLLECTION_NAMES.includes(collectionName)
    ? retryQueue[collectionName].includes(record)
    : training[collectionName] === record;
}

/** Returns the refusals whose record has not changed since. */
export function listRefusals(replica) {
  return replica.refusals.filter((refusal) => isRefusalCurrent(replica, refusal));
}

export function addRefusal(replica, refusal) {
  return { ...replica, refusals: [...listRefusals(replica), refusal] };
}

export function isRefused(replica, record) {
  return replica.refusals.some((refusal) => refusal.record === record);
}
