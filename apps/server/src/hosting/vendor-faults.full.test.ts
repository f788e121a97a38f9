import { createECDH, generateKeyPairSync, randomBytes, randomUUID } from 'node:crypto';
import { createApiClient } from '@spotter/domain/api/client';
import { createClient } from '@supabase/supabase-js';
import { SignJWT } from 'jose';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createAccount } from '../embedded/auth/accounts.ts';
import { createAuthServer } from '../embedded/auth/server.ts';
import { FAULTS, startFaultyVendor } from '../testing/faulty-vendor.ts';
import { makeFriends } from '../testing/friends.ts';
import { serveOnLoopback } from '../testing/loopback.ts';
import { uploadAttachment } from '../testing/media.ts';
import { tell } from '../testing/notices.ts';
import { startTestServer } from '../testing/server.ts';

const POOL_SIZE = 3;
const NEVER_MS = 3_600_000;
const fresh = () => ({ id: randomUUID() });
const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const serviceAccount = JSON.stringify({
  client_email: 'media@project.example',
  private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
});

const hostedToken = await new SignJWT({ sub: randomUUID() })
  .setProtectedHeader({ alg: 'RS256' })
  .sign(privateKey);
const browserKeys = {
  p256dh: createECDH('prime256v1').generateKeys('base64url'),
  auth: randomBytes(16).toString('base64url'),
};

const scheduled = (name) => ({ job: ({ server }) => server.runScheduled(name) });
const placesAt = (airport) => ({
  async job({ server, member }) {
    await member.api('GET /places', { query: { airport } });
    await server.runJobs();
  },
});
/** Written past the API, which takes no address but a known push service's. */
const pushTo = (device) => ({
  async job({ server, member, url }) {
    await server.db
      .insertInto('private.pushDevices')
      .values({ userId: member.id, ...device(url) })
      .execute();
    await tell(server.db, member, 'Treffen');
    await server.runJobs();
  },
});
async function chatWith(member, friend) {
  const { id: conversationId } = await member.api('PUT /members/:id/conversation', { params: friend });
  await member.api('PUT /messages/:id', { params: fresh(), body: { conversationId, body: 'Hello' } });
  return (await friend.api('GET /conversations/:id/messages', { params: { id: conversationId } })).items;
}

/** The sources that need no key are on together, so the one server stands in for them all. */
const keyless = (url) => ({
  OFFLINE: '0',
  WEATHER_URL: url,
  OUTLOOK_URL: url,
  OVERPASS_URL: url,
  E_CONTROL_URL: url,
  COMMONS_URL: url,
  ADSB: '0',
});

/** Each is reached by a `job` of the worker, or by a `request` that a member waits for and its error `code`. */
const VENDORS = {
  AeroDataBox: {
    settings: (url) => ({
      AERODATABOX_KEY: 'key',
      AERODATABOX_URL: url,
      AERODATABOX_CALLS_PER_SECOND: '100',
    }),
    ...scheduled('sightings.scan'),
  },
  'adsb.lol': { settings: (url) => ({ ADSB_LOL_URL: url, ROUTES_URL: url }), ...scheduled('sightings.scan') },
  'An own receiver': {
    settings: (url) => ({ ADSB_RECEIVER_URL: url, ROUTES_URL: url }),
    ...scheduled('sightings.scan'),
  },
  'The weather service': { settings: keyless, ...scheduled('spots.refresh-weather') },
  'MET Norway': { settings: keyless, ...scheduled('spots.refresh-outlooks') },
  'Overpass, with E-Control,': { settings: keyless, ...placesAt('VIE') },
  Tankerkönig: {
    settings: (url) => ({ TANKERKOENIG_KEY: 'key', TANKERKOENIG_URL: url }),
    ...placesAt('FRA'),
  },
  YouTube: {
    settings: (url) => ({ YOUTUBE_API_KEY: 'key', YOUTUBE_CHANNEL_ID: 'UCx', YOUTUBE_URL: url }),
    ...scheduled('live.find'),
  },
  Expo: {
    settings: (url) => ({ EXPO_PUSH_URL: url }),
    ...pushTo(() => ({ kind: 'expo', address: 'ExpoPushToken[phone]' })),
  },
  'Web Push': { settings: () => ({}), ...pushTo((address) => ({ kind: 'web', address, keys: browserKeys })) },
  MoEngage: {
    settings: (url) => ({
      MOENGAGE_WORKSPACE_ID: 'workspace',
      MOENGAGE_PUSH_KEY: 'key',
      MOENGAGE_DATA_KEY: 'key',
      MOENGAGE_PUSH_URL: url,
      MOENGAGE_API_URL: url,
    }),
    ...pushTo(() => ({ kind: 'moengage', address: randomUUID() })),
  },
  Twilio: {
    settings: (url) => ({
      TWILIO_SERVICE_SID: 'IS1',
      TWILIO_ACCOUNT_SID: 'AC1',
      TWILIO_KEY_SID: 'SK1',
      TWILIO_KEY_SECRET: 'secret',
      TWILIO_URL: url,
    }),
    job: async ({ server, member }) => chatWith(member, await server.member()).then(server.runJobs),
  },
  'Google Places': {
    settings: (url) => ({ GOOGLE_PLACES_KEY: 'key', GOOGLE_PLACES_URL: url }),
    request: ({ api }) => api('GET /places/google', { query: { airport: 'ZRH', category: 'fuel' } }),
    code: 'unavailable',
  },
  Replicate: {
    settings: (url) => ({ REPLICATE_TOKEN: 'token', REPLICATE_URL: url }),
    request: ({ api }) =>
      api('PUT /spotter/questions/:id', { params: fresh(), body: { question: 'Any A380?' } }),
    code: 'spotter_unavailable',
  },
  'Cloud Storage': {
    settings: (url) => ({ GCS_BUCKET: 'media', GCS_SERVICE_ACCOUNT: serviceAccount, GCS_URL: url }),
    request: (member) => uploadAttachment(member, 'chat'),
    code: 'unavailable',
  },
  // Not `unauthorized`, on which the app would sign its member out.
  "Hosted Auth's key list": {
    settings: (url) => ({ SUPABASE_URL: url }),
    request: (_, server) =>
      createApiClient((path) =>
        fetch(server.url + path, { headers: { authorization: `Bearer ${hostedToken}` } }),
      )('GET /me'),
    code: 'unavailable',
  },
};

