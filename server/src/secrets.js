// Random values, keyed hashes and encryption.
import {
  createCipheriv,
  createDecipheriv,
  createHmac,
  createSecretKey,
  hkdfSync,
  randomBytes,
  randomInt,
} from 'node:crypto';

import { SIGN_IN_CODE_LENGTH } from '@tercet/engine';

const TOKEN_BYTE_COUNT = 32;
const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;
const CIPHER = 'aes-256-gcm';
const CIPHER_OPTIONS = { authTagLength: 16 };

export function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

export function generateToken() {
  return randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
}

function deriveKey(authSecret, purpose) {
  return createSecretKey(hkdfSync('sha256', authSecret, '', purpose, KEY_BYTE_COUNT));
}

/** Returns the operations that use a key derived from authSecret. */
export function createKeyring(authSecret) {
  const hashKey = deriveKey(authSecret, 'hash');
  const encryptionKey = deriveKey(authSecret, 'encryption');

  return {
    hashText(text) {
      return createHmac('sha256', hashKey).update(text).digest('base64url');
    },

    /** The result decrypts only with the same accountId. */
    encryptJson(value, accountId) {
      const iv = randomBytes(IV_BYTE_COUNT);
      const cipher = createCipheriv(CIPHER, encryptionKey, iv, CIPHER_OPTIONS);
      cipher.setAAD(Buffer.from(accountId));
      const ciphertext = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return [iv, cipher.getAuthTag(), ciphertext].map((part) => part.toString('base64')).join('.');
    },

    decryptJson(encryptedText, accountId) {
      const parts = encryptedText.split('.');
      const [iv, authTag, ciphertext] = parts.map((part) => Buffer.from(part, 'base64'));
      const decipher = createDecipheriv(CIPHER, encryptionKey, iv, CIPHER_OPTIONS);
      decipher.setAAD(Buffer.from(accountId)).setAuthTag(authTag);
      return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
    },
  };
}
