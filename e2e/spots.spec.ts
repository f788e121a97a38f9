import { randomUUID } from 'node:crypto';
import { makeFriends } from '../apps/server/src/testing/friends.ts';
import { onlyPost, photo, pick, pressPublish } from './support/composer.ts';
import { expect, test, type Member } from './support/test.ts';

const AT_THE_FENCE = { latitude: 50.0385, longitude: 8.5925, accuracy: 12 };

const addSpot = ({ api }: Member) =>
  api('PUT /spots/:id', {
    params: { id: randomUUID() },
    body: { name: 'Südhügel', runways: ['25L'], position: { lat: 50.0385, lng: 8.5925, accuracy: 5 } },
  });

test('acceptance 11: a spot is active 30 minutes after a check-in, and no longer after 61', async ({
  member,
  server,
}) => {
  const lena = await member({ homeAirport: 'FRA' });
  const spot = await addSpot(lena);
  const { page } = lena;
  await page.goto('/map');
  await page
    .getByTestId('map')
    .getByRole('button', { name: /^Südhügel(?!.*aktiv)/ })
    .click();
  await page.getByRole('button', { name: 'Einchecken' }).click();
  await expect(page.getByText('Jetzt aktiv · 1 vor Ort')).toBeVisible();

  await server.moveClock({ minutes: 30 });
  const jonas = await member({ homeAirport: 'FRA' });
  await jonas.page.goto(`/map?spot=${spot.id}`);
  await expect(jonas.page.getByRole('button', { name: 'Südhügel, aktiv' })).toBeVisible();
  await expect(jonas.page.getByText('Jetzt aktiv · 1 vor Ort')).toBeVisible();

  await server.moveClock({ minutes: 31 });
  await jonas.page.reload();
  await expect(
    jonas.page.getByTestId('map').getByRole('button', { name: /^Südhügel(?!.*aktiv)/ }),
  ).toBeVisible();
  await expect(jonas.page.getByText('aktiv')).toHaveCount(0);
});

