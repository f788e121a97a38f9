import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream/promises';

const answer = (status: string, body = '') => `HTTP/1.1 ${status}\r\nconnection: close\r\n\r\n${body}`;

function* withoutEnd() {
  yield answer('200 OK');
  const spaces = Buffer.alloc(2 ** 20, ' ');
  for (;;) yield spaces;
}

const ANSWERS = {
  hangs: () => {},
  refuses: (socket: Socket) => socket.end(answer('503 Busy', '{"error": "Try later"}')),
  'sends a web page': (socket: Socket) => socket.end(answer('200 OK', '<html>\0 Please sign in')),
  'sends other JSON': (socket: Socket) => socket.end(answer('200 OK', '[{"data": -1}, null, "\\u0000"]')),
  'never stops sending': (socket: Socket) => pipeline(withoutEnd, socket).catch(() => {}),
};

export const FAULTS = Object.keys(ANSWERS) as (keyof typeof ANSWERS)[];

/** A loopback server that fails every request in one way. For mail, the server has to speak first. */
export async function startFaultyVendor(fault: keyof typeof ANSWERS, greeting?: string) {
  const sockets = new Set<Socket>();
  let hungUp = false;
  const server = createServer((socket) => {
    sockets.add(socket.on('error', () => {}));
    if (greeting) socket.write(greeting);
    socket.once('data', () => {
      server.emit('called');
      void (hungUp ? socket.destroy() : ANSWERS[fault](socket));
    });
  }).listen(0, '127.0.0.1');
  const called = once(server, 'called');
  await once(server, 'listening');

  /** Ends the calls that hang, and later ones at once, so that no test waits for a time limit. */
  function hangUp() {
    hungUp = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    called,
    hangUp,
    [Symbol.dispose]() {
      server.close();
      hangUp();
    },
  };
}
