// The accounts that have data on this phone, whether signed in or not.
import { createReplica, resetServerFields } from '../../sync/replica.js';
import { createReplicaWriter } from './createReplicaWriter.js';
import { salvageReplica } from './readReplica.js';
import { createKey, parseKey, parseValue, readReplicaValues, writeValue } from './storedValues.js';
import { emailValueSchema } from './valueSchemas.js';

async function readReplica(storage, accountId) {
  return salvageReplica(await readReplicaValues(storage, accountId), accountId);
}

async function replaceReplica(services, accountId, replica) {
  const values = await readReplicaValues(services.storage, accountId);
  await createReplicaWriter(services, accountId, values)(replica);
}

export function registerAccount(storage, { id, email }) {
  return writeValue(storage, createKey(id, 'email'), email);
}

/** Resolves `{ id, email }` for each registered account. */
export async function listStoredAccounts(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => parseKey(key).type === 'email');
  const entries = await storage.multiGet(keys);
  return entries.map(([key, text]) => ({
    id: parseKey(key).accountId,
    email: parseValue(text, emailValueSchema),
  }));
}

/** Removes every value of an account, the archived ones included. */
export async function removeStoredAccount(services, accountId) {
  const { storage } = services;
  // One manifest write empties the replica, so a kill cannot leave part of it.
  await replaceReplica(services, accountId, createReplica());
  const emailKey = createKey(accountId, 'email');
  const keys = (await storage.getAllKeys()).filter((key) => key.includes(createKey(accountId, '')));
  await storage.multiRemove(keys.filter((key) => key !== emailKey));
  await storage.removeItem(emailKey);
}

/**
 * Resolves `{ id, race, logCount }` of the training that account's address left here under another
 * id, or null. The server deleted that account, or lost it in a restore. One with no plan and no
 * log is removed.
 */
export async function findPreviousAccount(services, account) {
  for (const { id, email } of await listStoredAccounts(services.storage)) {
    if (id === account.id || email !== account.email) continue;
    const { race, logs } = (await readReplica(services.storage, id)).training;
    const logCount = logs.filter((log) => !log.deletedAt).length;
    if (race || logCount > 0) return { id, race, logCount };
    await removeStoredAccount(services, id);
  }
  return null;
}

/** Removes the account previousId, after moving its replica to accountId when isKept is true. */
export async function settlePreviousAccount(services, { accountId, previousId, isKept }) {
  const previousReplica = await readReplica(services.storage, previousId);
  const keptReplica = {
    ...resetServerFields(previousReplica),
    lastSyncedAt: null,
    needsRestore: !previousReplica.training.plan,
  };
  // accountId has not been opened yet, so at most it holds an interrupted copy of the same replica.
  await replaceReplica(services, accountId, isKept ? keptReplica : createReplica());
  await removeStoredAccount(services, previousId);
}
