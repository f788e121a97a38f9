import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { demoAccounts } from '../apps/server/src/demo/accounts.ts';
import { PHONE, signInWithPassword, storageWith, WIDE } from './support/browser.ts';
import { expect, test } from './support/test.ts';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const EXPERIMENTAL = ['label-content-name-mismatch'];

const routesWithoutParams = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !/[[+_]|sign-in|mail-link/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

async function faultsOf(page: Page, path: string) {
  await page.goto(path);
  await expect(page.getByRole('main').first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Lädt' }).filter({ hasNot: page.locator('svg') }),
  ).toHaveCount(0);
  // Pins lie where their places are, which WCAG exempts from the spacing of targets.
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG)
    .disableRules(EXPERIMENTAL)
    .exclude('.maplibregl-marker')
    .analyze();
  return violations.map(
    ({ id, nodes }) =>
      `${path}: ${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
  );
}

test.use({ community: { demo: true } });

test('every screen passes the automatic WCAG checks, in turns on a dark phone and a light desktop', async ({
  server,
  browser,
  watch,
  page,
}) => {
  test.setTimeout(600_000);
  const admin = demoAccounts.find(({ kind }) => kind === 'admin')!;
  const storageState = storageWith(server.url, await signInWithPassword(server.url, admin));
  await using phone = await watch(await browser.newContext({ ...PHONE, colorScheme: 'dark', storageState }));
  await using desktop = await watch(
    await browser.newContext({ ...WIDE, colorScheme: 'light', storageState }),
  );
  const pages = [await phone.newPage(), await desktop.newPage()];

  const faults = await faultsOf(page, '/sign-in');
  for (const [index, path] of routesWithoutParams.entries())
    faults.push(...(await faultsOf(pages[index % 2]!, path)));
  expect(faults).toEqual([]);
});
