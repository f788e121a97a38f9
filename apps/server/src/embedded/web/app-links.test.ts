import { expect, test } from 'vitest';
import { appLinks } from './app-links.ts';

const APP_ID = 'de.verein.spotter';

test('the phone apps are named once their signatures are set', async () => {
  const links = appLinks({ APP_ID, APPLE_TEAM_ID: 'ABCDE12345', ANDROID_CERT_SHA256: 'aa:bb, CC:DD' });
  expect(await (await links.request('/apple-app-site-association')).json()).toMatchObject({
    applinks: { details: [{ appIDs: ['ABCDE12345.de.verein.spotter'] }] },
  });
  expect(await (await links.request('/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: APP_ID, sha256_cert_fingerprints: ['AA:BB', 'CC:DD'] } },
  ]);
});

test.each(['/apple-app-site-association', '/assetlinks.json'])(
  'without them, %s is missing',
  async (path) => {
    expect((await appLinks({ APP_ID }).request(path)).status).toBe(404);
  },
);
