import { setTimeout } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../core/database/connect.ts';
import { serveOnLoopback } from './loopback.ts';

interface Push {
  to: string;
  title: string;
  collapseId?: string;
}

export const EXPO_LIMIT_PER_SECOND = 600;
const PUSHES_PER_CALL = 100;

const refusal = (status: number, code: string) => Response.json({ errors: [{ code }] }, { status });

/**
 * Expo's push service as its docs describe it: 100 pushes a call, 600 in any second, and no call that mixes
 * projects. A token with "foreign" in it belongs to another project.
 */
export async function startExpo({ answerMs = 0, secondMs = 1000 } = {}) {
  const taken: (Push & { at: number })[] = [];
  const calls = { made: 0, overLimit: 0 };
  const server = await serveOnLoopback(async (request) => {
    const pushes = (await request.json()) as Push[];
    const at = performance.now();
    calls.made++;
    if (pushes.length > PUSHES_PER_CALL) return refusal(400, 'PUSH_TOO_MANY_NOTIFICATIONS');
    if (new Set(pushes.map(({ to }) => to.includes('foreign'))).size > 1)
      return refusal(400, 'PUSH_TOO_MANY_EXPERIENCE_IDS');
    if ((taken.at(pushes.length - EXPO_LIMIT_PER_SECOND - 1)?.at ?? -Infinity) > at - secondMs) {
      calls.overLimit++;
      return refusal(429, 'TOO_MANY_REQUESTS');
    }
    taken.push(...pushes.map((push) => ({ ...push, at })));
    await setTimeout(answerMs);
    return Response.json({ data: pushes.map(({ to }) => ({ status: 'ok', id: `ticket for ${to}` })) });
  });
  return { url: server.url, taken, calls, [Symbol.dispose]: server.stop };
}

/** Members who have one phone each and are never asleep. */
export async function addMembersWithPhones(db: Db, count: number) {
  const { rows } = await sql<{ id: string }>`
    insert into auth.users (id, email, email_confirmed_at, raw_user_meta_data)
    select id, id || '@members.example', now(), '{"accepted_terms": true}'
    from (select gen_random_uuid() as id from generate_series(1, ${count}::integer)) as made returning id
  `.execute(db);
  const ids = rows.map(({ id }) => id);
  await sql`update notification_settings set night_mode = false where user_id = any (${ids})`.execute(db);
  await sql`
    insert into private.push_devices (user_id, kind, address)
    select id, 'expo', 'ExpoPushToken[' || id || ']' from unnest(${ids}::uuid[]) as id
  `.execute(db);
  return ids;
}
