import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

interface Received {
  path?: string;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
  json: unknown;
}

/** A vendor's server on loopback, which gives the answer that a test has set and keeps the last request. */
export async function startLoopbackVendor() {
  let answer = { status: 500, body: undefined as unknown };
  let last: Received | undefined;
  const server = createServer(async (request, response) => {
    const bytes = await buffer(request);
    const isJson = request.headers['content-type'] === 'application/json';
    last = { path: request.url, headers: request.headers, bytes, json: isJson && JSON.parse(String(bytes)) };
    response.writeHead(answer.status).end(JSON.stringify(answer.body));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    answer: (status: number, body?: unknown) => void (answer = { status, body }),
    last: () => last,
    stop: () => server.close().closeAllConnections(),
  };
}
