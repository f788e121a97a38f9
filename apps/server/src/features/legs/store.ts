import { registrationKey } from '@spotter/domain/aircraft/registration';
import { SAME_LEG_MINUTES, type Leg } from '@spotter/domain/legs/leg';
import { isPrivatelyOwned, type Owner } from '@spotter/domain/legs/ownership';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

const BATCH_LEGS = 10_000;

/** Gives `Leg`s. Narrow it by the columns of `legs`, where `firstAt` is the take-off, or else the landing. */
export const selectLegs = (db: Db) =>
  db
    .selectFrom('legs')
    .select([
      'registration',
      'typeIcao',
      'callsign',
      'flightNo',
      'fromAirport as from',
      'toAirport as to',
      'takeOff',
      'landing',
      'takeOffRunway',
      'landingRunway',
    ]);

async function ownersOf(db: Db, legs: Leg[]) {
  const keys = [...new Set(legs.map(({ registration }) => registrationKey(registration)))];
  const rows = await db
    .selectFrom('aircraft')
    .select(['key', 'owner'])
    .where('key', '=', sql<string>`any (${keys})`)
    .$castTo<{ key: string; owner: Owner | null }>()
    .execute();
  return new Map(rows.map(({ key, owner }) => [key, owner]));
}

const MARGIN = sql`make_interval(mins => ${SAME_LEG_MINUTES})`;

const write = (db: Db, legs: Leg[]) =>
  sql`
    with given as (
      select given.*, (
        select id from public.legs where registration_key = private.registration_key(given.registration)
          and take_off is not null and first_at between given.take_off - ${MARGIN} and given.take_off + ${MARGIN}
        union all
        select id from public.legs where registration_key = private.registration_key(given.registration)
          and landing between given.landing - ${MARGIN} and given.landing + ${MARGIN}
        limit 1
      ) as known_id
      from rows from (json_to_recordset(${JSON.stringify(legs)}::json) as (
        registration text, "typeIcao" text, callsign text, "flightNo" text, "from" text, "to" text,
        "takeOff" timestamptz, landing timestamptz, "takeOffRunway" text, "landingRunway" text
      )) given (
        registration, type_icao, callsign, flight_no, from_airport, to_airport, take_off, landing, take_off_runway, landing_runway
      )
    ), completed as (
      update public.legs known set
        type_icao = coalesce(known.type_icao, given.type_icao),
        callsign = coalesce(known.callsign, given.callsign),
        flight_no = coalesce(known.flight_no, given.flight_no),
        from_airport = coalesce(known.from_airport, given.from_airport),
        -- Until a landing, the destination is only the route's guess.
        to_airport = case when known.landing is null then coalesce(given.to_airport, known.to_airport) else known.to_airport end,
        take_off = coalesce(known.take_off, given.take_off),
        landing = coalesce(known.landing, given.landing),
        take_off_runway = coalesce(known.take_off_runway, given.take_off_runway),
        landing_runway = coalesce(known.landing_runway, given.landing_runway)
      from given
      where known.id = given.known_id
        and (coalesce(known.landing, given.landing) < coalesce(known.take_off, given.take_off)) is not true
    )
    insert into public.legs (
      registration, type_icao, callsign, flight_no, from_airport, to_airport, take_off, landing, take_off_runway, landing_runway
    )
    select registration, type_icao, callsign, flight_no, from_airport, to_airport, take_off, landing, take_off_runway, landing_runway
    from given where known_id is null
    on conflict do nothing
  `.execute(db);

/**
 * Keeps the legs of all but private aircraft, and says how many it kept. Safe to repeat: a leg that is known by
 * either of its times only has its blanks filled.
 */
export async function storeLegs(db: Db, legs: (Leg & { owner?: Owner })[]) {
  const owners = await ownersOf(db, legs);
  const kept = legs.filter(
    (leg) => !isPrivatelyOwned(leg, owners.get(registrationKey(leg.registration)) ?? leg.owner),
  );
  for (let start = 0; start < kept.length; start += BATCH_LEGS)
    await write(db, kept.slice(start, start + BATCH_LEGS));
  return kept.length;
}
