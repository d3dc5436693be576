import { listUnreadableKeys, readAccountValues } from './readReplica.js';
import { ACCOUNT_KEY, createKey } from './storedValues.js';

async function archiveValues({ storage, createId }, keys) {
  const archiveId = createId();
  for (const [key, text] of await storage.multiGet(keys)) {
    if (text === null) continue;
    await storage.setItem(`unreadable:${archiveId}:${key}`, text);
    await storage.removeItem(key);
  }
}

/**
 * Moves each unreadable value to `unreadable:<id>:<key>`, which the app neither reads nor overwrites,
 * and makes the next sync pull everything. With no accountId, the account key is the unreadable one.
 */
export async function archiveUnreadableValues(services, accountId) {
  if (!accountId) return archiveValues(services, [ACCOUNT_KEY]);
  const values = await readAccountValues(services.storage, accountId);
  // The cursor goes first: after a crash, it must not cover records that have been moved.
  await archiveValues(services, [createKey(accountId, 'sync')]);
  await archiveValues(services, listUnreadableKeys(values, accountId));
}
