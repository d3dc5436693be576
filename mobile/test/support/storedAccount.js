import { createCredentialStorage } from '../../src/store/storage/createCredentialStorage.js';
import { createReplicaWriter } from '../../src/store/storage/createReplicaWriter.js';
import { registerAccount } from '../../src/store/storage/storedAccounts.js';
import { createReplica } from '../../src/sync/replica.js';
import { getTestPlanRevisionId, TEST_REVISION_ID } from './syncRoutes.js';

export const TEST_ACCOUNT = { id: 'account-1', email: 'athlete@example.com' };
export const TEST_AUTH_TOKEN = 'auth-token-1';

/** Fills services' storage as for a signed-in, fully synced account. Without training, it has no plan. */
export async function storeSignedInAccount(
  services,
  { training, settings, account = TEST_ACCOUNT, lastSyncedAt = null } = {},
) {
  const replica = createReplica();
  const writeReplica = createReplicaWriter(services, account.id, new Map());
  await writeReplica({
    ...replica,
    training: training ?? replica.training,
    settings: { ...replica.settings, ...settings },
    revisionId: TEST_REVISION_ID,
    mergedRevisionId: TEST_REVISION_ID,
    serverPlanRevisionId: getTestPlanRevisionId(training?.plan),
    serverPlanVersion: training?.plan.version ?? 0,
    serverProfileUpdatedAt: training?.profile.updatedAt ?? null,
    lastSyncedAt,
    needsRestore: false,
  });
  await registerAccount(services.storage, account);
  await createCredentialStorage(services).saveCredentials({ account, authToken: TEST_AUTH_TOKEN });
}
