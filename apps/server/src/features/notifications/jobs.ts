import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import { schedule } from '../../core/queue/job.ts';
import { EXPO_RECEIPTS_PER_CALL, readExpoReceipts } from '../../services/push/expo.ts';
import { dispatchPushes } from './dispatch.ts';

async function forgetUninstalledApps({ db, settings, log }: Context) {
  const devices = await db
    .selectFrom('private.pushDevices')
    .select('receipt')
    .where('receipt', 'is not', null)
    .execute();
  const ids = devices.flatMap(({ receipt }) => receipt ?? []);
  while (ids.length > 0) {
    const receipts = await readExpoReceipts(settings, ids.splice(0, EXPO_RECEIPTS_PER_CALL));
    const errors = new Set(receipts.flatMap(({ gone, error }) => (gone ? [] : (error ?? []))));
    if (errors.size > 0) log.warn({ errors: [...errors] }, 'Expo could not deliver some pushes');
    const gone = receipts.filter((receipt) => receipt.gone).map(({ id }) => id);
    await sql`delete from private.push_devices where receipt = any (${gone})`.execute(db);
    await sql`update private.push_devices set receipt = null where receipt = any (${receipts.map(({ id }) => id)})`.execute(
      db,
    );
  }
}

const expireNotifications = ({ db }: Context) =>
  sql`
    delete from notifications
    where created_at < (select private.now()) - case when category = 'alerts' then interval '1 year' else interval '90 days' end
  `.execute(db);

async function pushAll(context: Context) {
  // No push waits this long, unless it was queued by a clock that has been put back since.
  await sql`
    update notifications set push_at = private.now() where push_at > (select private.now()) + interval '31 minutes'
  `.execute(context.db);
  await dispatchPushes(context);
}

export const notificationJobs = [
  // Also queued with each notice. The schedule finds retries and what waited for the morning.
  schedule('notifications.push', '* * * * *', pushAll),
  // A queue of their own, so that messages pass a rush of alerts, and each other where a push service hangs.
  schedule(
    'notifications.push-direct',
    '* * * * *',
    (context) => dispatchPushes(context, { onlyChat: true }),
    { concurrency: 4 },
  ),
  schedule('notifications.receipts', '40 * * * *', forgetUninstalledApps),
  schedule('notifications.expire', '20 4 * * *', expireNotifications),
];
