import type { AttachmentFailure } from '@spotter/domain/attachments/attachment';
import type { AttachmentKind, AttachmentPurpose } from '@spotter/domain/attachments/limits';
import type { Selectable, Updateable } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Attachments } from '../../core/database/tables.generated.ts';
import type { Rung } from './playlist.ts';
import type { StoredAttachment } from './present.ts';

/** What the table's checks guarantee. */
interface Narrowed {
  kind: AttachmentKind;
  purpose: AttachmentPurpose;
  status: StoredAttachment['status'];
  failure: AttachmentFailure | null;
}

export type AttachmentRow = Omit<Selectable<Attachments>, keyof Narrowed> & Narrowed;

/** What a job has found out about a file. */
export type Findings = Updateable<Attachments>;

export const selectAttachments = (db: Db) =>
  db.selectFrom('attachments').selectAll().$castTo<AttachmentRow>();

export const rungsOf = (row: Pick<AttachmentRow, 'rungs'>) => row.rungs as unknown as Rung[];

/** No rendition has this name, so it is never served by a link that others get. */
export const originalKey = ({ folder }: { folder: string }) => `${folder}original`;
