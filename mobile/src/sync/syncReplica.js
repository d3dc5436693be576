import { pullChanges } from './pullChanges.js';
import { pushChanges } from './pushChanges.js';

const MAX_CONFLICT_COUNT = 3;

/**
 * Pulls and then pushes. `dependencies` is `{ api, replicaStore, getContext }`, where replicaStore
 * is a zustand store of the replica. Each step reads the latest replica, so edits made meanwhile stay.
 */
export async function syncReplica(dependencies, conflictCount = 0) {
  await pullChanges(dependencies);
  try {
    await pushChanges(dependencies);
    dependencies.replicaStore.setState({ lastSyncedAt: dependencies.getContext().now });
  } catch (error) {
    // 409: another phone saved its profile or plan between the pull and the push.
    if (error.status !== 409 || conflictCount === MAX_CONFLICT_COUNT) throw error;
    await syncReplica(dependencies, conflictCount + 1);
  }
}
