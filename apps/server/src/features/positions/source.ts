import { registrationKey } from '@spotter/domain/aircraft/registration';
import { isOff, movementsOf, RECENT_MS } from '@spotter/domain/positions/movements';
import type { Followed } from '@spotter/domain/positions/track';
import type { FlightRecord, Position } from '@spotter/domain/sightings/flight-record';
import { HOUR_MS } from '@spotter/domain/time/units';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import type { FlightSource } from '../../services/flights/source.ts';
import { aircraftFeed } from './feed.ts';
import { followAircraft } from './follow.ts';
import { askForTables } from './tables/refresh.ts';
import { readTracks } from './tracks.ts';

/** Any longer after its time, an aircraft that is far away may have landed and left again. */
const OVERDUE_MINUTES = 20;
/** No aircraft leaves one airport twice within this time. */
const SAME_TAKE_OFF_MS = HOUR_MS;

/** The arrivals whose aircraft is now seen to go elsewhere, as diverted. One that is not seen stays. */
async function retractions(db: Db, aircraft: Followed[], now: Date): Promise<FlightRecord[]> {
  const awaited = await db
    .selectFrom('sightings')
    .select([
      'airport',
      'scheduledAt',
      'estimatedAt',
      'callsign',
      'registration',
      'farAirport',
      'position',
      'certainty',
    ])
    .where('direction', '=', 'arr')
    .where('status', '=', 'airborne')
    .where('position', 'is not', null)
    .where('expectedAt', '>=', subMinutes(now, OVERDUE_MINUTES).toISOString())
    .$narrowType<{ position: Position; certainty: 'confirmed' | 'likely' }>()
    .execute();
  const byKey = new Map(
    aircraft.map(({ registration, track }) => [registration && registrationKey(registration), track]),
  );
  const byCallsign = new Map(aircraft.map(({ track }) => [track.flight?.callsign, track]));

  return awaited.flatMap((arrival) => {
    const { registration, callsign } = arrival;
    const track = registration
      ? byKey.get(registrationKey(registration))
      : callsign && byCallsign.get(callsign);
    return track && isOff(arrival, track) ? { ...arrival, direction: 'arr', status: 'diverted' } : [];
  });
}

/** For each aircraft, whether a forecast or a tip awaits its departure from an airport at about that time. */
async function guessedDepartures(db: Db, now: Date) {
  const guesses = await db
    .selectFrom('sightings')
    .select(['airport', 'registrationKey', 'expectedAt'])
    .where((eb) => eb.and({ direction: 'dep', status: 'scheduled', inferred: true }))
    .where('expectedAt', '>', new Date(+now - RECENT_MS - SAME_TAKE_OFF_MS).toISOString())
    .where('expectedAt', '<', new Date(+now + SAME_TAKE_OFF_MS).toISOString())
    .execute();
  const byAircraft = Map.groupBy(guesses, (guess) => guess.registrationKey);
  return ({ registration }: Followed) =>
    (airport: string, takeOff: string) =>
      !!byAircraft
        .get(registrationKey(registration ?? ''))
        ?.some(
          (guess) =>
            guess.airport === airport &&
            Math.abs(Date.parse(guess.expectedAt) - Date.parse(takeOff)) < SAME_TAKE_OFF_MS,
        );
}

/** Turns the aircraft that the operator's feed and the members' receivers follow into arrivals and departures. */
export const positionSource = (context: Context): FlightSource => ({
  name: context.use(aircraftFeed)?.name ?? 'receivers',
  kind: 'live',
  async read({ now }) {
    const { db } = context;
    const missing = await askForTables(context, now);
    const { problems } = await followAircraft({ ...context, clock: { now: () => now } });
    const aircraft = await readTracks(db, sql`seen_at >= ${new Date(+now - RECENT_MS)}`);
    const guessesOf = await guessedDepartures(db, now);
    const flights = aircraft.flatMap((each) => movementsOf(each, +now, guessesOf(each)));
    return {
      flights: [...flights, ...(await retractions(db, aircraft, now))],
      problems: [...problems, ...missing],
    };
  },
});

/** With no feed of the operator's, positions are a source only while a member's receiver sends some. */
export async function receiversAlone(context: Context) {
  const { db, settings, clock, use } = context;
  if (!settings.ADSB || use(aircraftFeed)) return [];
  const since = new Date(+clock.now() - RECENT_MS).toISOString();
  const push = await db
    .selectFrom('private.receiverPushes')
    .select('slot')
    .where('receivedAt', '>=', since)
    .limit(1)
    .executeTakeFirst();
  return push ? [positionSource(context)] : [];
}
