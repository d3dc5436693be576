import isEqual from 'lodash/isEqual.js';
import { createStore } from 'zustand/vanilla';

import { createRetryingTask } from '../sync/createRetryingTask.js';
import { countPendingChanges, extendReplicaPlan, listRefusals } from '../sync/replica.js';
import { syncReplica } from '../sync/syncReplica.js';
import { reportUnexpectedError } from './reportUnexpectedError.js';
import { createReplicaWriter } from './storage/createReplicaWriter.js';
import { buildReplica } from './storage/readReplica.js';
import { readReplicaValues } from './storage/storedValues.js';

function describeRefusal({ collectionName, record, field }) {
  return { collectionName, id: record.id, field };
}

function getStatus({ needsRestore, offeredPlan }) {
  if (offeredPlan) return 'planOffered';
  return needsRestore ? 'restoring' : 'ready';
}

/** Returns the part of the app's state that follows from the replica. */
function selectAppState(replica, previousSync) {
  const sync = {
    ...previousSync,
    lastSyncedAt: replica.lastSyncedAt,
    pendingCount: countPendingChanges(replica),
    refusedRecords: listRefusals(replica).map(describeRefusal),
  };
  return {
    status: getStatus(replica),
    previousAccount: null,
    offeredPlan: replica.offeredPlan,
    training: replica.training.plan && !replica.needsRestore ? replica.training : null,
    settings: replica.settings,
    sync: isEqual(sync, previousSync) ? previousSync : sync,
  };
}

// With no plan on this phone, the sign-in reply decides between a restore and onboarding.
function prepareReplica(replica, profileExists, context) {
  if (replica.training.plan) return extendReplicaPlan(replica, context);
  return { ...replica, needsRestore: profileExists ?? replica.needsRestore };
}

/**
 * Loads one account's replica. From then until `close`, each change of `replicaStore` is shown in
 * store and written to storage. Rejects when a stored value is unreadable.
 */
export async function openAccount(
  { store, api, services, getContext },
  { accountId, profileExists },
) {
  const values = await readReplicaValues(services.storage, accountId);
  const writeReplica = createReplicaWriter(services, accountId, values);
  const replicaStore = createStore(() =>
    prepareReplica(buildReplica(values, accountId), profileExists, getContext()),
  );
  const reportError = (error) => reportUnexpectedError(services, error);
  let isClosed = false;

  function setSyncStatus(changes) {
    if (!isClosed) store.setState(({ sync }) => ({ sync: { ...sync, ...changes } }));
  }

  const writeTask = createRetryingTask(async () => {
    try {
      await writeReplica(replicaStore.getState());
      store.setState({ hasStorageError: false });
    } catch (error) {
      store.setState({ hasStorageError: true });
      throw error;
    }
  }, reportError);

  const syncTask = createRetryingTask(async () => {
    if (store.getState().isAuthExpired) return;
    setSyncStatus({ isSyncing: true });
    try {
      await syncReplica({ api, replicaStore, getContext });
      setSyncStatus({ isSyncing: false, errorCode: null });
    } catch (error) {
      setSyncStatus({ isSyncing: false, errorCode: error.code ?? 'serverError' });
      // A full account stays full, so only the next change or launch tries again.
      if (error.code !== 'storageLimitReached') throw error;
    }
  }, reportError);

  function handleChange(replica) {
    writeTask.requestAttempt();
    store.setState(({ sync }) => selectAppState(replica, sync));
  }

  const unsubscribe = replicaStore.subscribe(handleChange);

  /** Resolves when no write is in progress. */
  function closeAccount() {
    isClosed = true;
    unsubscribe();
    syncTask.stopAttempts();
    return writeTask.stopAttempts();
  }

  return {
    replicaStore,
    writeTask,
    syncTask,
    close: closeAccount,
    publishReplica: () => handleChange(replicaStore.getState()),
  };
}
