import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { storage } from '../services/storage/index.ts';
import { uploadPost } from '../testing/posts.ts';
import { startTestServer } from '../testing/server.ts';
import { backUp } from './back-up.ts';
import { storedKeys } from './contents.ts';

const meanwhile = vi.hoisted(() => ({ afterDump: undefined }));
vi.mock('./postgres-client.ts', async (original) => {
  const { runPostgresClient } = await original();
  return { runPostgresClient: (...args) => runPostgresClient(...args).then(meanwhile.afterDump) };
});

let server, media, root;
beforeEach(async () => {
  server = await startTestServer();
  media = server.context.use(storage);
  root = join(server.context.settings.DATA_DIR, 'backups');
  meanwhile.afterDump = undefined;
});
afterEach(() => server.stop());

const inBackup = (name, key) => join(root, name, 'media', key);

test('a second backup shares the files that have not changed, and is whole without the first', async () => {
  for (const name of ['same', 'changed', 'gone']) await media.write(`posts/a/${name}`, Buffer.from('old'));
  await backUp(server.context, join(root, 'monday'));
  await media.write('posts/a/changed', Buffer.from('new'));
  await media.remove('posts/a/gone');
  await backUp(server.context, join(root, 'tuesday'));

  const [first, second] = await Promise.all(
    ['monday', 'tuesday'].map((name) => stat(inBackup(name, 'posts/a/same'))),
  );
  expect(second.ino).toBe(first.ino);
  expect(await readFile(inBackup('monday', 'posts/a/changed'), 'utf8')).toBe('old');
  await rm(join(root, 'monday'), { recursive: true });
  expect(await readdir(inBackup('tuesday', 'posts/a'))).toEqual(['changed', 'same']);
  expect(await readFile(inBackup('tuesday', 'posts/a/same'), 'utf8')).toBe('old');
  expect(await readFile(inBackup('tuesday', 'posts/a/changed'), 'utf8')).toBe('new');
});

test('files that are deleted during a backup are in it, and go after it', async () => {
  const [lena, leaver] = await server.members(2);
  const postId = await uploadPost(lena);
  await uploadPost(leaver);
  await leaver.api('PUT /me/exports/:id', { params: { id: crypto.randomUUID() } });
  await server.runJobs();
  await leaver.api('PUT /me/deletion');
  const keys = await storedKeys(media);

  meanwhile.afterDump = async () => {
    await lena.api('DELETE /posts/:id', { params: { id: postId } });
    server.clock.advance({ hours: 24 * 40 });
    await server.runScheduled('data-rights.purge');
  };
  await backUp(server.context, join(root, 'monday'));
  expect(keys.filter((key) => !existsSync(inBackup('monday', key)))).toEqual([]);

  server.clock.advance({ hours: 1 });
  await server.runScheduled('data-rights.purge');
  expect(await storedKeys(media)).toEqual([]);
});

test('the schedule keeps the newest backups, and touches nothing else in their folder', async () => {
  const { backupJobs } = await import('./jobs.ts');
  const settings = { ...server.context.settings, BACKUP_DIR: root, BACKUPS_KEPT: 2 };
  expect(backupJobs(server.context.settings).map(({ name }) => name)).not.toContain('backup.make');
  await mkdir(join(root, 'by-hand'), { recursive: true });
  for (let night = 0; night < 3; night++) {
    await backupJobs(settings)
      .find(({ name }) => name === 'backup.make')
      .run({ ...server.context, settings });
    server.clock.advance({ hours: 24 });
  }
  expect(await readdir(root)).toEqual([
    'by-hand',
    'nightly-2027-02-07T110000Z',
    'nightly-2027-02-08T110000Z',
  ]);
});

test('admins and the doctor are told when the last backup is old', async () => {
  const { backupAge, warnOfOldBackup } = await import('./age.ts');
  const admin = await server.member({ role: 'admin' });
  async function noticesAfter(days) {
    server.clock.advance({ hours: 24 * days });
    await warnOfOldBackup(server.context);
    return (await admin.api('GET /notifications')).items.length;
  }
  expect(await noticesAfter(1)).toBe(0);
  expect(await noticesAfter(7)).toBe(1);
  await expect(backupAge(server.context)).rejects.toThrow(/no backup/i);

  await backUp(server.context, join(root, 'monday'));
  expect(await backupAge(server.context)).toContain('monday');
  expect(await noticesAfter(6)).toBe(1);
  expect(await noticesAfter(2)).toBe(2);
  expect(await noticesAfter(1)).toBe(2);
  await expect(backupAge(server.context)).rejects.toThrow(/9 days old/);
});
