import { flying } from '../apps/server/src/testing/sky.ts';
import { expect, test } from './support/test.ts';

test('a member adds a receiver, a moderator approves it, and the coverage shows what it hears', async ({
  member,
  server,
}) => {
  const [lena, katrin] = await Promise.all([member({ homeAirport: 'FRA' }), member({ role: 'mod' })]);

  await lena.page.goto('/receivers');
  await expect(lena.page.getByText('Noch sendet kein Empfänger')).toBeVisible();
  await lena.page.getByRole('button', { name: 'Empfänger hinzufügen' }).click();
  await lena.page.getByLabel('Name').fill('Dachantenne');
  await lena.page.getByRole('button', { name: 'Speichern' }).click();
  const line = await lena.page.getByText(/^while sleep/).innerText();
  const [, authorization = '', url = ''] = /'Authorization: (.+?)'.+'(http.+)'/.exec(line) ?? [];

  await katrin.page.goto('/admin/receivers');
  await katrin.page.getByRole('button', { name: 'Freigeben' }).click();
  await expect(katrin.page.getByText('Freigegeben')).toBeVisible();

  const standing = flying({ hex: '3c0001', flight: 'DLH1' }, 'MAD', 'FRA', '11:00')(Infinity);
  const body = JSON.stringify({ now: +server.clock.now() / 1000, aircraft: [standing] });
  expect((await fetch(url, { method: 'POST', headers: { authorization }, body })).status).toBe(204);
  await server.runScheduled('alerts.follow');

  await lena.page.reload();
  await expect(lena.page.getByText('hört 1 Flugzeug')).toBeVisible();
  await expect(lena.page.getByText('Frankfurt (FRA)')).toBeVisible();
  await expect(lena.page.getByText('Bis zum Boden', { exact: true })).toBeVisible();
});
