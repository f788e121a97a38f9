import type { ImportedSpot, ImportOutcome } from '@spotter/domain/spots/spot';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** Adds the spots that are new. One counts as known if its airport has a spot of that name, so a file can be sent again. */
export async function importSpots(db: Db, spots: ImportedSpot[], { dryRun }: { dryRun: boolean }) {
  const { rows: outcomes } = await sql<ImportOutcome>`
    with given as (
      select position, (spot ->> 'line')::int as line, spot ->> 'name' as name,
        private.airport_near((spot ->> 'lat')::float8, (spot ->> 'lng')::float8) as airport
      from jsonb_array_elements(${JSON.stringify(spots)}) with ordinality as listed (spot, position)
    )
    select line, name, airport, case
      when airport is null then 'no_airport'
      when row_number() over (partition by airport, private.search_words(name) order by position) > 1
        or (airport, private.search_words(name)) in (select airport, private.search_words(name) from spots) then 'known'
      else 'new'
    end as outcome
    from given order by position
  `.execute(db);

  const added = spots.filter((_, position) => outcomes[position]?.outcome === 'new');
  if (!dryRun && added.length > 0) {
    const rows = added.map((spot) => ({ ...spot, line: undefined, id: crypto.randomUUID() }));
    await db.insertInto('spots').values(rows).execute();
  }
  return outcomes;
}
