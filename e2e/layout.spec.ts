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

test('installed on a phone, the app keeps clear of the notch and the home bar', async ({ member }) => {
  const { page } = await member({}, { viewport: { width: 390, height: 844 } });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } });
  await openScreen(page, '/settings');
  const title = (await page.getByRole('heading', { name: 'Einstellungen' }).boundingBox())!;
  const tab = (await page.getByRole('link', { name: 'Profil', exact: true }).last().boundingBox())!;
  expect([title.y >= 59, tab.y + tab.height <= 844 - 34]).toEqual([true, true]);
});

test("a map's panel follows a drag of its handle, and stays at the nearest stop", async ({ member }) => {
  const { page } = await member({}, { viewport: { width: 390, height: 844 } });
  await openScreen(page, '/today');
  const handle = page.getByTestId('panel-grip').getByRole('button');
  const top = async () => (await handle.boundingBox())!.y;
  const atRest = await top();
  await page.mouse.move(195, atRest + 12);
  await page.mouse.down();
  await page.mouse.move(195, atRest + 240, { steps: 24 });
  await expect.poll(top).toBeGreaterThan(atRest + 200);
  await page.mouse.up();
  await expect.poll(top).toBeCloseTo(atRest + 0.45 * 844 - 96, -1);
  await page.waitForTimeout(500);
  await handle.click();
  await expect.poll(top).toBeCloseTo(atRest, -1);
});

test("the whole screen follows the system's theme, also while the window is being resized", async ({
  member,
}) => {
  const { page } = await member();
  await page.goto('/settings');
  await expect(page.getByText('Heimatflughafen')).toBeVisible();
  const hasInk = (ink: string) =>
    page.$$eval(
      '[dir=auto]',
      (texts, ink) => texts.some((text) => getComputedStyle(text).color === ink),
      ink,
    );
  await page.evaluate(() => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => port2.postMessage(visualViewport?.dispatchEvent(new Event('resize')));
    port2.postMessage(null);
  });
  const inks = { dark: 'rgb(242, 245, 249)', light: 'rgb(14, 23, 34)' };
  for (const colorScheme of ['light', 'dark', 'light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => hasInk(inks[colorScheme === 'dark' ? 'light' : 'dark'])).toBe(false);
  }
});
