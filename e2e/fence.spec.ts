import { serveFences } from '../apps/server/src/features/fence/jobs.ts';
import { fakeTimetable, flight } from '../apps/server/src/testing/flights.ts';
import { approvedReceiver } from '../apps/server/src/testing/receivers.ts';
import { flying } from '../apps/server/src/testing/sky.ts';
import { expect, test } from './support/test.ts';

const timetable = fakeTimetable([
  flight('OS201', '2027-02-06T11:15:00Z', { registration: 'OE-LBO', farAirport: 'VIE' }),
  flight('LH900', '2027-02-06T11:25:00Z', { registration: 'D-AIZA', direction: 'dep', farAirport: 'LHR' }),
]);
const retroJet = flying({ hex: '440000', flight: 'AUA201', r: 'OE-LBO', t: 'A320' }, 'VIE', 'FRA', '11:02');

test.use({ community: { now: '2027-02-06T11:00:00Z', services: timetable.services } });

test('at the fence a receiver overrules the timetable, the phone buzzes, and one tap logs the aircraft', async ({
  member,
  server,
}) => {
  const { page, api } = await member({ homeAirport: 'FRA' });
  await page.addInitScript(() => {
    const note = (name: string) =>
      document.documentElement.setAttribute(name, `${document.documentElement.getAttribute(name) ?? ''}+`);
    navigator.vibrate = () => (note('data-buzzes'), true);
    navigator.wakeLock.request = async () => (
      note('data-locks'),
      { release: () => note('data-releases') } as never
    );
  });
  const device = page.locator('html');
  const receiver = await approvedReceiver(server.context, server.url);
  await server.runScheduled('sightings.scan');
  const fences = serveFences(server.context);
  try {
    await page.goto('/today');
    await page.getByRole('link', { name: 'Am Zaun' }).click();
    const next = page.getByTestId('next-pass');
    await expect(next).toContainText(/OE-LBO1\dMin\..*aus Wien.*Neu für dich.*Flugplan · vor/);
    await expect(page.getByTestId('pass')).toContainText(/D-AIZA.*nach London/);
    await expect(device).toHaveAttribute('data-locks', '+');
    await expect(device).not.toHaveAttribute('data-buzzes');

    await server.moveClock('2027-02-06T11:00:00Z');
    await receiver.push(retroJet(+server.clock.now()));
    await expect(next).toContainText(/Landung · Piste 25.*OE-LBO2Min\..*Empfänger · vor \d+ Sek\./);
    const pin = page.getByTestId('map').getByRole('button', { name: /OE-LBO/ });
    const place = await pin.locator('..').getAttribute('style');
    await expect(pin.locator('..')).not.toHaveAttribute('style', place ?? '');

    await page.getByRole('button', { name: 'Gesehen', exact: true }).click();
    await expect(next).not.toContainText('Neu für dich');
    await expect
      .poll(async () => (await api('GET /logbook/entries')).items)
      .toMatchObject([{ registration: 'OE-LBO', airport: 'FRA', flightNo: 'OS201' }]);

    await page.getByRole('button', { name: 'Was ist das?' }).click();
    const sheet = page.getByRole('dialog');
    await expect(sheet).toContainText(/OE-LBO.*km (nord)?östlich/);
    await expect(sheet.getByRole('button', { name: 'Im Logbuch' })).toBeVisible();
    await page.context().route('https://globe.adsbexchange.com/**', (route) => route.fulfill({ body: '' }));
    const opened = page.context().waitForEvent('page');
    await expect(device).toHaveAttribute('data-buzzes', '+');
    await sheet.getByRole('button', { name: 'ADS-B Exchange' }).click();
    await expect(await opened).toHaveURL('https://globe.adsbexchange.com/?icao=440000');

    await sheet.getByRole('button', { name: 'Flug öffnen' }).click();
    await expect(page.getByRole('button', { name: 'Flightradar24' })).toBeVisible();
    await expect(device).toHaveAttribute('data-releases', /\+/);
  } finally {
    await fences.stop();
  }
});

test.describe('in the demo', () => {
  test.use({ community: { demo: true } });

  test('a check-in leads to the fence', async ({ member, server }) => {
    const { page } = await member();
    const spot = await server.db
      .selectFrom('spots')
      .select('id')
      .where('airport', '=', 'FRA')
      .where('closedReason', 'is', null)
      .executeTakeFirstOrThrow();
    await page.goto(`/spot/${spot.id}`);
    await page.getByRole('button', { name: 'Einchecken' }).click();
    await page.getByRole('link', { name: /Am Zaun/ }).click();
    await expect(page.getByTestId('next-pass')).toContainText('Demo');
  });
});
