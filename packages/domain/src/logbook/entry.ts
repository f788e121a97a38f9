import { z } from 'zod';
import { airlineCode, typeCode } from '../aircraft/codes.ts';
import { registration } from '../aircraft/registration.ts';
import { airportCode, day, id, optionalText, point, requiredText } from '../api/schemas.ts';

export const MAX_NOTE = 2000;
export const MAX_WORDS = 120;
export const MAX_FLIGHT_NO = 20;
export const MAX_MSN = 30;
export const MAX_EXTRAS = 40;
export const MAX_EXTRA_TITLE = 60;
export const MAX_EXTRA_VALUE = 500;
export const MAX_ENTRIES_AT_ONCE = 500;

const words = optionalText(MAX_WORDS).default('');

const extra = z.object({ title: requiredText(MAX_EXTRA_TITLE), value: optionalText(MAX_EXTRA_VALUE) });

export const entryInput = z.object({
  registration,
  /** Day and time are the wall clock where the aircraft was seen. */
  day: day.refine((text) => text >= '1900', { params: { code: 'before_1900' } }),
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
  /** The construction number (c/n), which tells apart two airframes with one registration. */
  msn: optionalText(MAX_MSN).optional(),
  /** An imported file's other columns, such as unit or livery. */
  extras: z.array(extra).max(MAX_EXTRAS).optional(),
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
  msn: z.string(),
  extras: z.array(extra),
  location: point.nullable(),
  /** The special livery that the aircraft wore that day. */
  livery: z.string().nullable(),
});

export type Entry = z.infer<typeof entry>;
export type EntryInput = z.infer<typeof entryInput>;
