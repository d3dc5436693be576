import { after } from 'node:test';

import { agent } from 'supertest';

import { createApp } from '../../src/createApp.js';
import { createPool } from '../../src/database.js';
import { startHttpServer } from '../../src/httpServer.js';
import { createLogger } from '../../src/logger.js';
import { migrateDatabase } from '../../src/migrations.js';
import { createRateLimiters, RATE_LIMITS } from '../../src/rateLimits.js';
import { createPostgresRepositories } from '../../src/repositories/index.js';
import { generateToken } from '../../src/secrets.js';
import { signInWithCode } from './apiClient.js';
import { createTestClock } from './testClock.js';
import { createTestDatabase } from './testDatabase.js';

export const VALID_CODE = '731942';
export const WRONG_CODE = '555000';

/** Creates a migrated database with a pool, and drops it after the tests of the calling file. */
export async function setUpDatabase({ migrationCount } = {}) {
  const database = await createTestDatabase();
  const pool = createPool(database.databaseUrl, createLogger('silent'));
  after(async () => {
    await pool.end();
    await database.drop();
  });
  await migrateDatabase(database.databaseUrl, migrationCount);
  return { ...database, pool };
}

/**
 * Starts the app on database until the test ends; overrides go to createApp. Each server has an
 * authSecret of its own, and so its own tokens and rate-limit counters.
 */
export async function startTestServer(testContext, database, { rateLimits, ...overrides } = {}) {
  const { getNow, advanceTime } = createTestClock();
  const logLines = [];
  const app = createApp({
    repositories: createPostgresRepositories(database.pool),
    rateLimiters: createRateLimiters(database.pool, { ...RATE_LIMITS, ...rateLimits }),
    mailer: { async sendMail() {} },
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    generateCode: () => VALID_CODE,
    getNow,
    authSecret: generateToken(),
    trustedProxyCount: 1,
    ...overrides,
  });
  const { port, stop } = await startHttpServer({ app, host: '127.0.0.1', port: 0 });
  testContext.after(() => stop());

  const url = `http://127.0.0.1:${port}`;
  const api = agent(url);
  const postFromClient = (path, clientAddress = '127.0.0.1') =>
    api.post(path).set('X-Forwarded-For', clientAddress);
  return {
    api,
    logLines,
    advanceTime,
    requestCode: (email, clientAddress) =>
      postFromClient('/auth/request-code', clientAddress).send({ email }),
    verifyCode: (email, code, clientAddress) =>
      postFromClient('/auth/verify', clientAddress).send({ email, code }),
    signIn: (email) => signInWithCode(url, VALID_CODE, email),
  };
}

/** Starts a test server and resolves the agent of a new account. */
export async function startSignedInApi(testContext, database) {
  const server = await startTestServer(testContext, database);
  return (await server.signIn()).api;
}
