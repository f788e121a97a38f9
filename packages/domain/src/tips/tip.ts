import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import { airlineCode, typeCode } from '../aircraft/codes.ts';
import { isFlightNumber } from '../aircraft/is-flight-number.ts';
import { registration } from '../aircraft/registration.ts';
import { airportCode, id, instant, optionalText } from '../api/schemas.ts';
import { direction } from '../sightings/flight-record.ts';

export const MAX_TIP_NOTE = 140;

const tippedRegistration = z
  .string()
  .refine((text) => !isFlightNumber(text), {
    params: { code: 'tip_flight_number' },
  })
  .pipe(registration);

export const tipFields = z.object({
  airport: airportCode,
  direction,
  expectedAt: instant,
  registration: tippedRegistration.nullable().default(null),
  type: typeCode.nullable().default(null),
  airline: airlineCode.nullable().default(null),
  /** A note, such as how the author knows. */
  body: optionalText(MAX_TIP_NOTE).default(''),
  /** The note may be shown outside the community, without a name. */
  bodyPublic: z.boolean().default(false),
});

export const tipInput = tipFields.refine(({ registration, type }) => registration ?? type, {
  path: ['registration'],
  params: { code: 'tip_aircraft' },
});

/**
 * `held`: a new account's, which pushes to nobody yet. `disputed`: more dispute than confirm it, and at least two.
 * `taken`: a source has the flight. `off`: by that source, the aircraft is not coming.
 */
const tipState = z.enum(['open', 'held', 'disputed', 'taken', 'off']);

export const tip = z.object({
  id,
  author: memberSummary.nullable(),
  airport: airportCode,
  direction,
  /** As the author gave it. */
  expectedAt: instant,
  registration: z.string().nullable(),
  type: z.string().nullable(),
  airline: z.string().nullable(),
  livery: z.string().nullable(),
  body: z.string(),
  bodyPublic: z.boolean(),
  state: tipState,
  /** Null for the moment until the worker has placed it. */
  sightingId: id.nullable(),
  /** The time by the source that has taken it over. */
  sourceAt: instant.nullable(),
  confirmations: z.number(),
  disputes: z.number(),
  /** Whether the caller confirms it, or null without a vote. */
  myVote: z.boolean().nullable(),
  withheld: z.boolean(),
  createdAt: instant,
  editedAt: instant.nullable(),
});

export type TipInput = z.infer<typeof tipInput>;
export type Tip = z.infer<typeof tip>;
