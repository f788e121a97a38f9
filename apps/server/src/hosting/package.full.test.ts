import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { projectRoot } from '../embedded/project.ts';
import { letteredPhoto } from '../testing/lettered-photo.ts';
import { runCli, startServerProcess } from '../testing/server-process.ts';

const npm = (cwd, ...args) => promisify(execFile)('npm', args, { cwd });

test('the tarball, installed in an empty folder, serves the demo', { timeout: 900_000 }, async () => {
  const folder = await mkdtemp(join(tmpdir(), 'spotter-package-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await npm(projectRoot, 'pack', '--pack-destination', folder);
  const [tarball] = await readdir(folder);
  await writeFile(join(folder, 'package.json'), '{}');
  await npm(folder, 'install', '--prefix', folder, '--prefer-offline', '--no-audit', `./${tarball}`);

  // The Node that called npm, which the launcher replaces if it is too old.
  const node = process.env.npm_node_execpath ?? process.execPath;
  const installed = { program: [node, join(folder, 'node_modules/.bin/spotter')], cwd: folder };
  await using server = await startServerProcess('start', {}, installed);

  const page = await (await fetch(`${server.url}/today`)).text();
  const [, script] = /src="(\/_expo[^"]+)"/.exec(page);
  expect((await fetch(server.url + script)).status).toBe(200);

  const { demo } = await (await fetch(`${server.url}/config.json`)).json();
  const body = JSON.stringify(demo.accounts[0]);
  const session = await (
    await fetch(`${server.url}/auth/v1/token?grant_type=password`, { method: 'POST', body })
  ).json();
  const headers = { authorization: `Bearer ${session.access_token}` };
  expect((await fetch(`${server.url}/functions/v1/api/me`, { headers })).status).toBe(200);

  await mkdir(join(folder, 'photos'));
  await letteredPhoto('HB-JNA').toFile(join(folder, 'photos/a.jpg'));
  expect((await runCli(['photos', 'preview', 'photos'], {}, installed)).stdout).toContain('HB-JNA');

  expect(await runCli(['backup', 'saved'], {}, installed)).toMatchObject({ code: 0 });
  expect(await server.stop()).toBe(0);
  expect(server.output.stderr).not.toContain('"level":50');
});
