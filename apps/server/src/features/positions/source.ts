import { registrationKey } from '@spotter/domain/aircraft/registration';
import { isOff, movementsOf, RECENT_MS } from '@spotter/domain/positions/movements';
import type { Followed } from '@spotter/domain/positions/track';
import type { FlightRecord, Position } from '@spotter/domain/sightings/flight-record';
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

/** Turns the aircraft that the operator's feed and the members' receivers follow into arrivals and departures. */
export const positionSource = (context: Context): FlightSource => ({
  name: context.use(aircraftFeed)?.name ?? 'receivers',
  kind: 'live',
  async read({ now }) {
    const { db } = context;
    const missing = await askForTables(context, now);
    const { problems } = await followAircraft({ ...context, clock: { now: () => now } });
    const aircraft = await readTracks(db, sql`seen_at >= ${new Date(+now - RECENT_MS)}`);
    const flights = aircraft.flatMap((each) => movementsOf(each, +now));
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
