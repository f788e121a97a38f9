import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

// The engine itself is `private.queue_alerts`, so that a scan's matches never leave Postgres.

export const queueAllDue = (db: Db, memberId?: string) =>
  sql`select private.queue_alerts(true, ${memberId ?? null})`.execute(db);

export const queueUrgent = (db: Db) => sql`select private.queue_alerts(false)`.execute(db);

export const forgetPastAlerts = (db: Db) =>
  sql`
    with deliveries as (
      delete from private.alert_deliveries
      where expected_at < (select private.now()) - interval '2 days'
    ), looks as (
      delete from private.told_flights where not exists (select from sightings where id = sighting_id)
    )
    delete from private.held_alerts where not exists (
      select from sightings where id = sighting_id and expected_at > (select private.now()) - interval '2 days'
    )
  `.execute(db);
