import { z } from 'zod';
import { registration } from '../aircraft/registration.ts';
import { airportCode, id, optionalText } from '../api/schemas.ts';
import { camera, fileToUpload } from '../attachments/attachment.ts';
import { fitsOnePost, MAX_CAPTION_LENGTH, MEDIA_FORMATS } from './limits.ts';
import { postLocation, wallClock } from './post.ts';

const aircraftType = z.string().regex(/^[A-Z0-9]{2,4}$/);
const airline = z.string().regex(/^[A-Z]{3}$/);

/** What is left out stays as it is; null clears it. Type and airline are ICAO codes. */
export const postChange = z
  .object({
    caption: optionalText(MAX_CAPTION_LENGTH),
    airport: airportCode.nullable(),
    registration: registration.nullable(),
    aircraftType: aircraftType.nullable(),
    airline: airline.nullable(),
    location: postLocation.nullable(),
    takenAt: wallClock,
    takenOffsetMinutes: z.number().int().min(-840).max(840).nullable(),
  })
  .partial();

const postFile = fileToUpload.safeExtend({
  id,
  format: z.enum(MEDIA_FORMATS).default('original'),
  /** For an edited photo, whose file no longer says it. Otherwise the server reads it from the file. */
  camera: camera.optional(),
});

/** Left out, the time is now on the member's clock, the airport follows the location, and type and airline the aircraft. */
export const newPost = postChange.extend({
  /** An own log line of this sighting. The post joins it, and leaves it as it was when the post is deleted. */
  entryId: id.optional(),
  files: z
    .array(postFile)
    .min(1)
    .refine(fitsOnePost, 'A post holds up to 5 images or 1 video.')
    .refine(
      (files) => new Set(files.map((file) => file.id)).size === files.length,
      'Each file needs its own id.',
    ),
});

export const postFilter = z
  .object({
    registration,
    aircraftType,
    airline,
    airport: airportCode,
    author: id,
    spot: id,
    /** Words of the caption. */
    words: optionalText(100),
  })
  .partial();

export type PostChange = z.infer<typeof postChange>;
export type NewPost = z.infer<typeof newPost>;
export type PostFilter = z.infer<typeof postFilter>;
