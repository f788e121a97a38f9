import pg from 'pg';
import type { Context } from '../context.ts';

const RECONNECT_MS = 1000;

/** Listens on a NOTIFY channel until the returned function is called. What is sent while `onLost` applies is missed. */
export async function listen(
  { settings, log }: Context,
  channel: string,
  onMessage: (payload: string) => void,
  onLost?: () => void,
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
      onLost?.();
      timer = setTimeout(() => open().catch(() => client.end()), RECONNECT_MS);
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
