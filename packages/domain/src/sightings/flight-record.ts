import { z } from 'zod';
import { instant, point } from '../api/schemas.ts';
import type { Certainty, Reason } from './certainty.ts';

export const direction = z.enum(['arr', 'dep']);
export const flightStatus = z.enum(['scheduled', 'airborne', 'landed', 'departed', 'cancelled', 'diverted']);

export const position = point.extend({ track: z.number(), altitudeFeet: z.number(), at: instant });

/** A year such as 0000 is a source's way to say nothing, and Postgres would refuse the whole scan for it. */
const time = instant.regex(/^2/);
const text = z.string().max(200).nullish();

/** One row of a board, in the source's own spelling. */
export const flightRecord = z.object({
  airport: z.string().trim().min(3).max(4),
  direction,
  scheduledAt: time,
  estimatedAt: time.nullish(),
  /** Left out, the flight is on. `unknown` keeps what an earlier board said. */
  status: z.enum([...flightStatus.options, 'unknown']).nullish(),
  registration: text,
  flightNo: text,
  callsign: text,
  airline: text,
  airlineIcao: text,
  /** An ICAO or IATA code, or a model name. */
  type: text,
  farAirport: text,
  farAirportName: text,
  /** Take-off or landing at the far airport. */
  farAt: time.nullish(),
  role: z.enum(['operator', 'codeshare']).nullish(),
});

export type Direction = z.infer<typeof direction>;
export type FlightStatus = z.infer<typeof flightStatus>;
export type Position = z.infer<typeof position>;

/**
 * A record that has a position or is not confirmed is inferred, and its times are estimates. A source takes back what
 * was not confirmed by sending it again as cancelled or diverted.
 */
export type FlightRecord = z.infer<typeof flightRecord> & {
  position?: Position;
  /** Left out, it is confirmed. */
  certainty?: Certainty;
  reason?: Reason;
  /** The airport that it was bound for, where this one receives a diversion. */
  divertedFrom?: string;
};
