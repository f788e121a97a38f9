import { ApiError } from '@spotter/domain/api/errors';
import type { NewPost, PostChange } from '@spotter/domain/posts/input';
import { fitsOnePost } from '@spotter/domain/posts/limits';
import type { PostUpload } from '@spotter/domain/posts/post';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { refuseFutureDays } from '../../core/http/future-days.ts';
import { afterCommit, type Scope } from '../../core/http/implement.ts';
import { describeAircraft } from '../aircraft/index.ts';
import { refuseUnlessStored, selectAttachments, startProcessing, toUpload } from '../attachments/index.ts';
import { changePost, lockOwnPost, publicPlaceOf } from './edit.ts';

const DRAFT_STATUSES = ['uploading', 'failed'];

const filesOf = (db: Db, postId: string) =>
  selectAttachments(db).where('postId', '=', postId).orderBy('position').execute();

/** With the server's rights, so only after `lockOwnPost`. */
async function uploadState(context: Context, id: string): Promise<PostUpload> {
  const { status } = await context.db
    .selectFrom('posts')
    .select('status')
    .where('id', '=', id)
    .$castTo<Pick<PostUpload, 'status'>>()
    .executeTakeFirstOrThrow();
  const files = await Promise.all((await filesOf(context.db, id)).map((file) => toUpload(context, file)));
  const failure = (status === 'failed' && files.find((file) => file.failure)?.failure) || null;
  return { id, status, failure, files };
}

async function replaceFiles(db: Db, postId: string, files: NewPost['files']) {
  const ids = files.map(({ id }) => id);
  await db.deleteFrom('attachments').where('postId', '=', postId).where('id', 'not in', ids).execute();
  const saved = await db
    .insertInto('attachments')
    .values(files.map((file, position) => ({ ...file, postId, position, purpose: 'post' })))
    .onConflict((known) =>
      known
        .column('id')
        .doUpdateSet(({ ref }) => ({
          position: ref('excluded.position'),
          coverTimeMs: ref('excluded.coverTimeMs'),
        }))
        .whereRef('attachments.postId', '=', 'excluded.postId')
        .whereRef('attachments.kind', '=', 'excluded.kind')
        .whereRef('attachments.bytes', '=', 'excluded.bytes'),
    )
    .returning('id')
    .execute();
  if (saved.length < files.length)
    throw new ApiError('conflict', 'An id belongs to another file. A changed file needs a new id.');
}

/** What the composer suggests, for a post that was written without a signal. */
async function withSuggestions(db: Db, details: PostChange): Promise<PostChange> {
  const place = details.location && (await publicPlaceOf(db, details.location));
  const aircraft = details.registration ? await describeAircraft(db, details.registration) : null;
  return {
    airport: place?.airport ?? null,
    aircraftType: aircraft?.type ?? null,
    airline: aircraft?.airline ?? null,
    ...details,
  };
}

export async function startPost(scope: Scope, id: string, { files, entryId, ...details }: NewPost) {
  refuseFutureDays([details.takenAt], scope.now);
  await scope.db
    .insertInto('posts')
    .values({
      id,
      lineId: entryId,
      takenAt: sql`(select timezone(time_zone, private.now()) from private.own_profile())`,
    })
    .onConflict((known) => known.column('id').doNothing())
    .execute();
  const { status } = await lockOwnPost(scope, id);
  if (DRAFT_STATUSES.includes(status)) {
    await changePost(scope.db, id, await withSuggestions(scope.db, details));
    await replaceFiles(scope.db, id, files);
  }
  return afterCommit(async (context) => {
    if (status === 'failed') {
      await context.db
        .updateTable('posts')
        .set({ status: 'uploading' })
        .where('id', '=', id)
        .where('status', '=', 'failed')
        .execute();
    }
    return uploadState(context, id);
  });
}

export async function finishPost(scope: Scope, id: string) {
  await lockOwnPost(scope, id);
  const files = await filesOf(scope.db, id);
  if (files.length === 0 || !fitsOnePost(files)) {
    throw new ApiError('invalid_input', 'A post holds up to 5 images or 1 video.');
  }
  return afterCommit(async (context) => {
    await refuseUnlessStored(context, files);
    await context.db.transaction().execute(async (tx) => {
      const { numUpdatedRows } = await tx
        .updateTable('posts')
        .set({ status: 'processing' })
        .where('id', '=', id)
        .where('status', 'in', DRAFT_STATUSES)
        .executeTakeFirst();
      if (!numUpdatedRows) return;
      if (String((await filesOf(tx, id)).map((file) => file.id)) !== String(files.map((file) => file.id))) {
        throw new ApiError('upload_incomplete', 'The files were changed meanwhile.');
      }
      await startProcessing(tx, files);
      // Once a broken file is taken out, the others may all be ready already.
      await sql`select private.settle_post(${id})`.execute(tx);
    });
    return uploadState(context, id);
  });
}

export async function readUpload(scope: Scope, id: string) {
  await lockOwnPost(scope, id);
  return afterCommit((context) => uploadState(context, id));
}
