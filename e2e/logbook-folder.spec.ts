import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Page } from '@playwright/test';
import { letteredPhoto } from '../apps/server/src/testing/lettered-photo.ts';
import { plainImage } from '../apps/server/src/testing/media.ts';
import { photo, pick } from './support/composer.ts';
import { expect, test, type Member } from './support/test.ts';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const shot = async (time: string) => (await photo('', { takenAt: `2015:08:30 ${time}` })).buffer;
const linesOf = async ({ api }: Member) => (await api('GET /logbook/entries')).items;
const copiesOf = async ({ api }: Member) => (await api('GET /logbook/photos')).items;

const SIDECAR = `<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">
  <rdf:Description xmlns:dc="http://purl.org/dc/elements/1.1/">
    <dc:subject><rdf:Bag><rdf:li>OE-LBO</rdf:li></rdf:Bag></dc:subject>
  </rdf:Description></rdf:RDF></x:xmpmeta>`;

async function folderOf(files: Record<string, Buffer | string>) {
  const folder = test.info().outputPath('Spotting');
  for (const [name, content] of Object.entries(files)) {
    await mkdir(dirname(join(folder, name)), { recursive: true });
    await writeFile(join(folder, name), content);
  }
  return folder;
}

async function choose(page: Page, folder: string) {
  await page.goto('/logbook/folder');
  await pick(page, folder, 'Ordner wählen');
}

test('a folder is previewed, imported, found again on a second run, and undone', async ({ member }) => {
  const anna = await member();
  const { page } = anna;
  const folder = await folderOf({
    '2015-08-30 FRA/D-ABYT HB-JMJ.jpg': await plainImage(3000, 2000).jpeg().toBuffer(),
    '2015-08-30 FRA/D-ABYT 2.jpg': await shot('09:00:00'),
    '2015-08-30 FRA/D-ABYT 2.CR3': 'The JPEG stands for it.',
    '2015-08-30 FRA/IMG_1.tif': await plainImage(300, 200).tiff({ compression: 'none' }).toBuffer(),
    '2015-08-30 FRA/IMG_1.xmp': SIDECAR,
    '2015-08-30 FRA/IMG_2.jpg': await shot('10:00:00'),
    'D-AIMA.jpg': (await photo('')).buffer,
    'broken.jpg': 'no photo',
    'notes.txt': 'Westwind',
  });
  await choose(page, folder);
  await expect(page.getByText('3 Fotos · 3 Flugzeuge')).toBeVisible();
  for (const text of [
    /kein Backup deiner Originale/,
    /nennt ein Datum/,
    /nicht als Foto lesen/,
    /1 weitere Datei/,
  ])
    await expect(page.getByText(text)).toBeVisible();
  await button(page, /IMG_2/).click();
  await page.getByLabel('Kennungen').fill('daixa');
  await button(page, 'Übernehmen').click();
  for (const leave of ['Zurück', 'Anderen Ordner wählen']) {
    await button(page, leave).click();
    await button(page, 'Abbrechen').last().click();
  }
  expect(await linesOf(anna)).toEqual([]);
  await button(page, '4 Fotos importieren').click();
  await expect(page.getByText('4 Fotos archiviert. 4 Einträge sind neu im Logbuch.')).toBeVisible();

  await expect.poll(() => copiesOf(anna)).toHaveLength(4);
  expect(Math.max(...(await copiesOf(anna)).map(({ copy }) => copy.width ?? 0))).toBe(2560);
  expect(
    (await linesOf(anna)).map(({ registration, airport }) => `${registration} ${airport}`).sort(),
  ).toEqual(['D-ABYT FRA', 'D-AIXA FRA', 'HB-JMJ FRA', 'OE-LBO FRA']);
  await button(page, 'Zum Logbuch').click();
  await page.getByRole('link', { name: /D-ABYT/ }).click();
  await button(page, '„D-ABYT 2.jpg“ löschen').click();
  await page.getByRole('button', { name: 'Löschen', exact: true }).last().click();
  await expect(button(page, /D-ABYT 2/)).toHaveCount(0);

  await choose(page, folder);
  await expect(page.getByText('3 sind schon in deinem Archiv.')).toBeVisible();
  await expect(button(page, '3 Fotos importieren')).toBeVisible();
  await page.getByRole('switch', { name: 'Gelöschte wieder aufnehmen' }).click();
  await expect(button(page, '4 Fotos importieren')).toBeVisible();
  await button(page, 'Anderen Ordner wählen').click();
  await button(page, 'Rückgängig').click();
  await button(page, 'Einträge löschen').click();
  await expect(page.getByText('Import rückgängig gemacht')).toBeVisible();
  expect([await linesOf(anna), (await anna.api('GET /me/storage')).files]).toEqual([[], 0]);
});

test('an import goes on after its tab was closed, and logs every photo where the quota ends', async ({
  member,
  server,
}) => {
  const anna = await member();
  const { page } = anna;
  const folder = await folderOf({
    'D-ABYT.jpg': await shot('09:00:00'),
    'HB-JMJ.jpg': await shot('10:00:00'),
  });
  await page.route('**/logbook/copies/*', (route) => route.abort());
  await choose(page, folder);
  await button(page, '2 Fotos importieren').click();
  await expect(page.getByText(/versucht es von selbst wieder/)).toBeVisible();
  await button(page, 'Zurück').click();
  await expect(page.getByText('Import anhalten?')).toBeVisible();
  const tab = await page.context().newPage();
  await page.close();

  await server.db.insertInto('storageQuotas').values({ memberId: anna.id, bytes: 10 }).execute();
  await tab.goto('/logbook/folder');
  await expect(tab.getByText(/„Spotting“ ist nicht fertig/)).toBeVisible();
  await pick(tab, folder, 'Ordner wählen');
  await expect(tab.getByText(/Speicher reicht wohl nicht/)).toBeVisible();
  await button(tab, '2 Fotos importieren').click();
  await expect(tab.getByText(/2 Fotos stehen ohne Bild im Logbuch/)).toBeVisible();

  await server.db.deleteFrom('storageQuotas').where('memberId', '=', anna.id).execute();
  await choose(tab, folder);
  await button(tab, '2 Fotos importieren').click();
  await expect(tab.getByText('2 Fotos archiviert.', { exact: true })).toBeVisible();
  expect((await anna.api('GET /logbook/imports')).items).toMatchObject([{ entries: 2, photos: 2 }]);
});

test('a dropped folder is read, and a photo that names no aircraft is read from its picture when asked', async ({
  member,
}) => {
  const anna = await member();
  const { page } = anna;
  const folder = await folderOf({ '2015-08-30/IMG_1.jpg': await letteredPhoto('HB-JMA').jpeg().toBuffer() });
  await page.goto('/logbook/folder');
  await expect(button(page, 'Ordner wählen')).toBeVisible();
  const devtools = await page.context().newCDPSession(page);
  const data = { items: [], files: [folder], dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const)
    await devtools.send('Input.dispatchDragEvent', { type, x: 200, y: 200, data });

  await button(page, 'Kennungen im Bild lesen').click();
  await expect(page.getByTestId('folder-photo')).toContainText('HB-JMA', { timeout: 60_000 });
  await button(page, '1 Foto importieren').click();
  await expect.poll(() => linesOf(anna)).toMatchObject([{ registration: 'HB-JMA', day: '2015-08-30' }]);
});
