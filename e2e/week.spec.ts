import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openListening } from './support/broadcasts.ts';
import { tap } from './support/studio.ts';
import { expect, test } from './support/test.ts';

const FLIGHTS_FILE = join(tmpdir(), `flights-${randomUUID()}.csv`);
const announce = (registration: string) =>
  writeFile(
    FLIGHTS_FILE,
    `registration;airline;type;airport;direction;scheduledAt;flightNo\n${registration};Lufthansa;B748;FRA;arr;2026-10-10T13:00:00Z;LH401`,
  );

test.use({ community: { settings: { FLIGHTS_FILE, ADSB: '0' } } });
test.afterAll(() => rm(FLIGHTS_FILE, { force: true }));

test('in a new community with a file of flights, an alert is planned for and taken back, and a report is heard', async ({
  member,
  server,
}) => {
  const [anna, admin] = await Promise.all([member({ homeAirport: 'FRA' }), member({ role: 'admin' })]);
  const { page } = anna;
  await openListening(anna, '/inbox');
  await announce('D-ABYN');
  await server.runScheduled('sightings.scan');
  await page.getByRole('link', { name: /D-ABYN.*Landet 15:00 in FRA/ }).click();
  await page.getByRole('link', { name: 'Tagesplan' }).click();
  await expect(page.getByRole('heading', { name: 'Tagesplan FRA' })).toBeVisible();
  await expect(page.getByRole('link', { name: /D-ABYN.*15:00/ })).toBeVisible();
  await expect(page.getByText('Piste unklar').filter({ visible: true })).toHaveCount(0);

  await announce('D-ABYA');
  await server.moveClock({ hours: 1 });
  await server.runScheduled('sightings.scan');
  await page.goto('/inbox');
  await page.getByRole('link', { name: /D-ABYN.*Stattdessen fliegt D-ABYA/ }).click();
  await expect(page.getByRole('heading', { name: 'D-ABYA' })).toBeVisible();

  const { id: targetId } = await member();
  await anna.api('POST /reports', { body: { targetType: 'profile', targetId, reason: 'spam' } });
  await server.jobsDone();
  await admin.page.goto('/inbox');
  await admin.page.getByRole('link', { name: /Neue Meldung/ }).click();
  await tap(admin.page, 'Entfernen');
  await admin.page.getByLabel('Begründung').fill('Werbung');
  await tap(admin.page, 'Entfernen');
  await expect(admin.page.getByText('Nichts zu prüfen.')).toBeVisible();
});
