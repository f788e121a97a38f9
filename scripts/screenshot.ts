import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { demoAccounts } from '../apps/server/src/demo/accounts.ts';
import { startServerProcess } from '../apps/server/src/testing/server-process.ts';
import {
  launchOptions,
  PHONE,
  setTextSize,
  signInWithPassword,
  storageWith,
  watchForErrors,
  WIDE,
} from '../e2e/support/browser.ts';

const DEFAULT_VIEWS = '390,360-light-en,360-200%,wide-light';
const USAGE = `Usage: npm run -s screenshot -- [--as member|premium|admin|nobody] [--views LIST] [--out FILE] ROUTE…
Writes one picture of the demo, with a row for each route and a column for each view.
With a single view, the routes stand side by side.

A view is a width or "wide", in dark German unless it goes on with -light, -en or a text size such as -130%.
The default is ${DEFAULT_VIEWS}.
A route can go on with things to tap, by their text or label in each language, and with text to type:
'/today > Liste|List > D-ABYT', '/search > Suchen|Search=A380'.`;

const GAP = 12;
const ROW_HEIGHT = PHONE.viewport.height + GAP;
const ROUTES_SIDE_BY_SIDE = 5;
const SETTLE_MS = 1200;

const { values, positionals: routes } = parseArgs({
  allowPositionals: true,
  options: {
    as: { type: 'string', default: 'member' },
    views: { type: 'string', default: DEFAULT_VIEWS },
    out: { type: 'string', default: 'screenshot.png' },
    help: { type: 'boolean' },
  },
});

function parseView(name: string) {
  const [, width, light, english, percent = '100'] =
    /^(\d+|wide)(-light)?(-en)?(?:-(\d+)%)?$/.exec(name) ?? [];
  if (!width) {
    console.error(`"${name}" is not a view.\n\n${USAGE}`);
    process.exit(2);
  }
  return {
    name,
    percent: Number(percent),
    options: {
      ...(width === 'wide' ? WIDE : { ...PHONE, viewport: { ...PHONE.viewport, width: Number(width) } }),
      colorScheme: light ? ('light' as const) : ('dark' as const),
      locale: english ? 'en-GB' : 'de-DE',
    },
  };
}

if (values.help || routes.length === 0) {
  console.error(USAGE);
  process.exit(values.help ? 0 : 2);
}
const views = values.views.split(',').map(parseView);

async function settle(page: Page) {
  await page.waitForLoadState('networkidle').catch(() => {});
  await page.waitForTimeout(SETTLE_MS);
  const skeletons = page
    .getByTestId('loading-route')
    .or(page.getByRole('progressbar', { name: /^(Lädt|Loading)$/ }));
  await skeletons
    .filter({ visible: true })
    .first()
    .waitFor({ state: 'detached' })
    .catch(() => {});
}

function act(page: Page, step: string) {
  const [names = '', text] = step.split('=');
  const target = names
    .split('|')
    .map((name) => (text ? page.getByLabel(name) : page.getByLabel(name).or(page.getByText(name))))
    .reduce((one, other) => one.or(other))
    .filter({ visible: true })
    .first();
  return text ? target.fill(text) : target.click();
}

async function capture(page: Page, route: string, view: string) {
  const [path = '/', ...steps] = route.split(' > ');
  await page.goto(path);
  await page
    .getByRole('main')
    .first()
    .waitFor()
    .catch(() => {});
  await settle(page);
  for (const step of steps) {
    await act(page, step).catch(() => console.error(`${route} (${view}): "${step}" cannot be reached.`));
    await settle(page);
  }
  return page.screenshot({ timeout: 60_000 });
}

await using server = await startServerProcess('start', {
  DATA_DIR: resolve(process.env.DATA_DIR ?? '.data', 'screenshots'),
});
await using browser = await chromium.launch(launchOptions);
const account = demoAccounts.find(({ kind }) => kind === values.as);

const pictures = await Promise.all(
  views.map(async ({ name, percent, options }) => {
    const context = await browser.newContext({
      ...options,
      baseURL: server.url,
      timezoneId: 'Europe/Berlin',
      serviceWorkers: 'block',
      storageState: account && storageWith(server.url, await signInWithPassword(server.url, account)),
    });
    context.setDefaultTimeout(10_000);
    context.setDefaultNavigationTimeout(60_000);
    watchForErrors(context, (error) => console.error(`In the browser: ${error}`));
    const page = await context.newPage();
    await setTextSize(page, percent);
    const shots = [];
    for (const [index, route] of routes.entries()) {
      shots.push({ index, width: options.viewport.width, input: await capture(page, route, name) });
    }
    return shots;
  }),
);

const rows = Map.groupBy(pictures.flat(), ({ index }) =>
  views.length === 1 ? Math.floor(index / ROUTES_SIDE_BY_SIDE) : index,
);
const widthOf = (shots: { width: number }[]) => shots.reduce((sum, { width }) => sum + width + GAP, 0);
const placed = [...rows].flatMap(([row, shots]) =>
  shots.map(({ input }, column) => ({ input, left: widthOf(shots.slice(0, column)), top: row * ROW_HEIGHT })),
);
const size = { width: widthOf(rows.get(0) ?? []) - GAP, height: rows.size * ROW_HEIGHT - GAP };
await sharp({ create: { ...size, channels: 3, background: '#808080' } })
  .composite(placed)
  .toFile(values.out);
console.log(values.out);
