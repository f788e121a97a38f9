import { z } from 'zod';
import { airportCode, id, instant } from '../api/schemas.ts';
import { attachment } from '../attachments/attachment.ts';
import { certainty, reason } from './certainty.ts';
import { direction, flightStatus, position } from './flight-record.ts';

const text = z.string().nullable();

const photo = attachment.pick({ baseUrl: true, thumbhash: true });

/** What an aircraft is to an airport: a state's or an air force's, of a type or airline seldom seen there, or new to it. */
export const trait = z.enum(['firstVisit', 'state', 'rare']);

/** What a row and a pin show. */
export const listedSighting = z.object({
  id,
  airport: airportCode,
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
  /** No timetable knows it: airport and time are inferred from a position, a forecast or a tip. */
  inferred: z.boolean(),
  /** On a timetable's flight, only the registration can be less than confirmed. */
  certainty,
  reason: reason.nullable(),
  /** The airport that it was bound for, where this one receives a diversion. */
  divertedFrom: text,
  position: position.nullable(),
  /** The verified special livery that the aircraft wears that day. */
  livery: text,
  /** Why it is a highlight, or was one before a swap. `rare` stands for any trait, and for a diversion. */
  reasons: z.array(z.enum(['livery', 'rare', 'trip'])),
  traits: z.array(trait),
  /** The aircraft moved at this airport on three or more of the six days before. */
  regular: z.boolean(),
  /** Its last visit, where that is known and long ago. */
  lastHereOn: z.iso.date().nullable(),
  /** The caller has had an alert about it. */
  alerted: z.boolean(),
  /** The community's latest photo of the aircraft. */
  photo: photo.nullable(),
  /** The caller has never logged this aircraft. */
  newForMe: z.boolean(),
  /** The caller has marked this flight as seen. */
  logged: z.boolean(),
});

export const sighting = listedSighting.extend({
  farAirport: text,
  farAirportName: text,
  farAt: instant.nullable(),
  source: z.string(),
  photoCredit: z.object({ postId: id, authorName: z.string() }).nullable(),
});

export const flightSource = z.object({
  name: z.string(),
  kind: z.enum(['timetable', 'live']),
  /** Set once it has failed, or had nothing to say, for hours. */
  silentSince: instant.nullable(),
});

export type ListedSighting = z.infer<typeof listedSighting>;
export type Trait = z.infer<typeof trait>;
export type Sighting = z.infer<typeof sighting>;
export type FlightSourceInfo = z.infer<typeof flightSource>;
