import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { makeFriends } from '../apps/server/src/testing/friends.ts';
import { plainImage, recording } from '../apps/server/src/testing/media.ts';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { WIDE } from './support/browser.ts';
import { isUpload, photo, pick, pressPublish } from './support/composer.ts';
import { button } from './support/locators.ts';
import { expect, test, type Member, type Server } from './support/test.ts';

async function publish(server: Server, ...upload: Parameters<typeof uploadPost>) {
  const id = await uploadPost(...upload);
  await server.jobsDone();
  return id;
}

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
const card = (page: Page, text: string) => shown(page, 'post').filter({ hasText: text });
const postOf = ({ api }: Member, id: string) => api('GET /posts/:id', { params: { id } });

const scrollDownTo = (post: Locator) =>
  expect(async () => {
    await post.page().getByTestId('feed').hover();
    await post.page().mouse.wheel(0, 3000);
    await expect(post).toBeInViewport({ timeout: 300 });
  }).toPass();

test('the feed is endless, can be narrowed to friends, and is there offline', async ({ member, server }) => {
  const [anna, friend, stranger] = [await member(), await member(), await member()];
  await makeFriends(anna, friend);
  await publish(server, friend, { caption: 'Das älteste Bild' });
  await Promise.all(Array.from({ length: 21 }, () => uploadPost(stranger, { caption: 'Von weit her' })));
  await server.jobsDone();

  const { page } = anna;
  await page.goto('/');
  await expect(card(page, 'Von weit her').first()).toBeVisible();
  await scrollDownTo(card(page, 'Das älteste Bild'));

  await button(page, 'Alle').click();
  await button(page, 'Freunde').click();
  await expect(shown(page, 'post')).toHaveText([/Das älteste Bild/]);
  await page.context().setOffline(true);
  await button(page, 'Freunde').click();
  await button(page, 'Alle').click();
  await expect(page.getByText(/^Offline/)).toBeVisible();
  await expect(card(page, 'Von weit her').first()).toBeVisible();
});

test('a pull at the top of the feed fetches what is new, also in a browser', async ({ member, server }) => {
  const [anna, ben] = [await member(), await member()];
  await publish(server, ben, { caption: 'Von gestern' });
  const { page } = anna;
  await page.goto('/');
  await expect(card(page, 'Von gestern')).toBeVisible();
  await publish(server, ben, { caption: 'Gerade gelandet' });

  const touch = await page.context().newCDPSession(page);
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: 200, y: 300 }] });
  for (const y of [340, 400, 460])
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x: 200, y }] });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect(card(page, 'Gerade gelandet')).toBeVisible();
});

test('the feed keeps its place under another screen, and goes to the top for a new post', async ({
  member,
  server,
}) => {
  const [anna, ben] = [await member(), await member()];
  await publish(server, ben, { caption: 'Das älteste Bild' });
  await Promise.all(Array.from({ length: 5 }, () => publish(server, ben, {})));
  const { page } = anna;
  await page.route(isUpload, () => {});
  await page.goto('/');
  await scrollDownTo(card(page, 'Das älteste Bild'));
  await card(page, 'Das älteste Bild').getByText('Das älteste Bild').click();
  await expect(page.getByText('Noch keine Kommentare')).toBeVisible();
  await button(page, 'Zurück').click();
  await expect(page.getByTestId('feed').getByText('Das älteste Bild')).toBeInViewport();

  await page.getByRole('link', { name: 'Neuer Beitrag' }).click();
  await pick(page, await photo('new'));
  await expect(button(page, 'Studio')).toBeVisible();
  await pressPublish(page);
  await expect(page.getByTestId('pending-post')).toBeInViewport();
});

test('a like made offline shows everywhere at once, and arrives later', async ({ member, server }) => {
  const [anna, ben] = [await member(), await member()];
  const id = await publish(server, ben, { caption: 'Abendlicht' });
  const { page } = anna;
  await page.goto(`/post/${id}`);
  await button(page, 'Zurück').click();
  await expect(page.getByTestId('feed').getByTestId('post')).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'Gefällt mir: 0').click();
  await page.getByRole('link', { name: 'Kommentare: 0' }).click();
  await expect(page).toHaveURL(`/post/${id}`);
  await expect(button(page, 'Gefällt mir: 1')).toHaveAttribute('aria-pressed', 'true');

  await page.context().setOffline(false);
  await expect.poll(async () => (await postOf(ben, id)).likeCount).toBe(1);
  await button(page, 'Gefällt mir: 1').click();
  await expect.poll(async () => (await postOf(ben, id)).likeCount).toBe(0);
  await button(page, 'Zurück').click();
  await expect(button(page, 'Gefällt mir: 0')).toHaveAttribute('aria-pressed', 'false');
});

