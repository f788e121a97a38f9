import { typeByIcao } from '@spotter/domain/aircraft/aircraft-types';
import { parseRegistration, registrationKey } from '@spotter/domain/aircraft/registration';
import type { Report } from '@spotter/domain/positions/report';
import type { Airframe, Followed } from '@spotter/domain/positions/track';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

export interface Heard extends Report {
  heardBy: Followed['heardBy'];
}

interface Listed {
  hex: string;
  registration: string | null;
  type: string | null;
  airline: string | null;
  isState: boolean;
  isPrivate: boolean;
  /** The tables, or the operator's feed, give the reported registration to another address. */
  isDisputed: boolean;
}

const keyOf = ({ registration }: Pick<Report, 'registration'>) =>
  registration && registrationKey(registration);

async function lookUp(db: Db, reports: Heard[]) {
  const { rows } = await sql<Listed>`
    select distinct on (hex) hex, coalesce(state.registration, listed.registration) as registration,
      coalesce(state.type, listed.type, named.type) as type, coalesce(listed.airline, named.airline) as airline,
      state.hex is not null as is_state,
      hidden.hex is not null or coalesce('private' in (listed.owner, named.owner), false) as is_private,
      coalesce(named.icao24 <> hex, false) as is_disputed
    from unnest(${reports.map(({ hex }) => hex)}::text[], ${reports.map(keyOf)}::text[]) as heard (hex, key)
    left join private.state_aircraft state using (hex)
    left join private.hidden_aircraft hidden using (hex)
    left join public.aircraft listed on listed.icao24 = hex
    left join public.aircraft named on named.key = heard.key
  `.execute(db);
  return new Map(rows.map((row) => [row.hex, row]));
}

/** Who each aircraft is, or nothing for a private one. A member's receiver only fills what nobody else knows. */
export async function identify(db: Db, reports: Heard[], known: Map<string, Followed>) {
  const listed = await lookUp(db, reports);
  return new Map(
    reports.flatMap((report): [string, Airframe][] => {
      const { hex, heardBy, isMilitary } = report;
      const [row, before] = [listed.get(hex), known.get(hex)];
      if (!row || row.isPrivate) return [];
      const claimed = heardBy === 'member' && row.isDisputed ? undefined : report;
      const accounts =
        heardBy === 'feed'
          ? [report, before, row]
          : [row.registration ? row : undefined, before, claimed, row];
      const first = (field: 'registration' | 'type') =>
        accounts.find((each) => each?.[field])?.[field] ?? null;
      const [registration, type] = [parseRegistration(first('registration') ?? ''), first('type')];
      const isState = Boolean(
        row.isState ||
        isMilitary ||
        before?.isState ||
        registration?.includes('+') ||
        typeByIcao(type)?.category === 'military',
      );
      return [[hex, { hex, registration, type, airline: row.airline, isState }]];
    }),
  );
}

/** Keeps what the operator's feed knows and a plain receiver does not: who asked for privacy, who is military, and whose address is which. */
export async function learnFrom(db: Db, reports: Report[], now: Date) {
  const named = [...new Map(reports.map((each) => [each.hex, each])).values()].filter(
    (each) => each.isPrivate || each.registration,
  );
  if (named.length === 0) return;
  const rows = named.map((each) => ({
    hex: each.hex,
    key: keyOf(each),
    hidden: each.isPrivate,
    military: each.isMilitary,
    type: each.type,
    registration: parseRegistration(each.registration ?? ''),
  }));
  await sql`
    with given as (
      select * from json_to_recordset(${JSON.stringify(rows)}::json) as given (
        hex text, key text, registration text, type text, hidden boolean, military boolean
      )
    ), flagged as (
      insert into private.hidden_aircraft (hex, flagged_at) select hex, ${now} from given where hidden
      on conflict (hex) do update set flagged_at = excluded.flagged_at
    ), untracked as (
      delete from private.tracks where hex in (select hex from given where hidden)
    ), forgotten as (
      delete from public.legs where registration_key in (select key from given where hidden)
    ), enlisted as (
      insert into public.aircraft as known (registration, type, icao24, owner)
      select distinct on (key) registration, type, hex, 'state' from given where military and not hidden and registration is not null
      on conflict (key) do update set owner = 'state' where known.owner is null and coalesce(known.icao24 = excluded.icao24, true)
    )
    update public.aircraft set icao24 = hex from given
    where aircraft.key = given.key and icao24 is distinct from hex and owner is null and not hidden and not military
  `.execute(db);
}
