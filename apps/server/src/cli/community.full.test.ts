import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCli } from '../testing/server-process.ts';

async function emptyFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'spotter-folder-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

test.each(['admin boss@club.example', 'backup saved', 'doctor', 'liveries export', 'worker'])(
  '"%s" in the wrong folder fails and makes nothing',
  async (command) => {
    const cwd = await emptyFolder();
    const { code, stderr } = await runCli(command.split(' '), {}, { cwd });
    expect([code, stderr]).toEqual([1, expect.stringMatching(/^There is no community in /)]);
    expect(await readdir(cwd)).toEqual([]);
  },
);

test('where .env names the data folder, "admin" makes the community and says so, but "backup" does not', async () => {
  const cwd = await emptyFolder();
  await writeFile(join(cwd, '.env'), `DATA_DIR=${cwd}`);
  expect(await runCli(['backup', 'saved'], {}, { cwd })).toMatchObject({ code: 1 });
  expect(await runCli(['admin', 'boss@club.example'], {}, { cwd })).toMatchObject({
    code: 0,
    stderr: expect.stringContaining(`Made a new, empty community in ${cwd}`),
  });
});
