import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';

/** Interceptors. Each resolves the reply to send, or null to close the connection without one. */
export const FAULTS = {
  none: ({ forward }) => forward(),
  droppedRequest: () => null,
  lostResponse: ({ forward }) => forward().then(() => null),
  serverError: () => ({ status: 503 }),
  gatewayTimeout: ({ forward }) => forward().then(() => ({ status: 504 })),
};

async function forwardRequest(url, { method, headers }, bodyText) {
  const [response] = await once(http.request(url, { method, headers }).end(bodyText), 'response');
  return { status: response.statusCode, bodyText: await text(response) };
}

/**
 * Starts an HTTP proxy on loopback in front of serverUrl. It lists each request in `requests` as
 * `{ route, query, body, forward }` and answers it through the replaceable `interceptor`.
 */
export async function startFaultProxy(serverUrl) {
  const proxy = { requests: [], interceptor: FAULTS.none };

  async function handleRequest(incoming, outgoing) {
    const url = new URL(`${serverUrl}${incoming.url}`);
    const bodyText = await text(incoming);
    const request = {
      route: `${incoming.method} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: bodyText ? JSON.parse(bodyText) : undefined,
      forward: (body) => {
        const { 'content-length': contentLength, ...headers } = incoming.headers;
        const options = { method: incoming.method, headers };
        return forwardRequest(url, options, body ? JSON.stringify(body) : bodyText);
      },
    };
    proxy.requests.push(request);
    const reply = await proxy.interceptor(request);
    if (!reply) return outgoing.destroy();
    outgoing.writeHead(reply.status, { 'Content-Type': 'application/json' }).end(reply.bodyText);
  }

  const server = http.createServer((incoming, outgoing) =>
    handleRequest(incoming, outgoing).catch(() => outgoing.destroy()),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function stopProxy() {
    server.close().closeAllConnections();
  }

  return Object.assign(proxy, {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: stopProxy,
  });
}
