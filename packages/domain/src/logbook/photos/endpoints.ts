import { z } from 'zod';
import { registration } from '../../aircraft/registration.ts';
import type { Endpoints } from '../../api/endpoint.ts';
import { byId, id, pageOf, pageQuery, requiredText } from '../../api/schemas.ts';
import { attachment, attachmentUpload } from '../../attachments/attachment.ts';
import { entryInput } from '../entry.ts';
import { MAX_BATCH_BYTES } from '../import-batches.ts';
import {
  MAX_AIRCRAFT_IN_PHOTO,
  MAX_COPY_BYTES,
  MAX_FILE_NAME,
  MAX_IDS_AT_ONCE,
  MAX_PHOTOS_AT_ONCE,
} from './limits.ts';

const { day, time, airport, location } = entryInput.shape;

const photoInput = z.object({
  id: id.describe('The same for the same picture, such as a hash of it'),
  fileName: requiredText(MAX_FILE_NAME),
  /** A photo that names none is left out, unless the archive has it. */
  registrations: z.array(registration).max(MAX_AIRCRAFT_IN_PHOTO),
  day,
  time,
  airport,
  location,
  again: z.boolean().optional().describe('Also brings back what the member has deleted of it'),
});

const stored = z.enum(['line', 'copy', 'deleted']);

const photosQuery = pageQuery.extend({ entryId: id.optional(), registration: registration.optional() });
const archivedPhoto = z.object({ id, fileName: z.string(), copy: attachment });

export type PhotoInput = z.infer<typeof photoInput>;
export type Stored = z.infer<typeof stored>;
export type PhotosQuery = z.infer<typeof photosQuery>;
export type ArchivedPhoto = z.infer<typeof archivedPhoto>;

/** A fast computer on a fast line makes and sends a few copies a second. */
const limit = { count: 600, seconds: 60 };

export const logPhotoEndpoints = {
  'POST /logbook/photos/known': {
    summary: 'Which of these photos the own archive has as a line or with a copy, and which were deleted',
    access: 'member',
    body: z.object({ ids: z.array(id).max(MAX_IDS_AT_ONCE) }),
    response: z.array(z.object({ id, stored })),
    limit,
  },
  'POST /logbook/imports/:id/photos': {
    summary: 'Add one batch of a folder. Each aircraft in a photo joins its log line, or gets a new one.',
    access: 'member',
    params: byId,
    body: z.object({
      folderName: requiredText(MAX_FILE_NAME),
      photos: z.array(photoInput).max(MAX_PHOTOS_AT_ONCE),
    }),
    response: z.object({ addedLines: z.number(), lackingCopy: z.array(id) }),
    maxBodyBytes: MAX_BATCH_BYTES,
    limit,
  },
  'DELETE /logbook/imports/:id/photos': {
    summary: "Undo some hundred of an import's photos. Repeat it while some are left, then undo the import.",
    access: 'member',
    params: byId,
    response: z.object({ left: z.number() }),
    limit,
  },
  'PUT /logbook/copies/:id': {
    summary: "Announce a photo's copy and get its upload URL",
    access: 'member',
    params: byId,
    body: z.object({ bytes: z.int().min(1).max(MAX_COPY_BYTES) }),
    response: attachmentUpload,
    limit,
  },
  'PUT /logbook/photos/:id/copy': {
    summary: 'Give a photo its uploaded copy',
    access: 'member',
    params: byId,
    body: z.object({ copyId: id }),
    limit,
  },
  'GET /logbook/photos': {
    summary: 'Own archived photos that have a copy, by file name',
    access: 'member',
    query: photosQuery,
    response: pageOf(archivedPhoto),
  },
  'DELETE /logbook/photos/:id': {
    summary: 'Delete an archived photo; its log lines stay',
    access: 'member',
    params: byId,
  },
} satisfies Endpoints;
