import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { sql } from 'kysely';
import { expect, type Server } from './test.ts';

export const routes = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
  .filter((file) => file.endsWith('.tsx') && !file.includes('_'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/')
  .sort();

/** An address with demo content for each route that takes parameters, and for each view within a route. */
export async function examplesFor({ db, demoMembers, clock }: Server): Promise<Record<string, string[]>> {
  const own = demoMembers!.admin.id;
  const { rows } = await sql<Record<string, string>>`select
    (select id from alert_rules where user_id = ${own}) as rule,
    (select conversation_id from conversation_members join messages using (conversation_id)
      where member_id = ${own} limit 1) as chat,
    (select id from events order by starts_at limit 1) as event,
    (select id from log_entries where member_id = ${own} and post_id is null limit 1) as entry,
    (select id from albums limit 1) as album,
    (select id from polls limit 1) as poll,
    (select id from posts order by comment_count desc limit 1) as post,
    (select id from sightings where airport = 'FRA' and expected_at > ${clock.now()}::timestamptz + interval '1 hour'
      and registration is not null order by expected_at limit 1) as flight,
    (select id from spots where airport = 'FRA' order by name limit 1) as spot,
    (select thread_id from replies limit 1) as thread,
    (select id from tips limit 1) as tip,
    (select id from trips limit 1) as trip
  `.execute(db);
  const ids = rows[0]!;
  expect(Object.values(ids)).not.toContain(null);
  return {
    '/aircraft/[registration]': ['/aircraft/OE-LBO'],
    '/airport/[airport]': ['/airport/FRA'],
    '/album/[id]': [`/album/${ids.album}`],
    '/album/for/[id]': [`/album/for/${ids.post}`],
    '/alerts/[id]': [`/alerts/${ids.rule}`],
    '/board/[airport]': ['/board/FRA'],
    '/chat/[id]': [`/chat/${ids.chat}`],
    '/chat/with/[id]': [`/chat/with/${demoMembers!.moritz.id}`],
    '/event/[id]': [`/event/${ids.event}`],
    '/fence/[airport]': ['/fence/FRA'],
    '/flight/[id]': [`/flight/${ids.flight}`],
    '/legal/[page]': ['/legal/privacy'],
    '/logbook/[id]': [`/logbook/${ids.entry}`],
    '/map': ['/map', '/map?layer=places', '/map?layer=friends', `/map?airport=FRA&spot=${ids.spot}`],
    '/member/[id]': [`/member/${demoMembers!.moritz.id}`],
    '/plan/[airport]': ['/plan/FRA'],
    '/poll/[id]': [`/poll/${ids.poll}`],
    '/post/[id]': [`/post/${ids.post}`],
    '/profile': ['/profile', '/profile?view=calendar', '/profile?view=map', '/profile?view=collection'],
    '/spot/[id]': [`/spot/${ids.spot}`],
    '/spot/edit': [`/spot/edit?id=${ids.spot}`],
    '/thread/[id]': [`/thread/${ids.thread}`],
    '/channel/[airport]': ['/channel/FRA'],
    '/tip/[id]': [`/tip/${ids.tip}`],
    '/trip/[id]': [`/trip/${ids.trip}`],
  };
}

/** Every screen of the app, as the demo's admin can open it. */
export async function allPaths(server: Server) {
  const examples = await examplesFor(server);
  const paths = routes.flatMap((route) => examples[route] ?? route);
  expect(
    paths.filter((path) => path.includes('[')),
    'routes without an example',
  ).toEqual([]);
  return paths;
}

/** Waits until no skeleton is left, and a map has its pins. */
export async function loaded(page: Page) {
  const skeletons = page
    .getByRole('progressbar', { name: /^(Lädt|Loading)$/ })
    .filter({ hasNot: page.locator('svg') });
  await expect(skeletons).toHaveCount(0);
  await expect(page.getByTestId('map').filter({ hasNotText: 'GeoNames' })).toHaveCount(0);
}

export async function openScreen(page: Page, path: string) {
  await page.goto(path);
  // The screen that waits for the session bears the app's name.
  await expect(page).toHaveTitle(/^(?!Spotter ·).+ · Spotter$/);
  await expect(page.getByRole('main').first()).toBeVisible();
  await loaded(page);
}
