import { z } from 'zod';
import { memberSummary } from '../account/member.ts';
import { airportCode, id, instant, optionalText, point, requiredText } from '../api/schemas.ts';
import { attachment } from '../attachments/attachment.ts';

export const MAX_FIX_METRES = 50;
export const NEARBY_SPOT_METRES = 150;
export const MAX_SPOTS_PER_AIRPORT = 300;
export const MAX_IMPORTED_SPOTS = 2000;

export const runwayName = z.string().regex(/^(0[1-9]|[12]\d|3[0-6])[LCR]?$/);
const focalLength = z.number().int().min(8).max(2000).nullable();

export const spotDetails = z
  .object({
    name: requiredText(80),
    description: optionalText(1000).default(''),
    runways: z.array(runwayName).max(16).default([]),
    focalMin: focalLength.default(null),
    focalMax: focalLength.default(null),
    ladder: z.boolean().default(false),
    accessNotes: optionalText(500).default(''),
    photoId: id.nullable().default(null),
  })
  .refine(({ focalMin, focalMax }) => !focalMin || !focalMax || focalMin <= focalMax, {
    path: ['focalMax'],
    error: 'The longest focal length is below the shortest.',
    params: { code: 'focal_order' },
  });

export const spotInput = spotDetails.safeExtend({
  /** On site, with the GPS fix's accuracy in metres. Without one, a member's spot is unconfirmed. */
  position: point.extend({ accuracy: z.number().min(0).optional() }).optional(),
});

export const importedSpot = spotDetails.safeExtend({
  ...point.shape,
  line: z.number().int().min(0).max(1e7),
});

export const importOutcome = z.object({
  line: z.number(),
  name: z.string(),
  airport: airportCode.nullable(),
  outcome: z.enum(['new', 'known', 'no_airport']),
});

export const spotSummary = point.extend({
  id,
  airport: airportCode,
  name: z.string(),
  runways: z.array(z.string()),
  focalMin: z.number().nullable(),
  focalMax: z.number().nullable(),
  ladder: z.boolean(),
  closed: z.boolean(),
  /** Placed from afar, and no member has checked in on site since. */
  unconfirmed: z.boolean(),
  /** A viewpoint that was taken from OpenStreetMap, which is owed its credit. */
  fromOsm: z.boolean(),
  ratingAvg: z.number().nullable(),
  ratingCount: z.number(),
  /** Members who checked in within the last 60 minutes. The spot is active if there are any. */
  present: z.number(),
});

export const spot = spotSummary.extend({
  description: z.string(),
  accessNotes: z.string(),
  closedReason: z.string().nullable(),
  photo: attachment.nullable(),
  creatorId: id.nullable(),
  myStars: z.number().nullable(),
  checkedIn: z.boolean(),
  friendsPresent: z.array(memberSummary),
  /** Today's spans with the sun behind a photographer who faces the spot's first runway. */
  goodLight: z.array(z.object({ from: instant, to: instant })),
});

export type ImportedSpot = z.output<typeof importedSpot>;
export type ImportOutcome = z.infer<typeof importOutcome>;
export type SpotInput = z.output<typeof spotInput>;
export type SpotSummary = z.infer<typeof spotSummary>;
export type Spot = z.infer<typeof spot>;
