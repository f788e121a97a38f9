import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import type { Context } from '../core/context.ts';
import { createApi } from '../core/http/api.ts';
import { publicSite } from '../features/public/site.ts';
import { routes } from '../routes.ts';
import { diskStorageServer } from '../services/storage/disk-server.ts';
import { createAuthServer } from './auth/server.ts';
import { monitoring } from './monitoring.ts';
import type { Port } from './port.ts';
import { startRealtime } from './realtime/server.ts';
import { webFolder } from './web/build.ts';
import { webServer } from './web/server.ts';

const GRACE_MS = 5000;

/** Serves the API, the media and the web app, and without a hosted project also Auth and Realtime. */
export async function serveOn(port: Port, context: Context) {
  const isHosted = Boolean(context.settings.SUPABASE_URL);
  const auth = isHosted ? undefined : createAuthServer(context);
  const realtime = isHosted ? undefined : await startRealtime(context, port.http);
  const parts = [
    monitoring(context, () => realtime?.connections() ?? 0),
    createApi(context, routes),
    diskStorageServer(context),
    auth?.app,
    publicSite(context),
    webServer(context.settings, webFolder),
  ];
  const app = new Hono();
  for (const part of parts) if (part) app.route('/', part);
  port.answerWith(getRequestListener(app.fetch));

  return {
    async stop(graceMs = GRACE_MS) {
      await Promise.all([port.close(graceMs), realtime?.stop()]);
      await auth?.close();
    },
  };
}
