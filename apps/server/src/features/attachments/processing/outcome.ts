import { userTopic } from '@spotter/domain/api/broadcast';
import { attachmentProcessed } from '@spotter/domain/attachments/broadcasts';
import { sql } from 'kysely';
import { publish } from '../../../core/broadcast.ts';
import type { Db } from '../../../core/database/connect.ts';
import { enqueue, type Job } from '../../../core/queue/job.ts';
import type { AttachmentRow, Findings } from '../rows.ts';

type Outcome = Findings & { status: 'ready' | 'failed' };

/** A clip is ready before its first job ends, while its lowest rung still grows. */
export const isGrowing = sql<boolean>`rungs @> '[{"growing": true}]'`;

/** Others may be watching it already, so it ends where it could still be read. */
const CUT_SHORT = {
  rungs: sql<string>`rungs #- '{0,growing}'`,
  durationMs: sql<number>`(select 1000 * sum(value::numeric) from jsonb_array_elements_text(rungs #> '{0,segments}'))`,
  complete: true,
};

/** Stores how far a file's first job has come, and queues `next`. Neither happens if another run has ended it. */
export const saveOutcome = (db: Db, row: AttachmentRow, outcome: Outcome, next?: Job<{ id: string }>) =>
  db.transaction().execute(async (tx) => {
    const [{ id, ownerId }, { status }] = [row, outcome];
    const file = tx.updateTable('attachments').where('id', '=', id).returning('id');
    const settled = await file.set(outcome).where('status', '=', 'processing').executeTakeFirst();
    // A post announces itself, once all its files are done.
    if (settled && !row.postId) await publish(tx, userTopic(ownerId), attachmentProcessed, { id, status });
    const saved =
      settled ??
      (await file
        .set(status === 'ready' ? outcome : CUT_SHORT)
        .where(isGrowing)
        .executeTakeFirst());
    if (saved && next) await enqueue(tx, next, { id }, { memberId: ownerId });
  });
