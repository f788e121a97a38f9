import type { LaunchItem } from '@spotter/domain/launch/endpoints';
import { SHOWN_STATES } from '@spotter/domain/moderation/states';
import { sql } from 'kysely';
import type { Db } from '../../core/database/connect.ts';
import type { Scope } from '../../core/http/implement.ts';
import { readScanState, silentSources } from '../sightings/index.ts';

const LEGAL_PAGES = ['LEGAL_IMPRINT', 'LEGAL_PRIVACY', 'LEGAL_TERMS'] as const;

export const hasAny = async (db: Db, table: 'streams' | 'loungeItems' | 'posts') =>
  (await db.selectFrom(table).select('id').limit(1).executeTakeFirst()) !== undefined;

async function spotsItem(db: Db) {
  const confirmed = await db
    .selectFrom('spots')
    .select('airport')
    .distinct()
    .where('unconfirmed', '=', false)
    .where('closedReason', 'is', null)
    .where('moderation', 'in', SHOWN_STATES)
    .execute();
  const served = confirmed.map(({ airport }) => airport);
  const homes = await db
    .selectFrom('profiles')
    .innerJoin('airports', 'code', 'homeAirport')
    .select('code')
    .where('homeAirport', '!=', sql<string>`all (${served})`)
    .groupBy('code')
    .orderBy(({ fn }) => fn.countAll(), 'desc')
    .execute();
  const missing = homes.map(({ code }) => code);
  return { done: confirmed.length > 0 && missing.length === 0, missing };
}

/** What members miss most comes first. */
export async function launchChecklist({ db, settings }: Scope): Promise<LaunchItem[]> {
  const { scannedAt, sources } = await readScanState(db);
  const silent = (await silentSources(db)).map(({ source }) => source);
  const unwritten = LEGAL_PAGES.filter((page) => !settings[page]);
  return [
    {
      name: 'flights',
      done: !!scannedAt && sources.some(({ name }) => !silent.includes(name)),
      missing: silent,
    },
    { name: 'mail', done: !!(settings.SMTP_URL ?? settings.SUPABASE_URL), missing: [] },
    { name: 'legal', done: unwritten.length === 0, missing: unwritten },
    { name: 'spots', ...(await spotsItem(db)) },
    { name: 'timetable', done: sources.some(({ kind }) => kind === 'timetable'), missing: [] },
    { name: 'posts', done: await hasAny(db, 'posts'), missing: [] },
    { name: 'lounge', done: await hasAny(db, 'loungeItems'), missing: [] },
  ];
}
