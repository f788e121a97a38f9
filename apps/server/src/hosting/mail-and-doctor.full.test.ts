import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { createClient } from '@supabase/supabase-js';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, inject, test } from 'vitest';
import { copyDatabase } from '../testing/database-copy.ts';
import { runCli, startServerProcess } from '../testing/server-process.ts';

const received = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  authOptional: true,
  allowInsecureAuth: true,
  onAuth: (_, __, accept) => accept(null, { user: 'anyone' }),
  async onData(stream, { envelope }, done) {
    received.push({
      to: envelope.rcptTo.map(({ address }) => address),
      source: (await text(stream)).replaceAll('=\r\n', ''),
    });
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');
const mailHost = `127.0.0.1:${smtp.server.address().port}`;

const database = await copyDatabase(inject('templateUrl'));
const settings = {
  DATA_DIR: await mkdtemp(join(tmpdir(), 'spotter-doctor-')),
  DATABASE_URL: database.url,
  SMTP_URL: `smtp://${mailHost}`,
  MAIL_FROM: 'Club <club@club.example>',
};
afterAll(async () => {
  smtp.close();
  await database.drop();
  await rm(settings.DATA_DIR, { recursive: true });
});

async function doctor(changes) {
  const { code, stdout } = await runCli(['doctor', '--json'], { ...settings, ...changes });
  const findings = JSON.parse(stdout);
  return {
    code,
    findings,
    failed: findings.filter(({ state }) => state === 'FAILED').map(({ capability }) => capability),
  };
}

test('doctor names each provider and tries it', async () => {
  const { code, findings } = await doctor();
  expect(code).toBe(0);
  expect(findings).toContainEqual(
    expect.objectContaining({ capability: 'Mail', provider: 'SMTP', state: 'ok' }),
  );
  expect(findings).toContainEqual(
    expect.objectContaining({ capability: 'Media', provider: 'disk', state: 'ok' }),
  );
});

test('doctor fails on a missing flights file, and on a mail password that would travel unencrypted', async () => {
  const broken = {
    FLIGHTS_FILE: join(settings.DATA_DIR, 'none.json'),
    SMTP_URL: `smtp://club:secret@${mailHost}`,
  };
  expect(await doctor(broken)).toMatchObject({ code: 1, failed: ['Mail', 'Flights'] });
});

test('behind a proxy, mail goes out by SMTP, metrics need their token, and limits follow the client', async () => {
  const METRICS_TOKEN = 'a-token-for-metrics';
  const exposed = { ...settings, PUBLIC_URL: 'https://club.example', TRUSTED_PROXIES: '1', METRICS_TOKEN };
  await using server = await startServerProcess('api --no-build', exposed);

  const { auth } = createClient(server.url, 'key', {
    auth: { persistSession: false, autoRefreshToken: false },
  });
  const email = 'anna@club.example';
  await auth.signInWithOtp({ email });
  expect(received).toEqual([
    { to: [email], source: expect.stringContaining('https://club.example/auth/v1/verify') },
  ]);
  const [, token] = /Code: (\d{6})/.exec(received[0].source);
  expect((await auth.verifyOtp({ email, token, type: 'magiclink' })).error).toBeNull();
  expect(server.output.stderr).not.toContain(token);

  const metrics = async (headers) => (await fetch(`${server.url}/metrics`, { headers })).status;
  expect([await metrics({}), await metrics({ authorization: `Bearer ${METRICS_TOKEN}` })]).toEqual([
    401, 200,
  ]);

  // The proxy appends the address that it saw. What stands before it is the client's own claim.
  async function askForReset(client, count) {
    const init = { method: 'POST', headers: { 'x-forwarded-for': `198.51.100.${count}, ${client}` } };
    return (
      await fetch(`${server.url}/auth/v1/recover`, {
        ...init,
        body: JSON.stringify({ email: `${count}@club.example` }),
      })
    ).status;
  }
  for (let count = 0; count < 300; count++) expect(await askForReset('192.0.2.1', count)).toBe(200);
  expect([await askForReset('192.0.2.1', 300), await askForReset('192.0.2.2', 301)]).toEqual([429, 200]);
});
