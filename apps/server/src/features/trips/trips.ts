import { airlineOfFlight } from '@spotter/domain/aircraft/airlines';
import { parseFlightNumber } from '@spotter/domain/sightings/flight-number';
import { berlinDayOf } from '@spotter/domain/time/berlin';
import { AIRPORT_ZONE } from '@spotter/domain/time/zone';
import type { TripsQuery } from '@spotter/domain/trips/endpoints';
import type { Trip, TripInput } from '@spotter/domain/trips/trip';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import { paginate } from '../../core/database/paging.ts';
import type { Scope } from '../../core/http/implement.ts';
import { memberSummaries } from '../account/index.ts';
import { refuseUnknownAirports } from '../aircraft/index.ts';
import { toAttachment, type StoredAttachment } from '../attachments/index.ts';

type ListedTrip = Omit<Trip, 'traveller' | 'movements' | 'airlineIcao' | 'airlineName'> & {
  travellerId: string | null;
};

const MAX_PHOTOS = 24;

const listedTrips = (db: Db) => db.selectFrom(sql<ListedTrip>`private.listed_trips`.as('listed'));

/** A flight belongs to the day of its departure, and to the day on which it lands here. */
const tripDays = (from: string) =>
  sql<{ tripId: string; onDay: string }>`(
  select id as trip_id, day as on_day from public.trips where day >= ${from}
  union
  select trip_id, (expected_at at time zone ${AIRPORT_ZONE})::date from public.trip_movements
  where direction = 'arr' and expected_at >= ${from}::date::timestamp at time zone ${AIRPORT_ZONE}
)`.as('days');

async function toTrips(scope: Scope, rows: ListedTrip[]): Promise<Trip[]> {
  if (rows.length === 0) return [];
  const summaryOf = await memberSummaries(
    scope,
    rows.map(({ travellerId }) => travellerId),
  );
  const movements = await scope.db
    .selectFrom('tripMovements')
    .select(['tripId', 'direction', 'sightingId', 'airport', 'expectedAt', 'registration', 'typeIcao'])
    .where(
      'tripId',
      'in',
      rows.map(({ id }) => id),
    )
    .orderBy('expectedAt')
    .execute();
  return rows.map(({ travellerId, ...row }) => {
    const airline = airlineOfFlight(row.flightNo);
    return {
      ...row,
      airlineIcao: airline?.icao ?? null,
      airlineName: airline?.name ?? null,
      traveller: summaryOf(travellerId),
      movements: movements.flatMap(({ tripId, ...movement }) => (tripId === row.id ? [movement] : [])),
    };
  });
}

export async function listTrips(scope: Scope, query: TripsQuery) {
  const { from = berlinDayOf(scope.now), mine, sighting } = query;
  let trips = listedTrips(scope.db).selectAll();
  trips = sighting
    ? trips.where(
        'id',
        'in',
        scope.db.selectFrom('tripMovements').select('tripId').where('sightingId', '=', sighting),
      )
    : trips.where('id', 'in', scope.db.selectFrom(tripDays(from)).select('tripId'));
  if (mine) trips = trips.where('mine', '=', true);
  const page = await paginate(trips, query, ['listed.day', 'listed.id'], 'asc');
  return { ...page, items: await toTrips(scope, page.items) };
}

export async function tripById(scope: Scope, id: string) {
  const row = await listedTrips(scope.db).selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  return (await toTrips(scope, [row]))[0] as Trip;
}

export const countTripsByDay = (db: Db, { month, mine = false }: { month: string; mine?: boolean }) =>
  listedTrips(db)
    .innerJoin(tripDays(`${month}-01`), 'days.tripId', 'listed.id')
    .select(['onDay as day', (eb) => eb.fn.countAll<number>().as('count')])
    .where('onDay', '<', sql<string>`(${`${month}-01`}::date + interval '1 month')::date`)
    .$if(mine, (trips) => trips.where('mine', '=', true))
    .groupBy('onDay')
    .orderBy('onDay')
    .execute();

export async function photosOfTrip(scope: Scope, id: string) {
  const { rows } = await sql<{ postId: string; file: StoredAttachment }>`
    select post_id, media -> 0 as file from private.trip_photos join public.posts on posts.id = post_id
    where trip_id = ${id} order by published_at desc limit ${MAX_PHOTOS}
  `.execute(scope.db);
  return rows.map(({ postId, file }) => ({ postId, file: toAttachment(scope, file) }));
}

export async function saveTrip(db: Db, id: string, input: TripInput) {
  await refuseUnknownAirports(db, { fromAirport: input.fromAirport, toAirport: input.toAirport });
  const airline = airlineOfFlight(input.flightNo);
  const trip = {
    ...input,
    callsign: airline ? `${airline.icao}${parseFlightNumber(input.flightNo)?.number}` : null,
  };
  await db
    .insertInto('trips')
    .values({ id, ...trip })
    .onConflict((known) => known.column('id').doUpdateSet(trip))
    .execute();
}
