// The key names and the envelope of every value in AsyncStorage.
import attempt from 'lodash/attempt.js';
import * as z from 'zod';

import { FORMAT_VERSION } from './migrations.js';

/** Holds the signed-in account. A reinstall removes it, unlike the secure store's values. */
export const ACCOUNT_KEY = 'tercet:account';

const envelopeSchema = z.object({
  formatVersion: z.int().min(1).max(FORMAT_VERSION),
  data: z.unknown(),
});

/** A value that cannot be read or written. */
export class StorageError extends Error {
  constructor(message) {
    super(message);
    this.name = 'StorageError';
    this.code = 'storageError';
  }
}

/** Returns `tercet:<accountId>:<type>`, followed by segments. */
export function createKey(accountId, type, ...segments) {
  return ['tercet', accountId, type, ...segments].join(':');
}

export function parseKey(key) {
  const [, accountId, type, , chunkId] = key.split(':');
  return { accountId, type, chunkId };
}

/** Returns `{ formatVersion, data }`, or undefined when text is damaged or of a newer format. */
function parseEnvelope(text) {
  return envelopeSchema.safeParse(attempt(JSON.parse, text)).data;
}

/** Returns the data in text, or undefined when text is unreadable or does not satisfy schema. */
export function parseValue(text, schema) {
  return schema.safeParse(parseEnvelope(text)?.data).data;
}

/** Resolves a Map from each key of an account's replica to the result of parseEnvelope. */
export async function readReplicaValues(storage, accountId) {
  const keys = (await storage.getAllKeys()).filter(
    (key) => key.startsWith(createKey(accountId, '')) && parseKey(key).type !== 'email',
  );
  const entries = await storage.multiGet(keys.sort());
  return new Map(entries.map(([key, text]) => [key, parseEnvelope(text)]));
}

export function writeValue(storage, key, data) {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
}
