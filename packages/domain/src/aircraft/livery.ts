import { z } from 'zod';
import { day, id, optionalText, requiredText } from '../api/schemas.ts';
import { airlineCode, typeCode } from './codes.ts';
import { registration } from './registration.ts';

export const LIVERY_KINDS = [
  'retro',
  'alliance',
  'art',
  'promotion',
  'anniversary',
  'decal',
  'other',
] as const;
export const MAX_LIVERY_NAME = 120;
export const MAX_LIVERY_IMPORT_ROWS = 5000;

export const liveryKind = z.enum(LIVERY_KINDS);

/** A whole scheme, or only stickers. */
export const liveryExtent = z.enum(['full', 'sticker']);

export const liveryInput = z
  .object({
    registration,
    name: requiredText(MAX_LIVERY_NAME),
    kind: liveryKind.default('other'),
    extent: liveryExtent.nullable().optional(),
    airline: airlineCode.nullable().default(null),
    type: typeCode.nullable().default(null),
    startsOn: day.nullable().default(null),
    endsOn: day.nullable().default(null),
  })
  .refine(({ startsOn, endsOn }) => !startsOn || !endsOn || startsOn <= endsOn, {
    path: ['endsOn'],
    error: 'The livery ends before it starts.',
    params: { code: 'livery_dates' },
  });

export const proposalInput = liveryInput
  .safeExtend({
    /** Proposes that this livery of the list has ended. */
    endsLiveryId: id.nullable().default(null),
    evidence: optionalText(500).default(''),
  })
  .refine(({ endsLiveryId, endsOn }) => !endsLiveryId || endsOn, {
    path: ['endsOn'],
    error: 'An ended livery needs its last day.',
    params: { code: 'livery_end_missing' },
  });

export const livery = z.object({
  id,
  registration: z.string(),
  name: z.string(),
  kind: liveryKind,
  extent: liveryExtent.nullable(),
  airline: z.string().nullable(),
  type: z.string().nullable(),
  startsOn: day.nullable(),
  endsOn: day.nullable(),
});

export const listedLivery = livery.extend({
  /** Shipped rows are model-compiled and `unchecked`, until a moderator saves one or a member's photo speaks to it. */
  standing: z.enum(['unchecked', 'moderated', 'seen', 'questioned']),
  /** The day of that photo, or the day or month of the public list that named it. */
  standingOn: z.string().nullable(),
});

export const proposal = livery.extend({
  endsLiveryId: id.nullable(),
  evidence: z.string(),
  proposer: z.string().nullable(),
  /** The name of the livery that verifying this one would end. */
  replaces: z.string().nullable(),
});

export type Livery = z.infer<typeof livery>;
export type ListedLivery = z.infer<typeof listedLivery>;
export type LiveryInput = z.infer<typeof liveryInput>;
export type LiveryKind = z.infer<typeof liveryKind>;
export type Proposal = z.infer<typeof proposal>;
export type ProposalInput = z.infer<typeof proposalInput>;
