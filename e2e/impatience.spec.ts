import { randomUUID } from 'node:crypto';
import type { Page, Route } from '@playwright/test';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { button } from './support/locators.ts';
import { expect, test, type Member } from './support/test.ts';

const EVENT = {
  title: 'Frühschicht',
  description: '',
  location: 'Am Zaun',
  point: null,
  startsAt: '2026-10-11T08:00:00Z',
  endsAt: '2026-10-11T10:00:00Z',
};

async function openOwnEvent({ api, page }: Member) {
  const params = { id: randomUUID() };
  await api('PUT /events/:id', { params, body: EVENT });
  await page.goto('/events');
  await page.getByRole('link', { name: /Frühschicht/ }).click();
  await expect(button(page, 'In den Kalender')).toBeVisible();
  return params;
}

async function edit(page: Page) {
  await button(page, 'Mehr').click();
  await button(page, 'Bearbeiten').click();
}

/** `page.goBack` would wait for the page to go. */
async function pressBrowserBack(page: Page) {
  const browser = await page.context().newCDPSession(page);
  const { currentIndex, entries } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
}

test('a form starts from what another device has saved since', async ({ member }) => {
  const anna = await member();
  const params = await openOwnEvent(anna);
  await anna.api('PUT /events/:id', { params, body: { ...EVENT, location: 'Auf der Brücke' } });
  await edit(anna.page);
  await expect(anna.page.getByLabel('Treffpunkt')).toHaveValue('Auf der Brücke');
});

test('a post’s form starts from what another device has saved since', async ({ member, server }) => {
  const anna = await member();
  const id = await uploadPost(anna);
  await server.jobsDone();
  await anna.page.goto(`/post/${id}`);
  await expect(button(anna.page, 'Mehr')).toBeVisible();
  await anna.api('PATCH /posts/:id', { params: { id }, body: { caption: 'Vom Laptop' } });
  await edit(anna.page);
  await expect(anna.page.getByLabel('Beschreibung')).toHaveValue('Vom Laptop');
});

test('a log line that is being edited keeps its input when the signal returns', async ({ member }) => {
  const { api, page } = await member();
  const entries = [{ id: randomUUID(), registration: 'D-ABYT', day: '2026-10-09' }];
  await api('PUT /logbook/entries', { body: { entries } });
  await page.goto('/logbook');
  // Once with a signal, for the screen's code.
  await page.getByRole('link', { name: /D-ABYT/ }).click();
  await expect(page.getByLabel('Notiz', { exact: true })).toBeVisible();
  await page.goBack();

  await page.context().setOffline(true);
  await page.getByRole('link', { name: /D-ABYT/ }).click();
  await page.getByLabel('Notiz', { exact: true }).fill('Im Gegenlicht');
  const fresh = page.waitForResponse(/logbook\/entries\/[\w-]+$/);
  await page.context().setOffline(false);
  await fresh;
  await expect(page.getByLabel('Notiz', { exact: true })).toHaveValue('Im Gegenlicht');
});

async function closeWhileSaving(anna: Member) {
  const { page } = anna;
  const { id } = await openOwnEvent(anna);
  await edit(page);
  await page.getByLabel('Titel').fill('Spätschicht');
  const held = new Promise<Route>((resolve) =>
    page.route(`**/api/events/${id}`, (route) =>
      route.request().method() === 'PATCH' ? resolve(route) : route.continue(),
    ),
  );
  await button(page, 'Speichern').click();
  const save = await held;
  await button(page, 'Schließen').click();
  await expect(page.getByLabel('Titel')).toBeHidden();
  return { id, save };
}

test('closing a form that is still saving goes back only once', async ({ member }) => {
  const anna = await member();
  const { id, save } = await closeWhileSaving(anna);
  await save.continue();
  await expect(anna.page.getByRole('heading', { name: 'Spätschicht' })).toBeVisible();
  await expect(anna.page).toHaveURL(`/event/${id}`);
});

test('a save that fails after its form was closed says so', async ({ member }) => {
  const anna = await member();
  const { save } = await closeWhileSaving(anna);
  await save.fulfill({ status: 429, json: { error: { code: 'rate_limited', message: 'Too many.' } } });
  await expect(anna.page.getByRole('alert')).toContainText('Das Limit dafür ist erreicht');
});

test('runway habits are guarded again after a save that changed nothing', async ({ member }) => {
  const { page } = await member({ role: 'admin', homeAirport: 'FRA' });
  await page.goto('/admin');
  await page.getByRole('link', { name: /^Pistennutzung/ }).click();
  await button(page, 'Speichern').click();
  await expect(page.getByText('Gespeichert')).toBeVisible();
  await expect(button(page, 'Speichern')).toBeEnabled();
  await button(page, /^Konzept hinzufügen/).click();
  await button(page, 'Zurück').click();
  await expect(button(page, 'Verwerfen')).toBeVisible();
});

test('a double tap does not decide the proposal that moves up', async ({ member }) => {
  const [{ page }, ben] = await Promise.all([member({ role: 'mod' }), member()]);
  for (const registration of ['D-AXAA', 'D-AXAB'])
    await ben.api('PUT /livery-proposals/:id', {
      params: { id: randomUUID() },
      body: { registration, name: 'Retro' },
    });
  await page.goto('/admin/liveries');
  const decisions = [];
  page.on('request', (request) => request.url().endsWith('/decision') && decisions.push(request));
  const verify = button(page, 'Bestätigen');
  await verify.first().click();
  await expect(verify).toHaveCount(1);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.getByRole('link', { name: 'Zur Liste' }).first().click();
  await expect(button(page, 'Ehemalige')).toBeVisible();
  expect(decisions).toHaveLength(1);
});

test('the browser’s Back closes a sheet first, and typed text is asked about', async ({ member }) => {
  const { page } = await member();
  await page.goto('/today');
  await button(page, 'Mehr').click();
  await button(page, /^Sonderlackierungen/).click();
  await button(page, /^Lackierung vorschlagen/)
    .first()
    .click();
  await page.getByLabel('Name der Lackierung').fill('Retro');

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();

  await page.getByLabel('Name der Lackierung').click();
  await pressBrowserBack(page);
  await button(page, 'Verwerfen').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page).toHaveURL('/liveries');
});

test('a sheet does not outlast the session that another tab ends', async ({ member }) => {
  const anna = await member();
  await openOwnEvent(anna);
  await button(anna.page, 'Mehr').click();
  const other = await anna.page.context().newPage();
  await other.goto('/settings');
  await button(other, 'Abmelden').click();
  await expect(anna.page).toHaveURL(/sign-in/);
  await expect(anna.page.getByRole('dialog')).toHaveCount(0);
});
