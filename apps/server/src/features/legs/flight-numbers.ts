import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** A transponder sends only a callsign. Where a timetable lists the same movement, its leg gets the flight number. */
export const nameFlights = (db: Db, registrationKeys: string[]) =>
  sql`
    update public.legs set flight_no = s.flight_no from public.sightings s
    where legs.registration_key = any (${registrationKeys}) and legs.first_at > private.now() - interval '1 day'
      and legs.flight_no is null and s.flight_no is not null and not s.inferred
      and (s.callsign = legs.callsign or s.registration_key = legs.registration_key and s.certainty = 'confirmed')
      and s.airport = case s.direction when 'arr' then to_airport else from_airport end
      and case s.direction when 'arr' then landing else take_off end
        between s.expected_at - interval '30 minutes' and s.expected_at + interval '45 minutes'
  `.execute(db);
