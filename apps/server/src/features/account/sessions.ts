import type { SignedInDevice } from '@spotter/domain/account/endpoints';
import Bowser from 'bowser';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';

/** The phone app goes by the name of each system's HTTP library. */
function deviceOf(userAgent: string | null) {
  if (!userAgent) return { browser: null, system: null };
  if (userAgent.startsWith('okhttp/')) return { browser: null, system: 'Android' };
  if (userAgent.includes(' CFNetwork/')) return { browser: null, system: 'iOS' };
  const { browser, os } = Bowser.parse(userAgent);
  return { browser: browser.name || null, system: os.name ?? null };
}

export async function listSessions(db: Db): Promise<SignedInDevice[]> {
  const { rows } = await sql<Omit<SignedInDevice, 'browser' | 'system'> & { userAgent: string | null }>`
    select * from private.own_sessions() order by current desc, last_used_at desc limit 100
  `.execute(db);
  return rows.map(({ userAgent, ...session }) => ({ ...session, ...deviceOf(userAgent) }));
}
