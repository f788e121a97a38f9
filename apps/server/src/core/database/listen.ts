import pg from 'pg';
import type { Context } from '../context.ts';

const RECONNECT_MS = 1000;

/** Listens on a NOTIFY channel until the returned function is called. `onGap` follows a reconnect: messages were missed. */
export async function listen(
  { settings, log }: Context,
  channel: string,
  onMessage: (payload: string) => void,
  onGap?: () => void,
) {
  let client: pg.Client;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  async function open() {
    client = new pg.Client(settings.DATABASE_URL);
    client.on('notification', ({ payload }) => onMessage(payload ?? ''));
    client.on('error', (err) => log.warn({ err, channel }, 'A listening connection failed'));
    client.once('end', () => {
      if (stopped) return;
      timer = setTimeout(() => open().then(onGap, () => client.end()), RECONNECT_MS);
    });
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
  }

  await open();
  return async () => {
    stopped = true;
    clearTimeout(timer);
    await client.end();
  };
}
