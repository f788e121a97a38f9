import { regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import { userTopic } from '@spotter/domain/api/broadcast';
import { fenceTopic } from '@spotter/domain/fence/broadcasts';
import type { WebSocket } from 'ws';
import { recent } from '../../core/recent.ts';
import { broadcastFrame, channelOf, closeFrame, parseFrame, replyFrame, type Frame } from './frames.ts';

export interface Listener {
  memberId: string;
  sessionId?: string;
  expiresAt: number;
}

const SHARED_TOPICS = ['community', 'lounge', ...regionalAirports.map(({ code }) => fenceTopic(code))];
const MAX_UNSENT_BYTES = 1024 * 1024;
const MAX_WAITING_FRAMES = 100;
const PROTOCOL_ERROR = 1002;
const POLICY_VIOLATION = 1008;
/** How long a socket may stay without a valid token. */
const GRACE_MS = 10_000;

const mayJoin = ({ memberId }: Listener, channel: string) =>
  [userTopic(memberId), ...SHARED_TOPICS].some((topic) => channelOf(topic) === channel);

/** Keeps track of who listens to which topic. Clients only receive. */
export function createHub(identify: (token: string) => Promise<Listener | undefined>) {
  const channels = new Map<string, Map<WebSocket, { join: Frame; expiresAt: number }>>();
  const visitors = new Map<WebSocket, { sessionIds: Set<string | undefined>; expiresAt: number }>();
  /** For a join whose token was checked just before its session ended. */
  const endedSessions = recent<true>(10_000);

  function leave(socket: WebSocket, channel: string) {
    const sockets = channels.get(channel);
    sockets?.delete(socket);
    if (sockets?.size === 0) channels.delete(channel);
  }

  function dismiss(socket: WebSocket, join: Frame) {
    leave(socket, join.channel);
    socket.send(closeFrame(join));
  }

  async function admit(socket: WebSocket, join: Frame, token: string) {
    const listener = await identify(token);
    if (!listener || !mayJoin(listener, join.channel) || socket.readyState !== socket.OPEN) return false;
    if (listener.sessionId && endedSessions.get(listener.sessionId)) return false;
    const sessionIds = new Set(visitors.get(socket)?.sessionIds).add(listener.sessionId);
    visitors.set(socket, { sessionIds, expiresAt: listener.expiresAt });
    const sockets = channels.get(join.channel) ?? new Map();
    channels.set(join.channel, sockets.set(socket, { join, expiresAt: listener.expiresAt }));
    return true;
  }

  async function answer(socket: WebSocket, frame: Frame, joined: Set<string>) {
    const join = channels.get(frame.channel)?.get(socket)?.join;
    switch (frame.event) {
      case 'heartbeat':
        return socket.send(replyFrame(frame));
      case 'phx_join':
        if (!(await admit(socket, frame, frame.token))) return socket.send(replyFrame(frame, 'Unauthorized'));
        joined.add(frame.channel);
        return socket.send(replyFrame(frame));
      case 'access_token':
        if (join && !(await admit(socket, join, frame.token))) dismiss(socket, join);
        return;
      case 'phx_leave':
        if (join?.joinRef === frame.joinRef) leave(socket, frame.channel);
        return socket.send(replyFrame(frame));
      default:
        return socket.send(replyFrame(frame, 'Clients only receive'));
    }
  }

  function accept(socket: WebSocket) {
    const joined = new Set<string>();
    visitors.set(socket, { sessionIds: new Set(), expiresAt: Date.now() });
    let previous = Promise.resolve();
    let waiting = 0;
    socket.on('message', (data) => {
      const frame = parseFrame(String(data));
      if (!frame || ++waiting > MAX_WAITING_FRAMES) return socket.close(PROTOCOL_ERROR);
      // In order, so that a leave cannot overtake the join whose token is still being checked.
      previous = previous
        .then(() => answer(socket, frame, joined))
        .catch(() => socket.terminate())
        .finally(() => waiting--);
    });
    socket.on('close', () => {
      visitors.delete(socket);
      joined.forEach((channel) => leave(socket, channel));
    });
    socket.on('error', () => socket.terminate());
  }

  function broadcast(topic: string, event: string, payload: unknown) {
    const sockets = channels.get(channelOf(topic));
    if (!sockets) return;
    const frame = Buffer.from(broadcastFrame(topic, event, payload));
    const now = Date.now();
    for (const [socket, { join, expiresAt }] of sockets) {
      if (expiresAt <= now) dismiss(socket, join);
      else if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
      else socket.send(frame, { binary: false });
    }
  }

  function endSession(sessionId: string) {
    endedSessions.keep(sessionId, true);
    for (const [socket, { sessionIds }] of visitors)
      if (sessionIds.has(sessionId)) socket.close(POLICY_VIOLATION);
  }

  function dropStrangers() {
    for (const [socket, { expiresAt }] of visitors) if (expiresAt + GRACE_MS < Date.now()) socket.terminate();
  }

  return { accept, broadcast, endSession, dropStrangers };
}
