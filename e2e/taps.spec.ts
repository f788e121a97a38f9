import type { Page } from '@playwright/test';
import { fakeTimetable, flight } from '../apps/server/src/testing/flights.ts';
import { onlyPost, photo } from './support/composer.ts';
import { button, field } from './support/locators.ts';
import { expect, test } from './support/test.ts';
import { Thumb } from './support/thumb.ts';

const board = fakeTimetable();
test.use({ community: { services: board.services } });

const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name, exact: true });

test('from the feed of a phone, each common task takes few taps and no scrolling', async ({
  member,
  server,
}) => {
  board.show([flight('OS201', '2026-10-10T12:20:00+02:00', { registration: 'OE-LBO' })]);
  await server.runScheduled('sightings.scan');
  const anna = await member({ homeAirport: 'FRA' });
  const { page, api } = anna;
  const task = (name: string, taps: number, perform: (thumb: Thumb) => Promise<void>) =>
    test.step(name, async () => {
      await page.goto('/');
      // The card has its final height once its flights are there.
      await expect(page.getByTestId('today-card')).toContainText('12:20');
      const thumb = new Thumb();
      await perform(thumb);
      expect.soft(thumb.effort, name).toEqual({ taps, scrolls: 0 });
    });

  await task('see what special is coming', 1, async (thumb) => {
    await thumb.tap(link(page, 'Heute'));
    await thumb.find(page.getByTestId('sighting').getByText('OE-LBO'));
  });

  await task('see what lands next', 1, async (thumb) => {
    await thumb.tap(link(page, 'Am Zaun'));
    await thumb.find(page.getByTestId('next-pass').getByText('OE-LBO'));
  });

  await task('log an aircraft', 2, async (thumb) => {
    await thumb.tap(link(page, 'Loggen'));
    await thumb.type(field(page, 'Kennungen'), 'D-AIMA');
    await thumb.tap(button(page, '1 Flugzeug eintragen'));
    await expect.poll(() => api('GET /logbook/totals')).toMatchObject({ entries: 1 });
  });

  await task('post a photo with its registration', 4, async (thumb) => {
    await thumb.tap(link(page, 'Neuer Beitrag'));
    const chooser = page.waitForEvent('filechooser');
    await thumb.tap(button(page, /Fotos oder Video wählen/));
    await (await chooser).setFiles(await photo('evening', { located: true }));
    await expect(page.getByTestId('location-chip')).toContainText('FRA');
    await thumb.type(field(page, 'Kennung'), 'D-ABYT');
    await thumb.tap(button(page, 'Veröffentlichen'));
    expect(await onlyPost(anna)).toMatchObject({ registration: 'D-ABYT' });
  });

  await task('give a tip', 3, async (thumb) => {
    await thumb.tap(link(page, 'Tipp geben'));
    await thumb.type(field(page, 'Kennung'), '10+01');
    await thumb.tap(button(page, 'In 30 Min.'));
    await thumb.tap(button(page, 'Tipp senden'));
    await expect(page.getByTestId('tip')).toContainText('10+01');
  });

  await task('set an alert', 4, async (thumb) => {
    await thumb.tap(link(page, 'Heute'));
    await thumb.tap(link(page, 'Alarme'));
    await thumb.tap(button(page, 'Neuer Alarm'));
    await thumb.type(page.getByRole('textbox', { name: 'Kennung' }), 'D-ABYN');
    await thumb.tap(button(page, 'Alarm anlegen'));
    await expect(link(page, /D-ABYN/)).toBeVisible();
  });
});

test('each area is in sight on the tab of what it is for', async ({ member }) => {
  const { page } = await member({ homeAirport: 'FRA' });
  const more = (name: RegExp) => [button(page, 'Mehr'), button(page, name)];
  const ways = {
    '/airport/FRA': [link(page, 'Heute'), ...more(/^Flughafen FRA/)],
    '/trips': [link(page, 'Heute'), ...more(/^Community-Flüge/)],
    '/receivers': [link(page, 'Heute'), ...more(/^Empfänger/)],
    '/fence/FRA': [link(page, 'Karte'), link(page, 'Am Zaun')],
    '/logbook': [link(page, 'Profil'), link(page, 'Logbuch')],
    '/collection': [link(page, 'Profil'), link(page, 'Alle Flugzeuge')],
    '/following': [link(page, 'Community'), link(page, /^Freunde/), link(page, /^Folgen/)],
    '/lounge': [link(page, 'Community'), link(page, /^Lounge/)],
  };
  const thumb = new Thumb();
  for (const [path, targets] of Object.entries(ways)) {
    await page.goto('/inbox');
    for (const target of targets) await thumb.tap(target);
    await expect(page).toHaveURL(path);
  }
  expect(thumb.effort.scrolls).toBe(0);
});
