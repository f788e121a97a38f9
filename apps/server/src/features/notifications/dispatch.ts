import type { Language } from '@spotter/domain/account/member';
import { userTopic } from '@spotter/domain/api/broadcast';
import { notificationAdded } from '@spotter/domain/notifications/broadcasts';
import { sql } from 'kysely';
import { publish } from '../../core/broadcast.ts';
import type { Context } from '../../core/context.ts';
import { pushSender } from '../../services/push/index.ts';
import type { PushOutcome, PushTarget } from '../../services/push/sender.ts';
import { bundle } from './bundle.ts';

const MEMBERS_AT_ONCE = 100;
/** Enough to keep Expo's calls full, and few enough to be sent well within their lease. */
const CLAIMS_AT_ONCE = 8;
/** With pauses that grow to half an hour, this is about a day. */
const MAX_ATTEMPTS = 50;

type Device = PushTarget & { id: string };

interface Claimed {
  id: string;
  userId: string;
  language: Language;
  category: string;
  link: string;
  text: unknown;
  alerts: unknown;
  pushAttempts: number;
  /** Those that should have it and do not yet. */
  devices: Device[];
}

interface Attempt {
  device: Device;
  rows: Claimed[];
  outcome: PushOutcome | { state: 'failed' };
}

async function claim({ db }: Context, onlyChat: boolean) {
  const { rows } = await sql<Claimed>`
    select claimed.id, user_id, category, link, text, alerts, push_attempts, language, array(
      select json_build_object('id', device.id, 'kind', kind, 'address', address, 'keys', keys, 'platform', platform)
      from private.push_devices as device
      where device.user_id = claimed.user_id and device.id <> all (pushed_to)
        and read_at is null and category::text <> all (muted) and not leaving
        and (not suspended or category in ('moderation', 'account'))
        and not exists (
          select from blocks
          where (blocker_id, blocked_id) in ((claimed.user_id, actor_id), (actor_id, claimed.user_id))
        )
        and not exists (select from profiles where id = actor_id and deletion_requested_at is not null)
    ) as devices
    from private.claim_pushes(${MEMBERS_AT_ONCE}, ${onlyChat}) as claimed
    join private.recipients on recipients.id = user_id
    order by created_at, claimed.id
  `.execute(db);
  return rows;
}

function sendAll({ use, log, clock }: Context, claimed: Claimed[]) {
  const byDevice = new Map<string, { device: Device; rows: [Claimed, ...Claimed[]] }>();
  for (const row of claimed) {
    for (const device of row.devices) {
      const known = byDevice.get(device.id);
      if (known) known.rows.push(row);
      else byDevice.set(device.id, { device, rows: [row] });
    }
  }
  return Promise.all(
    [...byDevice.values()].map(async ({ device, rows }): Promise<Attempt> => {
      try {
        return {
          device,
          rows,
          outcome: await use(pushSender).send(device, bundle(rows, rows[0].language, clock.now())),
        };
      } catch (err) {
        log.warn(
          { err, service: device.kind, notification: rows[0].id },
          'A push failed and will be tried again',
        );
        return { device, rows, outcome: { state: 'failed' } };
      }
    }),
  );
}

async function record({ db }: Context, claimed: Claimed[], attempts: Attempt[]) {
  const results = new Map(claimed.map(({ id }) => [id, { id, reached: [] as string[], failed: false }]));
  for (const { device, rows, outcome } of attempts) {
    for (const result of rows.flatMap(({ id }) => results.get(id) ?? [])) {
      if (outcome.state === 'accepted') result.reached.push(device.id);
      if (outcome.state === 'failed') result.failed = true;
    }
  }
  const devices = attempts.map(({ device, outcome }) => ({ id: device.id, ...outcome }));
  await sql`
    with outcomes as (
      select * from json_to_recordset(${JSON.stringify(devices)}) as outcome (id uuid, state text, receipt text)
    ), forgotten as (
      delete from private.push_devices where id in (select id from outcomes where state = 'gone')
    ), receipted as (
      update private.push_devices set receipt = outcomes.receipt
      from outcomes where outcomes.id = push_devices.id and outcomes.receipt is not null
    )
    update notifications set pushing = false, pushed_to = pushed_to || reached, push_at = case
      when failed and push_attempts < ${MAX_ATTEMPTS}
      then private.now() + least(2 ^ (push_attempts - 1), 30) * interval '1 minute'
    end
    from json_to_recordset(${JSON.stringify([...results.values()])}) as result (id uuid, reached uuid[], failed boolean)
    where notifications.id = result.id
  `.execute(db);
}

async function push(context: Context, claimed: Claimed[]) {
  // A scan queues its bundles in bulk and leaves the live update to this step.
  const alerted = claimed.filter(({ alerts, pushAttempts }) => alerts && pushAttempts === 1);
  await publish(
    context.db,
    alerted.map(({ userId }) => userTopic(userId)),
    notificationAdded,
    {},
  );
  await record(context, claimed, await sendAll(context, claimed));
}

/**
 * Pushes all that is due, or with `onlyChat` all for the members who have a message. Rows are leased, so two workers
 * never share one. After a crash the lease runs out and the push goes again under the same id, which a device that
 * has it already shows only once.
 */
export async function dispatchPushes(context: Context, { onlyChat = false } = {}) {
  const pushing = new Set<Promise<void>>();
  for (;;) {
    const claimed = pushing.size < CLAIMS_AT_ONCE ? await claim(context, onlyChat) : [];
    if (claimed.length > 0) {
      const done: Promise<void> = push(context, claimed).then(() => void pushing.delete(done));
      // One that fails stays in the set, and ends the run at the next wait.
      done.catch(() => {});
      pushing.add(done);
    } else if (pushing.size > 0) await Promise.race(pushing);
    else return;
  }
}
