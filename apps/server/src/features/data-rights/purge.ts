import { DELETION_GRACE_DAYS } from '@spotter/domain/data-rights/periods';
import { daysAfter } from '@spotter/domain/time/days-after';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { erasers } from './erasers.ts';
import { handOverCommunityFiles } from './hand-over.ts';

async function purgeRows(context: Context) {
  const { db, clock } = context;
  const due = db
    .selectFrom('profiles')
    .select('id')
    .where('deletionRequestedAt', '<=', daysAfter(clock.now(), -DELETION_GRACE_DAYS).toISOString());
  const outcomes = [];
  for (const { id } of await due.execute()) {
    const purge = handOverCommunityFiles(context, id).then(() =>
      sql`call private.purge_member(${id}, ${Object.keys(erasers)})`.execute(db),
    );
    outcomes.push(...(await Promise.allSettled([purge])));
  }
  return outcomes;
}

async function eraseElsewhere(context: Context) {
  const { db } = context;
  const outcomes = [];
  for (const { memberId, steps } of await db.selectFrom('private.erasures').selectAll().execute()) {
    const erase = async (step: string) => {
      if ((await erasers[step]?.(context, memberId)) === 'later') return;
      await db
        .updateTable('private.erasures')
        .set({ steps: sql`array_remove(steps, ${step})` })
        .where('memberId', '=', memberId)
        .execute();
    };
    outcomes.push(...(await Promise.allSettled(steps.map(erase))));
  }
  await db
    .deleteFrom('private.erasures')
    .where(sql`cardinality(steps)`, '=', 0)
    .execute();
  return outcomes;
}

/** One member or vendor that fails stops no other. It is tried again by the next run, and the admin sees it. */
export async function purgeDueMembers(context: Context) {
  const outcomes = [...(await purgeRows(context)), ...(await eraseElsewhere(context))];
  const failures = outcomes
    .filter((outcome) => outcome.status === 'rejected')
    .map(({ reason }) => reason as Error);
  if (failures[0])
    throw new AggregateError(failures, `${failures.length} purge steps failed: ${failures[0].message}`);
}
