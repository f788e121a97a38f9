import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR_MS, MINUTE_MS } from '@spotter/domain/time/units';
import { UserError } from '../core/user-error.ts';

/** Longer than a proxy's, so that it is never we who close a connection that is about to be used. */
const KEEP_ALIVE_MS = 130_000;
/** A long video over a weak connection. */
const REQUEST_MS = HOUR_MS;

/** A body that brings nothing for so long has lost its sender. */
const SILENCE_MS = MINUTE_MS;

const stillStarting: RequestListener = (_, response) =>
  response.writeHead(503, { 'retry-after': '2', refresh: '2' }).end('Starting …');

/** Takes the port at once, so that a busy one is found before any slow work. */
export async function openPort(host: string, port: number, silenceMs = SILENCE_MS) {
  let listener = stillStarting;
  const options = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS };
  const http = createServer(options, (request, response) => {
    response.setTimeout(silenceMs, () => request.complete || request.destroy());
    listener(request, response);
  });
  await once(http.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new UserError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that has it, or choose another with PORT.`
        : `HOST ${host} and PORT ${port} cannot be used: ${error.message}`,
    );
  });

  /** Lets the requests that are under way finish, for a while. */
  async function close(graceMs: number) {
    const idleSweep = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), graceMs);
    await once(http.close(), 'close');
    clearInterval(idleSweep);
    clearTimeout(deadline);
  }

  const answerWith = (answer: RequestListener) => void (listener = answer);
  return { http, number: (http.address() as AddressInfo).port, answerWith, close };
}

export type Port = Awaited<ReturnType<typeof openPort>>;
