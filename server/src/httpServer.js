import { once } from 'node:events';
import { createServer } from 'node:http';

const IDLE_CHECK_INTERVAL_MS = 100;
// Longer than a proxy's usual 60 s, so that it never reuses a connection that is being closed.
const KEEP_ALIVE_TIMEOUT_MS = 120_000;

/** Listens on host and port, and resolves `{ server, port, stop }`. Port 0 takes a free port. */
export async function startHttpServer({ app, host, port }) {
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app).listen(port, host);
  await once(server, 'listening');

  /** Refuses new connections and gives requests in progress timeoutMs to finish. */
  async function stopServer({ timeoutMs = 0 } = {}) {
    // close() alone would wait for each keep-alive connection that is busy now to time out.
    const interval = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    const timeout = setTimeout(() => server.closeAllConnections(), timeoutMs);
    await once(server.close(), 'close');
    clearInterval(interval);
    clearTimeout(timeout);
  }

  return { server, port: server.address().port, stop: stopServer };
}
