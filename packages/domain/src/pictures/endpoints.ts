import { z } from 'zod';
import type { Endpoints } from '../api/endpoint.ts';
import { day, id } from '../api/schemas.ts';
import { MAX_PICTURES_AT_ONCE } from './subject.ts';

const picture = z.object({
  thumbUrl: z.string(),
  url: z.string(),
  author: z.string(),
  takenOn: day,
  /** The verified special livery that it shows. */
  livery: z.string().nullable(),
  origin: z.union([z.object({ postId: id }), z.object({ licence: z.string(), pageUrl: z.string() })]),
});

const subjects = z.array(
  z.tuple([z.string().min(1).max(24), day.refine((text) => text >= '1900').optional()]),
);

export type AircraftPicture = z.infer<typeof picture>;

export const pictureEndpoints = {
  'GET /aircraft-pictures': {
    summary:
      "Photos of aircraft in the paint of today or another day, such as `of=D-ABYT,HB-JNA@2019-05-04`: the community's, or else one from Wikimedia Commons",
    access: 'member',
    query: z.object({
      of: z
        .string()
        .transform((list): unknown => list.split(',').map((subject) => subject.split('@')))
        .pipe(subjects.max(MAX_PICTURES_AT_ONCE)),
    }),
    /** In the order asked for. While `searching`, one may still come. */
    response: z.array(z.object({ picture: picture.nullable(), searching: z.boolean() })),
  },
  'GET /commons-photos/:id/:size': {
    summary: 'The stored copy of a photo from Wikimedia Commons',
    access: 'public',
    params: z.object({ id, size: z.enum(['thumb', 'feed']) }),
    produces: 'image/jpeg',
  },
} satisfies Endpoints;
