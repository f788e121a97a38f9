import type { Broadcast, Topic } from '@spotter/domain/api/broadcast';
import { sql } from 'kysely';
import type { Db } from './database/connect.ts';

/** Broadcasts when the transaction commits. Delivery is a hint: apps refetch after a reconnect. */
export async function publish<Payload>(
  db: Db,
  topics: Topic | Topic[],
  event: Broadcast<Payload>,
  payload: NoInfer<Payload>,
) {
  await sql`
    select private.publish(topic, ${event.name}, ${JSON.stringify(payload)}::jsonb)
    from unnest(${[topics].flat()}::text[]) as topic
  `.execute(db);
}
