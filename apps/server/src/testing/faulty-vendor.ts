import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

const ANSWERS = {
  hangs: () => {},
  refuses: (response: ServerResponse) => response.writeHead(503).end('{"error": "Try later"}'),
  'sends a web page': (response: ServerResponse) => response.writeHead(200).end('<html>\0 Please sign in'),
  'sends other JSON': (response: ServerResponse) =>
    response.writeHead(200).end('[{"data": -1}, null, "\\u0000"]'),
};

export const FAULTS = Object.keys(ANSWERS) as (keyof typeof ANSWERS)[];

/** A loopback server that fails every request in one way. */
export async function startFaultyVendor(fault: keyof typeof ANSWERS) {
  let hungUp = false;
  const server = createServer((request, response) =>
    hungUp ? request.destroy() : ANSWERS[fault](response),
  ).listen(0, '127.0.0.1');
  const called = once(server, 'request');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    called,
    /** Ends the calls that hang, and later ones at once, so that no test waits for a time limit. */
    hangUp() {
      hungUp = true;
      server.closeAllConnections();
    },
    [Symbol.dispose]: () => server.close().closeAllConnections(),
  };
}
