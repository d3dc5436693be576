import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import noop from 'lodash/noop.js';
import { Client } from 'pg';

function getSocketOptions({ host, port }) {
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** Forwards connections on loopback to the PostgreSQL at targetUrl until the test ends. */
export async function startDatabaseProxy(testContext, targetUrl) {
  const sockets = [];
  const startupMessages = [];
  const server = createServer((clientSocket) => {
    const databaseSocket = connect(getSocketOptions(new Client(targetUrl)));
    sockets.push(clientSocket.on('error', noop), databaseSocket.on('error', noop));
    clientSocket.once('data', (message) => startupMessages.push(message));
    clientSocket.pipe(databaseSocket).pipe(clientSocket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });

  const databaseUrl = new URL(targetUrl);
  databaseUrl.searchParams.set('host', '127.0.0.1');
  databaseUrl.searchParams.set('port', server.address().port);
  return {
    databaseUrl: databaseUrl.href,
    startupMessages,
    /** Stops forwarding on the open connections, without closing them. */
    pauseConnections() {
      for (const socket of sockets) socket.unpipe();
    },
  };
}
