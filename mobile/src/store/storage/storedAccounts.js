// The accounts that have data on this phone, whether signed in or not.
import isEqual from 'lodash/isEqual.js';

import { createReplica, resetServerFields } from '../../sync/replica.js';
import { createReplicaWriter } from './createReplicaWriter.js';
import { buildPartialReplica, findReplica } from './readReplica.js';
import { createKey, parseKey, parseValue, readReplicaValues, writeValue } from './storedValues.js';
import { emailValueSchema } from './valueSchemas.js';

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
 * Resolves `{ id, training }` of what account's address left here under another id, or null. The
 * server deleted that account, or lost it in a restore. One with no training is removed.
 */
export async function findPreviousAccount(services, account) {
  for (const { id, email } of await listStoredAccounts(services.storage)) {
    if (id === account.id || email !== account.email) continue;
    const values = await readReplicaValues(services.storage, id);
    const isEmpty = isEqual(findReplica(values, id)?.training, createReplica().training);
    if (!isEmpty) return { id, training: buildPartialReplica(values, id).training };
    await removeStoredAccount(services, id);
  }
  return null;
}

/** Removes the account previousId, after moving its replica to accountId when isKept is true. */
export async function resolvePreviousAccount(services, { accountId, previousId, isKept }) {
  const values = await readReplicaValues(services.storage, previousId);
  const previousReplica = buildPartialReplica(values, previousId);
  const keptReplica = {
    ...resetServerFields(previousReplica),
    lastSyncedAt: null,
    needsRestore: !previousReplica.training.plan,
  };
  // accountId has not been opened yet, so at most it holds an interrupted copy of the same replica.
  await replaceReplica(services, accountId, isKept ? keptReplica : createReplica());
  await removeStoredAccount(services, previousId);
}
