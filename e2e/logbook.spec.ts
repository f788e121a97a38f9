import { readFile } from 'node:fs/promises';
import { expect, test } from './support/test.ts';

async function choose(page, text) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Datei wählen' }).click();
  await (
    await chooser
  ).setFiles({ name: 'liste.csv', mimeType: 'text/csv', buffer: Buffer.from(text, 'latin1') });
}
const button = (page, name) => page.getByRole('button', { name, exact: true }).filter({ visible: true });

test('several registrations are logged at once, then found, edited, exported and deleted', async ({
  member,
}) => {
  const { page } = await member({ homeAirport: 'FRA' });
  await page.goto('/logbook');
  await button(page, 'Sichtungen eintragen').first().click();
  await page.getByLabel('Kennungen').fill('dabyn hb jmj, 54+01');
  await button(page, '3 Flugzeuge eintragen').click();
  await expect(page.getByText('3 Einträge · 3 Flugzeuge')).toBeVisible();

  await page.getByLabel('Kennung, Flughafen, Typ, Notiz').fill('747');
  await expect(page.getByTestId('entry')).toHaveCount(1);
  await page.getByTestId('entry').click();
  await page.getByRole('button', { name: 'Flughafen: FRA' }).click();
  await page.getByLabel('Stadt, Name oder Code').fill('heathrow');
  await page.getByText('London Heathrow').click();
  await page.getByLabel('Notiz', { exact: true }).fill('Gegenlicht');
  await button(page, 'Speichern').click();
  await expect(page.getByRole('link', { name: /D-ABYN.*Gegenlicht.*LHR/ })).toBeVisible();

  const download = page.waitForEvent('download');
  await button(page, 'Export').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'D-ABYN;2026-10-10;;LHR;B748;DLH;;Gegenlicht',
  );

  await page.getByTestId('entry').click();
  await button(page, 'Löschen').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Löschen' }).click();
  await expect(page.getByText('2 Einträge · 2 Flugzeuge')).toBeVisible();
});

test('a slip is mended before the line is sent, and its location can be set and removed', async ({
  member,
}) => {
  const { page, api } = await member({ homeAirport: 'FRA' });
  const entries = async () => (await api('GET /logbook/entries')).items;
  await page.route('**/logbook/entries', (route) => route.abort());
  await page.goto('/logbook/new?registration=D-ABYM');
  await button(page, '1 Flugzeug eintragen').click();
  await page.getByTestId('entry').click();
  await page.getByLabel('Kennung', { exact: true }).fill('D-ABYN');
  await button(page, 'Ort hinzufügen').click();
  await button(page, 'Ort übernehmen').click();
  await button(page, 'Speichern').click();
  await expect(page.getByTestId('entry')).toContainText('D-ABYN');

  await page.unrouteAll();
  await page.reload();
  await expect
    .poll(entries)
    .toMatchObject([{ registration: 'D-ABYN', type: 'B748', location: { lat: expect.closeTo(50, 0) } }]);
  await page.goto(`/logbook/${(await entries())[0].id}`);
  await button(page, 'Ort entfernen').click();
  await button(page, 'Speichern').click();
  await expect.poll(entries).toMatchObject([{ location: null }]);
});

test('an import asks about its dates, takes a new mapping, adds nothing twice and is undone', async ({
  member,
}) => {
  const { page, api } = await member();
  const file =
    'Kennung;Datum;Ort;Wetter\ndabyt;03/08/2011;München;schön\n???;01/02/2024;FRA;\nhbjmj;01/02/2024;ZRH;Regen';
  await page.goto('/logbook/import');
  for (const outcome of ['2 Einträge importiert.', '2 standen schon im Logbuch.']) {
    await choose(page, file);
    await button(page, '3. Aug. 2011').click();
    await expect(page.getByText('Die Kennung fehlt.')).toBeVisible();
    await page.getByRole('button', { name: /Wetter/ }).click();
    await page.getByRole('dialog').getByText('Notiz').click();
    await button(page, '2 Einträge importieren').click();
    await expect(page.getByText(outcome)).toBeVisible();
    await page.reload();
  }
  expect((await api('GET /logbook/entries')).items).toMatchObject([
    { registration: 'HB-JMJ', day: '2024-02-01' },
    { registration: 'D-ABYT', day: '2011-08-03', airport: 'MUC', note: 'schön' },
  ]);

  await page.goto('/profile?view=calendar');
  await button(page, 'Zum letzten Eintrag').click();
  await expect(page.getByText('HB-JMJ')).toBeVisible();

  await page.goto('/logbook/import');
  await button(page, 'Rückgängig').click();
  await button(page, 'Einträge löschen').click();
  await expect(page.getByText('Import rückgängig gemacht')).toBeVisible();
  expect((await api('GET /logbook/totals')).entries).toBe(0);
});

