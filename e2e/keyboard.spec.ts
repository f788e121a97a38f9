import type { Locator } from '@playwright/test';
import { PHONE, WIDE } from './support/browser.ts';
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
test.describe.configure({ timeout: 300_000 });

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

test('the focus follows to a screen and back, stays in a sheet, and returns from one that a menu opened', async ({
  member,
}) => {
  const { page } = await member({}, WIDE);
  const dialog = page.getByRole('dialog');
  await page.goto('/community');
  const polls = page.getByRole('link', { name: /^Umfragen/ });
  await press(polls);
  await expect(page.locator(':focus').getByRole('heading')).toHaveText('Umfragen');
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Zurück' })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(polls).toBeFocused();

  await page.goto('/');
  const more = page.getByRole('main').getByRole('button', { name: 'Mehr' }).first();
  await press(more);
  await press(dialog.getByRole('button', { name: 'Melden' }));
  await expect(dialog.getByRole('radiogroup')).toBeVisible();
  for (let stop = 0; stop < 20; stop++) {
    await page.keyboard.press('Tab');
    await expect(dialog.locator(':focus:not([aria-hidden])')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(more).toBeFocused();
});

test('the pins of a map can be skipped, or reached and opened', async ({ member }) => {
  const { page } = await member({ homeAirport: 'FRA' }, WIDE);
  await page.goto('/map?layer=places');
  await press(page.getByRole('button', { name: 'Pins überspringen' }));
  await page.keyboard.press('Tab');
  await expect(page.getByRole('main').locator(':focus')).toBeVisible();
  await expect(page.getByTestId('map').locator(':focus')).toHaveCount(0);

  await page.goto('/map');
  const pin = page.getByTestId('map').getByRole('button', { name: 'Feldweg am Weiher' }).first();
  await press(pin);
  await expect(page.getByRole('button', { name: 'Route' })).toBeVisible();
});

test('a list reads from top to bottom after it has reused its rows', async ({ member }) => {
  const { page } = await member({}, WIDE);
  await page.goto('/');
  const feed = page.getByTestId('feed');
  // In one step, since a row may be reused between being found and being read.
  const order = () =>
    feed.evaluate((list) =>
      [...list.querySelectorAll('[data-index]')].map((cell) => Number(cell.dataset.index)),
    );
  await feed.locator('[data-index]').first().hover();
  for (const [distance, arrived] of [
    [600, (indexes) => indexes.includes(9)],
    [-600, (indexes) => indexes.includes(0)],
  ]) {
    await expect
      .poll(() => page.mouse.wheel(0, distance).then(order).then(arrived), { intervals: [50] })
      .toBe(true);
    const indexes = await order();
    expect(indexes).toEqual(indexes.toSorted((a, b) => a - b));
  }
});

test('days and times are typed or picked day first and with 24 hours, also in an American browser', async ({
  member,
}) => {
  const { page } = await member({ language: 'en' }, { ...WIDE, locale: 'en-US' });
  await page.goto('/event/edit');
  const start = page.getByRole('group').first();
  const [day, time] = [start.getByRole('textbox').first(), start.getByRole('textbox').last()];
  await day.fill('3/11');
  await time.fill('2:05 pm');
  await expect(day).toHaveValue('03/11/2026');
  await day.fill('31/11/2026');
  await expect(time).toHaveValue('14:05');

  const calendar = start.getByRole('button', { name: 'Open calendar' });
  await tabTo(calendar);
  await expect(start.getByRole('alert')).toHaveText('Please use DD/MM/YYYY.');
  await page.keyboard.press('Enter');
  await press(page.getByRole('button', { name: /24 October/ }));
  await expect(day).toHaveValue('24/10/2026');
  await expect(calendar).toBeFocused();
});

test('a wide form is a dialog above its screen, holds the focus, and asks before Escape discards it', async ({
  member,
}) => {
  const { page } = await member({}, WIDE);
  const form = page.getByTestId('form-dialog');
  const question = page.getByRole('dialog');
  await page.goto('/trips');
  const opener = page.getByRole('link', { name: 'Flug eintragen' }).last();
  await press(opener);
  await write(form.getByRole('textbox', { name: 'Flugnummer' }), 'LH 400');
  await expect(page.getByText('Community-Flüge')).toBeVisible();
  const lastLine = (await form.getByText('Den Flug sehen alle').boundingBox())!;
  const save = (await form.getByRole('button', { name: 'Speichern' }).boundingBox())!;
  expect(save.y - lastLine.y).toBeLessThan(80);
  for (let stop = 0; stop < 20; stop++) {
    await page.keyboard.press('Tab');
    expect(await page.locator(':focus').count()).toBe(await form.locator(':focus').count());
  }

  await page.keyboard.press('Escape');
  await expect(question).toContainText('Eingaben verwerfen?');
  await page.keyboard.press('Escape');
  await expect(question).toBeHidden();
  await page.setViewportSize(PHONE.viewport);
  await expect(page.getByText('Community-Flüge')).toBeHidden();
  await page.setViewportSize(WIDE.viewport);
  await expect(page.getByText('Community-Flüge')).toBeVisible();
  await expect(form.getByRole('textbox', { name: 'Flugnummer' })).toHaveValue('LH 400');
  await page.keyboard.press('Escape');
  await press(question.getByRole('button', { name: 'Verwerfen' }));
  await expect(form).toBeHidden();
  await expect(opener).toBeFocused();
});

test('tabs and radio buttons are one stop each, and arrows choose among them', async ({ member }) => {
  const { page } = await member({}, WIDE);
  await page.goto('/profile');
  await tabTo(page.getByRole('tab', { name: 'Fotos' }));
  for (const [key, name] of [
    ['ArrowLeft', 'Sammlung'],
    ['ArrowRight', 'Fotos'],
    ['ArrowRight', 'Kalender'],
  ]) {
    await page.keyboard.press(key);
    await expect(page.getByRole('tab', { name, selected: true })).toBeFocused();
  }

  await page.goto('/trip/edit');
  await press(page.getByRole('radio', { name: 'Nur Freunde' }), 'ArrowDown');
  await expect(page.getByRole('radio', { name: 'Alle Mitglieder', checked: true })).toBeFocused();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('button', { name: 'Speichern' })).toBeFocused();
});
