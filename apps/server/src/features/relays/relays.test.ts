import { randomUUID } from 'node:crypto';
import { toBoardRows } from '@spotter/domain/sightings/board-row';
import { newMovement } from '@spotter/domain/sightings/update-movement';
import { sql } from 'kysely';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { BOT_TOKEN, startMessengers, WEBHOOK_PATH } from '../../testing/messengers.ts';
import { startTestServer } from '../../testing/server.ts';
import { visit } from '../../testing/watching.ts';
import { refreshHighlights, writeMovements } from '../sightings/jobs.ts';

const vendors = await startMessengers();
const server = await startTestServer({ services: [vendors.service] });
afterAll(() => Promise.all([server.stop(), vendors.stop()]));
const { db, clock } = server;
const admin = await server.member({ role: 'admin' });
let lena;

const TELEGRAM = { vendor: 'telegram', botToken: BOT_TOKEN, chat: 'https://t.me/FraSpotter' };
const DISCORD = { vendor: 'discord', webhook: `https://discord.com/api${WEBHOOK_PATH}` };

beforeEach(async () => {
  await sql`delete from relays; delete from sightings`.execute(db);
  clock.set('2027-02-06T11:00:00Z');
  vendors.messages.length = 0;
  lena = await server.member({ displayName: 'Lena Brandt' });
});

async function relay() {
  await server.runJobs();
  await server.runScheduled('relays.send');
  return vendors.messages.slice(1).map(({ text }) => text);
}

async function connect(body, member = admin) {
  await member.api('PUT /admin/relays/:id', {
    params: { id: randomUUID() },
    body: { airport: 'FRA', ...body },
  });
  await server.runJobs();
}

async function give(more, author = lena) {
  const tip = { airport: 'FRA', direction: 'arr', registration: '10+01', expectedAt: '2027-02-08T13:00:00Z' };
  const { id } = await author.api('PUT /tips/:id', {
    params: { id: randomUUID() },
    body: { ...tip, ...more },
  });
  return { params: { id } };
}

async function know(source, record, id = randomUUID()) {
  await db.transaction().execute(async (tx) => {
    await writeMovements(tx, [{ ...newMovement(toBoardRows([record], source)[0]), id }]);
    await refreshHighlights(tx, clock.now());
  });
  return id;
}

describe.each([
  ['Telegram', TELEGRAM, { ok: false, error_code: 429, parameters: { retry_after: 300 } }],
  ['Discord', DISCORD, { message: 'You are being rate limited.', retry_after: 299.5, global: false }],
])('%s', (_, destination, tooMany) => {
  beforeEach(() => connect(destination));

  test('gets a tip once, with no name or private note, and has it corrected in place', async () => {
    expect(vendors.messages[0].text).toContain('Highlights und Tipps für FRA');
    const tip = await give({ body: 'Weiß ich vom Tower' });
    await relay();
    expect(await relay()).toEqual([
      expect.stringMatching(/Tipp: 10\+01.*\nLandung in FRA, Mo\., 8\. Feb\., 14:00/),
    ]);
    expect(JSON.stringify(vendors.messages)).not.toMatch(new RegExp(`Lena|Tower|${lena.id}`));

    await lena.api('PATCH /tips/:id', {
      ...tip,
      body: { expectedAt: '2027-02-08T15:00:00Z', bodyPublic: true },
    });
    expect(await relay()).toEqual([expect.stringMatching(/16:00[^]*Tower/)]);
    clock.set('2027-02-09T11:00:00Z');
    expect(await relay()).toEqual([expect.stringContaining('Tower')]);
    await lena.api('DELETE /tips/:id', tip);
    expect(await relay()).toEqual([expect.stringMatching(/^\**Dieser Tipp gilt nicht mehr\.\**$/)]);
  });

  test('waits as long as it is told to, and goes on past a message that was deleted there', async () => {
    const tip = await give();
    vendors.failOnce(Response.json(tooMany, { status: 429 }));
    await relay();
    clock.set('2027-02-06T11:04:00Z');
    expect(await relay()).toEqual([]);
    clock.set('2027-02-06T11:05:00Z');
    expect(await relay()).toHaveLength(1);

    vendors.messages.pop();
    await lena.api('DELETE /tips/:id', tip);
    await give({ registration: '10+02' });
    expect(await relay()).toEqual([expect.stringContaining('10+02')]);
    expect(await admin.api('GET /admin/relays')).toMatchObject([{ problem: null }]);
  });

  test('is not followed to another address, and gets nothing twice after an unclear answer', async () => {
    await give();
    vendors.failOnce(Response.redirect(`${vendors.url}/api/v10${WEBHOOK_PATH}`, 307));
    await relay();
    expect(await admin.api('GET /admin/relays')).toMatchObject([{ problem: 'unreachable' }]);
    clock.set('2027-02-06T12:00:00Z');
    expect(await relay()).toEqual([]);
  });
});

