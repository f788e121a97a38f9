import { createHash } from 'node:crypto';
import type { RateLimit } from '@spotter/domain/api/endpoint';
import { Hono, type Context as HonoContext } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { sql } from 'kysely';
import { z } from 'zod';
import type { Context } from '../../core/context.ts';
import { clientAddress } from '../../core/http/client-address.ts';
import { RateLimited, spend } from '../../core/http/rate-limit.ts';
import { unseal } from './link-seal.ts';

const MAX_BODY_BYTES = 8 * 1024;

/** A whole club may share one address at an event, so the tight limits are those per account. */
const LIMITS = {
  password: { account: { count: 10, seconds: 300 }, address: { count: 100, seconds: 300 } },
  code: { account: { count: 10, seconds: 3600 }, address: { count: 100, seconds: 300 } },
  mail: { account: { count: 6, seconds: 3600 }, address: { count: 60, seconds: 3600 } },
  session: { address: { count: 1200, seconds: 300 } },
} satisfies Record<string, { account?: RateLimit; address: RateLimit }>;

const text = z.string().regex(/^[^\0]*$/);
const fields = z
  .looseObject({ email: text.max(255), password: text, token: text, refresh_token: text })
  .partial();
type Fields = z.infer<typeof fields>;

/** The only parts of Supabase Auth that are served, and what each counts against. */
const ENDPOINTS: Record<string, (body: Fields, confirmsByMail: boolean) => keyof typeof LIMITS> = {
  'POST /signup': (_, confirmsByMail) => (confirmsByMail ? 'mail' : 'session'),
  'POST /otp': () => 'mail',
  'POST /recover': () => 'mail',
  'POST /resend': () => 'mail',
  'POST /token': ({ password }) => (password === undefined ? 'session' : 'password'),
  'POST /verify': () => 'code',
  'GET /verify': () => 'code',
  'GET /user': () => 'session',
  'PUT /user': ({ email }) => (email ? 'mail' : 'password'),
  'POST /logout': () => 'session',
  'GET /settings': () => 'session',
  'GET /health': () => 'session',
};

const refuse = (http: HonoContext, status: 400 | 404 | 413 | 429 | 503, code: string, message: string) =>
  http.json({ code: status, error_code: code, msg: message }, status);

async function readFields(http: HonoContext) {
  try {
    return fields.parse(JSON.parse((await http.req.text()) || '{}'));
  } catch {
    return undefined;
  }
}

/** Supabase Auth's API from `@supabase/lite`, behind the limits that it lacks. */
export function createAuthServer(context: Context) {
  const { db, settings, log } = context;
  // Loaded on first use, since it is large and a start should be quick.
  let lite: Promise<ReturnType<typeof import('./lite.ts').createLite>> | undefined;

  /** Counts the attempt, and gives the function that takes it back. */
  async function limit(http: HonoContext, kind: keyof typeof LIMITS, email?: string) {
    const limits = LIMITS[kind];
    const bucket = `auth ${kind}`;
    const counters = new Map([[clientAddress(http, settings.TRUSTED_PROXIES), limits.address]]);
    if (email && 'account' in limits)
      counters.set(createHash('sha256').update(email).digest('hex'), limits.account);
    for (const [caller, allowed] of counters) await spend(db, bucket, caller, allowed);
    return () =>
      db
        .updateTable('private.rateCounters')
        .set((eb) => ({ used: eb('used', '-', 1) }))
        .where('bucket', '=', bucket)
        .where('caller', 'in', [...counters.keys()])
        .execute();
  }

  /** Anyone can sign up with another's address. Their password must not work once the owner confirms it. */
  async function forgetUnconfirmed(email: string) {
    await sql`delete from auth.users where email = ${email} and email_confirmed_at is null`.execute(db);
  }
  async function clearUnconfirmedPassword(email: string) {
    await sql`
      update auth.users set encrypted_password = null where email = ${email} and email_confirmed_at is null
    `.execute(db);
  }

  async function answer(http: HonoContext) {
    const { method } = http.req;
    const key = `${method} ${http.req.path.slice('/auth/v1'.length)}`;
    const kindOf = ENDPOINTS[key];
    if (!kindOf) return refuse(http, 404, 'not_found', 'There is no such endpoint.');
    const body = await readFields(http);
    if (!body) return refuse(http, 400, 'validation_failed', 'The body is not a valid request.');

    const email = body.email?.toLowerCase();
    const kind = kindOf(body, Boolean(settings.SMTP_URL));
    const takeBack = await limit(http, kind, email);
    if (email && key === 'POST /signup') await forgetUnconfirmed(email);
    if (email && (key === 'POST /otp' || key === 'POST /recover')) await clearUnconfirmedPassword(email);

    const url = new URL(http.req.url);
    const open = (token: unknown) => unseal(String(token), settings.SIGNING_SECRET) ?? 'unsealed';
    if (key === 'GET /verify') url.searchParams.set('token', open(url.searchParams.get('token')));
    if (body.token_hash) body.token_hash = open(body.token_hash);

    lite ??= import('./lite.ts').then(({ createLite }) => createLite(context));
    const headers = {
      'content-type': 'application/json',
      authorization: http.req.header('authorization') ?? '',
    };
    const response = await (
      await lite
    ).fetch(new Request(url, { method, headers, body: method === 'GET' ? null : JSON.stringify(body) }));
    // The right password was no guess.
    if (response.ok && key === 'POST /token' && kind === 'password') await takeBack();
    return response;
  }

  const tooLarge = (http: HonoContext) =>
    refuse(http, 413, 'request_entity_too_large', 'The body is too large.');
  const app = new Hono()
    .basePath('/auth/v1')
    .use(cors({ maxAge: 7200 }), bodyLimit({ maxSize: MAX_BODY_BYTES, onError: tooLarge }))
    .all('*', answer)
    .onError((err, http) => {
      if (err instanceof RateLimited) {
        http.header('retry-after', String(err.retryAfterSeconds));
        return refuse(http, 429, 'over_request_rate_limit', err.message);
      }
      log.error({ err }, 'A sign-in request failed');
      // supabase-js keeps its session through a 503 and tries again.
      return refuse(http, 503, 'unexpected_failure', 'Signing in is not possible just now.');
    });

  return { app, close: async () => (await lite)?.close() };
}
