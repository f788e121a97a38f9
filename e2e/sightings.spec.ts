import { fakeTimetable, flight } from '../apps/server/src/testing/flights.ts';
import { expect, test } from './support/test.ts';

const at = (time: string) => `2026-10-10T${time}:00+02:00`;
const RETRO = flight('OS201', at('15:00'), { registration: 'OE-LBO', farAirport: 'VIE' });
const A380 = flight('EK50', at('13:30'), {
  registration: 'A6-EUA',
  type: 'A388',
  airport: 'MUC',
  direction: 'dep',
});
const ORDINARY = flight('LH1', at('14:00'), { registration: 'D-AIUB' });

const board = fakeTimetable();
test.use({ community: { services: board.services } });
test.beforeEach(() => board.show([RETRO, A380, ORDINARY]));

test('from the feed through Today and its filters to a flight and its alert', async ({ member, server }) => {
  await server.runScheduled('sightings.scan');
  const { page } = await member();
  await page.goto('/');
  await expect(page.getByTestId('today-card')).toContainText('1 Sonderlackierung');
  await page.getByRole('link', { name: 'Heute am Himmel' }).click();

  const rows = page.getByTestId('sighting').filter({ visible: true });
  await expect(rows).toHaveText([/OE-LBO.*15:00ETA FRA/s, /A6-EUA.*13:30ETD MUC/s]);
  await expect(page.getByText(/Stand 12:0\d/)).toBeVisible();
  await page.getByRole('button', { name: 'Abflug' }).click();
  await expect(rows).toHaveText([/A6-EUA/]);
  await page.getByRole('button', { name: /^Alle/ }).and(page.locator('[aria-pressed]')).click();
  await page.getByRole('button', { name: 'FRA: 1 Highlight' }).click();
  await expect(rows).toHaveText([/OE-LBO/]);

  await page.getByRole('link', { name: 'Alle Flüge' }).click();
  await expect(page.getByRole('heading', { name: 'Flüge in FRA' })).toBeVisible();
  await page.getByRole('link', { name: /D-AIUB/ }).click();
  await expect(page.getByText('Lufthansa · Airbus A320')).toBeVisible();
  await page.getByRole('button', { name: 'Alarm setzen' }).click();
  await page.getByRole('button', { name: 'D-AIUB', exact: true }).click();
  await expect(page).toHaveURL(/\/alerts\/new\?kind=registration&value=D-AIUB&airport=FRA/);
});

test("an admin's scan brings a delay and a swap to an open Today", async ({ member, server }) => {
  await server.runScheduled('sightings.scan');
  const [spotter, admin] = await Promise.all([member(), member({ role: 'admin' })]);
  await spotter.page.goto('/today');
  const rows = spotter.page.getByTestId('sighting');
  await expect(rows).toHaveCount(2);

  board.show([
    { ...RETRO, estimatedAt: at('15:35') },
    { ...A380, registration: 'A6-EUB' },
  ]);
  await admin.page.goto('/admin/flights');
  await expect(admin.page.getByText('3 Flüge, davon 3 mit Kennung')).toBeVisible();
  await admin.page.getByRole('button', { name: 'Jetzt scannen' }).click();
  await expect(admin.page.getByText('2 Flüge, davon 2 mit Kennung')).toBeVisible();
  await expect(rows).toHaveText([/\+35 Min\..*statt\s15:00.*15:35/s, /A6-EUB.*Getauscht/]);
});

test('a flight with no airline or type has no loose separator', async ({ member, server }) => {
  board.show([{ airport: 'FRA', direction: 'arr', scheduledAt: at('15:00'), registration: 'D-EAAA' }]);
  await server.runScheduled('sightings.scan');
  const { page } = await member();
  await page.goto('/board/FRA');
  await expect(page.getByTestId('sighting')).toHaveText(/D-EAAANeu15:00/);
});

