import { expect, test } from './support/test.ts';

test('the app is installable, and opens offline on a screen that was never visited', async ({ member }) => {
  const { page } = await member({}, { serviceWorkers: 'allow' });
  await page.goto('/today');
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

  const manifest = await (
    await page.request.get((await page.locator('link[rel=manifest]').getAttribute('href'))!)
  ).json();
  expect(manifest).toMatchObject({ display: 'standalone', start_url: '/' });
  for (const { src, type } of manifest.icons) {
    expect((await page.request.get(src)).headers()['content-type']).toBe(type);
  }

  await page.context().setOffline(true);
  await page.goto('/settings');
  await expect(page.getByRole('button', { name: 'Abmelden' })).toBeVisible();
  expect(await page.evaluate(async () => (await fetch('/map/outline.generated.json')).status)).toBe(200);
});

test('scripts are hashed, compressed ahead of time and kept; the page is asked for again', async ({
  request,
}) => {
  const page = await request.get('/today');
  expect(page.headers()['cache-control']).toBe('no-cache');
  const unchanged = await request.get('/today', {
    headers: { 'if-none-match': page.headers().etag },
  });
  expect(unchanged.status()).toBe(304);
  const [, script] = /src="(\/_expo[^"]+-[0-9a-f]{32}\.js)"/.exec(await page.text())!;
  for (const encoding of ['br', 'gzip']) {
    const answer = await request.get(script, { headers: { 'accept-encoding': encoding } });
    expect(answer.headers()).toMatchObject({
      'content-encoding': encoding,
      'cache-control': expect.stringContaining('immutable'),
    });
  }
  expect((await request.get('/_expo/static/js/web/gone.js')).status()).toBe(404);
});

test('a script that is not ours does not run', async ({ page, browserErrors }) => {
  await page.goto('/sign-in');
  await page.evaluate(() => {
    document.head.append(
      Object.assign(document.createElement('script'), { textContent: 'window.ran = true' }),
    );
  });
  await expect.poll(() => browserErrors).toEqual([expect.stringContaining('Content Security Policy')]);
  browserErrors.length = 0;
  expect(await page.evaluate(() => 'ran' in window)).toBe(false);
});

test('a shared link has a preview, in which its path stays text', async ({ request }) => {
  const page = await (await request.get('/post/%22%3E%3Cb%3E$&')).text();
  expect(page).toContain('<meta property="og:title" content="Ein Beitrag · Plane Spotting Community">');
  expect(page).toContain('/post/&quot;&gt;&lt;b&gt;$&amp;">');
  const [, image] = /og:image" content="([^"]+)"/.exec(page)!;
  expect((await request.get(image)).headers()['content-type']).toBe('image/png');
});
