import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createClient } from '@supabase/supabase-js';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { runCli, startServerProcess } from '../testing/server-process.ts';

const folder = await mkdtemp(join(tmpdir(), 'spotter-box-'));
afterAll(() => rm(folder, { recursive: true }));

const settingsOf = (name) => ({ DATA_DIR: join(folder, name) });
const serve = (settings) => startServerProcess('serve --no-build', settings, { quiet: true });
const postgresPidFile = (name) => join(folder, name, 'community/postgres/cluster/postmaster.pid');
const health = async (url) => (await fetch(`${url}/functions/v1/api/health`)).status;
const eventually = (check) => vi.waitFor(check, { timeout: 90_000, interval: 200 });

async function makeAdmin(settings) {
  const { stdout } = await runCli(['admin', ' Boss@Club.example'], settings);
  return { email: 'boss@club.example', password: /password (\S+)/.exec(stdout)[1] };
}

async function signIn(url, account) {
  const { auth } = createClient(url, 'key', { auth: { persistSession: false, autoRefreshToken: false } });
  return (await auth.signInWithPassword(account)).data.session.access_token;
}

const me = async (url, token) =>
  (await fetch(`${url}/functions/v1/api/me`, { headers: { authorization: `Bearer ${token}` } })).json();

describe('a community on one machine', () => {
  const settings = settingsOf('club');

  test('has no demo accounts, takes commands while it runs, and stops cleanly', async () => {
    await using server = await serve(settings);
    expect(await (await fetch(`${server.url}/config.json`)).json()).not.toHaveProperty('demo');
    const admin = await makeAdmin(settings);
    const token = await signIn(server.url, admin);
    expect(await me(server.url, token)).toMatchObject({ role: 'admin' });

    expect(await runCli(['serve'], settings)).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^A server is already running/),
    });
    const { port } = new URL(server.url);
    expect(await runCli(['serve'], { ...settingsOf('other'), PORT: port })).toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^Port \d+ is in use/),
    });

    expect(await server.stop('SIGINT')).toBe(0);
    expect(existsSync(postgresPidFile('club'))).toBe(false);
    expect(server.output.stderr).not.toContain(token);
    expect(server.output.stderr).toContain('There is no admin yet');
  });

  test('takes over the PostgreSQL of a killed server, and brings a killed one back', async () => {
    await (await serve(settings)).stop('SIGKILL');
    await using server = await serve(settings);
    expect(await health(server.url)).toBe(200);

    const postgresPid = async () => Number.parseInt(await readFile(postgresPidFile('club'), 'utf8'));
    const crashed = await postgresPid();
    process.kill(crashed, 'SIGKILL');
    await eventually(async () => expect(await postgresPid()).not.toBe(crashed));
    await eventually(async () => expect(await health(server.url)).toBe(200));

    await server.stop();
    expect(existsSync(postgresPidFile('club'))).toBe(false);
  });
});

test.each([
  [{ HOST: '0.0.0.0' }, /PUBLIC_URL[^]*SMTP_URL/],
  [{ PUBLIC_URL: 'https://club.example' }, /SMTP_URL/],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, /MAIL_FROM/],
  [{ TWILIO_SERVICE_SID: 'IS1', TWILIO_KEY_SID: 'SK1' }, /TWILIO_ACCOUNT_SID[^]*TWILIO_KEY_SECRET/],
  [{ PORT: 'eighty' }, /PORT/],
])('refuses to start with %j, and writes nothing', async (settings, message) => {
  const { code, stderr } = await runCli(['serve'], { ...settingsOf('refused'), ...settings });
  expect([code, stderr]).toEqual([1, expect.stringMatching(message)]);
  expect(existsSync(join(folder, 'refused'))).toBe(false);
});

test('a backup that is run in the wrong place fails, and makes no empty community to copy', async () => {
  const { code, stderr } = await runCli(['backup', join(folder, 'nothing')], settingsOf('elsewhere'));
  expect([code, stderr]).toEqual([1, expect.stringMatching(/^There is no community in .*elsewhere/)]);
  expect(['elsewhere', 'nothing'].filter((name) => existsSync(join(folder, name)))).toEqual([]);
});

test('a backup brings back members, sessions and media, and a damaged one changes nothing', async () => {
  const backup = join(folder, 'backup');
  const photoIn = (name) => join(folder, name, 'community/media/posts/someone/photo.jpg');
  await using original = await serve(settingsOf('original'));
  const admin = await makeAdmin(settingsOf('original'));
  const token = await signIn(original.url, admin);
  await mkdir(dirname(photoIn('original')), { recursive: true });
  await writeFile(photoIn('original'), 'pixels');
  expect((await runCli(['backup', backup], settingsOf('original'))).code).toBe(0);
  expect((await runCli(['backup', backup], settingsOf('original'))).stderr).toContain('is not empty');
  expect((await runCli(['restore', '--replace', backup], settingsOf('original'))).stderr).toContain(
    'already running',
  );

  expect(await runCli(['restore', backup], settingsOf('copy'))).toMatchObject({ code: 0 });
  expect((await runCli(['restore', backup], settingsOf('copy'))).stderr).toContain('--replace');
  await truncate(join(backup, 'database.dump'), 100_000);
  expect((await runCli(['restore', '--replace', backup], settingsOf('copy'))).code).toBe(1);

  await using copy = await serve(settingsOf('copy'));
  expect(await me(copy.url, token)).toEqual(await me(original.url, token));
  expect(await me(copy.url, await signIn(copy.url, admin))).toMatchObject({ role: 'admin' });
  expect(await readFile(photoIn('copy'), 'utf8')).toBe('pixels');
});
