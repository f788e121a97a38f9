import { ApiError } from '@spotter/domain/api/errors';
import { NoResultError } from 'kysely';
import type { Context } from '../../core/context.ts';
import { asMember } from '../../core/http/caller.ts';
import { handle, schedule } from '../../core/queue/job.ts';
import { uploadArrivedJob } from '../../services/storage/queue.ts';
import { abandonedBefore } from '../attachments/jobs.ts';
import { finishPost } from './upload.ts';

/** Finishes, in its author's name, each post whose resumable uploads are whole: their phone may be asleep. */
async function finishArrived(context: Context, { key }: { key?: string } = {}) {
  const posts = await context.db
    .selectFrom('attachments')
    .select(['postId as id', 'ownerId'])
    .distinct()
    .where('status', '=', 'uploading')
    .where('uploadSession', 'is not', null)
    .where('postId', 'is not', null)
    .$if(Boolean(key), (open) => open.where('folder', '=', String(key).replace(/[^/]+$/, '')))
    .$narrowType<{ id: string }>()
    .execute();
  for (const { id, ownerId } of posts) {
    try {
      const finish = await asMember(context, { sub: ownerId }, 'member', (scope) => finishPost(scope, id));
      await finish.run(context);
    } catch (error) {
      // A file is still on its way, or the post or its author is gone.
      const isRefused = error instanceof ApiError ? error.status < 500 : error instanceof NoResultError;
      if (!isRefused) throw error;
    }
  }
}

export const postJobs = [
  handle(uploadArrivedJob, finishArrived),
  schedule('posts.finish-arrived', '* * * * *', finishArrived),
  schedule('posts.sweep', '10 4 * * *', ({ db, clock }) =>
    db
      .deleteFrom('posts')
      .where('status', '<>', 'published')
      .where('createdAt', '<', abandonedBefore(clock))
      .execute(),
  ),
];
