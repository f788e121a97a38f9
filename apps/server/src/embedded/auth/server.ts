import { createHmac } from 'node:crypto';
import { normalizeIP } from '@better-auth/core/utils/ip';
import { Hono, type Context as HonoContext } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import type { Context } from '../../core/context.ts';
import { clientAddress } from '../../core/http/client-address.ts';
import { RateLimited } from '../../core/http/rate-limit.ts';
import { callInput, Refusal } from './call.ts';
import type { Engine } from './engine.ts';
import { countRequest } from './limits.ts';
import { authRoutes } from './routes.ts';

const MAX_BODY_BYTES = 8 * 1024;
const MAX_USER_AGENT_LENGTH = 300;

async function readInput({ req }: HonoContext) {
  try {
    const body: unknown = JSON.parse((await req.text()) || '{}');
    const input = callInput.parse({ ...req.query(), ...callInput.parse(body) });
    // PostgreSQL stores neither a NUL nor half a character, which JSON writes as escapes.
    if (!/\\u(0000|d[89a-f])/.test(JSON.stringify(input).replaceAll('\\\\', ''))) return input;
  } catch {
    // Answered below.
  }
  throw new Refusal(400, 'validation_failed', 'This is not a valid request. Check the address and the JSON.');
}

/** A household has a whole IPv6 network. It is stored with a session, so only as a keyed hash. */
function networkOf(http: HonoContext, { settings }: Context) {
  const network = normalizeIP(clientAddress(http, settings.TRUSTED_PROXIES), { ipv6Subnet: 64 });
  return createHmac('sha256', settings.SIGNING_SECRET).update(`network ${network}`).digest('base64url');
}

/** Supabase Auth's protocol, in front of Better Auth. */
export function createAuthServer(context: Context) {
  // Loaded on first use, since it is large and a start should be quick.
  let engine: Promise<Engine> | undefined;

  async function answer(http: HonoContext) {
    const route = authRoutes[`${http.req.method} ${http.req.path.slice('/auth/v1'.length)}`];
    if (!route) throw new Refusal(404, 'not_found', 'There is no such endpoint.');
    const network = networkOf(http, context);
    await countRequest(context, network);
    engine ??= import('./engine.ts').then(({ startEngine }) => startEngine(context));
    const result = await route({
      ...context,
      network,
      engine: await engine,
      input: await readInput(http),
      accessToken: http.req.header('authorization')?.replace(/^Bearer /i, '') ?? '',
      userAgent: http.req.header('user-agent')?.slice(0, MAX_USER_AGENT_LENGTH) ?? '',
    });
    http.header('cache-control', 'no-store');
    if (result instanceof URL) return http.redirect(result, 303);
    return result ? http.json(result) : http.body(null, 204);
  }

  function toRefusal(err: Error, http: HonoContext) {
    if (err instanceof Refusal) return err;
    if (err instanceof RateLimited) {
      http.header('retry-after', String(err.retryAfterSeconds));
      return new Refusal(429, 'over_request_rate_limit', err.message);
    }
    context.log.error({ err }, 'A sign-in request failed');
    // supabase-js keeps its session through a 503 and tries again.
    return new Refusal(503, 'unexpected_failure', 'Signing in is not possible just now.');
  }

  function tooLarge(): never {
    throw new Refusal(413, 'request_entity_too_large', 'The body is too large.');
  }

  const app = new Hono()
    .basePath('/auth/v1')
    .use(cors({ maxAge: 7200 }), bodyLimit({ maxSize: MAX_BODY_BYTES, onError: tooLarge }))
    .all('*', answer)
    .onError((err, http) => {
      const { status, code, message } = toRefusal(err, http);
      return http.json({ code: status, error_code: code, msg: message }, status);
    });

  return { app, close: async () => (await engine)?.close() };
}
