import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Context } from '../core/context.ts';
import { createApi } from '../core/http/api.ts';
import { UserError } from '../core/user-error.ts';
import { routes } from '../routes.ts';
import { diskStorageServer } from '../services/storage/disk-server.ts';
import { createAuthServer } from './auth/server.ts';
import { monitoring } from './monitoring.ts';
import { startRealtime } from './realtime/server.ts';
import { webFolder } from './web/build.ts';
import { webServer } from './web/server.ts';

const GRACE_MS = 5000;
/** Longer than a proxy's, so that it is never we who close a connection that is about to be used. */
const KEEP_ALIVE_MS = 130_000;
/** A long video over a weak connection. */
const REQUEST_MS = 3_600_000;

const stillStarting: RequestListener = (_, response) =>
  response.writeHead(503, { 'retry-after': '2', refresh: '2' }).end('Starting …');

/** Takes the port first, so that a busy one is found before any slow work. `serve` then puts the app on it. */
export async function openPort(host: string, port: number) {
  let listener = stillStarting;
  const options = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS };
  const http = createServer(options, (request, response) => listener(request, response));
  await once(http.listen(port, host), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new UserError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop the program that has it, or choose another with PORT.`
        : `HOST ${host} and PORT ${port} cannot be used: ${error.message}`,
    );
  });
  const parts: (() => Promise<unknown>)[] = [];
  let realtime: Awaited<ReturnType<typeof startRealtime>> | undefined;

  async function serve(context: Context, web = webFolder) {
    const app = new Hono()
      .route(
        '/',
        monitoring(context, () => realtime?.connections() ?? 0),
      )
      .route('/', createApi(context, routes))
      .route('/', diskStorageServer(context));
    if (!context.settings.SUPABASE_URL) {
      const auth = createAuthServer(context);
      app.route('/', auth.app);
      parts.push(auth.close);
      realtime = await startRealtime(context, http);
    }
    listener = getRequestListener(app.route('/', webServer(context.settings, web)).fetch);
  }

  /** Lets the requests that are under way finish, for a while. */
  async function close(graceMs = GRACE_MS) {
    const closed = once(http.close(), 'close');
    const idleSweep = setInterval(() => http.closeIdleConnections(), 50);
    const deadline = setTimeout(() => http.closeAllConnections(), graceMs);
    await realtime?.stop();
    await closed;
    clearInterval(idleSweep);
    clearTimeout(deadline);
    await Promise.all(parts.map((closePart) => closePart()));
  }

  return { port: (http.address() as AddressInfo).port, serve, close };
}
