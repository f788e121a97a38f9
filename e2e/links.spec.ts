import { randomUUID } from 'node:crypto';
import { openScreen, routes } from './support/screens.ts';
import { expect, test } from './support/test.ts';

const withPart = (part: string, parameter: RegExp) =>
  routes.filter((route) => parameter.test(route)).map((route) => route.replace(parameter, part));
const editors = routes.filter((route) => route.endsWith('/edit'));

const DEAD_LINKS = [
  ...withPart('abc', /\[id\]/),
  ...withPart(randomUUID(), /\[id\]/),
  ...withPart('XXX', /\[airport\]/),
  ...editors.map((route) => `${route}?id=x`),
  '/aircraft/%3F',
  '/compose?edit=x',
  '/forum?category=x',
  '/spot/edit',
  '/no/such/page',
];

/** Each with what its screen shows all the same. */
const MANGLED_OPTIONS = {
  '/alerts/new?kind=x&value=D-ABYT&value=b': 'Alarm anlegen',
  '/compose?lat=x&registration=D-ABYT&registration=b': 'Veröffentlichen',
  '/liveries?q=a&q=b': 'Sonderlackierungen',
  '/logbook?q=a&q=b': 'Logbuch',
  '/logbook/new?day=x&registration=a&registration=b': 'Kennung',
  '/map?layer=x&spot=x&airport=MUC&airport=FRA': 'München',
  '/plan/FRA?day=nonsense': 'Sonnenaufgang',
  '/profile?view=x': 'Kalender',
};

test.describe.configure({ timeout: 300_000 });

test('a mangled or outdated link says so, and offers a way on', async ({ member }) => {
  const { page } = await member();
  const message = page.getByRole('main').getByText(/gibt es nicht/);
  const wayOn = message.locator('xpath=following-sibling::*[self::a or self::button]');
  for (const path of DEAD_LINKS) {
    await page.goto(path);
    await expect.soft(wayOn, path).toHaveText(/^(Zum Feed|Zu Heute|Alarme|Flughafen-Kanäle)$/);
  }
  await wayOn.click();
  await expect(page).toHaveTitle(/^Feed/);
});

test('a link with a mangled or repeated option still opens its screen', async ({ member }) => {
  const { page } = await member();
  for (const [path, text] of Object.entries(MANGLED_OPTIONS)) {
    await openScreen(page, path);
    await expect.soft(page.getByRole('main'), path).toContainText(text);
  }
});
