import { rm, writeFile } from 'node:fs/promises';
import type { Route } from '@playwright/test';
import { pictureUrl } from '@spotter/domain/attachments/files';
import sharp from 'sharp';
import { download, recording } from '../apps/server/src/testing/media.ts';
import { setTextSize } from './support/browser.ts';
import {
  AT_FRANKFURT,
  compose,
  isUpload,
  onlyPost,
  originalOf,
  photo,
  photos,
  pick,
  pressPublish,
} from './support/composer.ts';
import { expect, test } from './support/test.ts';
import { textFaults } from './support/text-faults.ts';
import { wcagFaults } from './support/wcag-faults.ts';

test('acceptance 2: a sixth image is refused with a message', async ({ member }) => {
  const anna = await member();
  await compose(anna.page, await photos(5));
  await pick(anna.page, await photo('sixth'));

  await expect(anna.page.getByText('Ein Beitrag hat höchstens 5 Bilder.')).toBeVisible();
  await pressPublish(anna.page);
  expect((await onlyPost(anna)).media).toHaveLength(5);
});

test('acceptance 3: the chip fills from the photo, and × leaves the post without a location', async ({
  member,
}) => {
  const anna = await member();
  await compose(anna.page, await photo('located', { located: true }));
  await expect(anna.page.getByTestId('location-chip')).toHaveText('FRA');

  await anna.page.getByRole('button', { name: 'Ort entfernen' }).click();
  await expect(anna.page.getByTestId('location-chip')).toBeHidden();
  await pressPublish(anna.page);
  expect(await onlyPost(anna)).toMatchObject({
    locationSource: 'none',
    location: null,
    place: null,
    airport: null,
  });
});

test('acceptance 12: a post is queued in airplane mode and published after reconnecting', async ({
  member,
}) => {
  const anna = await member();
  const { page } = anna;
  await page.goto('/');
  await page
    .getByRole('link', { name: /Beitrag/ })
    .first()
    .click();
  await pick(page, await photo('fence'));
  await page.getByLabel('Beschreibung').fill('Vom Zaun');
  await expect(page.getByRole('button', { name: 'Studio' })).toBeVisible();

  await page.context().setOffline(true);
  await pressPublish(page);
  await expect(page.getByTestId('pending-post')).toContainText('Wartet auf Netz');
  await expect(page.getByText('Teile deinen ersten Spot')).toBeHidden();
  expect((await anna.api('GET /posts')).items).toEqual([]);

  await page.context().setOffline(false);
  const { id } = await onlyPost(anna);
  expect(await anna.api('GET /posts/:id/upload', { params: { id } })).toMatchObject({ status: 'published' });
  await expect(page.getByTestId('pending-post')).toBeHidden();
  await expect(page.getByText('Vom Zaun')).toBeVisible();
});

test('a post that was written offline still gets its airport, type and airline', async ({ member }) => {
  const anna = await member();
  const { page } = anna;
  await page.route('**/{posts/place,aircraft/*}', (route) => route.abort());
  await compose(page, await photo('fence', { located: true }));
  await page.getByLabel('Kennung').fill('dabyn');
  await pressPublish(page);
  expect(await onlyPost(anna)).toMatchObject({ airport: 'FRA', aircraftType: 'B748', airline: 'DLH' });
});

test('killing the app after 2 of 5 files ends in one post with 5 files', async ({ member }) => {
  const anna = await member();
  const hanging: Route[] = [];
  let [started, stored] = [0, 0];
  anna.page.on('response', (response) => isUpload(new URL(response.url())) && stored++);
  await anna.page.route(isUpload, (route) => (++started <= 2 ? route.continue() : void hanging.push(route)));
  await compose(anna.page, await photos(5));
  await pressPublish(anna.page);
  await expect(anna.page.locator('[aria-label^="Datei"][aria-valuenow="100"]')).toHaveCount(2);

  await expect.poll(() => [stored, hanging.length]).toEqual([2, 3]);

  const context = anna.page.context();
  // A closing page would let its held requests go, so the line is cut first.
  await context.setOffline(true);
  await Promise.all(hanging.map((route) => route.abort()));
  await anna.page.close();
  await context.setOffline(false);
  const uploads: string[] = [];
  context.on('request', (request) => isUpload(new URL(request.url())) && uploads.push(request.url()));
  // Two tabs come back at once, and only one of them may send.
  await Promise.all([1, 2].map(async () => (await context.newPage()).goto('/')));

  expect((await onlyPost(anna)).media).toHaveLength(5);
  expect(uploads).toHaveLength(3);
});

