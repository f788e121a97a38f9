import { z } from 'zod';
import { instant } from '../api/schemas.ts';

/** How sure we are that this aircraft makes this movement, surest first. */
export const certainty = z.enum(['confirmed', 'likely', 'tip']);

/** Why we expect what is not confirmed. `reason-text.ts` words each kind. */
export const reason = z.discriminatedUnion('kind', [
  /** It comes down towards the field, on no known route. */
  z.object({ kind: z.literal('descending') }),
  /** It left this airport for another, from which it usually comes straight back. */
  z.object({ kind: z.literal('returns'), leftFor: z.string(), leftAt: instant }),
  /** It is on its way here, but out of every receiver's reach. */
  z.object({ kind: z.literal('underway'), from: z.string(), leftAt: instant }),
  /** This movement usually follows the leg that it was last seen on. */
  z.object({ kind: z.literal('rotation'), from: z.string(), leftFor: z.string(), leftAt: instant }),
  z.object({
    kind: z.literal('tip'),
    confirmations: z.number().int(),
    /** It is a new account's, and meets no rule until someone confirms it. */
    held: z.literal(true).optional(),
    /** Its author's name, which is looked up for each reader and never stored. */
    by: z.string().optional(),
  }),
]);

export type Certainty = z.infer<typeof certainty>;
export type Reason = z.infer<typeof reason>;
