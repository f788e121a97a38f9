import type { BrowserContextOptions, Page } from '@playwright/test';
import { demoAccounts } from '../apps/server/src/demo/accounts.ts';
import { signInWithPassword, storageWith, WIDE } from './support/browser.ts';
import { allPaths, examplesFor, loaded, openScreen } from './support/screens.ts';
import { test as base, expect } from './support/test.ts';
import { textFaults } from './support/text-faults.ts';
import { wcagFaults } from './support/wcag-faults.ts';

const SIGNED_OUT = ['/sign-in', '/mail-link'];
const SMALL_PHONE = { width: 360, height: 740 };

/** A route, and the buttons that lead from it through menus to a sheet. */
const SHEETS = [
  ['/post/[id]', 'Mehr', 'Melden'],
  ['/post/[id]', 'Foto 1 von'],
  ['/today', 'Mehr'],
  ['/flight/[id]', 'Teilen'],
  ['/flight/[id]', 'Alarm setzen'],
  ['/compose', 'Ort hinzufügen'],
  ['/compose', 'Airline: Auswählen'],
  ['/event/edit', 'Kalender öffnen'],
  ['/alerts/new', 'Ausnahme hinzufügen'],
  ['/liveries', 'Lackierung eintragen'],
  ['/profile?view=calendar', 'Oktober 2026'],
  ['/chat', 'Neuer Chat'],
  ['/logbook/[id]', 'Löschen'],
  ['/admin/ads', 'Anzeige anlegen'],
  ['/admin/forum', 'Kategorie anlegen'],
  ['/admin/streams', 'Stream planen'],
  ['/admin/reports', 'Entfernen'],
];

const test = base.extend<{ adminPage(options: BrowserContextOptions): Promise<Page> }>({
  adminPage: async ({ server, browser, watch }, use) => {
    const admin = demoAccounts.find(({ kind }) => kind === 'admin')!;
    const storageState = storageWith(server.url, await signInWithPassword(server.url, admin));
    let page: Page | undefined;
    await use(
      async (options) =>
        (page = await (await watch(await browser.newContext({ ...options, storageState }))).newPage()),
    );
    await page?.context().close();
  },
});

test.use({ community: { demo: true }, viewport: SMALL_PHONE });
test.describe.configure({ timeout: 900_000 });

// axe takes longer than all the rest, so each screen gets it in one of the two rounds.
[
  { name: 'German, with axe on a dark phone', locale: 'de-DE', colorScheme: 'dark', axeAt: SMALL_PHONE },
  {
    name: 'English, with axe on a light desktop',
    locale: 'en-GB',
    colorScheme: 'light',
    axeAt: WIDE.viewport,
  },
].forEach(({ name, locale, colorScheme, axeAt }, round) =>
  test.describe(name, () => {
    test.use({ locale, colorScheme });

    test('no screen cuts off a text on a small phone or breaks a WCAG rule', async ({
      server,
      adminPage,
      page: signedOut,
    }) => {
      const signedIn = await adminPage({ locale, colorScheme });
      for (const [index, path] of (await allPaths(server)).entries()) {
        const page = SIGNED_OUT.includes(path) ? signedOut : signedIn;
        await page.setViewportSize(SMALL_PHONE);
        await openScreen(page, path);
        // A list measures its rows after it has drawn them.
        await expect.soft.poll(() => textFaults(page), { message: path }).toEqual([]);
        if (index % 2 !== round) continue;
        await page.setViewportSize(axeAt);
        await loaded(page);
        expect.soft(await wcagFaults(page), path).toEqual([]);
      }
    });
  }),
);

test('sheets, menus and questions pass the same checks, take the focus and give it back', async ({
  server,
  adminPage,
}) => {
  const page = await adminPage({ colorScheme: 'dark' });
  const examples = await examplesFor(server);
  const dialog = page.getByRole('dialog');
  for (const [route, first, ...further] of SHEETS) {
    await test.step([route, first, ...further].join(' > '), async () => {
      await openScreen(page, examples[route]?.[0] ?? route);
      const opener = page.getByRole('main').getByRole('button', { name: first }).first();
      for (const button of [opener, ...further.map((name) => dialog.getByRole('button', { name }))]) {
        await button.press('Enter');
        if (button !== opener) await expect(button).toBeHidden();
        await expect(dialog.locator(':focus')).toHaveCount(1);
        await loaded(page);
        await expect.soft.poll(() => textFaults(page)).toEqual([]);
        expect.soft(await wcagFaults(page)).toEqual([]);
      }
      await page.keyboard.press('Escape');
      await expect(opener).toBeFocused();
    });
  }
});
