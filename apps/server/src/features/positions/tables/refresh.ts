import { daysAfter } from '@spotter/domain/time/days-after';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import type { Context } from '../../../core/context.ts';
import type { Db } from '../../../core/database/connect.ts';
import { defineJob, enqueue, handle } from '../../../core/queue/job.ts';
import { fetchBytes, fetchText, userAgent } from '../../../services/fetch-json.ts';
import { saveAirframes } from './airframes.ts';
import { saveRouteTable } from './route-table.ts';
import { saveStateAircraft } from './state-aircraft.ts';

const FRESH_DAYS = 7;
const LIMITS = { seconds: 300, megabytes: 100 };

type Headers = Record<string, string>;

/** The public tables that positions need. `download` gives the function that saves what came. */
const TABLES = [
  {
    job: defineJob('sightings.route-table'),
    setting: 'ROUTES_URL',
    url: 'https://vrs-standing-data.adsb.lol/routes.csv',
    async download(url: string, headers: Headers) {
      const csv = await fetchText(url, { ...LIMITS, headers });
      return (tx: Db) => saveRouteTable(tx, csv);
    },
  },
  {
    job: defineJob('positions.airframes'),
    setting: 'AIRFRAMES_URL',
    url: 'https://codeload.github.com/vradarserver/standing-data/zip/refs/heads/main',
    async download(url: string, headers: Headers) {
      const zip = await fetchBytes(url, { ...LIMITS, headers });
      return (tx: Db) => saveAirframes(tx, zip);
    },
  },
  {
    job: defineJob('positions.state-aircraft'),
    setting: 'STATE_AIRCRAFT_URL',
    url: 'https://raw.githubusercontent.com/sdr-enthusiasts/plane-alert-db/main',
    async download(url: string, headers: Headers) {
      const government = await fetchText(`${url}/plane-alert-gov.csv`, { ...LIMITS, headers });
      const military = await fetchText(`${url}/plane-alert-mil.csv`, { ...LIMITS, headers });
      return (tx: Db) => saveStateAircraft(tx, government, military);
    },
  },
] as const;

function addressOf({ setting, url }: (typeof TABLES)[number], settings: Context['settings']) {
  return settings[setting] ?? (settings.OFFLINE || settings.DEMO ? undefined : url);
}

/** Asks for a fresh copy of each table every week, and every hour until one has come. Says what is amiss. */
export async function askForTables({ db, settings }: Context, now: Date) {
  const tables = TABLES.filter((table) => addressOf(table, settings));
  if (tables.length === 0) return [];
  const { rows: due } = await sql<{ job: string }>`
    insert into private.table_downloads as known (job, due_at)
    select unnest(${tables.map(({ job }) => job.name)}::text[]), ${addHours(now, 1)}
    on conflict (job) do update set due_at = excluded.due_at where known.due_at <= ${now}
    returning job
  `.execute(db);
  for (const { job } of due) await enqueue(db, defineJob(job), {});
  const hasRoutes = await db.selectFrom('routes').select('callsign').limit(1).executeTakeFirst();
  return hasRoutes ? [] : ['The route table has not been loaded yet.'];
}

export const tableJobs = TABLES.map((table) =>
  handle(
    table.job,
    async ({ db, settings, clock }) => {
      const url = addressOf(table, settings);
      if (!url) return;
      const save = await table.download(url, { 'user-agent': userAgent(settings) });
      await db.transaction().execute(async (tx) => {
        await save(tx);
        const dueAt = daysAfter(clock.now(), FRESH_DAYS).toISOString();
        await tx
          .updateTable('private.tableDownloads')
          .set({ dueAt })
          .where('job', '=', table.job.name)
          .execute();
      });
    },
    { retries: 0 },
  ),
);
