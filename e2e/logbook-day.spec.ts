import { randomUUID } from 'node:crypto';
import { letteredPhoto } from '../apps/server/src/testing/lettered-photo.ts';
import { AT_FRANKFURT, onlyPost, photo, pick, pressPublish } from './support/composer.ts';
import { expect, test, type Server } from './support/test.ts';

const DEPARTURES = {
  'HB-JJM': '09:00',
  'HB-JOJ': '09:02',
  'HB-IHZ': '09:07',
  'HB-JLR': '09:09',
  'HB-JNA': '09:14',
};

async function listDepartures(server: Server, departures: Record<string, string>) {
  const sightings = Object.entries(departures).map(([registration, time]) => ({
    id: randomUUID(),
    airport: 'ZRH',
    direction: 'dep' as const,
    scheduledAt: `2026-10-10T${time}:00+02:00`,
    registration,
    typeIcao: 'A320',
    source: 'file',
  }));
  await server.db.insertInto('sightings').values(sightings).execute();
  return sightings;
}

test("one confirmation corrects the camera's clock, and only what is confirmed is logged", async ({
  member,
  server,
}) => {
  const anna = await member({ homeAirport: 'ZRH' });
  const { page } = anna;
  await listDepartures(server, DEPARTURES);
  // The first three departures, by a clock that is 7 minutes fast, and a picture without a time.
  const times = ['09:07:00', '09:07:02', '09:09:05', '09:14:01'];
  const shots = await Promise.all(
    times.map((time, index) => photo(`IMG_${index}`, { takenAt: `2026:10:10 ${time}` })),
  );

  await page.goto('/logbook/day');
  await pick(page, [...shots, await photo('screenshot')], 'Fotos wählen');
  await expect(page.getByText('4 Fotos · 3 Serien')).toBeVisible();
  await expect(page.getByText(/nicht dabei.*screenshot\.jpg/)).toBeVisible();
  const burst = (index: number) => page.getByTestId('burst').nth(index);
  const suggested = (index: number) => burst(index).getByRole('button', { name: /Vorschlag/ });
  await expect(suggested(1)).toContainText('HB-JLR');

  await burst(0).getByRole('button', { name: 'Anderes Flugzeug' }).click();
  await page.getByLabel('Kennung').fill('hbjjm');
  await page.getByRole('button', { name: 'Übernehmen' }).click();
  await expect(page.getByText('Deine Kamerauhr geht 7 Min. vor.')).toBeVisible();
  await burst(0).getByRole('checkbox', { name: 'IMG_1.jpg' }).click();
  await expect(suggested(1)).toContainText('HB-JOJ');
  await suggested(1).click();
  await page.getByRole('button', { name: '2 Einträge speichern' }).click();

  const entries = async () => (await anna.api('GET /logbook/entries')).items;
  await expect.poll(entries).toMatchObject([
    { registration: 'HB-JOJ', day: '2026-10-10', airport: 'ZRH' },
    { registration: 'HB-JJM', day: '2026-10-10', airport: 'ZRH' },
  ]);
  await page.goto('/compose');
  await page.getByRole('button', { name: /^HB-JJM/ }).click();
  await expect(page.getByRole('button', { name: 'Bild 1 von 1' })).toBeVisible();
  await expect(page.getByLabel('Uhrzeit')).toHaveValue('09:00');
  expect((await anna.api('GET /posts')).items).toEqual([]);

  await pressPublish(page);
  const { id } = await onlyPost(anna);
  expect(await entries()).toMatchObject([{ postId: null }, { postId: id }]);
});

