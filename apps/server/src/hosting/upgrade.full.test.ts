import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createApiClient } from '@spotter/domain/api/client';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { releases } from '../../../../scripts/schema/releases.ts';
import { download } from '../testing/media.ts';
import { runCli, startServerProcess } from '../testing/server-process.ts';
import { contentsOf, losses } from '../testing/upgrade/contents.ts';
import { authAt, fillCommunity } from '../testing/upgrade/fill.ts';
import { MOVES_AFTER } from '../testing/upgrade/moves.ts';
import { releasedTree } from '../testing/upgrade/released-tree.ts';

const folder = await mkdtemp(join(tmpdir(), 'spotter-upgrade-'));
afterAll(() => rm(folder, { recursive: true }));

const eventually = (check) => vi.waitFor(check, { timeout: 120_000, interval: 500 });
const apiAt = (url, { access_token }) =>
  createApiClient((path, init) =>
    fetch(url + path, { ...init, headers: { ...init.headers, authorization: `Bearer ${access_token}` } }),
  );

describe.each(releases)('a community of release $version', ({ version, commit }) => {
  const [original, restored, backup] = ['original', 'restored', 'backup'].map((name) =>
    join(folder, name + version),
  );
  let filled, released;

  beforeAll(async () => {
    filled = await fillCommunity(await releasedTree(commit), original, backup);
    released = await contentsOf(original);
  });

  test('has a row in every table', () => {
    expect(Object.keys(released).filter((table) => released[table].length === 0)).toEqual([]);
  });

  describe.each([
    ['upgraded in place', original, ['migrate']],
    ['restored from its backup', restored, ['restore', backup]],
  ])('%s', (_, DATA_DIR, command) => {
    let server;
    afterAll(() => server?.stop());

    test('keeps every row and file', async () => {
      expect(await runCli(command, { DATA_DIR })).toMatchObject({ code: 0 });
      expect(await runCli(['migrate'], { DATA_DIR })).toMatchObject({ code: 0 });
      const expected = structuredClone(released);
      for (const later of releases.filter((release) => release.version >= version))
        MOVES_AFTER[later.version].forEach((move) => move(expected));
      const found = await contentsOf(DATA_DIR);
      expect(losses(expected, found)).toEqual([]);
      expect(found['public.liveries'].map(({ registration }) => registration)).not.toContain(
        filled.struck.registration,
      );
    });

    test('keeps the password and the signed-in device', async () => {
      server = await startServerProcess('serve --no-build', { DATA_DIR }, { quiet: true });
      const { id } = filled.session.user;
      expect(await apiAt(server.url, filled.session)('GET /me')).toMatchObject({ id, role: 'admin' });
      for (const signIn of [
        (auth) => auth.refreshSession(filled.session),
        (auth) => auth.signInWithPassword(filled.account),
      ]) {
        const { data, error } = await signIn(authAt(server.url));
        expect(error).toBeNull();
        expect(await apiAt(server.url, data.session)('GET /me')).toMatchObject({ id });
      }
    });

    test('runs the jobs that were waiting', async () => {
      const api = apiAt(server.url, filled.session);
      for (const id of filled.waitingPosts) {
        const post = await eventually(() => api('GET /posts/:id', { params: { id } }));
        expect(post.media).toHaveLength(1);
        expect(released['public.posts'].find((row) => row.id === id).status).not.toBe('published');
      }
      await eventually(async () => {
        const { items } = await api('GET /feed', { query: {} });
        expect(items.map(({ id }) => id)).toEqual(expect.arrayContaining(filled.waitingPosts));
      });
    });

    test('gives the member all that they wrote, and their photo', async () => {
      const api = apiAt(server.url, filled.session);
      const { url } = await api('GET /me/export');
      const files = Object.entries(unzipSync(await download(url)));
      const text = files
        .flatMap(([name, content]) => (name.endsWith('.json') ? strFromU8(content) : []))
        .join();
      expect(filled.words.filter((words) => !text.includes(words))).toEqual([]);
      expect(files.some(([, content]) => filled.photo.equals(content))).toBe(true);
      expect(server.output.stderr).not.toContain('"level":50');
    });
  });
});
