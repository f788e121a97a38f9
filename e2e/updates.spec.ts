import type { Page } from '@playwright/test';
import { expect, test } from './support/test.ts';

/** Has the server name another build, until the page has loaded again. */
async function deploy(page: Page) {
  await page.route('/build.json', (route) => route.fulfill({ json: { version: 'next' } }), { times: 1 });
  await page.evaluate(() => Object.assign(window, { isOldBuild: true }).dispatchEvent(new Event('online')));
}

const runsOldBuild = (page: Page) => page.evaluate(() => 'isOldBuild' in window).catch(() => true);

test('an open app takes a new build by itself, but not while it holds typed text', async ({ member }) => {
  const { page } = await member();
  await page.goto('/search');
  const field = page.getByRole('searchbox').or(page.getByRole('textbox'));
  await field.fill('Retro');
  await deploy(page);
  await page.waitForTimeout(3000);
  expect(await runsOldBuild(page)).toBe(true);

  await field.clear();
  await page.getByRole('link', { name: 'Profil' }).click();
  await expect.poll(() => runsOldBuild(page)).toBe(false);
  await expect(page).toHaveURL(/\/profile$/);
});

test('the page and the server name the same build, so nothing reloads in a circle', async ({ request }) => {
  const { version } = await (await request.get('/build.json')).json();
  expect(await (await request.get('/')).text()).toContain(`<meta name="build" content="${version}">`);
});

test('an app that is too old asks for an update, and its outbox goes out afterwards', async ({ member }) => {
  const anna = await member();
  const { page } = anna;
  await page.goto('/logbook/new');
  await page.getByLabel('Kennungen').fill('D-ABYT');
  await page.route('/functions/v1/api/**', (route) =>
    route.continue({ headers: { ...route.request().headers(), 'app-generation': '1' } }),
  );
  await page.getByRole('button', { name: '1 Flugzeug eintragen' }).click();
  const notice = page.getByRole('status').filter({ hasText: 'Diese App ist zu alt', visible: true });
  await expect(notice).toBeVisible();
  const entries = async () => (await anna.api('GET /logbook/entries')).items;
  expect(await entries()).toEqual([]);

  await page.unrouteAll();
  await notice.getByRole('button', { name: 'Aktualisieren' }).click();
  await expect.poll(entries).toMatchObject([{ registration: 'D-ABYT' }]);
});

test('a screen that crashes is reported, and an admin sees where', async ({ member, browserErrors }) => {
  const [anna, admin] = [await member(), await member({ role: 'admin' })];
  await anna.page.route(`**/api/members/${admin.id}`, (route) => route.fulfill({ json: { id: admin.id } }));
  const sent = anna.page.waitForResponse('**/api/crashes');
  await anna.page.goto(`/member/${admin.id}`);
  const report = (await sent).request();
  expect(report.headers()).not.toHaveProperty('authorization');
  expect(report.postData()).not.toMatch(new RegExp(`${anna.id}|${admin.id}`));
  browserErrors.length = 0;

  await admin.page.goto('/admin');
  await admin.page.getByRole('link', { name: /Abstürze/ }).click();
  await admin.page.getByRole('button', { name: /member\/\[id\]/ }).click();
  await expect(admin.page.getByRole('dialog')).toContainText(/\.js:\d+:\d+/);
});

test('the installed app opens from the page that it has kept, and then asks for a new build', async ({
  member,
}) => {
  const { page } = await member({}, { serviceWorkers: 'allow' });
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });
  await page.evaluate(async () => {
    const [name = ''] = (await caches.keys()).filter((key) => key.startsWith('app-'));
    const cache = await caches.open(name);
    const kept = await (await cache.match('/'))!.text();
    const older = kept.replace(/name="build" content="\w+"/, 'name="build" content="older"');
    await cache.put('/', new Response(older, { headers: { 'content-type': 'text/html' } }));
  });

  const opened = await page.context().newPage();
  expect(await (await opened.goto('/'))!.text()).toContain('content="older"');
  await expect(opened.locator('meta[name=build]')).not.toHaveAttribute('content', 'older');
  await expect(opened.getByRole('heading', { name: 'Feed' })).toBeVisible();
});
