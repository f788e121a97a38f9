import { readFile } from 'node:fs/promises';
import { plainImage, recording } from '../apps/server/src/testing/media.ts';
import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { compose, onlyPost, pressPublish } from './support/composer.ts';
import { expect, test } from './support/test.ts';

test('a TIFF is published as a photo', async ({ member }) => {
  const anna = await member();
  const buffer = await plainImage(900, 600).tiff({ compression: 'lzw' }).toBuffer();
  await compose(anna.page, { name: 'D-ABYT 1985-07-14.tif', mimeType: 'image/tiff', buffer });
  await pressPublish(anna.page);
  expect(await onlyPost(anna)).toMatchObject({
    registration: 'D-ABYT',
    media: [{ width: 900, height: 600 }],
  });
});

test("a camcorder's clip is published, though the browser cannot play it", async ({ member }) => {
  const anna = await member();
  const buffer = await readFile('apps/server/src/testing/samples/camcorder.MTS');
  await compose(anna.page, { name: '00012.MTS', mimeType: '', buffer });
  await pressPublish(anna.page);
  expect((await onlyPost(anna)).media).toMatchObject([{ kind: 'video', height: 1080 }]);
});

test("a player that starts on a clip's first segments plays on into the rest", async ({ member, server }) => {
  const anna = await member();
  const content = await recording('mp4', '-f lavfi -i testsrc=s=160x90:r=25:d=16 -f lavfi -i sine=d=16');
  const id = await uploadPost(anna, {}, [{ kind: 'video', content }]);
  await onlyPost(anna);
  await server.jobsDone();
  const { page } = anna;
  // The first answer is the playlist as it stands after three segments.
  await page.route(
    '**/360.m3u8',
    async (route) =>
      route.fulfill({ body: (await (await route.fetch()).text()).split('#EXTINF', 4).join('#EXTINF') }),
    { times: 1 },
  );
  await page.goto(`/post/${id}`);
  await page.getByRole('button', { name: /abspielen/i }).click();
  const played = () =>
    page
      .locator('video')
      .evaluate(
        ({ played }: HTMLVideoElement) => played.length === 1 && played.start(0) < 0.5 && played.end(0),
      );
  await expect.poll(played, { timeout: 40_000 }).toBeGreaterThan(7);
});
