import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { demoAccounts } from '../apps/server/src/demo/accounts.ts';
import { startServerProcess } from '../apps/server/src/testing/server-process.ts';
import {
  launchOptions,
  PHONE,
  signInWithPassword,
  storageWith,
  watchForErrors,
  WIDE,
} from '../e2e/support/browser.ts';

const USAGE = `Usage: npm run -s screenshot -- [--as member|premium|admin|nobody] [--english] [--out FILE] ROUTE…
Writes one picture of the demo, with a row for each route: phone dark, phone light and wide.
A route can go on with things to tap, by their text or label: '/today > Liste > D-ABYT'.`;

const VIEWS = [
  { ...PHONE, colorScheme: 'dark' },
  { ...PHONE, colorScheme: 'light' },
  { ...WIDE, colorScheme: 'dark' },
] as const;
const GAP = 12;
const ROW_HEIGHT = PHONE.viewport.height + GAP;
const SETTLE_MS = 1200;

const { values, positionals: routes } = parseArgs({
  allowPositionals: true,
  options: {
    as: { type: 'string', default: 'member' },
    english: { type: 'boolean' },
    out: { type: 'string', default: 'screenshot.png' },
  },
});
if (routes.length === 0) {
  console.error(USAGE);
  process.exit(2);
}

async function settle(page: Page) {
  await page.waitForLoadState('networkidle').catch(() => {});
  await page.waitForTimeout(SETTLE_MS);
}

async function capture(page: Page, route: string) {
  const [path = '/', ...taps] = route.split(' > ');
  await page.goto(path);
  await page
    .getByRole('main')
    .first()
    .waitFor()
    .catch(() => {});
  await settle(page);
  for (const name of taps) {
    const target = page.getByLabel(name).or(page.getByText(name)).filter({ visible: true }).first();
    await target
      .click({ timeout: 10_000 })
      .catch(() => console.error(`${route}: "${name}" cannot be tapped.`));
    await settle(page);
  }
  return page.screenshot();
}

await using server = await startServerProcess('start', {
  DATA_DIR: resolve(process.env.DATA_DIR ?? '.data', 'screenshots'),
});
await using browser = await chromium.launch(launchOptions);
const account = demoAccounts.find(({ kind }) => kind === values.as);

const leftOf = (column: number) =>
  VIEWS.slice(0, column).reduce((left, view) => left + view.viewport.width + GAP, 0);
const pictures = await Promise.all(
  VIEWS.map(async (view, column) => {
    const context = await browser.newContext({
      ...view,
      baseURL: server.url,
      locale: values.english ? 'en-GB' : 'de-DE',
      timezoneId: 'Europe/Berlin',
      serviceWorkers: 'block',
      storageState: account && storageWith(server.url, await signInWithPassword(server.url, account)),
    });
    watchForErrors(context, (error) => console.error(`In the browser: ${error}`));
    const page = await context.newPage();
    const shots = [];
    for (const [row, route] of routes.entries()) {
      shots.push({ input: await capture(page, route), left: leftOf(column), top: row * ROW_HEIGHT });
    }
    return shots;
  }),
);

const size = { width: leftOf(VIEWS.length) - GAP, height: routes.length * ROW_HEIGHT - GAP };
await sharp({ create: { ...size, channels: 3, background: '#808080' } })
  .composite(pictures.flat())
  .toFile(values.out);
console.log(values.out);
