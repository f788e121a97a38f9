import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';

/** Those of the airports where no movement can become known. The API may run without the worker's settings. */
export async function unscannedAmong({ db, settings }: Pick<Context, 'db' | 'settings'>, airports: string[]) {
  const { rows } = await sql<{ code: string }>`
    select asked as code
    from unnest(${airports}::text[]) as asked left join public.airports a on a.code = asked, public.scan_state state,
      coalesce(${settings.SCAN_AIRPORTS ?? null}::text[], state.airports) as chosen
    where (asked = any (chosen) or a.watched and (chosen is null or not a.scanned)) is not true
  `.execute(db);
  return rows.map(({ code }) => code);
}
