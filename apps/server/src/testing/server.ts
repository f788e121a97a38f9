import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { endpoints } from '@spotter/domain/api/catalog';
import { createApiClient, type ApiClient } from '@spotter/domain/api/client';
import type { Endpoint } from '@spotter/domain/api/endpoint';
import { Hono } from 'hono';
import { sql } from 'kysely';
import { inject } from 'vitest';
import { movableClock } from '../core/clock.ts';
import { createContext, type Provided } from '../core/context.ts';
import type { Db } from '../core/database/connect.ts';
import { createApi } from '../core/http/api.ts';
import { defineJob, enqueue } from '../core/queue/job.ts';
import { runDueJobs } from '../core/queue/requests.ts';
import { readSettings, type Environment } from '../core/settings/index.ts';
import { publicSite } from '../features/public/site.ts';
import { routes } from '../routes.ts';
import { diskStorageServer } from '../services/storage/disk-server.ts';
import { apiInDeno } from './api-in-deno.ts';
import { recordBroadcasts } from './broadcasts.ts';
import { copyDatabase } from './database-copy.ts';
import { serveOnLoopback } from './loopback.ts';
import { createMember, type MemberTraits } from './members.ts';

interface Options {
  now?: string;
  settings?: Environment;
  services?: Provided[];
}

/** A typed client that also holds each answer to its declared schema. */
function checkedClient(url: string, token?: string): ApiClient {
  const client = createApiClient((path, init) =>
    fetch(url + path, {
      ...init,
      headers: { ...init.headers, ...(token && { authorization: `Bearer ${token}` }) },
    }),
  );
  return async (key, ...request) => {
    const answer = await client(key, ...request);
    (endpoints[key] as Endpoint).response?.parse(answer);
    return answer;
  };
}

/** The real API over HTTP, on a database of its own, with a clock that stands still until it is moved. */
export async function startTestServer({ now = '2027-02-06T11:00:00Z', settings, services }: Options = {}) {
  const database = await copyDatabase(inject('templateUrl'));
  const dataDir = await mkdtemp(join(tmpdir(), 'spotter-test-'));
  const app = new Hono();
  const http = await serveOnLoopback(app.fetch);
  const { url } = http;

  const clock = movableClock(now);
  const environment = {
    DATABASE_URL: database.url,
    DATA_DIR: dataDir,
    PUBLIC_URL: url,
    JWT_SECRET: 'a secret that only signs test tokens',
    SIGNING_SECRET: 'a secret that only signs test links',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'error',
    OFFLINE: '1',
    // Expo's push needs no key, so a member's phone alone would send a test to the real service.
    EXPO_PUSH_URL: url,
    ...settings,
  };
  const context = createContext(readSettings(environment), { clock, services });
  // Faked services live in this process, so a test that has some keeps the API here too.
  const deno = process.env.API_IN_DENO && !services ? await apiInDeno(environment, clock) : undefined;
  app.route('/', deno?.api ?? createApi(context, routes)).route('/', diskStorageServer(context));
  app.route('/', publicSite(context));
  const broadcasts = await recordBroadcasts(context);

  /** Queries the tables as Supabase's REST layer would, with only the policies in the way. */
  const directAs =
    (id: string | null) =>
    <Result>(work: (db: Db) => Promise<Result>) =>
      context.db.transaction().execute(async (tx) => {
        const role = id ? 'authenticated' : 'anon';
        await sql`select set_config('request.jwt.claim.sub', ${id ?? ''}, true), set_config('role', ${role}, true)`.execute(
          tx,
        );
        return work(tx);
      });

  async function member(traits?: MemberTraits) {
    const created = await createMember(context, traits);
    return { ...created, api: checkedClient(url, created.token), direct: directAs(created.id) };
  }

  const runJobs = async () => runDueJobs(context, (await import('../jobs.ts')).jobs);

  async function stop() {
    http.stop();
    await deno?.stop();
    await broadcasts.stop();
    await context.db.destroy();
    await Promise.all([database.drop(), rm(dataDir, { recursive: true, force: true })]);
  }

  return {
    url,
    context,
    db: context.db,
    clock,
    signedOut: { api: checkedClient(url), direct: directAs(null) },
    member,
    members: (count: number) => Promise.all(Array.from({ length: count }, () => member())),
    /** Runs every job that is due, and those that they queue. */
    runJobs,
    /** Runs a scheduled job now, and what it queues. */
    async runScheduled(name: string) {
      await enqueue(context.db, defineJob(name), {});
      await runJobs();
    },
    /** What was published since the last call. */
    takeBroadcasts: broadcasts.take,
    stop,
    [Symbol.asyncDispose]: stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestMember = Awaited<ReturnType<TestServer['member']>>;
