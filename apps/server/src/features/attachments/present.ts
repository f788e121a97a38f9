import type { Attachment } from '@spotter/domain/attachments/attachment';
import { pictureUrl, type PictureSize } from '@spotter/domain/attachments/files';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { fileLinks } from './links.ts';

type Signer = Pick<Context, 'use'>;

/** What `private.attachment(id)` gives. */
export type StoredAttachment = Omit<Attachment, 'baseUrl'> & { withheld?: boolean };

/** Select it beside the row that refers to the file, such as `attachmentOf('spots.photoId').as('photo')`. */
export const attachmentOf = (column: string) =>
  sql<StoredAttachment | null>`private.attachment(${sql.ref(column)})`;

export function toAttachment(signer: Signer, stored: StoredAttachment): Attachment;
export function toAttachment(signer: Signer, stored: StoredAttachment | null): Attachment | null;
export function toAttachment({ use }: Signer, stored: StoredAttachment | null) {
  if (!stored) return null;
  const { id, kind, status, width, height, thumbhash, durationMs, waveform } = stored;
  const baseUrl = use(fileLinks).baseUrl(id, stored.withheld);
  return { id, kind, status, baseUrl, width, height, thumbhash, durationMs, waveform };
}

/** Where one picture is all that is needed. It takes no query. */
export const pictureLink = ({ use }: Signer, id: string | null, size: PictureSize) =>
  id && pictureUrl({ baseUrl: use(fileLinks).baseUrl(id) }, size);
