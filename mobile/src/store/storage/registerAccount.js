import {
  createKey,
  parseKey,
  parseValue,
  removeAccountValues,
  writeValue,
} from './storedValues.js';
import { emailValueSchema } from './valueSchemas.js';

/**
 * Stores the email of account, and removes the values of any other account id with that email. An
 * address gets a new id only after its account was deleted, so no sign-in can open those values.
 */
export async function registerAccount(storage, account) {
  const emailKey = createKey(account.id, 'email');
  const keys = await storage.getAllKeys();
  const otherEmailKeys = keys.filter((key) => parseKey(key).type === 'email' && key !== emailKey);
  for (const [key, text] of await storage.multiGet(otherEmailKeys)) {
    if (parseValue(text, emailValueSchema) !== account.email) continue;
    await removeAccountValues(storage, parseKey(key).accountId);
  }
  await writeValue(storage, emailKey, account.email);
}
