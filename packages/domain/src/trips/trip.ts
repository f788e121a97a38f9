import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import { airportCode, day, id, instant } from '../api/schemas.ts';
import { parseFlightNumber } from '../sightings/flight-number.ts';
import { direction } from '../sightings/flight-record.ts';

export const audience = z.enum(['nobody', 'friends', 'members']);

export const tripInput = z
  .object({
    flightNo: z
      .string()
      .max(20)
      .refine((text) => parseFlightNumber(text) !== null, { params: { code: 'invalid_flight_number' } })
      .overwrite((text) => parseFlightNumber(text)?.text ?? text),
    /** The day of departure, as on the ticket. */
    day,
    fromAirport: airportCode,
    toAirport: airportCode,
    nameShownTo: audience.default('friends'),
  })
  .refine(({ fromAirport, toAirport }) => fromAirport !== toAirport, {
    path: ['toAirport'],
    params: { code: 'same_airport' },
  });

const movement = z.object({
  direction,
  /** Null once the sighting has expired. */
  sightingId: id.nullable(),
  airport: airportCode,
  expectedAt: instant,
  registration: z.string().nullable(),
  typeIcao: z.string().nullable(),
});

export const trip = z.object({
  id,
  flightNo: z.string(),
  day,
  fromAirport: airportCode,
  toAirport: airportCode,
  airlineIcao: z.string().nullable(),
  airlineName: z.string().nullable(),
  /** Null unless the traveller shows their name to the reader. */
  traveller: memberSummary.nullable(),
  mine: z.boolean(),
  /** Only the traveller learns it. */
  nameShownTo: audience.nullable(),
  /** What the scan has found, the take-off first. */
  movements: z.array(movement),
});

export type TripInput = z.infer<typeof tripInput>;
export type Trip = z.infer<typeof trip>;
