import { z } from 'zod';
import { id, instant } from '../api/schemas.ts';
import { direction } from '../sightings/flight-record.ts';

/** What a member is told about one movement. It is a copy, because sightings expire. */
export const alert = z.object({
  change: z.enum(['new', 'retimed', 'swapped', 'cancelled', 'diverted', 'unlikely', 'missed']),
  sightingId: id,
  /** In a swap, this and `type` name the aircraft that no longer comes. */
  registration: z.string().optional(),
  type: z.string().optional(),
  livery: z.string().optional(),
  airline: z.string().optional(),
  flightNo: z.string().optional(),
  airport: z.string(),
  direction,
  scheduledAt: instant,
  expectedAt: instant,
  /** Airport and time come from the aircraft's position, not from a timetable. */
  inferred: z.boolean().optional(),
  /** The registration or type that flies instead. */
  replacement: z.string().optional(),
});

export type Alert = z.infer<typeof alert>;

export const aircraftNameOf = (item: Alert) =>
  item.registration ?? item.flightNo ?? item.type ?? item.airline ?? '?';
