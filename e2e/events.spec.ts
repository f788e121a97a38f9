import { readFile } from 'node:fs/promises';
import { expect, test } from './support/test.ts';

test('an event is planned, joined, saved to a calendar and cancelled', async ({ member }) => {
  const [anna, ben] = await Promise.all([member({ homeAirport: 'FRA' }), member({ displayName: 'Ben' })]);
  await anna.page.goto('/events');
  await anna.page.getByRole('link', { name: 'Event planen' }).first().click();
  await anna.page.getByLabel('Titel').fill('Frühschicht, mit Kaffee');
  await anna.page.getByRole('textbox', { name: 'Beginn' }).fill('2026-10-25');
  await anna.page.getByLabel('Treffpunkt').fill('Zeppelinheim');
  await anna.page.getByRole('button', { name: 'Auf der Karte markieren' }).click();
  await anna.page.getByRole('button', { name: 'Ort übernehmen' }).click();
  await anna.page.getByRole('button', { name: 'Event planen' }).click();
  await expect(anna.page.getByText('10:00 – 14:00')).toBeVisible();
  await expect(anna.page.getByRole('button', { name: 'Route' })).toBeVisible();

  await ben.page.goto('/events');
  await ben.page.getByRole('link', { name: /Frühschicht/ }).click();
  await ben.page.getByText('Vielleicht').click();
  await expect(ben.page.getByRole('link', { name: /Ben.*Vielleicht/ })).toBeVisible();
  const download = ben.page.waitForEvent('download');
  await ben.page.getByRole('button', { name: 'In den Kalender' }).click();
  // The clocks went back that night, so ten in Berlin is nine in UTC.
  expect(await readFile(await (await download).path(), 'utf8')).toContain('DTSTART:20261025T090000Z');

  await anna.page.getByRole('button', { name: 'Mehr' }).click();
  await anna.page.getByText('Event absagen').click();
  await anna.page.getByRole('button', { name: 'Event absagen' }).click();
  await ben.page.goto('/inbox');
  await expect(ben.page.getByText('Abgesagt: Frühschicht, mit Kaffee').first()).toBeVisible();
});
