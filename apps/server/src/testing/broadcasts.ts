import { sql } from 'kysely';
import type { Context } from '../core/context.ts';
import { listen } from '../core/database/listen.ts';

interface Broadcast {
  topic: string;
  event: string;
  payload: unknown;
}

const MARKER = 'caught up';

export async function recordBroadcasts(context: Context) {
  const received: Broadcast[] = [];
  let caughtUp = () => {};
  const stop = await listen(context, 'realtime', (message) =>
    message === MARKER ? caughtUp() : received.push(JSON.parse(message) as Broadcast),
  );

  /** Notifications arrive in commit order, so all earlier ones are here once the marker is. */
  async function take() {
    const marker = new Promise<void>((resolve) => (caughtUp = resolve));
    await sql`select pg_notify('realtime', ${MARKER})`.execute(context.db);
    await marker;
    return received.splice(0);
  }

  return { take, stop };
}