test('the empty calendar leads to the import, which takes a dropped file', async ({ member }) => {
  const { page } = await member();
  await page.goto('/profile');
  await page.getByRole('link', { name: 'Logbuch importieren' }).click();
  await expect(page.getByRole('button', { name: 'Datei wählen' })).toBeVisible();
  await page.evaluate(() => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['Kennung;Datum;Zeit\nD-ABYT;3.8.2011;09:50'], 'liste.csv'));
    document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
  });
  await button(page, '1 Eintrag importieren').click();
  await button(page, 'Zum Logbuch').click();
  await page.getByRole('link', { name: /D-ABYT/ }).click();
  await expect(page.getByRole('textbox', { name: 'Uhrzeit' })).toHaveValue('09:50');
});

test('"Seen it" logs a flight with one tap while offline', async ({ member, server }) => {
  const { page, api } = await member();
  const at = '2026-10-10T12:05:00Z';
  await server.db
    .insertInto('sightings')
    .values({
      id: crypto.randomUUID(),
      airport: 'FRA',
      direction: 'arr',
      scheduledAt: at,
      registration: 'D-ABYN',
      registrationKey: 'DABYN',
      flightNo: 'LH401',
      source: 'file',
    })
    .execute();
  await page.goto('/board/FRA');
  await expect(page.getByText('Neu', { exact: true })).toBeVisible();

  await page.context().setOffline(true);
  await button(page, 'D-ABYN gesehen').click();
  await expect(button(page, 'D-ABYN doch nicht gesehen')).toBeVisible();
  await expect(page.getByText('Neu', { exact: true })).toBeHidden();
  await page.context().setOffline(false);
  await expect
    .poll(async () => (await api('GET /logbook/entries')).items)
    .toMatchObject([
      { registration: 'D-ABYN', day: '2026-10-10', time: '14:05:00', airport: 'FRA', flightNo: 'LH401' },
    ]);

  await button(page, 'D-ABYN doch nicht gesehen').click();
  await button(page, 'Abbrechen').click();
  await page.goto(`/flight/${(await api('GET /logbook/entries')).items[0].id}`);
  await page.getByRole('link', { name: 'Im Logbuch' }).click();
  await expect(page.getByLabel('Flugnummer')).toHaveValue('LH401');

  await page.goto('/board/FRA');
  await button(page, 'D-ABYN doch nicht gesehen').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Löschen' }).click();
  await expect.poll(async () => (await api('GET /logbook/totals')).entries).toBe(0);
});

test("a wide screen shows a sortable table, and a file's other columns can be edited", async ({ member }) => {
  const { page, api } = await member({}, { viewport: { width: 1400, height: 900 } });
  await page.goto('/logbook/import');
  await choose(page, 'Kennung;Datum;c/n;Einheit\n54+01;13.5.2019;18;LTG 62\n46+23;14.5.2019;4323;TLG 51');
  await button(page, '2 Einträge importieren').click();
  await button(page, 'Zum Logbuch').click();
  const rows = page.getByTestId('entry').filter({ visible: true });
  await expect(rows).toHaveText([/46\+23.*4323.*TLG 51/, /54\+01/]);
  await page.getByRole('button', { name: /c\/n/ }).click();
  await expect(rows).toHaveText([/54\+01/, /46\+23/]);

  await rows.first().click();
  await page.getByLabel('Einheit').fill('LTG 63');
  await button(page, 'Speichern').click();
  await expect
    .poll(async () => (await api('GET /logbook/entries')).items[1])
    .toMatchObject({ msn: '18', extras: [{ title: 'Einheit', value: 'LTG 63' }] });
});
