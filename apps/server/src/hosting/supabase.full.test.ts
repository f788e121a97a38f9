import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { endpoints } from '@spotter/domain/api/catalog';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { CompiledQuery, sql } from 'kysely';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { bundleEdgeFunction } from '../../../../scripts/bundles/edge-function.ts';
import { createContext } from '../core/context.ts';
import { defineJob, enqueue, handle } from '../core/queue/job.ts';
import { startWorker } from '../core/queue/worker.ts';
import { seedDemo } from '../demo/seed.ts';
import { previewSettings } from '../embedded/community.ts';
import { migrate } from '../embedded/database/migrate.ts';
import { startThrowawayPostgres } from '../embedded/database/postgres.ts';
import { prepareStandIn } from '../embedded/database/supabase-schema.ts';
import { projectRoot } from '../embedded/project.ts';
import { serveInDeno } from '../testing/deno.ts';
import { HOSTED_TABLES } from '../testing/hosted-project.ts';
import { serveOnLoopback } from '../testing/loopback.ts';
import { createMember } from '../testing/members.ts';
import { startPooler } from '../testing/pgbouncer.ts';

// How a new hosted project differs from our own database: the owner is no superuser, and `public` is open by default.
const HOSTED_PROJECT = `
  create role project_owner login password 'secret' createrole bypassrls in role anon, authenticated;
  grant all on database postgres to project_owner;
  grant all on schema public, extensions, auth, realtime to project_owner with grant option;
  grant all on all tables in schema auth, realtime to project_owner;
  alter default privileges for role project_owner in schema public grant all on tables to anon, authenticated;
  alter default privileges for role project_owner in schema public grant all on sequences to anon, authenticated;
  alter default privileges for role project_owner in schema public grant all on functions to anon, authenticated;
  alter table realtime.messages owner to project_owner;
  -- Supabase lets the owner create these, which plain PostgreSQL does not.
  create extension cube with schema extensions;
  create extension earthdistance with schema extensions`;

const folder = await mkdtemp(join(tmpdir(), 'spotter-hosted-'));
const postgres = await startThrowawayPostgres();
const ownerUrl = Object.assign(new URL(postgres.url), { username: 'project_owner', password: 'secret' }).href;

const supabase = (...args) =>
  promisify(execFile)(
    join(projectRoot, 'node_modules/.bin/supabase'),
    [...args, `--remote=${ownerUrl}?sslmode=disable`],
    {
      cwd: projectRoot,
      env: { PATH: process.env.PATH, HOME: folder, DO_NOT_TRACK: '1' },
    },
  );

const { publicKey, privateKey } = await generateKeyPair('ES256');
const keys = [{ ...(await exportJWK(publicKey)), kid: 'current' }];
const auth = await serveOnLoopback(() => Response.json({ keys }));
const tokenFor = (id, key = privateKey) =>
  new SignJWT({ sub: id, aud: 'authenticated' })
    .setProtectedHeader({ alg: 'ES256', kid: 'current' })
    .setExpirationTime('1h')
    .sign(key);

let pooler, context, members, edge;

beforeAll(async () => {
  const admin = new pg.Client(postgres.url);
  await admin.connect();
  await prepareStandIn(admin);
  await admin.query(`${HOSTED_TABLES}; ${HOSTED_PROJECT}`).finally(() => admin.end());
  await supabase('db', 'push', '--yes');

  pooler = await startPooler(ownerUrl);
  const shared = {
    DATA_DIR: folder,
    OFFLINE: '1',
    LOG_LEVEL: 'error',
    SIGNING_SECRET: 'a secret that only signs test links',
  };
  context = createContext(previewSettings({ ...shared, DATABASE_URL: pooler.url, DEMO: '1' }));
  members = await seedDemo(context);

  await bundleEdgeFunction(join(folder, 'function/index.js'));
  edge = await serveInDeno(join(folder, 'function/index.js'), {
    ...shared,
    SUPABASE_DB_URL: pooler.url,
    SUPABASE_URL: auth.url,
    PUBLIC_URL: 'https://spotter.example',
  });
});

afterAll(async () => {
  auth.stop();
  await edge?.stop();
  await context?.db.destroy();
  await pooler?.stop();
  await postgres.stop();
  await rm(folder, { recursive: true });
});

describe('the Supabase CLI', () => {
  test('has pushed everything, in a way that our own migrations go on from', async () => {
    expect(await migrate(ownerUrl)).toEqual([]);
  });

  test('has no security or performance warning', async () => {
    const { stdout, stderr } = await supabase('db', 'advisors', '--fail-on=warn').catch((failure) => failure);
    expect(stdout.match(/"detail": .*/g) ?? stderr).toEqual(expect.stringContaining('No issues found'));
  });
});

