import { once } from 'node:events';
import { connect, createServer, Socket } from 'node:net';
import { expect, test, vi } from 'vitest';
import { expectNoOutsideCalls } from './outside-calls.ts';

/** Loopback on Linux, but no interface lists it, so it counts as another machine. */
const OTHER_HOST = '127.0.0.2';

test.runIf(process.platform === 'linux').each([
  ['fetch', (port) => fetch(`http://${OTHER_HOST}:${port}`)],
  ['TLS', (port) => fetch(`https://${OTHER_HOST}:${port}`)],
  ['options', (port) => once(connect({ host: OTHER_HOST, port }), 'connect')],
  ['port and host', (port) => once(new Socket().connect(port, OTHER_HOST), 'connect')],
])('a connection to another machine by %s is not made, and fails its test', async (_, open) => {
  const reached = vi.fn((socket) => socket.destroy());
  await using other = createServer(reached).listen(0, OTHER_HOST);
  await once(other, 'listening');
  await expect(open(other.address().port)).rejects.toThrow();
  expect(reached).not.toHaveBeenCalled();
  expect(expectNoOutsideCalls).toThrow(OTHER_HOST);
});
