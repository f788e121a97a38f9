import { flightRecord, type Direction, type FlightRecord } from '@spotter/domain/sightings/flight-record';
import { z } from 'zod';
import type { AirportBoard } from './paced-calls.ts';

// The vendor writes `2024-09-24T02:45Z`.
const time = z
  .object({
    DateTime: z
      .string()
      .transform((text) => new Date(text))
      .pipe(z.date()),
  })
  .transform(({ DateTime }) => DateTime.toISOString())
  .nullish();
// Whatever looks like a number can come as one, such as the type 320.
const text = z.union([z.string(), z.number().transform(String)]).nullish();

const side = z.object({
  AirportCode: text,
  ScheduledTimeUTC: time,
  EstimatedTimeUTC: time,
  ActualTimeUTC: time,
});
const carrier = z.object({ AirlineID: text, FlightNumber: text }).nullish();

const flight = z.object({
  Departure: side,
  Arrival: side,
  MarketingCarrier: carrier,
  OperatingCarrier: carrier,
  Equipment: z.object({ AircraftCode: text, AircraftRegistration: text }).nullish(),
  FlightStatus: z.object({ Code: text }).nullish(),
});

const page = z.object({
  FlightStatusResource: z.object({
    // A list of one comes without its brackets.
    Flights: z.object({ Flight: z.unknown().transform((rows) => [rows ?? []].flat()) }),
    Meta: z.object({ TotalCount: z.coerce.number().optional() }).optional(),
  }),
});

function statusOf(code: string | null | undefined, direction: Direction): FlightRecord['status'] {
  switch (code) {
    case 'CD':
      return 'cancelled';
    // On a departure board it is the far end that changes: the take-off has happened.
    case 'DV':
      return direction === 'arr' ? 'diverted' : 'departed';
    case 'DP':
      return 'departed';
    case 'LD':
      return 'landed';
    // "No status" is what every flight has until it leaves.
    case 'NA':
      return 'scheduled';
    default:
      return 'unknown';
  }
}

const estimateOf = (times: z.infer<typeof side>) => times.ActualTimeUTC ?? times.EstimatedTimeUTC;
const numberOf = (by: z.infer<typeof carrier>) =>
  by?.AirlineID && by.FlightNumber ? by.AirlineID + by.FlightNumber : null;

function toRecord(row: z.infer<typeof flight>, airport: string, direction: Direction) {
  const [near, far] = direction === 'arr' ? [row.Arrival, row.Departure] : [row.Departure, row.Arrival];
  return {
    airport,
    direction,
    scheduledAt: near.ScheduledTimeUTC,
    estimatedAt: estimateOf(near),
    status: statusOf(row.FlightStatus?.Code, direction),
    flightNo: numberOf(row.OperatingCarrier) ?? numberOf(row.MarketingCarrier),
    registration: row.Equipment?.AircraftRegistration,
    type: row.Equipment?.AircraftCode,
    farAirport: far.AirportCode,
    farAt: estimateOf(far) ?? far.ScheduledTimeUTC,
  };
}

/** Trains and buses are sold under flight numbers too. */
const GROUND_TRANSPORT = ['TRN', 'TRS', 'ICE', 'BUS', 'RFS', 'LMO'];

/** Reads one page of a board. A row that cannot be read is named and costs no other. */
export function readLufthansaPage(answer: unknown, airport: string, direction: Direction) {
  const resource = page.safeParse(answer).data?.FlightStatusResource;
  if (!resource) throw new Error('The answer is not a board.');
  const board: AirportBoard = { flights: [], problems: [] };
  for (const raw of resource.Flights.Flight) {
    const row = flight.safeParse(raw).data;
    const record = row && flightRecord.safeParse(toRecord(row, airport, direction)).data;
    if (!record) board.problems.push(`${airport}: a row of ${direction} has no time or cannot be read.`);
    else if (!GROUND_TRANSPORT.includes(record.type ?? '')) board.flights.push(record);
  }
  return { ...board, rows: resource.Flights.Flight.length, total: resource.Meta?.TotalCount };
}