test('after three retries the post fails, keeps its draft, and goes out on a retry', async ({ member }) => {
  const anna = await member();
  let tries = 0;
  await anna.page.route(isUpload, (route) => route.fulfill({ status: ++tries && 403 }));
  await compose(anna.page, await photo('refused'));
  await pressPublish(anna.page);
  await expect(anna.page.getByTestId('pending-post')).toContainText('Der Upload ist abgebrochen.');
  expect(tries).toBe(4);

  await anna.page.unrouteAll();
  await anna.page.getByRole('button', { name: 'Erneut versuchen' }).click();
  await onlyPost(anna);
});

test('a broken photo fails with its reason, and its draft can be mended', async ({ member }) => {
  const anna = await member();
  const whole = await photo('whole');
  await compose(anna.page, { ...whole, buffer: whole.buffer.subarray(0, 40) });
  await anna.page.getByLabel('Beschreibung').fill('Zweiter Anlauf');
  await pressPublish(anna.page);
  await expect(anna.page.getByTestId('pending-post')).toContainText('Die Datei ist beschädigt.');
  await expect(anna.page.getByRole('img', { name: 'Es liegt an Datei 1' })).toBeVisible();

  await anna.page.getByRole('button', { name: 'Entwurf öffnen' }).click();
  await anna.page.getByRole('button', { name: 'Entfernen', exact: true }).click();
  await pick(anna.page, whole);
  await expect(anna.page.getByRole('button', { name: 'Studio' })).toBeVisible();
  await pressPublish(anna.page);
  expect((await onlyPost(anna)).caption).toBe('Zweiter Anlauf');
});

test('a reordered draft survives a restart, is published byte for byte, and can be edited', async ({
  member,
  server,
}) => {
  const anna = await member();
  const { page } = anna;
  const red = await photo('red', { colour: '#ff0000', located: true, takenAt: '2026:10:03 23:30:00' });
  await server.db
    .insertInto('aircraft')
    .values({ registration: 'D-AXLB', type: 'A359', airline: 'DLH' })
    .execute();
  await compose(page, [await photo('blue'), red]);
  await page.getByRole('button', { name: 'Nach hinten' }).click();
  await page.getByLabel('Kennung').fill('daxlb');
  await page.getByLabel('Beschreibung').fill('Erstes Licht');
  await expect(page.getByText(/A350-900/).first()).toBeVisible();

  await page.goto('/compose');
  await page.getByRole('button', { name: /^Erstes Licht/ }).click();
  await expect(page.getByTestId('location-chip')).toHaveText('FRA');
  await pressPublish(page);
  const post = await onlyPost(anna);
  expect(post).toMatchObject({
    registration: 'D-AXLB',
    aircraftType: 'A359',
    airline: 'DLH',
    airport: 'FRA',
    takenAt: '2026-10-03T23:30:00',
    location: { lat: expect.closeTo(AT_FRANKFURT.lat), source: 'exif', shared: false },
  });
  expect(await originalOf(server, post.media[0]!.id)).toEqual(red.buffer);

  await page.goto(`/compose?edit=${post.id}`);
  await page.getByLabel('Beschreibung').fill('Letztes Licht');
  await page.getByLabel('Kennung').fill('dabyn');
  await expect(page.getByRole('button', { name: /^Typ: .*747-8/ })).toBeVisible();
  await page.getByRole('switch', { name: 'Genauen Punkt für alle zeigen' }).click();
  await page.getByRole('button', { name: 'Speichern' }).click();
  await expect(page).toHaveURL(`/post/${post.id}`);
  expect(await onlyPost(anna)).toMatchObject({
    caption: 'Letztes Licht',
    aircraftType: 'B748',
    location: { shared: true },
  });
});

test('a draft no longer needs the card that its photo came from', async ({ member }) => {
  const anna = await member();
  const path = test.info().outputPath('card.jpg');
  await writeFile(path, (await photo('card')).buffer);
  await compose(anna.page, path);
  await expect(anna.page).toHaveURL(/draft=/);
  await rm(path);

  await anna.page.reload();
  await pressPublish(anna.page);
  expect((await onlyPost(anna)).media).toHaveLength(1);
});

test('dropped and pasted files are added, and one that is no picture is named', async ({ member }) => {
  const { page } = await member();
  await page.goto('/compose');
  await expect(page.getByRole('button', { name: 'Fotos oder Video wählen' })).toBeVisible();
  await page.evaluate(
    (bytes) => {
      const holding = (...files: File[]) =>
        files.reduce((data, file) => (data.items.add(file), data), new DataTransfer());
      const picture = new File([new Uint8Array(bytes)], 'picture');
      document.dispatchEvent(new DragEvent('drop', { dataTransfer: holding(picture) }));
      document.dispatchEvent(
        new ClipboardEvent('paste', { clipboardData: holding(picture, new File(['text'], 'notes.jpg')) }),
      );
    },
    [...(await photo('dropped')).buffer],
  );
  await expect(page.getByRole('button', { name: 'Bild 2 von 2' })).toBeVisible();
  await expect(page.getByText(/notes\.jpg: Dieses Dateiformat/)).toBeVisible();
});

