import type pg from 'pg';
import { shippedLists, type ShippedList } from './shipped-lists.ts';

/** Gives a list's `apply` the rows that differ from those last loaded, each with what it was `before`. */
const CHANGED = `
  changed as (
    select given.key, given.value as shipped, last.shipped as before, last.key is null as is_new
    from jsonb_each($2) given left join private.shipped_rows last on (last.list, last.key) = ($1, given.key)
    where given.value is distinct from last.shipped
  ), remembered as (
    insert into private.shipped_rows (list, key, shipped) select $1, key, shipped from changed
    on conflict (list, key) do update set shipped = excluded.shipped
  )`;

/** A row that the release has not changed is left alone, whatever has become of it. */
export async function loadShippedData(client: pg.Client, lists?: ShippedList[]) {
  for (const { name, rows, apply } of lists ?? (await shippedLists())) {
    await client.query(`with ${CHANGED}, ${apply}`, [name, JSON.stringify(rows)]);
  }
}
