import { COLLECTION_NAMES } from '@tercet/engine';
import chunk from 'lodash/chunk.js';
import difference from 'lodash/difference.js';
import union from 'lodash/union.js';

import { listChangedFields } from './editedFields.js';
import { addRefusal, isPlanPending, isProfilePending, isRefused } from './replica.js';

export const MAX_BATCH_SIZE = 200;
// The same body would get the same reply, so it is not retried.
const REFUSAL_STATUSES = [400, 413];
// Another phone that received a log's deletion before that of its activity would match it again.
const UPLOAD_ORDER = union(['activities'], COLLECTION_NAMES);

// A record that was edited during the request is another object, so it stays in the queue.
function dequeueRecords({ retryQueue }, collectionName, sentRecords) {
  const queue = difference(retryQueue[collectionName], sentRecords);
  return { retryQueue: { ...retryQueue, [collectionName]: queue } };
}

/** Sends records, and bisects a refused batch until each refused record is alone. */
async function pushBatch(dependencies, collectionName, records) {
  const { api, replicaStore } = dependencies;
  try {
    await api.saveRecords(collectionName, records);
    replicaStore.setState((replica) => dequeueRecords(replica, collectionName, records));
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

function sendProfileOrPlan(api, replica) {
  const { profile, race, plan } = replica.training;
  const planVersion = replica.serverPlanVersion;
  const replacesProfileUpdatedAt = replica.serverProfileUpdatedAt ?? undefined;
  if (!isPlanPending(replica)) {
    return api.saveProfile(profile, { planVersion, replacesProfileUpdatedAt });
  }
  return api.savePlan({
    replacesVersion: planVersion,
    replacesProfileUpdatedAt,
    profile: isProfilePending(replica) ? profile : undefined,
    race,
    plan,
  });
}

// Only the edits that were made during the request remain.
function confirmProfileAndPlan(replica, sentReplica) {
  return {
    editedFields: union(
      difference(replica.editedFields, sentReplica.editedFields),
      listChangedFields(sentReplica.training, replica.training),
    ),
    serverPlanVersion: sentReplica.training.plan.version,
    serverProfileUpdatedAt: sentReplica.training.profile.updatedAt,
  };
}

async function pushProfileAndPlan({ api, replicaStore }) {
  const sentReplica = replicaStore.getState();
  if (!isPlanPending(sentReplica) && !isProfilePending(sentReplica)) return;
  const collectionName = isPlanPending(sentReplica) ? 'plan' : 'profile';
  const record = sentReplica.training[collectionName];
  if (isRefused(sentReplica, record)) return;

  try {
    await sendProfileOrPlan(api, sentReplica);
    replicaStore.setState((replica) => confirmProfileAndPlan(replica, sentReplica));
  } catch (error) {
    if (!REFUSAL_STATUSES.includes(error.status)) throw error;
    const refusal = { collectionName, record, field: error.field };
    replicaStore.setState((replica) => addRefusal(replica, refusal));
  }
}

/** Sends what the server has not confirmed. The small records go before the large plan. */
export async function pushChanges(dependencies) {
  for (const collectionName of UPLOAD_ORDER) await pushCollection(dependencies, collectionName);
  await pushProfileAndPlan(dependencies);
}
