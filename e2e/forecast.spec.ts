import { storeLegs } from '../apps/server/src/features/legs/index.ts';
import { simulatedWeather } from '../apps/server/src/services/weather/simulated.ts';
import { expect, test } from './support/test.ts';

const MINUTE_MS = 60_000;
const DAY_MINUTES = 24 * 60;

/** Each day for two weeks, the retro jet has left Frankfurt an hour before this time of day and come straight back. */
function shuttle(now: Date) {
  const after = (minutes: number) =>
    minutes > 0 ? null : new Date(+now + minutes * MINUTE_MS).toISOString();
  const leg = (callsign: string, from: string, to: string, minutes: number) => ({
    registration: 'OE-LBO',
    typeIcao: 'A320',
    callsign,
    flightNo: null,
    from,
    to,
    takeOff: after(minutes),
    landing: after(minutes + 80),
    takeOffRunway: null,
    landingRunway: null,
  });
  return Array.from({ length: 15 }, (_, ago) => [
    leg('AUA202', 'FRA', 'VIE', -60 - ago * DAY_MINUTES),
    leg('AUA203', 'VIE', 'FRA', 75 - ago * DAY_MINUTES),
  ])
    .flat()
    .filter(({ takeOff }) => takeOff);
}

test('Today shows a livery that is likely to be back, and why', async ({ member, server }) => {
  await storeLegs(server.db, shuttle(server.clock.now()));
  await server.runScheduled('sightings.scan');
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/today');
  await expect(page.getByTestId('sighting').first()).toContainText('OE-LBO');
  await expect(page.getByText(/nach VIE gestartet, kommt meist direkt zurück/).first()).toBeVisible();
});

test('a member compares airports for the week, finds them again, and opens a day', async ({
  member,
  server,
}) => {
  const now = server.clock.now();
  await storeLegs(server.db, shuttle(now));
  const outlooks = ['FRA', 'MUC'].map((airport) => ({
    airport,
    periods: JSON.stringify(simulatedWeather(now, airport).outlook),
    checkedAt: now.toISOString(),
    dueAt: now.toISOString(),
  }));
  await server.db.insertInto('airportOutlooks').values(outlooks).execute();
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/today');
  await page.getByRole('link', { name: 'Woche', exact: true }).click();
  await page.getByRole('button', { name: 'Flughafen', exact: true }).click();
  await page.getByText('München', { exact: true }).first().click();
  await expect(page.getByRole('link', { name: /^MUC, Sonntag.*Wind aus/ })).toBeVisible();
  await page.getByRole('button', { name: 'Entfernen: MUC' }).click();
  await expect(page).toHaveURL(/airports=FRA(?!.*MUC)/);
  await page.goto('/week?airports=VIE,ZRH');
  await expect(page.getByRole('button', { name: 'Entfernen: ZRH' })).toBeVisible();
  await page.goto('/week');
  await expect(page.getByRole('button', { name: 'Entfernen: FRA' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Entfernen: (MUC|ZRH)/ })).toHaveCount(0);

  await page
    .getByRole('link', { name: /^FRA, Sonntag.*Landungen wohl auf.*meist 1 Sonderlackierung/ })
    .click();
  await expect(page).toHaveURL(/\/plan\/FRA\?day=/);
  await expect(page.getByRole('img', { name: /Wind aus/ })).toHaveCount(3);
  await expect(page.getByRole('link', { name: /OE-LBO.*in 2 von 2 Wochen/ })).toBeVisible();
});
