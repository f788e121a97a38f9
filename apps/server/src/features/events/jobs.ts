import { daysAfter } from '@spotter/domain/time/days-after';
import type { Context } from '../../core/context.ts';
import { defineJob, handle, schedule } from '../../core/queue/job.ts';
import { isWithheld } from '../moderation/index.ts';
import { remind, tellOfWithdrawal } from './notices.ts';

/** A day ahead, so that night mode cannot hold it past an early start. The notice's key keeps it to one. */
async function remindAttendees({ db, clock }: Context) {
  const soon = await db
    .selectFrom('events')
    .selectAll()
    .where('startsAt', '>', clock.now().toISOString())
    .where('startsAt', '<=', daysAfter(clock.now(), 1).toISOString())
    .where('cancelled', '=', false)
    .where(isWithheld, '=', false)
    .where(
      'authorId',
      'not in',
      db.selectFrom('profiles').select('id').where('deletionRequestedAt', 'is not', null),
    )
    .execute();
  for (const event of soon) await remind({ db, now: clock.now() }, event);
}

/** Queued by `private.withdraw_event`. */
const withdrawal = defineJob<{ id: string }>('events.withdrawn');

export const eventJobs = [
  schedule('events.remind', '*/15 * * * *', remindAttendees),
  handle(withdrawal, async ({ db, clock }, { id }) => {
    const event = await db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
    if (event) await tellOfWithdrawal({ db, now: clock.now() }, event);
  }),
];
