import { provide } from '../apps/server/src/core/context.ts';
import { languageModel } from '../apps/server/src/services/language-model/index.ts';
import { recording } from '../apps/server/src/testing/media.ts';
import { expect, test } from './support/test.ts';

async function complete({ prompt }) {
  if (JSON.parse(prompt).question === 'Und morgen?') throw new Error('The model is down');
  return 'Stell dich an die 25L.';
}
test.use({ community: { services: [provide(languageModel, { complete })] } });

test('the lounge counts down, opens with the uploaded show, and carries chat and questions', async ({
  member,
  server,
}) => {
  const [admin, anna] = await Promise.all([member({ role: 'admin' }), member()]);
  await admin.page.goto('/admin/lounge');
  for (const [button, name, buffer] of [
    ['Video hochladen', 'Abend.mp4', await recording('mp4', '-f lavfi -i testsrc=d=2:s=160x90')],
    ['Musik hochladen', 'Rollweg.wav', await recording('wav', '-f lavfi -i sine=d=4')],
  ]) {
    const chooser = admin.page.waitForEvent('filechooser');
    await admin.page.getByRole('button', { name: button }).click();
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
  }
  await expect(admin.page.getByText('Musik', { exact: true })).toBeVisible({ timeout: 60_000 });
  await admin.page.getByRole('link', { name: 'Lounge ansehen' }).click();
  await expect(admin.page.getByText('Vorschau für Admins')).toBeVisible();

  await anna.page.goto('/lounge');
  await expect(anna.page.getByRole('timer')).toHaveText(/^06:5\d:\d\d$/);
  await server.moveClock({ hours: 7 });
  await expect(anna.page.getByText('Rollweg')).toBeVisible();
  await expect
    .poll(() => anna.page.locator('video').evaluate((video) => !video.paused && video.videoWidth))
    .toBe(160);

  // The browser's picker needs a TV, so its answers are played as the Remote Playback API specifies them.
  const video = anna.page.locator('video');
  async function cast(refusal?) {
    await video.evaluate(({ remote }, name) => {
      remote.prompt = async () => {
        if (name) throw new DOMException('', name);
        remote.dispatchEvent(new Event('connect'));
      };
    }, refusal);
    await anna.page.getByRole('button', { name: 'Auf den Fernseher' }).click();
  }
  await cast('NotFoundError');
  await expect(anna.page.getByText('Dieser Browser findet keinen Fernseher.')).toBeVisible();
  await expect(video).toHaveJSProperty('muted', true);
  await cast();
  await expect(video).toHaveJSProperty('muted', false);
  await video.evaluate(({ remote }) => remote.dispatchEvent(new Event('disconnect')));
  await expect(video).toHaveJSProperty('muted', true);

  await admin.page.getByRole('textbox', { name: 'Nachricht' }).fill('Guten Abend');
  await admin.page.keyboard.press('Enter');
  await expect(anna.page.getByText('Guten Abend')).toBeVisible();

  await anna.page.getByText('KI-Spotter', { exact: true }).click();
  for (const [question, answer] of [
    ['Wo stehe ich?', 'Stell dich an die 25L.'],
    ['Und morgen?', 'Der KI-Spotter ist nicht erreichbar.'],
  ]) {
    await anna.page.getByLabel('Frag den KI-Spotter').fill(question);
    await anna.page.getByRole('button', { name: 'Fragen' }).click();
    await expect(anna.page.getByText(answer)).toBeVisible();
    await expect(anna.page.getByText('Heute noch 9 Fragen')).toBeVisible();
  }
});
