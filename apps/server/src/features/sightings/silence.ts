import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { tellAdmins } from '../moderation/index.ts';

const KEY = 'silent-source:';

/** The sources that have failed, or had nothing to say, for hours. */
export const silentSources = (db: Db) =>
  db
    .selectFrom(sql<{ source: string; since: string }>`private.silent_sources()`.as('silent'))
    .selectAll()
    .execute();

/** Each admin hears once of each silence, and the notice goes when the source is back. */
export async function reportSilence(db: Db) {
  for (const { source } of await silentSources(db)) {
    await tellAdmins(db, {
      link: '/admin/flights',
      key: KEY + source,
      text: {
        de: { title: 'Keine Flugdaten', body: `${source} liefert seit Stunden nichts. Alarme bleiben aus.` },
        en: {
          title: 'No flight data',
          body: `${source} has given nothing for hours. Alerts are being missed.`,
        },
      },
    });
  }
  await sql`
    select private.withdraw_notice(${KEY} || source) from public.flight_source_health
    where source not in (select source from private.silent_sources())
  `.execute(db);
}
