import { join } from 'node:path';
import { API_PATH } from '@spotter/domain/api/endpoint';
import { Hono } from 'hono';
import { proxy } from 'hono/proxy';
import type { Clock } from '../core/clock.ts';
import type { Environment } from '../core/settings/index.ts';
import { serveInDeno } from './deno.ts';

/** Takes the place of the API in a test server, and passes every request on to the same API in Deno. */
export async function apiInDeno(environment: Environment, clock: Clock) {
  const { url, stop } = await serveInDeno(join(import.meta.dirname, 'deno-api.ts'), environment);
  const api = new Hono().all(`${API_PATH}/*`, ({ req }) => {
    const { pathname, search } = new URL(req.url);
    const headers = { ...req.header(), 'x-test-clock': clock.now().toISOString() };
    return proxy(url + pathname + search, { raw: req.raw, headers, redirect: 'manual' });
  });
  return { api, stop };
}