describe('the Edge Function, bundled, in Deno, through a transaction pooler', () => {
  const call = async (token, path, init) =>
    fetch(`${edge.url}/api${path}`, {
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      ...init,
    });

  test("fits Supabase's limit of 20 MB", async () => {
    expect((await stat(join(folder, 'function/index.js'))).size).toBeLessThan(20e6);
  });

  test('serves its health and description with no key, with or without the gateway', async () => {
    expect((await fetch(`${edge.url}/api/health`)).status).toBe(200);
    expect(await (await fetch(`${edge.url}/functions/v1/api/openapi.json`)).json()).toHaveProperty([
      'paths',
      '/me',
    ]);
  });

  test("takes tokens signed by the project's published key only", async () => {
    const otherKey = (await generateKeyPair('ES256')).privateKey;
    expect((await call(await tokenFor(members.member.id), '/me')).status).toBe(200);
    expect((await call(await tokenFor(members.member.id, otherKey), '/me')).status).toBe(401);
  });

  const plainReads = Object.entries(endpoints).filter(
    ([key, { query, response }]) =>
      /^GET [^:]+$/.test(key) && response && (!query || query.safeParse({}).success),
  );
  test.each(plainReads)('answers %s', async (key, { response }) => {
    const answer = await call(await tokenFor(members.admin.id), key.slice(4));
    expect(answer.status).toBe(200);
    response.parse(await answer.json());
  });

  test('keeps callers apart while they share connections', async () => {
    const everyone = Array.from({ length: 5 }, () => Object.values(members)).flat();
    const answers = everyone.map(async ({ id }) => {
      const body = JSON.stringify({ bio: id });
      return (await call(await tokenFor(id), '/me', { method: 'PATCH', body })).json();
    });
    expect(await Promise.all(answers)).toMatchObject(everyone.map(({ id }) => ({ id, bio: id })));
  });
});

test('the worker gets its jobs through the pooler', async () => {
  const job = defineJob('test.pooled');
  const done = [];
  const worker = await startWorker(context, [handle(job, async (_, { id }) => done.push(id))], {
    schedules: false,
  });
  const id = randomUUID();
  await enqueue(context.db, job, { id });
  await vi.waitFor(() => expect(done).toEqual([id]), { timeout: 60_000 }).finally(worker.stop);
});

describe('with tables queried directly, the policies alone', () => {
  const PERMISSION_DENIED = '42501';
  // The policies allow most while the lounge is open.
  const EVENING = '2027-02-06T20:00:00+01:00';

  /** Runs a statement as a caller, and takes back what it did. */
  async function tried(role, memberId, statement) {
    const tx = await context.db.startTransaction().execute();
    try {
      await sql`select set_config('request.jwt.claim.sub', ${memberId}, true), set_config('role', ${role}, true),
        set_config('app.now', ${EVENING}, true)`.execute(tx);
      return await statement.execute(tx);
    } catch (error) {
      if (error.code !== PERMISSION_DENIED) throw error;
      return { rows: [] };
    } finally {
      await tx.rollback().execute();
    }
  }

  /** The tables of the filled demo in which a statement reaches any row. */
  async function reached(role, memberId, statement) {
    const { rows } = await sql`select tablename from pg_tables where schemaname = 'public'`.execute(
      context.db,
    );
    const tables = [];
    for (const { tablename } of rows) {
      const result = await tried(role, memberId, statement(sql.table(tablename)));
      if (result.rows.length > 0 || result.numAffectedRows > 0) tables.push(tablename);
    }
    return tables;
  }
  const read = (table) => sql`select from ${table} limit 1`;
  const remove = (table) => sql`delete from ${table}`;

  test('give a signed-out caller nothing', async () => {
    expect(await reached('anon', '', read)).toEqual([]);
    expect(await reached('anon', '', remove)).toEqual([]);
  });

  test("let a stranger see the community, but nobody's private rows, and delete nothing", async () => {
    const { id } = await createMember(context);
    // What every new account starts with is the stranger's own.
    for (const { tableName, memberRows } of await context.db
      .selectFrom('private.dataCatalogue')
      .selectAll()
      .execute()) {
      if (!memberRows || tableName === 'public.profiles') continue;
      await context.db.executeQuery(
        CompiledQuery.raw(`delete from ${tableName} where $1::uuid is not null and (${memberRows})`, [id]),
      );
    }
    const visible = await reached('authenticated', id, read);
    expect(visible).toContain('profiles');
    expect(
      visible.filter((table) => /friendship|notification|deliver|log_|location|conversation_/.test(table)),
    ).toEqual([]);
    expect((await tried('authenticated', id, sql`select kind from conversations`)).rows).toEqual([
      { kind: 'lounge' },
    ]);
    expect(await reached('authenticated', id, remove)).toEqual([]);
  });
});
