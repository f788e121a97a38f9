import { z } from 'zod';
import { airlineCode } from '../aircraft/codes.ts';
import { airportCode, id, optionalText, requiredText } from '../api/schemas.ts';
import { direction } from '../sightings/flight-record.ts';

/** The trigger `limit_active_rules` enforces it. */
export const FREE_ACTIVE_RULES = 3;
export const DEFAULT_LEAD_HOURS = 4;
export const MAX_LEAD_HOURS = 12;
/** As long as a provider's rows may be kept. */
export const PREVIEW_DAYS = 7;

export const ruleKind = z.enum(['livery', 'registration', 'type', 'airline']);
/** What a livery rule can count as special. `full` and `sticker` are the liveries themselves. */
export const special = z.enum(['full', 'sticker', 'state', 'rare', 'firstVisit', 'diversion']);
const exclusion = z.object({ kind: ruleKind.exclude(['livery']), value: requiredText(80) });

const ruleFields = z.object({
  kind: ruleKind,
  /** A code, a name, a family such as "Boeing 747" or a beginning such as "10+*". A livery rule has none. */
  value: optionalText(80).default(''),
  /** Narrows a type rule to one airline's fleet. */
  airline: airlineCode.nullable().default(null),
  specials: z.array(special).max(special.options.length).default(['full', 'sticker']),
  /** None means all. */
  airports: z.array(airportCode).max(60).default([]),
  leadHours: z.number().int().min(1).max(MAX_LEAD_HOURS).default(DEFAULT_LEAD_HOURS),
  direction: direction.nullable().default(null),
  exclude: z.array(exclusion).max(50).default([]),
  wakeMe: z.boolean().default(false),
  /** Only aircraft that the member has never logged. */
  newOnly: z.boolean().default(false),
  /** Leaves out aircraft that moved at the airport on three or more of the six days before. */
  skipRegulars: z.boolean().default(false),
  /** Leaves out what is only likely or a tip, until it is confirmed. */
  confirmedOnly: z.boolean().default(false),
  /** A registration rule also tells when the aircraft takes off, wherever that is. */
  takeOff: z.boolean().default(false),
});

export const ruleInput = ruleFields
  .refine(({ kind, value }) => kind === 'livery' || value !== '', {
    path: ['value'],
    params: { code: 'no_subject' },
  })
  .refine(({ kind, specials }) => kind !== 'livery' || specials.length > 0, {
    path: ['specials'],
    params: { code: 'no_subject' },
  });

export const rule = ruleFields.extend({
  id,
  /** The value in words, such as "Lufthansa" for DLH. */
  label: z.string(),
  exclude: z.array(exclusion.extend({ label: z.string() })),
  active: z.boolean(),
  /** The rule for everything special that comes with the home airport. It does not count toward the free limit. */
  automatic: z.boolean(),
});

export type RuleKind = z.infer<typeof ruleKind>;
export type Special = z.infer<typeof special>;
export type RuleInput = z.infer<typeof ruleInput>;
export type Rule = z.infer<typeof rule>;

export const countedRules = (rules: Rule[]) =>
  rules.filter(({ active, automatic }) => active && !automatic).length;
