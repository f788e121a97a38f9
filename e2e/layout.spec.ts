import { setTextSize, WIDE } from './support/browser.ts';
import { openScreen } from './support/screens.ts';
import { expect, test } from './support/test.ts';

test('a wide screen does not move aside when the navigation appears', async ({ member }) => {
  const { page } = await member({}, WIDE);
  const answer = Promise.withResolvers();
  await page.route('**/api/me', (route) => answer.promise.then(() => route.continue()));
  await page.goto('/settings/data');
  const main = page.getByRole('main');
  await expect(main).toBeVisible();
  const waiting = await main.boundingBox();
  answer.resolve(true);
  await expect(page.getByRole('heading', { name: 'Deine Daten' })).toBeVisible();
  await expect(page.getByRole('navigation')).toBeVisible();
  expect(await main.boundingBox()).toEqual(waiting);
});

test('an upright tablet shows a map above its panel, and a wider window beside it', async ({ member }) => {
  const { page } = await member({}, { viewport: { width: 820, height: 1180 } });
  await openScreen(page, '/today');
  const handle = page.getByRole('button', { name: 'Liste vergrößern' });
  await expect(handle).toBeVisible();
  await page.setViewportSize({ width: 1180, height: 820 });
  await expect(handle).toBeHidden();
});

test('large text breaks a long word at its joint', async ({ member }) => {
  const { page } = await member({}, { viewport: { width: 360, height: 740 } });
  await setTextSize(page, 200);
  await openScreen(page, '/settings');
  expect(await page.getByText('Nutzungsbedingungen').textContent()).toBe('Nutzungs\u00adbedingungen');
});
