import { once } from 'node:events';
import { defineBroadcast, userTopic } from '@spotter/domain/api/broadcast';
import { createClient } from '@supabase/supabase-js';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, inject, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { publish } from '../core/broadcast.ts';
import { createContext, provide } from '../core/context.ts';
import { copyDatabase } from '../testing/database-copy.ts';
import { readMail } from '../testing/mail.ts';
import { createMember } from '../testing/members.ts';
import { createAccount } from './auth/accounts.ts';
import { mailer } from './auth/mailer.ts';
import { previewSettings } from './community.ts';
import { openPort } from './port.ts';
import { parseFrame } from './realtime/frames.ts';
import { serveOn } from './server.ts';

const database = await copyDatabase(inject('templateUrl'));
const port = await openPort('127.0.0.1', 0);
const mails = [];
const context = createContext(
  previewSettings({
    PORT: String(port.number),
    DATABASE_URL: database.url,
    SMTP_URL: 'smtp://127.0.0.1',
    LOG_LEVEL: 'error',
  }),
  { services: [provide(mailer, { send: async (mail) => void mails.push(readMail(mail)) })] },
);
const server = await serveOn(port, context);
const url = context.settings.PUBLIC_URL;

const clients = [];
function newClient(options = {}) {
  clients.push(
    createClient(url, 'key', { auth: { persistSession: false, autoRefreshToken: false }, ...options }),
  );
  return clients.at(-1);
}

beforeEach(() => context.db.deleteFrom('private.rateCounters').execute());
afterAll(async () => {
  await Promise.all(clients.map((client) => client.realtime.disconnect()));
  await server.stop(0);
  await context.db.destroy();
  await database.drop();
});