test('a comment is written, edited and deleted, and the feed counts it', async ({ member, server }) => {
  const [anna, ben] = [await member(), await member()];
  const id = await publish(server, ben);
  const { page } = anna;
  await page.goto('/');
  await page.getByRole('link', { name: 'Kommentare: 0' }).click();
  await page.getByLabel('Kommentar schreiben').fill('Schönes <b>Licht</b>');
  await button(page, 'Zurück').click();
  await button(page, 'Abbrechen').click();
  await button(page, 'Senden').click();
  await expect(shown(page, 'comment')).toHaveText([/gerade eben.*Schönes <b>Licht<\/b>/]);

  await button(page, /^Mehr zum Kommentar/).click();
  await button(page, 'Bearbeiten').click();
  await page.getByLabel('Kommentar bearbeiten').fill('Sehr schönes Licht');
  await button(page, 'Senden').click();
  await expect(shown(page, 'comment')).toHaveText([/bearbeitet.*Sehr schönes Licht/]);
  await button(page, 'Zurück').click();
  await page.getByRole('link', { name: 'Kommentare: 1' }).click();

  await button(page, /^Mehr zum Kommentar/).click();
  await button(page, 'Löschen').click();
  await page
    .getByRole('dialog', { name: 'Kommentar löschen?' })
    .getByRole('button', { name: 'Löschen' })
    .click();
  await expect(page.getByText('Noch keine Kommentare')).toBeVisible();
  await expect.poll(async () => (await postOf(ben, id)).commentCount).toBe(0);
});

test('the location chip filters on a tap and opens the route on a long press', async ({ member, server }) => {
  const [anna, ben] = [await member(), await member()];
  await server.db
    .insertInto('spots')
    .values({ id: randomUUID(), name: 'Südhügel', lat: 50.039, lng: 8.597 })
    .execute();
  await publish(server, ben, { caption: 'Woanders', airport: 'MUC' });
  const location = { lat: 50.0394, lng: 8.5972, source: 'exif', shared: false } as const;
  await publish(server, ben, { caption: 'Vom Hügel', airport: 'FRA', location });

  const { page } = anna;
  const opened: string[] = [];
  await page.exposeFunction('open', (url: string) => opened.push(url));
  await page.goto('/');
  const chip = card(page, 'Vom Hügel').getByTestId('post-place');
  await chip.hover();
  await page.mouse.down();
  await expect.poll(() => opened).toEqual([expect.stringMatching(/destination=50\.039(0*)(%2C|,)8\.597/)]);
  await page.mouse.up();

  await card(page, 'Vom Hügel').getByRole('button', { name: 'Mehr' }).click();
  await button(page, 'Route öffnen').click();
  await expect.poll(() => opened).toHaveLength(2);

  await chip.click();
  await expect(button(page, 'Entfernen: Südhügel')).toBeVisible();
  await expect(shown(page, 'post')).toHaveText([/Vom Hügel/]);
});

test('search combines filters and words, and leads to a member', async ({ member, server }) => {
  const [anna, ben] = [await member(), await member({ displayName: 'Benedikt Falk' })];
  await publish(server, ben, {
    caption: 'Landung im Regen',
    registration: 'D-ABYT',
    airline: 'DLH',
    airport: 'FRA',
  });
  await publish(server, ben, {
    caption: 'Start im Regen',
    registration: 'HB-JNA',
    airline: 'SWR',
    airport: 'ZRH',
  });
  const { page } = anna;
  const field = page.getByRole('textbox', { name: 'Suche' });
  await page.goto('/search');

  await field.fill('regen');
  await field.press('Enter');
  await expect(shown(page, 'post')).toHaveCount(2);
  await field.fill('Zürich');
  await button(page, /^ZRH/).click();
  await expect(shown(page, 'post')).toHaveText([/Start im Regen/]);
  await field.fill('d-abyt');
  await button(page, /^D-ABYT/).click();
  await expect(page.getByText('Dazu gibt es noch keinen Beitrag.')).toBeVisible();
  await button(page, 'Entfernen: ZRH').click();
  await expect(shown(page, 'post')).toHaveText([/Landung im Regen/]);

  await field.fill('bened');
  await page.getByRole('link', { name: /Benedikt Falk.*Mitglied/ }).click();
  await expect(page.getByText(/^Dabei seit/)).toBeVisible();
  await page.getByRole('link', { name: 'HB-JNA' }).click();
  await expect(page.getByText(/^Swiss/i)).toBeVisible();
});