async function expectTheRestToWork(server) {
  const [anna, ben] = [await server.member(), await server.member()];
  await makeFriends(anna, ben);
  expect(await chatWith(anna, ben)).toMatchObject([{ body: 'Hello' }]);
  await anna.api('PUT /alerts/rules/:id', { params: fresh(), body: { kind: 'type', value: 'A388' } });
  await anna.api('GET /feed');
  await anna.api('GET /sightings', { query: { airport: 'FRA', direction: 'arr' } });
  await anna.api('GET /places', { query: { airport: 'FRA' } });
}

/** Notes for each call to the vendor whether it has a time limit. */
function watchCalls(vendorUrl) {
  const [realFetch, limited] = [fetch, []];
  vi.stubGlobal('fetch', (url, init) => {
    if (String(url).startsWith(vendorUrl)) limited.push(Boolean(init?.signal));
    return realFetch(url, init);
  });
  return limited;
}
afterEach(() => vi.unstubAllGlobals());

describe.each(Object.entries(VENDORS))('%s', (_, { settings, job, request, code }) => {
  test.each(FAULTS)('%s, and the rest works', async (fault) => {
    using vendor = await startFaultyVendor(fault);
    const limited = watchCalls(vendor.url);
    await using server = await startTestServer({
      settings: {
        ...settings(vendor.url),
        SCAN_AIRPORTS: 'FRA',
        DATABASE_POOL_SIZE: `${POOL_SIZE}`,
        LOG_LEVEL: 'silent',
      },
    });
    const member = await server.member();

    // As many as the pool has connections, so that none would be left if each held one while it waits.
    const attempts = job
      ? [job({ server, member, url: vendor.url })]
      : Array.from({ length: POOL_SIZE }, () => request(member, server));
    const outcomes = Promise.allSettled(attempts);
    await Promise.race([vendor.called, outcomes]);
    await expectTheRestToWork(server);

    if (fault === 'hangs') vendor.hangUp();
    const codes = (await outcomes).map(({ reason }) => reason?.code);
    if (request) expect(codes).toEqual(attempts.map(() => code));
    expect(new Set(limited)).toEqual(new Set([true]));
    await expectTheRestToWork(server);
  });
});

test.each(FAULTS)('the mail server %s, members are told, and passwords still work', async (fault) => {
  using vendor = await startFaultyVendor(fault, '220 Ready\r\n');
  await using server = await startTestServer({
    settings: {
      SMTP_URL: `${vendor.url.replace('http', 'smtp')}?socketTimeout=${NEVER_MS}`,
      MAIL_FROM: 'club@club.example',
      LOG_LEVEL: 'silent',
    },
  });
  const { app, close } = createAuthServer(server.context);
  const { url, stop } = await serveOnLoopback(app.fetch);
  onTestFinished(() => Promise.all([close(), stop()]));
  const auth = () =>
    createClient(url, 'key', { auth: { persistSession: false, autoRefreshToken: false } }).auth;
  const account = { email: 'lena@club.example', password: 'correct horse' };
  for (const email of [account.email, 'ben@club.example'])
    await createAccount(server.db, { ...account, email, cost: 4 });

  // More than the sign-in's own pool has connections.
  const attempts = Promise.all([
    auth().signInWithOtp(account),
    auth().resetPasswordForEmail('ben@club.example'),
    ...[1, 2, 3, 4].map((number) => auth().signUp({ ...account, email: `new${number}@club.example` })),
  ]);
  await vendor.called;
  expect((await auth().signInWithPassword(account)).error).toBeNull();
  await expectTheRestToWork(server);

  if (fault === 'hangs') vendor.hangUp();
  for (const { error } of await attempts) expect(error?.status).toBe(503);
});
