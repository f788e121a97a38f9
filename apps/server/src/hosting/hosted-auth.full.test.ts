import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MIN_PASSWORD_LENGTH } from '@spotter/domain/account/credentials';
import { Hono } from 'hono';
import { expect, onTestFinished, test } from 'vitest';
import { LIMITS, MAIL_LASTS_SECONDS } from '../embedded/auth/limits.ts';
import { projectRoot } from '../embedded/project.ts';
import { serveOnLoopback } from '../testing/loopback.ts';

/** What `supabase config push` asks a new project to change. The stand-in saves nothing, so the command ends in an error. */
async function pushedAuthSettings(environment: Record<string, string>) {
  let pushed: Record<string, unknown> | undefined;
  const attributes = { auth: { rate_limit_email_sent: 30, smtp_host: null } };
  const app = new Hono()
    .get('/v1/projects/:ref/billing/addons', (http) =>
      http.json({ selected_addons: [], available_addons: [] }),
    )
    .get('/v2/projects/:ref/config', (http) =>
      http.json({ data: { type: 'project_config', id: 'a', attributes } }),
    )
    .patch('/v1/projects/:ref/config/auth', async (http) => {
      pushed = await http.req.json();
      return http.json({}, 400);
    })
    .notFound((http) => http.json({}));
  const { url, stop } = await serveOnLoopback(app.fetch);
  onTestFinished(stop);
  const home = await mkdtemp(join(tmpdir(), 'spotter-hosted-'));
  onTestFinished(() => rm(home, { recursive: true }));
  const profile = join(home, 'profile.json');
  await writeFile(
    profile,
    JSON.stringify({ name: 'test', api_url: url, dashboard_url: url, project_host: 'localhost' }),
  );

  const program = join(projectRoot, 'node_modules/.bin/supabase');
  const args = ['config', 'push', '--yes', `--remote=${'a'.repeat(20)}`, '--profile', profile];
  const SUPABASE_ACCESS_TOKEN = `sbp_${'0'.repeat(40)}`;
  const env = {
    PATH: process.env.PATH,
    HOME: home,
    DO_NOT_TRACK: '1',
    SUPABASE_ACCESS_TOKEN,
    ...environment,
  };
  await new Promise((done) => execFile(program, args, { cwd: projectRoot, env }, done));
  return pushed;
}

test('a hosted project gets the mail server and a mail rate that lets a club join', async () => {
  const pushed = await pushedAuthSettings({
    PUBLIC_URL: 'https://spotter.example.org',
    AUTH_SMTP_HOST: 'mail.example.org',
    AUTH_SMTP_USER: 'spotter',
    AUTH_SMTP_PASSWORD: 'secret',
    AUTH_SMTP_SENDER: 'hello@example.org',
  });
  expect(pushed?.rate_limit_email_sent).toBeGreaterThanOrEqual(LIMITS.mail.network.count);
  expect(pushed).toMatchObject({
    site_url: 'https://spotter.example.org',
    smtp_host: 'mail.example.org',
    smtp_pass: 'secret',
    mailer_autoconfirm: false,
    mailer_otp_exp: MAIL_LASTS_SECONDS,
    password_min_length: MIN_PASSWORD_LENGTH,
  });
}, 60_000);

test('with no mail server in the environment, nothing is pushed over the one that the project has', async () => {
  expect(await pushedAuthSettings({ PUBLIC_URL: 'https://spotter.example.org' })).toBeUndefined();
}, 60_000);
