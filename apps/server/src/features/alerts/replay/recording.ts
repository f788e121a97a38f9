import { ruleInput } from '@spotter/domain/alerts/rule';
import { instant } from '@spotter/domain/api/schemas';
import { wallClock } from '@spotter/domain/notifications/notification';
import { flightRecord } from '@spotter/domain/sightings/flight-record';
import { DAY_MS } from '@spotter/domain/time/units';
import { z } from 'zod';

const MAX_DAYS = 366;
const time = instant.transform(Date.parse);

export const recording = z
  .object({
    start: time,
    end: time,
    liveries: z.array(z.object({ registration: z.string(), livery: z.string().min(1).max(120) })).default([]),
    users: z.array(
      z.object({
        name: z.string(),
        nightMode: z.object({ start: wallClock, end: wallClock }).nullish(),
        rules: z.array(ruleInput),
      }),
    ),
    boards: z.array(z.object({ at: time, flights: z.array(flightRecord) })),
    /** Rows of readsb's `aircraft.json`, read as an own receiver's. */
    positions: z.array(z.object({ at: time, aircraft: z.array(z.unknown()) })).default([]),
    /** By ICAO code. */
    routes: z
      .array(z.object({ callsign: z.string().min(1).max(20), airports: z.array(z.string().max(4)).min(2) }))
      .default([]),
    outages: z.array(z.object({ service: z.enum(['push', 'flights']), from: time, to: time })).default([]),
  })
  .refine(({ start, end }) => end >= start && end - start <= MAX_DAYS * DAY_MS, {
    path: ['end'],
    message: `A recording ends after its start, and within ${MAX_DAYS} days.`,
  });

export type Recording = z.infer<typeof recording>;
