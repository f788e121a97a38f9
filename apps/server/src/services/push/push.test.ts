import { createECDH, createHash, randomBytes } from 'node:crypto';
import { decrypt } from 'http_ece';
import { importJWK, jwtVerify } from 'jose';
import { afterAll, describe, expect, test } from 'vitest';
import { movableClock } from '../../core/clock.ts';
import { readSettings } from '../../core/settings/index.ts';
import { startLoopbackVendor } from '../../testing/loopback-vendor.ts';
import { startTestServer } from '../../testing/server.ts';
import { readExpoReceipts } from './expo.ts';
import { pushSender } from './index.ts';
import { eraseAtMoEngage } from './moengage.ts';
import { vapidKeys } from './vapid.ts';

const vendor = await startLoopbackVendor();
const server = await startTestServer();
afterAll(vendor.stop);
afterAll(server.stop);

const settings = readSettings({
  DATABASE_URL: 'postgres://unused',
  SIGNING_SECRET: 'a secret that only signs test pushes',
  EXPO_PUSH_URL: vendor.url,
  MOENGAGE_PUSH_URL: vendor.url,
  MOENGAGE_API_URL: vendor.url,
  MOENGAGE_WORKSPACE_ID: 'workspace',
  MOENGAGE_PUSH_KEY: 'push key',
  MOENGAGE_DATA_KEY: 'data key',
});
const sender = pushSender.create({ settings, db: server.db });
const message = {
  id: '6f1d2c3e-0000-4000-8000-000000000001',
  title: 'D-ABYT · Retro',
  body: 'Landet 14:05 in FRA',
  link: '/flight/1',
  alerts: [{ sightingId: '1' }],
  ttlSeconds: 3600,
};

describe('Web Push', () => {
  const browser = createECDH('prime256v1');
  const keys = { p256dh: browser.generateKeys('base64url'), auth: randomBytes(16).toString('base64url') };
  const send = () => sender.send({ kind: 'web', address: `${vendor.url}/send/abc`, keys }, message);

  test('only the browser can read a push, and the key that it subscribed with signs it', async () => {
    vendor.answer(201);
    expect(await send()).toEqual({ state: 'accepted' });
    const { headers, bytes } = vendor.last();

    const plain = decrypt(bytes, { version: 'aes128gcm', privateKey: browser, authSecret: keys.auth });
    expect(JSON.parse(plain)).toEqual({
      title: message.title,
      body: message.body,
      data: { type: 'alert_bundle', id: message.id, link: '/flight/1', count: 1, sightingIds: ['1'] },
    });
    expect(headers).toMatchObject({ ttl: '3600', urgency: 'high' });
    expect(headers).not.toHaveProperty('topic');

    const point = Buffer.from(vapidKeys(settings).publicKey, 'base64url');
    const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((half) => half.toString('base64url'));
    const publicKey = await importJWK({ kty: 'EC', crv: 'P-256', x, y }, 'ES256');
    await jwtVerify(/t=([^,]+)/.exec(headers.authorization)[1], publicKey, { audience: vendor.url });
  });

  test('410 means that the subscription is gone, and other refusals are failures', async () => {
    vendor.answer(410);
    expect(await send()).toEqual({ state: 'gone' });
    vendor.answer(429);
    await expect(send()).rejects.toThrow('429');
  });
});

describe('Expo', () => {
  const send = () => sender.send({ kind: 'expo', address: 'ExpoPushToken[a]' }, message);

  test('a ticket is kept as the receipt', async () => {
    vendor.answer(200, { data: [{ status: 'ok', id: 'ticket' }] });
    expect(await send()).toEqual({ state: 'accepted', receipt: 'ticket' });
    expect(vendor.last()).toMatchObject({
      path: '/--/api/v2/push/send',
      json: [{ to: 'ExpoPushToken[a]', title: message.title, data: { link: '/flight/1' } }],
    });
  });

  test('errors inside a 200 are read, and nonsense is a failure', async () => {
    vendor.answer(200, { data: [{ status: 'error', details: { error: 'DeviceNotRegistered' } }] });
    expect(await send()).toEqual({ state: 'gone' });
    vendor.answer(200, { data: [{ status: 'error', details: { error: 'MessageRateExceeded' } }] });
    await expect(send()).rejects.toThrow('MessageRateExceeded');
    vendor.answer(200, { data: [] });
    await expect(send()).rejects.toThrow();
  });

  test('a receipt tells that the app is gone', async () => {
    vendor.answer(200, {
      data: { a: { status: 'ok' }, b: { status: 'error', details: { error: 'DeviceNotRegistered' } } },
    });
    expect(await readExpoReceipts(settings, ['a', 'b', 'c'])).toMatchObject([
      { id: 'a', gone: false },
      { id: 'b', gone: true },
    ]);
  });
});

describe('MoEngage', () => {
  const send = (more = {}) =>
    sender.send({ kind: 'moengage', address: 'member-id' }, { ...message, ...more });

  test('a push is signed, aimed at the member and carries the bundle', async () => {
    vendor.answer(200, { status: 'Success', cid: '1' });
    expect(await send({ title: '{{UserAttribute.Email}}' })).toEqual({ state: 'accepted' });
    const { headers, json } = vendor.last();
    const signature = createHash('sha256').update(`workspace|${json.campaignName}|push key`).digest('hex');
    expect(headers).toMatchObject({ 'x-moe-appkey': 'workspace', 'x-moe-pushapi-signature': signature });
    expect(json.targetUserAttributes.attributeValue).toBe('member-id');
    expect(json.payload.IOS.title).not.toContain('{{');
    expect(json.payload.ANDROID).toMatchObject({
      collapseReplaceKey: message.id,
      defaultAction: {
        value: 'spotter://flight/1',
        kvPairs: { type: 'alert_bundle', count: '1', sightingIds: '1' },
      },
    });
  });

  test('a failure inside a 200 and an empty 429 are failures', async () => {
    vendor.answer(200, { status: 'Fail', Error_Message: 'Invalid signature' });
    await expect(send()).rejects.toThrow('Invalid signature');
    vendor.answer(429);
    await expect(send()).rejects.toThrow('429');
  });

  test('an erasure uses the data key and fails until it is taken', async () => {
    const erase = () =>
      eraseAtMoEngage({ settings, clock: movableClock('2027-02-06T11:00:00Z') }, 'member-id');
    vendor.answer(500);
    await expect(erase()).rejects.toThrow('500');
    vendor.answer(200, { status: 'success', request_id: '1' });
    await erase();
    expect(vendor.last()).toMatchObject({
      path: '/v1/opengdpr_requests/workspace',
      headers: { authorization: `Basic ${btoa('workspace:data key')}` },
      json: { request_type: 'erasure', identities: [{ identity_type: 'ID', identity_value: 'member-id' }] },
    });
  });
});
