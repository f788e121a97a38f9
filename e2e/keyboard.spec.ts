import type { Locator } from '@playwright/test';
import { WIDE } from './support/browser.ts';
import { expect, test } from './support/test.ts';

const MOST_STOPS = 80;

/** Presses Tab until the control has the focus. */
async function tabTo(control: Locator) {
  await expect(control).toBeVisible();
  const hasFocus = () => control.evaluate((element) => element === element.ownerDocument.activeElement);
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus()); stop++)
    await control.page().keyboard.press('Tab');
  await expect(control).toBeFocused();
}

async function press(control: Locator, key = 'Enter') {
  await tabTo(control);
  await expect(control).toHaveCSS('outline-width', '2px');
  await control.page().keyboard.press(key);
}

async function write(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(text);
}

test.use({ ...WIDE, community: { demo: true } });

test('a member likes, comments, sets an alert and pauses it, by keyboard alone', async ({ member }) => {
  const { page, api } = await member({ homeAirport: 'FRA' }, WIDE);
  const link = (name: string | RegExp) => page.getByRole('link', { name }).first();
  const button = (name: string | RegExp) => page.getByRole('button', { name }).first();
  await page.goto('/');
  await press(button(/Gefällt mir/), 'Space');
  await expect(button(/Gefällt mir/)).toHaveAttribute('aria-pressed', 'true');
  await press(link(/Kommentar/));
  await write(page.getByRole('textbox', { name: 'Kommentar schreiben' }), 'Schönes Licht');
  await press(button('Senden'));
  await expect(page.getByRole('textbox', { name: 'Kommentar schreiben' })).toBeEmpty();
  await expect(page.getByText('Schönes Licht')).toBeVisible();

  await press(page.getByRole('navigation').getByText('Heute').locator('xpath=ancestor::a'));
  await press(page.getByRole('main').getByTestId('sighting').first());
  await press(button('Alarm setzen'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button('Alarm setzen')).toBeFocused();

  await page.goto('/alerts');
  await press(button('Neuer Alarm'));
  await write(page.getByRole('textbox', { name: 'Kennung' }), 'D-ABYT');
  await press(button('Alarm anlegen'));
  await press(page.getByRole('switch', { name: /D-ABYT/ }), 'Space');
  await expect
    .poll(async () => (await api('GET /alerts/rules')).rules.find(({ value }) => value === 'D-ABYT'))
    .toMatchObject({ active: false });
});
