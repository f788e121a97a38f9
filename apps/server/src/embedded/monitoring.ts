import { Hono } from 'hono';
import { bearerAuth } from 'hono/bearer-auth';
import { matchedRoutes } from 'hono/route';
import { sql } from 'kysely';
import { collectDefaultMetrics, Gauge, Histogram, register, Registry } from 'prom-client';
import type { Context } from '../core/context.ts';
import { readScanState } from '../features/sightings/index.ts';
import { isReachableFromOutside } from './exposure.ts';

const SLOW_MS = 2000;

collectDefaultMetrics();

/** Logs and counts every request by its route's pattern, which holds no id, token or position. */
export function monitoring({ db, log, settings }: Context, openSockets: () => number) {
  const registry = new Registry();
  const registers = [registry];
  const requests = new Histogram({
    name: 'spotter_request_seconds',
    help: 'How long requests took.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.05, 0.25, 1, 5],
    registers,
  });
  const connections = new Gauge({
    name: 'spotter_live_connections',
    help: 'Open Realtime sockets.',
    registers,
  });
  const jobs = new Gauge({
    name: 'spotter_jobs',
    help: 'Jobs that are waiting, running or have failed for good.',
    labelNames: ['job', 'state'],
    registers,
  });

  const silence = new Gauge({
    name: 'spotter_flight_source_silent',
    help: 'Whether a flight source has failed, or had nothing to say, for three hours.',
    labelNames: ['source'],
    registers,
  });

  async function checkSources() {
    silence.reset();
    for (const { name, silentSince } of (await readScanState(db)).sources)
      silence.set({ source: name }, silentSince ? 1 : 0);
  }

  async function countJobs() {
    jobs.reset();
    const { rows } = await sql<{ job: string; state: string; count: number }>`
      select name as job, state::text, count(*) from pgboss.job where state not in ('completed', 'cancelled') group by 1, 2
    `.execute(db);
    for (const { count, ...labels } of rows) jobs.set(labels, count);
  }

  const app = new Hono().use(async (http, next) => {
    const startedAt = performance.now();
    await next();
    const ms = performance.now() - startedAt;
    const paths = matchedRoutes(http).map(({ path }) => path);
    const route = paths.find((path) => !path.endsWith('*')) ?? paths[1];
    const request = { method: http.req.method, route, status: http.res.status };
    requests.observe(request, ms / 1000);
    log[ms > SLOW_MS ? 'info' : 'debug']({ ...request, ms: Math.round(ms) }, 'Answered');
  });

  if (settings.METRICS_TOKEN) app.use('/metrics', bearerAuth({ token: settings.METRICS_TOKEN }));
  return app.get('/metrics', async (http) => {
    if (!settings.METRICS_TOKEN && isReachableFromOutside(settings))
      return http.text('Set METRICS_TOKEN.', 404);
    connections.set(openSockets());
    // The other figures matter most when the database is down.
    await Promise.allSettled([countJobs(), checkSources()]);
    const text = await Registry.merge([register, registry]).metrics();
    return http.text(text, 200, { 'content-type': registry.contentType });
  });
}
