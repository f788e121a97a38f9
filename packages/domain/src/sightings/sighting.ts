import { z } from 'zod';
import { iataCode, id, instant } from '../api/schemas.ts';
import { attachment } from '../attachments/attachment.ts';
import { direction, flightStatus, position } from './flight-record.ts';

const text = z.string().nullable();

export const sighting = z.object({
  id,
  airport: iataCode,
  direction,
  scheduledAt: instant,
  /** The estimate if there is one, else the schedule. */
  expectedAt: instant,
  status: flightStatus,
  flightNo: text,
  callsign: text,
  registration: text,
  previousRegistration: text,
  typeIcao: text,
  typeName: text,
  airlineIcao: text,
  airlineName: text,
  farAirport: text,
  farAirportName: text,
  farAt: instant.nullable(),
  /** No timetable knows it: airport and time are inferred from its position and its usual route. */
  inferred: z.boolean(),
  position: position.nullable(),
  /** The verified special livery that the aircraft wears that day. */
  livery: text,
  reasons: z.array(z.enum(['livery', 'rare', 'trip'])),
  /** The community's latest photo of the aircraft. */
  photo: z.object({ postId: id, authorName: z.string(), file: attachment }).nullable(),
  source: z.string(),
  /** The caller has never logged this aircraft. */
  newForMe: z.boolean(),
  /** The caller has marked this flight as seen. */
  logged: z.boolean(),
});

export const flightSource = z.object({ name: z.string(), kind: z.enum(['timetable', 'live']) });

export type Sighting = z.infer<typeof sighting>;
export type FlightSourceInfo = z.infer<typeof flightSource>;