test('a clip gets the chosen cover, and one over three minutes is refused', async ({ member }) => {
  const anna = await member();
  const { page } = anna;
  const clip = async (args: string) => ({
    name: 'clip.mp4',
    mimeType: 'video/mp4',
    buffer: await recording('mp4', `${args} -pix_fmt yuv420p`),
  });
  await setTextSize(page, 200);
  await page.goto('/compose');
  await pick(page, await clip('-f lavfi -i color=s=32x32:r=1:d=182'));
  await expect(page.getByText('Ein Video darf höchstens 3 Minuten lang sein.')).toBeVisible();

  await pick(
    page,
    await clip(
      '-f lavfi -i color=blue:s=320x180:d=1 -f lavfi -i color=red:s=320x180:d=1 -filter_complex concat',
    ),
  );
  await page.getByRole('button', { name: 'Titelbild wählen' }).click();
  await page.getByRole('slider', { name: 'Zeitpunkt' }).press('End');
  await expect.poll(async () => [...(await textFaults(page)), ...(await wcagFaults(page))]).toEqual([]);
  await page.getByRole('button', { name: 'Fertig' }).click();
  await pressPublish(page);

  const [video] = (await onlyPost(anna)).media;
  const { dominant } = await sharp(await download(pictureUrl(video!, 'feed'))).stats();
  expect(dominant.r).toBeGreaterThan(200);
});

test('a location is chosen on the map', async ({ member }) => {
  const anna = await member({ homeAirport: 'ZRH' });
  await compose(anna.page, await photo('unlocated'));
  await anna.page.getByRole('button', { name: 'Ort hinzufügen' }).click();
  await anna.page.getByRole('button', { name: 'Ort übernehmen' }).click();
  await expect(anna.page.getByTestId('location-chip')).toHaveText('ZRH');
  await pressPublish(anna.page);
  expect(await onlyPost(anna)).toMatchObject({ airport: 'ZRH', locationSource: 'manual' });
});

test('an upload that is cut goes on with the rest of the file', async ({ member, server }) => {
  const anna = await member();
  const original = await photo('cut');
  const offsets: string[] = [];
  await anna.page.route(isUpload, async (route) => {
    if (offsets.push(route.request().headers()['upload-offset']) > 5) return route.continue();
    const from = Number(offsets.at(-1));
    await route.fetch({ postData: original.buffer.subarray(from, from + 100) });
    await route.abort();
  });
  await compose(anna.page, original);
  await pressPublish(anna.page);
  expect(await originalOf(server, (await onlyPost(anna)).media[0]!.id)).toEqual(original.buffer);
  expect(offsets).toEqual(['0', '100', '200', '300', '400', '500']);
});

test('a post discarded during processing is not published, and leaves nothing on the server', async ({
  member,
  server,
}) => {
  const { page } = await member();
  await page.route('**/posts/*/{finish,upload}', async (route) => {
    const answer = await (await route.fetch()).json();
    await route.fulfill({ json: { ...answer, status: 'processing' } });
  });
  await compose(page, await photo('regretted'));
  await pressPublish(page);
  await expect(page.getByTestId('pending-post')).toContainText('Wird verarbeitet');
  await page.goto('/settings/uploads');
  await page.getByRole('button', { name: /^Verwerfen:/ }).click();
  await page.getByRole('button', { name: 'Verwerfen', exact: true }).click();
  await expect.poll(() => server.db.selectFrom('posts').select('id').execute()).toEqual([]);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('a stopped post leaves neither caption, point nor photo on the server', async ({ member, server }) => {
  const { page } = await member();
  await page.route(/\/storage\//, () => {});
  await compose(page, await photo('stopped', { located: true }));
  await pressPublish(page);
  const tables = ['posts', 'postLocations', 'attachments'] as const;
  const rows = () =>
    Promise.all(
      tables.map(async (table) => (await server.db.selectFrom(table).selectAll().execute()).length),
    );
  await expect.poll(rows).toEqual([1, 1, 1]);
  await page.getByTestId('pending-post').getByRole('button').click();
  await expect(page.getByRole('button', { name: 'Studio' })).toBeVisible();
  await expect.poll(rows).toEqual([0, 0, 0]);
});
