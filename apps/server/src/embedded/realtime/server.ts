import type { Server } from 'node:http';
import { sessionEnded } from '@spotter/domain/account/broadcasts';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../../core/context.ts';
import { listen } from '../../core/database/listen.ts';
import { tokenVerifier } from '../../core/http/token.ts';
import { createHub } from './hub.ts';

const MAX_FRAME_BYTES = 16 * 1024;
const PING_MS = 30_000;
const SWEEP_MS = 2000;

interface Broadcast {
  topic: string;
  event: string;
  payload: unknown;
}

/** Relays what `realtime.send` notifies to supabase-js clients. Every process hears every message. */
export async function startRealtime(context: Context, http: Server) {
  const hub = createHub(async (token) => {
    try {
      const { sub, exp = 0, session_id: sessionId } = await context.use(tokenVerifier)(token);
      const session = sql`select from auth.sessions where id = ${sessionId}`;
      if (sessionId && (await session.execute(context.db)).rows.length === 0) return undefined;
      return { memberId: sub, sessionId, expiresAt: exp * 1000 };
    } catch (error) {
      if (error instanceof ApiError) return undefined;
      throw error;
    }
  });

  const sockets = new WebSocketServer({
    server: http,
    path: '/realtime/v1/websocket',
    maxPayload: MAX_FRAME_BYTES,
  });
  const silent = new WeakSet<WebSocket>();
  sockets.on('connection', (socket) => hub.accept(socket.on('pong', () => silent.delete(socket))));
  const pings = setInterval(() => {
    for (const socket of sockets.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
    // They hold members' words, and every process has read them long since.
    sql`delete from realtime.long_messages where created_at < now() - interval '30 seconds'`
      .execute(context.db)
      .catch((err: unknown) => context.log.warn({ err }, 'Long broadcasts were not cleared'));
  }, PING_MS);
  const sweeps = setInterval(hub.dropStrangers, SWEEP_MS);

  async function relay(notice: string) {
    let message = JSON.parse(notice) as Broadcast | { id: number };
    if ('id' in message) {
      const { rows } = await sql<{ message: string }>`
        select message from realtime.long_messages where id = ${message.id}
      `.execute(context.db);
      message = JSON.parse(rows[0]?.message ?? '') as Broadcast;
    }
    hub.broadcast(message.topic, message.event, message.payload);
    if (message.event === sessionEnded.name)
      hub.endSession((message.payload as { sessionId: string }).sessionId);
  }

  // Apps refetch after a reconnect, which makes up for what was missed.
  const disconnectAll = () => sockets.clients.forEach((socket) => socket.terminate());
  let previous = Promise.resolve();
  const stopListening = await listen(
    context,
    'realtime',
    (notice) => {
      previous = previous.then(() => relay(notice)).catch(() => context.log.warn('A broadcast was lost'));
    },
    disconnectAll,
  );

  return {
    connections: () => sockets.clients.size,
    async stop() {
      clearInterval(pings);
      clearInterval(sweeps);
      sockets.close();
      disconnectAll();
      await stopListening();
    },
  };
}
