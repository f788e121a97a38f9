import { randomUUID } from 'node:crypto';
import { fakeTimetable } from '../apps/server/src/testing/flights.ts';
import { pushRecorder } from '../apps/server/src/testing/push-recorder.ts';
import { openListening } from './support/broadcasts.ts';
import { expect, test } from './support/test.ts';

const flight = (registration, scheduledAt, more = {}) => ({
  registration,
  airline: 'Lufthansa',
  type: 'B748',
  airport: 'FRA',
  direction: 'arr',
  scheduledAt,
  ...more,
});
const board = [
  flight('D-ABYT', '2026-10-10T13:00:00Z'),
  flight('D-ABYA', '2026-10-11T08:30:00Z'),
  flight('D-ABYC', '2026-10-11T08:45:00Z'),
];
const pushes = pushRecorder();

test.use({ community: { services: [pushes.service, ...fakeTimetable(board).services] } });
test.beforeEach(() => void pushes.take());

const addRule = (member, body) =>
  member.api('PUT /alerts/rules/:id', {
    params: { id: randomUUID() },
    body: { kind: 'registration', ...body },
  });

async function createInBrowser(page, registration) {
  await page.getByRole('button', { name: 'Neuer Alarm' }).click();
  await page.getByRole('textbox', { name: 'Kennung' }).fill(registration);
  await page.getByRole('button', { name: 'Alarm anlegen' }).click();
}

async function scan(server) {
  await server.runScheduled('sightings.scan');
  await server.jobsDone();
}

test('acceptance 7: a fourth active rule is blocked with a premium prompt', async ({
  member,
  browserErrors,
}) => {
  const lena = await member({ homeAirport: 'FRA' });
  const { page } = lena;
  for (const value of ['D-AIMA', 'D-AIMB']) await addRule(lena, { value });
  await page.goto('/alerts');
  await createInBrowser(page, 'daimc');
  await expect(page.getByText('3 von 3 aktiv')).toBeVisible();

  await page.getByRole('button', { name: 'Neuer Alarm' }).click();
  await expect(page.getByText('Mehr Alarme mit Premium')).toBeVisible();

  // A link from a flight goes straight to the form, and there the server refuses.
  await page.goto('/alerts/new?kind=registration&value=D-AIMD');
  await page.getByRole('button', { name: 'Alarm anlegen' }).click();
  await page.getByRole('button', { name: 'Premium ansehen' }).click();
  await expect(page).toHaveURL('/premium');
  expect((await lena.api('GET /alerts/rules')).rules.map(({ value }) => value)).not.toContain('D-AIMD');
  browserErrors.splice(0, Infinity, ...browserErrors.filter((error) => !error.includes('422')));
});

test('a paused fourth rule stays off behind the premium prompt', async ({ member }) => {
  const lena = await member();
  const paused = await addRule(lena, { value: 'D-AIMZ' });
  await lena.api('DELETE /alerts/rules/:id/active', { params: paused });
  for (const value of ['D-AIMA', 'D-AIMB', 'D-AIMC']) await addRule(lena, { value });
  const { page } = lena;
  await page.goto('/alerts');
  await page.getByLabel('D-AIMZ aktiv').click();
  await expect(page.getByText('Mehr Alarme mit Premium')).toBeVisible();
  await expect(page.getByLabel('D-AIMZ aktiv')).not.toBeChecked();
});

