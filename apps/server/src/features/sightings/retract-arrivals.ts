import { airportByCode } from '@spotter/domain/aircraft/airports';
import { registrationKey } from '@spotter/domain/aircraft/registration';
import { normalizeFlightNumber } from '@spotter/domain/sightings/flight-number';
import type { FlightRecord, Position } from '@spotter/domain/sightings/flight-record';
import { goesElsewhere } from '@spotter/domain/sightings/inbound';
import { subMinutes } from 'date-fns/subMinutes';
import type { Db } from '../../core/database/connect.ts';
import type { TrackedAircraft } from '../../services/flights/aircraft-json.ts';

/** Any longer after its time, an aircraft that is far away may have landed and left again. */
const OVERDUE_MINUTES = 20;

/** The inferred arrivals whose aircraft is now seen to go elsewhere, as diverted. One that is not seen stays. */
export async function retractArrivals(
  db: Db,
  aircraft: TrackedAircraft[],
  now: Date,
): Promise<FlightRecord[]> {
  const awaited = await db
    .selectFrom('sightings')
    .select(['airport', 'scheduledAt', 'estimatedAt', 'callsign', 'registration', 'farAirport', 'position'])
    .where('inferred', '=', true)
    .where('status', '=', 'airborne')
    .where('expectedAt', '>=', subMinutes(now, OVERDUE_MINUTES).toISOString())
    .$narrowType<{ position: Position }>()
    .execute();

  return awaited.flatMap((arrival) => {
    const same = aircraft.find(({ registration, callsign }) =>
      registration && arrival.registration
        ? registrationKey(registration) === registrationKey(arrival.registration)
        : normalizeFlightNumber(callsign) === arrival.callsign,
    );
    const seen = same?.flying ?? same?.onGround;
    const airport = airportByCode(arrival.airport);
    const isGone =
      seen && airport && seen.at > arrival.position.at && goesElsewhere(seen, arrival.position, airport);
    return isGone ? { ...arrival, direction: 'arr', status: 'diverted' } : [];
  });
}
