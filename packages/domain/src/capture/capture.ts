import type { Point } from '../api/schemas.ts';
import { MINUTE_MS } from '../time/units.ts';

/** When and where a file says that it was taken. */
export interface Capture {
  /** The camera's wall clock, as `YYYY-MM-DDTHH:mm:ss`. */
  takenAt: string | null;
  offsetMinutes: number | null;
  point: Point | null;
}

export const NO_CAPTURE: Capture = { takenAt: null, offsetMinutes: null, point: null };

/** A camera whose clock was never set writes zeros or blanks. */
export function parseWallClock(text: string | undefined) {
  const parts = text?.match(/^\s*(\d{4})[:\-/.](\d\d)[:\-/.](\d\d)[ T](\d\d:\d\d)(:\d\d)?/);
  if (!parts) return null;
  const [, year, month, day, time, seconds = ':00'] = parts;
  const wallClock = `${year}-${month}-${day}T${time}${seconds}`;
  const isOnCalendar = new Date(`${wallClock}Z`).toJSON()?.startsWith(wallClock);
  return isOnCalendar && Number(year) >= 1900 ? wallClock : null;
}

/** The offset that ends a text such as `+02:00` or `2019-07-24T11:25:40+0300`. */
export function parseOffset(text: string | undefined) {
  const parts = text?.match(/([+-])(0\d|1[0-4]):?([0-5]\d)\s*$/);
  if (!parts) return null;
  const minutes = Number(parts[2]) * 60 + Number(parts[3]);
  return parts[1] === '-' ? 0 - minutes : minutes;
}

export function onDeviceClock(instant: Date) {
  const offsetMinutes = 0 - instant.getTimezoneOffset();
  return {
    takenAt: parseWallClock(new Date(instant.getTime() + offsetMinutes * MINUTE_MS).toJSON()),
    offsetMinutes,
  };
}

/** Phones without a fix write 0,0 or empty fractions. */
export function pointOf(lat: number | null | undefined, lng: number | null | undefined): Point | null {
  if (typeof lat !== 'number' || typeof lng !== 'number') return null;
  const isOnEarth = Math.abs(lat) <= 90 && Math.abs(lng) <= 180;
  return isOnEarth && (lat !== 0 || lng !== 0) ? { lat, lng } : null;
}

/** A file that is read in parts, so that memory does not grow with its size. */
export interface ByteSource {
  size: number;
  read(start: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
}

export const sourceOf = (bytes: Uint8Array): ByteSource => ({
  size: bytes.length,
  read: async (start, length) => bytes.slice(start, start + length),
});
