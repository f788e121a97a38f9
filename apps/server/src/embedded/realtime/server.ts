import type { Server } from 'node:http';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import { WebSocketServer, type WebSocket } from 'ws';
import type { Context } from '../../core/context.ts';
import { listen } from '../../core/database/listen.ts';
import { tokenVerifier } from '../../core/http/token.ts';
import { createHub } from './hub.ts';

const MAX_FRAME_BYTES = 16 * 1024;
const PING_MS = 30_000;

interface Broadcast {
  topic: string;
  event: string;
  payload: unknown;
}

/** Relays what `realtime.send` notifies to supabase-js clients. Every process hears every message. */
export async function startRealtime(context: Context, http: Server) {
  const hub = createHub(async (token) => {
    try {
      const { sub, exp = 0 } = await context.use(tokenVerifier)(token);
      return { memberId: sub, expiresAt: exp * 1000 };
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
  }, PING_MS);

  async function relay(notice: string) {
    let message = JSON.parse(notice) as Broadcast | { id: number };
    if ('id' in message) {
      const { rows } = await sql<{ message: string }>`
        select message from realtime.long_messages where id = ${message.id}
      `.execute(context.db);
      message = JSON.parse(rows[0]?.message ?? '') as Broadcast;
    }
    hub.broadcast(message.topic, message.event, message.payload);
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
      sockets.close();
      disconnectAll();
      await stopListening();
    },
  };
}