test("Today leads to the home airport's plan, and a row names its type and a day that is not today", async ({
  member,
  server,
}) => {
  const tomorrow = flight('OS203', '2026-10-11T00:00:00+02:00', { registration: 'OE-LBO' });
  board.show([{ ...RETRO, estimatedAt: at('15:35') }, tomorrow]);
  await server.runScheduled('sightings.scan');
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/board/FRA');
  await expect(page.getByTestId('sighting')).toHaveText([/A320.*statt\s15:0015:35/, /A320So\.?00:00/]);
  await page.getByRole('link', { name: 'Heute', exact: true }).click();
  await page.getByRole('link', { name: 'Plan FRA' }).click();
  await expect(page).toHaveURL('/plan/FRA');
});

test('an aircraft that only the flight source knows has its type on its page', async ({ member, server }) => {
  await server.runScheduled('sightings.scan');
  const { page } = await member();
  await page.goto('/collection');
  await page.getByLabel('Kennung suchen').fill('daiub');
  await page.getByRole('link', { name: /D-AIUB.*Lufthansa · Airbus A320/ }).click();
  await expect(page).toHaveURL('/aircraft/D-AIUB');
  await expect(page.getByText('Lufthansa · Airbus A320').filter({ visible: true })).toBeVisible();

  await page.goto('/aircraft/D-EAAA');
  await expect(page.getByText('Typ und Airline sind noch nicht bekannt.')).toBeVisible();
  await expect(page.getByText('Illustration')).toHaveCount(0);
});

test('the rule form says what live positions alone cannot foresee', async ({ member, server }) => {
  const sources = JSON.stringify([{ name: 'adsb.lol', kind: 'live' }]);
  await server.db.updateTable('scanState').set({ sources }).execute();
  const { page } = await member();
  await page.goto('/alerts/new?kind=airline');
  await expect(page.getByText(/hat keinen Flugplan.*Airlines werden erst in der Nähe erkannt/)).toBeVisible();
});

test('Today opens on my airport with five flights in sight, and remembers another choice', async ({
  member,
  server,
}) => {
  const likely = { certainty: 'likely', reason: { kind: 'descending' } } as const;
  const jumbos = [1, 2, 3, 4].map((number) =>
    flight(`KE90${number}`, at(`16:0${number}`), {
      registration: `HL764${number}`,
      type: 'B748',
      ...(number > 2 && likely),
    }),
  );
  board.show([RETRO, A380, ...jumbos]);
  await server.runScheduled('sightings.scan');
  const { page } = await member({ homeAirport: 'FRA' });
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/today');
  const rows = page.getByTestId('sighting');
  await expect(rows).toHaveCount(5);
  await expect(rows.last()).toBeInViewport({ ratio: 1 });
  await expect(rows.last()).toContainText('hier selten');
  await expect(page.getByTestId('doubt')).toHaveText([/^Wahrscheinlich: sinkt/, /^Wahrscheinlich: sinkt/]);

  await page.getByRole('button', { name: 'Entfernen: FRA' }).click();
  await page.getByRole('button', { name: 'Abflug' }).click();
  await page.goto('/today');
  await expect(rows).toHaveText([/A6-EUA/]);
});

test('the board is one tap from Today, and opens on what is next', async ({ member, server }) => {
  board.show([flight('LH7', at('11:40')), flight('LH9', at('12:05'), { status: 'landed' }), RETRO]);
  await server.runScheduled('sightings.scan');
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/today');
  await page.getByRole('link', { name: 'Alle Flüge' }).click();
  await expect(page).toHaveURL('/board/FRA');
  await expect(page.getByTestId('sighting').filter({ visible: true })).toHaveText([
    /OS201 · aus Wien.*15:00in \d Std/s,
  ]);
});

test('with nothing special anywhere, Today offers an alert and no filter to clear', async ({ member }) => {
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/today');
  await page.getByRole('link', { name: 'Alarm anlegen' }).click();
  await expect(page).toHaveURL('/alerts/new');
});

test('a silent source shows on Today and beside the rules', async ({ member, server }) => {
  await server.runScheduled('sightings.scan');
  await server.db
    .updateTable('flightSourceHealth')
    .set({ heardAt: at('06:00') })
    .execute();
  const { page } = await member();
  for (const path of ['/today', '/alerts']) {
    await page.goto(path);
    await expect(page.getByText('Seit 06:00 fehlen Flugdaten.')).toBeVisible();
  }
});
