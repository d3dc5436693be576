import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

import { agent } from 'supertest';

import { createTestEmail } from './apiClient.js';
import { startSmtpServer } from './smtpServer.js';

export const ENTRY_POINT_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));

/** Runs the production entry point, with a local SMTP server, until the test ends. */
export async function startServerProcess(testContext, database, { environment, smtpOptions } = {}) {
  const { smtpUrl, messages } = await startSmtpServer(testContext, smtpOptions);
  const child = spawn(process.execPath, [ENTRY_POINT_PATH], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: database.databaseUrl,
      SMTP_URL: smtpUrl,
      MAIL_FROM: 'sign-in@example.com',
      AUTH_SECRET: 'a'.repeat(32),
      TRUSTED_PROXY_COUNT: '0',
      HOST: '127.0.0.1',
      PORT: '0',
      ...environment,
    },
  });
  const exitCodePromise = once(child, 'close').then(([exitCode]) => exitCode);
  const logReader = createInterface(child.stdout);

  function waitForLogEntry(message) {
    return new Promise((resolve, reject) => {
      logReader.on('line', (line) => line.includes(message) && resolve(JSON.parse(line)));
      logReader.on('close', () => reject(new Error(`The server exited before "${message}"`)));
    });
  }

  /** Sends SIGTERM and resolves the exit code. */
  function stopProcess() {
    child.kill('SIGTERM');
    return exitCodePromise;
  }
  testContext.after(stopProcess);

  const { port } = await waitForLogEntry('Server listening');
  const api = agent(`http://127.0.0.1:${port}`);

  /** Signs api in to a new account. */
  async function signIn() {
    const email = createTestEmail();
    await api.post('/auth/request-code').send({ email }).expect(204);
    const { body } = await api.post('/auth/verify').send({ email, code: messages.at(-1).code });
    api.auth(body.token, { type: 'bearer' });
  }

  return { api, signIn, waitForLogEntry, stop: stopProcess };
}
