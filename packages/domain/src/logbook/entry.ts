import { z } from 'zod';
import { airlineCode, typeCode } from '../aircraft/codes.ts';
import { parseRegistration, registration } from '../aircraft/registration.ts';
import { airportCode, day, id, optionalText, point } from '../api/schemas.ts';

export const MAX_NOTE = 2000;
export const MAX_WORDS = 120;
export const MAX_FLIGHT_NO = 20;
export const MAX_ENTRIES_AT_ONCE = 500;

const words = optionalText(MAX_WORDS).default('');

export const entryInput = z.object({
  registration,
  /** Day and time are the wall clock where the aircraft was seen. */
  day: day.refine((text) => text >= '1900'),
  time: z.iso.time().nullable().default(null),
  airport: airportCode.nullable().default(null),
  /** Left out, type and airline are filled in from what is known of the aircraft. */
  type: typeCode.nullable().optional(),
  airline: airlineCode.nullable().optional(),
  /** An imported file's own words, where they name no known airport, type or airline. */
  place: words,
  model: words,
  operator: words,
  flightNo: optionalText(MAX_FLIGHT_NO).nullable().default(''),
  note: optionalText(MAX_NOTE).default(''),
  location: point.nullable().default(null),
});

export const entry = z.object({
  id,
  /** Set where the entry is a post. Then it is changed and deleted as one. */
  postId: id.nullable(),
  photoUrl: z.string().nullable(),
  registration: z.string().nullable(),
  day,
  time: z.string().nullable(),
  airport: z.string().nullable(),
  type: z.string().nullable(),
  airline: z.string().nullable(),
  place: z.string(),
  model: z.string(),
  operator: z.string(),
  flightNo: z.string(),
  note: z.string(),
  location: point.nullable(),
  /** The special livery that the aircraft wore that day. */
  livery: z.string().nullable(),
});

export type Entry = z.infer<typeof entry>;
export type EntryInput = z.infer<typeof entryInput>;

/** Reads a typed list. Spaces separate too, except within a registration such as "HB JMJ" or "54 + 01". */
export function splitRegistrations(text: string) {
  const registrations = new Set<string>();
  const refused: string[] = [];
  for (const part of text.split(/[,;/\n]/)) {
    const tokens = part
      .replace(/ ?([+-]) ?/g, '$1')
      .split(/\s+/)
      .filter(Boolean);
    while (tokens.length) {
      const startsWithMark = /^(\w\w?|A4O|A9C)$/i.test(tokens[0] ?? '') && /^\w+$/.test(tokens[1] ?? '');
      const typed = tokens.splice(0, startsWithMark ? 2 : 1).join(' ');
      const proper = parseRegistration(typed);
      if (proper) registrations.add(proper);
      else refused.push(typed);
    }
  }
  return { registrations: [...registrations], refused };
}
