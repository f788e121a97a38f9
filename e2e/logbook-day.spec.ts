import { randomUUID } from 'node:crypto';
import { onlyPost, photo, pick, pressPublish } from './support/composer.ts';
import { expect, test } from './support/test.ts';

const DEPARTURES = {
  'HB-JJM': '09:00',
  'HB-JOJ': '09:02',
  'HB-IHZ': '09:07',
  'HB-JLR': '09:09',
  'HB-JNA': '09:14',
};

test("one confirmation corrects the camera's clock, and only what is confirmed is logged", async ({
  member,
  server,
}) => {
  const anna = await member({ homeAirport: 'ZRH' });
  const { page } = anna;
  const sightings = Object.entries(DEPARTURES).map(([registration, time]) => ({
    id: randomUUID(),
    airport: 'ZRH',
    direction: 'dep' as const,
    scheduledAt: `2026-10-10T${time}:00+02:00`,
    registration,
    typeIcao: 'A320',
    source: 'file',
  }));
  await server.db.insertInto('sightings').values(sightings).execute();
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
