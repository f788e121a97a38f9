import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** No endpoint writes these tables: the worker does, from what vendors answer or fail to answer. */
export const fetchedRows = (db: Db) =>
  sql`
    insert into public.airport_weather (airport, report) values ('JFK', '{}');
    insert into public.place_imports (airport, source, failed, due_at) values ('FRA', 'osm', false, now());
    insert into private.erasures (member_id, steps) values (gen_random_uuid(), '{}')
  `.execute(db);
