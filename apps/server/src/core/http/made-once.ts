import { CHANGE_ID_HEADER } from '@spotter/domain/api/endpoint';
import { ApiError } from '@spotter/domain/api/errors';
import { sql } from 'kysely';
import type { Db } from '../database/connect.ts';

/**
 * A sender whose answer was lost sends again, which would undo what another device has changed since. The note is
 * part of the write's transaction, so a write that fails can be tried again.
 */
export async function refuseRepeat(db: Db, changeId: string) {
  if (!/^[\w:-]{1,100}$/.test(changeId)) {
    throw new ApiError(
      'invalid_input',
      `${CHANGE_ID_HEADER} takes up to 100 letters, digits, dashes and colons.`,
    );
  }
  const { isNew } = await db
    .selectNoFrom(sql<boolean>`private.note_change(${changeId})`.as('isNew'))
    .executeTakeFirstOrThrow();
  if (!isNew) throw new ApiError('already_made', 'This change has been made before.');
}
