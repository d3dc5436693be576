// A replica is this phone's copy of one account, with what remains to be sent. It is immutable.
import {
  COLLECTION_NAMES,
  EDITABLE_COLLECTION_NAMES,
  extendPlan,
  isLocalOnlyRecord,
} from '@tercet/engine';
import differenceBy from 'lodash/differenceBy.js';
import mapValues from 'lodash/mapValues.js';
import sumBy from 'lodash/sumBy.js';
import union from 'lodash/union.js';

import { trackEarlierVersions } from './earlierVersions.js';
import { trackEditedFields } from './editedFields.js';

/** The replica fields that each launch starts without. */
export const UNSTORED_FIELDS = ['refusals', 'offeredPlan'];

// The server fields of a replica that has never synced.
const INITIAL_SERVER_FIELDS = {
  cursor: null,
  // The account's latest revision that this phone has read or written.
  revisionId: null,
  // The account's revision at the end of the last complete pull, or after this phone's uploads since.
  mergedRevisionId: null,
  // These identify the server's plan and profile that this phone's are based on.
  serverPlanRevisionId: null,
  serverPlanVersion: 0,
  serverProfileUpdatedAt: null,
};

function createEmptyCollections() {
  return Object.fromEntries(COLLECTION_NAMES.map((collectionName) => [collectionName, []]));
}

function createEmptyVersions() {
  return Object.fromEntries(EDITABLE_COLLECTION_NAMES.map((name) => [name, {}]));
}

export function createReplica() {
  return {
    ...INITIAL_SERVER_FIELDS,
    training: { profile: null, race: null, plan: null, ...createEmptyCollections() },
    settings: { dismissedNoticeIds: [] },
    // The records that the server has not confirmed, by collection name.
    retryQueue: createEmptyCollections(),
    // The `earlierRecords` of mergeRecord for each queued record, by collection name and id.
    earlierVersions: createEmptyVersions(),
    // The profile and race fields that were edited here and have not been sent.
    editedFields: [],
    // The value that each of editedFields had before, where it is known.
    uneditedValues: {},
    // `{ revisionId, editedFields, serverFields }` of a profile or plan upload with no reply yet.
    planUpload: null,
    // `{ collectionName, record, field }` for each upload that the server refused.
    refusals: [],
    // Another phone's plan, which arrived before this phone had uploaded its own.
    offeredPlan: null,
    lastSyncedAt: null,
    // True until the phone holds everything that the server had at sign-in.
    needsRestore: true,
    // True from resetServerFields until the end of the next complete sync.
    isServerBehind: false,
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
export function applyLocalChange(replica, training) {
  if (training === replica.training) return replica;
  const retryQueue = mapValues(replica.retryQueue, (queue, name) =>
    enqueueChanges(queue, name, replica.training[name], training[name]),
  );
  return {
    ...replica,
    training,
    retryQueue,
    earlierVersions: trackEarlierVersions(replica, retryQueue),
    ...trackEditedFields(replica, training),
  };
}

/** Queues every record that may leave the phone. A pull dequeues those that the server has. */
export function enqueueAllRecords(replica) {
  const retryQueue = mapValues(replica.retryQueue, (queue, name) =>
    enqueueChanges([], name, [], replica.training[name]),
  );
  return { ...replica, retryQueue };
}

/** Ends planUpload. When the server has not stored it, its edits are unsent again. */
export function settlePlanUpload(replica, { isStored }) {
  const { planUpload, editedFields } = replica;
  if (!planUpload) return replica;
  const changes = isStored
    ? planUpload.serverFields
    : { editedFields: union(planUpload.editedFields, editedFields), uneditedValues: {} };
  return { ...replica, ...changes, planUpload: null };
}

/** For a server that has lost confirmed writes: the next sync uploads everything that it lacks. */
export function resetServerFields(replica) {
  return {
    ...enqueueAllRecords(settlePlanUpload(replica, { isStored: false })),
    ...INITIAL_SERVER_FIELDS,
    earlierVersions: createEmptyVersions(),
    isServerBehind: true,
  };
}

/** New weeks are planned from the logs, so none is added while needsRestore is true. */
export function extendReplicaPlan(replica, context) {
  if (!replica.training.plan || replica.needsRestore) return replica;
  return applyLocalChange(replica, extendPlan(replica.training, context));
}

export function isPlanPending({ training, serverPlanVersion }) {
  return training.plan !== null && training.plan.version !== serverPlanVersion;
}

export function isProfilePending({ training, serverProfileUpdatedAt }) {
  return training.profile !== null && training.profile.updatedAt !== serverProfileUpdatedAt;
}

/** Counts replica's unconfirmed changes. Profile, race and plan together count as one. */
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
