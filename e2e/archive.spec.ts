import { randomUUID } from 'node:crypto';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { expect, test } from './support/test.ts';

const at = (lat, lng) => ({ lat, lng, source: 'exif', shared: false }) as const;
const pins = ({ page }) => page.getByRole('button', { name: /^Eintrag vom/ });

test('acceptance 4: a post on the 3rd shows as a photo circle on the 3rd, in any time zone', async ({
  member,
  server,
}) => {
  const anna = await member({}, { timezoneId: 'Pacific/Auckland' });
  await uploadPost(anna, { takenAt: '2026-10-03T23:30:00', registration: 'D-AIXA' });
  await server.jobsDone();
  await anna.page.goto('/profile');
  await anna.page.getByRole('tab', { name: 'Kalender' }).click();
  const circle = anna.page.getByRole('button', { name: 'Samstag, 3. Oktober, 1 Eintrag' });
  await expect(circle.locator('img[src*="/thumb"]')).toBeVisible();
  await circle.click();
  await anna.page.getByRole('link', { name: /D-AIXA/ }).click();
  await expect(anna.page).toHaveURL(/\/post\//);
});

test('acceptance 5: two posts at one airport are a cluster of 2, and two pins when zoomed in', async ({
  member,
  server,
}) => {
  const anna = await member();
  await uploadPost(anna, { airport: 'FRA', location: at(50.04, 8.6) });
  await uploadPost(anna, { airport: 'FRA', location: at(50.025, 8.53) });
  await server.jobsDone();
  await anna.page.goto('/profile?view=map');
  const cluster = anna.page.getByRole('button', { name: 'FRA: 2 Einträge' });
  await expect(cluster).toHaveText(/^2/);
  await expect(pins(anna)).toHaveCount(0);
  await cluster.click();
  await expect(pins(anna)).toHaveCount(2);
});

test('acceptance 6: an old entry is given a location and appears on the map', async ({ member, server }) => {
  const anna = await member({ homeAirport: 'MUC' });
  await uploadPost(anna, { takenAt: '2014-06-07T10:00:00' });
  await server.jobsDone();
  await anna.page.goto('/profile?view=calendar');
  await anna.page.getByRole('button', { name: 'Oktober 2026' }).click();
  await anna.page.getByRole('button', { name: '2014', exact: true }).click();
  await anna.page.getByRole('button', { name: 'Juni 2014' }).click();
  await anna.page.getByRole('button', { name: 'Ort hinzufügen' }).click();
  await anna.page
    .getByRole('dialog')
    .locator('canvas')
    .click({ position: { x: 60, y: 60 } });
  await anna.page.getByRole('button', { name: 'Ort übernehmen' }).click();
  await expect(anna.page.getByRole('button', { name: 'Ort hinzufügen' })).toBeHidden();

  await anna.page
    .getByRole('radio', { name: 'Karte' })
    .or(anna.page.getByRole('tab', { name: 'Karte' }))
    .click();
  await anna.page.getByRole('button', { name: /1 Eintrag$/ }).click();
  await expect(pins(anna)).toHaveCount(1);
});

test('many entries get one location at once, and the collection leads to the aircraft', async ({
  member,
}) => {
  const anna = await member();
  const line = { day: '2026-09-01', airport: 'VIE', type: 'A320' };
  const entries = [...'OABCDEFGHI'].map((letter) => ({
    ...line,
    id: randomUUID(),
    registration: `OE-LB${letter}`,
  }));
  await anna.api('PUT /logbook/entries', { body: { entries } });
  await anna.page.goto('/profile?view=map');
  await anna.page.getByRole('link', { name: 'Ort hinzufügen' }).click();
  await anna.page.getByRole('button', { name: /^Alle vom/ }).click();
  await anna.page.getByRole('button', { name: 'Ort für 10 Einträge wählen' }).click();
  await anna.page.getByRole('button', { name: 'Ort übernehmen' }).click();
  await anna.page.getByRole('link', { name: 'Zur Archivkarte' }).click();
  await anna.page.getByRole('button', { name: 'VIE: 10 Einträge' }).click();
  await anna.page.getByRole('button', { name: '10 Einträge', exact: true }).click();
  await expect(anna.page.getByRole('dialog').getByTestId('entry').first()).toBeVisible();

  await anna.page.goto('/profile?view=collection');
  await anna.page.getByRole('link', { name: /A320.*10 Flugzeuge/ }).click();
  await anna.page.getByRole('link', { name: /OE-LBA/ }).click();
  await expect(anna.page.getByText('Deine Sichtungen')).toBeVisible();

  await anna.page.goto('/collection');
  await anna.page.getByLabel('Kennung suchen').fill('oe lbo');
  await anna.page.getByRole('link', { name: /OE-LBO/ }).click();
  await expect(anna.page.getByText('aktuell')).toBeVisible();
  await expect(anna.page.getByRole('link', { name: 'Alarm setzen' })).toHaveAttribute('href', /value=OE-LBO/);
});

test('"Add location" opens on the airport of the entry, wherever that is', async ({ member }) => {
  const { page, api } = await member();
  const entries = [{ id: randomUUID(), registration: 'G-XLEA', day: '2026-09-01', airport: 'LHR' }];
  await api('PUT /logbook/entries', { body: { entries } });
  await page.goto('/archive/locate');
  await page.getByRole('button', { name: /^Alle vom/ }).click();
  await page.getByRole('button', { name: /^Ort für/ }).click();
  await page.getByRole('button', { name: 'Ort übernehmen' }).click();
  await expect
    .poll(async () => (await api('GET /logbook/entries')).items[0].location)
    .toEqual({ lat: expect.closeTo(51.47, 1), lng: expect.closeTo(-0.46, 1) });
});

test('in Edit, the airport goes with the location, and type and airline with the registration', async ({
  member,
  server,
}) => {
  const anna = await member();
  const id = await uploadPost(anna, { registration: 'D-ABYN', airport: 'FRA', location: at(50.04, 8.6) });
  await server.jobsDone();
  await anna.page.goto(`/compose?edit=${id}`);
  await anna.page.getByRole('button', { name: 'Ort entfernen' }).click();
  await anna.page.getByLabel('Kennung', { exact: true }).fill('D-EZZZ');
  await anna.page.getByRole('button', { name: 'Speichern' }).click();
  await expect
    .poll(() => anna.api('GET /posts/:id', { params: { id } }))
    .toMatchObject({ registration: 'D-EZZZ', airport: null, aircraftType: null, airline: null });
});

test('a fleet shows what is missing, and sets an alert for it', async ({ member, server }) => {
  const { page, api } = await member({ homeAirport: 'FRA' });
  const fleet = [...'ABC'].map((letter) => ({
    registration: `D-AZZ${letter}`,
    type: 'A359',
    airline: 'GMI',
  }));
  await server.db.insertInto('aircraft').values(fleet).execute();
  await api('PUT /logbook/entries', {
    body: { entries: [{ id: randomUUID(), registration: 'D-AZZA', day: '2026-09-01' }] },
  });
  await page.goto('/profile?view=collection');
  await page.getByRole('link', { name: /Flotten/ }).click();
  await page.getByRole('link', { name: /Germania.*A350.*1 von 3/ }).click();
  await expect(page.getByRole('link', { name: /D-AZZ/ })).toHaveText([/D-AZZB/, /D-AZZC/]);
  await page.getByRole('link', { name: 'Alarm für fehlende' }).click();
  await page.getByRole('button', { name: 'Alarm anlegen' }).click();
  await expect
    .poll(async () => (await api('GET /alerts/rules')).rules.at(-1))
    .toMatchObject({ value: 'Airbus A350', airline: 'GMI', newOnly: true });
});
