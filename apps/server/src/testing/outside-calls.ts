import { Socket } from 'node:net';
import { networkInterfaces } from 'node:os';

const OWN_HOSTS = new Set([
  'localhost',
  ...Object.values(networkInterfaces()).flatMap((addresses = []) => addresses.map(({ address }) => address)),
]);

const refused: string[] = [];

/** `net.connect` passes its options inside a list, and `pg` passes a port and a host. */
function hostOf([first, second]: unknown[]) {
  const [options] = [first].flat() as { host?: string; path?: string }[];
  if (typeof options === 'object') return options.path ? undefined : options.host;
  return typeof second === 'string' ? second : undefined;
}

// `fetch`, TLS, mail and the database all come through here, before any name is looked up.
const { connect } = Socket.prototype;
Socket.prototype.connect = function (this: Socket, ...args: unknown[]) {
  const host = hostOf(args);
  if (!host || OWN_HOSTS.has(host)) return Reflect.apply(connect, this, args) as Socket;
  refused.push(host);
  process.nextTick(() => this.destroy(new Error(`A test must not connect to ${host}.`)));
  return this;
};

/** Adapters get over a failed call, so refusing it alone would fail no test. */
export function expectNoOutsideCalls() {
  const hosts = new Set(refused.splice(0));
  if (hosts.size > 0) throw new Error(`The test tried to connect to ${[...hosts].join(', ')}.`);
}
