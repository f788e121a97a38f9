import { fakeTimetable, flight } from '../apps/server/src/testing/flights.ts';
import { makeFriends } from '../apps/server/src/testing/friends.ts';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { expect, test } from './support/test.ts';

const { services } = fakeTimetable([
  flight('LH400', '2026-10-10T13:00:00+02:00', { direction: 'dep', registration: 'D-AIXA', type: 'A359' }),
]);
test.use({ community: { services } });

test('one member enters a flight, another spots it, and the traveller hears of the photo', async ({
  member,
  server,
}) => {
  const [anna, ben] = await Promise.all([
    member({ displayName: 'Anna', homeAirport: 'FRA' }),
    member({ displayName: 'Ben' }),
  ]);

  await anna.page.goto('/trips');
  await anna.page.getByRole('link', { name: 'Flug eintragen' }).click();
  await anna.page.getByLabel('Flugnummer').fill('nach New York');
  await anna.page.getByLabel('Abflugtag').fill('2026-10-10');
  await anna.page.getByRole('button', { name: /^Nach/ }).click();
  await anna.page.getByPlaceholder('Stadt, Name oder Code').fill('JFK');
  await anna.page.getByRole('button', { name: /JFK/ }).first().click();
  await anna.page.getByRole('button', { name: 'Speichern' }).click();
  await expect(anna.page.getByText('Das ist keine Flugnummer.')).toBeVisible();
  await anna.page.getByLabel('Flugnummer').fill('lh 400');
  await anna.page.getByRole('button', { name: 'Speichern' }).click();
  await expect(anna.page.getByRole('link', { name: /FRA → JFK/ })).toContainText('LH400 · Du');

  await ben.page.goto('/trips');
  await expect(ben.page.getByRole('button', { name: 'Samstag, 10. Oktober: 1 Flug' })).toBeVisible();
  await expect(ben.page.getByRole('link', { name: /FRA → JFK/ })).toContainText('Ein Mitglied');

  await makeFriends(anna, ben);
  await server.runScheduled('sightings.scan');
  await ben.page.goto('/today');
  await ben.page.getByRole('link', { name: /D-AIXA.*Mitglied an Bord/ }).click();
  await expect(ben.page.getByRole('link', { name: /Anna.*An Bord/ })).toBeVisible();

  await uploadPost(ben, { registration: 'D-AIXA', airport: 'FRA', takenAt: '2026-10-10T13:08:00' });
  await anna.page.goto('/inbox');
  await expect(anna.page.getByText('Ben hat D-AIXA als LH400 erwischt.')).toBeVisible();

  await anna.page.getByRole('link', { name: /Geplant ist D-AIXA/ }).click();
  await expect(anna.page.getByRole('link', { name: 'Foto öffnen' })).toBeVisible();
  await anna.page.getByRole('button', { name: 'Mehr' }).click();
  await anna.page.getByRole('button', { name: 'Löschen' }).click();
  await anna.page.getByRole('button', { name: 'Löschen' }).click();
  await expect(anna.page.getByText('Flug gelöscht')).toBeVisible();
  expect((await ben.api('GET /trips')).items).toEqual([]);
});
