import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://tercet:password@db.example.com/tercet',
  SMTP_URL: 'smtps://user:password@smtp.example.com',
  MAIL_FROM: 'Tercet <sign-in@example.com>',
  AUTH_SECRET: 'a'.repeat(32),
  TRUSTED_PROXY_COUNT: '0',
};

for (const name of Object.keys(ENVIRONMENT)) {
  test(`readConfig names an empty ${name}`, () => {
    assert.throws(() => readConfig({ ...ENVIRONMENT, [name]: '' }), {
      message: `Invalid environment: ${name} is not set`,
    });
  });
}

for (const [name, value] of [
  ['AUTH_SECRET', 'short-secret'],
  ['SMTP_URL', 'https://user:password@smtp.example.com'],
  ['PORT', '70000'],
  ['TRUSTED_PROXY_COUNT', 'true'],
  ['TRUSTED_PROXY_COUNT', '\t'],
]) {
  test(`readConfig names an invalid ${name} without its value`, () => {
    assert.throws(
      () => readConfig({ ...ENVIRONMENT, [name]: value }),
      ({ message }) => message.includes(`${name} is invalid`) && !message.includes(value),
    );
  });
}

test('readConfig accepts a TRUSTED_PROXY_COUNT of 0', () => {
  assert.equal(readConfig(ENVIRONMENT).trustedProxyCount, 0);
});

test('readConfig needs no Strava setting', () => {
  assert.equal(readConfig(ENVIRONMENT).strava, undefined);
});

test('readConfig names what a partial Strava configuration lacks', () => {
  assert.throws(
    () => readConfig({ ...ENVIRONMENT, STRAVA_CLIENT_ID: '1000' }),
    /STRAVA_CLIENT_SECRET is not set; STRAVA_CALLBACK_URL is not set/,
  );
});

test('readConfig returns the settings of the Strava client', () => {
  const { strava } = readConfig({
    ...ENVIRONMENT,
    STRAVA_CLIENT_ID: '1000',
    STRAVA_CLIENT_SECRET: 'secret',
    STRAVA_CALLBACK_URL: 'https://api.example.com/strava/callback',
    STRAVA_API_URL: 'https://strava.example.com/',
  });

  assert.deepEqual(strava, {
    clientId: '1000',
    clientSecret: 'secret',
    callbackUrl: 'https://api.example.com/strava/callback',
    oauthUrl: 'https://www.strava.com/oauth',
    apiUrl: 'https://strava.example.com',
  });
});
