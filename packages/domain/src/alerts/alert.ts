import { z } from 'zod';
import { id, instant } from '../api/schemas.ts';
import { certainty, reason } from '../sightings/certainty.ts';
import { direction } from '../sightings/flight-record.ts';
import { trait } from '../sightings/sighting.ts';
import { ruleKind } from './rule.ts';

/** What a member is told about one movement. It is a copy, because sightings expire. */
export const alert = z.object({
  change: z.enum(['new', 'retimed', 'swapped', 'cancelled', 'diverted', 'unlikely', 'missed', 'tookOff']),
  /** A take-off has none, and its airport is empty where nobody saw it leave. */
  sightingId: id.optional(),
  /** In a swap and in an `unlikely`, this and `type` name the aircraft that no longer comes. */
  registration: z.string().optional(),
  type: z.string().optional(),
  livery: z.string().optional(),
  airline: z.string().optional(),
  flightNo: z.string().optional(),
  airport: z.string(),
  direction,
  scheduledAt: instant,
  expectedAt: instant,
  /** Airport and time are not a timetable's. */
  inferred: z.boolean().optional(),
  /** The registration or type that flies instead. */
  replacement: z.string().optional(),
  /** Left out, it is confirmed. */
  certainty: certainty.optional(),
  reason: reason.optional(),
  /** The kind of the rule that matched. It and the next four say why the member hears of this flight. */
  rule: ruleKind.optional(),
  traits: z.array(trait).optional(),
  lastHereOn: z.iso.date().optional(),
  divertedFrom: z.string().optional(),
  newForMe: z.boolean().optional(),
  /** Where an aircraft that has taken off usually goes. */
  boundFor: z.string().optional(),
});

export type Alert = z.infer<typeof alert>;

export const aircraftNameOf = (item: Alert) =>
  item.registration ?? item.flightNo ?? item.type ?? item.airline ?? '?';