test('the pictures are read on request, and one tap confirms all that is sure', async ({
  member,
  server,
}) => {
  test.slow();
  const anna = await member({ homeAirport: 'ZRH' });
  const { page } = anna;
  await listDepartures(server, DEPARTURES);
  async function lettered(registration: string, time: string) {
    const exif = { IFD2: { DateTimeOriginal: `2026:10:10 ${time}` } };
    const buffer = await letteredPhoto(registration).withExif(exif).jpeg().toBuffer();
    return { name: `IMG_${time.replaceAll(':', '')}.jpg`, mimeType: 'image/jpeg', buffer };
  }
  // The camera is still on winter time.
  const shots = [
    await lettered('HB-JJM', '08:00:00'),
    await photo('HB-JOJ Zürich', { takenAt: '2026:10:10 08:02:00' }),
    await lettered('', '08:07:00'),
    await lettered('HB-JNA', '08:14:00'),
  ];
  const sent: Buffer[] = [];
  page.on('request', (request) => {
    if (request.method() === 'PUT' && request.url().includes('/readings/'))
      sent.push(Buffer.from(request.postDataJSON().frame, 'base64'));
  });

  await page.goto('/logbook/day');
  await pick(page, shots, 'Fotos wählen');
  await expect(page.getByText(/gehen bis zu 3 Bilder je Serie an unseren Server/)).toBeVisible();
  expect(sent).toEqual([]);
  await page.getByRole('button', { name: 'Kennungen lesen' }).click();
  await expect(page.getByText('Bei einer Serie sind wir nicht sicher.')).toBeVisible({ timeout: 150_000 });
  await expect(page.getByText(/Deine Kamerauhr geht 1 Std.* nach/)).toBeVisible();
  expect(sent.map((frame) => frame.includes('2026:10:10'))).toEqual([false, false, false]);
  expect(
    await server.db.selectFrom('readings').select('id').where('frame', 'is not', null).execute(),
  ).toEqual([]);

  await page.getByRole('button', { name: '3 sichere Serien bestätigen' }).click();
  await expect(page.getByTestId('burst').filter({ visible: true })).toHaveText([/HB-IHZ.*Vorschlag/]);
  await page.getByRole('button', { name: '3 Einträge speichern' }).click();
  await expect
    .poll(async () => (await anna.api('GET /logbook/entries')).items)
    .toMatchObject([
      { registration: 'HB-JNA', time: '09:14:00' },
      { registration: 'HB-JOJ', time: '09:02:00' },
      { registration: 'HB-JJM', time: '09:00:00' },
    ]);
});

test('a parked aircraft leaves the clock alone, a flight is logged once, and the place is kept', async ({
  member,
  server,
}) => {
  const anna = await member();
  const { page } = anna;
  const [flight] = await listDepartures(server, { ...DEPARTURES, 'HB-JMB': '17:30' });
  await server.db.updateTable('sightings').set({ airport: 'FRA' }).where('source', '=', 'file').execute();
  const seen = { id: flight!.id, registration: 'HB-JJM', day: '2026-10-10', time: '09:00', note: 'Mit Jan' };
  await anna.api('PUT /logbook/entries', { body: { entries: [seen] } });
  const shot = (name: string, time: string) => photo(name, { takenAt: `2026:10:10 ${time}`, located: true });

  await page.goto('/logbook/day');
  await pick(page, [await shot('HB-JMB', '10:45:00')], 'Fotos wählen');
  await expect(page.getByText(/HB-JMB ist zu dieser Zeit weder gestartet noch gelandet/)).toBeVisible();

  await page.goto('/logbook/day');
  const shots = [shot('HB-JJM 1', '08:59:00'), shot('HB-JJM 2', '09:00:00'), shot('HB-JMB', '10:45:00')];
  await pick(page, await Promise.all(shots), 'Fotos wählen');
  await page.getByRole('button', { name: '3 sichere Serien bestätigen' }).click();
  await expect(page.getByText('Einer steht schon im Logbuch')).toBeVisible();
  await page.getByRole('button', { name: '2 Einträge speichern' }).click();
  const location = { lat: expect.closeTo(AT_FRANKFURT.lat), lng: expect.closeTo(AT_FRANKFURT.lng) };
  await expect
    .poll(async () => (await anna.api('GET /logbook/entries')).items)
    .toMatchObject([
      { registration: 'HB-JMB', time: '10:45:00', type: 'A320', flightNo: '', location },
      { registration: 'HB-JJM', note: 'Mit Jan', location },
    ]);
});

test('with no timetable, and a month later, the observed take-off names the aircraft', async ({
  member,
  server,
}) => {
  const anna = await member({ homeAirport: 'ZRH' });
  const { page } = anna;
  const leg = { registration: 'HB-JJM', typeIcao: 'A320', fromAirport: 'ZRH', flightNo: 'WK370' };
  await server.db
    .insertInto('legs')
    .values({ ...leg, takeOff: '2026-09-05T09:07:10+02:00' })
    .execute();

  await page.goto('/logbook/day');
  await pick(page, [await photo('IMG_1', { takenAt: '2026:09:05 09:07:00' })], 'Fotos wählen');
  await page.getByRole('button', { name: /HB-JJM.*Vorschlag.*Start 09:07/ }).click();
  await page.getByRole('button', { name: '1 Eintrag speichern' }).click();
  await expect
    .poll(async () => (await anna.api('GET /logbook/entries')).items)
    .toMatchObject([{ registration: 'HB-JJM', day: '2026-09-05', flightNo: 'WK370' }]);
});
