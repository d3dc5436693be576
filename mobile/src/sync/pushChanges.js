// Each upload names the revision that it replaces, so the server refuses it with 409 unless this
// phone has merged every earlier write.
import { COLLECTION_NAMES } from '@tercet/engine';
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import union from 'lodash/union.js';

import { confirmVersions } from './earlierVersions.js';
import {
  addRefusal,
  isPlanPending,
  isProfilePending,
  isRefused,
  settlePlanUpload,
} from './replica.js';

export const MAX_BATCH_SIZE = 200;
// The same body would get the same reply, so it is not retried.
const REFUSAL_STATUSES = [400, 413];
// Another phone that received a log's deletion before that of its activity would match it again.
const UPLOAD_ORDER = union(['activities'], COLLECTION_NAMES);

function createRevision({ replicaStore, getContext }) {
  const { revisionId: replacesRevisionId, isServerBehind: isRestore } = replicaStore.getState();
  return { revisionId: getContext().createId(), replacesRevisionId, isRestore };
}

// A record that was edited during the request is another object, so it stays in the queue.
function confirmRecords(replica, { collectionName, records, revisionId }) {
  const queue = difference(replica.retryQueue[collectionName], records);
  const retryQueue = { ...replica.retryQueue, [collectionName]: queue };
  const confirmedReplica = { ...replica, retryQueue, revisionId, mergedRevisionId: revisionId };
  return confirmVersions(confirmedReplica, collectionName, records);
}

/** Sends records, and bisects a refused batch until each refused record is alone. */
async function pushBatch(dependencies, collectionName, records) {
  const { api, replicaStore } = dependencies;
  const revision = createRevision(dependencies);
  try {
    await api.saveRecords(collectionName, records, revision);
    const upload = { collectionName, records, revisionId: revision.revisionId };
    replicaStore.setState((replica) => confirmRecords(replica, upload));
  } catch (error) {
    if (!REFUSAL_STATUSES.includes(error.status)) throw error;
    if (records.length === 1) {
      const field = error.field?.replace('records.0.', '');
      const refusal = { collectionName, record: records[0], field };
      replicaStore.setState((replica) => addRefusal(replica, refusal));
      return;
    }
    for (const half of chunk(records, Math.ceil(records.length / 2))) {
      await pushBatch(dependencies, collectionName, half);
    }
  }
}

async function pushCollection(dependencies, collectionName) {
  const replica = dependencies.replicaStore.getState();
  const records = replica.retryQueue[collectionName].filter(
    (record) => !isRefused(replica, record),
  );
  for (const batch of chunk(records, MAX_BATCH_SIZE)) {
    await pushBatch(dependencies, collectionName, batch);
  }
}

function sendProfileOrPlan(api, replica, revision) {
  const { profile, race, plan } = replica.training;
  if (!isPlanPending(replica)) return api.saveProfile(profile, revision);
  return api.savePlan({ profile, race, plan }, revision);
}

/** Returns the replica's planUpload. Its serverFields apply once the server has stored it. */
function createPlanUpload(replica, revisionId) {
  const serverFields = {
    revisionId,
    mergedRevisionId: revisionId,
    serverPlanRevisionId: isPlanPending(replica) ? revisionId : replica.serverPlanRevisionId,
    serverPlanVersion: replica.training.plan.version,
    serverProfileUpdatedAt: replica.training.profile.updatedAt,
  };
  return { revisionId, editedFields: replica.editedFields, serverFields };
}

async function pushProfileAndPlan(dependencies) {
  const { api, replicaStore } = dependencies;
  const sentReplica = replicaStore.getState();
  if (!isPlanPending(sentReplica) && !isProfilePending(sentReplica)) return;
  const collectionName = isPlanPending(sentReplica) ? 'plan' : 'profile';
  const record = sentReplica.training[collectionName];
  if (isRefused(sentReplica, record)) return;

  const revision = createRevision(dependencies);
  const planUpload = createPlanUpload(sentReplica, revision.revisionId);
  replicaStore.setState({ planUpload, editedFields: [] });
  try {
    await sendProfileOrPlan(api, sentReplica, revision);
    replicaStore.setState((replica) => settlePlanUpload(replica, { isStored: true }));
  } catch (error) {
    // Without a 4xx reply the outcome is unknown, and the next pull asks the server.
    if (error.status >= 400 && error.status < 500) {
      replicaStore.setState((replica) => settlePlanUpload(replica, { isStored: false }));
    }
    if (!REFUSAL_STATUSES.includes(error.status)) throw error;
    const refusal = { collectionName, record, field: error.field };
    replicaStore.setState((replica) => addRefusal(replica, refusal));
  }
}

/**
 * Sends what the server has not confirmed. The plan goes first: until the server has it, the queued
 * logs tell a merge which days were trained on this phone.
 */
export async function pushChanges(dependencies) {
  await pushProfileAndPlan(dependencies);
  for (const collectionName of UPLOAD_ORDER) await pushCollection(dependencies, collectionName);
}
