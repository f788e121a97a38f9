import type { Scope } from '../../core/http/implement.ts';
import { withAuthors } from '../account/index.ts';
import { attachmentOf, toAttachment, type StoredAttachment } from '../attachments/index.ts';
import { isWithheld } from '../moderation/index.ts';

/** What topics and replies share, apart from their text. */
export const writtenColumns = [
  'id',
  'authorId',
  'createdAt',
  'editedAt',
  attachmentOf('imageId').as('image'),
  isWithheld.as('withheld'),
] as const;

export function present<Row extends { authorId: string | null; image: StoredAttachment | null }>(
  scope: Scope,
  rows: Row[],
) {
  return withAuthors(
    scope,
    rows.map(({ image, ...row }) => ({ ...row, image: toAttachment(scope, image) })),
  );
}