test('the post page shows camera data, and its viewer pages and zooms to the full file', async ({
  member,
  server,
}) => {
  const anna = await member({}, WIDE);
  const content = await plainImage(3000, 2000).jpeg().toBuffer();
  const camera = {
    make: 'Canon',
    model: 'Canon EOS R5',
    focalLengthMm: 400,
    aperture: 7.1,
    exposureSeconds: 0.0008,
    iso: 200,
  };
  const id = await publish(server, anna, { takenAt: '2026-05-22T14:05:00' }, [
    { content, camera },
    { content },
  ]);
  const { page } = anna;
  await page.goto(`/post/${id}`);
  await expect(page.getByText('400 mm · f/7,1 · 1/1250 s · ISO 200')).toBeVisible();
  await expect(page.getByText('22. Mai 2026, 14:05')).toBeVisible();

  await button(page, /Foto 1 von 2$/).click();
  await expect(page.getByRole('dialog', { name: 'Foto 1 von 2' })).toBeVisible();
  const width = async () => (await page.getByTestId('viewer-photo').boundingBox())?.width ?? 0;
  await page.getByTestId('viewer-stage').hover({ position: { x: 900, y: 400 } });
  await page.mouse.down();
  await page.mouse.move(500, 410, { steps: 4 });
  await page.mouse.up();
  await expect(page.getByRole('dialog', { name: 'Foto 2 von 2' })).toBeVisible();

  const [fitted, full] = [await width(), page.waitForResponse(/\/full$/)];
  await page.mouse.wheel(0, -300);
  await expect.poll(width).toBeCloseTo(2 * fitted, -1);
  expect((await sharp(await (await full).body()).metadata()).width).toBe(3000);
  await page.mouse.dblclick(600, 400, { delay: 30 });
  await expect.poll(width).toBeCloseTo(fitted, -1);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a video shows its chosen cover and plays from HLS', async ({ member, server }) => {
  const anna = await member();
  const redThenBlue = 'color=red:s=320x180:r=10:d=1[a];color=blue:s=320x180:r=10:d=1[b];[a][b]concat';
  const content = await recording('mp4', `-f lavfi -i ${redThenBlue} -f lavfi -i sine=d=2`);
  await publish(server, anna, {}, [{ kind: 'video', content, coverTimeMs: 1500 }]);
  const { page } = anna;
  await page.goto('/');
  await expect
    .poll(async () => (await sharp(await button(page, 'Video abspielen').screenshot()).stats()).dominant)
    .toEqual({ r: 8, g: 8, b: 248 });

  const playlist = page.waitForResponse(/stream\.m3u8$/);
  await button(page, 'Video abspielen').click();
  expect((await playlist).ok()).toBe(true);
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 320);
});

test('a reader can report a post and its author delete it, after which it is gone for both', async ({
  member,
  server,
}) => {
  const [anna, ben] = [await member(), await member()];
  const id = await publish(server, ben, { caption: 'Gleich wieder weg' });
  await anna.page.goto(`/post/${id}`);
  await button(anna.page, 'Mehr').click();
  await expect(button(anna.page, 'Löschen')).toHaveCount(0);
  await button(anna.page, 'Melden').click();
  await expect(anna.page.getByRole('radio').first()).toBeVisible();

  await ben.page.goto('/');
  await card(ben.page, 'Gleich wieder weg')
    .getByRole('button', { name: /Foto 1 von 1/ })
    .click();
  await expect(ben.page.getByText('Aufgenommen')).toBeVisible();
  await button(ben.page, 'Mehr').click();
  await button(ben.page, 'Löschen').click();
  await ben.page
    .getByRole('dialog', { name: 'Beitrag löschen?' })
    .getByRole('button', { name: 'Löschen' })
    .click();
  await expect(ben.page.getByText('Teile deinen ersten Spot.')).toBeVisible();

  await anna.page.reload();
  await expect(anna.page.getByText(/gibt es nicht/)).toBeVisible();
  await expect(shown(anna.page, 'post')).toHaveCount(0);
});
