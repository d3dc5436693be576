// The key names and the envelope of every value in AsyncStorage.
import * as z from 'zod';

const FORMAT_VERSION = 1;

/** Holds the signed-in account. A reinstall removes it, unlike the secure store's values. */
export const ACCOUNT_KEY = 'tercet:account';

const envelopeSchema = z.object({ formatVersion: z.literal(FORMAT_VERSION), data: z.unknown() });

/** A value that cannot be read or written. */
export class StorageError extends Error {
  constructor(message) {
    super(message);
    this.name = 'StorageError';
    this.code = 'storageError';
  }
}

/** Returns `tercet:<accountId>:<type>`, followed by the further segments. */
export function createKey(accountId, type, ...segments) {
  return ['tercet', accountId, type, ...segments].join(':');
}

export function parseKey(key) {
  const [, accountId, type, year] = key.split(':');
  return { accountId, type, year };
}

export async function listAccountKeys(storage, accountId) {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(createKey(accountId, '')));
}

/** Returns the data in text, or undefined when it is not JSON of this format version and schema. */
export function parseValue(text, schema) {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    return undefined;
  }
}

export function writeValue(storage, key, data) {
  return storage.setItem(key, JSON.stringify({ formatVersion: FORMAT_VERSION, data }));
}

/** Removes every value of an account, the archived ones included. */
export async function removeAccountValues(storage, accountId) {
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.includes(createKey(accountId, ''))));
}
