import type { Flying, OnGround } from '@spotter/domain/sightings/inbound';
import { z } from 'zod';

export interface TrackedAircraft {
  hex: string;
  callsign?: string;
  registration?: string;
  type?: string;
  /** Its owner asked not to be shown. */
  isPrivate: boolean;
  /** Null on the ground, and without a fresh position. */
  flying: Flying | null;
  onGround: OnGround | null;
}

/** readsb's flags for the Privacy ICAO Address and Limiting Aircraft Data Displayed programmes. */
const PRIVACY_FLAGS = 4 | 8;
const MAX_POSITION_AGE_SECONDS = 300;
const MIN_FLYING_KNOTS = 60;

const number = z.number().optional().catch(undefined);
const text = z.string().trim().max(20).optional().catch(undefined);
const fix = z.object({ lat: number, lon: number, seen_pos: number });

const row = fix.extend({
  hex: z.string(),
  flight: text,
  r: text,
  t: text,
  alt_baro: z
    .union([z.number(), z.literal('ground')])
    .optional()
    .catch(undefined),
  alt_geom: number,
  gs: number,
  track: number,
  baro_rate: number,
  geom_rate: number,
  dbFlags: number,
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

function whereaboutsOf(
  aircraft: z.infer<typeof row>,
  nowMs: number,
): Pick<TrackedAircraft, 'flying' | 'onGround'> {
  const unknown = { flying: null, onGround: null };
  const {
    lat,
    lon,
    seen_pos: age = 0,
  } = aircraft.lat === undefined ? (aircraft.lastPosition ?? {}) : aircraft;
  if (lat === undefined || lon === undefined || age > MAX_POSITION_AGE_SECONDS) return unknown;
  const place = { lat, lng: lon, at: new Date(nowMs - age * 1000).toISOString() };

  const { gs: knots = 0, track, alt_baro: altitudeFeet = aircraft.alt_geom } = aircraft;
  if (altitudeFeet === 'ground') return { ...unknown, onGround: place };
  if (track === undefined || altitudeFeet === undefined || knots < MIN_FLYING_KNOTS) return unknown;
  const feetPerMinute = aircraft.baro_rate ?? aircraft.geom_rate ?? 0;
  return { ...unknown, flying: { ...place, track, altitudeFeet, knots, feetPerMinute } };
}

export function readAircraftJson(json: unknown): TrackedAircraft[] {
  const list = answer.safeParse(json).data;
  if (!list) throw new Error('The answer is not a list of aircraft.');
  return list.rows
    .filter((aircraft) => aircraft !== null)
    .map((aircraft) => ({
      hex: aircraft.hex,
      callsign: aircraft.flight || undefined,
      registration: aircraft.r || undefined,
      type: aircraft.t || undefined,
      isPrivate: ((aircraft.dbFlags ?? 0) & PRIVACY_FLAGS) !== 0,
      ...whereaboutsOf(aircraft, list.nowMs),
    }));
}
