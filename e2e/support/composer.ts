import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { storage } from '../../apps/server/src/services/storage/index.ts';
import { plainImage } from '../../apps/server/src/testing/media.ts';
import { expect, type Member, type Server } from './test.ts';

type Files = Parameters<Page['setInputFiles']>[1];

/** On the apron at Frankfurt. */
export const AT_FRANKFURT = { lat: 50.04, lng: 8.56 };

export async function photo(name: string, { takenAt = '', located = false, colour = '#3a78c2' } = {}) {
  const gps = {
    GPSLatitudeRef: 'N',
    GPSLatitude: '50/1 2/1 24/1',
    GPSLongitudeRef: 'E',
    GPSLongitude: '8/1 33/1 36/1',
  };
  const exif = {
    IFD2: takenAt ? { DateTimeOriginal: takenAt } : ({} as Record<string, string>),
    IFD3: located ? gps : {},
  };
  const buffer = await plainImage(600, 400, colour).withExif(exif).jpeg().toBuffer();
  return { name: `${name}.jpg`, mimeType: 'image/jpeg', buffer };
}

export const photos = (count: number) =>
  Promise.all(Array.from({ length: count }, (_, index) => photo(`photo-${index + 1}`)));

export async function pick(
  page: Page,
  files: Files,
  button: string | RegExp = /Fotos oder Video wählen|Bilder hinzufügen/,
) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: button }).click();
  await (await chooser).setFiles(files);
}

export async function compose(page: Page, files: Files) {
  await page.goto('/compose');
  await pick(page, files);
  await expect(page.getByRole('button', { name: 'Entfernen', exact: true })).toBeVisible();
}

export const pressPublish = (page: Page) => page.getByRole('button', { name: 'Veröffentlichen' }).click();

/** Waits until the member has exactly one post. */
export async function onlyPost({ api, id }: Member) {
  const list = async () => (await api('GET /posts', { query: { author: id } })).items;
  await expect.poll(list, { timeout: 90_000 }).toHaveLength(1);
  return api('GET /posts/:id', { params: { id: (await list())[0]!.id } });
}

/** The requests that carry files. */
export const isUpload = (url: URL) => url.pathname.startsWith('/storage/tus/posts/');

/** The file as it was uploaded. */
export async function originalOf(server: Server, attachmentId: string) {
  const { folder } = await server.db
    .selectFrom('attachments')
    .select('folder')
    .where('id', '=', attachmentId)
    .executeTakeFirstOrThrow();
  return buffer(await server.context.use(storage).read(`${folder}original`));
}