test('a friend who has checked in is on the friends map, and named at the spot', async ({ member }) => {
  const lena = await member({ displayName: 'Lena' });
  const jonas = await member({ homeAirport: 'FRA' }, { viewport: { width: 360, height: 780 } });
  await makeFriends(lena, jonas);
  await lena.api('PUT /spots/:id/check-in', { params: { id: (await addSpot(lena)).id } });
  const { page } = jonas;
  await page.goto('/map?layer=friends');
  await expect(page.getByTestId('map').getByRole('button', { name: /^Lena/ })).toBeVisible();
  await page.getByRole('link', { name: 'Lena Eingecheckt: Südhügel' }).click();
  await expect(page.getByText('Lena ist hier')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Einchecken' })).toBeInViewport({ ratio: 1 });
});

test('a member waits for a good fix, is warned of a spot close by, and creates, rates and edits their own', async ({
  member,
}) => {
  const lena = await member({ homeAirport: 'FRA' }, { geolocation: { ...AT_THE_FENCE, accuracy: 120 } });
  await addSpot(lena);
  const { page } = lena;
  await page.goto('/spot/new');
  await expect(page.getByText('erst auf 120 m genau')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Spot anlegen' })).toBeDisabled();

  await page.context().setGeolocation({ ...AT_THE_FENCE, latitude: 50.0394 });
  await expect(page.getByText('„Südhügel“ liegt nur 100 m entfernt')).toBeVisible();
  await page.getByLabel('Name').fill('Zaunecke');
  await page.getByRole('button', { name: '25C' }).click();
  await page.getByLabel('Brennweite ab').fill('70');
  await page.getByRole('button', { name: 'Spot anlegen' }).click();
  await expect(page.getByRole('heading', { name: 'Zaunecke' })).toBeVisible();

  await page.getByRole('button', { name: '5 Sterne geben' }).click();
  await expect(page.getByRole('img', { name: '5,0 von 5 Sternen' })).toBeVisible();
  await page.getByRole('button', { name: '3 Sterne geben' }).click();
  await expect(page.getByRole('img', { name: '3,0 von 5 Sternen' })).toBeVisible();

  await page.getByRole('button', { name: 'Mehr' }).click();
  await page.getByText('Bearbeiten').click();
  await page.getByLabel('Brennweite bis').fill('200');
  await page.getByRole('button', { name: 'Speichern' }).click();
  await expect(page.getByText('70–200 mm')).toBeVisible();
});

test('a check-in and a rating made without a signal arrive later', async ({ member }) => {
  const lena = await member({ homeAirport: 'FRA' });
  const { page } = lena;
  await page.goto(`/spot/${(await addSpot(lena)).id}`);
  await expect(page.getByRole('heading', { name: 'Südhügel' })).toBeVisible();
  // The inset map may still be loading, so only the API loses its signal.
  await page.route('**/functions/**', (route) => route.abort());
  await page.getByRole('button', { name: 'Einchecken' }).click();
  await page.getByRole('button', { name: '4 Sterne geben' }).click();
  await expect(page.getByRole('button', { name: 'Auschecken' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Zurücknehmen' })).toBeVisible();

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText('Jetzt aktiv · 1 vor Ort')).toBeVisible();
  await expect(page.getByRole('img', { name: '4,0 von 5 Sternen' })).toBeVisible();
});

test('a check-in and a rating both show, in whatever order their answers come', async ({ member }) => {
  const [lena, jonas] = await Promise.all([member(), member()]);
  const { page } = lena;
  const { id } = await addSpot(lena);
  await page.goto(`/spot/${id}`);
  const [checkedIn, rated] = [Promise.withResolvers(), Promise.withResolvers()];
  await page.route('**/check-in?*', async (route) => {
    const response = await route.fetch();
    checkedIn.resolve(null);
    await rated.promise;
    await route.fulfill({ response });
  });
  await page.getByRole('button', { name: 'Einchecken' }).click();
  await checkedIn.promise;
  await page.getByRole('button', { name: '4 Sterne geben' }).click();
  await expect(page.getByRole('img', { name: '4,0 von 5 Sternen' })).toBeVisible();

  await jonas.api('PUT /spots/:id/rating', { params: { id }, body: { stars: 2 } });
  rated.resolve(null);
  await expect(page.getByRole('img', { name: '3,0 von 5 Sternen' })).toBeVisible();
  await expect(page.getByText('Jetzt aktiv · 1 vor Ort')).toBeVisible();
});

test("a photo without GPS that is shared from a spot's page appears on it", async ({ member }) => {
  const lena = await member();
  const { page } = lena;
  const { id } = await addSpot(lena);
  await page.goto(`/spot/${id}`);
  await page.getByRole('link', { name: 'Foto teilen' }).click();
  await pick(page, await photo('fence'));
  await expect(page.getByTestId('location-chip')).toHaveText('Südhügel');
  await expect(page.getByRole('button', { name: 'Entfernen', exact: true })).toBeVisible();
  await pressPublish(page);
  expect(await onlyPost(lena)).toMatchObject({ airport: 'FRA' });
  expect((await lena.api('GET /posts', { query: { spot: id } })).items).toHaveLength(1);
});

test('without location the map opens at the home airport, works by keyboard, and explains what is off', async ({
  member,
}) => {
  const reto = await member({ homeAirport: 'ZRH' });
  await addSpot(reto);
  const { page } = reto;
  await page.goto('/map');
  await page.getByRole('button', { name: 'Zürich ZRH, Flughafen wechseln' }).click();
  await page.getByRole('dialog').getByText('Frankfurt').first().click();
  await page
    .getByTestId('map')
    .getByRole('button', { name: /^Südhügel(?!.*aktiv)/ })
    .press('Enter');
  await expect(page.getByRole('button', { name: 'Einchecken' })).toBeVisible();

  await page.getByRole('link', { name: 'Spot anlegen' }).click();
  await expect(page.getByText('Spots legst du vor Ort an')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Spot anlegen' })).toBeDisabled();
});

test('a moderator imports spots, places one on the map and closes it', async ({ member }) => {
  const { page } = await member({ role: 'mod', homeAirport: 'FRA' });
  await page.goto('/admin/spots');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Datei wählen' }).click();
  const buffer = Buffer.from('Name;Breite;Länge\nSüdhügel;50,0385;8,5925\nIrgendwo;oben;links');
  await (await chooser).setFiles({ name: 'spots.csv', mimeType: 'text/csv', buffer });
  await expect(page.getByText('Position nicht lesbar: „oben links“')).toBeVisible();
  await page.getByRole('button', { name: '1 Spot importieren' }).click();
  await expect(page.getByText('1 Spot importiert')).toBeVisible();

  await page.getByRole('link', { name: 'Einen Spot auf der Karte setzen' }).click();
  await page.getByRole('region', { name: 'Position' }).click();
  await page.getByLabel('Name').fill('Vorfeldblick');
  await page.getByRole('button', { name: 'Spot anlegen' }).click();
  await page.getByRole('button', { name: 'Mehr' }).click();
  await page.getByText('Spot schließen').click();
  await page.getByLabel('Grund').fill('Baustelle');
  await page.getByRole('button', { name: 'Spot schließen' }).click();
  await expect(page.getByText('Dieser Spot ist geschlossen: Baustelle')).toBeVisible();
});

test('a day next week has its sun and its spots, and says that wind and flights are not known yet', async ({
  member,
}) => {
  const lena = await member({ homeAirport: 'FRA' });
  await addSpot(lena);
  const { page } = lena;
  await page.goto('/map');
  await page.getByRole('link', { name: 'Tagesplan' }).click();
  await page.getByRole('button', { name: 'Mi 14' }).click();
  await expect(page.getByText(/^07:4\d–18:3\d$/)).toBeVisible();
  await expect(page.getByText('noch keine Windvorhersage')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Bei Landungen auf 25L, 25R' })).toBeVisible();
  await expect(page.getByText('Diese Community hat gerade keine Flugdaten')).toBeVisible();
  await expect(page.getByText('in der Luft')).toHaveCount(0);
  await page.getByRole('link', { name: /Südhügel.*Sonne im Rücken/ }).click();
  await expect(page.getByRole('heading', { name: 'Südhügel' })).toBeVisible();
});

test("a flight shows where to stand by the admin's habits, and its day plan opens without the server", async ({
  member,
  server,
  browserErrors,
}) => {
  const admin = await member({ role: 'admin', homeAirport: 'FRA' });
  await addSpot(admin);
  const flight = {
    id: randomUUID(),
    airport: 'FRA',
    direction: 'arr',
    scheduledAt: '2026-10-10T11:00:00Z',
    registration: 'D-ABYN',
    source: 'file',
  } as const;
  const observed = { at: '2026-10-10T10:00:00Z', wind: { direction: 70, knots: 9 }, overcast: false };
  await server.db.insertInto('sightings').values(flight).execute();
  await server.db.insertInto('highlights').values({ sightingId: flight.id, reason: 'rare' }).execute();
  await server.db
    .insertInto('airportWeather')
    .values({ airport: 'FRA', report: JSON.stringify({ observed, forecast: [] }) })
    .execute();

  const { page } = admin;
  await page.goto(`/flight/${flight.id}`);
  await expect(page.getByText('07R oder 07L')).toBeVisible();
  await expect(page.getByText('noch kein Spot eingetragen')).toBeVisible();

  await page.goto('/admin/runways');
  await page.getByLabel('Bis Rückenwind').first().fill('15');
  await page.getByRole('button', { name: 'Speichern' }).click();
  await expect(page.getByText('Gespeichert')).toBeVisible();
  await page.goto(`/flight/${flight.id}`);
  await expect(page.getByText('Sonne im Rücken, Sicht auf den Anflug der 25L')).toBeVisible();

  await page.getByRole('link', { name: 'Tagesplan' }).click();
  await page.getByRole('button', { name: 'Offline speichern' }).click();
  await expect(page.getByRole('button', { name: 'Offline gespeichert' })).toBeVisible();
  await page.route('**/airports/FRA/plan?*', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Piste 25L · Sonne im Rücken', { exact: true })).toBeVisible();
  await page.close();
  expect(browserErrors.splice(0).filter((error) => !error.includes('ERR_FAILED'))).toEqual([]);
});

test('an admin is asked before replacing runway habits that another has changed meanwhile', async ({
  member,
  browserErrors,
}) => {
  const { page, api } = await member({ role: 'admin', homeAirport: 'MUC' });
  const params = { airport: 'MUC' };
  const stored = async () => (await api('GET /airports/:airport/habits', { params })).habits;
  const shipped = await stored();
  await page.goto('/admin/runways');
  await page.getByLabel('Bis Rückenwind').first().fill('15');
  const habits = shipped.map((habit) => ({ ...habit, name: 'Sanierung' }));
  await api('PUT /airports/:airport/habits', { params, body: { habits } });

  await page.getByRole('button', { name: 'Speichern' }).click();
  await page.getByRole('button', { name: 'Abbrechen' }).last().click();
  await expect(page.getByText(/inzwischen geändert/)).toBeVisible();
  expect(await stored()).toEqual(habits);

  await page.getByRole('button', { name: 'Speichern' }).click();
  await page.getByRole('button', { name: 'Ersetzen' }).click();
  await expect.poll(async () => (await stored())[0]).toEqual({ ...shipped[0], maxTailwind: 15 });
  await api('PUT /airports/:airport/habits', { params, body: { habits: shipped } });
  expect(browserErrors.splice(0).filter((error) => !error.includes('409'))).toEqual([]);
});
