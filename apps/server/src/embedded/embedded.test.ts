import { once } from 'node:events';
import { defineBroadcast, userTopic } from '@spotter/domain/api/broadcast';
import { createClient } from '@supabase/supabase-js';
import * as fc from 'fast-check';
import { sql } from 'kysely';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { publish } from '../core/broadcast.ts';
import { createMember } from '../testing/members.ts';
import { startSignInServer } from '../testing/sign-in.ts';
import { parseFrame } from './realtime/frames.ts';

const server = await startSignInServer();
const { url, context } = server;

const clients = [];
function newClient(options = {}) {
  clients.push(
    createClient(url, 'key', { auth: { persistSession: false, autoRefreshToken: false }, ...options }),
  );
  return clients.at(-1);
}

afterAll(async () => {
  await Promise.all(clients.map((client) => client.realtime.disconnect()));
  await server.stop();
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
  const metrics = await (
    await fetch(`${url}/metrics`, { headers: { authorization: `Bearer ${context.settings.METRICS_TOKEN}` } })
  ).text();
  expect(metrics).toContain('route="/functions/v1/api/members/:id",status="200"');
  expect(metrics).not.toContain(id);
  expect(metrics).toContain('# TYPE spotter_flight_source_silent gauge');
});
