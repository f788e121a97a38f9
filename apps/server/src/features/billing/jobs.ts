import { FREE_ACTIVE_RULES } from '@spotter/domain/alerts/rule';
import { sql } from 'kysely';
import type { Context } from '../../core/context.ts';
import type { Db } from '../../core/database/connect.ts';
import { schedule } from '../../core/queue/job.ts';
import { notify } from '../notifications/index.ts';

const PREMIUM_ENDED = {
  de: {
    title: 'Dein Premium ist abgelaufen',
    body: 'Deine drei ältesten Alarme bleiben aktiv. Die übrigen sind pausiert, nicht gelöscht.',
  },
  en: {
    title: 'Your Premium has ended',
    body: 'Your three oldest alerts stay active. The others are paused, not deleted.',
  },
};

async function pauseSurplusRules(db: Db) {
  const { rows } = await sql<{ userId: string }>`
    update alert_rules set active = false, lapsed = true
    where active and id in (
      select surplus.id from profiles, lateral (
        select id from alert_rules where user_id = profiles.id and active and not automatic
        order by created_at, id offset ${FREE_ACTIVE_RULES}
      ) as surplus
      where premium_until <= (select private.now())
    )
    returning user_id
  `.execute(db);
  await notify(db, {
    to: rows.map(({ userId }) => userId),
    category: 'account',
    link: '/alerts',
    text: PREMIUM_ENDED,
  });
}

const resumeLapsedRules = (db: Db) =>
  sql`update alert_rules set active = true where lapsed and private.is_premium(user_id)`.execute(db);

const fitRulesToPremium = ({ db }: Context) =>
  db.transaction().execute(async (tx) => {
    await resumeLapsedRules(tx);
    await pauseSurplusRules(tx);
  });

// Queued with each change of an entitlement. The schedule finds those that simply ran out.
export const billingJobs = [schedule('billing.fit-rules', '*/10 * * * *', fitRulesToPremium)];
