import type { Locator, Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { plainImage } from '../apps/server/src/testing/media.ts';
import { setTextSize, WIDE } from './support/browser.ts';
import { compose, onlyPost, originalOf, photo, pressPublish } from './support/composer.ts';
import { finishEdit, openStudio, openTab, tap } from './support/studio.ts';
import { expect, test } from './support/test.ts';
import { textFaults } from './support/text-faults.ts';
import { wcagFaults } from './support/wcag-faults.ts';

type Colour = (r: number, g: number, b: number) => boolean;
const red: Colour = (r, g, b) => r > 200 && g < 110 && b < 110;
const yellow: Colour = (r, g, b) => r > 170 && g > 150 && b < 140;
const green: Colour = (r, g, b) => r < 100 && g > 170 && b < 150;

const jpeg = async (image: Sharp) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await image.jpeg({ quality: 95 }).toBuffer(),
});

/** Left, top, right and bottom of a colour, as shares of the picture. */
async function boundsOf(image: Sharp, matches: Colour) {
  const { data, info } = await image.clone().removeAlpha().raw().toBuffer({ resolveWithObject: true });
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let pixel = 0; pixel < data.length / 3; pixel++) {
    if (!matches(data[3 * pixel]!, data[3 * pixel + 1]!, data[3 * pixel + 2]!)) continue;
    const [x, y] = [(pixel % info.width) / info.width, Math.floor(pixel / info.width) / info.height];
    [left, top, right, bottom] = [
      Math.min(left, x),
      Math.min(top, y),
      Math.max(right, x),
      Math.max(bottom, y),
    ];
  }
  return [left, top, right, bottom];
}

/** The frame of a landscape picture: as wide as the stage less its margins, and in its middle. */
async function frameOf(preview: Locator, aspect: number) {
  const stage = (await preview.boundingBox())!;
  const width = stage.width - 32;
  return { x: stage.x + 16, y: stage.y + (stage.height - width / aspect) / 2, width, height: width / aspect };
}