describe('Auth', () => {
  const password = 'correct horse';
  const follow = async (link) => new URL((await fetch(link, { redirect: 'manual' })).headers.get('location'));
  const fragmentOf = async (link) =>
    Object.fromEntries(new URLSearchParams((await follow(link)).hash.slice(1)));

  async function signedUp(email) {
    const { auth } = newClient();
    await auth.signUp({ email, password, options: { data: { display_name: 'Änne' } } });
    expect((await auth.signInWithPassword({ email, password })).error.code).toBe('email_not_confirmed');
    await auth.verifyOtp({ email, token: mails.at(-1).code, type: 'signup' });
    return auth;
  }

  test('a confirmed sign-up can use the API, refresh and sign out', async () => {
    const auth = await signedUp('anne@club.example');
    const { session } = (await auth.refreshSession()).data;
    const headers = { authorization: `Bearer ${session.access_token}` };
    expect(await (await fetch(`${url}/functions/v1/api/me`, { headers })).json()).toMatchObject({
      displayName: 'Änne',
    });
    await auth.signOut();
    expect((await auth.refreshSession(session)).error).not.toBeNull();
  });

  test('a magic link works once, and only leads back to us', async () => {
    await newClient().auth.signInWithOtp({
      email: 'link@club.example',
      options: { emailRedirectTo: 'https://elsewhere.example' },
    });
    const target = await follow(mails.at(-1).link);
    expect(target.origin).toBe(url);
    expect(target.hash).toContain('access_token=');
    expect(await fragmentOf(mails.at(-1).link)).toMatchObject({ error_code: 'otp_expired' });
  });

  test('a link leads back into the phone app', async () => {
    await newClient().auth.signInWithOtp({
      email: 'app@club.example',
      options: { emailRedirectTo: 'spotter://sign-in' },
    });
    expect((await follow(mails.at(-1).link)).href).toMatch(/^spotter:\/\/sign-in#access_token=/);
  });

  test('a link without its seal is refused', async () => {
    await newClient().auth.signInWithOtp({ email: 'seal@club.example' });
    const { link } = mails.at(-1);
    const [bareToken] = new URL(link).searchParams.get('token').split('.');
    expect(await fragmentOf(link.replace(/token=[^&]+/, `token=${bareToken}`))).toMatchObject({
      error: 'access_denied',
    });
    expect(
      (await newClient().auth.verifyOtp({ token_hash: bareToken, type: 'magiclink' })).error,
    ).not.toBeNull();
    expect(await fragmentOf(link)).toHaveProperty('access_token');
  });

  test('a reset replaces the password', async () => {
    const email = 'reset@club.example';
    await signedUp(email);
    const { auth } = newClient();
    await auth.resetPasswordForEmail(email);
    await auth.verifyOtp({ email, token: mails.at(-1).code, type: 'recovery' });
    await auth.updateUser({ password: 'another horse' });
    expect((await auth.signInWithPassword({ email, password })).error.code).toBe('invalid_credentials');
    expect((await auth.signInWithPassword({ email, password: 'another horse' })).error).toBeNull();
  });

  test("a password set by someone else before the address was confirmed does not open the owner's account", async () => {
    const email = 'owner@club.example';
    const { auth } = newClient();
    await auth.signUp({ email, password });
    await auth.signInWithOtp({ email });
    expect((await auth.verifyOtp({ email, token: mails.at(-1).code, type: 'magiclink' })).error).toBeNull();
    expect((await auth.signInWithPassword({ email, password })).error.code).toBe('invalid_credentials');
  });

  test('signing in with the right password uses up no limit', async () => {
    const email = 'often@club.example';
    await createAccount(context.db, { email, password, cost: 4 });
    const { auth } = newClient();
    for (let count = 0; count < 12; count++)
      expect((await auth.signInWithPassword({ email, password })).error).toBeNull();
  });

  test.each([
    ['passwords', 10, (auth, email) => auth.signInWithPassword({ email, password })],
    ['codes', 10, (auth, email) => auth.verifyOtp({ email, token: '000000', type: 'magiclink' })],
    ['mails', 6, (auth, email) => auth.resetPasswordForEmail(email)],
  ])('%s are limited per address, however it is spelled', async (_, allowed, attempt) => {
    const { auth } = newClient();
    for (let count = 0; count < allowed; count++) {
      expect((await attempt(auth, 'limit@club.example')).error?.status).not.toBe(429);
    }
    expect((await attempt(auth, 'LIMIT@club.example')).error.code).toBe('over_request_rate_limit');
    expect((await attempt(auth, 'other@club.example')).error?.status).not.toBe(429);
  });

  test.each(['/_system/info', '/rest/v1/profiles', '/auth/v1/authorize', '/auth/v1/..%2f..%2f_system/info'])(
    '%s is not served',
    async (path) => expect((await fetch(url + path)).status).toBe(404),
  );

  test.each(['[', '[]', '{"email":["a@b.example"]}', '{"email":"a\\u0000@b.example"}'])(
    'the body %s is refused',
    async (body) => {
      expect((await fetch(`${url}/auth/v1/otp`, { method: 'POST', body })).status).toBe(400);
    },
  );
});

describe('Realtime', () => {
  const note = defineBroadcast('note');

  async function join(token, topic) {
    const client = newClient({ accessToken: async () => token });
    await client.realtime.setAuth(token);
    const received = [];
    const channel = client.channel(topic, { config: { private: true, broadcast: { ack: true } } });
    channel.on('broadcast', { event: 'note' }, ({ payload }) => received.push(payload));
    return { channel, received, status: await new Promise((resolve) => channel.subscribe(resolve)) };
  }

  test('a member receives their own topic in order, long messages too', async () => {
    const [anna, ben] = [await createMember(context), await createMember(context)];
    const { received } = await join(anna.token, userTopic(anna.id));
    const notes = [{ text: 'ü'.repeat(20_000) }, { snake_case: 1 }];
    await publish(context.db, userTopic(ben.id), note, { text: 'for Ben' });
    for (const payload of notes) await publish(context.db, userTopic(anna.id), note, payload);
    await vi.waitFor(() => expect(received).toEqual(notes), { timeout: 30_000 });
  });

  test('shared topics are for members, and a private one for its owner', async () => {
    const [anna, ben] = [await createMember(context), await createMember(context)];
    expect((await join(anna.token, 'lounge')).status).toBe('SUBSCRIBED');
    expect((await join(anna.token, userTopic(ben.id))).status).toBe('CHANNEL_ERROR');
    expect((await join('no token', 'community')).status).toBe('CHANNEL_ERROR');
  });

  test('a client cannot send', async () => {
    const { token } = await createMember(context);
    const { received } = await join(token, 'community');
    const socket = new WebSocket(`${url}/realtime/v1/websocket`);
    await once(socket, 'open');
    socket.send(
      JSON.stringify(['1', '1', 'realtime:community', 'broadcast', { event: 'note', payload: {} }]),
    );
    expect(String(await once(socket, 'message'))).toContain('Clients only receive');
    socket.close();
    await publish(context.db, 'community', note, { from: 'server' });
    await vi.waitFor(() => expect(received).toEqual([{ from: 'server' }]), { timeout: 30_000 });
  });

  test('clients are made to reconnect when messages may have been missed', async () => {
    const socket = new WebSocket(`${url}/realtime/v1/websocket`);
    await once(socket, 'open');
    await sql`
      select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and query like 'listen %'
    `.execute(context.db);
    expect((await once(socket, 'close'))[0]).toBe(1006);
  });

  test('no text makes the frame parser throw or invent a frame', async () => {
    const texts = fc.oneof(
      fc.string(),
      fc.json(),
      fc.array(fc.jsonValue(), { minLength: 5, maxLength: 5 }).map((parts) => JSON.stringify(parts)),
    );
    await fc.assert(
      fc.property(texts, (text) => {
        const frame = parseFrame(text);
        return !frame || frame.channel === JSON.parse(text)[2];
      }),
      { seed: 1 },
    );
  });
});

test('metrics name routes by pattern, never by id', async () => {
  const { id, token } = await createMember(context);
  await fetch(`${url}/functions/v1/api/members/${id}`, { headers: { authorization: `Bearer ${token}` } });
  const metrics = await (await fetch(`${url}/metrics`)).text();
  expect(metrics).toContain('route="/functions/v1/api/members/:id",status="200"');
  expect(metrics).not.toContain(id);
});
