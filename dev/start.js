// `npm run dev`: starts the API and Expo, and stops both on Ctrl-C.
// Arguments go to `expo start`. With `--localhost`, neither is reachable from other devices.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { config as loadEnvFile } from 'dotenv';

import { startDevServer } from './server/startDevServer.js';
import { TEST_CODE } from './server/testLogin.js';

const DEFAULT_API_PORT = 3000;
const DEFAULT_EXPO_PORT = '8081';
const LOOPBACK_ADDRESS = '127.0.0.1';

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.REACT_NATIVE_PACKAGER_HOSTNAME ?? lanInterface?.address ?? LOOPBACK_ADDRESS;
}

loadEnvFile({ quiet: true });

const { values: expoOptions } = parseArgs({
  strict: false,
  options: { localhost: { type: 'boolean' }, port: { type: 'string', default: DEFAULT_EXPO_PORT } },
});
const databaseUrl = process.env.DATABASE_URL || undefined;
const publicHost = expoOptions.localhost ? LOOPBACK_ADDRESS : getLanAddress();

const apiServer = await startDevServer({
  databaseUrl,
  fixedCode: databaseUrl ? undefined : TEST_CODE,
  host: expoOptions.localhost ? LOOPBACK_ADDRESS : '0.0.0.0',
  port: Number(process.env.PORT || DEFAULT_API_PORT),
  publicHost,
});

const dataText = databaseUrl
  ? 'in the PostgreSQL at DATABASE_URL'
  : 'in memory until you stop it, because DATABASE_URL is not set';
const codeText = databaseUrl ? 'the code printed here' : `the code ${TEST_CODE}`;
console.log(`
Tercet
  Phone     exp://${publicHost}:${expoOptions.port} in Expo Go for SDK 57, on the same network (see README.md)
  Browser   http://localhost:${expoOptions.port}
  API       ${apiServer.url}, with data ${dataText}
  Sign in   with any email address and ${codeText}
`);

const expoCliPath = createRequire(import.meta.url).resolve('expo/bin/cli');
const expoProcess = spawn(process.execPath, [expoCliPath, 'start', ...process.argv.slice(2)], {
  cwd: import.meta.dirname,
  stdio: 'inherit',
  // Development needs none of Expo's hosted services.
  env: {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    ...process.env,
    EXPO_PUBLIC_API_URL: apiServer.url,
    REACT_NATIVE_PACKAGER_HOSTNAME: publicHost,
  },
});
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expoProcess.kill(signal));

const [exitCode] = await once(expoProcess, 'exit');
await apiServer.stop();
process.exitCode = exitCode ?? 0;