async function drag(page: Page, frame: Awaited<ReturnType<typeof frameOf>>, ...points: [number, number][]) {
  for (const [index, [x, y]] of points.entries()) {
    await page.mouse.move(frame.x + x * frame.width, frame.y + y * frame.height, { steps: 3 });
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

test('a 45 MP photo exports at its size, with the layers where the preview had them', async ({
  member,
  server,
}) => {
  test.slow();
  const anna = await member();
  const { page } = anna;
  await compose(page, await jpeg(plainImage(8192, 5464, '#203860')));
  const frame = await frameOf(await openStudio(page), 8192 / 5464);

  await openTab(page, 'Text');
  await tap(page, 'Gelb');
  await tap(page, 'Text hinzufügen');
  await expect(page.getByLabel('Dein Text')).toBeFocused();
  await page.getByLabel('Dein Text').fill('HB-JXS');
  await page.getByLabel('Dein Text').press('Enter');
  for (let step = 0; step < 3; step++) await tap(page, 'Größer');
  await drag(page, frame, [0.5, 0.14], [0.3, 0.3]);

  await openTab(page, 'Zeichnen');
  await tap(page, 'Rot');
  await drag(page, frame, [0.6, 0.5], [0.9, 0.6], [0.7, 0.85]);
  await drag(page, frame, [0.1, 0.9], [0.2, 0.9]);
  await tap(page, 'Rückgängig');
  await page.evaluate(
    () => new Promise((painted) => requestAnimationFrame(() => requestAnimationFrame(painted))),
  );
  const preview = sharp(await page.screenshot({ clip: frame }));
  await finishEdit(page);
  await pressPublish(page);

  const exported = sharp(await originalOf(server, (await onlyPost(anna)).media[0]!.id));
  expect(await exported.metadata()).toMatchObject({ width: 8192, height: 5464 });
  const near = (values: number[]) => values.map((value) => expect.closeTo(value, 1.6));
  for (const colour of [red, yellow]) {
    expect(await boundsOf(exported.resize(1024), colour)).toEqual(near(await boundsOf(preview, colour)));
  }
  expect(await boundsOf(exported, red)).toEqual(near([0.595, 0.493, 0.905, 0.857]));
});

test('a swipe crops a turned photo upright, in its true colours, and keeps its camera data', async ({
  member,
  server,
}) => {
  const anna = await member();
  const { page } = anna;
  // Stored on its side and in Display P3. Upright it is 900 by 600, with a green square at the left edge.
  const square = await plainImage(200, 200, '#30c878').png().toBuffer();
  const upright = await plainImage(900, 600, '#d03020')
    .composite([{ input: square, left: 0, top: 0 }])
    .png()
    .toBuffer();
  const stored = sharp(upright)
    .rotate(-90)
    .withMetadata({ orientation: 6 })
    .withIccProfile('p3')
    .withExifMerge({ IFD0: { Model: 'EOS R5' } });
  await compose(page, await jpeg(stored));

  const preview = await openStudio(page);
  await openTab(page, '1:1');
  await drag(page, await frameOf(preview, 1), [0.2, 0.5], [0.9, 0.5]);
  await finishEdit(page);
  await pressPublish(page);

  const post = await onlyPost(anna);
  const exported = sharp(await originalOf(server, post.media[0]!.id));
  expect(await exported.metadata()).toMatchObject({ width: 600, height: 600 });
  expect(await boundsOf(exported, green)).toEqual(
    [0, 0, 1 / 3, 1 / 3].map((share) => expect.closeTo(share, 2)),
  );
  const corner = await exported.extract({ left: 590, top: 590, width: 1, height: 1 }).raw().toBuffer();
  expect([...corner]).toEqual([0xd0, 0x30, 0x20].map((value) => expect.closeTo(value, -1)));
  expect(post.cameras[0]).toMatchObject({ model: 'EOS R5' });
});

test('saving shows its progress and can be cancelled, which keeps the edit', async ({ member }) => {
  const { page } = await member();
  await compose(page, await jpeg(plainImage(6000, 4000)));
  await openStudio(page);
  await tap(page, 'Mono');
  // In the page itself, so that a slow test cannot miss the moment.
  const cancelled = page.waitForFunction(() => {
    const bar = document.querySelector<HTMLElement>('[role=progressbar][aria-label*=gespeichert]');
    if (!Number(bar?.ariaValueNow)) return false;
    bar!.parentElement!.querySelector<HTMLElement>('[role=button]')!.click();
    return true;
  });
  await tap(page, 'Fertig');
  await cancelled;

  await expect(page.getByText('in voller Größe gespeichert')).toBeHidden();
  await expect(page.getByRole('button', { name: 'Mono' })).toHaveAttribute('aria-pressed', 'true');
});

test('the export is not encoded on the thread that draws the page', async ({ member }) => {
  const { page } = await member();
  await compose(page, await photo('encoded'));
  await openStudio(page);
  await tap(page, 'Mono');
  await page.evaluate(`{
    const { encodeToBytes } = CanvasKit.Image.prototype;
    CanvasKit.Image.prototype.encodeToBytes = function (...args) {
      window.hasEncoded = true;
      return encodeToBytes.apply(this, args);
    };
  }`);
  await finishEdit(page);
  expect(await page.evaluate('window.hasEncoded')).toBeUndefined();
});

test('another format cuts no text, and leaves a drawing on its subject', async ({ member, server }) => {
  const anna = await member();
  const { page } = anna;
  await compose(page, await jpeg(plainImage(1500, 1000, '#203860')));
  const frame = await frameOf(await openStudio(page), 1.5);
  await openTab(page, 'Text');
  await tap(page, 'Gelb');
  await tap(page, 'Text hinzufügen');
  await page.getByLabel('Dein Text').fill('Lufthansa Boeing 747-8 im Retro-Anstrich');
  await page.getByLabel('Dein Text').press('Enter');
  await openTab(page, 'Zeichnen');
  await tap(page, 'Rot');
  await drag(page, frame, [0.3, 0.5], [0.4, 0.7]);
  await openTab(page, 'Format');
  await openTab(page, '1:1');
  await finishEdit(page);
  await pressPublish(page);

  const exported = sharp(await originalOf(server, (await onlyPost(anna)).media[0]!.id));
  const [left, , right] = await boundsOf(exported, yellow);
  expect.soft([left! > 0.02, right! < 0.98]).toEqual([true, true]);
  // 450 to 600 of the photo's pixels, of which the square leaves out the first 250.
  expect(await boundsOf(exported, red)).toEqual(
    [0.2, 0.5, 0.35, 0.7].map((share) => expect.closeTo(share, 1.5)),
  );
});

for (const { name, textSize, ...browser } of [
  { name: 'a small phone with large text', textSize: 200, viewport: { width: 360, height: 740 } },
  { name: 'a phone on its side', textSize: 100, viewport: { width: 740, height: 360 } },
  { name: 'a light desktop', textSize: 100, ...WIDE, colorScheme: 'light' as const },
]) {
  test(`each tool leaves room for the picture and passes the checks on ${name}`, async ({ member }) => {
    test.slow();
    const { page } = await member({}, { colorScheme: 'dark', ...browser });
    await setTextSize(page, textSize);
    await compose(page, await photo('checked'));
    const preview = await openStudio(page);
    const faults = async () => [...(await textFaults(page)), ...(await wcagFaults(page))];

    await openTab(page, 'Text');
    await tap(page, 'Text hinzufügen');
    await page.getByLabel('Dein Text').fill('HB-JXS');
    await page.getByLabel('Dein Text').press('Enter');
    await expect(page.getByLabel('Dein Text')).toBeHidden();
    for (const tool of ['Text', 'Sticker', 'Zeichnen', 'Format', 'Filter', 'Licht']) {
      await openTab(page, tool);
      expect.soft(await faults(), tool).toEqual([]);
    }
    expect((await preview.boundingBox())!.height).toBeGreaterThan(0.45 * browser.viewport.height);
  });
}

test('an earlier layer can be chosen and moved without a pointer', async ({ member, server }) => {
  const anna = await member();
  const { page } = anna;
  const press = (name: string) => page.getByRole('button', { name, exact: true }).last().press('Enter');
  await compose(page, await photo('keys'));
  const preview = await openStudio(page);
  await page.getByRole('tab', { name: 'Sticker' }).press('Enter');
  for (const name of ['Herz', 'Rot', 'Stern', 'Gelb', 'Nächstes Element wählen']) await press(name);
  for (let step = 0; step < 10; step++) await preview.press('ArrowLeft');
  await press('Fertig');
  await pressPublish(page);

  const exported = sharp(await originalOf(server, (await onlyPost(anna)).media[0]!.id));
  const [[, , heartRight], [starLeft]] = [await boundsOf(exported, red), await boundsOf(exported, yellow)];
  expect(heartRight).toBeGreaterThan(0);
  expect(heartRight).toBeLessThan(starLeft!);
});

test('the arrow keys move the crop', async ({ member }) => {
  const { page } = await member();
  await compose(page, await photo('keys'));
  const preview = await openStudio(page);
  await openTab(page, '1:1');
  await preview.press('ArrowLeft');
  // Had the key done nothing, this would take back the format.
  await tap(page, 'Rückgängig');
  await expect(page.getByText('400 × 400 px')).toBeVisible();
});

test('a pinch zooms the crop, and redo brings it back after an undo', async ({ member }) => {
  const { page } = await member();
  await compose(page, await photo('pinched'));
  const { x, y, width, height } = (await (await openStudio(page)).boundingBox())!;
  const touch = await page.context().newCDPSession(page);
  const apart = (span: number) =>
    [-1, 1].map((side) => ({ id: side + 1, x: x + width / 2 + (side * span) / 2, y: y + height / 2 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: apart(100) });
  for (let span = 110; span <= 300; span += 10)
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: apart(span) });
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  // The first steps only tell a pinch from a tap.
  const zoomed = page.getByText(/[23]\d\d × [12]\d\d px/);
  await expect(zoomed).toBeVisible();
  await tap(page, 'Rückgängig');
  await expect(page.getByText('600 × 400 px')).toBeVisible();
  await tap(page, 'Wiederholen');
  await expect(zoomed).toBeVisible();
});

test('the studio opens at a fence with no signal, although it was never opened before', async ({
  member,
}) => {
  const { page } = await member({}, { serviceWorkers: 'allow' });
  await page.goto('/');
  const [worker = await page.context().waitForEvent('serviceworker')] = page.context().serviceWorkers();
  const hasLibraries =
    'Promise.all(self.build.libraries.map((path) => caches.match(path, { ignoreVary: true }))).then((kept) => kept.every(Boolean))';
  await expect.poll(() => worker.evaluate(hasLibraries), { timeout: 90_000 }).toBe(true);

  await page.context().setOffline(true);
  await compose(page, await photo('fence'));
  await openStudio(page);
  await tap(page, 'Mono');
  await finishEdit(page);
  await expect(page.getByText('Bearbeitet')).toBeVisible();
});

test('a studio that could not be downloaded says so, and opens once there is a signal', async ({
  member,
}) => {
  const { page } = await member();
  await page.route('**/*.wasm', (route) => route.abort());
  await compose(page, await photo('fence'));
  await tap(page, 'Studio');
  await expect(page.getByText('Das Studio ist noch nicht geladen')).toBeVisible();
  await tap(page, 'Zurück');
  await page.unrouteAll();
  await openStudio(page);
});

test('an edit can be reopened, and once it is taken back the photo uploads byte for byte', async ({
  member,
  server,
}) => {
  const anna = await member();
  const { page } = anna;
  const original = await photo('original');
  await compose(page, original);
  await openStudio(page);
  await tap(page, 'Mono');
  await openTab(page, 'Sticker');
  await tap(page, 'Herz');
  await finishEdit(page);
  await expect(page.getByText('Bearbeitet')).toBeVisible();

  await page.reload();
  const preview = await openStudio(page);
  await tap(page, 'Ohne');
  await openTab(page, 'Sticker');
  await preview.click();
  await tap(page, 'Entfernen');
  await finishEdit(page);
  await pressPublish(page);
  expect(await originalOf(server, (await onlyPost(anna)).media[0]!.id)).toEqual(original.buffer);
});
