// Makes storage readable again. What it replaces is first copied to `unreadable:<id>:<key>`, which
// the app neither reads nor overwrites.
import { createReplicaWriter } from './createReplicaWriter.js';
import { buildPartialReplica } from './readReplica.js';
import { ACCOUNT_KEY, readReplicaValues } from './storedValues.js';

async function archiveValues({ storage, createId }, keys) {
  const archiveId = createId();
  for (const [key, text] of await storage.multiGet(keys)) {
    if (text !== null) await storage.setItem(`unreadable:${archiveId}:${key}`, text);
  }
}

export async function recoverAccountKey(services) {
  await archiveValues(services, [ACCOUNT_KEY]);
  await services.storage.removeItem(ACCOUNT_KEY);
}

export async function recoverReplica(services, accountId) {
  const values = await readReplicaValues(services.storage, accountId);
  await archiveValues(services, [...values.keys()]);
  await createReplicaWriter(services, accountId, values)(buildPartialReplica(values, accountId));
}
