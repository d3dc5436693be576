import assert from 'node:assert/strict';
import { test } from 'node:test';

import times from 'lodash/times.js';

import { createKeyring, generateCode } from '../src/secrets.js';

const keyring = createKeyring('first secret');
const TOKENS = { accessToken: 'access-1' };

test('generateCode returns six digits, leading zeros included', () => {
  for (const code of times(1000, generateCode)) assert.match(code, /^\d{6}$/);
});

test('generateCode rarely repeats a code', () => {
  assert.ok(new Set(times(1000, generateCode)).size > 980);
});

test('decryptJson reverses encryptJson', () => {
  assert.deepEqual(keyring.decryptJson(keyring.encryptJson(TOKENS, 'id-1'), 'id-1'), TOKENS);
});

test('decryptJson refuses the value of another account', () => {
  const encryptedText = keyring.encryptJson(TOKENS, 'id-1');

  assert.throws(() => keyring.decryptJson(encryptedText, 'id-2'), /unable to authenticate/);
});

test('decryptJson refuses a value encrypted under another secret', () => {
  const encryptedText = createKeyring('second secret').encryptJson(TOKENS, 'id-1');

  assert.throws(() => keyring.decryptJson(encryptedText, 'id-1'), /unable to authenticate/);
});
