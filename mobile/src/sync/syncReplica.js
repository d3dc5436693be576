import { pullChanges } from './pullChanges.js';
import { pushChanges } from './pushChanges.js';
import { resetServerFields } from './replica.js';

const MAX_CONFLICT_COUNT = 3;

/**
 * Pulls and then pushes. `dependencies` is `{ api, replicaStore, getContext }`, where replicaStore
 * is a zustand store of the replica. Each step reads the latest replica, so edits made meanwhile stay.
 */
export async function syncReplica(dependencies, conflictCount = 0) {
  const { replicaStore, getContext } = dependencies;
  try {
    await pullChanges(dependencies);
    if (replicaStore.getState().offeredPlan) return;
    await pushChanges(dependencies);
    replicaStore.setState({ lastSyncedAt: getContext().now, isServerBehind: false });
  } catch (error) {
    // staleRevision: another phone has written since the pull.
    // unknownRevision: the database has been restored from a backup.
    if (error.status !== 409 || conflictCount === MAX_CONFLICT_COUNT) throw error;
    if (error.code === 'unknownRevision') replicaStore.setState(resetServerFields);
    await syncReplica(dependencies, conflictCount + 1);
  }
}
