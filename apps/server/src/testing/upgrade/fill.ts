import { randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createClient } from '@supabase/supabase-js';
import { vi } from 'vitest';
import { startPostgres } from '../../embedded/database/postgres.ts';
import { runCli, startServerProcess } from '../server-process.ts';
import { fetchedRows } from './fetched-rows.ts';
import type { ReleasedTree } from './released-tree.ts';

const EMAIL = 'boss@club.example';
const fresh = () => ({ id: randomUUID() });

export const authAt = (url: string) =>
  createClient(url, 'key', { auth: { persistSession: false, autoRefreshToken: false } }).auth;

/**
 * Makes a community with a release's own commands, API and test helpers, and backs it up. It leaves one post whose job
 * waits for a retry in the queue, and one whose job no worker has taken yet.
 */
export async function fillCommunity({ cli, load }: ReleasedTree, DATA_DIR: string, backup: string) {
  const source = (path: string) => load(`apps/server/src/${path}.ts`);
  const { stdout } = await runCli(['admin', EMAIL], { DATA_DIR }, cli);
  const account = { email: EMAIL, password: /password (\S+)/.exec(stdout)?.[1] ?? '' };
  await using api = await startServerProcess('api --no-build', { DATA_DIR }, cli);
  const { session } = (await authAt(api.url).signInWithPassword(account)).data;
  if (!session) throw new Error('The release refused its own password.');

  const folder = join(DATA_DIR, 'community');
  const secrets = JSON.parse(await readFile(join(folder, 'secrets.json'), 'utf8'));
  const { url: DATABASE_URL } = await startPostgres(join(folder, 'postgres'));
  // Noon of today, so that nothing has expired when the next release starts. The demo's flights fill the boards.
  const now = `${new Date().toISOString().slice(0, 10)}T11:00:00Z`;
  const settings = { ...secrets, DATABASE_URL, DATA_DIR: folder, DEMO: '1' };
  await using server = await (await source('testing/server')).startTestServer({ now, settings });

  const { createApiClient } = await load('packages/domain/src/api/client.ts');
  const authorization = `Bearer ${session.access_token}`;
  const clientOf = (url: string) =>
    createApiClient((path: string, init: RequestInit) =>
      fetch(url + path, { ...init, headers: { ...init.headers, authorization } }),
    );
  const member = { id: session.user.id, email: EMAIL, api: clientOf(server.url) };
  await member.api('PUT /me/terms');
  const { words, photo } = await (await source('testing/every-feature')).fillEveryFeature(server, member);

  const { recording, uploadAttachment } = await source('testing/media');
  const content = await recording('mp4', '-f lavfi -i testsrc=d=1:s=160x90 -pix_fmt yuv420p');
  const attachmentId = await uploadAttachment(member, 'lounge', { kind: 'video', content });
  await server.runJobs();
  await member.api('PUT /admin/lounge/items/:id', { params: fresh(), body: { attachmentId, title: 'Loop' } });
  const ad = { advertiser: 'Club', title: 'Calendar', body: '', link: '/', imageId: null, active: true };
  await member.api('PUT /admin/ads/:id', { params: fresh(), body: ad });
  await member.api('PUT /me/exports/:id', { params: fresh() });
  const [struck, renamed] = (await member.api('GET /liveries', { query: {} })).items;
  await member.api('DELETE /liveries/:id', { params: struck });
  await member.api('PUT /liveries/:id', { params: renamed, body: { ...renamed, name: 'Our own name' } });
  await server.runJobs();

  const routes = join(DATA_DIR, 'routes.csv');
  await writeFile(routes, 'Callsign,AirlineCode,AirportCodes\nDLH400,DLH,EDDF-KJFK');
  await runCli(['import', routes], { DATA_DIR }, cli);
  await fetchedRows(server.db);

  const { uploadPost } = await source('testing/posts');
  const retriedPost = await uploadPost({ api: clientOf(api.url) });
  const failure = vi.fn(() => Promise.reject(new Error('The worker was stopped.')));
  const failing = (await source('jobs')).jobs
    .filter(({ name }: { name: string }) => name.startsWith('attachments.'))
    .map((job: object) => ({ ...job, run: failure }));
  const realTime = (await source('core/context')).createContext({
    ...server.context.settings,
    LOG_LEVEL: 'silent',
  });
  const worker = await (
    await source('core/queue/worker')
  ).startWorker(realTime, failing, { schedules: false });
  await vi.waitUntil(() => failure.mock.calls.length > 0, 30_000);
  await worker.stop();
  await realTime.db.destroy();
  const queuedPost = await uploadPost({ api: clientOf(api.url) });

  const { code, stderr } = await runCli(['backup', backup], { DATA_DIR }, cli);
  if (code !== 0) throw new Error(stderr);
  return { account, session, words, photo, struck, waitingPosts: [retriedPost, queuedPost] };
}
