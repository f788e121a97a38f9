import { parseRegistration } from '@spotter/domain/aircraft/registration';
import { sql } from 'kysely';
import Papa from 'papaparse';
import type { Db } from '../../../core/database/connect.ts';

/** The lists also hold private people's aircraft. Their tags and categories are never read: some are insults. */
const STATE_OPERATOR =
  /\b(air ?force|army|navy|naval|marines?|military|armed|defen[cs]e|guard|air (component|corps|wing)|luftwaffe|nato|us[amn][fc]?|gov(ernment)?|ministry|president(ial)?|republic of|state of|royal (squadron|flight)|(amiri|emiri|rulers?|special) flight)\b/i;

function rowsOf(csv: string, isMilitary: boolean) {
  const { data } = Papa.parse<Partial<Record<string, string>>>(csv, {
    header: true,
    transformHeader: (name) => name.replace(/^[$#]+/, ''),
  });
  const rows = data.flatMap(({ ICAO: hex = '', Registration = '', Operator = '', 'ICAO Type': type = '' }) =>
    /^[0-9a-f]{6}$/i.test(hex) && STATE_OPERATOR.test(Operator)
      ? {
          hex: hex.toLowerCase(),
          registration: parseRegistration(Registration),
          type: /^[A-Z0-9]{2,4}$/.test(type) ? type : null,
          is_military: isMilitary,
        }
      : [],
  );
  if (rows.length === 0) throw new Error('The answer is not a list of state aircraft. The old one stays.');
  return rows;
}

/** From plane-alert-db's two lists. */
export async function saveStateAircraft(tx: Db, government: string, military: string) {
  const rows = new Map(
    [...rowsOf(government, false), ...rowsOf(military, true)].map((row) => [row.hex, row]),
  );
  await tx.deleteFrom('private.stateAircraft').execute();
  await sql`
    insert into private.state_aircraft
    select * from json_populate_recordset(null::private.state_aircraft, ${JSON.stringify([...rows.values()])}::json)
  `.execute(tx);
  // A serial that several countries use names no one aircraft.
  await sql`
    insert into public.aircraft as known (registration, type, icao24, owner)
    select min(registration), min(type), min(hex), 'state' from private.state_aircraft where registration is not null
    group by private.registration_key(registration) having count(*) = 1
    on conflict (key) do update set owner = 'state', icao24 = excluded.icao24, type = coalesce(known.type, excluded.type)
    where known.icao24 is null or known.icao24 = excluded.icao24
  `.execute(tx);
}
