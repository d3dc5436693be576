// Playwright's global setup: the real API on a new PostgreSQL database, and the app's web export.
import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { startDevServer } from '@tercet/dev/server/startDevServer.js';
import { TEST_CODE } from '@tercet/dev/server/testLogin.js';
import { startHttpServer } from '@tercet/server/src/httpServer.js';
import { createTestDatabase } from '@tercet/server/test/support/testDatabase.js';
import express, { static as serveStatic } from 'express';

import { TEST_INSTANT } from './testInstant.js';

function exportPreview(apiUrl, outputDirectory) {
  // Metro's cache would keep the API address of an earlier run.
  const options = ['--platform', 'web', '--clear', '--output-dir', outputDirectory];
  return promisify(execFile)('npx', ['expo', 'export', ...options], {
    cwd: path.join(import.meta.dirname, '../../dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_API_URL: apiUrl },
  });
}

export default async function startServers() {
  const { databaseUrl, drop: dropDatabase } = await createTestDatabase();
  const mailer = { sendMail() {} };
  const apiServer = await startDevServer({
    databaseUrl,
    fixedCode: TEST_CODE,
    mailer,
    getNow: () => TEST_INSTANT,
  });
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'tercet-preview-'));
  await exportPreview(apiServer.url, outputDirectory);
  const previewServer = await startHttpServer({ host: '127.0.0.1', port: 0 });
  previewServer.server.on('request', express().use(serveStatic(outputDirectory)));

  process.env.E2E_API_URL = apiServer.url;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewServer.port}`;

  return async function stopServers() {
    await Promise.all([previewServer.stop(), apiServer.stop()]);
    await Promise.all([dropDatabase(), rm(outputDirectory, { recursive: true })]);
  };
}