describe("a member's note stays text", () => {
  const body = '😀 @everyone `x` [hier](https://a.example)\n<b>/start</b>';

  test('on Telegram', async () => {
    await connect(TELEGRAM);
    await give({ body, bodyPublic: true });
    await relay();
    const { text, entities } = vendors.messages[1].call;
    const { offset, length } = entities.find(({ type }) => type === 'code');
    expect(text.slice(offset, offset + length)).toBe(body);
  });

  test('on Discord', async () => {
    await connect(DISCORD);
    await give({ body, bodyPublic: true });
    expect((await relay())[0]).toContain("\n`😀 @everyone 'x' [hier](https://a.example) <b>/start</b>`\n");
    expect(vendors.messages[1].call.allowed_mentions).toEqual({ parse: [] });
  });
});

test("an open source's highlight goes out four hours ahead with its credit, and is taken back", async () => {
  await connect({ ...TELEGRAM, language: 'en' });
  const flight = visit('06T16:00', { type: 'A124', certainty: 'likely' });
  const id = await know('adsb.lol', flight);
  await know('adsb.lol', visit('06T13:00', { registration: 'D-AZZA' }));
  expect(await relay()).toEqual([]);
  clock.set('2027-02-06T12:00:00Z');
  expect(await relay()).toEqual([
    expect.stringMatching(/^Likely: D-ABCD[^]*rare here\nData: adsb.lol \(ODbL\)/),
  ]);
  await know('adsb.lol', { ...flight, status: 'cancelled' }, id);
  expect(await relay()).toEqual([expect.stringMatching(/^Not coming after all: D-ABCD/)]);
});

test.each(['aerodatabox', 'lufthansa', 'file'])('nothing goes out that only %s knows', async (source) => {
  await connect(TELEGRAM);
  await know(source, visit('06T13:40', { type: 'A388', registration: 'A6-EEA', flightNo: 'EK45' }));
  expect(await relay()).toEqual([]);
  await give({ registration: null, type: 'A388', expectedAt: '2027-02-06T13:00:00Z' });
  const [message] = await relay();
  expect(message).toContain('14:00');
  expect(message).not.toMatch(/A6-EEA|EK45|14:40/);
});

test("a new account's tip waits for its confirmation, and another airport's stays there", async () => {
  await connect(DISCORD);
  await give({ airport: 'MUC' });
  const tip = await give({}, await server.member({ createdAt: '2027-02-06T10:00:00Z' }));
  expect(await relay()).toEqual([]);
  await lena.api('PUT /tips/:id/vote', { ...tip, body: { confirms: true } });
  expect(await relay()).toHaveLength(1);
});

test('a wrong chat or webhook shows to the admin', async () => {
  await connect({ ...TELEGRAM, chat: '@elsewhere' });
  await connect({ ...DISCORD, webhook: DISCORD.webhook.replace('4711', '1') });
  const refused = { problem: 'refused', sentAt: null };
  expect(await admin.api('GET /admin/relays')).toMatchObject([refused, refused]);
});

test("only Discord's own webhooks and well-formed tokens are taken", async () => {
  const here = new URL(vendors.url).host;
  const wrong = [
    { ...DISCORD, webhook: `${vendors.url}/api${WEBHOOK_PATH}` },
    { ...DISCORD, webhook: `https://discord.com@${here}/api${WEBHOOK_PATH}` },
    { ...DISCORD, webhook: `${DISCORD.webhook}/../../users` },
    { ...TELEGRAM, botToken: `${BOT_TOKEN}/getMe?` },
    { ...TELEGRAM, chat: 'https://t.me/+invite' },
  ];
  for (const body of wrong) await expect(connect(body)).rejects.toMatchObject({ code: 'invalid_input' });
  await connect(DISCORD);
  await expect(connect(DISCORD)).rejects.toMatchObject({ code: 'already_connected' });
});

test('only admins connect, and nobody reads a token back', async () => {
  await connect(TELEGRAM);
  await expect(connect(DISCORD, lena)).rejects.toMatchObject({ code: 'forbidden' });
  expect(await lena.direct((tx) => tx.selectFrom('relays').select('id').execute())).toEqual([]);
  await expect(admin.direct((tx) => tx.selectFrom('relays').select('token').execute())).rejects.toThrow(
    /permission denied/,
  );
  expect(JSON.stringify(await admin.api('GET /admin/relays'))).not.toContain(BOT_TOKEN);
});