test('acceptance 8: a sighting three hours out gives one push, and a second scan none', async ({
  member,
  server,
}) => {
  const lena = await member();
  const { page } = lena;
  await pushes.addPhone(lena);
  await openListening(lena, '/alerts');
  await createInBrowser(page, 'dabyt');
  await expect(page.getByTestId('rule')).toContainText('4 Std. vorher');

  await scan(server);
  await expect(page.getByTestId('alert')).toContainText('Landet 15:00 in FRA');
  expect(pushes.take()).toMatchObject([{ alerts: [{ change: 'new', registration: 'D-ABYT' }] }]);

  await scan(server);
  expect(pushes.take()).toEqual([]);
  await page.goto('/inbox');
  await page.getByTestId('notification').click();
  await expect(page).toHaveURL(/\/flight\//);
  await expect(page.getByText('D-ABYT').filter({ visible: true }).first()).toBeVisible();
});

test('acceptance 9: alerts at 23:00 arrive at 07:00 as one push', async ({ member, server }) => {
  const lena = await member();
  const { page } = lena;
  await pushes.addPhone(lena);
  for (const value of ['D-ABYA', 'D-ABYC']) await addRule(lena, { value, leadHours: 12 });
  await server.moveClock('2026-10-10T21:00:00Z');
  await scan(server);
  await page.goto('/alerts');
  await expect(page.getByText('22:00–07:00')).toBeVisible();
  await expect(page.getByText('2 Alarme warten bis 07:00.')).toBeVisible();
  await expect(page.getByText('steht ab 07:00 hier')).toBeVisible();

  await server.moveClock('2026-10-11T04:00:00Z');
  await scan(server);
  expect(pushes.take()).toEqual([]);

  await server.moveClock('2026-10-11T05:00:00Z');
  await scan(server);
  expect(pushes.take()).toMatchObject([{ title: '2 Alarme' }]);
  await page.reload();
  await expect(page.getByTestId('alert')).toHaveText([/D-ABYA.*07:0\d/, /D-ABYC.*07:0\d/]);
});

test('a new rule offers push once, where it is not yet on', async ({ member }) => {
  const { page } = await member({ homeAirport: 'FRA' }, { permissions: ['notifications'] });
  await page.route('**/push/key', (route) => route.fulfill({ json: { publicKey: 'key' } }));
  await page.goto('/alerts');
  await createInBrowser(page, 'daima');
  await page
    .getByRole('dialog', { name: 'Alarme per Push?' })
    .getByRole('button', { name: 'Abbrechen' })
    .click();
  await createInBrowser(page, 'daimb');
  await expect(page.getByText('2 von 3 aktiv')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a rule is narrowed, paused and deleted', async ({ member, server }) => {
  const { page } = await member();
  await scan(server);
  await server.moveClock({ hours: 4 });
  await page.goto('/alerts/new?kind=type&value=Boeing 747&airport=FRA');
  await expect(page.getByText('hätte diese Regel 1 Alarm ausgelöst')).toBeVisible();
  await page.getByRole('button', { name: 'Ausnahme hinzufügen' }).click();
  await page.getByRole('dialog').getByRole('tab', { name: 'Kennung' }).click();
  await page.getByRole('textbox', { name: 'Kennung' }).fill('dabyt');
  await page.getByRole('button', { name: 'Ausnehmen' }).click();
  await expect(page.getByText('hätte diese Regel 0 Alarme ausgelöst')).toBeVisible();
  await page.getByRole('button', { name: 'Eine Stunde mehr' }).click();
  await page.getByRole('tab', { name: 'Ankunft' }).click();
  await page.getByRole('switch', { name: 'Weck mich' }).click();
  await page.getByRole('button', { name: 'Alarm anlegen' }).click();

  const rule = page.getByTestId('rule');
  await expect(rule).toContainText('FRA · 5 Std. vorher · nur Ankünfte · ohne D-ABYT · weckt dich');
  await page.getByRole('switch', { name: 'Boeing 747 aktiv' }).click();
  await expect(rule).toContainText('pausiert');
  await rule.click();
  await page.getByRole('button', { name: 'Alarm löschen' }).click();
  await page.getByRole('button', { name: 'Löschen', exact: true }).click();
  await expect(page.getByText('Sag uns, worauf du wartest.')).toBeVisible();
});

test('the military is found among the types, and the home rule has a switch for each special', async ({
  member,
}) => {
  const lena = await member({ homeAirport: 'FRA' });
  const { page } = lena;
  await page.goto('/alerts/new?kind=type');
  await page.getByRole('button', { name: /^Typ/ }).click();
  await page.getByLabel('Modell oder Code').fill('Militär');
  await page.getByRole('button', { name: /^Staat und Militär/ }).click();
  await expect(page.getByLabel('Staat und Militär')).toBeChecked();
  await page.getByRole('button', { name: 'Alarm anlegen' }).click();

  await page.getByRole('link', { name: /^Alles Besondere/ }).click();
  await expect(page.getByLabel('Ohne Stammgäste')).toBeChecked();
  await page.getByLabel('Sticker', { exact: true }).click();
  await page.getByRole('button', { name: 'Speichern' }).click();
  await expect(page.getByTestId('rule')).toHaveText([
    /^Volle Lackierungen, Staat und Militär/,
    /^Staat und Militär/,
  ]);
});

test('a flight number is refused as a registration, with the reason', async ({ member, browserErrors }) => {
  const { page } = await member();
  await page.goto('/alerts');
  await createInBrowser(page, 'EK412');
  await expect(page.getByText('Das ist eine Flugnummer.').first()).toBeVisible();
  browserErrors.splice(0, Infinity, ...browserErrors.filter((error) => !error.includes('422')));
});
