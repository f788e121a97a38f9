import { uploadPost } from '../apps/server/src/testing/posts.ts';
import { button, field } from './support/locators.ts';
import { expect, test } from './support/test.ts';

test('a followed photographer fills the Following feed, which offers their next post without a pull', async ({
  member,
  server,
}) => {
  const [anna, star, stranger] = [await member(), await member(), await member()];
  await uploadPost(star, { caption: 'Das erste' });
  await uploadPost(stranger, { caption: 'Von weit her' });
  await server.jobsDone();
  const { page } = anna;
  const posts = page.getByTestId('post').filter({ visible: true });

  await page.goto(`/member/${star.id}`);
  await button(page, 'Folgen').click();
  await expect(page.getByText('1 Follower')).toBeVisible();
  await expect.poll(async () => (await anna.api('GET /follows')).items).toHaveLength(1);
  await page.clock.install({ time: server.clock.now() });
  await page.goto('/');
  await button(page, 'Alle').click();
  await button(page, 'Gefolgt').click();
  await expect(posts).toHaveText([/Das erste/]);

  await uploadPost(star, { caption: 'Das zweite' });
  await server.jobsDone();
  await page.clock.fastForward(31_000);
  await expect(button(page, 'Neue Beiträge')).toBeVisible();
  await expect(posts).toHaveText([/Das erste/]);
  await button(page, 'Neue Beiträge').click();
  await expect(posts.filter({ hasText: 'Das zweite' })).toBeInViewport();
  await expect(button(page, 'Neue Beiträge')).toBeHidden();
});

test("a profile opens on its photos, which go into albums and the airport's best of the week", async ({
  member,
  server,
}) => {
  const [anna, ben] = [await member(), await member()];
  const id = await uploadPost(anna, { registration: 'D-ABYT', airport: 'FRA' });
  await server.jobsDone();
  await ben.api('PUT /posts/:id/like', { params: { id } });
  const { page } = anna;

  await page.goto('/profile');
  await page.getByRole('link', { name: 'D-ABYT' }).click();
  await page.getByRole('button', { name: /^Mehr/ }).first().click();
  await button(page, 'In Alben einordnen').click();
  await button(page, 'Neues Album').click();
  await field(page, 'Titel').fill('Jumbos');
  await button(page, 'Speichern').click();
  await expect(page.getByRole('switch', { name: 'Jumbos' })).toBeChecked();
  await expect(page.getByText('1 Beitrag', { exact: true }).filter({ visible: true })).toBeVisible();

  await ben.page.goto(`/member/${anna.id}`);
  await ben.page.getByRole('link', { name: /Jumbos/ }).click();
  await expect(ben.page).toHaveURL(/\/album\//);
  await expect(ben.page.getByRole('link', { name: 'D-ABYT' })).toBeVisible();
  await ben.page.goto('/airport/FRA');
  await expect(ben.page.getByRole('link', { name: 'D-ABYT' })).toBeVisible();
});
