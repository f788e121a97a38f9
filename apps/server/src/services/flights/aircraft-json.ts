import type { Fix, Report } from '@spotter/domain/positions/report';
import { normalizeFlightNumber } from '@spotter/domain/sightings/flight-number';
import { z } from 'zod';

/** readsb's flags for the Privacy ICAO Address and Limiting Aircraft Data Displayed programmes. */
const PRIVACY_FLAGS = 4 | 8;
const MILITARY_FLAG = 1;
const MAX_POSITION_AGE_SECONDS = 300;

const between = (least: number, most: number) => z.number().min(least).max(most).optional().catch(undefined);
const text = z
  .string()
  .trim()
  .regex(/^[\w +-]{0,20}$/)
  .optional()
  .catch(undefined);
const fix = z.object({ lat: between(-90, 90), lon: between(-180, 180), seen_pos: between(0, Infinity) });

const row = fix.extend({
  // One that starts with a tilde is no aircraft's own address, but a radar's number for a target.
  hex: z.string().regex(/^[0-9a-f]{6}$/i),
  flight: text,
  r: text,
  t: text,
  alt_baro: z
    .union([z.number().min(-2000).max(70_000), z.literal('ground')])
    .optional()
    .catch(undefined),
  alt_geom: between(-2000, 70_000),
  gs: between(0, 1500),
  track: between(-360, 360),
  baro_rate: between(-30_000, 30_000),
  geom_rate: between(-30_000, 30_000),
  dbFlags: between(0, 1500),
  lastPosition: fix.optional().catch(undefined),
});

const rows = z.array(row.nullable().catch(null));

/** adsb.lol lists `ac` and counts milliseconds; a receiver lists `aircraft` and counts seconds. */
const answer = z.union([
  z.object({ now: z.number(), ac: rows }).transform(({ now, ac }) => ({ nowMs: now, rows: ac })),
  z
    .object({ now: z.number(), aircraft: rows })
    .transform(({ now, aircraft }) => ({ nowMs: now * 1000, rows: aircraft })),
]);

function fixOf(aircraft: z.infer<typeof row>, nowMs: number): Fix | null {
  const {
    lat,
    lon,
    seen_pos: age = 0,
  } = aircraft.lat === undefined ? (aircraft.lastPosition ?? {}) : aircraft;
  if (lat === undefined || lon === undefined || age > MAX_POSITION_AGE_SECONDS) return null;
  const { gs: knots = null, track = null, alt_baro: altitude = aircraft.alt_geom ?? null } = aircraft;
  return {
    lat,
    lng: lon,
    time: Math.round(nowMs - age * 1000),
    onGround: altitude === 'ground',
    altitudeFeet: altitude === 'ground' ? null : altitude,
    knots,
    track,
    feetPerMinute: aircraft.baro_rate ?? aircraft.geom_rate ?? null,
  };
}

/** The aircraft that have a position, and the time of the list by its own clock. */
export function readAircraftJson(json: unknown): { time: number; reports: Report[] } {
  const list = answer.safeParse(json).data;
  if (!list) throw new Error('The answer is not a list of aircraft.');
  const reports = list.rows.flatMap((aircraft) => {
    const fix = aircraft && fixOf(aircraft, list.nowMs);
    if (!fix) return [];
    const { hex, flight, r, t, dbFlags = 0 } = aircraft;
    return {
      hex: hex.toLowerCase(),
      callsign: normalizeFlightNumber(flight),
      registration: r || null,
      type: t || null,
      isMilitary: (dbFlags & MILITARY_FLAG) !== 0,
      isPrivate: (dbFlags & PRIVACY_FLAGS) !== 0,
      fix,
    };
  });
  return { time: list.nowMs, reports };
}
