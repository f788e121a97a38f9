import { spawn, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { API_PATH } from '@spotter/domain/api/endpoint';
import { pushLine } from '@spotter/domain/receivers/receiver';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestServer } from '../../testing/server.ts';
import { flying } from '../../testing/sky.ts';

const server = await startTestServer();
afterAll(server.stop);

// A receiver has curl, but nothing else in the project needs it.
const hasCurl = spawnSync('curl', ['--version']).status === 0;

test.runIf(hasCurl)('the line that a member pastes sends the file from a shell', async () => {
  server.clock.set('2027-02-06T11:00:00Z');
  const owner = await server.member();
  const params = { id: randomUUID() };
  await owner.api('PUT /receivers/:id', { params, body: { name: 'Dach', airport: 'FRA' } });
  const { token } = await owner.api('POST /receivers/:id/token', { params });

  const folder = await mkdtemp(join(tmpdir(), 'readsb-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'aircraft.json');
  const now = +server.clock.now();
  const aircraft = [flying({ hex: '3ea12c', flight: 'GAF901' }, 'MAD', 'FRA', '11:08')(now)];
  await writeFile(file, JSON.stringify({ now: now / 1000, messages: 1, aircraft }));

  const line = pushLine(server.url + API_PATH, token).replace('/run/readsb/aircraft.json', file);
  const shell = spawn('sh', ['-c', line], { stdio: 'ignore', env: { PATH: process.env.PATH } });
  onTestFinished(() => void shell.kill());

  await expect
    .poll(() => owner.api('GET /receivers'), { timeout: 20_000, interval: 500 })
    .toMatchObject([{ aircraft: 1 }]);
});
