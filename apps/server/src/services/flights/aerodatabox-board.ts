import { flightRecord, type Direction, type FlightRecord } from '@spotter/domain/sightings/flight-record';
import { z } from 'zod';
import type { AirportBoard } from './paced-calls.ts';

// The vendor writes `2023-05-30 03:55Z`.
const time = z
  .object({ utc: z.string() })
  .transform(({ utc }) => new Date(utc.replace(' ', 'T')))
  .pipe(z.date())
  .transform((date) => date.toISOString())
  .nullish();
const text = z.string().nullish();

const side = z
  .object({
    airport: z.object({ iata: text, icao: text, name: text }).nullish(),
    scheduledTime: time,
    revisedTime: time,
    predictedTime: time,
    runwayTime: time,
  })
  .nullish();

const flight = z.object({
  number: text,
  callSign: text,
  status: text,
  codeshareStatus: text,
  movement: side,
  departure: side,
  arrival: side,
  aircraft: z.object({ reg: text, model: text }).nullish(),
  airline: z.object({ name: text, icao: text }).nullish(),
});

const board = z.object({
  arrivals: z.array(z.unknown()).nullish(),
  departures: z.array(z.unknown()).nullish(),
});

function statusOf(status: string | null | undefined, direction: Direction): FlightRecord['status'] {
  switch (status) {
    case 'Canceled':
      return 'cancelled';
    // On a departure board it is the far end that changes: the take-off has happened.
    case 'Diverted':
      return direction === 'arr' ? 'diverted' : 'departed';
    case 'Arrived':
      return direction === 'arr' ? 'landed' : 'departed';
    case 'Departed':
    case 'EnRoute':
    case 'Approaching':
      return direction === 'arr' ? 'airborne' : 'departed';
    case 'Expected':
    case 'CheckIn':
    case 'Boarding':
    case 'GateClosed':
    case 'Delayed':
      return 'scheduled';
    // `CanceledUncertain` is the vendor's guess from silence, which withdraws nothing.
    default:
      return 'unknown';
  }
}

const ROLES: Record<string, FlightRecord['role']> = { IsOperator: 'operator', IsCodeshared: 'codeshare' };

/** Spotters wait at the runway, so its time goes before the gate's. */
const estimateOf = (times: z.infer<typeof side>) =>
  times?.runwayTime ?? times?.revisedTime ?? times?.predictedTime;

function toRecord(row: z.infer<typeof flight>, airport: string, direction: Direction) {
  const [near, far] = direction === 'arr' ? [row.arrival, row.departure] : [row.departure, row.arrival];
  // Without the leg, `movement` has our times and the far airport.
  const ours = near ?? row.movement;
  const farAirport = (far ?? row.movement)?.airport;
  return {
    airport,
    direction,
    scheduledAt: ours?.scheduledTime ?? estimateOf(ours),
    estimatedAt: estimateOf(ours),
    status: statusOf(row.status, direction),
    flightNo: row.number,
    callsign: row.callSign,
    registration: row.aircraft?.reg,
    type: row.aircraft?.model,
    airline: row.airline?.name,
    airlineIcao: row.airline?.icao,
    farAirport: farAirport?.iata ?? farAirport?.icao,
    farAirportName: farAirport?.name,
    farAt: estimateOf(far) ?? far?.scheduledTime,
    role: ROLES[row.codeshareStatus ?? ''],
  };
}

/** Reads an answer in either of the vendor's shapes. A row that cannot be read is named and costs no other. */
export function readAeroDataBoxBoard(answer: unknown, airport: string): AirportBoard {
  const lists = board.safeParse(answer).data;
  if (!lists) throw new Error('The answer is not a board.');
  const result: AirportBoard = { flights: [], problems: [] };
  for (const [direction, rows] of [
    ['arr', lists.arrivals],
    ['dep', lists.departures],
  ] as const) {
    rows?.forEach((raw, index) => {
      const row = flight.safeParse(raw).data;
      const record = row && flightRecord.safeParse(toRecord(row, airport, direction)).data;
      if (record) result.flights.push(record);
      else
        result.problems.push(
          `${airport}: ${direction} row ${row?.number ?? index + 1} has no time or cannot be read.`,
        );
    });
  }
  return result;
}
