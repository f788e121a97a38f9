import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FREE_ACTIVE_RULES } from '@spotter/domain/alerts/rule';
import { createApiClient } from '@spotter/domain/api/client';
import { createClient } from '@supabase/supabase-js';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, inject, onTestFinished, test, vi } from 'vitest';
import { createContext } from '../core/context.ts';
import { enqueue } from '../core/queue/job.ts';
import { previewSettings } from '../embedded/community.ts';
import { newSecrets } from '../embedded/secrets.ts';
import { scanJob } from '../features/sightings/index.ts';
import { copyDatabase } from '../testing/database-copy.ts';
import { serveOnLoopback } from '../testing/loopback.ts';
import { createMember } from '../testing/members.ts';
import { startServerProcess } from '../testing/server-process.ts';

const pushedTo = [];
async function takePush(request) {
  const pushes = await request.json();
  for (const { to, data } of pushes) if (data.type === 'alert_bundle') pushedTo.push(to);
  return Response.json({ data: pushes.map(() => ({ status: 'ok' })) });
}
const expo = await serveOnLoopback(takePush);

const folder = await mkdtemp(join(tmpdir(), 'spotter-processes-'));
const database = await copyDatabase(inject('templateUrl'));
const settings = {
  ...newSecrets(),
  DATA_DIR: folder,
  DATABASE_URL: database.url,
  FLIGHTS_FILE: join(folder, 'flights.json'),
  EXPO_PUSH_URL: expo.url,
};
const context = createContext(previewSettings(settings));
let processes = [];

beforeAll(async () => {
  await writeFile(settings.FLIGHTS_FILE, '[]');
  const commands = ['api --no-build', 'api --no-build', 'worker', 'worker'];
  processes = await Promise.all(commands.map((command) => startServerProcess(command, settings)));
});
afterAll(async () => {
  await Promise.all(processes.map(({ stop }) => stop()));
  expo.stop();
  await context.db.destroy();
  await database.drop();
  await rm(folder, { recursive: true });
});

/** Even turns go to the first API process and odd ones to the second. */
const apiOf = ({ token }, turn) =>
  createApiClient((path, init) =>
    fetch(processes[turn % 2].url + path, {
      ...init,
      headers: { ...init.headers, authorization: `Bearer ${token}` },
    }),
  );
const addRule = (api, value) =>
  api('PUT /alerts/rules/:id', { params: { id: randomUUID() }, body: { kind: 'registration', value } });
const times = (count, make) => Array.from({ length: count }, (_, turn) => make(turn));
const eventually = (check) => vi.waitFor(check, { timeout: 120_000, interval: 200 });
const succeeded = async (attempts) =>
  (await Promise.allSettled(attempts)).filter(({ status }) => status === 'fulfilled');

test('a live message crosses from one API process to the other', async () => {
  const [anna, ben] = [await createMember(context), await createMember(context)];
  const { realtime } = createClient(processes[0].url, 'key', { accessToken: async () => anna.token });
  onTestFinished(() => realtime.disconnect());
  await realtime.setAuth(anna.token);
  const heard = vi.fn();
  const channel = realtime.channel(`user:${anna.id}`, { config: { private: true } });
  await new Promise((resolve) =>
    channel.on('broadcast', { event: 'friends-changed' }, heard).subscribe(resolve),
  );

  await apiOf(ben, 1)('PUT /friends/:id', { params: { id: anna.id } });
  await eventually(() => expect(heard).toHaveBeenCalledOnce());
});

test('limits hold across processes', async () => {
  const member = await createMember(context);
  expect(
    await succeeded(times(12, (turn) => addRule(apiOf(member, turn), `HB-JN${'ABCDEFGHIJKL'[turn]}`))),
  ).toHaveLength(FREE_ACTIVE_RULES);

  const body = JSON.stringify({ email: member.email, password: 'a wrong guess' });
  const guesses = await Promise.all(
    times(14, (turn) =>
      fetch(`${processes[turn % 2].url}/auth/v1/token?grant_type=password`, { method: 'POST', body }),
    ),
  );
  expect(guesses.filter(({ status }) => status !== 429)).toHaveLength(10);
});

test('each alert is pushed once, though both workers scan at the same time', async () => {
  const devices = times(20, (turn) => `ExponentPushToken[device-${turn}]`);
  for (const [turn, address] of devices.entries()) {
    const api = apiOf(await createMember(context), turn);
    await api('PUT /notifications/settings', {
      body: { ...(await api('GET /notifications/settings')), nightMode: false },
    });
    await api('POST /push/devices', { body: { kind: 'expo', address } });
    await addRule(api, 'D-ABYT');
  }

  const scheduledAt = new Date(Date.now() + 2 * 3_600_000).toISOString();
  const flight = {
    airport: 'FRA',
    direction: 'arr',
    scheduledAt,
    registration: 'D-ABYT',
    flightNo: 'LH 401',
  };
  await writeFile(settings.FLIGHTS_FILE, JSON.stringify([flight]));
  await Promise.all(times(6, () => enqueue(context.db, scanJob, {})));

  const unfinished = sql`
    select name from private.job_requests where run_at <= now()
    union all select name from pgboss.job where state < 'completed' and start_after <= now()
  `;
  await eventually(async () => {
    expect(pushedTo.length).toBeGreaterThanOrEqual(devices.length);
    expect((await unfinished.execute(context.db)).rows).toEqual([]);
  });
  expect(pushedTo.toSorted()).toEqual(devices.toSorted());
});
