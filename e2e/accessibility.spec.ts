import { readdirSync } from 'node:fs';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { sql } from 'kysely';
import { demoAccounts } from '../apps/server/src/demo/accounts.ts';
import { PHONE, signInWithPassword, storageWith, WIDE } from './support/browser.ts';
import { expect, test, type Server } from './support/test.ts';

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const SIGNED_OUT = ['/sign-in', '/mail-link'];
const VIEWS = {
  'a dark phone': { ...PHONE, colorScheme: 'dark' },
  'a light desktop': { ...WIDE, colorScheme: 'light' },
} as const;

const routes = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

/** An address with demo content for each route that takes parameters, and for each view within a route. */
async function examplesFor({ db, demoMembers, clock }: Server): Promise<Record<string, string[]>> {
  const own = demoMembers!.admin.id;
  const { rows } = await sql<Record<string, string>>`select
    (select id from alert_rules where user_id = ${own}) as rule,
    (select conversation_id from conversation_members join messages using (conversation_id)
      where member_id = ${own} limit 1) as chat,
    (select id from events order by starts_at limit 1) as event,
    (select id from log_entries where member_id = ${own} and post_id is null limit 1) as entry,
    (select id from polls limit 1) as poll,
    (select id from posts order by comment_count desc limit 1) as post,
    (select id from sightings where airport = 'FRA' and expected_at > ${clock.now()}::timestamptz + interval '1 hour'
      and registration is not null order by expected_at limit 1) as flight,
    (select id from spots where airport = 'FRA' order by name limit 1) as spot,
    (select thread_id from replies limit 1) as thread,
    (select id from trips limit 1) as trip
  `.execute(db);
  const ids = rows[0]!;
  expect(Object.values(ids)).not.toContain(null);
  return {
    '/aircraft/[registration]': ['/aircraft/OE-LBO'],
    '/alerts/[id]': [`/alerts/${ids.rule}`],
    '/board/[airport]': ['/board/FRA'],
    '/chat/[id]': [`/chat/${ids.chat}`],
    '/event/[id]': [`/event/${ids.event}`],
    '/flight/[id]': [`/flight/${ids.flight}`],
    '/legal/[page]': ['/legal/privacy'],
    '/logbook/[id]': [`/logbook/${ids.entry}`],
    '/map': ['/map', '/map?layer=places', '/map?layer=friends', `/map?airport=FRA&spot=${ids.spot}`],
    '/member/[id]': [`/member/${demoMembers!.moritz.id}`],
    '/plan/[airport]': ['/plan/FRA'],
    '/poll/[id]': [`/poll/${ids.poll}`],
    '/post/[id]': [`/post/${ids.post}`],
    '/profile': ['/profile', '/profile?view=map', '/profile?view=collection'],
    '/spot/[id]': [`/spot/${ids.spot}`],
    '/spot/edit': [`/spot/edit?id=${ids.spot}`],
    '/thread/[id]': [`/thread/${ids.thread}`],
    '/trip/[id]': [`/trip/${ids.trip}`],
  };
}

async function faultsOf(page: Page, path: string) {
  await page.goto(path);
  // The screen that waits for the session bears the app's name.
  await expect(page).toHaveTitle(/^(?!Spotter ·).+ · Spotter$/);
  await expect(page.getByRole('main').first()).toBeVisible();
  await expect(
    page.getByRole('progressbar', { name: 'Lädt' }).filter({ hasNot: page.locator('svg') }),
  ).toHaveCount(0);
  // Pins lie where their places are, which WCAG exempts from the spacing of targets.
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // No screen has a frame here, and this mode needs no second tab.
    .setLegacyMode()
    .withTags(WCAG)
    .exclude('.maplibregl-marker')
    .analyze();
  return violations.map(
    ({ id, nodes }) =>
      `${path}: ${id}: ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`,
  );
}

test.use({ community: { demo: true } });

Object.entries(VIEWS).forEach(([name, view], turn) =>
  test(`every other screen passes the automatic WCAG checks on ${name}`, async ({
    server,
    browser,
    watch,
    page,
  }) => {
    test.setTimeout(600_000);
    const admin = demoAccounts.find(({ kind }) => kind === 'admin')!;
    const storageState = storageWith(server.url, await signInWithPassword(server.url, admin));
    await using context = await watch(await browser.newContext({ ...view, storageState }));
    const signedIn = await context.newPage();
    const examples = await examplesFor(server);
    const paths = routes.flatMap((route) => examples[route] ?? route);
    expect(
      paths.filter((path) => path.includes('[')),
      'routes without an example',
    ).toEqual([]);

    const faults: string[] = [];
    for (const path of paths.filter((_, index) => index % 2 === turn))
      faults.push(...(await faultsOf(SIGNED_OUT.includes(path) ? page : signedIn, path)));
    expect(faults).toEqual([]);
  }),
);
